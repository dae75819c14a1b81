import { loadCatalog } from '../../src/catalog/loadCatalog';
import { getEntry, listSteps } from '../../src/catalog/lookup';
import type { ChecklistStep } from '../../src/catalog/schema';

export const catalog = loadCatalog();

export function getChecklistStep(checklistId: string, stepId: string): ChecklistStep {
  return getEntry(listSteps(getEntry(catalog.checklists, checklistId)), stepId);
}
