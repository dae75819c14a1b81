import stopWordLists from '../../content/search-stop-words.json';
import type { Language } from '../domain/language';
import { normalizeText } from '../domain/textNormalization';
import { removeArabicArticle } from './searchStemmer';

const FRENCH_ELISION = /\b(?:[cdjlmnst]|qu|jusqu|lorsqu|puisqu)'/g;
const ENGLISH_POSSESSIVE = /'s\b/g;
// The first alternative separates a form's letters from its number, so that RL31 matches RL-31.
const WORD = /[a-z]{2,}(?=\d)|[\p{L}\p{N}]+/gu;

/** Returns the normalized words of `text`, without French elisions and English possessives. */
export function splitWords(text: string): string[] {
  const plainText = normalizeText(text).replace(FRENCH_ELISION, '').replace(ENGLISH_POSSESSIVE, '');
  return plainText.match(WORD) ?? [];
}

/** Splits a comma-separated list. */
export function splitPhrases(text: string): string[] {
  return text.split(/[,،]/);
}

/** Returns the stop words of `language` and of French. */
export function getStopWords(language: Language): Set<string> {
  return new Set(splitWords(`${stopWordLists[language]} ${stopWordLists.fr}`));
}

export function isContentWord(word: string, stopWords: Set<string>): boolean {
  return word.length > 1 && !stopWords.has(word);
}

/** A name or a query, reduced for a test of equality. */
export interface ComparableName {
  allWords: string;
  /** Lets "what is a notice of debt" equal "Notice of debt". */
  withoutStopWords: string;
}

export function toComparableName(words: string[], stopWords: Set<string>): ComparableName {
  const keptWords = words.filter((word) => !stopWords.has(word));
  return {
    allWords: words.join(' '),
    withoutStopWords: (keptWords.length > 0 ? keptWords : words).map(removeArabicArticle).join(' '),
  };
}
