import { getEntry, listSteps } from '../../src/catalog/lookup';
import { catalog } from '../support/catalog';
import { openChecklist } from '../support/steps';
import type { ScreenState } from './screenState';

const CHECKLIST = getEntry(catalog.checklists, 'arriving');
const STEPS = listSteps(CHECKLIST);

export const CHECKLIST_STATES: ScreenState[] = [
  {
    name: 'checklists-list',
    scenario: 'empty',
    async runSteps(app, t) {
      await app.tap(t('checklists.title'));
      await app.expectText(t('checklists.introduction'));
    },
  },
  {
    name: 'checklist-not-started',
    scenario: 'empty',
    async runSteps(app, t) {
      await openChecklist(app, CHECKLIST.id);
      await app.expectText(t('checklists.progress', { completedCount: 0, totalCount: STEPS.length }));
    },
  },
  {
    name: 'checklist-step-open',
    scenario: 'empty',
    async runSteps(app, t) {
      await openChecklist(app, CHECKLIST.id);
      await app.tap(getEntry(STEPS, 'work-permit').title[app.language]);
      await app.expectControl(t('dates.addToMyDates'));
    },
  },
  {
    name: 'checklist-complete',
    scenario: 'empty',
    async runSteps(app, t) {
      await openChecklist(app, CHECKLIST.id);
      for (const { title } of STEPS) await app.tap(title[app.language], 'checkbox');
      await app.expectText(t('checklists.complete'));
    },
  },
];
