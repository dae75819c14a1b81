import { memo, type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useAdapters } from '../../adapters/adapters';
import { useSourceLink } from '../../catalog/components/useSourceLink';
import type { ReportQuestion } from '../../catalog/schema';
import { getOfficialLanguage } from '../../domain/language';
import { isolateLeftToRight } from '../../i18n/bidi';
import { useTranslator } from '../../i18n/translator';
import { useRecord, useStore } from '../../store/hooks';
import type { Answer, Worksheet } from '../../store/records';
import { getAnswerId, setAnswer } from '../../store/worksheetActions';
import { InlineButton } from '../../ui/Button';
import { Card, Stack, Wrap } from '../../ui/layout';
import { Pill } from '../../ui/Pill';
import { RevealedView } from '../../ui/RevealingScrollView';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { joinLabels } from '../../ui/Touchable';
import { AnswerChoice } from './AnswerChoice';
import { AnswerTextInput } from './AnswerTextInput';
import { WorkDetailFields } from './WorkDetailFields';

function QuestionText({ question, isHighlighted }: Omit<QuestionCardProps, 'worksheet'>): ReactElement {
  const { t, language, direction } = useTranslator();
  const officialLanguage = getOfficialLanguage(language);
  return (
    <Stack gap="xs">
      <Wrap style={styles.spread}>
        <Text variant="label" color="textMuted">
          {t('worksheets.question', { order: question.order })}
        </Text>
        {isHighlighted && <Pill tone="primary" icon="scan-text" label={t('worksheets.highlighted')} />}
      </Wrap>
      <Text variant="bodyStrong" isHeading>
        {question.text[language]}
      </Text>
      {officialLanguage !== language && (
        <Text variant="secondary" color="textMuted" accessibilityLanguage={officialLanguage}>
          {isolateLeftToRight(question.text[officialLanguage], direction)}
        </Text>
      )}
    </Stack>
  );
}

interface QuestionCardProps {
  worksheet: Worksheet;
  question: ReportQuestion;
  isHighlighted: boolean;
}

export const QuestionCard = memo(function QuestionCard({
  worksheet,
  question,
  isHighlighted,
}: QuestionCardProps): ReactElement {
  const { t, language } = useTranslator();
  const { colors } = useTheme();
  const { haptics } = useAdapters();
  const store = useStore();
  const { siteName, openPage } = useSourceLink(question.sourceId);
  const answerKey = { worksheetId: worksheet.id, questionId: question.id };
  const record = useRecord(store.worksheetAnswers, getAnswerId(answerKey));
  const [hadNote] = useState(Boolean(record?.noteCipher));
  const [isNoteRequested, setIsNoteRequested] = useState(false);
  const isNoteShown = hadNote || isNoteRequested;
  const hasFollowUp = record?.answer === question.followUpAnswer;

  function handleAnswer(answer: Answer): void {
    setAnswer(store, answerKey, answer);
    haptics.playLightImpact();
  }

  return (
    <RevealedView isRevealed={isHighlighted}>
      <Card style={[styles.card, { borderColor: isHighlighted ? colors.primary : colors.surface }]}>
        <QuestionText question={question} isHighlighted={isHighlighted} />
        <AnswerChoice
          label={question.text[language]}
          value={record?.answer ?? null}
          onChange={handleAnswer}
        />
        {hasFollowUp && question.haveReady && (
          <Text variant="secondary" color="textMuted">
            {t('worksheets.haveReady', { items: question.haveReady[language] })}
          </Text>
        )}
        {hasFollowUp && question.collectsWorkDetails && (
          <WorkDetailFields answerKey={answerKey} record={record} period={worksheet} />
        )}
        {isNoteShown && (
          <AnswerTextInput
            answerKey={answerKey}
            field="noteCipher"
            cipher={record?.noteCipher ?? ''}
            label={t('notes.label')}
            fullLabel={joinLabels(t('notes.label'), t('worksheets.question', { order: question.order }))}
            autoFocus={isNoteRequested}
            multiline
          />
        )}
        <Wrap style={[styles.spread, styles.footer]}>
          {!isNoteShown && <InlineButton label={t('notes.add')} onPress={() => setIsNoteRequested(true)} />}
          <InlineButton
            label={t(`worksheets.source.${question.textType}`, { siteName })}
            variant="caption"
            color="textMuted"
            onPress={openPage}
            isUnderlined
          />
        </Wrap>
      </Card>
    </RevealedView>
  );
});

const styles = StyleSheet.create({
  card: { borderWidth: 2, padding: 14, paddingBottom: 0 },
  spread: { justifyContent: 'space-between' },
  footer: { marginTop: -spacing.sm },
});
