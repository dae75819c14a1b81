import { bytesToHex } from '@noble/ciphers/utils.js';
import { addDays, type LocalDate } from '../../src/domain/localDate';
import { encryptText } from '../../src/store/cipher';
import { FORMAT_VERSION, type StoredDocument } from '../../src/store/document';
import {
  DEFAULT_REMINDER_SETTINGS,
  DEFAULT_REPORT_SCHEDULE,
  DEFAULT_SETTINGS,
  type ReportSchedule,
  type Settings,
  type TrackedDate,
  type Worksheet,
  type WorksheetAnswer,
} from '../../src/store/records';
import type { DeviceState } from './deviceState';

export const SAMPLE_TIMESTAMP = '2026-12-01T12:00:00.000Z';
const SAMPLE_NOTE_KEY = new Uint8Array(32).fill(7);

export function encryptSampleNote(text: string): string {
  return encryptText(text, SAMPLE_NOTE_KEY, {
    getBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
  });
}

export function createSampleDate(overrides: Partial<TrackedDate> = {}): TrackedDate {
  return {
    id: 'permit',
    title: 'Permit expiry',
    category: 'immigration',
    date: '2027-02-10',
    time: null,
    remindOffsetsDays: [7, 1],
    repeat: 'none',
    noteCipher: '',
    templateId: null,
    completedAt: null,
    updatedAt: SAMPLE_TIMESTAMP,
    ...overrides,
  };
}

export function createSampleSchedule(
  nextReportDate: LocalDate,
  status: ReportSchedule['status'] = 'confirmed',
): ReportSchedule {
  return { ...DEFAULT_REPORT_SCHEDULE, nextReportDate, status, updatedAt: SAMPLE_TIMESTAMP };
}

export function createSampleWorksheet(
  id: string,
  periodStart: LocalDate,
  status: Worksheet['status'] = 'draft',
): Worksheet {
  return {
    id,
    periodStart,
    periodEnd: addDays(periodStart, 13),
    status,
    createdAt: SAMPLE_TIMESTAMP,
    updatedAt: SAMPLE_TIMESTAMP,
  };
}

export function createSampleAnswer(
  worksheetId: string,
  questionId: string,
  overrides: Partial<WorksheetAnswer> = {},
): WorksheetAnswer {
  return {
    id: `${worksheetId}/${questionId}`,
    worksheetId,
    questionId,
    answer: 'no',
    noteCipher: '',
    week1HoursCipher: '',
    week1PayCipher: '',
    week2HoursCipher: '',
    week2PayCipher: '',
    employerPhoneCipher: '',
    updatedAt: SAMPLE_TIMESTAMP,
    ...overrides,
  };
}

export type SampleData = Partial<Omit<StoredDocument, 'settings'>> & { settings?: Partial<Settings> };

/** Returns the state of a phone whose user has finished the first launch and holds `data`. */
export function createOnboardedState({ settings, ...data }: SampleData = {}): Pick<
  DeviceState,
  'storedDocument' | 'keys' | 'permission'
> {
  const storedDocument: StoredDocument = {
    formatVersion: FORMAT_VERSION,
    settings: { ...DEFAULT_SETTINGS, language: 'en', disclaimerAcceptedAt: SAMPLE_TIMESTAMP, ...settings },
    reminderSettings: DEFAULT_REMINDER_SETTINGS,
    reportSchedule: DEFAULT_REPORT_SCHEDULE,
    trackedDates: [],
    worksheets: [],
    worksheetAnswers: [],
    checklistTicks: [],
    savedItems: [],
    ...data,
  };
  return {
    storedDocument: JSON.stringify(storedDocument),
    keys: { noteKey: bytesToHex(SAMPLE_NOTE_KEY) },
    permission: { isGranted: true, canAskAgain: true, isChannelBlocked: false },
  };
}
