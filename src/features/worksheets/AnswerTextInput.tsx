import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { useAdapters } from '../../adapters/adapters';
import { useTranslator } from '../../i18n/translator';
import { useDecryptedNote, useStore } from '../../store/hooks';
import {
  type AnswerKey,
  type AnswerTextField,
  getAnswerTextRule,
  saveAnswerText,
} from '../../store/worksheetActions';
import type { TextFieldProps } from '../../ui/fields/TextField';
import { ValidatedTextField } from '../../ui/fields/ValidatedTextField';
import { createAutosave } from './autosave';
import { useDraftTracker } from './draftTracker';

interface AnswerTextInputProps extends Pick<
  TextFieldProps,
  'label' | 'fullLabel' | 'inputMode' | 'multiline' | 'autoFocus'
> {
  answerKey: AnswerKey;
  field: AnswerTextField;
  cipher: string;
}

/** An encrypted text field that saves by itself. `answerKey` and `field` must not change while it is mounted. */
export function AnswerTextInput({ answerKey, field, cipher, ...props }: AnswerTextInputProps): ReactElement {
  const { t } = useTranslator();
  const { lifecycle } = useAdapters();
  const navigation = useNavigation();
  const store = useStore();
  const { setFieldStatus } = useDraftTracker();
  const storedText = useDecryptedNote(cipher);
  const [typedText, setTypedText] = useState<string | null>(null);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const rule = getAnswerTextRule(field);
  const unavailableHint = t(field === 'noteCipher' ? 'notes.unavailableHint' : 'notes.unavailable');
  const fieldId = `${answerKey.questionId}/${field}`;

  const [autosave] = useState(() =>
    createAutosave({
      rule,
      saveText: (text) => saveAnswerText(store, answerKey, field, text),
      onStatusChange(status) {
        setFieldStatus(fieldId, status);
        setHasSaveFailed(status === 'failed');
      },
    }),
  );

  useEffect(() => {
    const subscriptions = [
      lifecycle.subscribe(autosave.flush),
      navigation.addListener('blur', autosave.flush),
    ];
    return () => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      autosave.flush();
      setFieldStatus(fieldId, 'saved');
    };
  }, [autosave, lifecycle, navigation, setFieldStatus, fieldId]);

  function handleChangeText(text: string): void {
    setTypedText(text);
    autosave.changeText(text);
  }

  return (
    <ValidatedTextField
      {...props}
      value={typedText ?? storedText ?? ''}
      onChangeText={handleChangeText}
      onBlur={autosave.flush}
      rule={rule}
      error={hasSaveFailed ? t('notes.keyFailed') : undefined}
      hint={storedText === null ? unavailableHint : undefined}
      isEncrypted
    />
  );
}
