import { type ReactElement, useMemo } from 'react';
import { useToday } from '../../adapters/useClock';
import { useTranslator } from '../../i18n/translator';
import type { ScreenProps } from '../../navigation/routes';
import { useObservable } from '../../state/useObservable';
import { useStore } from '../../store/hooks';
import type { Worksheet } from '../../store/records';
import { sortNewestFirst } from '../../store/worksheetQueries';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { GroupedList } from '../../ui/GroupedList';
import { ScreenFrame } from '../../ui/Screen';
import { WorksheetRow } from './WorksheetRow';

const renderWorksheet = (worksheet: Worksheet): ReactElement => <WorksheetRow worksheet={worksheet} />;

export function WorksheetsScreen({ navigation }: ScreenProps<'Worksheets'>): ReactElement {
  const { t } = useTranslator();
  const today = useToday();
  const worksheets = useObservable(useStore().worksheets);

  const groups = useMemo(() => {
    const sortedWorksheets = sortNewestFirst(worksheets);
    const isCurrent = (worksheet: Worksheet): boolean =>
      worksheet.periodEnd >= today || (worksheet === sortedWorksheets[0] && worksheet.status === 'draft');
    return [
      { heading: t('worksheets.current'), items: sortedWorksheets.filter(isCurrent) },
      { heading: t('worksheets.past'), items: sortedWorksheets.filter((worksheet) => !isCurrent(worksheet)) },
    ];
  }, [worksheets, today, t]);

  return (
    <ScreenFrame
      footer={
        <Button icon="plus" label={t('worksheets.new')} onPress={() => navigation.navigate('NewWorksheet')} />
      }
    >
      <GroupedList
        groups={groups}
        renderItem={renderWorksheet}
        emptyContent={
          <EmptyState
            icon="clipboard-list"
            title={t('worksheets.emptyTitle')}
            message={t('worksheets.emptyMessage')}
          />
        }
      />
    </ScreenFrame>
  );
}
