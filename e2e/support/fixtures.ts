import { test as base, type BrowserContext, expect } from '@playwright/test';
import { join } from 'node:path';
import { startStaticServer } from '../../scripts/staticServer';
import { AppDriver, type DeviceSettings } from './AppDriver';

const PREVIEW_DIRECTORY = process.env.PREVIEW_DIRECTORY ?? join(__dirname, '../../dev/dist');

export type PreviewTestOptions = DeviceSettings;

interface TestFixtures {
  /** A pattern for the console errors that the test provokes on purpose. */
  expectedConsoleError: RegExp | undefined;
  /** Makes the test fail on a console error in `context`, or on a request to any other origin. */
  monitorContext: (context: BrowserContext) => Promise<void>;
  app: AppDriver;
  /** The app on a second phone, which shares no storage with `app`. */
  secondApp: AppDriver;
}

export const test = base.extend<PreviewTestOptions & TestFixtures, { previewUrl: string }>({
  language: ['en', { option: true }],
  textScale: [1, { option: true }],
  expectedConsoleError: [undefined, { option: true }],

  previewUrl: [
    // Playwright reads a fixture's dependencies from its destructuring pattern.
    // eslint-disable-next-line no-empty-pattern
    async ({}, provide) => {
      const server = await startStaticServer(PREVIEW_DIRECTORY);
      await provide(server.url);
      await server.close();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ previewUrl }, provide) => provide(previewUrl),

  monitorContext: async ({ previewUrl, expectedConsoleError }, provide) => {
    const externalUrls: string[] = [];
    const consoleErrors: string[] = [];
    await provide(async (context) => {
      context.on('console', (message) => message.type() === 'error' && consoleErrors.push(message.text()));
      context.on('weberror', (webError) => consoleErrors.push(webError.error().message));
      await context.route(
        (url) => url.origin !== previewUrl,
        (route) => {
          externalUrls.push(route.request().url());
          return route.abort();
        },
      );
    });
    const unexpectedErrors = consoleErrors.filter((message) => !expectedConsoleError?.test(message));
    expect.soft(externalUrls, 'requests to another origin').toEqual([]);
    expect.soft(unexpectedErrors, 'console errors').toEqual([]);
  },

  context: async ({ context, monitorContext }, provide) => {
    await monitorContext(context);
    await provide(context);
  },

  app: ({ page, language, textScale }, provide) => provide(new AppDriver(page, { language, textScale })),

  secondApp: async ({ browser, monitorContext, language, textScale }, provide) => {
    const context = await browser.newContext();
    await monitorContext(context);
    await provide(new AppDriver(await context.newPage(), { language, textScale }));
    await context.close();
  },
});
