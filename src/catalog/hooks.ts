import { useDeferredValue, useEffect, useMemo, useState } from 'react';
import { useTranslator } from '../i18n/translator';
import { createRequiredContext } from '../state/createRequiredContext';
import type { CatalogProvider } from './catalogProvider';
import type { Catalog } from './schema';
import { searchCatalog, type SearchIndex, type SearchKind, type SearchResult } from './search';

const [context, useCatalogProvider] = createRequiredContext<CatalogProvider>('CatalogContext');
export const CatalogContext = context;

/** For screens that hold the user's dates, which must work when the catalog is invalid. */
export function useOptionalCatalog(): Catalog | null {
  return useCatalogProvider().getCatalog();
}

/** For screens inside a `CatalogGate`. */
export function useCatalog(): Catalog {
  const catalog = useOptionalCatalog();
  if (!catalog) throw new Error('useCatalog was called outside a CatalogGate while the catalog is invalid');
  return catalog;
}

interface CatalogSearch {
  /** Null for a blank query, and until the index is built. */
  results: SearchResult[] | null;
  isWaitingForIndex: boolean;
}

export function useCatalogSearch(query: string, kind?: SearchKind): CatalogSearch {
  const { loadSearchIndex } = useCatalogProvider();
  const catalog = useCatalog();
  const { language } = useTranslator();
  const [index, setIndex] = useState<SearchIndex | null>(null);
  const deferredQuery = useDeferredValue(query);

  useEffect(() => {
    void loadSearchIndex(catalog, language).then(setIndex);
  }, [loadSearchIndex, catalog, language]);

  const results = useMemo(
    () => (index && deferredQuery.trim() !== '' ? searchCatalog(index, deferredQuery, kind) : null),
    [index, deferredQuery, kind],
  );
  return { results, isWaitingForIndex: index === null && query.trim() !== '' };
}
