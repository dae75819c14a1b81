const HIDDEN_MARKUP = /<!--.*?-->|<(script|style)\b.*?<\/\1>/gis;

// Any short run of other characters separates digit groups, which also covers a wrongly decoded no-break space.
const SEPARATOR = '[^\\p{L}\\d]{0,3}';
const FULL_NUMBER = new RegExp(`(?<!\\d)1?(\\d{3})${SEPARATOR}(\\d{3})${SEPARATOR}(\\d{4})(?!\\d)`, 'gu');
const SHORT_CODE = /(?<!\d)(\d)\p{Pd}?(\d)\p{Pd}?(\d)(?!\d)/gu;

function getVisibleText(html: string): string {
  return html
    .replace(HIDDEN_MARKUP, ' ')
    .replace(/<[^>]*>/g, ' ')
    .replace(/&#x([\da-f]+);/gi, (_entity, code: string) => String.fromCharCode(parseInt(code, 16)))
    .replace(/&#(\d+);/g, (_entity, code: string) => String.fromCharCode(Number(code)))
    .replace(/&(?:hyphen|dash|ndash);/g, '-')
    .replace(/&\w+;/g, ' ')
    .replace(/\s+/g, ' ');
}

function listDigits(text: string, pattern: RegExp): string[] {
  return Array.from(text.matchAll(pattern), ([, ...digitGroups]) => digitGroups.join(''));
}

/** Returns whether the visible text of `html` has `phoneNumber`, which is in the catalog's format. */
export function containsPhoneNumber(html: string, phoneNumber: string): boolean {
  const text = getVisibleText(html);
  // Full numbers are removed first, so that 811 is not found in 514-811-0123.
  const shortCodes = listDigits(text.replace(FULL_NUMBER, ' '), SHORT_CODE);
  const digits = phoneNumber.replace(/^1-|-/g, '');
  return [...listDigits(text, FULL_NUMBER), ...shortCodes].includes(digits);
}
