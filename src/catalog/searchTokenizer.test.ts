import { splitWords } from './searchTokenizer';

test.each(["Relevé d'emploi", 'Relevé d’emploi'])('removes the French elision of %s', (text) => {
  expect(splitWords(text)).toEqual(['releve', 'emploi']);
});

test('removes an English possessive', () => {
  expect(splitWords('Driver’s licence')).toEqual(['driver', 'licence']);
});

test.each(['RL31', 'RL-31'])('separates the letters of %s from its number', (text) => {
  expect(splitWords(text)).toEqual(['rl', '31']);
});
