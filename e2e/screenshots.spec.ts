import type { Page } from '@playwright/test';
import { join } from 'node:path';
import { testEachState } from './states';
import { test } from './support/fixtures';
import { measureHiddenHeight, waitForStableLayout } from './support/scrolling';

const OUTPUT_DIRECTORY = join(__dirname, '../screenshots');

/** Only the catalog's longest lists are taller. */
const MAX_CAPTURE_HEIGHT = 20_000;

const VARIANTS = {
  'en-light': { language: 'en', colorScheme: 'light' },
  'fr-dark': { language: 'fr', colorScheme: 'dark' },
  'ar-light': { language: 'ar', colorScheme: 'light' },
  'es-large': { language: 'es', colorScheme: 'light', viewport: { width: 320, height: 720 }, textScale: 2 },
} as const;

/** A virtualized list only estimates its height until its rows render, so this takes several passes. */
async function growViewportToContent(page: Page): Promise<void> {
  const viewport = await page.evaluate(() => ({ width: window.innerWidth, height: window.innerHeight }));
  while (viewport.height < MAX_CAPTURE_HEIGHT) {
    const hiddenHeight = await measureHiddenHeight(page);
    if (hiddenHeight === 0) return;
    viewport.height = Math.min(viewport.height + hiddenHeight, MAX_CAPTURE_HEIGHT);
    await page.setViewportSize(viewport);
    await waitForStableLayout(page);
  }
}

for (const [variantName, options] of Object.entries(VARIANTS)) {
  test.describe(variantName, () => {
    test.use(options);

    testEachState(async ({ page }, stateName) => {
      const basePath = join(OUTPUT_DIRECTORY, variantName, stateName);
      await waitForStableLayout(page);
      await page.screenshot({ path: `${basePath}.png` });
      if ((await measureHiddenHeight(page)) === 0) return;
      await growViewportToContent(page);
      await page.screenshot({ path: `${basePath}-full.png`, scale: 'css' });
    });
  });
}
