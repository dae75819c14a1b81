import { useAdapters } from '../../../adapters/adapters';
import { useTranslator } from '../../../i18n/translator';
import { useStore } from '../../../store/hooks';
import type { TrackedDate } from '../../../store/records';
import { useSnackbar } from '../../../ui/snackbarController';
import { createCalendarText } from './createCalendarText';

/** Returns a function that offers the dates that are not done to the share sheet, as a calendar file. */
export function useShareCalendar(): (trackedDates: TrackedDate[]) => void {
  const { t } = useTranslator();
  const { files } = useAdapters();
  const { reminderSettings } = useStore();
  const snackbar = useSnackbar();

  return (trackedDates) => {
    const openDates = trackedDates.filter(({ completedAt }) => completedAt === null);
    if (openDates.length === 0) {
      snackbar.show(t('calendar.nothingToAdd'));
      return;
    }
    const text = createCalendarText(openDates, reminderSettings.get().reminderHour);
    files
      .share({ name: `${t('calendar.fileName')}.ics`, mimeType: 'text/calendar', text })
      .catch(() => snackbar.show(t('common.shareFailed')));
  };
}
