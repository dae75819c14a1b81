import { SAMPLE_TEXTS } from '../../dev/scenarioData';
import type { AppDriver } from '../support/AppDriver';
import { waitForStableLayout } from '../support/scrolling';
import type { ScreenState } from './screenState';

/** Long enough to show the Delete button, and too short to delete. */
const SWIPE_DISTANCE = 130;
const SWIPE_STEP_COUNT = 10;

async function swipeFirstDate(app: AppDriver): Promise<void> {
  const { page, language, translator } = app;
  const row = app.getControl(SAMPLE_TEXTS[language].daycare);
  await row.scrollIntoViewIfNeeded();
  await waitForStableLayout(page);
  const { x, y } = await row.evaluate((element) => {
    const { left, top, width, height } = element.getBoundingClientRect();
    return { x: left + width / 2, y: top + height / 2 };
  });
  const stepDistance = ((translator.direction === 'rtl' ? 1 : -1) * SWIPE_DISTANCE) / SWIPE_STEP_COUNT;

  // A mouse drag ends in a click that opens the row, and Playwright's touch API has only taps.
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y }] });
  for (let step = 1; step <= SWIPE_STEP_COUNT; step += 1) {
    const touchPoints = [{ x: x + step * stepDistance, y }];
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await waitForStableLayout(page);
  await app.expectControl(app.t('dates.title'), 'heading');
}

export const DATE_LIST_STATES: ScreenState[] = [
  {
    name: 'dates-empty',
    scenario: 'empty',
    async runSteps(app, t) {
      await app.tap(t('dates.title'));
      await app.expectText(t('dates.emptyTitle'));
    },
  },
  {
    name: 'dates-grouped',
    scenario: 'passedDate',
    async runSteps(app, t) {
      await app.tap(t('dates.title'));
      await app.expectControl(t('dates.groups.passed'), 'heading');
    },
  },
  {
    name: 'dates-filter-no-match',
    scenario: 'typical',
    async runSteps(app, t) {
      await app.tap(t('dates.title'));
      await app.tap(t('dates.categories.ei'), 'radio');
      await app.expectText(t('dates.noMatchTitle'));
    },
  },
  {
    name: 'dates-swiped',
    scenario: 'typical',
    async runSteps(app, t) {
      await app.tap(t('dates.title'));
      await swipeFirstDate(app);
      await app.expectControl(t('common.delete'));
    },
  },
  {
    name: 'dates-undo',
    scenario: 'typical',
    async runSteps(app, t) {
      await app.tap(t('dates.title'));
      await swipeFirstDate(app);
      await app.tap(t('common.delete'));
      await app.expectControl(t('common.undo'));
    },
  },
  {
    name: 'dates-permission-denied',
    scenario: 'permissionDenied',
    async runSteps(app, t) {
      await app.tap(t('dates.title'));
      await app.expectText(t('reminders.denied'));
    },
  },
];
