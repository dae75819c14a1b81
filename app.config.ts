import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.benefitsguide';

const COLORS = {
  light: { background: '#F6F5F0', primary: '#0B6154', primaryContainer: '#DCEFE9' },
  dark: { background: '#0D1413', primary: '#7BD8C4' },
};

/** The texts that the system shows, in the device's language. */
const SYSTEM_TEXTS = {
  en: { name: 'Benefits Guide', faceId: 'Face ID unlocks the app when you turn on app lock.' },
  fr: {
    name: 'Guide des prestations',
    faceId: 'Face ID déverrouille l’application lorsque vous activez le verrouillage.',
  },
  es: {
    name: 'Guía de prestaciones',
    faceId: 'Face ID desbloquea la aplicación cuando usted activa el bloqueo.',
  },
  ar: { name: 'دليل الإعانات', faceId: 'يفتح Face ID قفل التطبيق عند تفعيل القفل.' },
};

/** The required-reason APIs that React Native and the Expo modules declare in their own manifests. */
const ACCESSED_API_REASONS = {
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1'],
  NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1', '0A2A.1', '3B52.1'],
  NSPrivacyAccessedAPICategoryDiskSpace: ['E174.1', '85F4.1'],
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
};

function isAssistedModeEnabled(): boolean {
  const setting = process.env.ASSISTED_MODE ?? 'on';
  if (setting !== 'on' && setting !== 'off') {
    throw new Error(`ASSISTED_MODE must be "on" or "off", received "${setting}"`);
  }
  return setting === 'on';
}

const config: ExpoConfig = {
  name: SYSTEM_TEXTS.en.name,
  slug: 'benefits-guide',
  version: '1.0.0',
  platforms: ['android', 'ios'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  primaryColor: COLORS.light.primary,
  icon: './assets/icon.png',
  locales: Object.fromEntries(
    Object.entries(SYSTEM_TEXTS).map(([language, { name, faceId }]) => [
      language,
      { android: { app_name: name }, ios: { CFBundleDisplayName: name, NSFaceIDUsageDescription: faceId } },
    ]),
  ),
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: COLORS.light.primaryContainer,
    },
    // Libraries declare these for features that the app does not use.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'com.google.android.c2dm.permission.RECEIVE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ],
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    icon: { light: './assets/icon.png', dark: './assets/icon-dark.png' },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: category,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  plugins: [
    './plugins/withoutPushEntitlement.ts',
    './plugins/withOfflineRelease.ts',
    './plugins/withoutDataExtraction.ts',
    ['./plugins/withAccentColor.ts', { light: COLORS.light.primary, dark: COLORS.dark.primary }],
    ['./modules/assisted-mode/withAssistedMode.ts', { isEnabled: isAssistedModeEnabled() }],
    './plugins/withAdvanceTextWidth.ts',
    // The iOS 27 SDK ends an app at launch unless it uses the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-localization', { supportsRTL: true, supportedLocales: { ios: Object.keys(SYSTEM_TEXTS) } }],
    ['expo-local-authentication', { faceIDPermission: SYSTEM_TEXTS.en.faceId }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: COLORS.light.primary }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 180,
        backgroundColor: COLORS.light.background,
        dark: { image: './assets/splash-dark.png', backgroundColor: COLORS.dark.background },
      },
    ],
  ],
};

export default config;
