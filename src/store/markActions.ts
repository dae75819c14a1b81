import type { AppStore } from './createAppStore';

export type SavedItemKind = 'guide' | 'service';

export function getSavedItemId(kind: SavedItemKind, itemId: string): string {
  return `${kind}/${itemId}`;
}

export function getTickId(checklistId: string, stepId: string): string {
  return `${checklistId}/${stepId}`;
}

export function setMark(
  store: AppStore,
  table: 'savedItems' | 'checklistTicks',
  id: string,
  isSet: boolean,
): void {
  if (isSet) store[table].put({ id, updatedAt: store.getTimestamp() });
  else store[table].delete(id);
}

/** Removes every tick of the checklist, and returns the function that undoes it. */
export function resetChecklist(
  { checklistTicks, runTransaction }: AppStore,
  checklistId: string,
): () => void {
  const ticks = checklistTicks.get().filter((tick) => tick.id.startsWith(getTickId(checklistId, '')));
  runTransaction(() => ticks.forEach((tick) => checklistTicks.delete(tick.id)));
  return () => runTransaction(() => ticks.forEach(checklistTicks.put));
}
