import type { Direction } from '../domain/language';

/** Keeps a phone number, host or ISO date in left-to-right order inside right-to-left text. */
export function isolateLeftToRight(text: string, direction: Direction): string {
  return direction === 'rtl' ? `\u2066${text}\u2069` : text;
}

// An isolated run, or a number in parts such as "9-8-8" or the citation "152(1.2)".
const ISOLATE_OR_COMPOUND_NUMBER = /\u2066[^\u2069]*\u2069|\d+(?:\.\d+)?(?:-\d+|\([\d.a-z]+\))+/g;

/** Prepares a paragraph for right-to-left display, where the parts of a number would otherwise be reversed. */
export function toRightToLeftParagraph(text: string): string {
  const isolatedText = text.replace(ISOLATE_OR_COMPOUND_NUMBER, (match) =>
    match.startsWith('\u2066') ? match : isolateLeftToRight(match, 'rtl'),
  );
  // Android takes a paragraph's direction from its first strong character, which may be Latin ("PSTQ").
  return /^[\u0621-\u064A]/.test(text) ? isolatedText : `\u200F${isolatedText}`;
}
