import { type Backup, createBackup, restoreBackup } from '../../../test/backupSteps';
import {
  createSampleDate,
  createSampleSchedule,
  encryptSampleNote,
  type SampleData,
} from '../../../test/fakes/sampleData';
import { createDateInput, listScheduledIds, readDateNote, startServices } from '../../../test/startServices';
import { saveTrackedDate } from '../../store/dateActions';

const OLDER_TIMESTAMP = '2026-11-01T12:00:00.000Z';
const NEWER_TIMESTAMP = '2027-01-01T12:00:00.000Z';

const exportData = async (data: SampleData) => createBackup(await startServices(data));
const exportPermit = (note = 'File note') =>
  exportData({ trackedDates: [createSampleDate({ noteCipher: encryptSampleNote(note) })] });
const omitKey = (backup: Backup): Backup => ({ ...backup, recoveryKey: null });
const startNewPhone = () => startServices({}, { keys: {} });

function startWithLocalPermit(updatedAt: string) {
  return startServices({
    trackedDates: [
      createSampleDate({ title: 'Local title', noteCipher: encryptSampleNote('Local note'), updatedAt }),
    ],
  });
}

describe('restoring one file twice', () => {
  test('gives one date, with its reminders', async () => {
    const [backup, services] = [await exportPermit(), await startNewPhone()];

    await restoreBackup(services, backup);
    await restoreBackup(services, backup);

    expect(services.store.trackedDates.get()).toHaveLength(1);
    expect(listScheduledIds(services)).toEqual(['date:permit:2027-02-10:1', 'date:permit:2027-02-10:7']);
  });

  test('plans no change the second time', async () => {
    const [backup, services] = [await exportPermit(), await startNewPhone()];
    await restoreBackup(services, backup);

    expect(await restoreBackup(services, backup)).toMatchObject({
      changes: { trackedDates: [] },
      restoredNoteCount: 0,
      hasScheduleChange: false,
    });
  });
});

describe('restoring without the key', () => {
  test('brings the date, with its note unavailable', async () => {
    const services = await startNewPhone();

    const plan = await restoreBackup(services, omitKey(await exportPermit()));

    expect(plan.lockedNoteCount).toBe(1);
    expect(readDateNote(services, 'permit')).toBeNull();
  });

  test('and then with it fills the note in, also after the title was edited', async () => {
    const [backup, services] = [await exportPermit(), await startNewPhone()];
    await restoreBackup(services, omitKey(backup));
    await saveTrackedDate(services.store, createDateInput({ title: 'Edited title' }));

    await restoreBackup(services, backup);

    expect(readDateNote(services, 'permit')).toBe('File note');
    expect(services.store.trackedDates.find('permit')?.title).toBe('Edited title');
  });

  test.each(['Rewritten note', ''])(
    'and then with it keeps the note %j that was saved between',
    async (note) => {
      const [backup, services] = [await exportPermit(), await startNewPhone()];
      await restoreBackup(services, omitKey(backup));
      await saveTrackedDate(services.store, createDateInput({ note }));

      await restoreBackup(services, backup);

      expect(readDateNote(services, 'permit')).toBe(note);
    },
  );

  test('keeps the readable note of an older local date', async () => {
    const services = await startWithLocalPermit(OLDER_TIMESTAMP);

    await restoreBackup(services, omitKey(await exportPermit()));

    expect(readDateNote(services, 'permit')).toBe('Local note');
  });

  test('and then with it replaces the note of an older local date', async () => {
    const [backup, services] = [await exportPermit(), await startWithLocalPermit(OLDER_TIMESTAMP)];
    await restoreBackup(services, omitKey(backup));

    await restoreBackup(services, backup);

    expect(readDateNote(services, 'permit')).toBe('File note');
  });
});

describe('merging', () => {
  test.each([
    [OLDER_TIMESTAMP, 'Permit expiry', 'File note'],
    [NEWER_TIMESTAMP, 'Local title', 'Local note'],
  ])('with a local date updated at %s keeps %j and %j', async (updatedAt, expectedTitle, expectedNote) => {
    const services = await startWithLocalPermit(updatedAt);

    await restoreBackup(services, await exportPermit());

    expect(services.store.trackedDates.find('permit')?.title).toBe(expectedTitle);
    expect(readDateNote(services, 'permit')).toBe(expectedNote);
  });

  test('keeps a newer report date', async () => {
    const services = await startServices({
      reportSchedule: { ...createSampleSchedule('2027-01-31'), updatedAt: NEWER_TIMESTAMP },
    });

    await restoreBackup(services, await exportData({ reportSchedule: createSampleSchedule('2027-01-17') }));

    expect(services.store.reportSchedule.get().nextReportDate).toBe('2027-01-31');
  });

  test('removes nothing that the file lacks', async () => {
    const services = await startServices({
      trackedDates: [createSampleDate()],
      reportSchedule: createSampleSchedule('2027-01-17'),
    });

    await restoreBackup(services, await exportData({}));

    expect(services.store.trackedDates.get()).toHaveLength(1);
    expect(services.store.reportSchedule.get().nextReportDate).toBe('2027-01-17');
  });
});

test('imports no consent or app lock, even when the file has them', async () => {
  const [backup, services] = [await exportPermit(), await startNewPhone()];
  const settings = {
    ...services.store.settings.get(),
    appLock: true,
    assistedConsent: 'accepted',
    updatedAt: NEWER_TIMESTAMP,
  };

  await restoreBackup(services, {
    ...backup,
    text: JSON.stringify({ ...JSON.parse(backup.text), settings }),
  });

  expect(services.store.settings.get()).toMatchObject({ appLock: false, assistedConsent: 'none' });
});

test.each([
  ['forbiddenNumber', '123 456 789'],
  ['invalidRecord', 'a'.repeat(5001)],
])('gives the error %s for a note that the editor would reject', async (code, note) => {
  const plan = await restoreBackup(await startNewPhone(), await exportPermit(note));

  expect(plan.error).toEqual({ code, record: { section: 'trackedDates', number: 1, title: null } });
});
