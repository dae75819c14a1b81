import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import {
  exportPhoneBundles,
  MAX_ANDROID_BYTE_COUNT,
  type PhonePlatform,
  readPhoneBundle,
} from './phoneBundles';

const PLATFORMS: PhonePlatform[] = ['android', 'ios'];
const DEVELOPMENT_PATH = /^\/(dev|test|e2e|bench)\/|\/node_modules\/react-(native-web|dom)\//;

exportPhoneBundles(PLATFORMS);

for (const platform of PLATFORMS) {
  describe(`${platform} bundle`, () => {
    const { sourcePaths } = readPhoneBundle(platform);

    test('contains the native adapters', () => {
      assert.ok(sourcePaths.includes('/src/native/createNativeAdapters.ts'));
    });

    test('contains no stand-in and no browser library', () => {
      assert.deepEqual(
        sourcePaths.filter((path) => DEVELOPMENT_PATH.test(path)),
        [],
      );
    });
  });
}

test(`the Android bytecode is at most ${MAX_ANDROID_BYTE_COUNT} bytes`, (context) => {
  const { byteCount } = readPhoneBundle('android');
  context.diagnostic(`${byteCount} bytes`);
  assert.ok(byteCount <= MAX_ANDROID_BYTE_COUNT);
});
