import { Platform } from 'react-native';
import { device } from './device';

jest.mock('expo-localization', () => ({
  getCalendars: () => [{ timeZone: 'America/Toronto' }],
  getLocales: () => [{ languageCode: 'ar' }, { languageCode: null }, { languageCode: 'fr' }],
}));

test('reports the platform', () => {
  expect(device.platform).toBe(Platform.OS);
});

test('lists the known language codes in order of preference', () => {
  expect(device.getLanguageCodes()).toEqual(['ar', 'fr']);
});

test('reports the time zone of the system calendar', () => {
  expect(device.getTimeZone()).toBe('America/Toronto');
});
