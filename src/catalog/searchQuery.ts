import type { SearchIndex } from './searchIndexing';
import { stemWord } from './searchStemmer';
import { findConcepts, isConcept } from './searchSynonyms';
import { type ComparableName, isContentWord, splitWords, toComparableName } from './searchTokenizer';
import { findAffixVariants, findCompletions, findCorrections } from './searchVocabulary';

const MAX_QUERY_LENGTH = 400;
const MAX_WORD_COUNT = 40;
const MIN_PREFIX_LENGTH = 2;

const EXACT_WEIGHT = 1;
const SYNONYM_WEIGHT = 0.95;
/** Each word of a multi-word synonym adds the concept's score, so each counts for less. */
const PHRASE_SYNONYM_WEIGHT = 0.7;
/** For a completion or correction of a word that is not in the vocabulary. */
const APPROXIMATION_WEIGHT = 0.8;
/** Applied once per rank, so that a short prefix favours its frequent completions. */
const APPROXIMATION_DECAY = 0.96;
/** For a completion or variant of a word that is in the vocabulary, and so is probably complete. */
const VARIANT_WEIGHT = 0.45;

/** The weight of each index term that can match one word of the query. Empty when the word is unknown. */
export type Clause = Map<string, number>;

export interface ParsedQuery {
  clauses: Clause[];
  /** The terms of `clauses`, without the variants of known words. */
  likelyTerms: Set<string>;
  /** The stems and synonyms of the words that needed no completion or correction. */
  certainTerms: Set<string>;
  comparableName: ComparableName;
  /** Only one of several words is known, and it belongs to no synonym group: "prix du bitcoin". */
  isLikelyOffTopic: boolean;
}

function addTerm(clause: Clause, term: string, weight: number): void {
  clause.set(term, Math.max(weight, clause.get(term) ?? 0));
}

/** Returns the stems that `word` can stand for, most likely first. */
function findStems({ vocabulary }: SearchIndex, word: string, isLastWord: boolean): Clause {
  const stem = stemWord(word);
  const variants = findAffixVariants(vocabulary, word);
  if (isLastWord) variants.push(...findCompletions(vocabulary, word));
  if (vocabulary.stemFrequencies.has(stem)) {
    const clause: Clause = new Map([[stem, EXACT_WEIGHT]]);
    for (const variant of variants) addTerm(clause, variant, VARIANT_WEIGHT);
    return clause;
  }
  const approximations = variants.length > 0 ? variants : findCorrections(vocabulary, word);
  return new Map(
    [...new Set(approximations)].map((approximation, rank) => [
      approximation,
      APPROXIMATION_WEIGHT * APPROXIMATION_DECAY ** rank,
    ]),
  );
}

function createClause(index: SearchIndex, word: string, isLastWord: boolean): Clause {
  const clause = findStems(index, word, isLastWord);
  for (const [stem, weight] of [...clause]) {
    for (const { concept } of findConcepts(index.synonyms, [stem])) {
      addTerm(clause, concept, weight * SYNONYM_WEIGHT);
    }
  }
  return clause;
}

/** Adds each multi-word synonym in `words` to the clauses of its words. A stop word's clause is null. */
function addPhraseSynonyms(index: SearchIndex, words: string[], clausesByWord: (Clause | null)[]): void {
  const stems = words.map((word, position) => clausesByWord[position]?.keys().next().value ?? stemWord(word));
  const phrases = findConcepts(index.synonyms, stems).filter(({ wordCount }) => wordCount > 1);
  for (const { concept, startIndex, wordCount } of phrases) {
    const clauses = clausesByWord
      .slice(startIndex, startIndex + wordCount)
      .filter((clause) => clause !== null);
    // A phrase of stop words can still name a concept: "let go".
    if (clauses.length === 0) clausesByWord[startIndex] = new Map([[concept, SYNONYM_WEIGHT]]);
    const weight = clauses.length > 1 ? PHRASE_SYNONYM_WEIGHT : SYNONYM_WEIGHT;
    for (const clause of clauses) addTerm(clause, concept, weight);
  }
}

function countUnknownWords(clauses: Clause[]): number {
  return clauses.filter((clause) => clause.size === 0).length;
}

/** Beside unknown words, an approximation is a coincidence: "recipe" in "pizza recipe" starts "recipient". */
function removeUnsupportedApproximations(clauses: Clause[]): Clause[] {
  const isKnown = (clause: Clause): boolean => Math.max(...clause.values()) > APPROXIMATION_WEIGHT;
  const unknownCount = countUnknownWords(clauses);
  if (unknownCount === 0 || clauses.filter(isKnown).length > unknownCount) return clauses;
  return clauses.map((clause) => (isKnown(clause) ? clause : new Map()));
}

function selectTermsAbove(clauses: Clause[], thresholdWeight: number): Set<string> {
  const weightedTerms = clauses.flatMap((clause) => [...clause]);
  return new Set(weightedTerms.filter(([, weight]) => weight > thresholdWeight).map(([term]) => term));
}

/** Converts the first words of `query` to index terms. The last word is also treated as a prefix. */
export function parseQuery(index: SearchIndex, query: string): ParsedQuery {
  const words = splitWords(query.slice(0, MAX_QUERY_LENGTH)).slice(0, MAX_WORD_COUNT);
  const clausesByWord = words.map((word, position) => {
    // A lone stop word can be a prefix or an acronym: "de" for "décès", "sin" in Spanish.
    const isLoneWord = words.length === 1 && word.length >= MIN_PREFIX_LENGTH;
    const isSearched = isLoneWord || isContentWord(word, index.stopWords);
    return isSearched ? createClause(index, word, position === words.length - 1) : null;
  });
  addPhraseSynonyms(index, words, clausesByWord);
  const clauses = removeUnsupportedApproximations(clausesByWord.filter((clause) => clause !== null));
  const knownCount = clauses.length - countUnknownWords(clauses);
  const certainTerms = selectTermsAbove(clauses, APPROXIMATION_WEIGHT);
  return {
    clauses,
    likelyTerms: selectTermsAbove(clauses, VARIANT_WEIGHT),
    certainTerms,
    comparableName: toComparableName(words, index.stopWords),
    isLikelyOffTopic: clauses.length > 1 && knownCount === 1 && ![...certainTerms].some(isConcept),
  };
}
