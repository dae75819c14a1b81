import { compareIsoStrings } from '../domain/localDate';
import { getTickId } from '../store/markActions';
import type { Mark } from '../store/records';
import { listSteps } from './lookup';
import type { Checklist } from './schema';

export interface ChecklistProgress {
  completedCount: number;
  totalCount: number;
}

export function getChecklistProgress(checklist: Checklist, ticks: Mark[]): ChecklistProgress {
  const tickIds = new Set(ticks.map(({ id }) => id));
  const steps = listSteps(checklist);
  return {
    completedCount: steps.filter((step) => tickIds.has(getTickId(checklist.id, step.id))).length,
    totalCount: steps.length,
  };
}

/** Returns the unfinished checklist that was ticked most recently. */
export function findChecklistInProgress(checklists: Checklist[], ticks: Mark[]): Checklist | undefined {
  const startedChecklists = checklists.filter((checklist) => {
    const { completedCount, totalCount } = getChecklistProgress(checklist, ticks);
    return completedCount > 0 && completedCount < totalCount;
  });
  return [...ticks]
    .sort((left, right) => compareIsoStrings(right.updatedAt, left.updatedAt))
    .flatMap((tick) => startedChecklists.filter(({ id }) => tick.id.startsWith(getTickId(id, ''))))[0];
}
