import { screen } from '@testing-library/react-native';
import { countCalls, listFirstArguments, listReminders } from '../deviceQueries';
import type { FakeDevice } from '../fakes/createFakeDevice';
import type { DeviceState } from '../fakes/deviceState';
import { createSampleDate } from '../fakes/sampleData';
import { renderApp, runAction } from '../renderApp';
import {
  answerDialog,
  enterText,
  getButton,
  getHeading,
  leaveAndReturn,
  moveToBackground,
  moveToForeground,
  pressBack,
  pressButton,
  pressControl,
  swipeRow,
} from '../userActions';

const LOCK_TITLE = 'Benefits Guide is locked';

function renderWithLockOn(state: Partial<DeviceState> = {}): Promise<FakeDevice> {
  return renderApp({ trackedDates: [createSampleDate()], settings: { appLock: true } }, { state });
}

describe('on open', () => {
  test('draws no content before the unlock', async () => {
    await renderWithLockOn({ authenticationResult: 'pending' });

    expect(getHeading(LOCK_TITLE)).toBeOnTheScreen();
    expect(screen.queryByText('Permit expiry', { includeHiddenElements: true })).not.toBeOnTheScreen();
  });

  test('prompts once when the prompt sends the app to the background and back', async () => {
    const device = await renderWithLockOn({ authenticationResult: 'pending' });

    await leaveAndReturn(device);
    await runAction(() => device.authentication.answerPrompt(true));

    expect(screen.getByText('Permit expiry')).toBeOnTheScreen();
    expect(countCalls(device, 'authentication.authenticate')).toBe(1);
  });

  test('stays locked after a cancel, with no second prompt', async () => {
    const device = await renderWithLockOn({ authenticationResult: 'pending' });

    await moveToBackground(device);
    await runAction(() => device.authentication.answerPrompt(false));
    await moveToForeground(device);

    expect(getButton('Unlock')).toBeOnTheScreen();
    expect(countCalls(device, 'authentication.authenticate')).toBe(1);
  });

  test('Unlock prompts again after a cancel', async () => {
    const device = await renderWithLockOn({ authenticationResult: 'cancel' });
    device.state.authenticationResult = 'success';

    await pressButton('Unlock');

    expect(screen.getByText('Permit expiry')).toBeOnTheScreen();
  });

  test('opens with a notice when the device lock was removed', async () => {
    await renderWithLockOn({ hasDeviceLock: false });

    expect(screen.getByText(/^Your phone no longer has a screen lock/)).toBeOnTheScreen();
  });
});

describe('on return', () => {
  test('hides the content while the app is in the background', async () => {
    const device = await renderWithLockOn();

    await moveToBackground(device);

    expect(screen.queryByText('Permit expiry')).not.toBeOnTheScreen();
  });

  test('does not lock after 59 seconds', async () => {
    const device = await renderWithLockOn();
    device.state.authenticationResult = 'pending';

    await leaveAndReturn(device, 59_000);

    expect(screen.getByText('Permit expiry')).toBeOnTheScreen();
  });

  test('locks after 60 seconds', async () => {
    const device = await renderWithLockOn();
    device.state.authenticationResult = 'pending';

    await leaveAndReturn(device, 60_000);

    expect(getHeading(LOCK_TITLE)).toBeOnTheScreen();
    expect(screen.queryByText('Permit expiry')).not.toBeOnTheScreen();
  });

  test('keeps a half-filled form through a lock', async () => {
    const device = await renderWithLockOn();
    await pressButton('Add a date');
    await enterText('Title', 'Lease notice');

    await leaveAndReturn(device, 60_000);

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Lease notice');
  });

  test('a dialog that is confirmed above the lock screen has no effect', async () => {
    const device = await renderWithLockOn();
    await pressButton('Add a date');
    await enterText('Title', 'Lease notice');
    await pressBack();
    device.state.authenticationResult = 'pending';
    await leaveAndReturn(device, 60_000);

    await answerDialog(device, 'Discard');
    await runAction(() => device.authentication.answerPrompt(true));

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Lease notice');
  });

  test('the lock screen does not show a message that quotes a title', async () => {
    const device = await renderWithLockOn();
    await pressButton('My dates');
    await swipeRow('Permit expiry', -300);
    device.state.authenticationResult = 'pending';

    await leaveAndReturn(device, 60_000);

    expect(screen.queryByText(/Permit expiry/)).not.toBeOnTheScreen();
  });
});

describe('setting', () => {
  async function pressLockSwitch(state: Partial<DeviceState> = {}): Promise<FakeDevice> {
    const device = await renderApp({ trackedDates: [createSampleDate()] }, { state });
    await pressButton('Settings');
    await pressControl('switch', /^App lock/);
    return device;
  }

  test('turning it on hides the app in the app switcher', async () => {
    const device = await pressLockSwitch();

    expect(screen.getByRole('switch', { name: /^App lock/ })).toBeChecked();
    expect(listFirstArguments(device, 'authentication.setHiddenInAppSwitcher')).toEqual([true]);
  });

  test('turning it on removes titles from reminders', async () => {
    const device = await pressLockSwitch();

    expect(listReminders(device)).toEqual([
      '2027-02-03 09:00 Your reminder',
      '2027-02-09 09:00 Your reminder',
    ]);
  });

  test('stays off when the prompt is cancelled', async () => {
    await pressLockSwitch({ authenticationResult: 'cancel' });

    expect(screen.getByRole('switch', { name: /^App lock/ })).not.toBeChecked();
  });

  test('is disabled on a device with no lock', async () => {
    await pressLockSwitch({ hasDeviceLock: false });

    expect(screen.getByRole('switch', { name: /^App lock/ })).toBeDisabled();
  });
});
