import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { REPEATS } from '../../../domain/recurrence';
import { findNoteError, findTitleError } from '../../../domain/textRules';
import { DATE_CATEGORIES } from '../../../domain/trackedDate';
import { useTranslator } from '../../../i18n/translator';
import { useDecryptedNote } from '../../../store/hooks';
import { ChoiceField } from '../../../ui/fields/ChoiceField';
import { DateField, TimeField } from '../../../ui/fields/PickerField';
import { ValidatedTextField } from '../../../ui/fields/ValidatedTextField';
import type { DateFormValues } from './dateForm';

export interface DateFormProps {
  control: Control<DateFormValues>;
}

export function TitleField({ control }: DateFormProps): ReactElement {
  const { t } = useTranslator();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({
    control,
    name: 'title',
    rules: { validate: (title) => findTitleError(title) === null },
  });
  return (
    <ValidatedTextField
      ref={ref}
      label={t('dates.fields.title')}
      value={value}
      onChangeText={onChange}
      rule={findTitleError}
      multiline
      submitBehavior="blurAndSubmit"
      enterKeyHint="done"
      isErrorImmediate={fieldState.invalid}
    />
  );
}

export function DayField({ control }: DateFormProps): ReactElement {
  const { t } = useTranslator();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({
    control,
    name: 'date',
    rules: { required: t('fieldErrors.dateRequired'), deps: 'renewalDate' },
  });
  return (
    <DateField
      ref={ref}
      label={t('dates.fields.date')}
      value={value}
      onChange={onChange}
      error={fieldState.error?.message}
    />
  );
}

export function TimeOfDayField({ control }: DateFormProps): ReactElement {
  const { t } = useTranslator();
  const { field } = useController({ control, name: 'time' });
  return <TimeField label={t('dates.fields.time')} value={field.value} onChange={field.onChange} />;
}

export function RepeatField({ control }: DateFormProps): ReactElement {
  const { t } = useTranslator();
  const { field } = useController({ control, name: 'repeat' });
  return (
    <ChoiceField
      label={t('dates.fields.repeat')}
      options={REPEATS}
      value={field.value}
      getOptionLabel={(repeat) => t(`dates.repeats.${repeat}`)}
      onChange={field.onChange}
    />
  );
}

export function CategoryField({ control }: DateFormProps): ReactElement {
  const { t } = useTranslator();
  const { field } = useController({ control, name: 'category' });
  return (
    <ChoiceField
      label={t('dates.fields.category')}
      options={DATE_CATEGORIES}
      value={field.value}
      getOptionLabel={(category) => t(`dates.categories.${category}`)}
      onChange={field.onChange}
    />
  );
}

export function NoteField({ control, noteCipher }: DateFormProps & { noteCipher: string }): ReactElement {
  const { t } = useTranslator();
  const storedNote = useDecryptedNote(noteCipher);
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({
    control,
    name: 'note',
    rules: { validate: (note) => findNoteError(note ?? '') === null },
  });
  const initialText = storedNote ?? '';
  return (
    <ValidatedTextField
      ref={ref}
      label={t('notes.label')}
      value={value ?? initialText}
      onChangeText={(text) => onChange(text === initialText ? null : text)}
      rule={findNoteError}
      isErrorImmediate={fieldState.invalid}
      hint={storedNote === null ? t('notes.unavailableHint') : undefined}
      multiline
      isEncrypted
    />
  );
}
