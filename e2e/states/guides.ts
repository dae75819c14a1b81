import { getEntry } from '../../src/catalog/lookup';
import type { AppDriver } from '../support/AppDriver';
import { catalog } from '../support/catalog';
import { openGuide, openGuides } from '../support/steps';
import type { ScreenState } from './screenState';

const SAVED_GUIDE_ID = 'permit-expiring';

function getChangesOftenMessage({ t, translator }: AppDriver, guideId: string): string {
  const asOf = getEntry(catalog.guides, guideId).sections.find(({ changesOften }) => changesOften)
    ?.changesOften?.asOf;
  return asOf
    ? t('sources.changesOftenAsOf', { date: translator.formatPartialDate(asOf) })
    : t('sources.changesOften');
}

export const GUIDE_STATES: ScreenState[] = [
  {
    name: 'guides-list',
    scenario: 'empty',
    async runSteps(app, t) {
      await openGuides(app);
      await app.expectText(t('glossary.summary'));
    },
  },
  {
    name: 'guides-saved',
    scenario: 'typical',
    async runSteps(app, t) {
      await openGuides(app);
      await app.expectText(t('saved.heading'));
    },
  },
  {
    name: 'guide',
    scenario: 'typical',
    async runSteps(app, t) {
      await openGuide(app, SAVED_GUIDE_ID);
      await app.expectControl(t('saved.remove'));
    },
  },
  {
    name: 'guide-just-saved',
    scenario: 'empty',
    async runSteps(app, t) {
      await openGuide(app, 'canada-child-benefit');
      await app.tap(t('saved.add'));
      await app.expectText(t('saved.added'));
    },
  },
  {
    name: 'guide-french-only-source',
    scenario: 'empty',
    async runSteps(app, t) {
      await openGuide(app, 'peq');
      await app.expectText(t(app.language === 'fr' ? 'sources.openPage' : 'sources.frenchOnly'));
    },
  },
  {
    name: 'guide-changes-often',
    scenario: 'empty',
    async runSteps(app) {
      await openGuide(app, 'canada-child-benefit');
      await app.expectText(getChangesOftenMessage(app, 'canada-child-benefit'));
    },
  },
  {
    name: 'guide-not-yet-checked',
    scenario: 'empty',
    async runSteps(app, t) {
      await openGuide(app, 'peq');
      await app.expectText(t('sources.verification.none'));
    },
  },
  {
    name: 'guide-reading-aloud',
    scenario: 'typical',
    async runSteps(app, t) {
      await openGuide(app, SAVED_GUIDE_ID);
      await app.tap(t('readAloud.start'));
      await app.expectControl(t('readAloud.stop'));
      await app.page.evaluate(() => window.preview.device.speech.finishUtterance());
      await app.expectText(t('readAloud.reading'));
    },
  },
  {
    name: 'guide-no-voice',
    scenario: 'noVoice',
    async runSteps(app, t) {
      await openGuide(app, SAVED_GUIDE_ID);
      await app.tap(t('readAloud.start'));
      await app.expectText(t('readAloud.noVoice'));
    },
  },
  {
    name: 'guide-offline',
    scenario: 'offline',
    async runSteps(app, t) {
      await openGuide(app, SAVED_GUIDE_ID);
      await app.tap(t('sources.openPage'), 'link');
      await app.expectText(t('links.offline'));
    },
  },
  {
    name: 'guide-no-browser',
    scenario: 'noBrowser',
    async runSteps(app, t) {
      await openGuide(app, SAVED_GUIDE_ID);
      await app.tap(t('sources.openPage'), 'link');
      await app.expectText(t('links.noBrowser'));
    },
  },
];
