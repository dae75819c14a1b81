import { type ReactElement, useState } from 'react';
import { useAdapters } from '../../adapters/adapters';
import { normalizeText } from '../../domain/textNormalization';
import { useTranslator } from '../../i18n/translator';
import { useReminders } from '../../reminders/hooks';
import { useStore } from '../../store/hooks';
import { Banner } from '../../ui/Banner';
import { BodyText } from '../../ui/BodyText';
import { Button } from '../../ui/Button';
import { TextField } from '../../ui/fields/TextField';
import { Card } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { useSnackbar } from '../../ui/snackbarController';
import { Text } from '../../ui/Text';
import { deleteAllData } from './deleteAllData';

/** `onCancel` is for the start-up screen, which has no header to go back with. */
export function DeleteAllDataScreen({ onCancel }: { onCancel?: () => void }): ReactElement {
  const { t } = useTranslator();
  const adapters = useAdapters();
  const store = useStore();
  const reminders = useReminders();
  const snackbar = useSnackbar();
  const [typedWord, setTypedWord] = useState('');
  const [problem, setProblem] = useState<'wrongWord' | 'failed' | null>(null);
  const word = t('deleteAll.word');

  async function handleDelete(): Promise<void> {
    // A keyboard may add a full stop or quotation marks around the word.
    if (normalizeText(typedWord).replace(/\P{L}/gu, '') !== normalizeText(word)) {
      setProblem('wrongWord');
      return;
    }
    // An undo that is still on offer would bring a record back.
    snackbar.dismiss();
    try {
      await deleteAllData(store, adapters);
      await reminders.sync();
      adapters.haptics.playLightImpact();
    } catch {
      setProblem('failed');
    }
  }

  return (
    <Screen
      isHeaderless={onCancel !== undefined}
      footer={
        <Button
          variant="danger"
          icon="trash-2"
          label={t('deleteAll.confirm')}
          onPress={() => void handleDelete()}
        />
      }
      secondaryFooter={onCancel && <Button variant="text" label={t('common.cancel')} onPress={onCancel} />}
    >
      <Text variant="title" isHeading>
        {t('deleteAll.heading')}
      </Text>
      <Card>
        <BodyText body={t('deleteAll.consequences')} />
        {!onCancel && <Text>{t('deleteAll.keyAdvice')}</Text>}
      </Card>
      <TextField
        label={t('deleteAll.fieldLabel', { word })}
        value={typedWord}
        onChangeText={(text) => {
          setTypedWord(text);
          setProblem(null);
        }}
        error={problem === 'wrongWord' ? t('deleteAll.wrongWord', { word }) : undefined}
        autoCapitalize="none"
        autoCorrect={false}
      />
      {problem === 'failed' && <Banner tone="danger" message={t('deleteAll.failed')} isAnnounced />}
    </Screen>
  );
}
