import { act, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { App } from '../src/App';
import { loadCatalog } from '../src/catalog/loadCatalog';
import type { Catalog } from '../src/catalog/schema';
import { createAppServices } from '../src/createAppServices';
import { drainConsoleMessages, recordConsoleCalls } from './consoleRecorder';
import { createFakeDevice, type FakeDevice, type ViewAdapters } from './fakes/createFakeDevice';
import { createDeviceState, type DeviceState } from './fakes/deviceState';
import { createFakeViews } from './fakes/fakeViews';
import { createOnboardedState, type SampleData } from './fakes/sampleData';

// Importing this module gives every test of the file fake timers, and fails a test that writes to the console.
beforeEach(() => {
  jest.useFakeTimers();
  recordConsoleCalls();
});

afterEach(() => {
  jest.clearAllTimers();
  jest.restoreAllMocks();
  expect(drainConsoleMessages()).toEqual([]);
});

interface LaunchOptions {
  state?: Partial<DeviceState>;
  /** Names of the adapter calls that reject from the start, such as `storage.read`. */
  failingCalls?: string[];
  views?: Partial<ViewAdapters>;
  readCatalog?: () => Catalog;
}

// Validating the catalog once per file, and not once per launch, keeps the suite fast.
const catalog = loadCatalog();

/** Advances the fake timers by `durationMs`, and runs every promise and render that becomes ready. */
export async function advanceTimers(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs `action`, then waits for the promises, renders and zero-delay timers that it starts. */
export async function runAction(action: () => void): Promise<void> {
  await act(async () => action());
  await advanceTimers(0);
}

/** Starts the app on a fake device of the preset's platform. Without `options.state`, it is a fresh install. */
export async function launchApp(options: LaunchOptions = {}): Promise<FakeDevice> {
  const { state, failingCalls = [], views, readCatalog = () => catalog } = options;
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  const device = createFakeDevice(createDeviceState({ platform, ...state }));
  failingCalls.forEach((name) => device.recorder.failCalls(name));

  const adapters = { ...device, ...createFakeViews(device.state.platform), ...views };
  render(<App services={createAppServices(adapters, readCatalog)} />);
  await advanceTimers(0);
  return device;
}

/** Starts the app on Home, for a user who has finished the first launch and holds `data`. */
export function renderApp(data: SampleData = {}, options: LaunchOptions = {}): Promise<FakeDevice> {
  return launchApp({ ...options, state: { ...createOnboardedState(data), ...options.state } });
}

/** Kills the process and starts the app again. The state is copied first, so unmounting can save nothing. */
export async function restartApp(
  device: FakeDevice,
  changes: Partial<DeviceState> = {},
): Promise<FakeDevice> {
  const state = { ...structuredClone(device.state), ...changes };
  await screen.unmountAsync();
  jest.clearAllTimers();
  return launchApp({ state });
}
