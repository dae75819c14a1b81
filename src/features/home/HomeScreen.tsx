import { type ReactElement, useMemo } from 'react';
import { useToday } from '../../adapters/useClock';
import { capitalizeText } from '../../i18n/dateFormatter';
import { useTranslator } from '../../i18n/translator';
import type { ScreenProps } from '../../navigation/routes';
import { ReminderProblemBanner } from '../../reminders/ReminderProblemBanner';
import { useObservable } from '../../state/useObservable';
import { useStore } from '../../store/hooks';
import { findReportWorksheet } from '../../store/worksheetQueries';
import { SearchButton } from '../../ui/fields/SearchField';
import { Group, Stack } from '../../ui/layout';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { DeviceLockRemovedBanner } from '../app-lock/DeviceLockRemovedBanner';
import { DateRow } from '../dates/DateRow';
import { groupDates } from '../dates/groupDates';
import { HibernationNotice } from '../dates/HibernationNotice';
import { ReportCard } from '../reports/ReportCard';
import { AdBanner } from './AdBanner';
import { FirstDateCard, NextDateCard } from './HomeCards';
import { HomeTiles } from './HomeTiles';
import { InProgressRows } from './InProgressRows';

const MAX_PASSED_ROW_COUNT = 2;
const MAX_UPCOMING_ROW_COUNT = 2;

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactElement {
  const { t, formatLongDate } = useTranslator();
  const store = useStore();
  const today = useToday();
  const trackedDates = useObservable(store.trackedDates);
  const { nextReportDate } = useObservable(store.reportSchedule);
  const ticks = useObservable(store.checklistTicks);
  const worksheets = useObservable(store.worksheets);
  const { passed, soon, later } = useMemo(() => groupDates(trackedDates, today), [trackedDates, today]);

  const isReportDue = nextReportDate !== null && nextReportDate <= today;
  const dueWorksheet = isReportDue ? findReportWorksheet(worksheets, nextReportDate) : undefined;
  const upcoming = [...soon, ...later];
  const leadingDate = nextReportDate === null ? (upcoming[0] ?? passed[0]) : undefined;
  const isTracking = nextReportDate !== null || leadingDate !== undefined;
  const listedDates = [
    ...passed.slice(-MAX_PASSED_ROW_COUNT),
    ...upcoming.slice(0, MAX_UPCOMING_ROW_COUNT),
  ].filter((entry) => entry !== leadingDate);

  return (
    <Screen isHeaderless footer={<AdBanner />} isFooterFlush>
      <Stack gap="none">
        <Text variant="secondary" color="textMuted">
          {capitalizeText(formatLongDate(today, today))}
        </Text>
        <Text variant="display" isHeading>
          {t('app.name')}
        </Text>
      </Stack>
      <SearchButton label={t('search.everything')} onPress={() => navigation.navigate('Search')} />
      <DeviceLockRemovedBanner />
      {nextReportDate !== null && (
        <ReportCard reportDate={nextReportDate} onOpen={() => navigation.navigate('ReportHub')} />
      )}
      {leadingDate && <NextDateCard entry={leadingDate} />}
      {!isTracking && <FirstDateCard />}
      {isTracking && (
        <>
          <ReminderProblemBanner />
          <Group>
            {listedDates.map((entry) => (
              <DateRow key={entry.id} entry={entry} />
            ))}
            <Row
              icon="plus"
              title={t('dates.add')}
              titleColor="primary"
              trailing={false}
              onPress={() => navigation.navigate('DateEditor', {})}
            />
          </Group>
          <HibernationNotice />
        </>
      )}
      {(dueWorksheet || ticks.length > 0) && <InProgressRows worksheet={dueWorksheet} ticks={ticks} />}
      <HomeTiles />
      <Text variant="caption" color="textMuted" isCentered>
        {t('app.independence')}
      </Text>
    </Screen>
  );
}
