import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslator } from '../../i18n/translator';
import { MessageScreen } from '../../ui/MessageScreen';
import { useOptionalCatalog } from '../hooks';

/** Shows an error in place of a screen that needs the catalog, when the catalog is invalid. */
export function CatalogGate({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslator();
  if (useOptionalCatalog()) return children;
  return (
    <MessageScreen icon="book-open" title={t('catalog.invalidTitle')} message={t('catalog.invalidMessage')} />
  );
}
