import { addDays, countDaysBetween, type LocalDate } from './localDate';

export const REPORT_INTERVAL_DAYS = 14;

export type ReportTiming = 'upcoming' | 'dueToday' | 'stillToSend';

export function getReportTiming(nextReportDate: LocalDate, today: LocalDate): ReportTiming {
  if (nextReportDate === today) return 'dueToday';
  return nextReportDate > today ? 'upcoming' : 'stillToSend';
}

const FOLLOWING_CYCLE_COUNT = 2;

/**
 * Returns the report dates to remind about: the latest one that has opened (or `nextReportDate`, when it
 * is still ahead) and the two after it. They follow `today`, so reminders continue for a user who files
 * without recording it in the app.
 */
export function listReportCycles(
  nextReportDate: LocalDate,
  intervalDays: number,
  today: LocalDate,
): LocalDate[] {
  const currentCycleIndex = Math.max(0, Math.floor(countDaysBetween(nextReportDate, today) / intervalDays));
  return Array.from({ length: FOLLOWING_CYCLE_COUNT + 1 }, (_, index) =>
    addDays(nextReportDate, (currentCycleIndex + index) * intervalDays),
  );
}
