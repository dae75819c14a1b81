import type { Adapters } from '../adapters/adapters';
import type { NotificationPermission } from '../adapters/notifications';
import type { Translator } from '../i18n/translator';
import { createCoalescedTask } from '../state/coalescedTask';
import { createObservable, type Observable } from '../state/observable';
import type { AppStore } from '../store/createAppStore';
import { describeReminder } from './describeReminder';
import { syncReminders } from './syncReminders';

export type PermissionStatus = 'unknown' | 'notRequested' | 'granted' | 'denied' | 'channelBlocked';

export interface ReminderService {
  permissionStatus: Observable<PermissionStatus>;
  hasSyncFailed: Observable<boolean>;
  /** Never rejects: `hasSyncFailed` holds the outcome. */
  sync: () => Promise<void>;
  /** Shows the system prompt, unless the user has already answered it. Never rejects. */
  requestPermission: () => Promise<void>;
  waitUntilIdle: () => Promise<void>;
}

function toPermissionStatus(permission: NotificationPermission, hasRequested: boolean): PermissionStatus {
  if (permission.isGranted) return permission.isChannelBlocked ? 'channelBlocked' : 'granted';
  // Android reports "denied, can ask again" both before the first prompt and after the first refusal.
  return permission.canAskAgain && !hasRequested ? 'notRequested' : 'denied';
}

/** Observes the store and keeps the scheduled notifications equal to the plan. */
export function createReminderService(
  store: AppStore,
  translator: Observable<Translator>,
  { notifications, clock, lifecycle }: Pick<Adapters, 'notifications' | 'clock' | 'lifecycle'>,
): ReminderService {
  const permissionStatus = createObservable<PermissionStatus>('unknown');
  const hasSyncFailed = createObservable(false);
  let isFullSyncNeeded = true;
  let lastUtcOffset = clock.getNow().getTimezoneOffset();

  async function refreshPermission(): Promise<void> {
    await notifications.setChannel(translator.get().t('notifications.channelName'));
    const status = toPermissionStatus(
      await notifications.getPermission(),
      store.settings.get().hasRequestedNotifications,
    );
    // iOS may discard a request that was made without permission.
    if (status !== permissionStatus.get()) isFullSyncNeeded = true;
    permissionStatus.set(status);
  }

  async function applyPlan(): Promise<void> {
    const now = clock.getNow();
    await syncReminders(notifications, {
      input: {
        trackedDates: store.trackedDates.get(),
        reportSchedule: store.reportSchedule.get(),
        reminderSettings: store.reminderSettings.get(),
      },
      now,
      toRequest: (reminder) => describeReminder(reminder, translator.get(), store.settings.get().appLock),
      isFullSync: isFullSyncNeeded || now.getTimezoneOffset() !== lastUtcOffset,
    });
    isFullSyncNeeded = false;
    lastUtcOffset = now.getTimezoneOffset();
  }

  const syncTask = createCoalescedTask(async () => {
    // Before a successful load the tables are empty, and a sync would cancel every reminder.
    if (store.persistence.loadStatus.get() !== 'ready') return;
    const [refresh] = await Promise.allSettled([refreshPermission()]);
    const [planning] = await Promise.allSettled([applyPlan()]);
    // iOS may reject scheduling without permission; the permission banner already explains that.
    const isPermissionMissing =
      permissionStatus.get() === 'denied' || permissionStatus.get() === 'notRequested';
    hasSyncFailed.set(
      refresh.status === 'rejected' || (planning.status === 'rejected' && !isPermissionMissing),
    );
  });

  const permissionTask = createCoalescedTask(async () => {
    try {
      await refreshPermission();
      if (permissionStatus.get() !== 'notRequested') return;
      await notifications.requestPermission();
      store.settings.update({ hasRequestedNotifications: true });
    } catch {
      hasSyncFailed.set(true);
    }
  });

  const observedValues = [
    store.persistence.loadStatus,
    store.trackedDates,
    store.reportSchedule,
    store.reminderSettings,
    store.settings,
  ];
  observedValues.forEach((observable) => observable.subscribe(() => void syncTask.run()));
  lifecycle.subscribe((state) => {
    if (state === 'active') void syncTask.run();
  });

  return {
    permissionStatus,
    hasSyncFailed,
    sync: syncTask.run,
    requestPermission: permissionTask.run,
    async waitUntilIdle() {
      await permissionTask.waitUntilIdle();
      await syncTask.waitUntilIdle();
    },
  };
}
