import { defineConfig, type PlaywrightTestProject } from '@playwright/test';
import type { PreviewTestOptions } from './e2e/support/fixtures';
import { getChromiumLaunchOptions } from './scripts/chromium';

type Variant = PlaywrightTestProject<PreviewTestOptions>['use'];

const LARGE_TEXT: Variant = { viewport: { width: 320, height: 720 }, textScale: 2 };

function createLayoutProject(name: string, use: Variant): PlaywrightTestProject<PreviewTestOptions> {
  return { name: `e2e-${name}`, testMatch: 'layout.spec.ts', use };
}

export default defineConfig<PreviewTestOptions>({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  retries: 0,
  forbidOnly: Boolean(process.env.CI),
  timeout: 60_000,
  expect: { timeout: 10_000 },
  reporter: 'dot',
  use: {
    launchOptions: getChromiumLaunchOptions(),
    viewport: { width: 390, height: 844 },
    timezoneId: 'America/Toronto',
    actionTimeout: 10_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e-journeys', testDir: 'e2e/journeys' },
    { name: 'e2e-accessibility', testMatch: 'accessibility.spec.ts' },
    createLayoutProject('ar', { language: 'ar' }),
    createLayoutProject('fr-large', { ...LARGE_TEXT, language: 'fr' }),
    createLayoutProject('es-large', { ...LARGE_TEXT, language: 'es' }),
    createLayoutProject('ar-large', { ...LARGE_TEXT, language: 'ar' }),
    { name: 'screenshots', testMatch: 'screenshots.spec.ts', use: { deviceScaleFactor: 2 } },
  ],
});
