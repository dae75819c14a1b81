import { addDays, addMonths, countDaysBetween, getYear, type LocalDate } from './localDate';

export const REPEATS = ['none', 'yearly', 'every14days'] as const;
export type Repeat = (typeof REPEATS)[number];

/** Returns the first occurrence on or after `today`, always counted from the original `date`. */
export function getNextOccurrence(date: LocalDate, repeat: Repeat, today: LocalDate): LocalDate | null {
  if (date >= today) return date;
  switch (repeat) {
    case 'none':
      return null;
    case 'every14days':
      return addDays(date, Math.ceil(countDaysBetween(date, today) / 14) * 14);
    case 'yearly': {
      const yearCount = getYear(today) - getYear(date);
      const occurrenceThisYear = addMonths(date, yearCount * 12);
      return occurrenceThisYear >= today ? occurrenceThisYear : addMonths(date, (yearCount + 1) * 12);
    }
  }
}

const HORIZON_MONTH_COUNT = 13;

/** Returns the next occurrence, however far away, and the later ones within 13 months of `today`. */
export function listOccurrences(date: LocalDate, repeat: Repeat, today: LocalDate): LocalDate[] {
  const horizon = addMonths(today, HORIZON_MONTH_COUNT);
  const occurrences: LocalDate[] = [];
  let occurrence = getNextOccurrence(date, repeat, today);
  while (occurrence !== null && (occurrences.length === 0 || occurrence <= horizon)) {
    occurrences.push(occurrence);
    occurrence = getNextOccurrence(date, repeat, addDays(occurrence, 1));
  }
  return occurrences;
}
