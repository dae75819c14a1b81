const MAX_LINE_BYTE_COUNT = 75;

/** Escapes a TEXT value (RFC 5545, section 3.3.11), and drops the control characters that it forbids. */
export function escapeText(text: string): string {
  return text
    .replace(/[\\;,]/g, '\\$&')
    .replace(/\r\n|[\r\n\u0085\u2028\u2029]/g, '\\n')
    .replace(/(?!\t)\p{Cc}/gu, '');
}

/** Folds `line` at 75 bytes without splitting a character, and ends it (RFC 5545, section 3.1). */
export function formatContentLine(line: string): string {
  const encoder = new TextEncoder();
  let foldedLine = '';
  let lineByteCount = 0;
  for (const character of line) {
    const byteCount = character < '\u0080' ? 1 : encoder.encode(character).length;
    if (lineByteCount + byteCount > MAX_LINE_BYTE_COUNT) {
      foldedLine += '\r\n ';
      lineByteCount = 1;
    }
    foldedLine += character;
    lineByteCount += byteCount;
  }
  return `${foldedLine}\r\n`;
}
