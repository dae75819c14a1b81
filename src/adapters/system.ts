import type { Unsubscribe } from '../state/observable';

export interface Clock {
  getNow: () => Date;
  /** Calls `listener` at the start of each minute and when the app returns to the foreground. */
  subscribe: (listener: () => void) => Unsubscribe;
}

export type LifecycleState = 'active' | 'inactive' | 'background';

export interface Lifecycle {
  getState: () => LifecycleState;
  subscribe: (listener: (state: LifecycleState) => void) => Unsubscribe;
  /** Until unsubscribed, Android's back button leaves the app and does not navigate. */
  exitOnBackPress: () => Unsubscribe;
  /** Starts the JavaScript runtime again. */
  reloadApp: () => Promise<void>;
}

export interface Device {
  platform: 'android' | 'ios';
  /** Returns ISO 639 codes, most preferred first. */
  getLanguageCodes: () => string[];
  /** Returns the system's current IANA zone, which `Date` may not have picked up. */
  getTimeZone: () => string | null;
}

export interface Connectivity {
  /** Queries the system again. Resolves to null when the state is unknown. */
  fetchIsConnected: () => Promise<boolean | null>;
  subscribe: (listener: (isConnected: boolean | null) => void) => Unsubscribe;
}

export interface Linking {
  /** Rejects when no app handles `url`. */
  openUrl: (url: string) => Promise<void>;
  /** Opens this app's page in the system settings, which leads to notifications and to hibernation. */
  openAppSettings: () => Promise<void>;
}

export interface Clipboard {
  copyText: (text: string) => Promise<void>;
}
