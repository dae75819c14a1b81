import { findVoice } from './voices';

jest.mock('expo-speech', () => ({ getAvailableVoicesAsync: jest.fn() }));

const { getAvailableVoicesAsync } = jest.requireMock('expo-speech');
const voices = ['en-GB', 'en-US', 'fr-FR', 'fr-CA', 'es-ES', 'es-MX', 'arn-CL', 'ar-001'].map((language) => ({
  language,
  identifier: `${language}-local`,
}));

beforeEach(() => {
  jest.useFakeTimers();
  getAvailableVoicesAsync.mockResolvedValue(voices);
});
afterEach(() => jest.useRealTimers());

test.each([
  ['en', 'en-US'],
  ['fr', 'fr-CA'],
  ['es', 'es-MX'],
  ['ar', 'ar-001'],
] as const)('selects for %s the locale %s', async (language, expectedLocale) => {
  expect((await findVoice(language))?.language).toBe(expectedLocale);
});

test('skips a network voice', async () => {
  getAvailableVoicesAsync.mockResolvedValue([
    { language: 'fr-CA', identifier: 'fr-ca-x-caa-network' },
    { language: 'fr-FR', identifier: 'fr-fr-x-fra-local' },
  ]);

  expect((await findVoice('fr'))?.identifier).toBe('fr-fr-x-fra-local');
});

test('queries again while the list is empty', async () => {
  getAvailableVoicesAsync.mockResolvedValueOnce([]).mockResolvedValueOnce([]);

  const voice = findVoice('fr');
  await jest.runAllTimersAsync();

  expect((await voice)?.language).toBe('fr-CA');
});

test('finds no voice when the list stays empty', async () => {
  getAvailableVoicesAsync.mockResolvedValue([]);

  const voice = findVoice('fr');
  await jest.runAllTimersAsync();

  await expect(voice).resolves.toBeUndefined();
});
