/** Converts Arabic-Indic and Persian digits to Latin digits. */
export function toLatinDigits(text: string): string {
  // Both ranges start at a multiple of 16, so the low four bits are the digit's value.
  return text.replace(/[\u0660-\u0669\u06F0-\u06F9]/g, (digit) => String(digit.charCodeAt(0) % 16));
}

const LETTER_VARIANTS: Record<string, string> = {
  œ: 'oe',
  æ: 'ae',
  '’': "'",
  '‘': "'",
  ʼ: "'",
  '`': "'",
  ٱ: 'ا',
  ى: 'ي',
  ی: 'ي',
  ة: 'ه',
  ک: 'ك',
};
const LETTER_VARIANT_PATTERN = new RegExp(`[${Object.keys(LETTER_VARIANTS).join('')}]`, 'g');

/**
 * Folds text for comparison: case, accents, ligatures, apostrophe style, digit script, invisible
 * characters, runs of white space, and Arabic vowel marks, hamza forms, tatweel and letter variants.
 */
export function normalizeText(text: string): string {
  return toLatinDigits(text)
    .replace(/\u00B4/g, "'")
    .normalize('NFKD')
    .replace(/[\p{M}\p{Cf}\u0640]/gu, '')
    .toLowerCase()
    .replace(LETTER_VARIANT_PATTERN, (letter) => LETTER_VARIANTS[letter] ?? letter)
    .replace(/\s+/g, ' ')
    .trim();
}
