import { addDays, type LocalDate } from '../domain/localDate';
import type { AppStore } from './createAppStore';
import type { ReportSchedule } from './records';

/** Sets a confirmed date. It also settles a detected date that was waiting for the user. */
export function setReportDate(
  store: AppStore,
  nextReportDate: LocalDate,
  source: ReportSchedule['source'],
): void {
  store.runTransaction(() => {
    store.reportSchedule.update({ nextReportDate, status: 'confirmed', source });
    store.settings.update({ detectedDate: null });
  });
}

/** Returns the function that undoes `changes`, unless the schedule has changed again since. */
function updateScheduleWithUndo({ reportSchedule }: AppStore, changes: Partial<ReportSchedule>): () => void {
  const previousSchedule = reportSchedule.get();
  reportSchedule.update(changes);
  const changedSchedule = reportSchedule.get();
  return () => {
    if (reportSchedule.get() === changedSchedule) reportSchedule.update(previousSchedule);
  };
}

/**
 * Advances the schedule by one interval from `sentReportDate`, and returns the function that undoes it.
 * Returns null, with no change, when that report is not the current one or has not opened by `today`.
 */
export function markReportSent(
  store: AppStore,
  sentReportDate: LocalDate,
  today: LocalDate,
): (() => void) | null {
  const { nextReportDate, intervalDays } = store.reportSchedule.get();
  if (nextReportDate !== sentReportDate || sentReportDate > today) return null;
  return updateScheduleWithUndo(store, {
    nextReportDate: addDays(sentReportDate, intervalDays),
    status: 'unconfirmed',
    source: 'manual',
  });
}

/** Returns the function that undoes the change. */
export function clearReportSchedule(store: AppStore): () => void {
  return updateScheduleWithUndo(store, { nextReportDate: null, status: 'unconfirmed', source: 'manual' });
}
