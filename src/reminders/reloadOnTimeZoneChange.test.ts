import { createAppStore } from '../store/createAppStore';
import { createFakeDevice } from '../../test/fakes/createFakeDevice';
import { createDeviceState } from '../../test/fakes/deviceState';
import { reloadOnTimeZoneChange } from './reloadOnTimeZoneChange';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function startApp() {
  const device = createFakeDevice(createDeviceState());
  const store = createAppStore(device);
  await store.persistence.load();
  reloadOnTimeZoneChange(store.persistence, device);
  return { device, store };
}

async function countReloadsAfterReturn(device, timeZone) {
  device.state.timeZone = timeZone;
  device.lifecycle.setState('active');
  await jest.advanceTimersByTimeAsync(0);
  return device.recorder.listArguments('lifecycle.reloadApp').length;
}

test('reloads on a return in another time zone', async () => {
  const { device } = await startApp();

  expect(await countReloadsAfterReturn(device, 'Europe/Paris')).toBe(1);
});

test('does not reload on a return in the same time zone', async () => {
  const { device } = await startApp();

  expect(await countReloadsAfterReturn(device, 'America/Toronto')).toBe(0);
});

test('does not reload while a change is unsaved', async () => {
  const { device, store } = await startApp();
  device.recorder.failCalls('storage.write');
  store.settings.update({ language: 'fr' });

  expect(await countReloadsAfterReturn(device, 'Europe/Paris')).toBe(0);
});
