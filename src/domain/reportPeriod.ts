import { addDays, countDaysBetween, getWeekday, type LocalDate } from './localDate';

const MAX_PERIOD_DAYS = 14;

/** Both ends are included. */
export interface Period {
  periodStart: LocalDate;
  periodEnd: LocalDate;
}

export type PeriodError = 'reversed' | 'tooLong';

export function countPeriodDays({ periodStart, periodEnd }: Period): number {
  return countDaysBetween(periodStart, periodEnd) + 1;
}

export function findPeriodError(period: Period): PeriodError | null {
  if (period.periodEnd < period.periodStart) return 'reversed';
  return countPeriodDays(period) > MAX_PERIOD_DAYS ? 'tooLong' : null;
}

export function arePeriodsOverlapping(left: Period, right: Period): boolean {
  return left.periodStart <= right.periodEnd && right.periodStart <= left.periodEnd;
}

export function createFullPeriod(periodStart: LocalDate): Period {
  return { periodStart, periodEnd: addDays(periodStart, MAX_PERIOD_DAYS - 1) };
}

/** Suggests the two Sunday-to-Saturday weeks after `lastPeriodEnd`, else those that `reportDate` covers. */
export function suggestPeriod(lastPeriodEnd: LocalDate | null, reportDate: LocalDate): Period {
  if (lastPeriodEnd !== null) return createFullPeriod(addDays(lastPeriodEnd, 7 - getWeekday(lastPeriodEnd)));
  // Filing can open on the period's last Friday, so a Friday belongs to the period that ends the next day.
  const twoDaysLater = addDays(reportDate, 2);
  const sundayAfterPeriod = addDays(twoDaysLater, -getWeekday(twoDaysLater));
  return createFullPeriod(addDays(sundayAfterPeriod, -MAX_PERIOD_DAYS));
}

/** Tells whether `period` ends in the two weeks that the report opening on `reportDate` covers. */
export function isPeriodOfReport({ periodEnd }: Period, reportDate: LocalDate): boolean {
  return arePeriodsOverlapping({ periodStart: periodEnd, periodEnd }, suggestPeriod(null, reportDate));
}

/** Splits `period` after its first Saturday, or after 7 days when that would leave a third week. */
export function splitIntoWeeks(period: Period): Period[] {
  const firstSaturday = addDays(period.periodStart, 6 - getWeekday(period.periodStart));
  const hasThirdWeek = countDaysBetween(firstSaturday, period.periodEnd) > 7;
  const firstWeekEnd = hasThirdWeek ? addDays(period.periodStart, 6) : firstSaturday;
  if (firstWeekEnd >= period.periodEnd) return [period];
  return [
    { periodStart: period.periodStart, periodEnd: firstWeekEnd },
    { periodStart: addDays(firstWeekEnd, 1), periodEnd: period.periodEnd },
  ];
}
