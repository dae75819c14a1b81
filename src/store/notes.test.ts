import { createSampleDate, encryptSampleNote } from '../../test/fakes/sampleData';
import {
  createDateInput,
  createDevice,
  readDateNote,
  reopenApp,
  startServices,
  startServicesOn,
} from '../../test/startServices';
import { saveTrackedDate } from './dateActions';
import { decryptNote } from './notes';

const noteCipher = encryptSampleNote('Bring photos');
const data = { trackedDates: [createSampleDate({ noteCipher })] };

test('encrypts the same text differently each time', async () => {
  const { notes } = (await startServices()).store;

  expect(await notes.encrypt('Bring photos')).not.toBe(await notes.encrypt('Bring photos'));
});

test('creates one 256-bit key for concurrent first notes', async () => {
  const { store, device } = await startServices({}, { keys: {} });

  await Promise.all([store.notes.encrypt('first'), store.notes.encrypt('second')]);

  expect(device.recorder.listArguments('keyStore.write')).toEqual([
    ['noteKey', expect.stringMatching(/^[0-9a-f]{64}$/)],
  ]);
});

test.each(['not hexadecimal', 'abcd', noteCipher.slice(0, -2)])(
  'treats damaged ciphertext %# as unavailable',
  async (cipher) => {
    const { store } = await startServices();

    expect(decryptNote(cipher, store.notes.key.get())).toBeNull();
  },
);

describe('with the key lost', () => {
  test('an old note is unavailable', async () => {
    expect(readDateNote(await startServices(data, { keys: {} }), 'permit')).toBeNull();
  });

  test('editing the title keeps the ciphertext', async () => {
    const { store } = await startServices(data, { keys: {} });

    await saveTrackedDate(store, createDateInput({ title: 'Work permit' }));

    expect(store.trackedDates.find('permit')).toMatchObject({ title: 'Work permit', noteCipher });
  });

  test('a new note can be read', async () => {
    const services = await startServices(data, { keys: {} });

    await saveTrackedDate(services.store, createDateInput({ note: 'صورتان 🎂' }));

    expect(readDateNote(services, 'permit')).toBe('صورتان 🎂');
  });
});

describe('when a key read throws', () => {
  function startWithFailingReads(failureCount: number) {
    const device = createDevice(data);
    device.recorder.failCalls('keyStore.read', failureCount);
    return startServicesOn(device);
  }

  test('the second read decrypts the note', async () => {
    expect(readDateNote(await startWithFailingReads(1), 'permit')).toBe('Bring photos');
  });

  test('the next foreground reads the key again', async () => {
    const services = await startWithFailingReads(2);

    await reopenApp(services);

    expect(readDateNote(services, 'permit')).toBe('Bring photos');
  });

  test('saving a note rejects and writes no new key', async () => {
    const { store, device } = await startWithFailingReads(Infinity);

    await expect(store.notes.encrypt('New note')).rejects.toThrow('keyStore.read');
    expect(device.recorder.listArguments('keyStore.write')).toEqual([]);
  });
});

test('encrypts nothing under a key that could not be stored', async () => {
  const { store, device } = await startServices({}, { keys: {} });
  device.recorder.failCalls('keyStore.write');

  await expect(store.notes.encrypt('New note')).rejects.toThrow('keyStore.write');
  expect(store.notes.key.get()).toBeNull();
});
