import type { ReactElement } from 'react';
import { useTranslator } from '../../i18n/translator';
import { useObservable } from '../../state/useObservable';
import { useSetting } from '../../store/hooks';
import { Banner } from '../../ui/Banner';
import { useAppLock } from './createAppLock';

export function DeviceLockRemovedBanner(): ReactElement | null {
  const { t } = useTranslator();
  const appLock = useAppLock();
  const isEnabled = useSetting('appLock');
  const hasDeviceLock = useObservable(appLock.hasDeviceLock);
  if (!isEnabled || hasDeviceLock !== false) return null;
  const action = { label: t('lock.turnOff'), onPress: () => void appLock.setEnabled(false) };
  return (
    <Banner tone="warning" icon="lock" message={t('lock.deviceLockRemoved')} actions={[action]} isAnnounced />
  );
}
