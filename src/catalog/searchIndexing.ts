import MiniSearch from 'minisearch';
import synonymGroups from '../../content/search-synonyms.json';
import type { Language } from '../domain/language';
import type { Catalog } from './schema';
import {
  FIELD_WEIGHTS,
  listSearchDocuments,
  type SearchDocument,
  type SearchField,
  type SearchResult,
} from './searchDocuments';
import {
  addSynonym,
  createConcept,
  createSynonymNode,
  findConcepts,
  listSynonyms,
  type SynonymNode,
} from './searchSynonyms';
import {
  type ComparableName,
  getStopWords,
  isContentWord,
  splitPhrases,
  splitWords,
  toComparableName,
} from './searchTokenizer';
import { addWord, createVocabulary, type Vocabulary } from './searchVocabulary';

const SYNONYM_WORD_WEIGHT = 1;

/** For each content word of a name or keyword, the terms that match it: its stem and its concepts. */
export type Phrase = string[][];

export interface IndexedEntry {
  result: SearchResult;
  comparableNames: ComparableName[];
  names: Phrase[];
  keywords: Phrase[];
  lifeEvents: Phrase[];
}

export interface SearchIndex {
  /** A document's id is its index in `entries`. */
  miniSearch: MiniSearch;
  entries: IndexedEntry[];
  stopWords: Set<string>;
  synonyms: SynonymNode;
  vocabulary: Vocabulary;
}

export function createEmptyIndex(language: Language): SearchIndex {
  return {
    miniSearch: new MiniSearch({
      fields: Object.keys(FIELD_WEIGHTS),
      // Documents and queries reach MiniSearch as terms that are already stemmed.
      tokenize: (terms) => terms.match(/\S+/g) ?? [],
      processTerm: (term) => term,
    }),
    entries: [],
    stopWords: getStopWords(language),
    synonyms: createSynonymNode(),
    vocabulary: createVocabulary(),
  };
}

function addSynonymGroup(index: SearchIndex, synonyms: string[][], concept: string): void {
  for (const words of synonyms) {
    const stems = words.map((word) => addWord(index.vocabulary, word, SYNONYM_WORD_WEIGHT));
    addSynonym(index.synonyms, stems, concept);
  }
}

/** Adds the words of `text` to the vocabulary and returns their index terms. */
function analyzeText(index: SearchIndex, text: string, field: SearchField): Phrase {
  const words = splitWords(text);
  const isContent = words.map((word) => isContentWord(word, index.stopWords));
  const stems = words.map((word, position) =>
    addWord(index.vocabulary, word, isContent[position] ? FIELD_WEIGHTS[field] : 0),
  );
  const termsByWord = stems.map((stem, position) => (isContent[position] ? [stem] : []));
  for (const { concept, startIndex, wordCount } of findConcepts(index.synonyms, stems)) {
    const contentWords = termsByWord
      .slice(startIndex, startIndex + wordCount)
      .filter((terms) => terms.length > 0);
    // A phrase of stop words can still name a concept: "the will".
    if (contentWords.length === 0 && wordCount > 1) termsByWord[startIndex]?.push(concept);
    for (const terms of contentWords) {
      if (!terms.includes(concept)) terms.push(concept);
    }
  }
  return termsByWord.filter((terms) => terms.length > 0);
}

function addDocument(index: SearchIndex, document: SearchDocument): void {
  const analyzeField = (field: SearchField): Phrase[] =>
    document[field].map((text) => analyzeText(index, text, field));
  const analyzeList = (field: SearchField): Phrase[] =>
    document[field].flatMap(splitPhrases).map((text) => analyzeText(index, text, field));
  const joinTerms = (phrases: Phrase[]): string => phrases.flat(2).join(' ');
  const names = analyzeField('names');
  const keywords = analyzeList('keywords');
  const lifeEvents = analyzeList('lifeEvents');
  index.miniSearch.add({
    id: index.entries.length,
    names: joinTerms(names),
    keywords: joinTerms(keywords),
    lifeEvents: joinTerms(lifeEvents),
    summary: joinTerms(analyzeField('summary')),
    body: joinTerms(analyzeField('body')),
  });
  const comparableNames = document.names.map((name) => toComparableName(splitWords(name), index.stopWords));
  index.entries.push({ result: document.result, comparableNames, names, keywords, lifeEvents });
}

/** Returns the short tasks that fill `index`. They must run in order: documents depend on the synonyms. */
export function listIndexingTasks(index: SearchIndex, catalog: Catalog, language: Language): (() => void)[] {
  return [
    ...synonymGroups.map(
      (group, groupIndex) => () =>
        addSynonymGroup(index, listSynonyms(group, language), createConcept(groupIndex)),
    ),
    ...listSearchDocuments(catalog, language).map((document) => () => addDocument(index, document)),
  ];
}
