import { expect } from '@playwright/test';
import { getEntry } from '../../src/catalog/lookup';
import { catalog, getChecklistStep } from '../support/catalog';
import { test } from '../support/fixtures';
import {
  answerQuestion,
  chooseFile,
  completeOnboarding,
  exportData,
  openChecklist,
  openHubRow,
  openTemplate,
  saveDate,
  setReportDate,
  tapFirstPhoneNumber,
} from '../support/steps';

test.beforeEach(({ app }) => completeOnboarding(app));

test('a claimant who works some weeks files one report on time and one late', async ({ app }) => {
  const { t } = app;
  await setReportDate(app, '2027-01-17');

  await test.step('note a week of work', async () => {
    await openHubRow(app, t('worksheets.title'));
    await app.tap(t('worksheets.new'));
    await app.tap(t('worksheets.create'));
    await answerQuestion(app, 'work', 'yes');
    await app.fillField('Week 1, Hours', '12');
    await app.fillField('Week 1, Pay before deductions', '210.50');
    await app.tap(t('worksheets.review'));
    await app.expectText('210.50');
  });

  await test.step('file on the day', async () => {
    await app.restart('2027-01-17');
    await app.tap(t('reports.openPage'));
    await app.tap(t('reports.markSent'));
    await app.expectText('Sunday, January 31');
  });

  await test.step('confirm the next date on the following day', async () => {
    await app.restart('2027-01-18');
    await app.tap(t('reports.confirmDate'));
    await app.expectText(t('reports.dateConfirmed'));
    await expect
      .poll(() => app.listReminderDays(t('notifications.report.followUp.title')))
      .toEqual(['2027-02-02', '2027-02-07']);
  });

  await test.step('file three days late', async () => {
    await app.restart('2027-02-03');
    await app.expectText(t('reports.stillToSend'));
    await app.tap(t('reports.markSent'));
    await app.expectText('Sunday, February 14');
    await expect
      .poll(() => app.listReminderDays(t('notifications.report.followUp.title')))
      .toEqual(['2027-02-16', '2027-02-21']);
  });
});

test.describe('in Arabic', () => {
  test.use({ language: 'ar' });

  test('a parent moves four permits and a note to a new phone', async ({ app, secondApp }) => {
    const { t } = app;
    const firstTitle = 'تصريح ليلى';
    const otherTitles = ['تصريح كريم', 'تصريح سارة', 'تصريح يوسف'];
    const note = 'الأصل في الملف الأزرق';

    await test.step('add one permit and duplicate it three times', async () => {
      await openTemplate(app, 'work-permit');
      await app.fillField(t('dates.fields.title'), firstTitle);
      await app.fillField(t('notes.label'), note);
      await saveDate(app, '2027-09-30');
      await app.tap(t('dates.title'));
      for (const title of otherTitles) {
        await app.tapListRow(firstTitle);
        await app.tap(t('dates.duplicate'));
        await app.expectControl(t('dates.newTitle'), 'heading');
        await app.fillField(t('dates.fields.title'), title);
        await saveDate(app, '2027-10-15');
      }
      await app.goBack();
    });

    const { fileText, recoveryKey } = await exportData(app);

    await test.step('restore with the recovery key', async () => {
      await completeOnboarding(secondApp);
      await secondApp.tap(t('dates.title'));
      await secondApp.tap(t('restore.title'));
      await chooseFile(secondApp, fileText);
      await secondApp.fillField(t('backup.recoveryKey'), recoveryKey);
      await secondApp.expectText(t('restore.keyAccepted'));
      await secondApp.tap(t('restore.confirm'));
      await secondApp.expectText(t('restore.done'));
    });

    await test.step('the new phone has the permits, the reminders and the note', async () => {
      for (const title of [firstTitle, ...otherTitles]) await secondApp.expectControl(title);
      await expect.poll(() => secondApp.listNotifications()).toEqual(await app.listNotifications());
      await secondApp.tapListRow(firstTitle);
      await expect(secondApp.getControl(t('notes.label'), 'textbox')).toHaveValue(note);
    });
  });
});

test.describe('in Spanish', () => {
  test.use({ language: 'es' });

  test('a temporary worker tracks a permit from its guide and opens the reminder', async ({ app }) => {
    const { t } = app;
    const permitTitle = getEntry(catalog.dateTemplates, 'work-permit').title.es;

    await app.tap(t('search.everything'));
    await app.search('se vence mi permiso de trabajo');
    await app.tapListRow(getEntry(catalog.guides, 'permit-expiring').title.es);
    await app.tap(`${t('dates.addToMyDates')}, ${permitTitle}`);
    await saveDate(app, '2027-04-30');
    await expect.poll(() => app.listReminderDays(permitTitle)).toContain('2027-03-01');

    const reminder = (await app.listNotifications()).find(({ title }) => title.includes(permitTitle));
    await app.restart('2027-03-01T09:05');
    await app.page.evaluate(
      (id) => window.preview.device.notifications.tapNotification(id),
      String(reminder?.id),
    );

    await expect(app.getControl(t('dates.fields.title'), 'textbox')).toHaveValue(permitTitle);
  });
});

test.describe('in French, at 320 dp with 200% text', () => {
  test.use({ language: 'fr', viewport: { width: 320, height: 720 }, textScale: 2 });

  test('a widow calls an agency, ticks the step and finds her progress the next day', async ({ app }) => {
    const { t } = app;
    const stepTitle = getChecklistStep('death', 'notify-service-canada').title.fr;

    await openChecklist(app, 'death');
    await app.tap(stepTitle);
    await tapFirstPhoneNumber(app);
    await expect.poll(() => app.listCallArguments('linking.openUrl')).toEqual(['tel:18002779915']);
    await app.tap(stepTitle, 'checkbox');
    await app.restart('2027-01-12');
    await app.tap(getEntry(catalog.checklists, 'death').title.fr);

    await expect(app.getControl(stepTitle, 'checkbox')).toBeChecked();
    await app.expectText(t('checklists.progress', { completedCount: 1, totalCount: 14 }));
  });
});
