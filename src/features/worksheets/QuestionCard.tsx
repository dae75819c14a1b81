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
import { Banner } from '../../ui/Banner';
import { InlineButton } from '../../ui/Button';
import { Card, Stack, Wrap } from '../../ui/layout';
import { Pill } from '../../ui/Pill';
import { RevealedView } from '../../ui/RevealingScrollView';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { MIN_TOUCH_TARGET, spacing } from '../../ui/tokens';
import { joinLabels } from '../../ui/Touchable';
import { AnswerChoice } from './AnswerChoice';
import { AnswerTextInput } from './AnswerTextInput';
import { WorkDetailFields } from './WorkDetailFields';

function QuestionText({ question }: { question: ReportQuestion }): ReactElement {
  const { language, direction } = useTranslator();
  const officialLanguage = getOfficialLanguage(language);
  return (
    <Stack gap="xs">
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
  const questionLabel = t('worksheets.question', { order: question.order });
  const hasFollowUp = record?.answer === question.followUpAnswer;

  function handleAnswer(answer: Answer): void {
    setAnswer(store, answerKey, answer);
    haptics.playLightImpact();
  }

  return (
    <RevealedView isRevealed={isHighlighted}>
      <Card style={[styles.card, { borderColor: isHighlighted ? colors.primary : colors.surface }]}>
        <Wrap style={styles.header}>
          <Text variant="label" color="textMuted">
            {questionLabel}
          </Text>
          {!isNoteShown && <InlineButton label={t('notes.add')} onPress={() => setIsNoteRequested(true)} />}
        </Wrap>
        {isHighlighted && (
          <Wrap>
            <Pill tone="primary" icon="scan-text" label={t('worksheets.highlighted')} />
          </Wrap>
        )}
        <QuestionText question={question} />
        <AnswerChoice
          label={question.text[language]}
          value={record?.answer ?? null}
          onChange={handleAnswer}
        />
        {hasFollowUp && question.haveReady && (
          <Banner
            tone="primary"
            icon="clipboard-list"
            title={t('worksheets.haveReady')}
            message={question.haveReady[language]}
          />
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
            fullLabel={joinLabels(t('notes.label'), questionLabel)}
            autoFocus={isNoteRequested}
            multiline
          />
        )}
        <Wrap style={styles.footer}>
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
  card: { borderWidth: 2, paddingHorizontal: 14, paddingTop: 0, paddingBottom: 0 },
  // The buttons' touch targets supply the spacing around these two rows.
  header: {
    justifyContent: 'space-between',
    alignContent: 'center',
    minHeight: MIN_TOUCH_TARGET,
    marginBottom: -spacing.md,
  },
  footer: { marginTop: -spacing.md },
});
