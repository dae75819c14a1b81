import { screen } from '@testing-library/react-native';
import { drainConsoleMessages } from '../consoleRecorder';
import { countCalls, listReminders, readStoredDocument } from '../deviceQueries';
import type { FakeDevice } from '../fakes/createFakeDevice';
import {
  createOnboardedState,
  createSampleDate,
  createSampleSchedule,
  encryptSampleNote,
} from '../fakes/sampleData';
import { launchApp, renderApp, restartApp } from '../renderApp';
import {
  enterText,
  getButton,
  getHeading,
  leaveAndReturn,
  pressButton,
  pressButtons,
  queryButton,
  saveDate,
} from '../userActions';

const DATE_WITH_NOTE = createSampleDate({ noteCipher: encryptSampleNote('Bring two photos') });

describe('a failed load', () => {
  test('shows a retry screen and writes nothing when the read throws', async () => {
    const device = await renderApp(
      { trackedDates: [createSampleDate()] },
      { failingCalls: ['storage.read'] },
    );

    await leaveAndReturn(device);

    expect(getHeading('Your data did not open')).toBeOnTheScreen();
    expect(countCalls(device, 'storage.write')).toBe(0);
  });

  test('keeps the stored bytes when the JSON is truncated', async () => {
    const device = await launchApp({ state: { storedDocument: '{"formatVersion":1,"sett' } });

    await pressButton('Try again');

    expect(getHeading('Your data did not open')).toBeOnTheScreen();
    expect(device.state.storedDocument).toBe('{"formatVersion":1,"sett');
  });

  test('opens the data when a retry succeeds', async () => {
    const device = await renderApp(
      { trackedDates: [createSampleDate()] },
      { failingCalls: ['storage.read'] },
    );
    device.recorder.clearFailures();

    await pressButton('Try again');

    expect(getButton(/^Next date, Permit expiry/)).toBeOnTheScreen();
  });

  test('can start over after a failed retry', async () => {
    await launchApp({ state: { storedDocument: '{"formatVersion":1,"sett' } });

    await pressButtons('Try again', 'Delete everything and start over');
    await enterText('Type “delete” to confirm', 'delete');
    await pressButton('Delete everything');

    expect(getHeading('Welcome')).toBeOnTheScreen();
  });

  test('asks for an update and writes nothing when the format is newer', async () => {
    const device = await launchApp({ state: { storedDocument: '{"formatVersion":999}' } });

    await pressButton('Try again');

    expect(getHeading('Update the app')).toBeOnTheScreen();
    expect(queryButton('Delete everything and start over')).not.toBeOnTheScreen();
    expect(device.state.storedDocument).toBe('{"formatVersion":999}');
  });
});

describe('a failed write', () => {
  async function saveWithFailingWrite(): Promise<FakeDevice> {
    const device = await renderApp({}, { failingCalls: ['storage.write'] });
    await pressButton('Add a date');
    await saveDate('Permit expiry', '2027-02-10');
    return device;
  }

  test('shows "Not saved" and no success message', async () => {
    await saveWithFailingWrite();

    expect(screen.getByText('Not saved')).toBeOnTheScreen();
    expect(screen.queryByText('Saved to My dates')).not.toBeOnTheScreen();
  });

  test('is stored by the next write', async () => {
    const device = await saveWithFailingWrite();
    device.recorder.clearFailures();

    await pressButton('Try again');

    expect(readStoredDocument(device).trackedDates).toMatchObject([{ title: 'Permit expiry' }]);
    expect(screen.queryByText('Not saved')).not.toBeOnTheScreen();
  });
});

describe('note key', () => {
  async function openDateWithoutKey(): Promise<FakeDevice> {
    const device = await renderApp({ trackedDates: [DATE_WITH_NOTE] }, { state: { keys: {} } });
    await pressButton(/^Next date/);
    return device;
  }

  test('without it, a note shows as unavailable', async () => {
    await openDateWithoutKey();

    expect(screen.getByText(/^Note unavailable/)).toBeOnTheScreen();
  });

  test('without it, editing the title leaves the ciphertext untouched', async () => {
    const device = await openDateWithoutKey();

    await enterText('Title', 'Study permit');
    await pressButton('Save');

    expect(readStoredDocument(device).trackedDates).toMatchObject([
      { title: 'Study permit', noteCipher: DATE_WITH_NOTE.noteCipher },
    ]);
  });

  test('without it, a new note works', async () => {
    const device = await openDateWithoutKey();
    await enterText('Private note', 'Bring the old permit');
    await pressButton('Save');

    await restartApp(device);
    await pressButton(/^Next date/);

    expect(screen.getByLabelText('Private note')).toHaveDisplayValue('Bring the old permit');
  });

  test('after a read that throws, the next read decrypts the note and no key is written', async () => {
    const device = await renderApp({ trackedDates: [DATE_WITH_NOTE] }, { failingCalls: ['keyStore.read'] });
    await pressButton(/^Next date/);

    device.recorder.clearFailures();
    await leaveAndReturn(device);

    expect(screen.getByLabelText('Private note')).toHaveDisplayValue('Bring two photos');
    expect(countCalls(device, 'keyStore.write')).toBe(0);
  });

  test('a save that cannot read it keeps the form open', async () => {
    await renderApp({}, { failingCalls: ['keyStore.read'] });
    await pressButton('Add a date');
    await enterText('Private note', 'Bring two photos');

    await saveDate('Permit expiry', '2027-02-10');

    expect(screen.getByText(/secure storage did not answer/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Private note')).toHaveDisplayValue('Bring two photos');
  });

  test('left by an earlier install, it leads to the first launch with no lock', async () => {
    const device = await launchApp({ state: { keys: createOnboardedState().keys } });

    expect(getHeading('Welcome')).toBeOnTheScreen();
    expect(countCalls(device, 'authentication.authenticate')).toBe(0);
  });
});

describe('an invalid catalog', () => {
  function readCatalog(): never {
    throw new Error('catalog does not match the schema');
  }

  test.each(['Guides', 'Services', 'Checklists'])('shows an error on %s', async (tileName) => {
    await renderApp({}, { readCatalog });

    await pressButton(tileName);

    expect(getHeading('This content did not open')).toBeOnTheScreen();
  });

  test('leaves dates and reminders working', async () => {
    const device = await renderApp({}, { readCatalog });
    await pressButtons('My dates', 'Add a date');

    await saveDate('Permit expiry', '2027-02-10');

    expect(getButton(/^Permit expiry/)).toBeOnTheScreen();
    expect(listReminders(device)).toEqual([
      '2027-02-03 09:00 Permit expiry',
      '2027-02-09 09:00 Permit expiry',
    ]);
  });

  test('leaves the report date working', async () => {
    await renderApp({ reportSchedule: createSampleSchedule('2027-01-08') }, { readCatalog });

    await pressButtons('Employment Insurance', 'I sent my report');

    expect(screen.getByText('Friday, January 22')).toBeOnTheScreen();
  });
});

describe('a rendering error', () => {
  test('shows a retry that brings the screen back with its data', async () => {
    const Picker = jest.fn<null, []>(() => {
      throw new Error('Picker failed to render');
    });
    await renderApp(
      { trackedDates: [createSampleDate()] },
      { views: { dateTimePicker: { presentation: 'dialog', Picker } } },
    );
    await pressButtons(/^Next date/, /^Date, /);
    expect(getHeading('Something went wrong')).toBeOnTheScreen();
    // React reports every error that a boundary catches.
    expect(drainConsoleMessages()).toEqual([expect.stringContaining('Picker failed to render')]);

    await pressButton('Try again');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Permit expiry');
  });
});
