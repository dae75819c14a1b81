import { expect } from '@playwright/test';
import { getEntry } from '../../src/catalog/lookup';
import { catalog } from '../support/catalog';
import { test } from '../support/fixtures';
import {
  answerQuestion,
  completeOnboarding,
  openGuide,
  openHubRow,
  openService,
  openTemplate,
  saveDate,
  setReportDate,
  tapFirstPhoneNumber,
} from '../support/steps';

test('a new user does the main job, and keeps everything after a restart', async ({ app }) => {
  const { t } = app;
  const permitTitle = getEntry(catalog.dateTemplates, 'work-permit').title.en;

  await test.step('choose a language', () => completeOnboarding(app));

  await test.step('read a guide and open its source', async () => {
    await openGuide(app, 'ei-reporting');
    await app.tap(t('sources.openPage'), 'link');
    await expect
      .poll(() => app.listCallArguments('linking.openUrl'))
      .toEqual([expect.stringContaining('https://www.canada.ca/en/')]);
    await app.goBack();
    await app.goBack();
  });

  await test.step('find a service and call it', async () => {
    await openService(app, 'ramq-registration');
    await tapFirstPhoneNumber(app);
    await expect.poll(() => app.listCallArguments('linking.openUrl')).toContain('tel:18005619749');
    await app.goBack();
    await app.goBack();
  });

  await test.step('set the next report date', () => setReportDate(app, '2027-01-17'));

  await test.step('fill in a worksheet', async () => {
    await openHubRow(app, t('worksheets.title'));
    await app.tap(t('worksheets.new'));
    await app.tap(t('worksheets.create'));
    await answerQuestion(app, 'work', 'yes');
    await app.fillField(t('worksheets.employerPhone'), '514 555 0123');
    await app.goBack();
    await app.goBack();
    await app.goBack();
  });

  await test.step('add a permit expiry', async () => {
    await openTemplate(app, 'work-permit');
    await saveDate(app, '2027-09-30');
    await app.expectText(t('dates.savedWithRenewal'));
  });

  await app.restart();

  await test.step('the dates and their reminders are still there', async () => {
    await app.expectText('Sunday, January 17');
    await app.expectControl(permitTitle);
    await expect
      .poll(() => app.listReminderDays(t('notifications.report.onDay.title')))
      .toEqual(['2027-01-17']);
    await expect
      .poll(() => app.listReminderDays(permitTitle))
      .toEqual(['2027-08-01', '2027-08-31', '2027-09-23', '2027-09-29']);
  });

  await test.step('the worksheet is still there', async () => {
    await openHubRow(app, t('worksheets.title'));
    await app.tap('Jan 3 – 16');
    await expect(app.getControl(t('worksheets.employerPhone'), 'textbox')).toHaveValue('514 555 0123');
  });
});
