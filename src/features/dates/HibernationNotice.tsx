import type { ReactElement } from 'react';
import { useAdapters } from '../../adapters/adapters';
import { useToday } from '../../adapters/useClock';
import { countDaysBetween, type LocalDate } from '../../domain/localDate';
import { getNextOccurrence } from '../../domain/recurrence';
import { useTranslator } from '../../i18n/translator';
import { useObservable } from '../../state/useObservable';
import { useSetting, useStore } from '../../store/hooks';
import type { TrackedDate } from '../../store/records';
import { Banner } from '../../ui/Banner';
import { useShareCalendar } from './calendar/useShareCalendar';

const MAX_SAFE_DAY_COUNT = 60;

function hasDistantReminder(
  { date, repeat, remindOffsetsDays, completedAt }: TrackedDate,
  today: LocalDate,
): boolean {
  const occurrence = getNextOccurrence(date, repeat, today);
  if (occurrence === null || completedAt !== null) return false;
  return remindOffsetsDays.some(
    (offsetDays) => countDaysBetween(today, occurrence) - offsetDays > MAX_SAFE_DAY_COUNT,
  );
}

/** Android hibernates an app that is unused for a few months, which stops its reminders. */
export function HibernationNotice(): ReactElement | null {
  const { t } = useTranslator();
  const { device, linking } = useAdapters();
  const store = useStore();
  const today = useToday();
  const trackedDates = useObservable(store.trackedDates);
  const isDismissed = useSetting('hasDismissedHibernationNotice');
  const shareCalendar = useShareCalendar();
  if (
    device.platform !== 'android' ||
    isDismissed ||
    !trackedDates.some((trackedDate) => hasDistantReminder(trackedDate, today))
  )
    return null;

  return (
    <Banner
      tone="primary"
      icon="bell"
      title={t('hibernation.title')}
      message={t('hibernation.message')}
      actions={[
        { label: t('common.openSettings'), onPress: () => void linking.openAppSettings() },
        { label: t('calendar.add'), onPress: () => shareCalendar(trackedDates) },
        {
          label: t('hibernation.dismiss'),
          onPress: () => store.settings.update({ hasDismissedHibernationNotice: true }),
        },
      ]}
    />
  );
}
