import { expect } from '@playwright/test';
import { getEntry } from '../../src/catalog/lookup';
import type { AppDriver } from '../support/AppDriver';
import { catalog } from '../support/catalog';
import { openGuides, openService, tapFirstPhoneNumber } from '../support/steps';
import type { ScreenState } from './screenState';

const UNMATCHED_QUERY = 'zzqqxx';
const RAMQ_NUMBER = getEntry(catalog.phones, 'ramq').number;
const TERM = getEntry(catalog.glossary, 'avis-de-cotisation');

async function openGlossary(app: AppDriver): Promise<void> {
  await openGuides(app);
  await app.tap(app.t('glossary.title'));
}

export const SEARCH_STATES: ScreenState[] = [
  {
    name: 'search-before-typing',
    scenario: 'empty',
    async runSteps(app, t) {
      await app.tap(t('search.everything'));
      await app.expectText(t('search.examplesHeading'));
    },
  },
  {
    name: 'search-results',
    scenario: 'empty',
    async runSteps(app, t) {
      await app.tap(t('search.everything'));
      await app.tap(t('search.examples.job'));
      await app.expectControl(t('search.clear'));
      await app.expectText(getEntry(catalog.guides, 'losing-a-job').title[app.language]);
    },
  },
  {
    name: 'search-no-results',
    scenario: 'empty',
    async runSteps(app, t) {
      await app.tap(t('search.everything'));
      await app.search(UNMATCHED_QUERY);
      await app.expectText(t('search.noResultsTitle'));
    },
  },
  {
    name: 'services-list',
    scenario: 'empty',
    async runSteps(app, t) {
      await app.tap(t('services.title'));
      await app.expectControl(t('services.lifeEvents'), 'group');
    },
  },
  {
    name: 'services-saved',
    scenario: 'typical',
    async runSteps(app, t) {
      await app.tap(t('services.title'));
      await app.expectText(t('saved.heading'));
    },
  },
  {
    name: 'services-results',
    scenario: 'empty',
    async runSteps(app, t) {
      await app.tap(t('services.title'));
      await app.search('RAMQ');
      await expect(app.page.getByRole('button', { name: 'RAMQ' }).first()).toBeVisible();
    },
  },
  {
    name: 'services-no-results',
    scenario: 'empty',
    async runSteps(app, t) {
      await app.tap(t('services.title'));
      await app.search(UNMATCHED_QUERY);
      await app.expectText(t('search.noResultsTitle'));
    },
  },
  {
    name: 'services-hidden-matches',
    scenario: 'empty',
    async runSteps(app, t) {
      await app.tap(t('services.title'));
      await app.tap(getEntry(catalog.lifeEvents, 'moving').name[app.language], 'checkbox');
      await app.search('RAMQ');
      await app.expectText(t('services.showAllMatches'));
    },
  },
  {
    name: 'service-with-phone',
    scenario: 'empty',
    async runSteps(app, t) {
      await openService(app, 'ramq-registration');
      await app.expectControl(t('phones.copy', { number: RAMQ_NUMBER }));
    },
  },
  {
    name: 'service-without-phone',
    scenario: 'empty',
    async runSteps(app, t) {
      await openService(app, 'family-allowance');
      await app.expectText(t('services.noPhoneTitle'));
    },
  },
  {
    name: 'service-number-copied',
    scenario: 'empty',
    async runSteps(app, t) {
      await openService(app, 'ramq-registration');
      await app.tap(t('phones.copy', { number: RAMQ_NUMBER }));
      await app.expectText(t('common.copied'));
    },
  },
  {
    name: 'service-no-dialer',
    scenario: 'noBrowser',
    async runSteps(app, t) {
      await openService(app, 'ramq-registration');
      await tapFirstPhoneNumber(app);
      await app.expectText(t('links.noDialer'));
    },
  },
  {
    name: 'glossary-list',
    scenario: 'empty',
    async runSteps(app, t) {
      await openGlossary(app);
      await app.expectText(t('glossary.introduction'));
    },
  },
  {
    name: 'glossary-results',
    scenario: 'empty',
    async runSteps(app) {
      await openGlossary(app);
      await app.search('cotisation');
      await app.expectText(TERM.name.fr);
    },
  },
  {
    name: 'glossary-no-results',
    scenario: 'empty',
    async runSteps(app, t) {
      await openGlossary(app);
      await app.search(UNMATCHED_QUERY);
      await app.expectText(t('search.noResultsTitle'));
    },
  },
  {
    name: 'glossary-term',
    scenario: 'empty',
    async runSteps(app, t) {
      await openGlossary(app);
      await app.search(TERM.name.fr);
      await app.tapLocator(app.getText(TERM.name.fr));
      await app.expectText(t('glossary.englishName'));
    },
  },
];
