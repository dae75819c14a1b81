// Format characters (\p{Cf}) include the direction marks and zero-width spaces that pasted text carries.
const INVISIBLE_CHARACTERS = /\p{Cf}/gu;

// Spaces, dashes and dots of any kind, with the minus sign and the Arabic decimal separator.
const SEPARATOR = String.raw`[\s\p{Pd}\u2212.\u00B7\u066B\u06D4\u2022\u2024\u2027\u2219\u22C5\u3002\u30FB\uFE52\uFF0E]`;
const GROUP = String.raw`\p{Nd}{3}`;

const SIN_LIKE_NUMBER = new RegExp(
  String.raw`(?:^|\P{Nd})${GROUP}${SEPARATOR}*${GROUP}${SEPARATOR}*${GROUP}(?!\p{Nd})`,
  'u',
);
const DIGIT_OR_SEPARATOR_AT_END = new RegExp(String.raw`(?:\p{Nd}|${SEPARATOR})$`, 'u');

/** Detects three groups of three digits, in any script, with no digit directly before or after. */
export function containsSinLikeNumber(text: string): boolean {
  return SIN_LIKE_NUMBER.test(text.replace(INVISIBLE_CHARACTERS, ''));
}

/** Detects text whose end may be the start of a number that the user is still typing. */
export function endsInDigitOrSeparator(text: string): boolean {
  return DIGIT_OR_SEPARATOR_AT_END.test(text.replace(INVISIBLE_CHARACTERS, ''));
}
