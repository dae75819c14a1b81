import type { ReactElement } from 'react';
import { useAdapters } from '../../adapters/adapters';
import { useToday } from '../../adapters/useClock';
import { isolateLeftToRight } from '../../i18n/bidi';
import { capitalizeText } from '../../i18n/dateFormatter';
import { useTranslator } from '../../i18n/translator';
import type { ScreenProps } from '../../navigation/routes';
import { useReminders } from '../../reminders/hooks';
import { DETECTED_DATE_NOTIFICATION_ID } from '../../reminders/reminderIds';
import { useStore } from '../../store/hooks';
import { setReportDate } from '../../store/reportActions';
import { Button } from '../../ui/Button';
import { IconBadge } from '../../ui/Icon';
import { Columns, Stack } from '../../ui/layout';
import { PageTitle } from '../../ui/PageTitle';
import { SheetScreen } from '../../ui/SheetScreen';
import { useSnackbar } from '../../ui/snackbarController';
import { Text } from '../../ui/Text';

export function DetectedDateSheet({ navigation, route }: ScreenProps<'DetectedDate'>): ReactElement {
  const { t, direction, formatLongDate } = useTranslator();
  const { notifications, haptics } = useAdapters();
  const store = useStore();
  const reminders = useReminders();
  const snackbar = useSnackbar();
  const today = useToday();
  const { date } = route.params;

  function closeSheet(): void {
    // A notification that stays in the tray only opens the app.
    void Promise.allSettled([notifications.dismissDelivered(DETECTED_DATE_NOTIFICATION_ID)]);
    navigation.goBack();
  }

  function confirmDate(): void {
    closeSheet();
    setReportDate(store, date, 'assisted');
    haptics.playLightImpact();
    snackbar.show(t('reports.dateConfirmed'));
    void reminders.requestPermission();
  }

  function editDate(): void {
    closeSheet();
    navigation.push('ReportDate', { detectedDate: date });
  }

  function discardDate(): void {
    closeSheet();
    store.settings.update({ detectedDate: null });
  }

  return (
    <SheetScreen>
      <IconBadge name="calendar-check" tone="primary" size={56} />
      <Stack gap="none">
        <Text color="textMuted">{t('assisted.detectedTitle')}</Text>
        <PageTitle
          title={capitalizeText(formatLongDate(date, today))}
          summary={t('assisted.detectedQuestion', { date: isolateLeftToRight(date, direction) })}
        />
      </Stack>
      <Button label={t('assisted.confirm')} onPress={confirmDate} />
      <Columns>
        <Button variant="tonal" label={t('assisted.edit')} onPress={editDate} />
        <Button variant="text" label={t('assisted.discard')} onPress={discardDate} />
      </Columns>
    </SheetScreen>
  );
}
