import type { Unsubscribe } from '../state/observable';

export interface NotificationContent {
  id: string;
  title: string;
  body: string;
}

export interface NotificationRequest extends NotificationContent {
  /** Milliseconds since the epoch. */
  triggerAt: number;
}

export interface NotificationPermission {
  isGranted: boolean;
  canAskAgain: boolean;
  /** Android only: the user turned the reminders channel off. */
  isChannelBlocked: boolean;
}

export interface Notifications {
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<void>;
  /** Creates or renames the Android channel. Does nothing on iOS. */
  setChannel: (name: string) => Promise<void>;
  listScheduled: () => Promise<NotificationRequest[]>;
  /** Replaces a scheduled request that has the same `id`. */
  schedule: (request: NotificationRequest) => Promise<void>;
  cancel: (id: string) => Promise<void>;
  presentNow: (content: NotificationContent) => Promise<void>;
  dismissDelivered: (id: string) => Promise<void>;
  dismissAllDelivered: () => Promise<void>;
  /** Calls `listener` once per tap, including the tap that launched the app. */
  subscribeToTaps: (listener: (id: string) => void) => Unsubscribe;
}
