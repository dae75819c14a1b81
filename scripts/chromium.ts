import type { LaunchOptions } from '@playwright/test';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser'];

function findChromium(): string {
  const pathDirectories: string[] = (process.env.PATH ?? '').split(delimiter);
  const executablePath =
    process.env.CHROMIUM_PATH ??
    pathDirectories
      .flatMap((directory) => EXECUTABLE_NAMES.map((name) => join(directory, name)))
      .find(existsSync);
  if (!executablePath) throw new Error('chromium is not on PATH and CHROMIUM_PATH is not set');
  return executablePath;
}

/** Returns the options that launch the installed Chromium. Playwright already disables its background networking. */
export function getChromiumLaunchOptions(): LaunchOptions {
  return { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] };
}
