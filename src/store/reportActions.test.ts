import { createSampleSchedule } from '../../test/fakes/sampleData';
import { startServices } from '../../test/startServices';
import { clearReportSchedule, markReportSent, setReportDate } from './reportActions';

async function createStore() {
  return (await startServices({ reportSchedule: createSampleSchedule('2027-01-08') })).store;
}

test('a sent report advances 14 days from its date, not from today, as unconfirmed', async () => {
  const store = await createStore();

  markReportSent(store, '2027-01-08', '2027-01-25');

  expect(store.reportSchedule.get()).toMatchObject({ nextReportDate: '2027-01-22', status: 'unconfirmed' });
});

test('a double tap advances once', async () => {
  const store = await createStore();

  markReportSent(store, '2027-01-08', '2027-01-25');
  markReportSent(store, '2027-01-08', '2027-01-25');

  expect(store.reportSchedule.get().nextReportDate).toBe('2027-01-22');
});

test('a future report cannot be marked as sent', async () => {
  const store = await createStore();

  markReportSent(store, '2027-01-08', '2027-01-07');

  expect(store.reportSchedule.get().nextReportDate).toBe('2027-01-08');
});

test('undoing a sent report brings back the date and its status', async () => {
  const store = await createStore();
  const undoChange = markReportSent(store, '2027-01-08', '2027-01-08');

  undoChange?.();

  expect(store.reportSchedule.get()).toMatchObject({ nextReportDate: '2027-01-08', status: 'confirmed' });
});

test('an undo leaves a date that was set afterwards', async () => {
  const store = await createStore();
  const undoChange = clearReportSchedule(store);
  setReportDate(store, '2027-01-24', 'manual');

  undoChange();

  expect(store.reportSchedule.get().nextReportDate).toBe('2027-01-24');
});

test('confirming a detected date sets it as confirmed and clears the prompt', async () => {
  const { store } = await startServices({ settings: { detectedDate: '2027-01-24' } });

  setReportDate(store, '2027-01-24', 'assisted');

  expect(store.reportSchedule.get()).toMatchObject({
    nextReportDate: '2027-01-24',
    status: 'confirmed',
    source: 'assisted',
  });
  expect(store.settings.get().detectedDate).toBeNull();
});
