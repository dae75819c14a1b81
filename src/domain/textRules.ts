import { containsSinLikeNumber } from './socialInsuranceNumber';

export const MAX_TITLE_LENGTH = 80;
const MAX_NOTE_LENGTH = 5000;
const MAX_WORK_DETAIL_LENGTH = 100;

export type TextError =
  | { code: 'required' | 'forbiddenNumber' | 'numberExpected' }
  | { code: 'tooLong'; maxLength: number; length: number };

export type TextRule = (text: string) => TextError | null;

function findFreeTextError(text: string, maxLength: number): TextError | null {
  // Counts code points, so that an emoji is one character. They never outnumber UTF-16 units.
  const length = text.length > maxLength ? Array.from(text).length : text.length;
  if (length > maxLength) return { code: 'tooLong', maxLength, length };
  return containsSinLikeNumber(text) ? { code: 'forbiddenNumber' } : null;
}

/** Returns `title` as it is stored: composed and trimmed. */
export function cleanTitle(title: string): string {
  return title.normalize('NFC').trim();
}

export const findTitleError: TextRule = (title) => {
  const hasVisibleCharacter = /[^\s\p{Cf}]/u.test(title);
  return hasVisibleCharacter ? findFreeTextError(cleanTitle(title), MAX_TITLE_LENGTH) : { code: 'required' };
};

export const findNoteError: TextRule = (note) => findFreeTextError(note, MAX_NOTE_LENGTH);

/** Hours, pay and phone numbers are kept as typed, so any digit script and decimal separator passes. */
export const findWorkDetailError: TextRule = (detail) => {
  const hasNoDigit = detail.trim() !== '' && !/\p{Nd}/u.test(detail);
  return hasNoDigit ? { code: 'numberExpected' } : findFreeTextError(detail, MAX_WORK_DETAIL_LENGTH);
};

/** Throws when `text` breaks `rule`. The message never contains the text. */
export function assertValidText(fieldName: string, text: string, rule: TextRule): void {
  const error = rule(text);
  if (error) throw new RangeError(`${fieldName} is invalid: ${error.code}`);
}
