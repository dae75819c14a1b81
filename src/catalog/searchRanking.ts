import { FIELD_WEIGHTS, type SearchKind } from './searchDocuments';
import type { IndexedEntry, Phrase, SearchIndex } from './searchIndexing';
import type { Clause, ParsedQuery } from './searchQuery';
import type { ComparableName } from './searchTokenizer';

// These weights are empirical. `searchAccuracy.test.ts` measures the effect of a change.
const BM25_PARAMETERS = { k: 1.7, b: 0.6, d: 0.3 };
/** Below 1, so that a word repeated in every field does not outweigh the other words of a sentence. */
const BM25_EXPONENT = 0.6;
const RARITY_EXPONENT = 0.45;
const NAME_COVERAGE_BOOST = 0.4;
const KEYWORD_BOOST_PER_WORD = 0.15;
const KIND_WEIGHTS: Record<SearchKind, number> = {
  guide: 1.08,
  checklist: 0.95,
  service: 1,
  term: 0.85,
  template: 0.85,
};

export interface ScoredEntry {
  entry: IndexedEntry;
  score: number;
  /** The share of the query's clauses, from 0 to 1, that the entry does not match. */
  unmatchedShare: number;
  /** 2 when the query is one of the entry's names or acronyms, 1 when only stop words differ, else 0. */
  nameMatchLevel: number;
  /** The whole query describes one of the entry's life events. */
  isLifeEventMatch: boolean;
}

/** Returns, by document id, the score of the best-matching term of `clause`. */
function scoreClause({ miniSearch }: SearchIndex, clause: Clause): Map<number, number> {
  const scores = new Map<number, number>();
  for (const [term, weight] of clause) {
    const matches = miniSearch.search(term, { boost: FIELD_WEIGHTS, bm25: BM25_PARAMETERS });
    // MiniSearch measures rarity per field, which overrates a common word that few names contain.
    const rarity = Math.log(1 + miniSearch.documentCount / matches.length) ** RARITY_EXPONENT;
    for (const match of matches) {
      const score = weight * rarity * match.score ** BM25_EXPONENT;
      scores.set(match.id, Math.max(score, scores.get(match.id) ?? 0));
    }
  }
  return scores;
}

/** Returns the share of the words of `phrase`, from 0 to 1, that `terms` match. */
function getCoverage(phrase: Phrase, terms: Set<string>): number {
  const matchedWords = phrase.filter((wordTerms) => wordTerms.some((term) => terms.has(term)));
  return matchedWords.length / Math.max(phrase.length, 1);
}

/** Favours an entry when the query contains most of its name, or all the words of one of its keywords. */
function getPhraseBoost({ names, keywords }: IndexedEntry, terms: Set<string>): number {
  const nameCoverage = Math.max(...names.map((name) => getCoverage(name, terms)));
  const matchedKeywords = keywords.filter((keyword) => getCoverage(keyword, terms) === 1);
  const keywordLength = Math.max(0, ...matchedKeywords.map((keyword) => keyword.length));
  return 1 + NAME_COVERAGE_BOOST * nameCoverage ** 2 + KEYWORD_BOOST_PER_WORD * keywordLength;
}

function hasPhraseMatch({ names, keywords }: IndexedEntry, terms: Set<string>): boolean {
  return [...names, ...keywords].some((phrase) => getCoverage(phrase, terms) === 1);
}

function getNameMatchLevel({ comparableNames }: IndexedEntry, query: ComparableName): number {
  if (comparableNames.some((name) => name.allWords === query.allWords)) return 2;
  return comparableNames.some((name) => name.withoutStopWords === query.withoutStopWords) ? 1 : 0;
}

/**
 * Returns the entries that match at least one clause of `query`, best first. A query that is likely
 * off-topic must contain a whole name or keyword of the entry.
 */
export function rankEntries(index: SearchIndex, query: ParsedQuery): ScoredEntry[] {
  const { clauses, comparableName, likelyTerms, certainTerms, isLikelyOffTopic } = query;
  const scoresByClause = clauses.map((clause) => scoreClause(index, clause));
  const scoredEntries = index.entries.flatMap((entry, documentId): ScoredEntry[] => {
    const scores = scoresByClause.flatMap((clauseScores) => clauseScores.get(documentId) ?? []);
    if (scores.length === 0) return [];
    if (isLikelyOffTopic && !hasPhraseMatch(entry, likelyTerms)) return [];
    const termScore = scores.reduce((sum, score) => sum + score) * Math.sqrt(scores.length);
    return [
      {
        entry,
        score: termScore * getPhraseBoost(entry, likelyTerms) * KIND_WEIGHTS[entry.result.kind],
        unmatchedShare: 1 - scores.length / clauses.length,
        nameMatchLevel: getNameMatchLevel(entry, comparableName),
        isLifeEventMatch: entry.lifeEvents.some(
          (phrase) => phrase.length >= clauses.length && getCoverage(phrase, certainTerms) === 1,
        ),
      },
    ];
  });
  return scoredEntries.sort(
    (first, second) => second.nameMatchLevel - first.nameMatchLevel || second.score - first.score,
  );
}
