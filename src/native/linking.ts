import { Linking as SystemLinking } from 'react-native';
import type { Linking } from '../adapters/system';

export const linking: Linking = {
  // `canOpenURL` is false for any undeclared scheme, so only `openURL` shows whether an app handles `url`.
  openUrl: (url) => SystemLinking.openURL(url),
  openAppSettings: () => SystemLinking.openSettings(),
};
