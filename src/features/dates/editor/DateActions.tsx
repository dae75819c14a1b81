import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useAdapters } from '../../../adapters/adapters';
import { useToday } from '../../../adapters/useClock';
import { useTranslator } from '../../../i18n/translator';
import { setDateCompleted } from '../../../store/dateActions';
import { useRecord, useStore } from '../../../store/hooks';
import { Banner } from '../../../ui/Banner';
import { Group } from '../../../ui/layout';
import { Row } from '../../../ui/Row';
import { useSnackbar } from '../../../ui/snackbarController';
import { useShareCalendar } from '../calendar/useShareCalendar';
import type { DateFormProps } from './DateFields';

function useMarkDone(dateId: string): () => void {
  const { t } = useTranslator();
  const { haptics } = useAdapters();
  const store = useStore();
  const snackbar = useSnackbar();
  return () => {
    setDateCompleted(store, dateId, true);
    haptics.playLightImpact();
    snackbar.show(t('dates.markedDone'), () => setDateCompleted(store, dateId, false));
  };
}

export function DateStatusBanner({ dateId }: { dateId: string }): ReactElement | null {
  const { t } = useTranslator();
  const store = useStore();
  const today = useToday();
  const trackedDate = useRecord(store.trackedDates, dateId);
  const markDone = useMarkDone(dateId);
  if (!trackedDate) return null;

  if (trackedDate.completedAt !== null) {
    const action = { label: t('dates.markNotDone'), onPress: () => setDateCompleted(store, dateId, false) };
    return <Banner tone="primary" icon="circle-check" message={t('dates.doneMessage')} actions={[action]} />;
  }
  if (trackedDate.repeat !== 'none' || trackedDate.date >= today) return null;
  return (
    <Banner
      tone="warning"
      message={t('dates.passedMessage')}
      actions={[{ label: t('dates.markDone'), onPress: markDone }]}
    />
  );
}

/** These actions apply to the stored date, so they are hidden while the form differs from it. */
export function DateActions({
  control,
  dateId,
  onDuplicate,
}: DateFormProps & { dateId: string; onDuplicate: () => void }): ReactElement | null {
  const { t } = useTranslator();
  const { isDirty } = useFormState({ control });
  const today = useToday();
  const trackedDate = useRecord(useStore().trackedDates, dateId);
  const markDone = useMarkDone(dateId);
  const shareCalendar = useShareCalendar();
  if (!trackedDate || isDirty) return null;
  const isOpen = trackedDate.completedAt === null;

  return (
    <Group>
      {isOpen && trackedDate.repeat === 'none' && trackedDate.date >= today && (
        <Row icon="circle-check" title={t('dates.markDone')} trailing={false} onPress={markDone} />
      )}
      {isOpen && (
        <Row
          icon="calendar-plus"
          title={t('calendar.add')}
          trailing={false}
          onPress={() => shareCalendar([trackedDate])}
        />
      )}
      <Row icon="copy" title={t('dates.duplicate')} trailing={false} onPress={onDuplicate} />
    </Group>
  );
}
