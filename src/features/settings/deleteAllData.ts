import type { Adapters } from '../../adapters/adapters';
import type { AppStore } from '../../store/createAppStore';

/**
 * Removes everything that the app keeps. The database goes last, so that after a failure the user is
 * still on the screen to try again. Emptying the tables makes the reminder service cancel every request.
 */
export async function deleteAllData(
  store: AppStore,
  { pageReader, files, notifications }: Pick<Adapters, 'pageReader' | 'files' | 'notifications'>,
): Promise<void> {
  pageReader?.disableService();
  await files.deleteCachedFiles();
  await notifications.dismissAllDelivered();
  await store.recoveryKey.delete();
  await store.notes.key.delete();
  await store.persistence.erase();
}
