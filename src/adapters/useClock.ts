import { useMemo, useSyncExternalStore } from 'react';
import { type LocalDate, toLocalDate } from '../domain/localDate';
import { useAdapters } from './adapters';

const MINUTE_MS = 60_000;

/** Returns the current day, and renders again at midnight. */
export function useToday(): LocalDate {
  const { clock } = useAdapters();
  return useSyncExternalStore(clock.subscribe, () => toLocalDate(clock.getNow()));
}

/** Returns the start of the current minute, and renders again each minute. */
export function useNow(): Date {
  const { clock } = useAdapters();
  const minute = useSyncExternalStore(clock.subscribe, () =>
    Math.floor(clock.getNow().getTime() / MINUTE_MS),
  );
  return useMemo(() => new Date(minute * MINUTE_MS), [minute]);
}
