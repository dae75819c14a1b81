import { type ReactElement, useState } from 'react';
import { type Control, useForm, useFormState } from 'react-hook-form';
import type { DateTemplate } from '../../../catalog/schema';
import { useTranslator } from '../../../i18n/translator';
import type { ScreenProps } from '../../../navigation/routes';
import { useStore } from '../../../store/hooks';
import { Button, IconButton } from '../../../ui/Button';
import { Deferred } from '../../../ui/Deferred';
import { Screen } from '../../../ui/Screen';
import { ScreenHeader } from '../../../ui/ScreenHeader';
import { useTheme } from '../../../ui/theme';
import { useCloseScreen } from '../../../ui/useCloseScreen';
import { useDiscardConfirmation } from '../../../ui/useDiscardConfirmation';
import { useDeleteDate } from '../useDeleteDate';
import { DateActions, DateStatusBanner } from './DateActions';
import { type DateFormValues, getTemplateValues } from './dateForm';
import { CategoryField, DayField, NoteField, RepeatField, TimeOfDayField, TitleField } from './DateFields';
import { ReminderFields } from './ReminderFields';
import { RenewalFields, TemplateHint, TemplateSources, TemplateSuggestions } from './TemplateFields';
import { useInitialValues } from './useInitialValues';
import { useSaveDate } from './useSaveDate';

/** A component of its own, so that the first edit renders it again and not the whole form. */
function DiscardGuard({
  control,
  isEnabled,
}: {
  control: Control<DateFormValues>;
  isEnabled: boolean;
}): null {
  const { t } = useTranslator();
  const { isDirty } = useFormState({ control });
  useDiscardConfirmation(isEnabled && isDirty, t('discard.dateMessage'));
  return null;
}

export function DateEditorScreen({ navigation, route }: ScreenProps<'DateEditor'>): ReactElement {
  const { t, language } = useTranslator();
  const { isTextLarge } = useTheme();
  const { trackedDates } = useStore();
  const [trackedDate] = useState(() => trackedDates.find(route.params.dateId ?? ''));
  const { control, handleSubmit, getValues, reset, setFocus } = useForm<DateFormValues>({
    defaultValues: useInitialValues(route.params),
  });
  const deleteDate = useDeleteDate();
  const { isClosing, closeScreen } = useCloseScreen();
  const saveDate = useSaveDate(trackedDate?.id, closeScreen);

  function applyTemplate(template: DateTemplate): void {
    reset(
      { ...getValues(), ...getTemplateValues(template, language) },
      { keepDefaultValues: true, keepFieldsRef: true },
    );
    setFocus('date');
  }

  function handleDelete(): void {
    const currentRecord = trackedDates.find(trackedDate?.id ?? '');
    if (currentRecord) deleteDate(currentRecord);
    closeScreen();
  }

  return (
    <Screen footer={<Button label={t('common.save')} onPress={() => void handleSubmit(saveDate)()} />}>
      <ScreenHeader title={t(trackedDate ? 'dates.editTitle' : 'dates.newTitle')}>
        {trackedDate && <IconButton icon="trash-2" label={t('common.delete')} onPress={handleDelete} />}
      </ScreenHeader>
      <DiscardGuard control={control} isEnabled={!isClosing} />
      {trackedDate && <DateStatusBanner dateId={trackedDate.id} />}
      <TitleField control={control} />
      {!isTextLarge && <TemplateHint control={control} />}
      <DayField control={control} />
      {isTextLarge && <TemplateHint control={control} />}
      {!trackedDate && <TemplateSuggestions control={control} onSelect={applyTemplate} />}
      <TimeOfDayField control={control} />
      <ReminderFields control={control} storedDate={trackedDate?.date} />
      <RenewalFields control={control} />
      <Deferred>
        <RepeatField control={control} />
        <CategoryField control={control} />
        <NoteField control={control} noteCipher={trackedDate?.noteCipher ?? ''} />
        {trackedDate && (
          <DateActions
            control={control}
            dateId={trackedDate.id}
            onDuplicate={() => navigation.replace('DateEditor', { duplicateOfId: trackedDate.id })}
          />
        )}
        <TemplateSources control={control} />
      </Deferred>
    </Screen>
  );
}
