import { toLocalDate } from '../domain/localDate';
import { listReportCycles } from '../domain/reportSchedule';
import type { ReminderSettings, ReportSchedule, TrackedDate } from '../store/records';
import { getDateReminderId, getReportReminderId, REFILL_REMINDER_ID } from './reminderIds';
import { compareTriggers, createTrigger, HOUR_MS, listDateTriggers, type Trigger } from './triggerTimes';

/** iOS keeps 64 pending notifications and drops the rest without an error. */
const MAX_SCHEDULED_COUNT = 60;
const FOLLOW_UP_DAYS = [2, 7] as const;

export interface ReminderInput {
  trackedDates: TrackedDate[];
  reportSchedule: ReportSchedule;
  reminderSettings: ReminderSettings;
}

export type DateReminder = Trigger & { kind: 'date'; id: string; trackedDate: TrackedDate };

/** `isProjected` marks a cycle after the date that the user recorded. */
export type ReportReminder = Trigger & { kind: 'report'; id: string; isProjected: boolean };

export type Reminder = DateReminder | ReportReminder | { kind: 'refill'; id: string; triggerAt: number };

/** Returns the report reminders after `now`, in ascending order. */
export function listReportReminders(
  { nextReportDate, intervalDays }: ReportSchedule,
  settings: ReminderSettings,
  now: Date,
): ReportReminder[] {
  if (nextReportDate === null) return [];
  const offsetsDays = [
    ...(settings.remindDayBeforeReport ? [1] : []),
    ...(settings.remindOnReportDay ? [0] : []),
    ...(settings.remindAfterReportDay ? FOLLOW_UP_DAYS.map((dayCount) => -dayCount) : []),
  ];
  return listReportCycles(nextReportDate, intervalDays, toLocalDate(now))
    .flatMap((reportDate) =>
      offsetsDays.map((offsetDays): ReportReminder => ({
        ...createTrigger(reportDate, offsetDays, settings.reminderHour),
        kind: 'report',
        id: getReportReminderId(reportDate, offsetDays),
        isProjected: reportDate !== nextReportDate,
      })),
    )
    .filter(({ triggerAt }) => triggerAt > now.getTime())
    .sort(compareTriggers);
}

function listDateReminders(trackedDate: TrackedDate, reminderHour: number, now: Date): DateReminder[] {
  if (trackedDate.completedAt !== null) return [];
  return listDateTriggers(trackedDate, reminderHour, now).map((trigger) => ({
    ...trigger,
    kind: 'date',
    id: getDateReminderId(trackedDate.id, trigger.occurrence, trigger.offsetDays),
    trackedDate,
  }));
}

/** Returns one ascending list of reminders after `now` for the report schedule and one per tracked date. */
export function listReminderGroups(input: ReminderInput, now: Date): Reminder[][] {
  const { trackedDates, reportSchedule, reminderSettings } = input;
  return [
    listReportReminders(reportSchedule, reminderSettings, now),
    ...trackedDates.map((trackedDate) => listDateReminders(trackedDate, reminderSettings.reminderHour, now)),
  ];
}

const REFILL_LEAD_TIMES_MS = [24 * HOUR_MS, HOUR_MS];

/** Creates the reminder that asks the user to open the app before `firstDroppedAt`. */
function createRefillReminder(firstDroppedAt: number, now: Date): Reminder {
  const triggerAt = REFILL_LEAD_TIMES_MS.map((leadTime) => firstDroppedAt - leadTime).find(
    (candidate) => candidate > now.getTime(),
  );
  return { kind: 'refill', id: REFILL_REMINDER_ID, triggerAt: triggerAt ?? firstDroppedAt };
}

/**
 * Returns the reminders to have scheduled at `now`, in ascending order. Over the platform limit, each
 * group keeps its next reminder first, the rest go soonest first, and one slot holds a refill reminder.
 */
export function planReminders(input: ReminderInput, now: Date): Reminder[] {
  const groups = listReminderGroups(input, now);
  const remindersByPriority = [
    ...groups.flatMap((group) => group.slice(0, 1)).sort(compareTriggers),
    ...groups.flatMap((group) => group.slice(1)).sort(compareTriggers),
  ];
  if (remindersByPriority.length <= MAX_SCHEDULED_COUNT) return remindersByPriority.sort(compareTriggers);

  const keptReminders = remindersByPriority.slice(0, MAX_SCHEDULED_COUNT - 1);
  const firstDroppedAt = remindersByPriority
    .slice(MAX_SCHEDULED_COUNT - 1)
    .reduce((earliest, { triggerAt }) => Math.min(earliest, triggerAt), Infinity);
  return [...keptReminders, createRefillReminder(firstDroppedAt, now)].sort(compareTriggers);
}
