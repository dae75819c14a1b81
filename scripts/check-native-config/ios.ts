import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { APP_NAMES, listMatches, type Project } from './project';

const APP_DIRECTORY = 'ios/BenefitsGuide';

export function checkIos(project: Project): void {
  const infoPlist = project.readFile(`${APP_DIRECTORY}/Info.plist`);
  const privacyManifest = project.readFile(`${APP_DIRECTORY}/PrivacyInfo.xcprivacy`);
  const xcodeProject = project.readFile(`${APP_DIRECTORY}.xcodeproj/project.pbxproj`);

  function readStrings(language: string, key: string): string[] {
    const strings = project.readFile(`${APP_DIRECTORY}/Supporting/${language}.lproj/InfoPlist.strings`);
    return listMatches(strings, new RegExp(`${key} = "(.+)";`, 'g'));
  }

  describe('iOS', () => {
    test('uses the bundle identifier', () => {
      assert.match(xcodeProject, /PRODUCT_BUNDLE_IDENTIFIER = "?app\.benefitsguide"?;/);
    });

    test('supports iPhone and iPad', () => {
      assert.match(xcodeProject, /TARGETED_DEVICE_FAMILY = "1,2";/);
    });

    test('uses the scene life cycle', () => {
      assert.match(infoPlist, /UIApplicationSceneManifest/);
    });

    test('has no push entitlement', () => {
      assert.doesNotMatch(project.readFile(`${APP_DIRECTORY}/BenefitsGuide.entitlements`), /aps-environment/);
    });

    test('does not expose the database in the Files app', () => {
      assert.doesNotMatch(infoPlist, /UIFileSharingEnabled|LSSupportsOpeningDocumentsInPlace/);
    });

    test('declares no tracking', () => {
      assert.match(privacyManifest, /<key>NSPrivacyTracking<\/key><false\/>/);
    });

    test('declares no collected data', () => {
      assert.match(privacyManifest, /<key>NSPrivacyCollectedDataTypes<\/key><array\/>/);
    });

    test('declares the required-reason APIs', () => {
      assert.deepEqual(listMatches(privacyManifest, /NSPrivacyAccessedAPICategory(\w+)/g).sort(), [
        'DiskSpace',
        'FileTimestamp',
        'SystemBootTime',
        'UserDefaults',
      ]);
    });

    test('asks for Face ID and, in debug builds, the local network', () => {
      // A build phase of expo-dev-launcher strips the local network key from release builds.
      assert.deepEqual(listMatches(infoPlist, /<key>NS(\w+)UsageDescription</g), ['FaceID', 'LocalNetwork']);
    });

    test('supports right-to-left layout', () => {
      assert.match(infoPlist, /<key>ExpoLocalization_supportsRTL<\/key><true\/>/);
    });

    test('follows the system theme', () => {
      assert.match(infoPlist, /<key>UIUserInterfaceStyle<\/key><string>Automatic</);
    });

    test('has a different Face ID text in each language', () => {
      const texts = Object.keys(APP_NAMES).flatMap((language) =>
        readStrings(language, 'NSFaceIDUsageDescription'),
      );

      assert.equal(new Set(texts).size, 4);
    });

    for (const [language, name] of Object.entries(APP_NAMES)) {
      test(`names the app in ${language}`, () => {
        assert.deepEqual(readStrings(language, 'CFBundleDisplayName'), [name]);
      });
    }
  });
}
