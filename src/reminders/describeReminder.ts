import type { NotificationRequest } from '../adapters/notifications';
import type { Translator } from '../i18n/translator';
import { toLocalDate } from '../domain/localDate';
import type { DateReminder, Reminder, ReportReminder } from './planReminders';

type ReminderText = Pick<NotificationRequest, 'title' | 'body'>;

function describeDateReminder(
  reminder: DateReminder,
  translator: Translator,
  isTitleHidden: boolean,
): ReminderText {
  const { t, formatRelativeDay, formatLongDate, formatTime } = translator;
  const { occurrence, trackedDate } = reminder;
  const triggerDay = toLocalDate(new Date(reminder.triggerAt));
  const parts = [formatRelativeDay(occurrence, triggerDay), formatLongDate(occurrence, triggerDay)];
  if (trackedDate.time !== null) parts.push(formatTime(trackedDate.time));
  return {
    title: isTitleHidden ? t('notifications.hiddenTitle') : trackedDate.title,
    body: parts.join(' · '),
  };
}

function getReportMessageKey({
  isProjected,
  offsetDays,
}: ReportReminder): 'projected' | 'followUp' | 'dayBefore' | 'onDay' {
  if (isProjected) return 'projected';
  if (offsetDays < 0) return 'followUp';
  return offsetDays > 0 ? 'dayBefore' : 'onDay';
}

function describeReportReminder(
  reminder: ReportReminder,
  { t, formatLongDate }: Translator,
  isTitleHidden: boolean,
): ReminderText {
  const date = formatLongDate(reminder.occurrence, toLocalDate(new Date(reminder.triggerAt)));
  if (isTitleHidden)
    return { title: t('notifications.hiddenTitle'), body: t('notifications.hiddenBody', { date }) };
  const key = getReportMessageKey(reminder);
  return {
    title: t(`notifications.report.${key}.title`),
    body: t(`notifications.report.${key}.body`, { date }),
  };
}

/** Builds the notification for `reminder`. With `isTitleHidden`, it does not say what the date is for. */
export function describeReminder(
  reminder: Reminder,
  translator: Translator,
  isTitleHidden: boolean,
): NotificationRequest {
  const { id, triggerAt } = reminder;
  switch (reminder.kind) {
    case 'date':
      return { id, triggerAt, ...describeDateReminder(reminder, translator, isTitleHidden) };
    case 'report':
      return { id, triggerAt, ...describeReportReminder(reminder, translator, isTitleHidden) };
    case 'refill':
      return {
        id,
        triggerAt,
        title: translator.t('notifications.refillTitle'),
        body: translator.t('notifications.refillBody'),
      };
  }
}
