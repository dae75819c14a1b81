import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { testEachState } from './states';
import { expectValidLayout } from './support/layoutChecks';

const WCAG_22_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

async function listAxeViolations(page: Page): Promise<string[]> {
  // The default mode opens a second page to merge the results of frames, and the preview has no frame.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .withTags(WCAG_22_AA_TAGS)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
  );
}

testEachState(async ({ page }) => {
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await expectValidLayout(page);
    expect.soft(await listAxeViolations(page), `axe violations in the ${colorScheme} theme`).toEqual([]);
  }
});
