import * as fc from 'fast-check';
import { getPortableData } from '../../src/store/tables';
import { getDecryptedData } from '../backupSteps';
import { createSampleDate, encryptSampleNote } from '../fakes/sampleData';
import {
  createDevice,
  readDateNote,
  restartServices,
  type StartedServices,
  startServicesOn,
  waitUntilIdle,
} from '../startServices';
import { applyEdit, editListArbitrary, PROPERTY_OPTIONS } from './edits';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const trackedDates = [createSampleDate({ noteCipher: encryptSampleNote('Bring photos') })];

function listUnreadableDateIds(services: StartedServices): string[] {
  return services.store.trackedDates
    .get()
    .map(({ id }) => id)
    .filter((id) => readDateNote(services, id) === null);
}

test.each([
  'storage.read',
  'storage.write',
  'keyStore.read',
  'keyStore.write',
  'notifications.setChannel',
  'notifications.getPermission',
  'notifications.listScheduled',
  'notifications.schedule',
  'notifications.cancel',
])('no change shown as saved is lost when %s fails', async (callName) => {
  // The index of the edit at which the failure starts; -1 is start-up.
  const failureIndex = fc.oneof(fc.constant(-1), fc.nat(3));
  const hasKey = callName !== 'keyStore.write';

  const property = fc.asyncProperty(
    editListArbitrary,
    failureIndex,
    fc.integer({ min: 1, max: 3 }),
    async (editList, firstFailureIndex, failureCount) => {
      const device = createDevice({ trackedDates }, hasKey ? {} : { keys: {} });
      if (firstFailureIndex === -1) device.recorder.failCalls(callName, failureCount);
      const services = await startServicesOn(device);
      const { persistence } = services.store;
      while (persistence.loadStatus.get() !== 'ready') await persistence.load();

      for (const [index, edit] of editList.entries()) {
        if (index === firstFailureIndex) device.recorder.failCalls(callName, failureCount);
        // A rejected edit is shown as failed, so it need not survive.
        await Promise.allSettled([applyEdit(services, edit)]);
        await waitUntilIdle();
        if (persistence.saveStatus.get() !== 'saved') continue;

        const restarted = await restartServices(services);
        expect(getPortableData(restarted.store)).toEqual(getPortableData(services.store));
        expect(listUnreadableDateIds(restarted)).toEqual(hasKey ? [] : ['permit']);
        expect(JSON.stringify(getDecryptedData(restarted).worksheetAnswers)).not.toContain('(unavailable)');
      }
    },
  );

  await fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 8 });
});
