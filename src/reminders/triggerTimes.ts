import { addDays, hourToLocalTime, type LocalDate, toInstant, toLocalDate } from '../domain/localDate';
import { listOccurrences } from '../domain/recurrence';
import type { DateTiming } from '../domain/trackedDate';

export const HOUR_MS = 3_600_000;

export interface Trigger {
  /** The day that the reminder is about. */
  occurrence: LocalDate;
  /** Days before `occurrence`. A follow-up has a negative offset. */
  offsetDays: number;
  /** Milliseconds since the epoch. */
  triggerAt: number;
}

export function compareTriggers(left: { triggerAt: number }, right: { triggerAt: number }): number {
  return left.triggerAt - right.triggerAt;
}

export function createTrigger(
  occurrence: LocalDate,
  offsetDays: number,
  reminderHour: number,
  time: DateTiming['time'] = null,
): Trigger {
  const reminderTime = hourToLocalTime(reminderHour);
  const wouldBeLate = offsetDays === 0 && time !== null && time <= reminderTime;
  const triggerAt = wouldBeLate
    ? toInstant(occurrence, time).getTime() - HOUR_MS
    : toInstant(addDays(occurrence, -offsetDays), reminderTime).getTime();
  return { occurrence, offsetDays, triggerAt };
}

/** Returns the triggers of a tracked date that are after `now`, in ascending order. */
export function listDateTriggers(timing: DateTiming, reminderHour: number, now: Date): Trigger[] {
  return listOccurrences(timing.date, timing.repeat, toLocalDate(now))
    .flatMap((occurrence) =>
      timing.remindOffsetsDays.map((offsetDays) =>
        createTrigger(occurrence, offsetDays, reminderHour, timing.time),
      ),
    )
    .filter(({ triggerAt }) => triggerAt > now.getTime())
    .sort(compareTriggers);
}

/** Returns the triggers after `now` of the first occurrence that still has one. */
export function listNextTriggers(timing: DateTiming, reminderHour: number, now: Date): Trigger[] {
  const triggers = listDateTriggers(timing, reminderHour, now);
  return triggers.filter(({ occurrence }) => occurrence === triggers[0]?.occurrence);
}
