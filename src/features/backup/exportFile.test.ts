import { createBackup } from '../../../test/backupSteps';
import { createSampleDate, encryptSampleNote } from '../../../test/fakes/sampleData';
import { createDevice, restartServices, startServices, startServicesOn } from '../../../test/startServices';
import { isRecoveryKeyOf } from './exportFile';

const data = { trackedDates: [createSampleDate({ noteCipher: encryptSampleNote('Bring photos') })] };

test('uses one recovery key per install', async () => {
  const services = await startServices();
  const { recoveryKey } = await createBackup(services);

  expect((await createBackup(await restartServices(services))).recoveryKey).toEqual(recoveryKey);
});

test('recognizes only its own recovery key', async () => {
  const { text, recoveryKey } = await createBackup(await startServices());

  expect(recoveryKey && isRecoveryKeyOf(JSON.parse(text), recoveryKey)).toBe(true);
  expect(isRecoveryKeyOf(JSON.parse(text), new Uint8Array(16))).toBe(false);
});

test('holds no consent or app lock', async () => {
  const { text } = await createBackup(await startServices({ settings: { appLock: true } }));

  expect(text).not.toMatch(/appLock|assistedConsent/);
});

test('rejects, rather than export unreadable notes, when the note key cannot be read', async () => {
  const device = createDevice(data);
  device.recorder.failCalls('keyStore.read', 3);

  await expect(createBackup(await startServicesOn(device))).rejects.toThrow('keyStore.read');
});

test('exports the dates when the note key is lost', async () => {
  const { text } = await createBackup(await startServices(data, { keys: {} }));

  expect(JSON.parse(text).trackedDates).toEqual(data.trackedDates);
});
