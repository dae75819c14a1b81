import { getCalendars, getLocales } from 'expo-localization';
import { Platform } from 'react-native';
import type { Device } from '../adapters/system';

export const device: Device = {
  platform: Platform.OS === 'ios' ? 'ios' : 'android',
  getLanguageCodes: () => getLocales().flatMap(({ languageCode }) => languageCode ?? []),
  getTimeZone: () => getCalendars()[0].timeZone,
};
