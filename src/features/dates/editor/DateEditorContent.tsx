import { StackActions, useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import type { DateTemplate } from '../../../catalog/schema';
import { useTranslator } from '../../../i18n/translator';
import { useStore } from '../../../store/hooks';
import type { TrackedDate } from '../../../store/records';
import { IconButton } from '../../../ui/Button';
import { Deferred } from '../../../ui/Deferred';
import { ScreenHeader } from '../../../ui/ScreenHeader';
import { useTheme } from '../../../ui/theme';
import { useDeleteDate } from '../useDeleteDate';
import { DateActions, DateStatusBanner } from './DateActions';
import { CategoryField, DayField, NoteField, RepeatField, TimeOfDayField, TitleField } from './DateFields';
import { type DateFormValues, getTemplateValues } from './dateForm';
import { ReminderFields } from './ReminderFields';
import { RenewalFields, TemplateHint, TemplateSources, TemplateSuggestions } from './TemplateFields';

interface DateEditorContentProps {
  form: UseFormReturn<DateFormValues>;
  /** The record as it was when the editor opened, or undefined for a new date. */
  trackedDate: TrackedDate | undefined;
  onDeleted: () => void;
}

/** Each field subscribes to its own value, so this renders once. */
export const DateEditorContent = memo(function DateEditorContent({
  form,
  trackedDate,
  onDeleted,
}: DateEditorContentProps): ReactElement {
  const { t, language } = useTranslator();
  const { isTextLarge } = useTheme();
  const navigation = useNavigation();
  const { trackedDates } = useStore();
  const deleteDate = useDeleteDate();
  const { control } = form;

  function applyTemplate(template: DateTemplate): void {
    form.reset(
      { ...form.getValues(), ...getTemplateValues(template, language) },
      { keepDefaultValues: true, keepFieldsRef: true },
    );
    form.setFocus('date');
  }

  function handleDelete(dateId: string): void {
    const currentRecord = trackedDates.find(dateId);
    if (currentRecord) deleteDate(currentRecord);
    onDeleted();
  }

  const duplicateDate = (dateId: string): void =>
    navigation.dispatch(StackActions.replace('DateEditor', { duplicateOfId: dateId }));

  return (
    <>
      <ScreenHeader title={t(trackedDate ? 'dates.editTitle' : 'dates.newTitle')}>
        {trackedDate && (
          <IconButton
            icon="trash-2"
            label={t('common.delete')}
            onPress={() => handleDelete(trackedDate.id)}
          />
        )}
      </ScreenHeader>
      {trackedDate && <DateStatusBanner dateId={trackedDate.id} />}
      <TitleField control={control} />
      {!isTextLarge && <TemplateHint control={control} />}
      <DayField control={control} />
      {isTextLarge && <TemplateHint control={control} />}
      {!trackedDate && <TemplateSuggestions control={control} onSelect={applyTemplate} />}
      <TimeOfDayField control={control} />
      <Deferred>
        <ReminderFields control={control} storedDate={trackedDate?.date} />
        <RenewalFields control={control} />
        <RepeatField control={control} />
        <CategoryField control={control} />
        <NoteField control={control} noteCipher={trackedDate?.noteCipher ?? ''} />
        {trackedDate && (
          <DateActions
            control={control}
            dateId={trackedDate.id}
            onDuplicate={() => duplicateDate(trackedDate.id)}
          />
        )}
        <TemplateSources control={control} />
      </Deferred>
    </>
  );
});
