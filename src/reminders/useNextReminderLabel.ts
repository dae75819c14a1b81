import { useToday } from '../adapters/useClock';
import { toLocalDate, toLocalTime } from '../domain/localDate';
import { useTranslator } from '../i18n/translator';
import type { Trigger } from './triggerTimes';
import { useReminderDelivery } from './useReminderDelivery';

/** Describes the next reminder. It promises none while the system would not show it. */
export function useNextReminderLabel(trigger: Trigger | undefined): {
  icon: 'bell' | 'bell-off';
  label: string;
} {
  const { t, formatLongDate, formatTime } = useTranslator();
  const today = useToday();
  const delivery = useReminderDelivery();
  if (!trigger) return { icon: 'bell-off', label: t('reminders.noneAhead') };
  if (delivery !== 'working') return { icon: 'bell-off', label: t(`reminders.${delivery}`) };
  const instant = new Date(trigger.triggerAt);
  return {
    icon: 'bell',
    label: t('reminders.next', {
      date: formatLongDate(toLocalDate(instant), today),
      time: formatTime(toLocalTime(instant)),
    }),
  };
}
