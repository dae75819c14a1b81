import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import * as v from 'valibot';

export const REPOSITORY_ROOT = resolve(__dirname, '../..');
export const MAIN_MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
export const APP_NAMES = {
  en: 'Benefits Guide',
  fr: 'Guide des prestations',
  es: 'Guía de prestaciones',
  ar: 'دليل الإعانات',
};

const PREBUILD_INPUTS = ['package.json', 'app.config.ts', 'assets', 'modules', 'plugins'];

const ExpoModulesSchema = v.object({
  modules: v.array(
    v.object({ packageName: v.string(), projects: v.array(v.object({ sourceDir: v.string() })) }),
  ),
});
const ReactNativeConfigSchema = v.object({
  dependencies: v.record(v.string(), v.object({ root: v.string() })),
});

export interface Project {
  /** Reads a generated file, with comments and the white space between XML tags removed. */
  readFile: (path: string) => string;
  /** Lists the Expo modules that Gradle would link, given the exclusions in settings.gradle. */
  listAndroidModules: () => string[];
  /** Reads the main manifest of each linked library. Only Gradle can merge them. */
  readLibraryManifests: () => string[];
  delete: () => void;
}

export function readCompactFile(path: string): string {
  return readFileSync(path, 'utf8')
    .replace(/<!--.*?-->/gs, '')
    .replace(/>\s+</g, '><');
}

/** Returns the first capture group of each match of the global `pattern`. */
export function listMatches(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].flatMap((match) => match[1] ?? []);
}

export function prebuildProject(assistedMode: 'on' | 'off'): Project {
  const directory = mkdtempSync(join(tmpdir(), 'native-config-'));

  function runExpoBinary(binaryPath: string, args: string[]): string {
    return execFileSync(process.execPath, [require.resolve(binaryPath), ...args], {
      cwd: directory,
      env: {
        ...process.env,
        ASSISTED_MODE: assistedMode,
        CI: '1',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
      },
      encoding: 'utf8',
      stdio: 'pipe',
    });
  }

  function readFile(path: string): string {
    return readCompactFile(join(directory, path));
  }

  function runAutolinking(command: string, args: string[] = []): unknown {
    return JSON.parse(
      runExpoBinary('expo/bin/autolinking', [command, '--platform', 'android', '--json', ...args]),
    );
  }

  function resolveExpoModules(): v.InferOutput<typeof ExpoModulesSchema>['modules'] {
    // An exclusion takes effect only when it precedes `useExpoModules()`.
    const exclusionPattern = /^expoAutolinking\.exclude = \['(.+)'\]\nexpoAutolinking\.useExpoModules\(\)$/gm;
    const excludedNames = listMatches(readFile('android/settings.gradle'), exclusionPattern);
    const args = excludedNames.flatMap((name) => ['--exclude', name]);
    return v.parse(ExpoModulesSchema, runAutolinking('resolve', args)).modules;
  }

  function readLibraryManifests(): string[] {
    const { dependencies } = v.parse(ReactNativeConfigSchema, runAutolinking('react-native-config'));
    const sourceDirectories = [
      ...resolveExpoModules().flatMap(({ projects }) => projects.map(({ sourceDir }) => sourceDir)),
      ...Object.values(dependencies).map(({ root }) => join(root, 'android')),
    ];
    return sourceDirectories
      .map((sourceDirectory) => join(sourceDirectory, 'src/main/AndroidManifest.xml'))
      .filter(existsSync)
      .map(readCompactFile);
  }

  for (const path of PREBUILD_INPUTS) {
    cpSync(join(REPOSITORY_ROOT, path), join(directory, path), { recursive: true });
  }
  symlinkSync(join(REPOSITORY_ROOT, 'node_modules'), join(directory, 'node_modules'), 'junction');
  runExpoBinary('expo/bin/cli', ['prebuild', '--no-install']);

  return {
    readFile,
    listAndroidModules: () => resolveExpoModules().map(({ packageName }) => packageName),
    readLibraryManifests,
    delete: () => rmSync(directory, { recursive: true }),
  };
}
