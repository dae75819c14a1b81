import type { Adapters } from '../adapters/adapters';
import { AdSlot } from './AdSlot';
import { createAuthentication } from './authentication';
import { clipboard } from './clipboard';
import { clock } from './clock';
import { createConnectivity } from './connectivity';
import { dateTimePicker } from './dateTimePicker';
import { device } from './device';
import { dialogs } from './dialogs';
import { files } from './files';
import { haptics } from './haptics';
import { keyStore } from './keyStore';
import { createLayout } from './layout';
import { lifecycle } from './lifecycle';
import { linking } from './linking';
import { createNotifications } from './notifications';
import { createPageReader } from './pageReader';
import { random } from './random';
import { screenReader } from './screenReader';
import { sheet } from './sheet';
import { createSpeech } from './speech';
import { createStorage } from './storage';

/** Call once, in the entry point's module scope: it also holds the splash screen and configures libraries. */
export function createNativeAdapters(): Adapters {
  return {
    clock,
    lifecycle,
    device,
    connectivity: createConnectivity(),
    linking,
    clipboard,
    storage: createStorage(),
    keyStore,
    random,
    files,
    notifications: createNotifications(),
    authentication: createAuthentication(),
    speech: createSpeech(),
    haptics,
    screenReader,
    dialogs,
    layout: createLayout(),
    sheet,
    dateTimePicker,
    AdSlot,
    pageReader: createPageReader(),
  };
}
