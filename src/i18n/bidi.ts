import type { Direction } from '../domain/language';

/** Keeps a phone number, host or ISO date in left-to-right order inside right-to-left text. */
export function isolateLeftToRight(text: string, direction: Direction): string {
  return direction === 'rtl' ? `\u2066${text}\u2069` : text;
}

/** Android takes a paragraph's direction from its first strong character, which may be Latin ("PSTQ"). */
export function markRightToLeft(text: string): string {
  return /^[\u0621-\u064A]/.test(text) ? text : `\u200F${text}`;
}
