import { memo, type ReactElement, useMemo, useState } from 'react';
import { useToday } from '../../adapters/useClock';
import { DATE_CATEGORIES, type DateCategory } from '../../domain/trackedDate';
import { useTranslator } from '../../i18n/translator';
import type { ScreenProps } from '../../navigation/routes';
import { ReminderProblemBanner } from '../../reminders/ReminderProblemBanner';
import { useObservable } from '../../state/useObservable';
import { useStore } from '../../store/hooks';
import { Button, IconButton } from '../../ui/Button';
import { ChipChoice } from '../../ui/Chip';
import { EmptyState } from '../../ui/EmptyState';
import { GroupedList } from '../../ui/GroupedList';
import { Screen, ScreenFrame } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { SwipeToDelete } from '../../ui/SwipeToDelete';
import { useShareCalendar } from './calendar/useShareCalendar';
import { DateRow } from './DateRow';
import { DATE_GROUPS, type DateEntry, groupDates } from './groupDates';
import { HibernationNotice } from './HibernationNotice';
import { TemplateChips } from './TemplateChips';
import { useDeleteDate } from './useDeleteDate';

const FILTERS = ['all', ...DATE_CATEGORIES] as const;
const COMMON_TEMPLATE_IDS = [
  'work-permit',
  'pr-card',
  'passport',
  'health-card',
  'tax-returns',
  'letter-deadline',
];

const SwipeableDateRow = memo(function SwipeableDateRow(entry: DateEntry): ReactElement {
  const deleteDate = useDeleteDate();
  const handleDelete = (): void => deleteDate(entry.trackedDate);
  return (
    <SwipeToDelete testID={`swipe-${entry.trackedDate.title}`} onDelete={handleDelete}>
      {(isSwiped) => <DateRow entry={entry} isDisabled={isSwiped} onDelete={handleDelete} />}
    </SwipeToDelete>
  );
});

// An entry is rebuilt on every edit while its fields stay the same, so the row is memoized on the fields.
const renderEntry = (entry: DateEntry): ReactElement => <SwipeableDateRow {...entry} />;

function DateList(): ReactElement {
  const { t } = useTranslator();
  const today = useToday();
  const trackedDates = useObservable(useStore().trackedDates);
  const [filter, setFilter] = useState<DateCategory | 'all'>('all');

  const groups = useMemo(() => {
    const matchingDates = trackedDates.filter(({ category }) => filter === 'all' || category === filter);
    const entries = groupDates(matchingDates, today);
    return DATE_GROUPS.map((group) => ({ heading: t(`dates.groups.${group}`), items: entries[group] }));
  }, [trackedDates, filter, today, t]);

  return (
    <GroupedList
      groups={groups}
      header={
        <>
          <ReminderProblemBanner />
          <ChipChoice
            label={t('dates.filter')}
            options={FILTERS}
            value={filter}
            getOptionLabel={(option) => t(`dates.categories.${option}`)}
            onChange={setFilter}
          />
        </>
      }
      footer={<HibernationNotice />}
      emptyContent={
        <EmptyState
          icon="calendar-search"
          title={t('dates.noMatchTitle')}
          message={t('dates.noMatchMessage')}
        >
          <Button variant="tonal" label={t('dates.showAll')} onPress={() => setFilter('all')} />
        </EmptyState>
      }
      renderItem={renderEntry}
    />
  );
}

export function DatesScreen({ navigation }: ScreenProps<'Dates'>): ReactElement {
  const { t } = useTranslator();
  const trackedDates = useObservable(useStore().trackedDates);
  const shareCalendar = useShareCalendar();
  const addButton = (
    <Button icon="plus" label={t('dates.add')} onPress={() => navigation.navigate('DateEditor', {})} />
  );

  if (trackedDates.length === 0) {
    return (
      <Screen footer={addButton}>
        <ScreenHeader />
        <EmptyState icon="calendar-days" title={t('dates.emptyTitle')} message={t('dates.emptyMessage')} />
        <TemplateChips
          templateIds={COMMON_TEMPLATE_IDS}
          onSelect={({ id }) => navigation.navigate('DateEditor', { templateId: id })}
        />
        <Button
          variant="text"
          icon="download"
          label={t('restore.title')}
          onPress={() => navigation.navigate('Restore')}
        />
      </Screen>
    );
  }

  return (
    <ScreenFrame footer={addButton}>
      <ScreenHeader>
        <IconButton
          icon="share"
          color="primary"
          label={t('calendar.addAll')}
          onPress={() => shareCalendar(trackedDates)}
        />
      </ScreenHeader>
      <DateList />
    </ScreenFrame>
  );
}
