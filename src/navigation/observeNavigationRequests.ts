import { type NavigationContainerRef, StackActions } from '@react-navigation/native';
import type { Lifecycle } from '../adapters/system';
import type { AppLock } from '../features/app-lock/createAppLock';
import { getNotificationTarget } from '../reminders/reminderIds';
import type { Unsubscribe, WritableObservable } from '../state/observable';
import type { AppStore } from '../store/createAppStore';
import type { RouteParams } from './routes';

const SHEET_ROUTES: (string | undefined)[] = [
  'Language',
  'ReminderHour',
  'DetectedDate',
] satisfies (keyof RouteParams)[];

export interface NavigationSources {
  store: AppStore;
  appLock: AppLock;
  lifecycle: Lifecycle;
  /** The notification that was tapped and whose screen has not been opened yet. */
  tappedNotificationId: WritableObservable<string | null>;
}

/** Opens the screens that something outside the app asks for, once the app is unlocked. */
export function observeNavigationRequests(
  navigation: NavigationContainerRef<RouteParams>,
  sources: NavigationSources,
): Unsubscribe {
  const { store, appLock, lifecycle, tappedNotificationId } = sources;
  let presentedDate: string | null = null;

  function closeSheet(): void {
    if (SHEET_ROUTES.includes(navigation.getCurrentRoute()?.name)) navigation.goBack();
  }

  /** Pushes, because `navigate` would reuse an open editor and leave another date's form in it. */
  function openDate(dateId: string): void {
    const currentRoute = navigation.getCurrentRoute();
    if (currentRoute?.name === 'DateEditor' && currentRoute.params.dateId === dateId) return;
    navigation.dispatch(StackActions.push('DateEditor', { dateId }));
  }

  function openTappedNotification(id: string): void {
    const target = getNotificationTarget(id);
    if (target.kind === 'home') return;
    closeSheet();
    if (target.kind === 'report') navigation.navigate('ReportHub');
    else if (store.trackedDates.find(target.dateId)) openDate(target.dateId);
    else navigation.navigate('Dates');
  }

  function presentDetectedDate(): void {
    const { detectedDate } = store.settings.get();
    const currentRoute = navigation.getCurrentRoute();
    const isBeingEdited =
      currentRoute?.name === 'ReportDate' && currentRoute.params.detectedDate === detectedDate;
    if (detectedDate === null || detectedDate === presentedDate || isBeingEdited) return;
    presentedDate = detectedDate;
    if (currentRoute?.name !== 'DetectedDate') closeSheet();
    navigation.navigate('DetectedDate', { date: detectedDate });
  }

  function handleChange(): void {
    const isUnlocked = appLock.status.get() === 'unlocked';
    // A native sheet is drawn above the lock screen.
    if (!isUnlocked) closeSheet();
    if (!isUnlocked || lifecycle.getState() === 'background') {
      // A sheet that was dismissed without an answer comes back at the next return to the app.
      presentedDate = null;
      return;
    }
    const notificationId = tappedNotificationId.get();
    tappedNotificationId.set(null);
    if (store.settings.get().disclaimerAcceptedAt === null) return;
    if (notificationId !== null) openTappedNotification(notificationId);
    presentDetectedDate();
  }

  const subscriptions = [appLock.status, lifecycle, tappedNotificationId, store.settings].map(
    ({ subscribe }) => subscribe(handleChange),
  );
  handleChange();
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
