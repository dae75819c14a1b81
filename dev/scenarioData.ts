import type { Language } from '../src/domain/language';
import { addDays, getWeekday, type LocalDate } from '../src/domain/localDate';
import { DATE_CATEGORIES } from '../src/domain/trackedDate';
import type { TrackedDate, WorksheetAnswer } from '../src/store/records';
import {
  createSampleAnswer,
  createSampleDate,
  createSampleSchedule,
  createSampleWorksheet,
  encryptSampleNote,
  SAMPLE_TIMESTAMP,
  type SampleData,
} from '../test/fakes/sampleData';

const QUESTION_IDS = [
  'address-or-bank',
  'outside-canada',
  'self-employed',
  'work',
  'full-time-job',
  'training',
  'available',
  'other-money',
];

export const SAMPLE_TEXTS = {
  en: {
    daycare: 'Daycare forms',
    permit: 'Work permit expires',
    taxes: 'File both tax returns',
    healthCard: 'Health card expires',
    passport: 'Passport expires',
    note: 'Two shifts at the bakery',
  },
  fr: {
    daycare: 'Formulaires de garderie',
    permit: 'Fin du permis de travail',
    taxes: 'Produire les deux déclarations',
    healthCard: 'Fin de la carte d’assurance maladie',
    passport: 'Fin du passeport',
    note: 'Deux quarts à la boulangerie',
  },
  es: {
    daycare: 'Formularios de la guardería',
    permit: 'Vence el permiso de trabajo',
    taxes: 'Presentar las dos declaraciones',
    healthCard: 'Vence la tarjeta de salud',
    passport: 'Vence el pasaporte',
    note: 'Dos turnos en la panadería',
  },
  ar: {
    daycare: 'استمارات الحضانة',
    permit: 'انتهاء تصريح العمل',
    taxes: 'تقديم الإقرارين الضريبيين',
    healthCard: 'انتهاء البطاقة الصحية',
    passport: 'انتهاء جواز السفر',
    note: 'ورديتان في المخبز',
  },
};

export function createTypicalDates(language: Language, today: LocalDate): TrackedDate[] {
  const texts = SAMPLE_TEXTS[language];
  return [
    createSampleDate({
      id: 'daycare',
      title: texts.daycare,
      category: 'family',
      date: addDays(today, 10),
      time: '14:30',
    }),
    createSampleDate({
      title: texts.permit,
      date: addDays(today, 30),
      templateId: 'work-permit',
      noteCipher: encryptSampleNote(texts.note),
    }),
    createSampleDate({
      id: 'taxes',
      title: texts.taxes,
      category: 'other',
      date: `${today.slice(0, 4)}-04-30`,
      repeat: 'yearly',
    }),
    createSampleDate({
      id: 'health-card',
      title: texts.healthCard,
      category: 'document',
      date: addDays(today, 160),
    }),
    createSampleDate({
      id: 'passport',
      title: texts.passport,
      category: 'document',
      date: addDays(today, 295),
      remindOffsetsDays: [60],
    }),
  ];
}

function createAnswers(worksheetId: string, answeredCount: number, language: Language): WorksheetAnswer[] {
  return QUESTION_IDS.slice(0, answeredCount).map((questionId) => {
    if (questionId !== 'work')
      return createSampleAnswer(worksheetId, questionId, {
        answer: questionId === 'available' ? 'yes' : 'no',
      });
    return createSampleAnswer(worksheetId, questionId, {
      answer: 'yes',
      noteCipher: encryptSampleNote(SAMPLE_TEXTS[language].note),
      week1HoursCipher: encryptSampleNote('12'),
      week1PayCipher: encryptSampleNote('210.50'),
    });
  });
}

function getNextSunday(today: LocalDate): LocalDate {
  return addDays(today, 7 - getWeekday(today));
}

export function createTypicalData(language: Language, today: LocalDate): SampleData {
  const reportDate = getNextSunday(today);
  return {
    reportSchedule: createSampleSchedule(reportDate),
    trackedDates: createTypicalDates(language, today),
    worksheets: [
      createSampleWorksheet('current', addDays(reportDate, -14)),
      createSampleWorksheet('previous', addDays(reportDate, -28), 'done'),
    ],
    worksheetAnswers: [...createAnswers('current', 4, language), ...createAnswers('previous', 8, language)],
    savedItems: ['guide/permit-expiring', 'service/ramq-registration'].map((id) => ({
      id,
      updatedAt: SAMPLE_TIMESTAMP,
    })),
  };
}

/** Heavy use is 50 dates and 52 worksheets. `scale` multiplies both. */
export function createHeavyData(language: Language, today: LocalDate, scale: number): SampleData {
  const typicalDates = createTypicalDates(language, today);
  const reportDate = getNextSunday(today);
  const worksheets = Array.from({ length: 52 * scale }, (_, index) =>
    createSampleWorksheet(
      `worksheet-${index}`,
      addDays(reportDate, -14 * (index + 1)),
      index === 0 ? 'draft' : 'done',
    ),
  );
  return {
    reportSchedule: createSampleSchedule(reportDate),
    trackedDates: Array.from({ length: 50 * scale }, (_, index) =>
      createSampleDate({
        id: `date-${index}`,
        title: `${typicalDates[index % typicalDates.length]?.title} ${index + 1}`,
        category: DATE_CATEGORIES[index % DATE_CATEGORIES.length],
        date: addDays(today, 2 + ((index * 37) % 700)),
        repeat: (['every14days', 'yearly', 'yearly'] as const)[index % 10] ?? 'none',
        remindOffsetsDays: [30, 7, 1],
        noteCipher: index % 2 === 0 ? encryptSampleNote(SAMPLE_TEXTS[language].note) : '',
      }),
    ),
    worksheets,
    worksheetAnswers: worksheets.flatMap(({ id }) => createAnswers(id, QUESTION_IDS.length, language)),
  };
}
