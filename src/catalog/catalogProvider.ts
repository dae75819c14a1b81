import type { Language } from '../domain/language';
import type { Catalog } from './schema';
import { createSearchIndexAsync, type SearchIndex } from './search';

/** Loads the catalog and builds its search indexes on first use, so that neither delays start-up. */
export interface CatalogProvider {
  /** Returns null when the catalog is invalid. */
  getCatalog: () => Catalog | null;
  loadSearchIndex: (catalog: Catalog, language: Language) => Promise<SearchIndex>;
}

export function createCatalogProvider(loadCatalog: () => Catalog): CatalogProvider {
  const searchIndexes: Partial<Record<Language, Promise<SearchIndex>>> = {};
  let loadedCatalog: Catalog | null | undefined;

  function tryLoadCatalog(): Catalog | null {
    try {
      return loadCatalog();
    } catch {
      return null;
    }
  }

  return {
    getCatalog() {
      if (loadedCatalog === undefined) loadedCatalog = tryLoadCatalog();
      return loadedCatalog;
    },
    loadSearchIndex: (catalog, language) =>
      (searchIndexes[language] ??= createSearchIndexAsync(catalog, language)),
  };
}
