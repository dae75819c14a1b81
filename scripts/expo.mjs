// Runs the Expo CLI without its network requests: version checks, telemetry and a DevTools download.
import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';

const cliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

process.exitCode =
  spawnSync(process.execPath, [cliPath, ...process.argv.slice(2)], { env, stdio: 'inherit' }).status ?? 1;
