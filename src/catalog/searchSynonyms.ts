import type { Language } from '../domain/language';
import type { LocalizedText } from './schema';
import { splitPhrases, splitWords } from './searchTokenizer';

/** A trie of stemmed synonyms. A concept is the index term that all the synonyms of one group share. */
export interface SynonymNode {
  concepts: string[];
  children: Map<string, SynonymNode>;
}

export interface ConceptMatch {
  concept: string;
  startIndex: number;
  wordCount: number;
}

const CONCEPT_PREFIX = '#';

export function createConcept(groupIndex: number): string {
  return `${CONCEPT_PREFIX}${groupIndex}`;
}

export function isConcept(term: string): boolean {
  return term.startsWith(CONCEPT_PREFIX);
}

export function createSynonymNode(): SynonymNode {
  return { concepts: [], children: new Map() };
}

/** Returns the words of each synonym of `group` in `language` and in French. */
export function listSynonyms(group: LocalizedText, language: Language): string[][] {
  return splitPhrases(`${group[language]},${group.fr}`).map(splitWords);
}

export function addSynonym(root: SynonymNode, stems: string[], concept: string): void {
  let node = root;
  for (const stem of stems) {
    const child = node.children.get(stem) ?? createSynonymNode();
    node.children.set(stem, child);
    node = child;
  }
  if (!node.concepts.includes(concept)) node.concepts.push(concept);
}

/** Returns every occurrence of a synonym in `stems`, including overlapping ones. */
export function findConcepts(root: SynonymNode, stems: string[]): ConceptMatch[] {
  const matches: ConceptMatch[] = [];
  stems.forEach((stem, startIndex) => {
    let node = root.children.get(stem);
    for (let wordCount = 1; node; wordCount += 1) {
      for (const concept of node.concepts) matches.push({ concept, startIndex, wordCount });
      node = node.children.get(stems[startIndex + wordCount] ?? '');
    }
  });
  return matches;
}
