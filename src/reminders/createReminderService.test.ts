import { createSampleDate } from '../../test/fakes/sampleData';
import {
  createDateInput,
  createDevice,
  listScheduledIds,
  reopenApp,
  startServices,
  startServicesOn,
  waitUntilIdle,
} from '../../test/startServices';
import { saveTrackedDate } from '../store/dateActions';

const NOT_REQUESTED = { isGranted: false, canAskAgain: true, isChannelBlocked: false };

describe('permission', () => {
  test('is not requested at start-up', async () => {
    const { reminders } = await startServices({}, { permission: NOT_REQUESTED });

    expect(reminders.permissionStatus.get()).toBe('notRequested');
  });

  test('is requested after the channel is created', async () => {
    const { reminders, device } = await startServices({}, { permission: NOT_REQUESTED });
    device.recorder.calls.length = 0;

    await reminders.requestPermission();

    expect(device.recorder.calls.map(({ name }) => name).slice(0, 3)).toEqual([
      'notifications.setChannel',
      'notifications.getPermission',
      'notifications.requestPermission',
    ]);
  });

  test.each(['android', 'ios'] as const)('stays denied after one refusal on %s', async (platform) => {
    const { reminders, device } = await startServices(
      {},
      { platform, permission: NOT_REQUESTED, isPermissionPromptAccepted: false },
    );

    await reminders.requestPermission();
    await reminders.requestPermission();
    await waitUntilIdle();

    expect(reminders.permissionStatus.get()).toBe('denied');
    expect(device.recorder.listArguments('notifications.requestPermission')).toHaveLength(1);
  });

  test('once granted, schedules again what the system discarded without it', async () => {
    const { reminders, device } = await startServices(
      { trackedDates: [createSampleDate()] },
      { permission: NOT_REQUESTED },
    );
    device.state.alarmIds = [];

    await reminders.requestPermission();
    await waitUntilIdle();

    expect(device.state.alarmIds).toHaveLength(2);
  });

  test('reports a blocked channel until the user returns from the settings', async () => {
    const services = await startServices(
      {},
      { permission: { isGranted: true, canAskAgain: true, isChannelBlocked: true } },
    );
    expect(services.reminders.permissionStatus.get()).toBe('channelBlocked');

    services.device.state.permission.isChannelBlocked = false;
    await reopenApp(services);

    expect(services.reminders.permissionStatus.get()).toBe('granted');
  });
});

describe('a failed call', () => {
  test('to schedule is reported, and the date is still stored', async () => {
    const { store, reminders, device } = await startServices();
    device.recorder.failCalls('notifications.schedule');

    await saveTrackedDate(store, createDateInput());
    await waitUntilIdle();

    expect(reminders.hasSyncFailed.get()).toBe(true);
    expect(device.state.storedDocument).toContain('Permit expiry');
  });

  test.each([
    ['notifications.schedule', 1],
    ['notifications.setChannel', 2],
    ['notifications.getPermission', 2],
  ])('to %s does not stop the other reminders', async (callName, expectedCount) => {
    const device = createDevice({ trackedDates: [createSampleDate()] });
    device.recorder.failCalls(callName, 1);

    expect(listScheduledIds(await startServicesOn(device))).toHaveLength(expectedCount);
  });

  test('is no longer reported after the next foreground sync', async () => {
    const device = createDevice({ trackedDates: [createSampleDate()] });
    device.recorder.failCalls('notifications.listScheduled', 1);
    const services = await startServicesOn(device);

    await reopenApp(services);

    expect(services.reminders.hasSyncFailed.get()).toBe(false);
  });
});
