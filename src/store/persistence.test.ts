import { createSampleDate } from '../../test/fakes/sampleData';
import {
  createDateInput,
  createDevice,
  reopenApp,
  restartServices,
  startServices,
  startServicesOn,
  waitUntilIdle,
} from '../../test/startServices';
import { saveTrackedDate } from './dateActions';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('loading', () => {
  test.each([
    ['truncated JSON', 'failed', (text: string) => text.slice(0, -20)],
    ['an empty string', 'failed', () => ''],
    ['an invalid record', 'failed', (text: string) => text.replace('2027-02-10', '2027-02-31')],
    [
      'a newer format',
      'newerFormat',
      (text: string) => text.replace('"formatVersion":1', '"formatVersion":2'),
    ],
  ])('%s gives the status %s and writes nothing', async (_name, expectedStatus, changeText) => {
    const device = createDevice({ trackedDates: [createSampleDate()] });
    device.state.storedDocument = changeText(device.state.storedDocument ?? '');
    const services = await startServicesOn(device);

    services.store.settings.update({ language: 'fr' });
    await reopenApp(services);

    expect(services.store.persistence.loadStatus.get()).toBe(expectedStatus);
    expect(device.recorder.listArguments('storage.write')).toEqual([]);
  });

  test('succeeds on a retry after the read throws', async () => {
    const device = createDevice({ trackedDates: [createSampleDate()] });
    device.recorder.failCalls('storage.read', 1);
    const { store } = await startServicesOn(device);
    expect(store.persistence.loadStatus.get()).toBe('failed');

    await store.persistence.load();

    expect(store.trackedDates.get()).toEqual([createSampleDate()]);
  });

  test('is a first launch when only the key survived a reinstall', async () => {
    const { store, appLock } = await startServices({}, { storedDocument: null });

    expect(store.settings.get()).toMatchObject({
      disclaimerAcceptedAt: null,
      appLock: false,
      assistedConsent: 'none',
    });
    expect(appLock.status.get()).toBe('unlocked');
  });
});

describe('after a failed write', () => {
  async function startWithFailedWrite() {
    const services = await startServices();
    services.device.recorder.failCalls('storage.write', 1);
    await saveTrackedDate(services.store, createDateInput());
    await waitUntilIdle();
    return services;
  }

  test('the status is failed', async () => {
    const { store } = await startWithFailedWrite();

    expect(store.persistence.saveStatus.get()).toBe('failed');
  });

  test('the next write stores the change', async () => {
    const services = await startWithFailedWrite();

    services.store.settings.update({ language: 'fr' });
    await waitUntilIdle();

    expect((await restartServices(services)).store.trackedDates.get()).toMatchObject([{ id: 'permit' }]);
  });

  test('a retry after 5 seconds saves the change', async () => {
    const { store } = await startWithFailedWrite();

    await jest.advanceTimersByTimeAsync(5000);

    expect(store.persistence.saveStatus.get()).toBe('saved');
  });

  test('leaving the foreground stores the change', async () => {
    const { device } = await startWithFailedWrite();

    device.lifecycle.setState('background');
    await waitUntilIdle();

    expect(device.state.storedDocument).toContain('Permit expiry');
  });
});

test('stores a change that is made during a write', async () => {
  const services = await startServices();
  services.store.settings.update({ language: 'fr' });
  await Promise.resolve();

  services.store.settings.update({ language: 'ar' });
  await waitUntilIdle();

  expect((await restartServices(services)).store.settings.get().language).toBe('ar');
});
