import { normalizeText } from './textNormalization';

test.each([
  ['إقامة', 'اقامه'],
  ['d’emploi', "d'emploi"],
  ['Œuvre', 'oeuvre'],
  ['  QUÉBEC\u00A0 ٢٠٢٧\u200F', 'quebec 2027'],
])('normalizes %j to %j', (text, expectedText) => {
  expect(normalizeText(text)).toBe(expectedText);
});
