import { getEntry } from '../../src/catalog/lookup';
import { catalog, getChecklistStep } from '../support/catalog';
import { openChecklist } from '../support/steps';
import type { ScreenState } from './screenState';

export const HOME_STATES: ScreenState[] = [
  {
    name: 'home-nothing-tracked',
    scenario: 'empty',
    runSteps: (app, t) => app.expectText(t('home.invitationTitle')),
  },
  {
    name: 'home-dates-only',
    scenario: 'datesOnly',
    runSteps: (app, t) => app.expectText(t('home.nextDate')),
  },
  {
    name: 'home-report-upcoming',
    scenario: 'typical',
    runSteps: (app, t) => app.expectControl(t('reports.nextReport')),
  },
  {
    name: 'home-report-due-today',
    scenario: 'reportDueToday',
    runSteps: (app, t) => app.expectText(t('relative.today')),
  },
  {
    name: 'home-report-still-to-send',
    scenario: 'reportStillToSend',
    runSteps: (app, t) => app.expectText(t('reports.stillToSend')),
  },
  {
    name: 'home-report-unconfirmed',
    scenario: 'reportUnconfirmed',
    runSteps: (app, t) => app.expectText(t('reports.unconfirmed')),
  },
  {
    name: 'home-passed-date',
    scenario: 'passedDate',
    runSteps: (app, t) => app.expectText(t('dates.statuses.passed')),
  },
  {
    name: 'home-checklist-in-progress',
    scenario: 'typical',
    async runSteps(app) {
      await openChecklist(app, 'arriving');
      await app.tap(getChecklistStep('arriving', 'sin').title[app.language], 'checkbox');
      await app.goBack();
      await app.goBack();
      await app.expectText(getEntry(catalog.checklists, 'arriving').title[app.language]);
    },
  },
  {
    name: 'home-placeholder-ad',
    scenario: 'typical',
    ad: 'on',
    runSteps: (app) => app.expectText('Placeholder ad'),
  },
  {
    name: 'home-hibernation-notice',
    scenario: 'hibernationNotice',
    runSteps: (app, t) => app.expectText(t('hibernation.title')),
  },
  {
    name: 'home-scheduling-failed',
    scenario: 'schedulingFailed',
    runSteps: (app, t) => app.expectText(t('reminders.syncFailed')),
  },
  {
    name: 'home-permission-not-requested',
    scenario: 'permissionNotRequested',
    runSteps: (app, t) => app.expectText(t('reminders.notRequested')),
  },
  {
    name: 'home-device-lock-removed',
    scenario: 'deviceLockRemoved',
    runSteps: (app, t) => app.expectText(t('lock.deviceLockRemoved')),
  },
];
