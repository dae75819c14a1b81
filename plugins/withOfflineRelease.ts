import { type ConfigPlugin, withDangerousMod } from 'expo/config-plugins';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
  <uses-permission android:name="android.permission.SYSTEM_ALERT_WINDOW" tools:node="remove" />
</manifest>
`;

/**
 * Removes the network and overlay permissions from Android release builds. `android.blockedPermissions`
 * would also remove them from debug builds, which need them for Metro and the developer tools.
 */
const withOfflineRelease: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const releaseDirectory = join(modConfig.modRequest.platformProjectRoot, 'app/src/release');
      await mkdir(releaseDirectory, { recursive: true });
      await writeFile(join(releaseDirectory, 'AndroidManifest.xml'), RELEASE_MANIFEST);
      return modConfig;
    },
  ]);

export default withOfflineRelease;
