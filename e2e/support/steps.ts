import { expect } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { getEntry } from '../../src/catalog/lookup';
import type { LocalDate } from '../../src/domain/localDate';
import type { AppDriver } from './AppDriver';
import { catalog } from './catalog';

const LANGUAGE_NAMES = { fr: 'Français', en: 'English', es: 'Español', ar: 'العربية' };

/** Starts a fresh install and ends on Home. */
export async function completeOnboarding(app: AppDriver): Promise<void> {
  await app.launch();
  await app.tap(LANGUAGE_NAMES[app.language], 'radio');
  await app.tap(app.t('common.continue'));
  await app.tap(app.t('disclaimer.accept'));
  await app.expectText(app.t('home.invitationTitle'));
}

// The `open` steps start on Home.

export async function openGuides(app: AppDriver): Promise<void> {
  // In French and Spanish, the search button's name starts with the same word.
  await app.tapLocator(app.page.getByRole('button', { name: app.t('guides.title'), exact: true }));
}

export async function openGuide(app: AppDriver, guideId: string): Promise<void> {
  await openGuides(app);
  await app.tapListRow(getEntry(catalog.guides, guideId).title[app.language]);
}

export async function openService(app: AppDriver, serviceId: string): Promise<void> {
  const name = getEntry(catalog.services, serviceId).name[app.language];
  await app.tap(app.t('services.title'));
  const unfilteredCount = app.getText(app.t('search.resultCount', { count: catalog.services.length }));
  await expect(unfilteredCount).toBeVisible();
  await app.search(name);
  // The list stays unfiltered until the search index is built.
  await expect(unfilteredCount).toBeHidden();
  await app.tapListRow(name);
}

export async function openChecklist(app: AppDriver, checklistId: string): Promise<void> {
  await app.tap(app.t('checklists.title'));
  await app.tap(getEntry(catalog.checklists, checklistId).title[app.language]);
}

export async function openHubRow(app: AppDriver, label: string): Promise<void> {
  await app.tap(app.t('reports.hubTitle'));
  await app.tap(label);
}

export async function openSettingsRow(app: AppDriver, label: string): Promise<void> {
  await app.tap(app.t('settings.title'));
  await app.tap(label);
}

export async function openTemplate(app: AppDriver, templateId: string): Promise<void> {
  await app.tap(app.t('dates.add'));
  await app.tap(getEntry(catalog.dateTemplates, templateId).name[app.language]);
}

/** Picks `date` in the open date editor, and saves. */
export async function saveDate(app: AppDriver, date: LocalDate): Promise<void> {
  await app.pickDate(app.t('dates.fields.date'), date);
  await app.tap(app.t('common.save'));
}

/** Starts on Home or on the hub, with no report date set. */
export async function setReportDate(app: AppDriver, date: LocalDate): Promise<void> {
  await app.tap(app.t('reports.setDate'));
  await app.pickDate(app.t('reports.dateLabel'), date);
  await app.tap(app.t('common.save'));
}

export async function answerQuestion(
  app: AppDriver,
  questionId: string,
  answer: 'yes' | 'no',
): Promise<void> {
  const question = getEntry(catalog.reportQuestions, questionId).text[app.language];
  const name = app.t(`worksheets.answers.${answer}`);
  await app.tapLocator(app.getControl(question, 'radiogroup').getByRole('radio', { name, exact: true }));
}

/** Taps the first phone number of the screen. */
export async function tapFirstPhoneNumber(app: AppDriver): Promise<void> {
  const [verb = ''] = app.t('phones.call', { number: '\n' }).split('\n');
  await app.tapLocator(app.page.getByRole('button', { name: new RegExp(`^${verb}\\d`) }).first());
}

/** Starts on Home, and ends on the export screen. */
export async function exportData(app: AppDriver): Promise<{ fileText: string; recoveryKey: string }> {
  await openSettingsRow(app, app.t('backup.title'));
  await app.tap(app.t('backup.copyKey'));
  await app.expectText(app.t('common.copied'));
  const [recoveryKey] = await app.listCallArguments('clipboard.copyText');
  const [download] = await Promise.all([app.page.waitForEvent('download'), app.tap(app.t('backup.share'))]);
  return { fileText: await readFile(await download.path(), 'utf8'), recoveryKey: String(recoveryKey) };
}

/** Starts on the restore screen. */
export async function chooseFile(app: AppDriver, fileText: string): Promise<void> {
  const [fileChooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.tap(app.t('restore.choose')),
  ]);
  await fileChooser.setFiles({
    name: 'export.json',
    mimeType: 'application/json',
    buffer: Buffer.from(fileText),
  });
}

/** Leaves the app for the browser, shows a page of the reporting site there, and returns. */
export async function visitReportingPage(app: AppDriver, pageText: string): Promise<void> {
  await app.page.waitForFunction(() => window.preview.device.pageReader?.getConfig());
  await app.page.evaluate((text) => {
    const { lifecycle, pageReader } = window.preview.device;
    lifecycle.setState('background');
    pageReader?.showPage(text);
    lifecycle.setState('active');
  }, pageText);
}
