import { SAMPLE_TEXTS } from '../../dev/scenarioData';
import type { AppDriver } from '../support/AppDriver';
import type { ScreenState } from './screenState';

/** Long enough to show the Delete button, and too short to delete. */
const SWIPE_DISTANCE = 130;

async function swipeFirstDate(app: AppDriver): Promise<void> {
  const { page, language, translator } = app;
  const row = app.getControl(SAMPLE_TEXTS[language].daycare);
  await row.hover();
  const { x, y } = await row.evaluate((element) => {
    const { left, top, width, height } = element.getBoundingClientRect();
    return { x: left + width / 2, y: top + height / 2 };
  });
  await page.mouse.down();
  await page.mouse.move(translator.direction === 'rtl' ? x + SWIPE_DISTANCE : x - SWIPE_DISTANCE, y, {
    steps: 10,
  });
  await page.mouse.up();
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
