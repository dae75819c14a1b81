import { createBackup } from '../../../test/backupSteps';
import {
  createSampleDate,
  createSampleSchedule,
  createSampleWorksheet,
  encryptSampleNote,
} from '../../../test/fakes/sampleData';
import {
  createDateInput,
  readDateNote,
  restartServices,
  startServices,
  waitUntilIdle,
} from '../../../test/startServices';
import { saveTrackedDate } from '../../store/dateActions';
import { deleteAllData } from './deleteAllData';

async function startWithData() {
  const services = await startServices(
    {
      settings: { appLock: true, assistedConsent: 'accepted', assistedStatus: 'on' },
      trackedDates: [createSampleDate({ noteCipher: encryptSampleNote('Bring photos') })],
      reportSchedule: createSampleSchedule('2027-01-17'),
      worksheets: [createSampleWorksheet('january', '2027-01-10')],
    },
    {
      pageReaderStatus: { isServiceEnabled: true, isBrowserSupported: true },
      deliveredNotifications: [{ id: 'refill', title: 'Title', body: 'Body' }],
      cachedFiles: [{ name: 'export.json', mimeType: 'application/json', text: '{}' }],
    },
  );
  await createBackup(services);
  return services;
}

test('leaves nothing on the phone', async () => {
  const { store, device } = await startWithData();

  await deleteAllData(store, device);
  await waitUntilIdle();

  expect(device.state).toMatchObject({
    storedDocument: null,
    cachedFiles: [],
    scheduledRequests: [],
    deliveredNotifications: [],
    pageReaderStatus: { isServiceEnabled: false },
  });
  expect(device.state.keys).toEqual({});
});

test('returns to the first launch', async () => {
  const { store, device } = await startWithData();

  await deleteAllData(store, device);

  expect(store.settings.get()).toMatchObject({ language: null, disclaimerAcceptedAt: null, appLock: false });
  expect([...store.trackedDates.get(), ...store.worksheets.get()]).toEqual([]);
});

test('stores a note written afterwards under a new key', async () => {
  const services = await startWithData();
  await deleteAllData(services.store, services.device);

  await saveTrackedDate(services.store, createDateInput({ note: 'New note' }));
  await waitUntilIdle();

  expect(readDateNote(await restartServices(services), 'permit')).toBe('New note');
});

test.each([
  'files.deleteCachedFiles',
  'notifications.dismissAllDelivered',
  'keyStore.delete',
  'storage.erase',
])('rejects and keeps the dates when %s fails', async (callName) => {
  const { store, device } = await startWithData();
  device.recorder.failCalls(callName, 1);

  await expect(deleteAllData(store, device)).rejects.toThrow(callName);
  expect(store.trackedDates.get()).toHaveLength(1);
});

test('recovers from a stored document that cannot be loaded', async () => {
  const { store, device } = await startServices({}, { storedDocument: '{' });

  await deleteAllData(store, device);

  expect(store.persistence.loadStatus.get()).toBe('ready');
});
