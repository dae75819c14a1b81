import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, test } from 'node:test';
import { listMatches, MAIN_MANIFEST_PATH, type Project, readCompactFile, REPOSITORY_ROOT } from './project';

const SOURCE_DIRECTORY = join(REPOSITORY_ROOT, 'modules/assisted-mode/android/src/main');
const KOTLIN_DIRECTORY = join(SOURCE_DIRECTORY, 'java/app/benefitsguide/assistedmode');

/** Android has no read-only accessibility capability, so only the absence of these calls guarantees it. */
const FORBIDDEN_PATTERNS: Record<string, RegExp> = {
  'acts on a page':
    /performAction|performGlobalAction|dispatchGesture|[sS]oftKeyboardController|[iI]nputMethod/,
  'captures the screen or widens the service': /takeScreenshot|onKeyEvent|[sS]erviceInfo/,
  logs: /\bLog\.|[lL]ogger|\bprint(ln|StackTrace)?\(|System\.(out|err)/,
  'stores data': /SharedPreferences|openFileOutput|[dD]atabase|\bFile\b|(files|cache)Dir|\.put(String|Extra)/,
  'sends data': /\bURL\b|Socket|sendBroadcast|startService|[cC]lipboard/,
  'bypasses the import list': /(?<!import |[".])\b(android|androidx|java|javax|okhttp3)\.[a-z]+\./,
};

const ALLOWED_IMPORTS = [
  'android.accessibilityservice.AccessibilityService',
  'android.content.ComponentName',
  'android.content.Context',
  'android.content.Intent',
  'android.content.pm.PackageManager',
  'android.net.Uri',
  'android.os.Build',
  'android.provider.Settings',
  'android.view.accessibility.AccessibilityEvent',
  'android.view.accessibility.AccessibilityNodeInfo',
  'expo.modules.kotlin.exception.Exceptions',
  'expo.modules.kotlin.modules.Module',
  'expo.modules.kotlin.modules.ModuleDefinition',
  'java.text.Normalizer',
];

export function checkAssistedModeBuilds(project: Project, projectWithoutAssistedMode: Project): void {
  describe('build with assisted mode', () => {
    test('links the module', () => {
      assert.ok(project.listAndroidModules().includes('assisted-mode'));
    });

    test('declares the service, which only the system can bind', () => {
      assert.deepEqual(listMatches(project.readFile(MAIN_MANIFEST_PATH), /(<service .*?<\/service>)/g), [
        '<service android:name="app.benefitsguide.assistedmode.PageReaderService"' +
          ' android:label="@string/assisted_mode_label" android:exported="true"' +
          ' android:permission="android.permission.BIND_ACCESSIBILITY_SERVICE">' +
          '<intent-filter><action android:name="android.accessibilityservice.AccessibilityService"/></intent-filter>' +
          '<meta-data android:name="android.accessibilityservice" android:resource="@xml/assisted_mode_service"/>' +
          '</service>',
      ]);
    });
  });

  describe('build with ASSISTED_MODE=off', () => {
    test('links every module except assisted-mode', () => {
      const otherModules = project.listAndroidModules().filter((name) => name !== 'assisted-mode');

      assert.deepEqual(projectWithoutAssistedMode.listAndroidModules(), otherModules);
    });

    test('has no accessibility service in any manifest', () => {
      const manifests = [
        projectWithoutAssistedMode.readFile(MAIN_MANIFEST_PATH),
        ...projectWithoutAssistedMode.readLibraryManifests(),
      ];

      assert.doesNotMatch(manifests.join(''), /accessibility|assisted/i);
    });
  });
}

export function checkAssistedModeSources(): void {
  const serviceXml = readCompactFile(join(SOURCE_DIRECTORY, 'res/xml/assisted_mode_service.xml'));
  const kotlinSource = readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((path) => /\.(kt|java)$/.test(path))
    .map((path) => readFileSync(join(SOURCE_DIRECTORY, path), 'utf8'))
    .join('\n');

  describe('assisted mode sources', () => {
    test('the service requests window content and no other capability', () => {
      const attributes = listMatches(serviceXml, /android:(?!packageNames)(\w+=".*?")/g);

      assert.deepEqual(attributes, [
        'accessibilityEventTypes="typeWindowStateChanged|typeWindowContentChanged|typeViewScrolled"',
        'accessibilityFeedbackType="feedbackGeneric"',
        'accessibilityFlags="flagReportViewIds"',
        'canRetrieveWindowContent="true"',
        'description="@string/assisted_mode_description"',
        'isAccessibilityTool="false"',
        'notificationTimeout="300"',
      ]);
    });

    test('the service receives events from exactly the browsers in Browsers.kt', () => {
      const browsers = listMatches(
        readFileSync(join(KOTLIN_DIRECTORY, 'rules/Browsers.kt'), 'utf8'),
        /"([\w.]+)" to/g,
      );

      assert.deepEqual(listMatches(serviceXml, /android:packageNames="(.+?)"/g), [browsers.join(',')]);
    });

    for (const directory of ['values', 'values-fr', 'values-es', 'values-ar']) {
      test(`${directory} has the label and the description`, () => {
        const strings = readCompactFile(join(SOURCE_DIRECTORY, 'res', directory, 'strings.xml'));

        // An unescaped ASCII apostrophe fails Android's resource compiler.
        assert.deepEqual(listMatches(strings, /<string name="(\w+)">[^<']+</g), [
          'assisted_mode_label',
          'assisted_mode_description',
        ]);
      });
    }

    for (const [behavior, pattern] of Object.entries(FORBIDDEN_PATTERNS)) {
      test(`the Kotlin has no call that ${behavior}`, () => {
        assert.deepEqual(
          kotlinSource.split('\n').filter((line) => pattern.test(line)),
          [],
        );
      });
    }

    test('the Kotlin imports only the allowed classes', () => {
      const externalImports = listMatches(kotlinSource, /^import (?!app\.benefitsguide\.)(\S+)/gm);

      assert.deepEqual([...new Set(externalImports)].sort(), ALLOWED_IMPORTS);
    });
  });
}
