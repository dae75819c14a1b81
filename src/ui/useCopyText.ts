import { useAdapters } from '../adapters/adapters';
import { useTranslator } from '../i18n/translator';
import { useSnackbar } from './snackbarController';

/** Returns a function that copies text and says whether it worked. */
export function useCopyText(): (text: string) => void {
  const { clipboard } = useAdapters();
  const snackbar = useSnackbar();
  const { t } = useTranslator();
  return (text) =>
    void clipboard.copyText(text).then(
      () => snackbar.show(t('common.copied')),
      () => snackbar.show(t('common.copyFailed')),
    );
}
