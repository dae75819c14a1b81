import type { ReactElement } from 'react';
import { findChecklistInProgress } from '../../catalog/checklistProgress';
import { ChecklistRow } from '../../catalog/components/EntryRows';
import { useOptionalCatalog } from '../../catalog/hooks';
import { useObservable } from '../../state/useObservable';
import { useStore } from '../../store/hooks';
import { Group } from '../../ui/layout';

export function ChecklistInProgress(): ReactElement | null {
  const checklists = useOptionalCatalog()?.checklists ?? [];
  const checklist = findChecklistInProgress(checklists, useObservable(useStore().checklistTicks));
  if (!checklist) return null;
  return (
    <Group>
      <ChecklistRow id={checklist.id} />
    </Group>
  );
}
