import { openGuides } from '../support/steps';
import type { ScreenState } from './screenState';

// The splash screen is native, so the preview has no state for it.
export const STARTUP_STATES: ScreenState[] = [
  {
    name: 'welcome',
    scenario: 'fresh',
    runSteps: (app, t) => app.expectControl(t('common.continue')),
  },
  {
    name: 'first-disclaimer',
    scenario: 'fresh',
    async runSteps(app, t) {
      await app.tap(t('common.continue'));
      await app.expectControl(t('disclaimer.accept'));
    },
  },
  {
    name: 'load-failed',
    scenario: 'loadFailed',
    runSteps: (app, t) => app.expectText(t('startup.failed.title')),
  },
  {
    name: 'load-failed-again',
    scenario: 'loadFailed',
    async runSteps(app, t) {
      await app.tap(t('common.tryAgain'));
      await app.expectText(t('startup.failed.stillFailing'));
    },
  },
  {
    name: 'load-failed-start-over',
    scenario: 'loadFailed',
    async runSteps(app, t) {
      await app.tap(t('common.tryAgain'));
      await app.tap(t('startup.startOver'));
      await app.expectText(t('deleteAll.heading'));
    },
  },
  {
    name: 'newer-format',
    scenario: 'newerFormat',
    runSteps: (app, t) => app.expectText(t('startup.newerFormat.title')),
  },
  {
    name: 'unexpected-error',
    scenario: 'unexpectedError',
    expectedConsoleError: /failed on demand/,
    runSteps: (app, t) => app.expectText(t('startup.errorTitle')),
  },
  {
    name: 'invalid-catalog',
    scenario: 'invalidCatalog',
    async runSteps(app, t) {
      await openGuides(app);
      await app.expectText(t('catalog.invalidTitle'));
    },
  },
  {
    name: 'locked',
    scenario: 'locked',
    runSteps: (app, t) => app.expectText(t('lock.message')),
  },
  {
    name: 'unlock-cancelled',
    scenario: 'unlockCancelled',
    runSteps: (app, t) => app.expectText(t('lock.cancelled')),
  },
];
