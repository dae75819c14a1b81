import type { ReactElement } from 'react';
import { findChecklistInProgress } from '../../catalog/checklistProgress';
import { ChecklistRow } from '../../catalog/components/EntryRows';
import { useOptionalCatalog } from '../../catalog/hooks';
import { useTranslator } from '../../i18n/translator';
import type { Mark, Worksheet } from '../../store/records';
import { Group } from '../../ui/layout';
import { WorksheetRow } from '../worksheets/WorksheetRow';

interface InProgressRowsProps {
  worksheet: Worksheet | undefined;
  ticks: Mark[];
}

/** Loads the catalog, so Home renders it only when there is a worksheet or a tick to show. */
export function InProgressRows({ worksheet, ticks }: InProgressRowsProps): ReactElement | null {
  const { t } = useTranslator();
  const catalog = useOptionalCatalog();
  if (!catalog) return null;
  const checklist = findChecklistInProgress(catalog.checklists, ticks);
  if (!checklist && !worksheet) return null;
  return (
    <Group>
      {worksheet && <WorksheetRow worksheet={worksheet} title={t('home.worksheet')} />}
      {checklist && <ChecklistRow id={checklist.id} />}
    </Group>
  );
}
