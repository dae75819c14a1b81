import { screen } from '@testing-library/react-native';
import { countCalls, listReminders, readStoredDocument } from '../deviceQueries';
import { createSampleDate, createSampleSchedule } from '../fakes/sampleData';
import { renderApp, restartApp, runAction } from '../renderApp';
import {
  enterText,
  getButton,
  getHeading,
  leaveAndReturn,
  pressBack,
  pressButton,
  pressButtons,
  pressControl,
  queryButton,
  saveDate,
} from '../userActions';

const NOT_REQUESTED = { isGranted: false, canAskAgain: true, isChannelBlocked: false };
const PERMIT_REMINDER_ID = 'date:permit:2027-02-10:7';

async function addDate(): Promise<void> {
  await pressButtons('My dates', 'Add a date');
  await saveDate('Permit expiry', '2027-02-10');
}

describe('permission', () => {
  test('is not requested at start-up', async () => {
    const device = await renderApp(
      { trackedDates: [createSampleDate()] },
      { state: { permission: NOT_REQUESTED } },
    );

    expect(countCalls(device, 'notifications.requestPermission')).toBe(0);
    expect(getButton('Allow notifications')).toBeOnTheScreen();
    expect(queryButton('Open settings')).not.toBeOnTheScreen();
  });

  test('is requested at the first save, after the channel is created', async () => {
    const device = await renderApp({}, { state: { permission: NOT_REQUESTED } });

    await addDate();

    const callNames = device.recorder.calls
      .map(({ name }) => name)
      .filter((name) => /setChannel|requestPermission/.test(name));
    expect([...new Set(callNames)]).toEqual(['notifications.setChannel', 'notifications.requestPermission']);
    expect(queryButton('Open settings')).not.toBeOnTheScreen();
  });

  test('a refusal offers the system settings', async () => {
    const device = await renderApp(
      {},
      { state: { permission: NOT_REQUESTED, isPermissionPromptAccepted: false } },
    );
    await addDate();

    await pressButton('Open settings');

    expect(countCalls(device, 'linking.openAppSettings')).toBe(1);
  });

  test('the blocked-channel banner clears on return from the system settings', async () => {
    const permission = { isGranted: true, canAskAgain: true, isChannelBlocked: true };
    const device = await renderApp({ trackedDates: [createSampleDate()] }, { state: { permission } });
    expect(screen.getByText(/^The Reminders category is off/)).toBeOnTheScreen();

    device.state.permission = { ...permission, isChannelBlocked: false };
    await leaveAndReturn(device);

    expect(screen.queryByText(/^The Reminders category is off/)).not.toBeOnTheScreen();
  });
});

describe('scheduling failure', () => {
  test('saves the date and shows a banner', async () => {
    const device = await renderApp({}, { failingCalls: ['notifications.schedule'] });

    await addDate();

    expect(readStoredDocument(device).trackedDates).toMatchObject([{ title: 'Permit expiry' }]);
    expect(screen.getByText(/^Some reminders could not be set/)).toBeOnTheScreen();
  });

  test('"Try again" schedules the reminders', async () => {
    const device = await renderApp(
      { trackedDates: [createSampleDate()] },
      { failingCalls: ['notifications.schedule'] },
    );
    device.recorder.clearFailures();

    await pressButton('Try again');

    expect(listReminders(device)).toEqual([
      '2027-02-03 09:00 Permit expiry',
      '2027-02-09 09:00 Permit expiry',
    ]);
    expect(screen.queryByText(/^Some reminders could not be set/)).not.toBeOnTheScreen();
  });
});

describe('tapping a notification', () => {
  test('opens its date', async () => {
    const device = await renderApp({ trackedDates: [createSampleDate()] });

    await runAction(() => device.notifications.tapNotification(PERMIT_REMINDER_ID));

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Permit expiry');
  });

  test('opens the hub for a report reminder', async () => {
    const device = await renderApp({ reportSchedule: createSampleSchedule('2027-01-17') });

    await runAction(() => device.notifications.tapNotification('report:2027-01-17:0'));

    expect(getButton(/^Worksheets/)).toBeOnTheScreen();
  });

  test('opens the list for a deleted date', async () => {
    await renderApp({}, { state: { launchTapId: PERMIT_REMINDER_ID } });

    expect(getHeading('No dates yet')).toBeOnTheScreen();
  });

  test('keeps the text typed in another date', async () => {
    const device = await renderApp({ trackedDates: [createSampleDate()] });
    await pressButton('Add a date');
    await enterText('Title', 'Lease notice');

    await runAction(() => device.notifications.tapNotification(PERMIT_REMINDER_ID));
    await pressBack();

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Lease notice');
  });

  test('with app lock on, opens its date only after the unlock', async () => {
    const device = await renderApp(
      { trackedDates: [createSampleDate()], settings: { appLock: true } },
      { state: { launchTapId: PERMIT_REMINDER_ID, authenticationResult: 'pending' } },
    );
    expect(screen.queryByLabelText('Title', { includeHiddenElements: true })).not.toBeOnTheScreen();

    await runAction(() => device.authentication.answerPrompt(true));

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Permit expiry');
  });

  test('does not open its date again at the next unlock', async () => {
    const device = await renderApp(
      { trackedDates: [createSampleDate()], settings: { appLock: true } },
      { state: { launchTapId: PERMIT_REMINDER_ID } },
    );
    await pressBack();

    await leaveAndReturn(device, 120_000);

    expect(getHeading('Benefits Guide')).toBeOnTheScreen();
  });

  test('does not open its date again at the next launch', async () => {
    const device = await renderApp(
      { trackedDates: [createSampleDate()] },
      { state: { launchTapId: PERMIT_REMINDER_ID } },
    );

    await restartApp(device);

    expect(getHeading('Benefits Guide')).toBeOnTheScreen();
  });
});

test('a new reminder time moves every reminder', async () => {
  const device = await renderApp({ trackedDates: [createSampleDate()] });
  await pressButtons('Settings', /^Reminder time/);

  await pressControl('radio', '6:00 p.m.');

  expect(listReminders(device)).toEqual(['2027-02-03 18:00 Permit expiry', '2027-02-09 18:00 Permit expiry']);
});
