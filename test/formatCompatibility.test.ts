import { readFileSync } from 'node:fs';
import { isRecoveryKeyOf } from '../src/features/backup/exportFile';
import { parseRecoveryKey } from '../src/features/backup/recoveryKey';
import { getDecryptedData, restoreBackup } from './backupSteps';
import expected from './fixtures/format-1/expected.json';
import keys from './fixtures/format-1/keys.json';
import { restartServices, startServices, waitUntilIdle } from './startServices';

const readFixture = (name: string) => readFileSync(require.resolve(`./fixtures/format-1/${name}`), 'utf8');

function startOnStoredDocument() {
  return startServices(
    {},
    { storedDocument: readFixture('stored-document.json'), keys: { noteKey: keys.noteKey } },
  );
}

test('a format 1 stored document opens whole', async () => {
  const services = await startOnStoredDocument();

  expect({ settings: services.store.settings.get(), data: getDecryptedData(services) }).toEqual(expected);
});

test('a format 1 stored document is still whole after the app has saved it', async () => {
  const services = await startOnStoredDocument();

  services.store.settings.update({ language: 'es' });
  await waitUntilIdle();

  expect(getDecryptedData(await restartServices(services))).toEqual(expected.data);
});

test('a format 1 export recognizes its recovery key', () => {
  const recoveryKey = parseRecoveryKey(keys.recoveryKey);

  expect(recoveryKey && isRecoveryKeyOf(JSON.parse(readFixture('export.json')), recoveryKey)).toBe(true);
});

test('a format 1 export restores whole', async () => {
  const services = await startServices({}, { keys: {} });

  await restoreBackup(services, {
    text: readFixture('export.json'),
    recoveryKey: parseRecoveryKey(keys.recoveryKey),
  });

  expect(getDecryptedData(services)).toEqual(expected.data);
});
