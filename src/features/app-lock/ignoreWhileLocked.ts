import type { Dialogs } from '../../adapters/feedback';
import type { AppLock } from './createAppLock';

/** A system alert stays above the lock screen. Confirming it there counts as cancelling. */
export function ignoreWhileLocked(dialogs: Dialogs, appLock: AppLock): Dialogs {
  return {
    confirm: async (confirmation) =>
      (await dialogs.confirm(confirmation)) && appLock.status.get() === 'unlocked',
  };
}
