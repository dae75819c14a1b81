import * as fc from 'fast-check';
import { addDays, toLocalDate } from '../../src/domain/localDate';
import { REPEATS } from '../../src/domain/recurrence';
import { createFullPeriod } from '../../src/domain/reportPeriod';
import { findNoteError, findTitleError } from '../../src/domain/textRules';
import { DATE_CATEGORIES } from '../../src/domain/trackedDate';
import { deleteTrackedDate, saveTrackedDate, setDateCompleted } from '../../src/store/dateActions';
import { setMark } from '../../src/store/markActions';
import { ANSWERS } from '../../src/store/records';
import { clearReportSchedule, markReportSent, setReportDate } from '../../src/store/reportActions';
import {
  ANSWER_TEXT_FIELDS,
  createWorksheet,
  deleteWorksheet,
  saveAnswerText,
  setAnswer,
} from '../../src/store/worksheetActions';
import type { StartedServices } from '../startServices';

export const PROPERTY_OPTIONS = { seed: 20270111, numRuns: 40 };

/** Every generated note starts with this, and no title does. */
export const NOTE_PREFIX = 'private-1-';

const SPECIAL_CHARACTERS = ['"', '\\', '\n', '\0', '\uFFFD', '\uFFFC', '\uFEFF', 'é', 'ق', '🎂'];
const text = fc.string({
  unit: fc.oneof(
    fc.constantFrom(...SPECIAL_CHARACTERS),
    fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
  ),
});
const title = text.filter((value) => findTitleError(value) === null);
const note = text.map((value) => NOTE_PREFIX + value).filter((value) => findNoteError(value) === null);
const date = fc.integer({ min: -40, max: 430 }).map((dayCount) => addDays('2027-01-11', dayCount));
const dateId = fc.constantFrom('a', 'b', 'c');

const dateInput = fc.record({
  id: dateId,
  title,
  category: fc.constantFrom(...DATE_CATEGORIES),
  date,
  time: fc.constantFrom(null, '00:30', '09:00', '14:30'),
  remindOffsetsDays: fc.subarray([0, 1, 7, 30, 60]),
  repeat: fc.constantFrom(...REPEATS),
  templateId: fc.constantFrom(null, 'passport'),
  note: fc.oneof(note, fc.constantFrom('', undefined)),
});

export const editArbitrary = fc.oneof(
  { weight: 4, arbitrary: fc.record({ kind: fc.constant('saveDate'), input: dateInput }) },
  fc.record({ kind: fc.constantFrom('deleteDate', 'completeDate', 'saveGuide'), id: dateId }),
  fc.record({ kind: fc.constant('setReportDate'), date }),
  fc.record({ kind: fc.constantFrom('markReportSent', 'clearReports', 'deleteWorksheet') }),
  fc.record({ kind: fc.constant('setReminderHour'), hour: fc.integer({ min: 0, max: 23 }) }),
  fc.record({
    kind: fc.constant('answerQuestion'),
    date,
    answer: fc.constantFrom(...ANSWERS),
    field: fc.constantFrom(...ANSWER_TEXT_FIELDS),
    note,
  }),
);

export const editListArbitrary = fc.array(editArbitrary, { minLength: 1, maxLength: 12, size: 'max' });

type Edit = typeof editArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Calls the store action for `edit`. Resolves to its undo function, when it has one. */
export async function applyEdit(
  { store, device }: StartedServices,
  edit: Edit,
): Promise<(() => void) | null> {
  const today = toLocalDate(device.clock.getNow());
  const [worksheet] = store.worksheets.get();
  switch (edit.kind) {
    case 'saveDate':
      await saveTrackedDate(store, edit.input);
      return null;
    case 'deleteDate': {
      const trackedDate = store.trackedDates.find(edit.id);
      return trackedDate ? deleteTrackedDate(store, trackedDate) : null;
    }
    case 'completeDate':
      setDateCompleted(store, edit.id, true);
      return null;
    case 'saveGuide':
      setMark(store, 'savedItems', `guide/${edit.id}`, true);
      return null;
    case 'setReportDate':
      setReportDate(store, edit.date, 'manual');
      return null;
    case 'markReportSent':
      return markReportSent(store, store.reportSchedule.get().nextReportDate ?? today, today);
    case 'clearReports':
      return clearReportSchedule(store);
    case 'setReminderHour':
      store.reminderSettings.update({ reminderHour: edit.hour });
      return null;
    case 'deleteWorksheet':
      if (worksheet) deleteWorksheet(store, worksheet.id);
      return null;
    case 'answerQuestion': {
      const worksheetId = (worksheet ?? createWorksheet(store, createFullPeriod(edit.date))).id;
      const answerKey = { worksheetId, questionId: 'work' };
      setAnswer(store, answerKey, edit.answer);
      await saveAnswerText(store, answerKey, edit.field, edit.note);
      return null;
    }
  }
}
