import type { ReactElement } from 'react';
import { useAdapters } from '../adapters/adapters';
import { useTranslator } from '../i18n/translator';
import { useObservable } from '../state/useObservable';
import { Banner } from '../ui/Banner';
import { useReminders } from './hooks';

/** Says why reminders will not arrive. Render it where the user has something to be reminded of. */
export function ReminderProblemBanner(): ReactElement | null {
  const { t } = useTranslator();
  const { linking } = useAdapters();
  const reminders = useReminders();
  const permissionStatus = useObservable(reminders.permissionStatus);
  const hasSyncFailed = useObservable(reminders.hasSyncFailed);

  if (permissionStatus === 'denied' || permissionStatus === 'channelBlocked') {
    const action = { label: t('common.openSettings'), onPress: () => void linking.openAppSettings() };
    return (
      <Banner
        tone="warning"
        icon="bell-off"
        message={t(`reminders.${permissionStatus}`)}
        actions={[action]}
        isAnnounced
      />
    );
  }
  if (permissionStatus === 'notRequested') {
    const action = { label: t('reminders.allow'), onPress: () => void reminders.requestPermission() };
    return <Banner tone="warning" icon="bell-off" message={t('reminders.notRequested')} actions={[action]} />;
  }
  if (!hasSyncFailed) return null;
  const action = { label: t('common.tryAgain'), onPress: () => void reminders.sync() };
  return <Banner tone="danger" message={t('reminders.syncFailed')} actions={[action]} isAnnounced />;
}
