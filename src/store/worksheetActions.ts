import type { Period } from '../domain/reportPeriod';
import { assertValidText, findNoteError, findWorkDetailError, type TextRule } from '../domain/textRules';
import type { AppStore } from './createAppStore';
import type { Answer, Worksheet, WorksheetAnswer } from './records';

export const ANSWER_TEXT_FIELDS = [
  'noteCipher',
  'week1HoursCipher',
  'week1PayCipher',
  'week2HoursCipher',
  'week2PayCipher',
  'employerPhoneCipher',
] as const;

export type AnswerTextField = (typeof ANSWER_TEXT_FIELDS)[number];

export interface AnswerKey {
  worksheetId: string;
  questionId: string;
}

export function getAnswerId({ worksheetId, questionId }: AnswerKey): string {
  return `${worksheetId}/${questionId}`;
}

export function getAnswerTextRule(field: AnswerTextField): TextRule {
  return field === 'noteCipher' ? findNoteError : findWorkDetailError;
}

export function createWorksheet(store: AppStore, period: Period): Worksheet {
  const createdAt = store.getTimestamp();
  const worksheet: Worksheet = {
    ...period,
    id: store.createId(),
    status: 'draft',
    createdAt,
    updatedAt: createdAt,
  };
  store.worksheets.put(worksheet);
  return worksheet;
}

export function setWorksheetStatus(store: AppStore, worksheet: Worksheet, status: Worksheet['status']): void {
  store.worksheets.put({ ...worksheet, status, updatedAt: store.getTimestamp() });
}

export function deleteWorksheet(store: AppStore, worksheetId: string): void {
  const answers = store.worksheetAnswers.get().filter((answer) => answer.worksheetId === worksheetId);
  store.runTransaction(() => {
    store.worksheets.delete(worksheetId);
    answers.forEach((answer) => store.worksheetAnswers.delete(answer.id));
  });
}

function updateAnswer(store: AppStore, key: AnswerKey, changes: Partial<WorksheetAnswer>): void {
  // A text field flushes when it unmounts, which can be after its worksheet was deleted.
  if (!store.worksheets.find(key.worksheetId)) return;
  const id = getAnswerId(key);
  store.worksheetAnswers.put({
    ...key,
    id,
    answer: null,
    noteCipher: '',
    week1HoursCipher: '',
    week1PayCipher: '',
    week2HoursCipher: '',
    week2PayCipher: '',
    employerPhoneCipher: '',
    ...store.worksheetAnswers.find(id),
    ...changes,
    updatedAt: store.getTimestamp(),
  });
}

export function setAnswer(store: AppStore, key: AnswerKey, answer: Answer | null): void {
  updateAnswer(store, key, { answer });
}

/** Validates, encrypts and writes `text`. Rejects, with nothing written, when the note key is unavailable. */
export async function saveAnswerText(
  store: AppStore,
  key: AnswerKey,
  field: AnswerTextField,
  text: string,
): Promise<void> {
  assertValidText(field, text, getAnswerTextRule(field));
  updateAnswer(store, key, { [field]: await store.notes.encrypt(text) });
}
