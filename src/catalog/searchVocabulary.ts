import SearchableMap from 'minisearch/SearchableMap';
import { isArabicWord, listArabicAffixVariants, removeArabicArticle, stemWord } from './searchStemmer';

const MAX_COMPLETION_COUNT = 12;
const MAX_CORRECTION_COUNT = 3;
const MIN_LENGTH_FOR_TRANSPOSITION = 4;
const MIN_LENGTH_FOR_ONE_EDIT = 5;
const MIN_LENGTH_FOR_TWO_EDITS = 8;
const MAX_CORRECTED_LENGTH = 24;
const ELISION_WITHOUT_APOSTROPHE = /^[djlms][aeiouh].{3}/;

/** The words of the catalog and its synonyms. A typo or a half-typed ending defeats the stemmer. */
export interface Vocabulary {
  stemsByWord: SearchableMap<string>;
  /** The occurrences of each stem, weighted by field. */
  stemFrequencies: Map<string, number>;
}

export function createVocabulary(): Vocabulary {
  return { stemsByWord: new SearchableMap(), stemFrequencies: new Map() };
}

/** Records one occurrence of `word` and returns its stem. */
export function addWord({ stemsByWord, stemFrequencies }: Vocabulary, word: string, weight: number): string {
  const stem = stemsByWord.fetch(removeArabicArticle(word), () => stemWord(word));
  stemFrequencies.set(stem, (stemFrequencies.get(stem) ?? 0) + weight);
  return stem;
}

/** Returns the distinct members of `stems` that are in `vocabulary`, most frequent first. */
function rankStems({ stemFrequencies }: Vocabulary, stems: Iterable<string>): string[] {
  return [...new Set(stems)]
    .filter((stem) => stemFrequencies.has(stem))
    .sort((first, second) => (stemFrequencies.get(second) ?? 0) - (stemFrequencies.get(first) ?? 0));
}

/** Returns the most frequent stems of the words that start with `prefix`. */
export function findCompletions(vocabulary: Vocabulary, prefix: string): string[] {
  // `removeArabicArticle` needs two letters after the article, and a prefix may have only one.
  const barePrefix = removeArabicArticle(prefix).replace(/^ال(?=.)/, '');
  const stems = vocabulary.stemsByWord.atPrefix(barePrefix).values();
  return rankStems(vocabulary, stems).slice(0, MAX_COMPLETION_COUNT);
}

/** Returns the stems that differ from an Arabic `word` by an affix that the stemmer keeps. */
export function findAffixVariants(vocabulary: Vocabulary, word: string): string[] {
  return isArabicWord(word) ? rankStems(vocabulary, listArabicAffixVariants(word).map(stemWord)) : [];
}

function listTranspositions(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, index) => word.slice(0, index) + word.charAt(index + 1) + word.charAt(index) + word.slice(index + 2),
  );
}

function findStemsWithinDistance({ stemsByWord }: Vocabulary, word: string, maxDistance: number): string[] {
  // A typo seldom changes the first letter, and an unrelated word often does.
  return [...stemsByWord.fuzzyGet(word, maxDistance)]
    .filter(([candidate]) => candidate.charAt(0) === word.charAt(0))
    .map(([, [stem]]) => stem);
}

/** Returns the stems of the nearest words to a misspelled word. A longer word is allowed more edits. */
export function findCorrections(vocabulary: Vocabulary, misspelledWord: string): string[] {
  const word = removeArabicArticle(misspelledWord);
  if (word.length < MIN_LENGTH_FOR_TRANSPOSITION || word.length > MAX_CORRECTED_LENGTH) return [];
  const variants = listTranspositions(word);
  if (ELISION_WITHOUT_APOSTROPHE.test(word)) variants.push(word.slice(1));
  const stems = variants.flatMap((variant) => vocabulary.stemsByWord.get(variant) ?? []);
  // Arabic omits short vowels, so its words are shorter.
  const length = isArabicWord(word) ? word.length + 1 : word.length;
  if (length >= MIN_LENGTH_FOR_ONE_EDIT) stems.push(...findStemsWithinDistance(vocabulary, word, 1));
  if (stems.length === 0 && length >= MIN_LENGTH_FOR_TWO_EDITS) {
    stems.push(...findStemsWithinDistance(vocabulary, word, 2));
  }
  return rankStems(vocabulary, stems).slice(0, MAX_CORRECTION_COUNT);
}
