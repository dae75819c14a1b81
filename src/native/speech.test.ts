import { Platform } from 'react-native';
import { createSpeech } from './speech';

jest.mock('expo-speech', () => ({
  maxSpeechInputLength: 4000,
  getAvailableVoicesAsync: async () => [{ language: 'fr-CA', identifier: 'fr-ca-x-caa-local' }],
  speak: jest.fn((_text, { onDone }) => onDone()),
  stop: jest.fn(),
}));

const library = jest.requireMock('expo-speech');

beforeEach(() => jest.clearAllMocks());

test("reports the engine's text limit", () => {
  expect(createSpeech().maxTextLength).toBe(4000);
});

test.each([
  ['fr', true],
  ['ar', false],
] as const)('reports whether %s has a voice', async (language, expected) => {
  await expect(createSpeech().hasVoice(language)).resolves.toBe(expected);
});

test('selects the voice by identifier on Android and by locale on iOS', async () => {
  await createSpeech().speak('Bonjour', 'fr');

  const { language, voice } = library.speak.mock.lastCall[1];
  expect({ language, voice }).toEqual(
    Platform.select({ android: { language: 'fr', voice: 'fr-ca-x-caa-local' }, ios: { language: 'fr-CA' } }),
  );
});

test('resolves when the utterance is stopped', async () => {
  library.speak.mockImplementationOnce((_text, { onStopped }) => onStopped());

  await expect(createSpeech().speak('Bonjour', 'fr')).resolves.toBeUndefined();
});

test('rejects on an engine error', async () => {
  library.speak.mockImplementationOnce((_text, { onError }) => onError(new Error('Synthesis failed')));

  await expect(createSpeech().speak('Bonjour', 'fr')).rejects.toThrow('Synthesis failed');
});

test('stops the engine', async () => {
  await createSpeech().stop();

  expect(library.stop).toHaveBeenCalled();
});

test('does not start an utterance that was stopped during the voice lookup', async () => {
  const speech = createSpeech();

  await Promise.all([speech.speak('Bonjour', 'fr'), speech.stop()]);

  expect(library.speak).not.toHaveBeenCalled();
});
