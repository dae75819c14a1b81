import { expect } from '@playwright/test';
import { getEntry } from '../../src/catalog/lookup';
import { catalog, getChecklistStep } from '../support/catalog';
import { test } from '../support/fixtures';
import { completeOnboarding, openChecklist, openGuides, saveDate } from '../support/steps';

test.beforeEach(({ app }) => completeOnboarding(app));

test.describe('in Spanish', () => {
  test.use({ language: 'es' });

  test('a newcomer adds a permit expiry and its renewal date from the arrival checklist', async ({ app }) => {
    const { t } = app;
    const { title, renewal } = getEntry(catalog.dateTemplates, 'work-permit');
    const renewalTitle = String(renewal?.title.es);

    await openChecklist(app, 'arriving');
    await app.tap(getChecklistStep('arriving', 'sin').title.es, 'checkbox');
    await app.tap(getChecklistStep('arriving', 'work-permit').title.es);
    await app.tap(t('dates.addToMyDates'));
    await saveDate(app, '2027-09-30');
    await app.expectText(t('dates.savedWithRenewal'));
    await app.goBack();
    await app.goBack();

    await app.expectText(t('checklists.progress', { completedCount: 1, totalCount: 14 }));
    await app.expectText(title.es);
    await app.expectText(renewalTitle);
    await expect
      .poll(() => app.listReminderDays(title.es))
      .toEqual(['2027-08-01', '2027-08-31', '2027-09-23', '2027-09-29']);
    await expect.poll(() => app.listReminderDays(renewalTitle)).toEqual(['2027-05-26', '2027-06-02']);
  });
});

test.describe('in Arabic', () => {
  test.use({ language: 'ar' });

  test('a parent goes from a term in a letter to a saved guide and a deadline', async ({ app }) => {
    const { t } = app;
    const guideTitle = getEntry(catalog.guides, 'answering-a-letter').title.ar;
    const deadlineTitle = getEntry(catalog.dateTemplates, 'letter-deadline').title.ar;

    await app.tap(t('search.everything'));
    await app.search('avis de cotisation');
    await app.tapListRow('Avis de cotisation');
    await app.tap(guideTitle);
    await app.tap(t('saved.add'));
    await app.tap(`${t('dates.addToMyDates')}, ${deadlineTitle}`);
    await saveDate(app, '2027-02-10');
    await app.expectText(t('dates.saved'));
    await app.restart();

    await app.expectText(deadlineTitle);
    await expect
      .poll(() => app.listReminderDays(deadlineTitle))
      .toEqual(['2027-01-27', '2027-02-03', '2027-02-09', '2027-02-10']);
    await openGuides(app);
    await app.expectControl(t('saved.heading'), 'heading');
    await expect(app.getControl(guideTitle).first()).toBeInViewport();
  });
});

test.describe('in French', () => {
  test.use({ language: 'fr' });

  test('a widow finds whom to notify after a death and copies the number', async ({ app }) => {
    const { t } = app;

    await app.tap(t('search.everything'));
    await app.search('mon mari est décédé');
    await app.tapListRow(getEntry(catalog.checklists, 'death').title.fr);
    await app.tap(getChecklistStep('death', 'notify-service-canada').title.fr);
    await app.tap(t('phones.copy', { number: '1-800-277-9915' }));

    await app.expectText(t('common.copied'));
    expect(await app.listCallArguments('clipboard.copyText')).toEqual(['1-800-277-9915']);
  });
});
