import type { LocalDate } from '../domain/localDate';

export const REFILL_REMINDER_ID = 'refill';
export const DETECTED_DATE_NOTIFICATION_ID = 'detectedDate';

export function getDateReminderId(dateId: string, occurrence: LocalDate, offsetDays: number): string {
  return `date:${dateId}:${occurrence}:${offsetDays}`;
}

export function getReportReminderId(reportDate: LocalDate, offsetDays: number): string {
  return `report:${reportDate}:${offsetDays}`;
}

export type NotificationTarget = { kind: 'date'; dateId: string } | { kind: 'report' } | { kind: 'home' };

/** Returns what a tap on the notification `id` opens. */
export function getNotificationTarget(id: string): NotificationTarget {
  const [prefix, dateId] = id.split(':');
  if (prefix === 'date' && dateId) return { kind: 'date', dateId };
  return prefix === 'report' ? { kind: 'report' } : { kind: 'home' };
}
