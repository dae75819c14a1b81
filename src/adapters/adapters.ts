import { createRequiredContext } from '../state/createRequiredContext';
import type { Authentication } from './authentication';
import type { Dialogs, Haptics, ScreenReader, Speech } from './feedback';
import type { Notifications } from './notifications';
import type { PageReader } from './pageReader';
import type { DocumentStorage, Files, KeyStore, RandomSource } from './storage';
import type { Clipboard, Clock, Connectivity, Device, Lifecycle, Linking } from './system';
import type { AdSlot, DateTimePicker, Layout, Sheet } from './views';

/** Every device capability that the app uses. An entry point supplies the implementations. */
export interface Adapters {
  clock: Clock;
  lifecycle: Lifecycle;
  device: Device;
  connectivity: Connectivity;
  linking: Linking;
  clipboard: Clipboard;
  storage: DocumentStorage;
  keyStore: KeyStore;
  random: RandomSource;
  files: Files;
  notifications: Notifications;
  authentication: Authentication;
  speech: Speech;
  haptics: Haptics;
  screenReader: ScreenReader;
  dialogs: Dialogs;
  layout: Layout;
  sheet: Sheet;
  dateTimePicker: DateTimePicker;
  AdSlot: AdSlot;
  /** Null on iOS, and in an Android build that leaves assisted mode out. */
  pageReader: PageReader | null;
}

export const [AdaptersContext, useAdapters] = createRequiredContext<Adapters>('AdaptersContext');
