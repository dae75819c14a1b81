import type { Adapters } from '../../src/adapters/adapters';
import { type CallRecorder, createCallRecorder } from './callRecorder';
import type { DeviceState } from './deviceState';
import { createFakeDialogs, createFakeSpeech, type FakeDialogs, type FakeSpeech } from './fakeFeedback';
import { createFakeNotifications, type FakeNotifications } from './fakeNotifications';
import { createFakePageReader, type FakePageReader } from './fakePageReader';
import { createFakeFiles, createFakeKeyStore, createFakeStorage, type FakeFiles } from './fakeStorage';
import {
  createFakeAuthentication,
  createFakeClock,
  createFakeConnectivity,
  createFakeLifecycle,
  type FakeAuthentication,
  type FakeClock,
  type FakeConnectivity,
  type FakeLifecycle,
} from './fakeSystem';

export type ViewAdapters = Pick<Adapters, 'layout' | 'sheet' | 'dateTimePicker' | 'AdSlot'>;

/** Every adapter that is not a view, in memory and without React Native, with the controls that drive it. */
export interface FakeDevice extends Omit<Adapters, keyof ViewAdapters> {
  state: DeviceState;
  recorder: CallRecorder;
  clock: FakeClock;
  lifecycle: FakeLifecycle;
  connectivity: FakeConnectivity;
  files: FakeFiles;
  notifications: FakeNotifications;
  authentication: FakeAuthentication;
  speech: FakeSpeech;
  dialogs: FakeDialogs;
  pageReader: FakePageReader | null;
}

export function createFakeDevice(state: DeviceState): FakeDevice {
  const recorder = createCallRecorder();
  const { wrapCall } = recorder;
  const recordCall = (name: string, ...args: unknown[]): void => void recorder.calls.push({ name, args });

  return {
    state,
    recorder,
    clock: createFakeClock(state),
    lifecycle: createFakeLifecycle(recorder),
    device: {
      platform: state.platform,
      getLanguageCodes: () => state.languageCodes,
      getTimeZone: () => state.timeZone,
    },
    connectivity: createFakeConnectivity(state, recorder),
    linking: {
      openUrl: wrapCall('linking.openUrl', () => undefined),
      openAppSettings: wrapCall('linking.openAppSettings', () => undefined),
    },
    clipboard: { copyText: wrapCall('clipboard.copyText', () => undefined) },
    storage: createFakeStorage(state, recorder),
    keyStore: createFakeKeyStore(state, recorder),
    random: { getBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)) },
    files: createFakeFiles(state, recorder),
    notifications: createFakeNotifications(state, recorder),
    authentication: createFakeAuthentication(state, recorder),
    speech: createFakeSpeech(state, recorder),
    haptics: { playLightImpact: () => recordCall('haptics.playLightImpact') },
    screenReader: {
      isEnabled: wrapCall('screenReader.isEnabled', () => state.isScreenReaderEnabled),
      announce: (message) => recordCall('screenReader.announce', message),
    },
    dialogs: createFakeDialogs(),
    pageReader:
      state.platform === 'android' && state.hasPageReader ? createFakePageReader(state, recorder) : null,
  };
}
