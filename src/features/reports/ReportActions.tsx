import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useRef } from 'react';
import { useAdapters } from '../../adapters/adapters';
import { useToday } from '../../adapters/useClock';
import { OpenReportingPageButton } from '../../catalog/components/OpenReportingPageButton';
import { useCallLabel } from '../../catalog/components/useCallLabel';
import { useOptionalCatalog } from '../../catalog/hooks';
import { getEntry, getPhoneLines } from '../../catalog/lookup';
import type { LocalDate } from '../../domain/localDate';
import type { ReportTiming } from '../../domain/reportSchedule';
import { useTranslator } from '../../i18n/translator';
import { useLinkOpener } from '../../links/linkOpener';
import { useStore } from '../../store/hooks';
import { markReportSent } from '../../store/reportActions';
import { type HeroAction, HeroActions } from '../../ui/HeroCard';
import { Stack } from '../../ui/layout';
import { useSnackbar } from '../../ui/snackbarController';
import { Text } from '../../ui/Text';

const DOUBLE_TAP_MS = 700;

/** Returns the action that calls the enquiry line, or none when the catalog is invalid. */
function useCallActions(): HeroAction[] {
  const { language } = useTranslator();
  const getCallLabel = useCallLabel();
  const linkOpener = useLinkOpener();
  const catalog = useOptionalCatalog();
  const phoneId = catalog?.reportingPhoneIds[0];
  if (!catalog || phoneId === undefined) return [];
  const [{ number }] = getPhoneLines(getEntry(catalog.phones, phoneId), language);
  return [{ icon: 'phone', label: getCallLabel(number), onPress: () => void linkOpener.callNumber(number) }];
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
  const callActions = useCallActions();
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

  const sentAction: HeroAction = { icon: 'circle-check', label: t('reports.markSent'), onPress: handleSent };
  const confirmAction: HeroAction = {
    icon: 'check',
    label: t('reports.confirmDate'),
    onPress: handleConfirm,
  };
  const actions: HeroAction[] = [
    ...(timing === 'upcoming' ? [] : [sentAction]),
    ...(isConfirmed ? [] : [confirmAction]),
    { icon: 'pencil', label: t('reports.editDate'), onPress: () => navigation.navigate('ReportDate', {}) },
    ...(timing === 'stillToSend' ? callActions : []),
  ];

  return (
    <>
      {!isConfirmed && (
        <Text variant="secondary" color="onHero">
          {t(timing === 'upcoming' ? 'reports.checkDate' : 'reports.anotherMayWait')}
        </Text>
      )}
      <Stack gap="sm">
        <OpenReportingPageButton variant="accent" />
        <HeroActions actions={actions} />
      </Stack>
    </>
  );
}
