import { type ReactElement, useState } from 'react';
import { useAdapters } from '../../adapters/adapters';
import { toLocalDate } from '../../domain/localDate';
import { useTranslator } from '../../i18n/translator';
import { useReminders } from '../../reminders/hooks';
import { useStore } from '../../store/hooks';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { TextField } from '../../ui/fields/TextField';
import { Group, Section } from '../../ui/layout';
import { MessageScreen } from '../../ui/MessageScreen';
import { InfoRow } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { useSnackbar } from '../../ui/snackbarController';
import { Text } from '../../ui/Text';
import { useCloseScreen } from '../../ui/useCloseScreen';
import { hasEncryptedText, isRecoveryKeyOf } from './exportFile';
import { parseRecoveryKey } from './recoveryKey';
import { listPlanChanges } from './restoreText';
import { type RestorePreview, useRestore } from './useRestore';

interface PreviewScreenProps {
  preview: RestorePreview;
  restore: ReturnType<typeof useRestore>;
}

function PreviewScreen({ preview: { file, plan, recoveryKey }, restore }: PreviewScreenProps): ReactElement {
  const translator = useTranslator();
  const { t, formatFullDate } = translator;
  const { haptics } = useAdapters();
  const { persistence } = useStore();
  const reminders = useReminders();
  const snackbar = useSnackbar();
  const { closeScreen } = useCloseScreen();
  const [keyText, setKeyText] = useState('');
  const [keyError, setKeyError] = useState<'incompleteKey' | 'wrongKey' | null>(null);
  const changes = listPlanChanges(plan, translator);
  const isKeyNeeded = recoveryKey === null && hasEncryptedText(file);
  const hasTypedKey = keyText.trim() !== '';

  function changeKeyText(text: string): void {
    const typedKey = parseRecoveryKey(text);
    const isCorrect = typedKey !== null && isRecoveryKeyOf(file, typedKey);
    setKeyText(text);
    setKeyError(typedKey !== null && !isCorrect ? 'wrongKey' : null);
    if (isCorrect) void restore.applyRecoveryKey(typedKey);
  }

  async function handleRestore(): Promise<void> {
    if (isKeyNeeded && hasTypedKey) {
      setKeyError(keyError ?? 'incompleteKey');
      return;
    }
    if (!(await restore.restoreFile())) return;
    haptics.playLightImpact();
    closeScreen();
    await persistence.flush();
    if (persistence.saveStatus.get() !== 'failed') snackbar.show(t('restore.done'));
    if (file.trackedDates.length > 0 || file.reportSchedule.nextReportDate !== null)
      await reminders.requestPermission();
  }

  return (
    <Screen
      footer={
        <Button
          label={t(isKeyNeeded && !hasTypedKey ? 'restore.confirmWithoutNotes' : 'restore.confirm')}
          isDisabled={changes.length === 0}
          onPress={() => void handleRestore()}
        />
      }
    >
      <Text variant="title" isHeading>
        {t('restore.previewTitle', { date: formatFullDate(toLocalDate(new Date(file.exportedAt))) })}
      </Text>
      {restore.errorMessage !== null && <Banner tone="danger" message={restore.errorMessage} isAnnounced />}
      {isKeyNeeded && (
        <TextField
          label={t('backup.recoveryKey')}
          value={keyText}
          onChangeText={changeKeyText}
          hint={t('restore.keyHint')}
          error={keyError ? t(`restore.${keyError}`) : undefined}
          autoCapitalize="characters"
          autoCorrect={false}
          multiline
        />
      )}
      {recoveryKey !== null && hasTypedKey && (
        <Banner tone="primary" icon="key-round" message={t('restore.keyAccepted')} isAnnounced />
      )}
      {recoveryKey !== null && plan.lockedNoteCount > 0 && (
        <Banner tone="warning" message={t('restore.unreadableNotes', { count: plan.lockedNoteCount })} />
      )}
      <Section heading={t('restore.changesHeading')}>
        {changes.length === 0 && (
          <Banner tone="primary" icon="circle-check" message={t('restore.nothingNew')} isAnnounced />
        )}
        <Group>
          {changes.map(({ label, value }) => (
            <InfoRow key={label} title={label} value={value} />
          ))}
        </Group>
        <Text variant="secondary" color="textMuted">
          {t('restore.mergeHint')}
        </Text>
      </Section>
      <Button variant="text" label={t('restore.chooseAnother')} onPress={() => void restore.chooseFile()} />
    </Screen>
  );
}

export function RestoreScreen(): ReactElement {
  const { t } = useTranslator();
  const restore = useRestore();
  const { preview, errorMessage } = restore;
  if (preview) return <PreviewScreen key={preview.file.keyCheck} preview={preview} restore={restore} />;

  return (
    <MessageScreen
      icon="download"
      title={t('restore.introductionTitle')}
      message={t('restore.introduction')}
      footer={
        <Button
          label={t(errorMessage === null ? 'restore.choose' : 'restore.chooseAnother')}
          onPress={() => void restore.chooseFile()}
        />
      }
    >
      {errorMessage !== null && (
        <Banner tone="danger" title={t('restore.nothingChanged')} message={errorMessage} isAnnounced />
      )}
    </MessageScreen>
  );
}
