import { useRef } from 'react';
import { useAdapters } from '../../../adapters/adapters';
import { useToday } from '../../../adapters/useClock';
import { useOptionalCatalog } from '../../../catalog/hooks';
import { useTranslator } from '../../../i18n/translator';
import { useReminders } from '../../../reminders/hooks';
import { saveTrackedDate } from '../../../store/dateActions';
import { useStore } from '../../../store/hooks';
import { useSnackbar } from '../../../ui/snackbarController';
import { type DateFormValues, getRenewalInput, toDateInput } from './dateForm';

/** Returns a function that stores the form's date and its renewal date, and then calls `onSaved`. */
export function useSaveDate(
  dateId: string | undefined,
  onSaved: () => void,
): (values: DateFormValues) => Promise<void> {
  const { t, language } = useTranslator();
  const { haptics } = useAdapters();
  const store = useStore();
  const reminders = useReminders();
  const snackbar = useSnackbar();
  const today = useToday();
  const templates = useOptionalCatalog()?.dateTemplates;
  const isSavingRef = useRef(false);

  return async (values) => {
    if (values.date === null || isSavingRef.current) return;
    isSavingRef.current = true;
    const dateInput = { ...toDateInput(values, values.date), id: dateId };
    const template = templates?.find(({ id }) => id === values.templateId);
    const renewalInput = values.hasRenewal ? getRenewalInput(values, template, language, today) : null;
    try {
      await saveTrackedDate(store, dateInput);
      if (renewalInput) await saveTrackedDate(store, renewalInput);
    } catch {
      isSavingRef.current = false;
      snackbar.show(t('notes.keyFailed'));
      return;
    }
    haptics.playLightImpact();
    onSaved();
    await store.persistence.flush();
    if (store.persistence.saveStatus.get() !== 'failed')
      snackbar.show(t(renewalInput ? 'dates.savedWithRenewal' : 'dates.saved'));
    if (dateInput.remindOffsetsDays.length > 0 || renewalInput) await reminders.requestPermission();
  };
}
