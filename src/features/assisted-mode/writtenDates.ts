import type { Day, LocaleWidth, Localize, Month } from 'date-fns';
import { enUS } from 'date-fns/locale/en-US';
import { frCA } from 'date-fns/locale/fr-CA';
import { isLocalDate, type LocalDate } from '../../domain/localDate';
import { normalizeText } from '../../domain/textNormalization';

const MONTH_INDEXES: Month[] = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11];
const WEEKDAY_INDEXES: Day[] = [0, 1, 2, 3, 4, 5, 6];

/** Returns the full and abbreviated name in English and French, normalized and without a period. */
function listNames(getName: (localize: Localize, width: LocaleWidth) => string): string[] {
  return [enUS, frCA]
    .flatMap(({ localize }) => [getName(localize, 'wide'), getName(localize, 'abbreviated')])
    .map((name) => normalizeText(name).replace('.', ''));
}

const MONTH_NUMBERS = new Map<string, number>([
  ...MONTH_INDEXES.flatMap((index) =>
    listNames((localize, width) => localize.month(index, { width })).map((name): [string, number] => [
      name,
      index + 1,
    ]),
  ),
  // Common abbreviations that date-fns lacks.
  ['fev', 2],
  ['juill', 7],
]);
const WEEKDAY_NAMES = WEEKDAY_INDEXES.flatMap((index) =>
  listNames((localize, width) => localize.day(index, { width })),
);

// The patterns run on the output of `normalizePageText`. Every quantifier is bounded, so matching is linear.
const GAP = '\\s?,?\\s?';
const WEEKDAY = `(?:(?:${WEEKDAY_NAMES.join('|')})\\b\\.?${GAP})?(?:(?:the|le)\\s)?`;
const MONTH = `(${[...MONTH_NUMBERS.keys()].join('|')})\\b\\.?`;
const DAY = '(\\d{1,2})(?:\\s?(?:st|nd|rd|th|er))?\\b';
const YEAR = '(\\d{4})\\b';
const ISO_DATE = '(\\d{4}-\\d\\d-\\d\\d)\\b';
const MONTH_FIRST = `${MONTH}\\s?${DAY}`;
const DAY_FIRST = `${DAY}\\s(?:of\\s)?${MONTH}`;

const DATE_PATTERN = new RegExp(
  `\\b${WEEKDAY}(?:${ISO_DATE}|(?:${MONTH_FIRST}|${DAY_FIRST})${GAP}${YEAR})`,
  'g',
);

const RANGE_ENDPOINT = `(?:${ISO_DATE}|(?:${MONTH_FIRST}|${DAY_FIRST})(?:${GAP}${YEAR})?)`;
// "or" and "ou" join two alternatives, which name a single day no more than a range does.
const RANGE_CONNECTOR = `${GAP}(?:-|/|to|through|thru|until|till|and|or|au|a|jusqu'au|et|ou)\\s?:?\\s?`;
const RANGE_PATTERN = new RegExp(
  `\\b${WEEKDAY}(?:${RANGE_ENDPOINT}|${DAY})${RANGE_CONNECTOR}${WEEKDAY}${RANGE_ENDPOINT}`,
  'g',
);

export interface WrittenDate {
  date: LocalDate;
  startIndex: number;
  endIndex: number;
}

/** Replaces each date range in the normalized `text` with `#`. */
export function maskDateRanges(text: string): string {
  return text.replace(RANGE_PATTERN, '#');
}

function parseDateMatch(match: RegExpMatchArray): LocalDate | null {
  const [, isoDate, leadingMonth, trailingDay, leadingDay, trailingMonth, year] = match;
  const month = MONTH_NUMBERS.get(leadingMonth ?? trailingMonth ?? '');
  const day = leadingDay ?? trailingDay;
  const date = isoDate ?? [year, month, day].map((part) => String(part).padStart(2, '0')).join('-');
  return isLocalDate(date) ? date : null;
}

/** Returns the ISO dates and the English and French long dates with a year in the normalized `text`. */
export function findWrittenDates(text: string): WrittenDate[] {
  return Array.from(text.matchAll(DATE_PATTERN)).flatMap((match) => {
    const date = parseDateMatch(match);
    return date ? [{ date, startIndex: match.index, endIndex: match.index + match[0].length }] : [];
  });
}
