import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { APP_NAMES, listMatches, MAIN_MANIFEST_PATH, type Project } from './project';

const RESOURCE_DIRECTORY = 'android/app/src/main/res';

/** Lists the permissions that some manifest declares and none removes, as the manifest merger would. */
function listPermissions(manifests: string[]): string[] {
  const elements = listMatches(manifests.join(''), /(<uses-permission[^>]*>)/g);
  const getNames = (element: string): string[] => listMatches(element, /android:name="(.+?)"/g);
  const removedNames = elements
    .filter((element) => element.includes('tools:node="remove"'))
    .flatMap(getNames);
  return [...new Set(elements.flatMap(getNames))].filter((name) => !removedNames.includes(name)).sort();
}

export function checkAndroid(project: Project): void {
  const mainManifest = project.readFile(MAIN_MANIFEST_PATH);
  const manifests = [mainManifest, ...project.readLibraryManifests()];
  const queries = listMatches(manifests.join(''), /<queries>(.*?)<\/queries>/gs).join('');

  describe('Android', () => {
    test('uses the application id', () => {
      assert.match(project.readFile('android/app/build.gradle'), /applicationId 'app\.benefitsguide'/);
    });

    test('release has no internet, storage, overlay or exact-alarm permission', () => {
      const releaseManifest = project.readFile('android/app/src/release/AndroidManifest.xml');

      assert.deepEqual(listPermissions([releaseManifest, ...manifests]), [
        'android.permission.ACCESS_NETWORK_STATE',
        'android.permission.ACCESS_WIFI_STATE',
        'android.permission.DETECT_SCREEN_CAPTURE',
        'android.permission.POST_NOTIFICATIONS',
        'android.permission.RECEIVE_BOOT_COMPLETED',
        'android.permission.USE_BIOMETRIC',
        'android.permission.USE_FINGERPRINT',
        'android.permission.VIBRATE',
      ]);
    });

    test('debug keeps the internet permission for Metro', () => {
      assert.ok(listPermissions(manifests).includes('android.permission.INTERNET'));
    });

    test('turns backup off', () => {
      assert.match(mainManifest, /android:allowBackup="false"/);
    });

    test('refers to the data extraction rules', () => {
      assert.match(mainManifest, /android:dataExtractionRules="@xml\/data_extraction_rules"/);
    });

    for (const section of ['cloud-backup', 'device-transfer']) {
      test(`excludes every domain from ${section}`, () => {
        const rules = project.readFile(`${RESOURCE_DIRECTORY}/xml/data_extraction_rules.xml`);
        const sectionRules = listMatches(rules, new RegExp(`<${section}>(.*)</${section}>`, 'g')).join('');

        assert.deepEqual(listMatches(sectionRules, /<exclude domain="(\w+)" path="\." \/>/g), [
          'root',
          'file',
          'database',
          'sharedpref',
          'external',
          'device_root',
          'device_file',
          'device_database',
          'device_sharedpref',
        ]);
      });
    }

    test('can query speech engines', () => {
      assert.match(queries, /android\.intent\.action\.TTS_SERVICE/);
    });

    test('can query browsers', () => {
      assert.match(queries, /action\.VIEW" ?\/><category [^>]*BROWSABLE" ?\/><data android:scheme="https"/);
    });

    test('supports right-to-left layout', () => {
      assert.match(mainManifest, /android:supportsRtl="true"/);
    });

    test('follows the system theme', () => {
      assert.match(
        project.readFile(`${RESOURCE_DIRECTORY}/values/strings.xml`),
        /user_interface_style"[^>]*>automatic</,
      );
    });

    test('has a monochrome launcher icon', () => {
      assert.match(
        project.readFile(`${RESOURCE_DIRECTORY}/mipmap-anydpi-v26/ic_launcher.xml`),
        /<monochrome /,
      );
    });

    for (const [language, name] of Object.entries(APP_NAMES)) {
      test(`names the app in ${language}`, () => {
        const strings = project.readFile(`${RESOURCE_DIRECTORY}/values-b+${language}/strings.xml`);

        assert.deepEqual(listMatches(strings, /name="app_name">"(.+?)"</g), [name]);
      });
    }
  });
}
