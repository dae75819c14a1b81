import { useToday } from '../adapters/useClock';
import { toLocalDate, toLocalTime } from '../domain/localDate';
import { useTranslator } from '../i18n/translator';
import { useObservable } from '../state/useObservable';
import { useReminders } from './hooks';
import type { Trigger } from './triggerTimes';

/** Describes the next reminder. It promises none while the system would not show it. */
export function useNextReminderLabel(trigger: Trigger | undefined): {
  icon: 'bell' | 'bell-off';
  label: string;
} {
  const { t, formatLongDate, formatTime } = useTranslator();
  const today = useToday();
  const permissionStatus = useObservable(useReminders().permissionStatus);
  if (!trigger) return { icon: 'bell-off', label: t('reminders.noneAhead') };
  if (permissionStatus !== 'granted' && permissionStatus !== 'unknown')
    return { icon: 'bell-off', label: t('reminders.off') };
  const instant = new Date(trigger.triggerAt);
  return {
    icon: 'bell',
    label: t('reminders.next', {
      date: formatLongDate(toLocalDate(instant), today),
      time: formatTime(toLocalTime(instant)),
    }),
  };
}
