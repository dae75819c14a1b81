import { type ReactElement, useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslator } from '../../../i18n/translator';
import type { ScreenProps } from '../../../navigation/routes';
import { useStore } from '../../../store/hooks';
import { Button } from '../../../ui/Button';
import { Screen } from '../../../ui/Screen';
import { useCloseScreen } from '../../../ui/useCloseScreen';
import { useDiscardConfirmation } from '../../../ui/useDiscardConfirmation';
import { DateEditorContent } from './DateEditorContent';
import type { DateFormProps } from './DateFields';
import type { DateFormValues } from './dateForm';
import { useInitialValues } from './useInitialValues';
import { useSaveDate } from './useSaveDate';

/** A component of its own, so that the first edit renders it again and not the whole form. */
function DiscardGuard({ control, isEnabled }: DateFormProps & { isEnabled: boolean }): null {
  const { t } = useTranslator();
  const { isDirty } = useFormState({ control });
  useDiscardConfirmation(isEnabled && isDirty, t('discard.dateMessage'));
  return null;
}

export function DateEditorScreen({ route }: ScreenProps<'DateEditor'>): ReactElement {
  const { t } = useTranslator();
  const { trackedDates } = useStore();
  const [trackedDate] = useState(() => trackedDates.find(route.params.dateId ?? ''));
  const form = useForm<DateFormValues>({ defaultValues: useInitialValues(route.params) });
  const { isClosing, closeScreen } = useCloseScreen();
  const saveDate = useSaveDate(trackedDate?.id, closeScreen);

  return (
    <Screen footer={<Button label={t('common.save')} onPress={() => void form.handleSubmit(saveDate)()} />}>
      <DiscardGuard control={form.control} isEnabled={!isClosing} />
      <DateEditorContent form={form} trackedDate={trackedDate} onDeleted={closeScreen} />
    </Screen>
  );
}
