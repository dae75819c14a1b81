import { addDays, compareIsoStrings, type LocalDate } from '../../domain/localDate';
import { getNextOccurrence } from '../../domain/recurrence';
import type { TrackedDate } from '../../store/records';

export const DATE_GROUPS = ['passed', 'soon', 'later', 'done'] as const;
type DateGroup = (typeof DATE_GROUPS)[number];

const SOON_DAY_COUNT = 30;

export interface DateEntry {
  id: string;
  trackedDate: TrackedDate;
  /** The next occurrence, or the date itself once it has passed. */
  occurrence: LocalDate;
  group: DateGroup;
}

function getGroup(trackedDate: TrackedDate, occurrence: LocalDate, today: LocalDate): DateGroup {
  if (trackedDate.completedAt !== null) return 'done';
  if (occurrence < today) return 'passed';
  return occurrence <= addDays(today, SOON_DAY_COUNT) ? 'soon' : 'later';
}

function compareEntries(left: DateEntry, right: DateEntry): number {
  return (
    compareIsoStrings(left.occurrence, right.occurrence) ||
    compareIsoStrings(left.trackedDate.time ?? '', right.trackedDate.time ?? '')
  );
}

/** Returns each group in ascending order of occurrence. */
export function groupDates(trackedDates: TrackedDate[], today: LocalDate): Record<DateGroup, DateEntry[]> {
  const groups: Record<DateGroup, DateEntry[]> = { passed: [], soon: [], later: [], done: [] };
  trackedDates
    .map((trackedDate): DateEntry => {
      const occurrence = getNextOccurrence(trackedDate.date, trackedDate.repeat, today) ?? trackedDate.date;
      return { id: trackedDate.id, trackedDate, occurrence, group: getGroup(trackedDate, occurrence, today) };
    })
    .sort(compareEntries)
    .forEach((entry) => groups[entry.group].push(entry));
  return groups;
}
