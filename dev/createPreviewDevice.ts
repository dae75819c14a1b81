import type { PickedFile, SharedFile } from '../src/adapters/storage';
import { toLocalDate } from '../src/domain/localDate';
import { createFakeDevice, type FakeDevice } from '../test/fakes/createFakeDevice';
import { createDeviceState, type DeviceState } from '../test/fakes/deviceState';
import { createOnboardedState } from '../test/fakes/sampleData';
import type { PreviewOptions } from './previewOptions';
import type { Scenario } from './scenarios';

const STORAGE_KEY = 'benefits-guide-preview';

function createScenarioState(
  { createData, settings, state }: Scenario,
  options: PreviewOptions,
): Partial<DeviceState> {
  const language = options.language ?? 'en';
  const data = createData?.(language, toLocalDate(new Date(options.now ?? Date.now())));
  const onboardedState =
    data &&
    createOnboardedState({
      ...data,
      settings: { language, hasDismissedHibernationNotice: true, ...settings },
    });
  return { ...onboardedState, ...state };
}

function downloadFile({ name, mimeType, text }: SharedFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
}

function pickFile(): Promise<PickedFile | null> {
  const input = document.createElement('input');
  input.type = 'file';
  return new Promise((resolve) => {
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(file ? { byteCount: file.size, readText: () => file.text() } : null);
    };
    input.click();
  });
}

/** The test fakes, with the browser standing in for files. Without a scenario, their state is kept in localStorage. */
export function createPreviewDevice(scenario: Scenario | null, options: PreviewOptions): FakeDevice {
  const initialState: Partial<DeviceState> = scenario
    ? createScenarioState(scenario, options)
    : JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}');
  const languageCodes = options.language
    ? [options.language]
    : navigator.languages.map((tag) => tag.slice(0, 2));
  const device = createFakeDevice(
    createDeviceState({ ...initialState, platform: options.platform, now: options.now, languageCodes }),
  );
  const { recorder, state, lifecycle } = device;

  scenario?.failingCalls?.forEach((name) => recorder.failCalls(name));
  if (!scenario) recorder.callEnds.subscribe(() => localStorage.setItem(STORAGE_KEY, JSON.stringify(state)));
  document.addEventListener('visibilitychange', () =>
    lifecycle.setState(document.hidden ? 'background' : 'active'),
  );

  return {
    ...device,
    files: {
      ...device.files,
      share: recorder.wrapCall('files.share', downloadFile),
      pick: recorder.wrapCall('files.pick', pickFile),
    },
  };
}
