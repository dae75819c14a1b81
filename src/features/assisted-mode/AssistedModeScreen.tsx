import { type ReactElement, useContext } from 'react';
import { useAdapters } from '../../adapters/adapters';
import { OpenReportingPageButton } from '../../catalog/components/OpenReportingPageButton';
import { useTranslator } from '../../i18n/translator';
import type { ScreenProps } from '../../navigation/routes';
import { useReminders } from '../../reminders/hooks';
import { useObservable } from '../../state/useObservable';
import { useSetting } from '../../store/hooks';
import { Banner } from '../../ui/Banner';
import { BodyText } from '../../ui/BodyText';
import { Button } from '../../ui/Button';
import { Card, Stack } from '../../ui/layout';
import { MessageScreen } from '../../ui/MessageScreen';
import { Screen } from '../../ui/Screen';
import { useSnackbar } from '../../ui/snackbarController';
import { Text } from '../../ui/Text';
import { AssistedModeContext } from './assistedModeContext';
import type { AssistedMode } from './createAssistedMode';
import { Disclosures, StatusHeading } from './Disclosures';

interface ModeProps {
  assistedMode: AssistedMode;
}

function AcceptButton({ assistedMode, label }: ModeProps & { label: string }): ReactElement {
  const { t } = useTranslator();
  const reminders = useReminders();
  const snackbar = useSnackbar();

  async function acceptConsent(): Promise<void> {
    // A detected date is announced by a notification while the user is in the browser.
    await reminders.requestPermission();
    await assistedMode.acceptConsent().catch(() => snackbar.show(t('assisted.settingsFailed')));
  }

  return <Button label={label} onPress={() => void acceptConsent()} />;
}

function TurnOffButton({
  assistedMode,
  variant,
}: ModeProps & { variant: 'text' | 'dangerText' }): ReactElement {
  const { t } = useTranslator();
  const snackbar = useSnackbar();

  function turnOff(): void {
    assistedMode.turnOff();
    snackbar.show(t('assisted.turnedOff'));
  }

  return <Button variant={variant} label={t('assisted.turnOff')} onPress={turnOff} />;
}

function ConsentScreen({ assistedMode, status }: ModeProps & { status: 'off' | 'revoked' }): ReactElement {
  const { t } = useTranslator();
  const isDeclined = useSetting('assistedConsent') === 'declined';
  return (
    <Screen
      footer={<AcceptButton assistedMode={assistedMode} label={t('assisted.accept')} />}
      secondaryFooter={
        <Button variant="tonal" label={t('assisted.decline')} onPress={assistedMode.declineConsent} />
      }
    >
      <StatusHeading status={status} />
      {isDeclined && <Banner tone="primary" message={t('assisted.declined')} isAnnounced />}
      {status === 'revoked' && <Banner tone="warning" message={t('assisted.revoked')} isAnnounced />}
      <Disclosures />
      {/* The service can be enabled in the system settings without this screen, so this is always offered. */}
      <Stack gap="none">
        <Text variant="caption" color="textMuted" isCentered>
          {t('assisted.enabledElsewhere')}
        </Text>
        <TurnOffButton assistedMode={assistedMode} variant="text" />
      </Stack>
    </Screen>
  );
}

function AcceptedScreen({
  assistedMode,
  status,
  onEnterDate,
}: ModeProps & { status: 'waiting' | 'on'; onEnterDate: () => void }): ReactElement {
  const { t } = useTranslator();
  const shownStatus = useObservable(assistedMode.isBrowserSupported) ? status : 'unsupported';
  const footers = {
    waiting: <AcceptButton assistedMode={assistedMode} label={t('assisted.openSettings')} />,
    on: <OpenReportingPageButton variant="filled" />,
    unsupported: <Button label={t('assisted.enterDate')} onPress={onEnterDate} />,
  };

  return (
    <Screen footer={footers[shownStatus]}>
      <StatusHeading status={shownStatus} />
      {shownStatus === 'unsupported' ? (
        <Banner tone="warning" message={t('assisted.unsupportedBrowser')} isAnnounced />
      ) : (
        <Card>
          <BodyText body={t(`assisted.steps.${shownStatus}`)} />
        </Card>
      )}
      {shownStatus === 'waiting' && (
        <Banner
          tone="primary"
          message={t('assisted.restricted')}
          actions={[{ label: t('assisted.enterDate'), onPress: onEnterDate }]}
        />
      )}
      <TurnOffButton assistedMode={assistedMode} variant="dangerText" />
      <Disclosures />
    </Screen>
  );
}

export function AssistedModeScreen({ navigation }: ScreenProps<'AssistedMode'>): ReactElement {
  const { t } = useTranslator();
  const { device } = useAdapters();
  const assistedMode = useContext(AssistedModeContext);
  const status = useSetting('assistedStatus');
  const enterDate = (): void => navigation.navigate('ReportDate', {});

  if (!assistedMode) {
    return (
      <MessageScreen
        icon="scan-text"
        title={t('assisted.unavailableTitle')}
        message={t(`assisted.unavailable.${device.platform}`)}
        footer={<Button label={t('assisted.enterDate')} onPress={enterDate} />}
      />
    );
  }
  if (status === 'off' || status === 'revoked')
    return <ConsentScreen assistedMode={assistedMode} status={status} />;
  return <AcceptedScreen assistedMode={assistedMode} status={status} onEnterDate={enterDate} />;
}
