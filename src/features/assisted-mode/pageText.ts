import { normalizeText } from '../../domain/textNormalization';

/**
 * Normalizes text nodes joined by line breaks. A break remains only before a capital letter, where it
 * marks a new block; any other break is inline markup, such as a bold date, and becomes a space.
 */
export function normalizePageText(pageText: string): string {
  return pageText
    .split('\n')
    .map((node) => node.trim())
    .map((node) => (/^\p{Lu}/u.test(node) ? `\n${node}` : node))
    .join(' ')
    .split('\n')
    .map(normalizeText)
    .join('\n')
    .replace(/\p{Pd}/gu, '-');
}

/** Returns the source of a pattern that matches `term` as whole words in normalized text. */
export function createTermPattern(term: string): string {
  const words = normalizeText(term).split(/[^a-z0-9]+/);
  return `\\b${words.join("[ '-]{1,3}")}\\b`;
}
