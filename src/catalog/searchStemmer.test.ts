import { stemWord } from './searchStemmer';

test.each([
  ['permits', 'permit'],
  ['renewing', 'renew'],
  ['expiration', 'expir'],
  ['demenagement', 'demenag'],
  ['jubilarme', 'jubil'],
  ['vacunas', 'vacun'],
])('removes the inflection of %s', (word, expectedStem) => {
  expect(stemWord(word)).toBe(expectedStem);
});

test.each(['الاقامه', 'بالاقامه', 'للاقامه', 'اقامتي'])('removes the article or possessive of %s', (word) => {
  expect(stemWord(word)).toBe('اقام');
});

test('keeps the Arabic word for parents distinct from the word for debt', () => {
  expect(stemWord('والدين')).toBe('والد');
});

test('keeps the French word for pension distinct from the English word rent', () => {
  expect(stemWord('rentes')).toBe('rente');
});

test('keeps the Spanish word for French distinct from France', () => {
  expect(stemWord('frances')).not.toBe(stemWord('france'));
});

test('keeps the Arabic word for birth distinct from the dialectal word for children', () => {
  expect(stemWord('ولاده')).not.toBe(stemWord('ولاد'));
});
