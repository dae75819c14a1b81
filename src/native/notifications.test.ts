import { Platform } from 'react-native';
import { createNotifications } from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  PermissionStatus: { GRANTED: 'granted' },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const library = jest.requireMock('expo-notifications');
const request = { id: 'permit', title: 'Permit', body: 'In 7 days', triggerAt: 1_801_663_200_000 };

function storeTap(identifier: string): void {
  library.getLastNotificationResponse.mockReturnValue({ notification: { request: { identifier } } });
}

function emitTapEvent(): void {
  for (const [listener] of library.addNotificationResponseReceivedListener.mock.calls) listener();
}

beforeEach(() => {
  jest.resetAllMocks();
  library.getPermissionsAsync.mockResolvedValue({ status: 'granted', granted: true, canAskAgain: true });
  library.addNotificationResponseReceivedListener.mockReturnValue({ remove: jest.fn() });
  library.clearLastNotificationResponse.mockImplementation(() =>
    library.getLastNotificationResponse.mockReturnValue(null),
  );
});

describe('permission', () => {
  test('reports a granted permission', async () => {
    await expect(createNotifications().getPermission()).resolves.toEqual({
      isGranted: true,
      canAskAgain: true,
      isChannelBlocked: false,
    });
  });

  test("is not granted when the app's notification switch is off", async () => {
    library.getPermissionsAsync.mockResolvedValue({ status: 'denied', granted: true, canAskAgain: true });

    expect((await createNotifications().getPermission()).isGranted).toBe(false);
  });

  test('reports a blocked channel on Android only', async () => {
    library.getNotificationChannelAsync.mockResolvedValue({ importance: 2 });

    expect((await createNotifications().getPermission()).isChannelBlocked).toBe(Platform.OS === 'android');
  });

  test('requests alerts and sounds', async () => {
    await createNotifications().requestPermission();

    expect(library.requestPermissionsAsync).toHaveBeenCalledWith({
      ios: { allowAlert: true, allowSound: true },
    });
  });

  test('creates the channel on Android only', async () => {
    await createNotifications().setChannel('Rappels');

    expect(library.setNotificationChannelAsync.mock.calls).toEqual(
      Platform.select({ android: [['reminders', { name: 'Rappels', importance: 6 }]], ios: [] }),
    );
  });
});

describe('scheduling', () => {
  test('schedules under the request id, at triggerAt, on the channel', async () => {
    await createNotifications().schedule(request);

    expect(library.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
      identifier: 'permit',
      trigger: { type: 'date', date: 1_801_663_200_000, channelId: 'reminders' },
    });
  });

  test('lists a request as it was scheduled', async () => {
    const notifications = createNotifications();
    await notifications.schedule(request);
    const { identifier, content } = library.scheduleNotificationAsync.mock.lastCall[0];
    library.getAllScheduledNotificationsAsync.mockResolvedValue([{ identifier, content }]);

    await expect(notifications.listScheduled()).resolves.toEqual([request]);
  });

  test('lists a request that has no data, so that a sync can cancel it', async () => {
    library.getAllScheduledNotificationsAsync.mockResolvedValue([{ identifier: 'stale', content: {} }]);

    await expect(createNotifications().listScheduled()).resolves.toEqual([
      { id: 'stale', title: '', body: '', triggerAt: 0 },
    ]);
  });

  test('cancels by id', async () => {
    await createNotifications().cancel('permit');

    expect(library.cancelScheduledNotificationAsync).toHaveBeenCalledWith('permit');
  });
});

describe('presentation', () => {
  test('shows a notification in the foreground', async () => {
    createNotifications();

    const behavior = await library.setNotificationHandler.mock.lastCall[0].handleNotification();

    expect(behavior).toMatchObject({ shouldShowBanner: true, shouldShowList: true });
  });

  test('presents at once on the channel', async () => {
    await createNotifications().presentNow({ id: 'detected', title: 'Date found', body: 'Confirm?' });

    expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'detected',
      content: { title: 'Date found', body: 'Confirm?', sound: true },
      trigger: { channelId: 'reminders' },
    });
  });

  test('dismisses one delivered notification', async () => {
    await createNotifications().dismissDelivered('detected');

    expect(library.dismissNotificationAsync).toHaveBeenCalledWith('detected');
  });

  test('dismisses all delivered notifications', async () => {
    await createNotifications().dismissAllDelivered();

    expect(library.dismissAllNotificationsAsync).toHaveBeenCalled();
  });
});

describe('taps', () => {
  const listener = jest.fn();

  test('delivers the launch tap to a subscriber that attaches later', () => {
    storeTap('permit');

    createNotifications().subscribeToTaps(listener);

    expect(listener.mock.calls).toEqual([['permit']]);
  });

  test('delivers the launch tap once when its event also arrives', () => {
    storeTap('permit');
    createNotifications().subscribeToTaps(listener);

    emitTapEvent();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('does not deliver the launch tap again after a relaunch', () => {
    storeTap('permit');
    createNotifications().subscribeToTaps(jest.fn());

    createNotifications().subscribeToTaps(listener);

    expect(listener).not.toHaveBeenCalled();
  });

  test('delivers a later tap to each subscriber once', () => {
    const notifications = createNotifications();
    notifications.subscribeToTaps(jest.fn());
    notifications.subscribeToTaps(listener);

    storeTap('report');
    emitTapEvent();

    expect(listener.mock.calls).toEqual([['report']]);
  });

  test('delivers nothing after unsubscribing', () => {
    createNotifications().subscribeToTaps(listener)();

    storeTap('report');
    emitTapEvent();

    expect(listener).not.toHaveBeenCalled();
  });
});
