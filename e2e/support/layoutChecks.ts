import { expect, type Page } from '@playwright/test';
import { waitForStableLayout } from './scrolling';

const MIN_TARGET_SIZE = 48;

const CONTROL_SELECTOR =
  'a, button, input, textarea, [role=button], [role=link], [role=checkbox], [role=radio], [role=switch]';

/** Lists the texts and controls that cross a side of the screen, and the texts that are wider than their box. */
function listHorizontalOverflows(page: Page): Promise<string[]> {
  return page.locator(`[dir=auto], ${CONTROL_SELECTOR}`).evaluateAll((elements) =>
    elements
      .filter((element) => element.checkVisibility())
      // A native header truncates its title, and a swiped row is off the screen on purpose.
      .filter((element) => !element.matches('[aria-level], input'))
      .filter((element) => !element.closest('[style*="translateX("]:not([style*="translateX(0px)"])'))
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        return left < -1 || right > window.innerWidth + 1 || element.scrollWidth > element.clientWidth + 1;
      })
      .map((element) => element.ariaLabel ?? element.textContent),
  );
}

/** Lists the texts that extend beyond their control or are cut by their own box. */
function listClippedControlTexts(page: Page): Promise<string[]> {
  return page.locator(CONTROL_SELECTOR).evaluateAll((controls) =>
    controls
      .filter((control) => control.checkVisibility())
      .flatMap((control) => {
        const outer = control.getBoundingClientRect();
        return [...control.querySelectorAll('[dir=auto]')].filter((text) => {
          const inner = text.getBoundingClientRect();
          const excess = Math.max(
            outer.left - inner.left,
            inner.right - outer.right,
            outer.top - inner.top,
            inner.bottom - outer.bottom,
          );
          const isCut =
            getComputedStyle(text).overflowY !== 'visible' && text.scrollHeight > text.clientHeight + 1;
          return excess > 1 || isCut;
        });
      })
      .map((text) => text.textContent),
  );
}

function listSmallTargets(page: Page): Promise<string[]> {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls, minSize) =>
      controls
        .filter((control) => control.checkVisibility())
        .flatMap((control) => {
          const { width, height } = control.getBoundingClientRect();
          const isSmall = Math.round(Math.min(width, height)) < minSize;
          return isSmall ? [`${control.ariaLabel}: ${Math.round(width)}x${Math.round(height)}`] : [];
        }),
    MIN_TARGET_SIZE,
  );
}

/** The assertions are soft, so that one run reports every fault of a state. */
export async function expectValidLayout(page: Page): Promise<void> {
  await waitForStableLayout(page);
  expect.soft(await listHorizontalOverflows(page), 'horizontal overflows').toEqual([]);
  expect.soft(await listClippedControlTexts(page), 'clipped control texts').toEqual([]);
  expect.soft(await listSmallTargets(page), `touch targets under ${MIN_TARGET_SIZE} dp`).toEqual([]);
}
