import { useObservable } from '../state/useObservable';
import { useReminders } from './hooks';

/** Says whether planned reminders will be shown. A screen promises a reminder only when they are `working`. */
export function useReminderDelivery(): 'working' | 'off' | 'uncertain' {
  const reminders = useReminders();
  const permissionStatus = useObservable(reminders.permissionStatus);
  const hasSyncFailed = useObservable(reminders.hasSyncFailed);
  if (permissionStatus !== 'granted' && permissionStatus !== 'unknown') return 'off';
  return hasSyncFailed ? 'uncertain' : 'working';
}
