import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useAdapters } from '../../adapters/adapters';
import { useTranslator } from '../../i18n/translator';
import { useObservable } from '../../state/useObservable';
import { Button } from '../../ui/Button';
import { MessageScreen } from '../../ui/MessageScreen';
import { ScreenNoticesContext } from '../../ui/Screen';
import { useTheme } from '../../ui/theme';
import { useAppLock } from './createAppLock';

function LockScreen({ isCancelled }: { isCancelled: boolean }): ReactElement {
  const { t } = useTranslator();
  const { unlock } = useAppLock();
  const { lifecycle } = useAdapters();
  useEffect(() => Keyboard.dismiss(), []);
  useEffect(() => lifecycle.exitOnBackPress(), [lifecycle]);

  return (
    // A snackbar can quote a title, so the lock screen shows no notices.
    <ScreenNoticesContext value={null}>
      <MessageScreen
        isHeaderless
        icon="lock"
        title={t('lock.title')}
        message={t(isCancelled ? 'lock.cancelled' : 'lock.message')}
        footer={<Button icon="fingerprint-pattern" label={t('lock.unlock')} onPress={() => void unlock()} />}
      />
    </ScreenNoticesContext>
  );
}

/** Mounts `children` at the first unlock. A later lock hides them but keeps their state, such as a half-filled form. */
export function LockGate({ children }: PropsWithChildren): ReactElement {
  const { colors } = useTheme();
  const status = useObservable(useAppLock().status);
  const isUnlocked = status === 'unlocked';
  const [wasUnlocked, setWasUnlocked] = useState(isUnlocked);
  if (isUnlocked && !wasUnlocked) setWasUnlocked(true);

  return (
    <>
      <View
        collapsable={false}
        aria-hidden={!isUnlocked}
        style={[styles.content, !isUnlocked && styles.hidden]}
      >
        {wasUnlocked && children}
      </View>
      {!isUnlocked && (
        <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}>
          {status !== 'covered' && <LockScreen isCancelled={status === 'cancelled'} />}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
