import type { ReactElement } from 'react';
import { useToday } from '../../adapters/useClock';
import type { Period } from '../../domain/reportPeriod';
import { useTranslator } from '../../i18n/translator';
import type { WorksheetAnswer } from '../../store/records';
import type { AnswerKey, AnswerTextField } from '../../store/worksheetActions';
import { Columns, Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { joinLabels } from '../../ui/Touchable';
import { AnswerTextInput } from './AnswerTextInput';
import { listWorkWeeks } from './workDetails';

interface WorkDetailFieldsProps {
  answerKey: AnswerKey;
  record: WorksheetAnswer;
  period: Period;
}

export function WorkDetailFields({ answerKey, record, period }: WorkDetailFieldsProps): ReactElement {
  const { t, formatPeriod } = useTranslator();
  const today = useToday();

  function renderAmountInput(field: AnswerTextField, label: string, weekLabel: string): ReactElement {
    return (
      <AnswerTextInput
        answerKey={answerKey}
        field={field}
        cipher={record[field]}
        label={label}
        fullLabel={joinLabels(weekLabel, label)}
        inputMode="decimal"
      />
    );
  }

  return (
    <>
      {listWorkWeeks(period).map(({ weekNumber, period: week, hoursField, payField }) => {
        const weekLabel = t('worksheets.week', { weekNumber });
        return (
          <Stack key={weekNumber} gap="xs">
            <Text variant="secondaryStrong">
              {t('worksheets.detail', { label: weekLabel, value: formatPeriod(week, today) })}
            </Text>
            <Columns>
              {renderAmountInput(hoursField, t('worksheets.hours'), weekLabel)}
              {renderAmountInput(payField, t('worksheets.pay'), weekLabel)}
            </Columns>
          </Stack>
        );
      })}
      <AnswerTextInput
        answerKey={answerKey}
        field="employerPhoneCipher"
        cipher={record.employerPhoneCipher}
        label={t('worksheets.employerPhone')}
        inputMode="tel"
      />
    </>
  );
}
