import type { AppDriver } from '../support/AppDriver';
import { chooseFile, exportData, openSettingsRow } from '../support/steps';
import type { ScreenState } from './screenState';

/** Exports the current data, opens that file in an app without data, and returns the file's recovery key. */
async function previewExportOnEmptyApp(app: AppDriver): Promise<string> {
  const { fileText, recoveryKey } = await exportData(app);
  await app.launch({ scenario: 'empty' });
  await openSettingsRow(app, app.t('restore.title'));
  await chooseFile(app, fileText);
  return recoveryKey;
}

export const SETTINGS_STATES: ScreenState[] = [
  {
    name: 'settings',
    scenario: 'typical',
    async runSteps(app, t) {
      await app.tap(t('settings.title'));
      await app.expectControl(t('lock.setting'), 'switch');
    },
  },
  {
    name: 'settings-no-device-lock',
    scenario: 'noDeviceLock',
    async runSteps(app, t) {
      await app.tap(t('settings.title'));
      await app.expectText(t('lock.needsDeviceLock'));
    },
  },
  {
    name: 'settings-notifications-off',
    scenario: 'permissionDenied',
    async runSteps(app, t) {
      await app.tap(t('settings.title'));
      await app.expectControl(`${t('settings.notifications')}, ${t('settings.notificationsOff')}`);
    },
  },
  {
    name: 'language-sheet',
    scenario: 'typical',
    async runSteps(app, t) {
      await openSettingsRow(app, t('settings.language'));
      await app.expectControl('Français', 'radio');
    },
  },
  {
    name: 'export',
    scenario: 'typical',
    async runSteps(app, t) {
      await openSettingsRow(app, t('backup.title'));
      await app.expectControl(t('backup.copyKey'));
    },
  },
  {
    name: 'export-key-failed',
    scenario: 'keyStoreFailed',
    async runSteps(app, t) {
      await openSettingsRow(app, t('backup.title'));
      await app.expectText(t('backup.keyFailed'));
    },
  },
  {
    name: 'restore',
    scenario: 'empty',
    async runSteps(app, t) {
      await openSettingsRow(app, t('restore.title'));
      await app.expectText(t('restore.introductionTitle'));
    },
  },
  {
    name: 'restore-preview',
    scenario: 'typical',
    async runSteps(app, t) {
      await previewExportOnEmptyApp(app);
      await app.expectControl(t('restore.confirmWithoutNotes'));
    },
  },
  {
    name: 'restore-key-accepted',
    scenario: 'typical',
    async runSteps(app, t) {
      const recoveryKey = await previewExportOnEmptyApp(app);
      await app.fillField(t('backup.recoveryKey'), recoveryKey);
      await app.expectText(t('restore.keyAccepted'));
    },
  },
  {
    name: 'restore-wrong-key',
    scenario: 'typical',
    async runSteps(app, t) {
      await previewExportOnEmptyApp(app);
      await app.fillField(t('backup.recoveryKey'), '1234'.repeat(8));
      await app.expectText(t('restore.wrongKey'));
    },
  },
  {
    name: 'restore-bad-file',
    scenario: 'empty',
    async runSteps(app, t) {
      await openSettingsRow(app, t('restore.title'));
      await chooseFile(app, '{"type":"other"}');
      await app.expectText(t('restore.errors.foreign'));
    },
  },
  {
    name: 'delete-all-confirmation',
    scenario: 'typical',
    async runSteps(app, t) {
      await openSettingsRow(app, t('deleteAll.title'));
      await app.expectText(t('deleteAll.heading'));
    },
  },
  {
    name: 'delete-all-wrong-word',
    scenario: 'typical',
    async runSteps(app, t) {
      await openSettingsRow(app, t('deleteAll.title'));
      await app.tap(t('deleteAll.confirm'));
      await app.expectText(t('deleteAll.wrongWord', { word: t('deleteAll.word') }));
    },
  },
  {
    name: 'disclaimer',
    scenario: 'typical',
    async runSteps(app, t) {
      await openSettingsRow(app, t('settings.disclaimer'));
      await app.expectText(t('disclaimer.title'));
    },
  },
  {
    name: 'privacy',
    scenario: 'typical',
    async runSteps(app, t) {
      await openSettingsRow(app, t('privacy.title'));
      await app.expectText(t('privacy.collection.title'));
    },
  },
  {
    name: 'sources',
    scenario: 'typical',
    async runSteps(app, t) {
      await openSettingsRow(app, t('sources.title'));
      await app.expectText(t('sources.introduction'));
    },
  },
];
