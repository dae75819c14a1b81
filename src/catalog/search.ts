import MiniSearch from 'minisearch';
import type { Language } from '../domain/language';
import { normalizeText } from '../domain/textNormalization';
import type { Catalog } from './schema';
import { listSearchDocuments, SEARCH_FIELDS, type SearchKind, type SearchResult } from './searchDocuments';

export type { SearchKind, SearchResult };

export interface SearchIndex {
  miniSearch: MiniSearch;
  results: SearchResult[];
}

export function createSearchIndex(catalog: Catalog, language: Language): SearchIndex {
  const documents = listSearchDocuments(catalog, language);
  const miniSearch = new MiniSearch({ fields: [...SEARCH_FIELDS], processTerm: normalizeText });
  miniSearch.addAll(documents.map((document, id) => ({ ...document, id })));
  return { miniSearch, results: documents.map((document) => document.result) };
}

export async function createSearchIndexAsync(catalog: Catalog, language: Language): Promise<SearchIndex> {
  return createSearchIndex(catalog, language);
}

export function searchCatalog(index: SearchIndex, query: string, kind?: SearchKind): SearchResult[] {
  return index.miniSearch
    .search(query, { prefix: true, fuzzy: 0.2, boost: { names: 4, keywords: 3, body: 0.3 } })
    .flatMap((match) => index.results[match.id] ?? [])
    .filter((result) => kind === undefined || result.kind === kind);
}
