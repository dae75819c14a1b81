import { type ReactElement, useState } from 'react';
import { useAdapters } from '../../adapters/adapters';
import { useToday } from '../../adapters/useClock';
import { useCatalog } from '../../catalog/hooks';
import { useTranslator } from '../../i18n/translator';
import type { ScreenProps } from '../../navigation/routes';
import { useObservable } from '../../state/useObservable';
import { useRecord, useStore } from '../../store/hooks';
import { deleteWorksheet } from '../../store/worksheetActions';
import { Banner } from '../../ui/Banner';
import { Button, IconButton } from '../../ui/Button';
import { Deferred } from '../../ui/Deferred';
import { IconLine } from '../../ui/Pill';
import { ProgressBar } from '../../ui/ProgressBar';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { useSnackbar } from '../../ui/snackbarController';
import { useTheme } from '../../ui/theme';
import { useCloseScreen } from '../../ui/useCloseScreen';
import { useDiscardConfirmation } from '../../ui/useDiscardConfirmation';
import { createDraftTracker, type DraftTracker, DraftTrackerContext } from './draftTracker';
import { QuestionCard } from './QuestionCard';
import { useAnswerProgress } from './useAnswerProgress';

const FIRST_SCREEN_QUESTION_COUNT = 2;

const SAVE_INDICATORS = {
  saved: { icon: 'check', color: 'textMuted' },
  saving: { icon: 'pencil', color: 'textMuted' },
  failed: { icon: 'circle-alert', color: 'danger' },
} as const;

function SaveIndicator({ drafts }: { drafts: DraftTracker }): ReactElement {
  const { t } = useTranslator();
  const storageStatus = useObservable(useStore().persistence.saveStatus);
  const hasPendingText = useObservable(drafts.hasPendingText);
  const hasBlockedText = useObservable(drafts.hasBlockedText);
  const pendingStatus = hasPendingText && storageStatus === 'saved' ? 'saving' : storageStatus;
  const status = hasBlockedText ? 'failed' : pendingStatus;
  return <IconLine {...SAVE_INDICATORS[status]}>{t(`saving.${status}`)}</IconLine>;
}

function DiscardGuard({ drafts, isEnabled }: { drafts: DraftTracker; isEnabled: boolean }): null {
  const { t } = useTranslator();
  useDiscardConfirmation(useObservable(drafts.hasBlockedText) && isEnabled, t('discard.worksheetMessage'));
  return null;
}

function AnswerProgress({ worksheetId }: { worksheetId: string }): ReactElement {
  const { t } = useTranslator();
  const progress = useAnswerProgress(worksheetId);
  return <ProgressBar label={t('worksheets.progress', progress)} {...progress} />;
}

export function WorksheetScreen({ navigation, route }: ScreenProps<'Worksheet'>): ReactElement {
  const { t, formatPeriod } = useTranslator();
  const { isSingleColumn } = useTheme();
  const { dialogs, haptics } = useAdapters();
  const { reportQuestions } = useCatalog();
  const store = useStore();
  const snackbar = useSnackbar();
  const today = useToday();
  const { id } = route.params;
  const worksheet = useRecord(store.worksheets, id);
  const matchedQuestionId = useObservable(store.matchedQuestionId);
  const [drafts] = useState(createDraftTracker);
  const { isClosing, closeScreen } = useCloseScreen();
  if (!worksheet) return <Screen />;

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: t('worksheets.deleteTitle'),
      message: t('worksheets.deleteMessage'),
      confirmLabel: t('common.delete'),
      cancelLabel: t('common.cancel'),
    });
    if (!isConfirmed) return;
    closeScreen();
    deleteWorksheet(store, id);
    haptics.playLightImpact();
    snackbar.show(t('worksheets.deleted'));
  }

  const cards = reportQuestions.map((question) => (
    <QuestionCard
      key={question.id}
      worksheet={worksheet}
      question={question}
      isHighlighted={question.id === matchedQuestionId}
    />
  ));

  return (
    <Screen
      footer={
        <Button
          label={t('worksheets.review')}
          onPress={() => navigation.navigate('WorksheetReview', { id })}
        />
      }
    >
      <ScreenHeader title={formatPeriod(worksheet, today)}>
        {!isSingleColumn && <SaveIndicator drafts={drafts} />}
        <IconButton icon="trash-2" label={t('common.delete')} onPress={() => void confirmDeletion()} />
      </ScreenHeader>
      <DiscardGuard drafts={drafts} isEnabled={!isClosing} />
      <AnswerProgress worksheetId={id} />
      {isSingleColumn && <SaveIndicator drafts={drafts} />}
      <Banner tone="primary" message={t('worksheets.privateHint')} />
      <DraftTrackerContext value={drafts}>
        {cards.slice(0, FIRST_SCREEN_QUESTION_COUNT)}
        <Deferred>{cards.slice(FIRST_SCREEN_QUESTION_COUNT)}</Deferred>
      </DraftTrackerContext>
    </Screen>
  );
}
