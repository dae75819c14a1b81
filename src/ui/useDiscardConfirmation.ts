import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useAdapters } from '../adapters/adapters';
import { useTranslator } from '../i18n/translator';

/** Asks before the back button, Android back or the iOS back gesture leaves unsaved edits. */
export function useDiscardConfirmation(hasUnsavedEdits: boolean, message: string): void {
  const navigation = useNavigation();
  const { dialogs } = useAdapters();
  const { t } = useTranslator();

  usePreventRemove(hasUnsavedEdits, async ({ data }) => {
    const isConfirmed = await dialogs.confirm({
      title: t('discard.title'),
      message,
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
}
