import type { Page } from '@playwright/test';

/** Resolves once deferred rendering and animations have left the DOM unchanged for three frames. */
export async function waitForStableLayout(page: Page): Promise<void> {
  await page.evaluate(async () => {
    let stableFrameCount = 0;
    const observer = new MutationObserver(() => (stableFrameCount = 0));
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    await document.fonts.ready;
    // React renders deferred content in tasks that change no DOM until the last one.
    let isIdle = false;
    requestIdleCallback(() => (isIdle = true));
    while (!isIdle || stableFrameCount < 3) {
      await new Promise(requestAnimationFrame);
      stableFrameCount += 1;
    }
    observer.disconnect();
  });
}

/** Scrolls the screen down by one viewport. */
export async function scrollDown(page: Page): Promise<void> {
  await page.evaluate(() => {
    const scrollView = [...document.querySelectorAll('div')].find(
      (element) =>
        element.checkVisibility() &&
        element.scrollHeight - element.clientHeight - element.scrollTop > 1 &&
        getComputedStyle(element).overflowY === 'auto',
    );
    scrollView?.scrollBy(0, scrollView.clientHeight);
  });
  await waitForStableLayout(page);
}

/** Returns the height in dp of the content that does not fit in the foremost screen, sheet or dialog. */
export function measureHiddenHeight(page: Page): Promise<number> {
  return page.evaluate(() => {
    const root = document.querySelector('.scrim') ?? document;
    const hiddenHeights = [...root.querySelectorAll('div')]
      .filter((element) => element.checkVisibility() && getComputedStyle(element).overflowY === 'auto')
      .map((element) => element.scrollHeight - element.clientHeight);
    return Math.max(0, ...hiddenHeights);
  });
}
