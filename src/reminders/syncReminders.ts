import type { NotificationRequest, Notifications } from '../adapters/notifications';
import { toInstant, toLocalDate } from '../domain/localDate';
import { listReminderGroups, planReminders, type Reminder, type ReminderInput } from './planReminders';

interface SyncOptions {
  input: ReminderInput;
  now: Date;
  toRequest: (reminder: Reminder) => NotificationRequest;
  /** Schedules every request again, because a force-stop clears alarms that the library still lists. */
  isFullSync: boolean;
}

function areRequestsEqual(left: NotificationRequest | undefined, right: NotificationRequest): boolean {
  return left?.triggerAt === right.triggerAt && left.title === right.title && left.body === right.body;
}

/** Alarms are inexact, so a request from earlier today may still fire. It stays while its reminder exists. */
function findLateRequestIds(
  scheduledRequests: NotificationRequest[],
  input: ReminderInput,
  now: Date,
): string[] {
  const overdueRequests = scheduledRequests.filter(({ triggerAt }) => triggerAt <= now.getTime());
  if (overdueRequests.length === 0) return [];
  const endOfYesterday = new Date(toInstant(toLocalDate(now), '00:00').getTime() - 1);
  const validIds = new Set(
    listReminderGroups(input, endOfYesterday).flatMap((group) => group.map(({ id }) => id)),
  );
  return overdueRequests.map(({ id }) => id).filter((id) => validIds.has(id));
}

/**
 * Makes the scheduled notifications equal the plan. It is idempotent. One failed call does not stop the
 * others; the function then rejects after they have all ended.
 */
export async function syncReminders(
  notifications: Notifications,
  { input, now, toRequest, isFullSync }: SyncOptions,
): Promise<void> {
  const plannedRequests = planReminders(input, now).map(toRequest);
  const scheduledRequests = await notifications.listScheduled();
  const scheduledById = new Map(scheduledRequests.map((request) => [request.id, request]));
  const keptIds = new Set([
    ...plannedRequests.map(({ id }) => id),
    ...findLateRequestIds(scheduledRequests, input, now),
  ]);

  // Cancellations go first, so that the platform limit is never exceeded.
  const cancellations = await Promise.allSettled(
    scheduledRequests.filter(({ id }) => !keptIds.has(id)).map(({ id }) => notifications.cancel(id)),
  );
  const schedulings = await Promise.allSettled(
    plannedRequests
      .filter((request) => isFullSync || !areRequestsEqual(scheduledById.get(request.id), request))
      .map((request) => notifications.schedule(request)),
  );

  const failureCount = [...cancellations, ...schedulings].filter(
    ({ status }) => status === 'rejected',
  ).length;
  if (failureCount > 0) throw new Error(`syncReminders: ${failureCount} notification calls failed`);
}
