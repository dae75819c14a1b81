import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { useAdapters } from '../../adapters/adapters';
import { useToday } from '../../adapters/useClock';
import { OpenReportingPageButton } from '../../catalog/components/OpenReportingPageButton';
import { useOptionalCatalog } from '../../catalog/hooks';
import { getEntry, getPhoneLines } from '../../catalog/lookup';
import type { LocalDate } from '../../domain/localDate';
import type { ReportTiming } from '../../domain/reportSchedule';
import { isolateLeftToRight } from '../../i18n/bidi';
import { useTranslator } from '../../i18n/translator';
import { useLinkOpener } from '../../links/linkOpener';
import { useStore } from '../../store/hooks';
import { markReportSent } from '../../store/reportActions';
import { Button } from '../../ui/Button';
import { Stack, Wrap } from '../../ui/layout';
import { useSnackbar } from '../../ui/snackbarController';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';

const DOUBLE_TAP_MS = 700;

function CallButton(): ReactElement | null {
  const { t, language, direction } = useTranslator();
  const linkOpener = useLinkOpener();
  const catalog = useOptionalCatalog();
  const phoneId = catalog?.reportingPhoneIds[0];
  if (!catalog || phoneId === undefined) return null;
  const [{ number }] = getPhoneLines(getEntry(catalog.phones, phoneId), language);
  const label = t('phones.call', { number: isolateLeftToRight(number, direction) });
  return (
    <Button
      variant="heroText"
      icon="phone"
      label={label}
      onPress={() => void linkOpener.callNumber(number)}
    />
  );
}

interface ReportActionsProps {
  reportDate: LocalDate;
  timing: ReportTiming;
  isConfirmed: boolean;
}

export function ReportActions({ reportDate, timing, isConfirmed }: ReportActionsProps): ReactElement {
  const { t } = useTranslator();
  const { haptics } = useAdapters();
  const navigation = useNavigation();
  const store = useStore();
  const snackbar = useSnackbar();
  const today = useToday();
  // The card changes under the finger after "I sent my report". A second tap must not act on the new date.
  const isDoubleTapRef = useRef(false);

  function handleSent(): void {
    const undo = isDoubleTapRef.current ? null : markReportSent(store, reportDate, today);
    if (!undo) return;
    isDoubleTapRef.current = true;
    setTimeout(() => (isDoubleTapRef.current = false), DOUBLE_TAP_MS);
    haptics.playLightImpact();
    snackbar.show(t('reports.markedSent'), undo);
  }

  function handleConfirm(): void {
    if (isDoubleTapRef.current) return;
    store.reportSchedule.update({ status: 'confirmed' });
    snackbar.show(t('reports.dateConfirmed'));
  }

  return (
    <>
      {!isConfirmed && (
        <Text variant="secondary" color="onHero">
          {t(timing === 'upcoming' ? 'reports.checkDate' : 'reports.anotherMayWait')}
        </Text>
      )}
      <Stack gap="xs">
        <OpenReportingPageButton variant="accent" />
        <Wrap gap="md" style={styles.actions}>
          {timing !== 'upcoming' && (
            <Button
              variant="heroText"
              icon="circle-check"
              label={t('reports.markSent')}
              onPress={handleSent}
            />
          )}
          {!isConfirmed && (
            <Button
              variant="heroText"
              icon="check"
              label={t('reports.confirmDate')}
              onPress={handleConfirm}
            />
          )}
          <Button
            variant="heroText"
            icon="pencil"
            label={t('reports.editDate')}
            onPress={() => navigation.navigate('ReportDate', {})}
          />
          {timing === 'stillToSend' && <CallButton />}
        </Wrap>
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({ actions: { justifyContent: 'space-between', marginBottom: -spacing.md } });
