import { createSampleDate, encryptSampleNote, SAMPLE_TIMESTAMP } from '../../test/fakes/sampleData';
import {
  createDateInput,
  readDateNote,
  restartServices,
  startServices,
  waitUntilIdle,
} from '../../test/startServices';
import { deleteTrackedDate, saveTrackedDate, type TrackedDateInput } from './dateActions';

test('stores a trimmed title and distinct offsets in descending order', async () => {
  const { store } = await startServices();

  await saveTrackedDate(store, createDateInput({ title: ' Permit ', remindOffsetsDays: [1, 30, 1] }));

  expect(store.trackedDates.get()).toMatchObject([{ title: 'Permit', remindOffsetsDays: [30, 1] }]);
});

test.each<Partial<TrackedDateInput>>([
  { title: '' },
  { title: '123 456 789' },
  { note: '123 456 789' },
  { date: '2027-02-31' },
  { remindOffsetsDays: [61] },
])('rejects %j and writes nothing', async (overrides) => {
  const { store } = await startServices();

  await expect(saveTrackedDate(store, createDateInput(overrides))).rejects.toThrow();
  expect(store.trackedDates.get()).toEqual([]);
});

test.each(['\uFFFDcole', '\uFFFD[1]', '\uFFFC', '\uFFFCPermit', '"Permit"'])(
  'keeps the title %j across a restart',
  async (title) => {
    const services = await startServices();

    await saveTrackedDate(services.store, createDateInput({ title }));
    await waitUntilIdle();

    expect((await restartServices(services)).store.trackedDates.get()).toMatchObject([{ title }]);
  },
);

test.each([
  ['2027-02-10', SAMPLE_TIMESTAMP],
  ['2028-02-10', null],
])('saving a done date for 2027-02-10 as %s sets completedAt to %s', async (date, completedAt) => {
  const { store } = await startServices({
    trackedDates: [createSampleDate({ completedAt: SAMPLE_TIMESTAMP })],
  });

  expect(await saveTrackedDate(store, createDateInput({ date }))).toMatchObject({ completedAt });
});

test('undoes a deletion with the note', async () => {
  const trackedDate = createSampleDate({ noteCipher: encryptSampleNote('Bring photos') });
  const services = await startServices({ trackedDates: [trackedDate] });
  const undoDeletion = deleteTrackedDate(services.store, trackedDate);

  undoDeletion();

  expect(readDateNote(services, 'permit')).toBe('Bring photos');
});
