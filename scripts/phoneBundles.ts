import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import * as v from 'valibot';

const OUTPUT_DIRECTORY = '.cache/bundles';

/** Half of Integreat 2026.11.1, the closest peer, whose Android bytecode is 10.78 MB with no content. */
export const MAX_ANDROID_BYTE_COUNT = 5_300_000;

export type PhonePlatform = 'android' | 'ios';

export interface PhoneBundle {
  byteCount: number;
  /** Relative to the repository root, with a leading slash. */
  sourcePaths: string[];
}

export function runExpo(args: string[]): void {
  execFileSync(process.execPath, ['scripts/expo.mjs', ...args], { stdio: ['ignore', 'ignore', 'inherit'] });
}

/** Exports the Hermes bytecode of `platforms`. With source maps, debug information stays out of it, as in a release. */
export function exportPhoneBundles(platforms: PhonePlatform[]): void {
  runExpo([
    'export',
    ...platforms.flatMap((platform) => ['--platform', platform]),
    '--source-maps',
    '--output-dir',
    OUTPUT_DIRECTORY,
  ]);
}

export function readPhoneBundle(platform: PhonePlatform): PhoneBundle {
  const directory = join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const fileName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  if (!fileName) throw new Error(`${directory} has no .hbc file`);
  const filePath = join(directory, fileName);
  const sourceMap = v.parse(
    v.object({ sources: v.array(v.string()) }),
    JSON.parse(readFileSync(`${filePath}.map`, 'utf8')),
  );
  return { byteCount: statSync(filePath).size, sourcePaths: sourceMap.sources };
}
