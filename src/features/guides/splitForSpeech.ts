/** Returns the length of the longest start of `text` within `maxLength` that ends at a natural pause. */
function findBreakIndex(text: string, maxLength: number): number {
  const head = text.slice(0, maxLength + 1);
  const sentenceEnd = Math.max(head.lastIndexOf('\n'), head.slice(0, -1).lastIndexOf('. ') + 1);
  const breakIndex = sentenceEnd > 0 ? sentenceEnd : head.lastIndexOf(' ');
  return breakIndex > 0 ? breakIndex : maxLength;
}

/** Splits `text` into utterances of at most `maxLength` characters, without its bullet marks. */
export function splitForSpeech(text: string, maxLength: number): string[] {
  const utterances: string[] = [];
  let remainingText = text.replace(/^- /gm, '').trim();
  while (remainingText.length > maxLength) {
    const breakIndex = findBreakIndex(remainingText, maxLength);
    utterances.push(remainingText.slice(0, breakIndex).trim());
    remainingText = remainingText.slice(breakIndex).trim();
  }
  return [...utterances, remainingText];
}
