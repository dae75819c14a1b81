import type { Language } from '../domain/language';
import type { Catalog } from './schema';
import { selectRelevantEntries } from './searchCutoff';
import type { SearchKind, SearchResult } from './searchDocuments';
import { createEmptyIndex, listIndexingTasks, type SearchIndex } from './searchIndexing';
import { parseQuery } from './searchQuery';
import { rankEntries } from './searchRanking';

export type { SearchIndex, SearchKind, SearchResult };

/** Most of a frame: on Android a zero timeout waits for the next frame, so shorter chunks would mostly idle. */
const CHUNK_DURATION_MS = 10;

/** Indexes `catalog` in `language` and in French. */
export function createSearchIndex(catalog: Catalog, language: Language): SearchIndex {
  const index = createEmptyIndex(language);
  for (const runTask of listIndexingTasks(index, catalog, language)) runTask();
  return index;
}

/** Builds the same index as `createSearchIndex`, yielding to the event loop between chunks. */
export async function createSearchIndexAsync(catalog: Catalog, language: Language): Promise<SearchIndex> {
  const index = createEmptyIndex(language);
  let chunkStartTime = performance.now();
  for (const runTask of listIndexingTasks(index, catalog, language)) {
    if (performance.now() - chunkStartTime >= CHUNK_DURATION_MS) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      chunkStartTime = performance.now();
    }
    runTask();
  }
  return index;
}

/** Returns the entries relevant to `query`, best first. With `kind`, ranks only the entries of that kind. */
export function searchCatalog(index: SearchIndex, query: string, kind?: SearchKind): SearchResult[] {
  const rankedEntries = rankEntries(index, parseQuery(index, query)).filter(
    ({ entry }) => kind === undefined || entry.result.kind === kind,
  );
  return selectRelevantEntries(rankedEntries).map(({ entry }) => entry.result);
}
