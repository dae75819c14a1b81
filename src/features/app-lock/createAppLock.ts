import type { Adapters } from '../../adapters/adapters';
import type { LifecycleState } from '../../adapters/system';
import type { Translator } from '../../i18n/translator';
import { createRequiredContext } from '../../state/createRequiredContext';
import { createObservable, type Observable } from '../../state/observable';
import type { AppStore } from '../../store/createAppStore';

const LOCK_TIMEOUT_MS = 60_000;

/** `covered` hides the content while the app is away, before it is known whether the return will lock it. */
export type LockStatus = 'unlocked' | 'covered' | 'locked' | 'cancelled';

export interface AppLock {
  status: Observable<LockStatus>;
  /** Null until the device has been asked. */
  hasDeviceLock: Observable<boolean | null>;
  unlock: () => Promise<void>;
  /** Turning the lock on asks for one authentication, which shows that the user can unlock later. */
  setEnabled: (isEnabled: boolean) => Promise<void>;
}

export function createAppLock(
  { settings, persistence }: AppStore,
  translator: Observable<Translator>,
  { authentication, lifecycle, clock }: Pick<Adapters, 'authentication' | 'lifecycle' | 'clock'>,
): AppLock {
  // Locked until the stored setting is known, so that no content can be drawn first.
  const status = createObservable<LockStatus>('locked');
  const hasDeviceLock = createObservable<boolean | null>(null);
  let isAuthenticating = false;
  let coveredAt = 0;
  let isHiddenInAppSwitcher = false;

  async function refreshDeviceLock(): Promise<void> {
    hasDeviceLock.set(await authentication.hasDeviceLock().catch(() => null));
  }

  /** Resolves to true without a prompt when the device lock has been removed. */
  async function authenticateUser(): Promise<boolean> {
    const { t } = translator.get();
    isAuthenticating = true;
    await refreshDeviceLock();
    const prompt = { message: t('lock.prompt'), cancelLabel: t('common.cancel') };
    const isAuthenticated =
      hasDeviceLock.get() === false || (await authentication.authenticate(prompt).catch(() => false));
    isAuthenticating = false;
    return isAuthenticated;
  }

  function coverContent(): void {
    coveredAt = clock.getNow().getTime();
    status.set('covered');
  }

  async function unlock(): Promise<void> {
    if (isAuthenticating) return;
    const isAuthenticated = await authenticateUser();
    // The user may have left during the prompt, so the lock timeout must start now.
    if (isAuthenticated && lifecycle.getState() === 'background') coverContent();
    else status.set(isAuthenticated ? 'unlocked' : 'cancelled');
  }

  function handleLifecycleChange(state: LifecycleState): void {
    // The system prompt itself sends the app to the background and back.
    if (isAuthenticating || persistence.loadStatus.get() !== 'ready') return;
    if (state === 'background' && settings.get().appLock && status.get() === 'unlocked') coverContent();
    if (state !== 'active') return;
    if (status.get() === 'covered') {
      const awayTime = clock.getNow().getTime() - coveredAt;
      status.set(awayTime >= 0 && awayTime < LOCK_TIMEOUT_MS ? 'unlocked' : 'locked');
    }
    void (status.get() === 'locked' ? unlock() : refreshDeviceLock());
  }

  function applyAppSwitcherSetting(): void {
    if (settings.get().appLock === isHiddenInAppSwitcher) return;
    isHiddenInAppSwitcher = settings.get().appLock;
    void Promise.allSettled([authentication.setHiddenInAppSwitcher(isHiddenInAppSwitcher)]);
  }

  persistence.loadStatus.subscribe(() => {
    if (persistence.loadStatus.get() !== 'ready') return;
    if (!settings.get().appLock) status.set('unlocked');
    handleLifecycleChange(lifecycle.getState());
  });
  settings.subscribe(applyAppSwitcherSetting);
  lifecycle.subscribe(handleLifecycleChange);

  return {
    status,
    hasDeviceLock,
    unlock,
    async setEnabled(isEnabled) {
      if (!isEnabled || (!isAuthenticating && (await authenticateUser())))
        settings.update({ appLock: isEnabled });
    },
  };
}

export const [AppLockContext, useAppLock] = createRequiredContext<AppLock>('AppLockContext');
