import { Platform } from 'react-native';
import { device } from './device';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'ar' }, { languageCode: null }, { languageCode: 'fr' }],
}));

test('reports the platform', () => {
  expect(device.platform).toBe(Platform.OS);
});

test('lists the known language codes in order of preference', () => {
  expect(device.getLanguageCodes()).toEqual(['ar', 'fr']);
});
