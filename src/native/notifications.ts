import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { NotificationRequest, Notifications } from '../adapters/notifications';
import { createEmitter } from '../state/observable';

const CHANNEL_ID = 'reminders';

async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await ExpoNotifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === ExpoNotifications.AndroidImportance.NONE;
}

function toRequest({ identifier, content }: ExpoNotifications.NotificationRequest): NotificationRequest {
  const triggerAt = content.data?.triggerAt;
  return {
    id: identifier,
    title: content.title ?? '',
    body: content.body ?? '',
    triggerAt: typeof triggerAt === 'number' ? triggerAt : 0,
  };
}

export function createNotifications(): Notifications {
  const taps = createEmitter<string>();

  // Without a handler, a notification that arrives in the foreground is discarded.
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  /**
   * The library stores each tap as its last response and then emits an event, so a launch tap can arrive
   * both ways. Reading only the stored response, and clearing it, delivers each tap once.
   */
  function emitPendingTap(): void {
    const response = ExpoNotifications.getLastNotificationResponse();
    if (!response) return;
    ExpoNotifications.clearLastNotificationResponse();
    taps.emit(response.notification.request.identifier);
  }

  return {
    async getPermission() {
      // On Android 13 and later, `granted` ignores the app's notification switch; `status` does not.
      const { status, canAskAgain } = await ExpoNotifications.getPermissionsAsync();
      return {
        isGranted: status === ExpoNotifications.PermissionStatus.GRANTED,
        canAskAgain,
        isChannelBlocked: await isChannelBlocked(),
      };
    },
    async requestPermission() {
      await ExpoNotifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    },
    async setChannel(name) {
      if (Platform.OS !== 'android') return;
      await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
        name,
        importance: ExpoNotifications.AndroidImportance.HIGH,
      });
    },
    listScheduled: async () => (await ExpoNotifications.getAllScheduledNotificationsAsync()).map(toRequest),
    async schedule({ id, title, body, triggerAt }) {
      await ExpoNotifications.scheduleNotificationAsync({
        identifier: id,
        // iOS converts a date trigger to an interval, from which the date cannot be read back.
        content: { title, body, sound: true, data: { triggerAt } },
        trigger: {
          type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
          date: triggerAt,
          channelId: CHANNEL_ID,
        },
      });
    },
    cancel: (id) => ExpoNotifications.cancelScheduledNotificationAsync(id),
    async presentNow({ id, title, body }) {
      await ExpoNotifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true },
        trigger: { channelId: CHANNEL_ID },
      });
    },
    dismissDelivered: (id) => ExpoNotifications.dismissNotificationAsync(id),
    dismissAllDelivered: () => ExpoNotifications.dismissAllNotificationsAsync(),
    subscribeToTaps(listener) {
      const unsubscribe = taps.subscribe(listener);
      const subscription = ExpoNotifications.addNotificationResponseReceivedListener(() => emitPendingTap());
      emitPendingTap();
      return () => {
        subscription.remove();
        unsubscribe();
      };
    },
  };
}
