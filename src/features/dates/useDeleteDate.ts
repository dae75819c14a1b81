import { useAdapters } from '../../adapters/adapters';
import { useTranslator } from '../../i18n/translator';
import { deleteTrackedDate } from '../../store/dateActions';
import { useStore } from '../../store/hooks';
import type { TrackedDate } from '../../store/records';
import { useSnackbar } from '../../ui/snackbarController';

/** Returns a function that deletes a date and offers to undo it. */
export function useDeleteDate(): (trackedDate: TrackedDate) => void {
  const { t } = useTranslator();
  const { haptics } = useAdapters();
  const store = useStore();
  const snackbar = useSnackbar();
  return (trackedDate) => {
    haptics.playLightImpact();
    snackbar.show(t('dates.deleted', { title: trackedDate.title }), deleteTrackedDate(store, trackedDate));
  };
}
