import { readFileSync } from 'node:fs';
import * as v from 'valibot';
import { type SearchIndex, searchCatalog } from '../src/catalog/search';
import { LANGUAGES } from '../src/domain/language';

const TOP_RESULT_COUNT = 3;

const labelledQuerySchema = v.object({
  language: v.picklist(LANGUAGES),
  query: v.string(),
  /** The acceptable entries, each as `kind/id`. */
  expected: v.array(v.string()),
});

export type LabelledQuery = v.InferOutput<typeof labelledQuerySchema>;

export interface SearchAccuracy {
  /** The share of the queries, from 0 to 1, with an expected entry in the top 3. */
  accuracy: number;
  misses: (LabelledQuery & { actual: string[] })[];
}

/** Reads a JSON array of labelled queries. Throws when the file does not match the schema. */
export function readLabelledQueries(filePath: string): LabelledQuery[] {
  return v.parse(v.array(labelledQuerySchema), JSON.parse(readFileSync(filePath, 'utf8')));
}

/** Returns the top 3 results for `query`, each as `kind/id`. */
export function listTopResults(index: SearchIndex, query: string): string[] {
  return searchCatalog(index, query)
    .slice(0, TOP_RESULT_COUNT)
    .map(({ kind, id }) => `${kind}/${id}`);
}

/** Scores `queries`, which must be in the language of `index`. An empty `expected` requires no result. */
export function measureSearchAccuracy(index: SearchIndex, queries: LabelledQuery[]): SearchAccuracy {
  const misses = queries
    .map((labelledQuery) => ({ ...labelledQuery, actual: listTopResults(index, labelledQuery.query) }))
    .filter(({ expected, actual }) =>
      expected.length === 0 ? actual.length > 0 : !actual.some((entry) => expected.includes(entry)),
    );
  return { accuracy: 1 - misses.length / queries.length, misses };
}
