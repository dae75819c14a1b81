import { splitForSpeech } from './splitForSpeech';

test('removes bullet marks', () => {
  expect(splitForSpeech('Bring:\n- a photo\n- a letter', 100)).toEqual(['Bring:\na photo\na letter']);
});

test.each([
  ['a sentence end', 'Sign in. Then send it.', ['Sign in.', 'Then send it.']],
  ['a line break', 'Sign in\nThen send it', ['Sign in', 'Then send it']],
  ['a space', 'Send your report today', ['Send your', 'report today']],
  ['maxLength', 'abcdefghijklmnopqrst', ['abcdefghijklmno', 'pqrst']],
])('splits long text at %s', (_name, text, expectedUtterances) => {
  expect(splitForSpeech(text, 15)).toEqual(expectedUtterances);
});
