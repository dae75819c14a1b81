import type {
  NotificationContent,
  NotificationRequest,
  Notifications,
} from '../../src/adapters/notifications';
import { createEmitter } from '../../src/state/observable';
import type { CallRecorder } from './callRecorder';
import type { DeviceState } from './deviceState';

export interface FakeNotifications extends Notifications {
  tapNotification: (id: string) => void;
}

export function createFakeNotifications(state: DeviceState, { wrapCall }: CallRecorder): FakeNotifications {
  const taps = createEmitter<string>();

  function removeRequest(id: string): void {
    state.scheduledRequests = state.scheduledRequests.filter((request) => request.id !== id);
    state.alarmIds = state.alarmIds.filter((alarmId) => alarmId !== id);
  }

  return {
    getPermission: wrapCall('notifications.getPermission', () => state.permission),
    requestPermission: wrapCall('notifications.requestPermission', () => {
      // Android allows a second prompt after one refusal; iOS does not.
      state.permission = {
        ...state.permission,
        isGranted: state.isPermissionPromptAccepted,
        canAskAgain: state.platform === 'android',
      };
    }),
    setChannel: wrapCall('notifications.setChannel', (name: string) => void (state.channelName = name)),
    listScheduled: wrapCall('notifications.listScheduled', () => [...state.scheduledRequests]),
    schedule: wrapCall('notifications.schedule', (request: NotificationRequest) => {
      removeRequest(request.id);
      state.scheduledRequests.push(request);
      state.alarmIds.push(request.id);
    }),
    cancel: wrapCall('notifications.cancel', removeRequest),
    presentNow: wrapCall(
      'notifications.presentNow',
      (content: NotificationContent) => void state.deliveredNotifications.push(content),
    ),
    dismissDelivered: wrapCall('notifications.dismissDelivered', (id: string) => {
      state.deliveredNotifications = state.deliveredNotifications.filter((content) => content.id !== id);
    }),
    dismissAllDelivered: wrapCall(
      'notifications.dismissAllDelivered',
      () => void (state.deliveredNotifications = []),
    ),
    subscribeToTaps(listener) {
      if (state.launchTapId !== null) listener(state.launchTapId);
      state.launchTapId = null;
      return taps.subscribe(listener);
    },
    tapNotification: taps.emit,
  };
}
