import { SAMPLE_TEXTS } from '../../dev/scenarioData';
import { MAX_OFFSET_DAYS } from '../../src/domain/trackedDate';
import { openTemplate, saveDate } from '../support/steps';
import type { ScreenState } from './screenState';

export const DATE_EDITOR_STATES: ScreenState[] = [
  {
    name: 'date-new',
    scenario: 'empty',
    async runSteps(app, t) {
      await app.tap(t('dates.add'));
      await app.expectControl(t('dates.startFrom'), 'group');
    },
  },
  {
    name: 'date-from-template',
    scenario: 'empty',
    async runSteps(app, t) {
      await openTemplate(app, 'work-permit');
      await app.pickDate(t('dates.fields.date'), '2027-09-30');
      await app.expectControl(t('dates.addRenewal'), 'switch');
    },
  },
  {
    name: 'date-picker-open',
    scenario: 'empty',
    async runSteps(app, t) {
      await openTemplate(app, 'work-permit');
      await app.tap(t('dates.fields.date'));
      await app.expectText(t('common.ok'));
    },
  },
  {
    name: 'date-saved',
    scenario: 'empty',
    async runSteps(app, t) {
      await openTemplate(app, 'work-permit');
      await saveDate(app, '2027-09-30');
      await app.expectText(t('dates.savedWithRenewal'));
    },
  },
  {
    name: 'date-edit',
    scenario: 'typical',
    async runSteps(app, t) {
      await app.tap(SAMPLE_TEXTS[app.language].permit);
      await app.expectControl(t('dates.duplicate'));
    },
  },
  {
    name: 'date-passed',
    scenario: 'passedDate',
    async runSteps(app, t) {
      await app.tap(SAMPLE_TEXTS[app.language].daycare);
      await app.expectText(t('dates.passedMessage'));
    },
  },
  {
    name: 'date-done',
    scenario: 'passedDate',
    async runSteps(app, t) {
      await app.tap(SAMPLE_TEXTS[app.language].daycare);
      await app.tap(t('dates.markDone'));
      await app.expectText(t('dates.doneMessage'));
    },
  },
  {
    name: 'date-note-unavailable',
    scenario: 'noteKeyLost',
    async runSteps(app, t) {
      await app.tap(SAMPLE_TEXTS[app.language].permit);
      await app.expectText(t('notes.unavailableHint'));
    },
  },
  {
    name: 'date-title-required',
    scenario: 'empty',
    async runSteps(app, t) {
      await app.tap(t('dates.add'));
      await app.tap(t('common.save'));
      await app.expectText(t('fieldErrors.required'));
    },
  },
  {
    name: 'date-title-too-long',
    scenario: 'empty',
    async runSteps(app, t) {
      await app.tap(t('dates.add'));
      await app.fillField(t('dates.fields.title'), 'a'.repeat(81));
      await app.expectText(t('fieldErrors.tooLong', { maxLength: 80, length: 81 }));
    },
  },
  {
    name: 'date-title-forbidden-number',
    scenario: 'empty',
    async runSteps(app, t) {
      await app.tap(t('dates.add'));
      await app.fillField(t('dates.fields.title'), '046 454 286');
      await app.expectText(t('fieldErrors.forbiddenNumber'));
    },
  },
  {
    name: 'date-date-required',
    scenario: 'empty',
    async runSteps(app, t) {
      await openTemplate(app, 'work-permit');
      await app.tap(t('common.save'));
      await app.expectText(t('fieldErrors.dateRequired'));
    },
  },
  {
    name: 'date-offset-out-of-range',
    scenario: 'empty',
    async runSteps(app, t) {
      await openTemplate(app, 'work-permit');
      await app.pickDate(t('dates.fields.date'), '2027-09-30');
      await app.tap(t('dates.customOffset'), 'checkbox');
      await app.fillField(t('dates.fields.customOffset', { max: MAX_OFFSET_DAYS }), '9999');
      await app.tap(t('common.save'));
      await app.expectText(t('fieldErrors.offsetRange', { max: MAX_OFFSET_DAYS }));
    },
  },
  {
    name: 'date-renewal-too-late',
    scenario: 'empty',
    async runSteps(app, t) {
      await openTemplate(app, 'work-permit');
      await app.pickDate(t('dates.fields.date'), '2027-09-30');
      await app.pickDate(t('dates.fields.renewalDate'), '2027-10-15');
      await app.tap(t('common.save'));
      await app.expectText(t('fieldErrors.renewalTooLate'));
    },
  },
  {
    name: 'date-note-too-long',
    scenario: 'empty',
    async runSteps(app, t) {
      await openTemplate(app, 'work-permit');
      await app.fillField(t('notes.label'), 'a'.repeat(5001));
      await app.expectText(t('fieldErrors.tooLong', { maxLength: 5000, length: 5001 }));
    },
  },
  {
    name: 'date-all-reminders-past',
    scenario: 'empty',
    async runSteps(app, t) {
      await openTemplate(app, 'work-permit');
      await app.pickDate(t('dates.fields.date'), '2027-01-11');
      await app.expectText(t('dates.allRemindersPast'));
    },
  },
  {
    name: 'date-discard-changes',
    scenario: 'empty',
    async runSteps(app, t) {
      await openTemplate(app, 'work-permit');
      await app.goBack();
      await app.expectText(t('discard.dateMessage'));
    },
  },
];
