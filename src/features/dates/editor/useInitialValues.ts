import { useState } from 'react';
import { useOptionalCatalog } from '../../../catalog/hooks';
import { useTranslator } from '../../../i18n/translator';
import type { DateEditorParams } from '../../../navigation/routes';
import { useStore } from '../../../store/hooks';
import { BLANK_VALUES, type DateFormValues, getRecordValues, getTemplateValues } from './dateForm';

export function useInitialValues({
  dateId,
  duplicateOfId,
  templateId,
  preset,
}: DateEditorParams): DateFormValues {
  const { language } = useTranslator();
  const { trackedDates } = useStore();
  const template = useOptionalCatalog()?.dateTemplates.find(({ id }) => id === templateId);

  const [initialValues] = useState((): DateFormValues => {
    const trackedDate = trackedDates.find(dateId ?? duplicateOfId ?? '');
    // A duplicate is for another person's document, so it starts without the note.
    if (trackedDate) return { ...getRecordValues(trackedDate), hasRenewal: duplicateOfId !== undefined };
    return { ...BLANK_VALUES, ...(template && getTemplateValues(template, language)), ...preset };
  });
  return initialValues;
}
