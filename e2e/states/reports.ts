import { openHubRow } from '../support/steps';
import type { ScreenState } from './screenState';

const REMINDER_OPTIONS = ['remindDayBeforeReport', 'remindOnReportDay', 'remindAfterReportDay'] as const;

export const REPORT_STATES: ScreenState[] = [
  {
    name: 'hub-no-date',
    scenario: 'empty',
    async runSteps(app, t) {
      await app.tap(t('reports.hubTitle'));
      await app.expectText(t('reports.invitationTitle'));
    },
  },
  {
    name: 'hub-report-upcoming',
    scenario: 'typical',
    async runSteps(app, t) {
      await app.tap(t('reports.hubTitle'));
      await app.expectControl(t('reports.editDate'));
    },
  },
  {
    name: 'hub-report-due-today',
    scenario: 'reportDueToday',
    async runSteps(app, t) {
      await app.tap(t('reports.hubTitle'));
      await app.expectText(t('relative.today'));
    },
  },
  {
    name: 'hub-report-still-to-send',
    scenario: 'reportStillToSend',
    async runSteps(app, t) {
      await app.tap(t('reports.hubTitle'));
      await app.expectText(t('reports.stillToSend'));
    },
  },
  {
    name: 'hub-report-unconfirmed',
    scenario: 'reportUnconfirmed',
    async runSteps(app, t) {
      await app.tap(t('reports.hubTitle'));
      await app.expectText(t('reports.checkDate'));
    },
  },
  {
    name: 'hub-just-sent',
    scenario: 'reportDueToday',
    async runSteps(app, t) {
      await app.tap(t('reports.hubTitle'));
      await app.tap(t('reports.markSent'));
      await app.expectControl(t('common.undo'));
    },
  },
  {
    name: 'hub-another-report-waiting',
    scenario: 'reportsMissed',
    async runSteps(app, t) {
      await app.tap(t('reports.hubTitle'));
      await app.tap(t('reports.markSent'));
      await app.expectText(t('reports.anotherMayWait'));
    },
  },
  {
    name: 'hub-permission-denied',
    scenario: 'permissionDenied',
    async runSteps(app, t) {
      await app.tap(t('reports.hubTitle'));
      await app.expectText(t('reminders.denied'));
    },
  },
  {
    name: 'hub-channel-blocked',
    scenario: 'channelBlocked',
    async runSteps(app, t) {
      await app.tap(t('reports.hubTitle'));
      await app.expectText(t('reminders.channelBlocked'));
    },
  },
  {
    name: 'report-date-new',
    scenario: 'empty',
    async runSteps(app, t) {
      await app.tap(t('reports.setDate'));
      await app.expectText(t('reports.dateTitle'));
    },
  },
  {
    name: 'report-date-required',
    scenario: 'empty',
    async runSteps(app, t) {
      await app.tap(t('reports.setDate'));
      await app.tap(t('common.save'));
      await app.expectText(t('fieldErrors.dateRequired'));
    },
  },
  {
    name: 'report-date-past',
    scenario: 'typical',
    async runSteps(app, t) {
      await openHubRow(app, t('reports.editDate'));
      await app.pickDate(t('reports.dateLabel'), '2027-01-03');
      await app.expectText(t('reports.pastDate'));
    },
  },
  {
    name: 'report-reminders',
    scenario: 'typical',
    async runSteps(app, t) {
      await openHubRow(app, t('reports.remindersTitle'));
      await app.expectControl(t('reports.comingUp'), 'heading');
    },
  },
  {
    name: 'report-reminders-no-date',
    scenario: 'empty',
    async runSteps(app, t) {
      await openHubRow(app, t('reports.remindersTitle'));
      await app.expectText(t('reports.remindersNeedDate'));
    },
  },
  {
    name: 'report-reminders-all-off',
    scenario: 'typical',
    async runSteps(app, t) {
      await openHubRow(app, t('reports.remindersTitle'));
      for (const option of REMINDER_OPTIONS)
        await app.getControl(t(`reports.options.${option}.title`), 'switch').uncheck();
      await app.expectText(t('reports.remindersAllOff'));
    },
  },
  {
    name: 'report-reminders-permission-denied',
    scenario: 'permissionDenied',
    async runSteps(app, t) {
      await openHubRow(app, t('reports.remindersTitle'));
      await app.expectText(t('reminders.denied'));
    },
  },
  {
    name: 'report-reminders-channel-blocked',
    scenario: 'channelBlocked',
    async runSteps(app, t) {
      await openHubRow(app, t('reports.remindersTitle'));
      await app.expectText(t('reminders.channelBlocked'));
    },
  },
  {
    name: 'reminder-time-sheet',
    scenario: 'typical',
    async runSteps(app, t) {
      await openHubRow(app, t('reports.remindersTitle'));
      await app.tap(t('reminders.hour'));
      await app.expectText(t('reminders.hourHint'));
    },
  },
];
