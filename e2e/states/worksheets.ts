import { WORK_QUESTION_PAGE } from '../../test/fakes/scriptedPages';
import { type AppDriver, TODAY } from '../support/AppDriver';
import { answerQuestion, openHubRow, visitReportingPage } from '../support/steps';
import type { ScreenState } from './screenState';

function formatCurrentPeriod({ translator }: AppDriver): string {
  return translator.formatPeriod({ periodStart: '2027-01-03', periodEnd: '2027-01-16' }, TODAY);
}

async function openCurrentWorksheet(app: AppDriver): Promise<void> {
  await openHubRow(app, app.t('worksheets.title'));
  await app.tap(formatCurrentPeriod(app));
}

export const WORKSHEET_STATES: ScreenState[] = [
  {
    name: 'worksheets-empty',
    scenario: 'empty',
    async runSteps(app, t) {
      await openHubRow(app, t('worksheets.title'));
      await app.expectText(t('worksheets.emptyTitle'));
    },
  },
  {
    name: 'worksheets-current-and-past',
    scenario: 'typical',
    async runSteps(app, t) {
      await openHubRow(app, t('worksheets.title'));
      await app.expectControl(t('worksheets.current'), 'heading');
      await app.expectControl(t('worksheets.past'), 'heading');
    },
  },
  {
    name: 'worksheet-new',
    scenario: 'empty',
    async runSteps(app, t) {
      await openHubRow(app, t('worksheets.title'));
      await app.tap(t('worksheets.new'));
      await app.expectText(t('worksheets.periodHint'));
    },
  },
  {
    name: 'worksheet-period-error',
    scenario: 'typical',
    async runSteps(app, t) {
      await openHubRow(app, t('worksheets.title'));
      await app.tap(t('worksheets.new'));
      await app.pickDate(t('worksheets.periodEnd'), '2026-12-01');
      await app.expectText(t('worksheets.periodErrors.reversed'));
    },
  },
  {
    name: 'worksheet-overlap-warning',
    scenario: 'typical',
    async runSteps(app, t) {
      await openHubRow(app, t('worksheets.title'));
      await app.tap(t('worksheets.new'));
      await app.pickDate(t('worksheets.periodStart'), '2027-01-10');
      await app.expectText(t('worksheets.overlap', { period: formatCurrentPeriod(app) }));
    },
  },
  {
    name: 'worksheet-editor',
    scenario: 'typical',
    async runSteps(app, t) {
      await openCurrentWorksheet(app);
      await app.expectControl(t('worksheets.employerPhone'), 'textbox');
    },
  },
  {
    name: 'worksheet-highlighted-question',
    scenario: 'assistedOn',
    async runSteps(app, t) {
      await openCurrentWorksheet(app);
      await visitReportingPage(app, WORK_QUESTION_PAGE);
      await app.expectText(t('worksheets.highlighted'));
    },
  },
  {
    name: 'worksheet-forbidden-number',
    scenario: 'typical',
    async runSteps(app, t) {
      await openCurrentWorksheet(app);
      await app.fillField(t('notes.label'), '046 454 286');
      await app.expectText(t('fieldErrors.forbiddenNumber'));
    },
  },
  {
    name: 'worksheet-note-unavailable',
    scenario: 'noteKeyLost',
    async runSteps(app, t) {
      await openCurrentWorksheet(app);
      await app.expectText(t('notes.unavailableHint'));
    },
  },
  {
    name: 'worksheet-not-saved',
    scenario: 'saveFailed',
    async runSteps(app, t) {
      await openCurrentWorksheet(app);
      await answerQuestion(app, 'address-or-bank', 'yes');
      await app.expectText(t('saving.failedMessage'));
    },
  },
  {
    name: 'worksheet-review',
    scenario: 'typical',
    async runSteps(app, t) {
      await openCurrentWorksheet(app);
      await app.tap(t('worksheets.review'));
      await app.expectControl(t('worksheets.markFinished'), 'switch');
    },
  },
  {
    name: 'worksheet-delete-confirmation',
    scenario: 'typical',
    async runSteps(app, t) {
      await openCurrentWorksheet(app);
      await app.tap(t('common.delete'));
      await app.expectText(t('worksheets.deleteMessage'));
    },
  },
];
