import { useNow } from '../../adapters/useClock';
import type { DateTiming } from '../../domain/trackedDate';
import { listNextTriggers, type Trigger } from '../../reminders/triggerTimes';
import { useObservable } from '../../state/useObservable';
import { useStore } from '../../store/hooks';

export function useNextTriggers(timing: DateTiming): Trigger[] {
  const { reminderHour } = useObservable(useStore().reminderSettings);
  return listNextTriggers(timing, reminderHour, useNow());
}
