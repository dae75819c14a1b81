import { type ReactElement, useState } from 'react';
import { useAdapters } from '../../adapters/adapters';
import { useToday } from '../../adapters/useClock';
import { useTranslator } from '../../i18n/translator';
import type { ScreenProps } from '../../navigation/routes';
import { useReminders } from '../../reminders/hooks';
import { useStore } from '../../store/hooks';
import { clearReportSchedule, setReportDate } from '../../store/reportActions';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { DateField } from '../../ui/fields/PickerField';
import { PageTitle } from '../../ui/PageTitle';
import { Screen } from '../../ui/Screen';
import { useSnackbar } from '../../ui/snackbarController';
import { useCloseScreen } from '../../ui/useCloseScreen';
import { useDiscardConfirmation } from '../../ui/useDiscardConfirmation';

export function ReportDateScreen({ route }: ScreenProps<'ReportDate'>): ReactElement {
  const { t } = useTranslator();
  const { haptics } = useAdapters();
  const store = useStore();
  const reminders = useReminders();
  const snackbar = useSnackbar();
  const today = useToday();
  const { detectedDate } = route.params;
  const [storedDate] = useState(store.reportSchedule.get().nextReportDate);
  const initialDate = detectedDate ?? storedDate;
  const [date, setDate] = useState(initialDate);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { isClosing, closeScreen } = useCloseScreen();
  useDiscardConfirmation(date !== initialDate && !isClosing, t('discard.dateMessage'));

  function saveDate(): void {
    setIsSubmitted(true);
    if (date === null) return;
    setReportDate(store, date, date === detectedDate ? 'assisted' : 'manual');
    haptics.playLightImpact();
    closeScreen();
    void reminders.requestPermission();
  }

  function stopReports(): void {
    snackbar.show(t('reports.stopped'), clearReportSchedule(store));
    closeScreen();
  }

  return (
    <Screen
      footer={<Button label={t('common.save')} onPress={saveDate} />}
      secondaryFooter={
        storedDate !== null && <Button variant="dangerText" label={t('reports.stop')} onPress={stopReports} />
      }
    >
      <PageTitle title={t('reports.dateTitle')} summary={t('reports.dateMessage')} />
      <DateField
        label={t('reports.dateLabel')}
        value={date}
        onChange={setDate}
        error={isSubmitted && date === null ? t('fieldErrors.dateRequired') : undefined}
      />
      {date !== null && date < today && <Banner tone="warning" message={t('reports.pastDate')} isAnnounced />}
    </Screen>
  );
}
