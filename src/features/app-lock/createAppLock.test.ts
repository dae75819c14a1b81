import type { DeviceState } from '../../../test/fakes/deviceState';
import { reopenApp, type StartedServices, startServices, waitUntilIdle } from '../../../test/startServices';

function startWithLock(overrides: Partial<DeviceState> = {}) {
  return startServices({ settings: { appLock: true } }, overrides);
}

function countPrompts({ device }: StartedServices): number {
  return device.recorder.listArguments('authentication.authenticate').length;
}

test.each([
  ['pending', 'locked'],
  ['success', 'unlocked'],
  ['cancel', 'cancelled'],
] as const)(
  'on open, a prompt result of %s gives the status %s',
  async (authenticationResult, expectedStatus) => {
    const { appLock } = await startWithLock({ authenticationResult });

    expect(appLock.status.get()).toBe(expectedStatus);
  },
);

test('covers the content in the background', async () => {
  const { appLock, device } = await startWithLock();

  device.lifecycle.setState('background');

  expect(appLock.status.get()).toBe('covered');
});

test.each([
  ['2027-01-11T08:00:59', 'unlocked'],
  ['2027-01-11T08:01:00', 'locked'],
  ['2027-01-11T07:00:00', 'locked'],
])('after leaving at 08:00 and returning at %s, is %s', async (returnTime, expectedStatus) => {
  const services = await startWithLock();
  services.device.state.authenticationResult = 'pending';

  await reopenApp(services, returnTime);

  expect(services.appLock.status.get()).toBe(expectedStatus);
});

describe('when the prompt sends the app to the background', () => {
  async function answerInBackground(isAuthenticated: boolean) {
    const services = await startWithLock({ authenticationResult: 'pending' });
    services.device.lifecycle.setState('background');
    services.device.authentication.answerPrompt(isAuthenticated);
    await waitUntilIdle();
    return services;
  }

  test.each([
    [true, 'unlocked'],
    [false, 'cancelled'],
  ])('a result of %s leaves it %s after one prompt', async (isAuthenticated, expectedStatus) => {
    const services = await answerInBackground(isAuthenticated);

    services.device.lifecycle.setState('active');
    await waitUntilIdle();

    expect(services.appLock.status.get()).toBe(expectedStatus);
    expect(countPrompts(services)).toBe(1);
  });

  test('a return before the answer shows no second prompt', async () => {
    const services = await startWithLock({ authenticationResult: 'pending' });

    await reopenApp(services);

    expect(countPrompts(services)).toBe(1);
  });

  test('a return an hour after the unlock locks it again', async () => {
    const { appLock, device } = await answerInBackground(true);

    device.clock.setNow(new Date('2027-01-11T09:00'));
    device.lifecycle.setState('active');

    expect(appLock.status.get()).toBe('locked');
  });
});

test('opens without a prompt when the device lock was removed', async () => {
  const services = await startWithLock({ hasDeviceLock: false });

  expect(services.appLock.status.get()).toBe('unlocked');
  expect(countPrompts(services)).toBe(0);
});

test('stays locked when the device cannot be asked', async () => {
  const services = await startWithLock();
  services.device.recorder.failCalls('authentication.hasDeviceLock');
  services.device.recorder.failCalls('authentication.authenticate');

  await reopenApp(services, '2027-01-11T09:00');

  expect(services.appLock.status.get()).toBe('cancelled');
});

test.each([
  ['success', true],
  ['cancel', false],
] as const)(
  'turning the lock on with the prompt result %s sets appLock to %s',
  async (authenticationResult, isEnabled) => {
    const { appLock, store } = await startServices({}, { authenticationResult });

    await appLock.setEnabled(true);

    expect(store.settings.get().appLock).toBe(isEnabled);
  },
);

test('hides the app switcher preview only while the lock is on', async () => {
  const { appLock, device } = await startServices();

  await appLock.setEnabled(true);
  await appLock.setEnabled(false);

  expect(device.recorder.listArguments('authentication.setHiddenInAppSwitcher')).toEqual([[true], [false]]);
});
