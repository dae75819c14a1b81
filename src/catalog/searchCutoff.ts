import type { ScoredEntry } from './searchRanking';

/** The minimum score is this value times the share of the query that an entry leaves unmatched. */
const UNMATCHED_QUERY_SCORE = 14;
const MIN_SHARE_OF_BEST_SCORE = 0.3;
const MAX_RESULT_COUNT = 20;

/**
 * Removes the weak matches from `rankedEntries`, which are best first. An off-topic sentence shares a word
 * with some entry by chance, so an entry that matches only a part of the query must match it strongly.
 */
export function selectRelevantEntries(rankedEntries: ScoredEntry[]): ScoredEntry[] {
  const candidates = rankedEntries.filter(
    ({ score, unmatchedShare }) => score >= UNMATCHED_QUERY_SCORE * unmatchedShare,
  );
  const minScore = MIN_SHARE_OF_BEST_SCORE * Math.max(...candidates.map(({ score }) => score));
  return candidates.filter(
    ({ score, nameMatchLevel, isLifeEventMatch }, rank) =>
      nameMatchLevel > 0 || isLifeEventMatch || (score >= minScore && rank < MAX_RESULT_COUNT),
  );
}
