import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../adapters/useClock';
import type { ReportQuestion } from '../../catalog/schema';
import { isolateLeftToRight } from '../../i18n/bidi';
import { useTranslator } from '../../i18n/translator';
import { useObservable } from '../../state/useObservable';
import { useRecord, useStore } from '../../store/hooks';
import { decryptNote } from '../../store/notes';
import type { Worksheet } from '../../store/records';
import { type AnswerTextField, getAnswerId } from '../../store/worksheetActions';
import { Wrap } from '../../ui/layout';
import { Pill, type PillProps } from '../../ui/Pill';
import { ReadingGroup } from '../../ui/ReadingGroup';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { listWorkWeeks } from './workDetails';

const ANSWER_PILLS = {
  yes: { tone: 'primary', icon: 'check' },
  no: { tone: 'other', icon: 'x' },
  unsure: { tone: 'warning', icon: 'circle-alert' },
  none: { tone: 'warning', icon: 'circle' },
} satisfies Record<string, Omit<PillProps, 'label'>>;

export function AnswerSummary({
  worksheet,
  question,
}: {
  worksheet: Worksheet;
  question: ReportQuestion;
}): ReactElement {
  const { t, language, direction, formatPeriod } = useTranslator();
  const { colors } = useTheme();
  const store = useStore();
  const today = useToday();
  const noteKey = useObservable(store.notes.key);
  const isHighlighted = useObservable(store.matchedQuestionId) === question.id;
  const record = useRecord(
    store.worksheetAnswers,
    getAnswerId({ worksheetId: worksheet.id, questionId: question.id }),
  );
  const answer = record?.answer ?? 'none';

  const readText = (field: AnswerTextField): string =>
    decryptNote(record?.[field] ?? '', noteKey) ?? t('notes.unavailable');
  const renderDetail = (label: string, field: AnswerTextField): ReactElement => (
    <Wrap style={styles.headline}>
      <Text variant="secondary" color="textMuted">
        {label}
      </Text>
      <Text variant="secondaryStrong" selectable>
        {readText(field) === '' ? t('worksheets.notEntered') : isolateLeftToRight(readText(field), direction)}
      </Text>
    </Wrap>
  );

  const hasWorkDetails = question.collectsWorkDetails && answer === question.followUpAnswer;
  const note = readText('noteCipher');

  return (
    <ReadingGroup style={[styles.summary, isHighlighted && { backgroundColor: colors.surfaceMuted }]}>
      <Wrap style={styles.headline}>
        <Text
          variant="secondaryStrong"
          style={styles.question}
        >{`${question.order}. ${question.shortText[language]}`}</Text>
        <Pill {...ANSWER_PILLS[answer]} label={t(`worksheets.answers.${answer}`)} />
      </Wrap>
      {isHighlighted && (
        <Text variant="label" color="primary">
          {t('worksheets.highlighted')}
        </Text>
      )}
      {hasWorkDetails &&
        listWorkWeeks(worksheet).map(({ weekNumber, period, hoursField, payField }) => (
          <View key={weekNumber}>
            <Text variant="label">
              {t('worksheets.detail', {
                label: t('worksheets.week', { weekNumber }),
                value: formatPeriod(period, today),
              })}
            </Text>
            {renderDetail(t('worksheets.hours'), hoursField)}
            {renderDetail(t('worksheets.pay'), payField)}
          </View>
        ))}
      {hasWorkDetails && renderDetail(t('worksheets.employerPhone'), 'employerPhoneCipher')}
      {note !== '' && (
        <Text variant="secondary" color="textMuted" selectable>
          {note}
        </Text>
      )}
    </ReadingGroup>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: 10 },
  headline: { justifyContent: 'space-between', rowGap: spacing.xs },
  question: { flexGrow: 1 },
});
