import type { ReactElement } from 'react';
import { useAdapters } from '../../adapters/adapters';
import { useToday } from '../../adapters/useClock';
import { OpenReportingPageButton } from '../../catalog/components/OpenReportingPageButton';
import { useCatalog } from '../../catalog/hooks';
import { useTranslator } from '../../i18n/translator';
import type { ScreenProps } from '../../navigation/routes';
import { useRecord, useStore } from '../../store/hooks';
import { setWorksheetStatus } from '../../store/worksheetActions';
import { Banner } from '../../ui/Banner';
import { Group } from '../../ui/layout';
import { SwitchRow } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { AnswerSummary } from './AnswerSummary';

export function WorksheetReviewScreen({ route }: ScreenProps<'WorksheetReview'>): ReactElement {
  const { t, formatPeriod } = useTranslator();
  const { haptics } = useAdapters();
  const { reportQuestions } = useCatalog();
  const store = useStore();
  const today = useToday();
  const worksheet = useRecord(store.worksheets, route.params.id);
  if (!worksheet) return <Screen />;

  return (
    <Screen footer={<OpenReportingPageButton variant="filled" />}>
      <Text variant="title" isHeading>
        {formatPeriod(worksheet, today)}
      </Text>
      <Group>
        {reportQuestions.map((question) => (
          <AnswerSummary key={question.id} worksheet={worksheet} question={question} />
        ))}
      </Group>
      <Banner tone="primary" message={t('worksheets.reviewHint')} />
      <Group>
        <SwitchRow
          title={t('worksheets.markFinished')}
          subtitle={t('worksheets.markFinishedHint')}
          isOn={worksheet.status === 'done'}
          onChange={(isOn) => {
            setWorksheetStatus(store, worksheet, isOn ? 'done' : 'draft');
            haptics.playLightImpact();
          }}
        />
      </Group>
    </Screen>
  );
}
