import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useContext } from 'react';
import { useAdapters } from '../../adapters/adapters';
import { OpenReportingPageButton } from '../../catalog/components/OpenReportingPageButton';
import { useTranslator } from '../../i18n/translator';
import { useReminders } from '../../reminders/hooks';
import { useObservable } from '../../state/useObservable';
import { useSetting } from '../../store/hooks';
import { Banner } from '../../ui/Banner';
import { BodyText } from '../../ui/BodyText';
import { Button } from '../../ui/Button';
import { Card, Group, Wrap } from '../../ui/layout';
import { MessageScreen } from '../../ui/MessageScreen';
import { Pill } from '../../ui/Pill';
import { InfoRow } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { useSnackbar } from '../../ui/snackbarController';
import { Text } from '../../ui/Text';
import { AssistedModeContext } from './assistedModeContext';
import type { AssistedMode } from './createAssistedMode';

const DISCLOSURES = [
  { key: 'reads', icon: 'scan-text', tone: 'immigration' },
  { key: 'why', icon: 'calendar-search', tone: 'document' },
  { key: 'keeps', icon: 'shield-check', tone: 'primary' },
  { key: 'acts', icon: 'hand', tone: 'family' },
] as const;

const STATUS_PILLS = {
  off: { tone: 'other', icon: 'circle' },
  waiting: { tone: 'warning', icon: 'hourglass' },
  on: { tone: 'primary', icon: 'check' },
  revoked: { tone: 'other', icon: 'circle' },
} as const;

function EnterDateButton({ variant }: { variant: 'filled' | 'tonal' }): ReactElement {
  const { t } = useTranslator();
  const navigation = useNavigation();
  return (
    <Button
      variant={variant}
      label={t('assisted.enterDate')}
      onPress={() => navigation.navigate('ReportDate', {})}
    />
  );
}

function AvailableModeScreen({ assistedMode }: { assistedMode: AssistedMode }): ReactElement {
  const { t } = useTranslator();
  const reminders = useReminders();
  const snackbar = useSnackbar();
  const status = useSetting('assistedStatus');
  const isDeclined = useSetting('assistedConsent') === 'declined';
  const isBrowserSupported = useObservable(assistedMode.isBrowserSupported);
  const isConsentNeeded = status === 'off' || status === 'revoked';

  async function acceptConsent(): Promise<void> {
    // A detected date is announced by a notification while the user is in the browser.
    await reminders.requestPermission();
    await assistedMode.acceptConsent().catch(() => snackbar.show(t('assisted.settingsFailed')));
  }

  function turnOff(): void {
    assistedMode.turnOff();
    snackbar.show(t('assisted.turnedOff'));
  }

  const turnOffButton = <Button variant="dangerText" label={t('assisted.turnOff')} onPress={turnOff} />;
  const acceptButton = (
    <Button
      label={t(isConsentNeeded ? 'assisted.accept' : 'assisted.openSettings')}
      onPress={() => void acceptConsent()}
    />
  );
  const declineButton = (
    <Button variant="tonal" label={t('assisted.decline')} onPress={assistedMode.declineConsent} />
  );

  return (
    <Screen
      footer={status === 'on' ? <OpenReportingPageButton variant="filled" /> : acceptButton}
      secondaryFooter={isConsentNeeded && declineButton}
    >
      <Wrap>
        <Pill {...STATUS_PILLS[status]} label={t(`assisted.statuses.${status}`)} />
      </Wrap>
      <Text variant="title" isHeading>
        {t(`assisted.headings.${status}`)}
      </Text>
      {isDeclined && <Banner tone="primary" message={t('assisted.declined')} isAnnounced />}
      {status === 'revoked' && <Banner tone="warning" message={t('assisted.revoked')} isAnnounced />}
      {!isConsentNeeded && !isBrowserSupported && (
        <Banner tone="warning" message={t('assisted.unsupportedBrowser')} isAnnounced />
      )}
      {!isConsentNeeded && (
        <Card>
          <BodyText body={t(`assisted.steps.${status}`)} />
        </Card>
      )}
      {!isConsentNeeded && turnOffButton}
      {status === 'waiting' && <Banner tone="primary" message={t('assisted.restricted')} />}
      {(status === 'waiting' || (status === 'on' && !isBrowserSupported)) && (
        <EnterDateButton variant="tonal" />
      )}
      <Group>
        {DISCLOSURES.map(({ key, icon, tone }) => (
          <InfoRow
            key={key}
            icon={icon}
            tone={tone}
            title={t(`assisted.${key}.title`)}
            subtitle={t(`assisted.${key}.body`)}
          />
        ))}
      </Group>
      {/* The service can be enabled in the system settings without this screen, so this is always offered. */}
      {isConsentNeeded && turnOffButton}
    </Screen>
  );
}

export function AssistedModeScreen(): ReactElement {
  const { t } = useTranslator();
  const { device } = useAdapters();
  const assistedMode = useContext(AssistedModeContext);
  if (assistedMode) return <AvailableModeScreen assistedMode={assistedMode} />;
  return (
    <MessageScreen
      icon="scan-text"
      title={t('assisted.unavailableTitle')}
      message={t(`assisted.unavailable.${device.platform}`)}
      footer={<EnterDateButton variant="filled" />}
    />
  );
}
