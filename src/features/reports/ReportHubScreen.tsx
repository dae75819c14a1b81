import type { ReactElement } from 'react';
import { useAdapters } from '../../adapters/adapters';
import { useToday } from '../../adapters/useClock';
import { GuideRow } from '../../catalog/components/EntryRows';
import { OpenReportingPageButton } from '../../catalog/components/OpenReportingPageButton';
import { PhoneGroup } from '../../catalog/components/PhoneGroup';
import { SourceRow } from '../../catalog/components/SourceRow';
import { useOptionalCatalog } from '../../catalog/hooks';
import type { Catalog } from '../../catalog/schema';
import { hourToLocalTime } from '../../domain/localDate';
import { useTranslator } from '../../i18n/translator';
import type { ScreenProps } from '../../navigation/routes';
import { ReminderProblemBanner } from '../../reminders/ReminderProblemBanner';
import { useReminderDelivery } from '../../reminders/useReminderDelivery';
import { useObservable } from '../../state/useObservable';
import { useSetting, useStore } from '../../store/hooks';
import { countAnswers, findReportWorksheet, sortNewestFirst } from '../../store/worksheetQueries';
import { Button } from '../../ui/Button';
import { Deferred } from '../../ui/Deferred';
import { HeroCard, HeroInvitation } from '../../ui/HeroCard';
import { Group, Section, Stack } from '../../ui/layout';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { ReportCard } from './ReportCard';

function useWorksheetSummary(): string {
  const { t, formatPeriod } = useTranslator();
  const store = useStore();
  const today = useToday();
  const questions = useOptionalCatalog()?.reportQuestions;
  const worksheets = useObservable(store.worksheets);
  const { nextReportDate } = useObservable(store.reportSchedule);
  const worksheet = findReportWorksheet(worksheets, nextReportDate) ?? sortNewestFirst(worksheets)[0];
  useObservable(store.worksheetAnswers);
  if (!worksheet || !questions) return t('worksheets.summary');
  return `${formatPeriod(worksheet, today)} · ${t('worksheets.progress', countAnswers(store, worksheet.id, questions))}`;
}

function useReminderSummary(): string {
  const { t, formatTime } = useTranslator();
  const store = useStore();
  const { reminderHour, remindOnReportDay, remindDayBeforeReport, remindAfterReportDay } = useObservable(
    store.reminderSettings,
  );
  const { nextReportDate } = useObservable(store.reportSchedule);
  const delivery = useReminderDelivery();
  if (nextReportDate === null) return t('reminders.noneAhead');
  if (delivery !== 'working') return t(`reminders.${delivery}`);
  const time = formatTime(hourToLocalTime(reminderHour));
  if (remindOnReportDay) return t('reports.remindersOnDayAt', { time });
  return remindDayBeforeReport || remindAfterReportDay
    ? t('reports.remindersAt', { time })
    : t('reminders.off');
}

function ReferenceSections({ catalog }: { catalog: Catalog }): ReactElement {
  const { t, language } = useTranslator();
  return (
    <>
      <Section heading={t('reports.officialPages')}>
        <Group>
          {catalog.reportingLinks.map(({ sourceId, title }) => (
            <SourceRow key={sourceId} sourceId={sourceId} title={title[language]} />
          ))}
        </Group>
      </Section>
      <Deferred>
        <Section heading={t('phones.heading')}>
          <PhoneGroup phoneIds={catalog.reportingPhoneIds} isTtyShown />
        </Section>
        <Section heading={t('guides.title')}>
          <Group>
            {catalog.guides
              .filter(({ topic }) => topic === 'employmentInsurance')
              .map(({ id }) => (
                <GuideRow key={id} id={id} />
              ))}
          </Group>
        </Section>
      </Deferred>
    </>
  );
}

export function ReportHubScreen({ navigation }: ScreenProps<'ReportHub'>): ReactElement {
  const { t } = useTranslator();
  const { pageReader } = useAdapters();
  const catalog = useOptionalCatalog();
  const { nextReportDate } = useObservable(useStore().reportSchedule);
  const assistedStatus = useSetting('assistedStatus');

  return (
    <Screen>
      {nextReportDate === null ? (
        <HeroCard>
          <HeroInvitation title={t('reports.invitationTitle')} message={t('reports.invitationMessage')} />
          <Stack gap="xs">
            <Button
              variant="accent"
              icon="calendar-plus"
              label={t('reports.setDate')}
              onPress={() => navigation.navigate('ReportDate', {})}
            />
            <OpenReportingPageButton variant="heroText" />
          </Stack>
        </HeroCard>
      ) : (
        <>
          <ReportCard reportDate={nextReportDate} />
          <ReminderProblemBanner />
        </>
      )}
      <Group>
        <Row
          icon="clipboard-list"
          tone="primary"
          title={t('worksheets.title')}
          subtitle={useWorksheetSummary()}
          onPress={() => navigation.navigate('Worksheets')}
        />
        <Row
          icon="bell"
          tone="document"
          title={t('reports.remindersTitle')}
          subtitle={useReminderSummary()}
          onPress={() => navigation.navigate('ReportReminders')}
        />
        <Row
          icon="scan-text"
          tone="other"
          title={t('assisted.title')}
          subtitle={t(`assisted.statuses.${pageReader ? assistedStatus : 'unavailable'}`)}
          onPress={() => navigation.navigate('AssistedMode')}
        />
      </Group>
      {catalog && <ReferenceSections catalog={catalog} />}
    </Screen>
  );
}
