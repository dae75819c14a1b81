import { createConfirmationPage } from '../../test/fakes/scriptedPages';
import { openHubRow, visitReportingPage } from '../support/steps';
import type { ScreenState } from './screenState';

export const ASSISTED_MODE_STATES: ScreenState[] = [
  {
    name: 'assisted-consent',
    scenario: 'typical',
    async runSteps(app, t) {
      await openHubRow(app, t('assisted.title'));
      await app.expectText(t('assisted.headings.off'));
    },
  },
  {
    name: 'assisted-declined',
    scenario: 'typical',
    async runSteps(app, t) {
      await openHubRow(app, t('assisted.title'));
      await app.tap(t('assisted.decline'));
      await app.expectText(t('assisted.declined'));
    },
  },
  {
    name: 'assisted-waiting',
    scenario: 'typical',
    async runSteps(app, t) {
      await openHubRow(app, t('assisted.title'));
      await app.tap(t('assisted.accept'));
      await app.expectText(t('assisted.headings.waiting'));
    },
  },
  {
    name: 'assisted-on',
    scenario: 'assistedOn',
    async runSteps(app, t) {
      await openHubRow(app, t('assisted.title'));
      await app.expectText(t('assisted.headings.on'));
    },
  },
  {
    name: 'assisted-revoked',
    scenario: 'assistedRevoked',
    async runSteps(app, t) {
      await openHubRow(app, t('assisted.title'));
      await app.expectText(t('assisted.revoked'));
    },
  },
  {
    name: 'assisted-unsupported-browser',
    scenario: 'assistedUnsupportedBrowser',
    async runSteps(app, t) {
      await openHubRow(app, t('assisted.title'));
      await app.expectText(t('assisted.unsupportedBrowser'));
    },
  },
  {
    name: 'assisted-ios',
    scenario: 'typical',
    platform: 'ios',
    async runSteps(app, t) {
      await openHubRow(app, t('assisted.title'));
      await app.expectText(t('assisted.unavailable.ios'));
    },
  },
  {
    name: 'assisted-omitted',
    scenario: 'assistedOmitted',
    async runSteps(app, t) {
      await openHubRow(app, t('assisted.title'));
      await app.expectText(t('assisted.unavailable.android'));
    },
  },
  {
    name: 'assisted-detected-date',
    scenario: 'assistedOn',
    async runSteps(app, t) {
      await app.expectControl(t('reports.nextReport'));
      await visitReportingPage(app, createConfirmationPage('2027-01-31'));
      await app.expectText(t('assisted.detectedTitle'));
    },
  },
];
