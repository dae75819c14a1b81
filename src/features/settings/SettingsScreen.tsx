import type { ReactElement } from 'react';
import { useAdapters } from '../../adapters/adapters';
import { useTranslator } from '../../i18n/translator';
import type { ScreenProps } from '../../navigation/routes';
import { useReminders } from '../../reminders/hooks';
import { ReminderHourRow } from '../../reminders/ReminderHourSheet';
import { useObservable } from '../../state/useObservable';
import { useSetting } from '../../store/hooks';
import { Icon } from '../../ui/Icon';
import { Group, Section } from '../../ui/layout';
import { Pill } from '../../ui/Pill';
import { Row, SwitchRow, ValueRow } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { useTheme } from '../../ui/theme';
import { useAppLock } from '../app-lock/createAppLock';
import { LANGUAGE_NAMES } from '../onboarding/LanguageChoice';

function NotificationsRow(): ReactElement {
  const { t } = useTranslator();
  const { isSingleColumn } = useTheme();
  const { linking } = useAdapters();
  const reminders = useReminders();
  const status = useObservable(reminders.permissionStatus);
  const isGranted = status === 'granted';
  const label = t(isGranted ? 'settings.notificationsAllowed' : 'settings.notificationsOff');
  const pill = (
    <Pill tone={isGranted ? 'primary' : 'warning'} icon={isGranted ? 'check' : 'bell-off'} label={label} />
  );
  return (
    <Row
      icon="bell"
      title={t('settings.notifications')}
      extraLabel={label}
      trailing={
        isSingleColumn ? undefined : (
          <>
            {pill}
            <Icon name="chevron-right" />
          </>
        )
      }
      onPress={() =>
        void (status === 'notRequested' ? reminders.requestPermission() : linking.openAppSettings())
      }
    >
      {isSingleColumn && pill}
    </Row>
  );
}

function AppLockRow(): ReactElement {
  const { t } = useTranslator();
  const { device } = useAdapters();
  const appLock = useAppLock();
  const isEnabled = useSetting('appLock');
  const isUnavailable = useObservable(appLock.hasDeviceLock) === false;
  return (
    <SwitchRow
      icon="fingerprint-pattern"
      title={t('lock.setting')}
      subtitle={t(isUnavailable ? 'lock.needsDeviceLock' : `lock.settingHint.${device.platform}`)}
      isOn={isEnabled}
      disabled={isUnavailable && !isEnabled}
      onChange={(isOn) => void appLock.setEnabled(isOn)}
    />
  );
}

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t, language } = useTranslator();
  return (
    <Screen>
      <Group>
        <ValueRow
          icon="languages"
          title={t('settings.language')}
          value={LANGUAGE_NAMES[language]}
          onPress={() => navigation.navigate('Language')}
        />
        <NotificationsRow />
        <ReminderHourRow />
        <AppLockRow />
      </Group>
      <Section heading={t('settings.yourData')}>
        <Group>
          <Row icon="upload" title={t('backup.title')} onPress={() => navigation.navigate('Export')} />
          <Row icon="download" title={t('restore.title')} onPress={() => navigation.navigate('Restore')} />
          <Row
            icon="trash-2"
            title={t('deleteAll.title')}
            titleColor="danger"
            onPress={() => navigation.navigate('DeleteAllData')}
          />
        </Group>
      </Section>
      <Section heading={t('settings.about')}>
        <Group>
          <Row
            icon="info"
            title={t('settings.disclaimer')}
            onPress={() => navigation.navigate('Disclaimer')}
          />
          <Row
            icon="shield-check"
            title={t('privacy.title')}
            onPress={() => navigation.navigate('Privacy')}
          />
          <Row icon="landmark" title={t('sources.title')} onPress={() => navigation.navigate('Sources')} />
        </Group>
      </Section>
    </Screen>
  );
}
