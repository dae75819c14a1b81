import type {
  NotificationContent,
  NotificationPermission,
  NotificationRequest,
} from '../../src/adapters/notifications';
import type { PageReaderStatus } from '../../src/adapters/pageReader';
import type { KeyName, SharedFile } from '../../src/adapters/storage';
import { type Language, LANGUAGES } from '../../src/domain/language';

/** What a phone keeps when the app's process ends. It is plain JSON, so a copy of it simulates a restart. */
export interface DeviceState {
  platform: 'android' | 'ios';
  languageCodes: string[];
  timeZone: string;
  /** Milliseconds since the epoch, or null to follow the real clock. */
  now: number | null;
  isConnected: boolean | null;
  storedDocument: string | null;
  keys: Partial<Record<KeyName, string>>;
  cachedFiles: SharedFile[];
  permission: NotificationPermission;
  /** What the user answers when the permission prompt shows. */
  isPermissionPromptAccepted: boolean;
  channelName: string | null;
  /** What the notification library lists. */
  scheduledRequests: NotificationRequest[];
  /** The ids that the system will fire. A force-stop empties this and leaves `scheduledRequests`. */
  alarmIds: string[];
  deliveredNotifications: NotificationContent[];
  /** The notification whose tap launched the app. */
  launchTapId: string | null;
  hasDeviceLock: boolean;
  /** How the user answers the next authentication prompts. `pending` leaves a prompt open. */
  authenticationResult: 'success' | 'cancel' | 'pending';
  voiceLanguages: Language[];
  isScreenReaderEnabled: boolean;
  /** False for an Android build that leaves assisted mode out. */
  hasPageReader: boolean;
  pageReaderStatus: PageReaderStatus;
}

export function createDeviceState(overrides: Partial<DeviceState> = {}): DeviceState {
  return {
    platform: 'android',
    languageCodes: ['en'],
    timeZone: 'America/Toronto',
    now: new Date('2027-01-11T08:00').getTime(),
    isConnected: true,
    storedDocument: null,
    keys: {},
    cachedFiles: [],
    permission: { isGranted: false, canAskAgain: true, isChannelBlocked: false },
    isPermissionPromptAccepted: true,
    channelName: null,
    scheduledRequests: [],
    alarmIds: [],
    deliveredNotifications: [],
    launchTapId: null,
    hasDeviceLock: true,
    authenticationResult: 'success',
    voiceLanguages: [...LANGUAGES],
    isScreenReaderEnabled: false,
    hasPageReader: true,
    pageReaderStatus: { isServiceEnabled: false, isBrowserSupported: true },
    ...overrides,
  };
}
