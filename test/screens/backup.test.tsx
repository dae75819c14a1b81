import { screen } from '@testing-library/react-native';
import { countCalls, listFirstArguments, listReminders, readStoredDocument } from '../deviceQueries';
import type { FakeDevice } from '../fakes/createFakeDevice';
import {
  createOnboardedState,
  createSampleDate,
  encryptSampleNote,
  type SampleData,
} from '../fakes/sampleData';
import { renderApp, restartApp } from '../renderApp';
import {
  enterText,
  getButton,
  getHeading,
  leaveAndReturn,
  moveToBackground,
  moveToForeground,
  pressBack,
  pressButton,
  pressButtons,
} from '../userActions';

const RECOVERY_KEY = '00112233445566778899aabbccddeeff';
const NOTE = 'Bring two photos';

async function openExport(data: SampleData = {}): Promise<FakeDevice> {
  const trackedDates = [createSampleDate({ noteCipher: encryptSampleNote(NOTE) })];
  const keys = { ...createOnboardedState().keys, recoveryKey: RECOVERY_KEY };
  const device = await renderApp({ trackedDates, ...data }, { state: { keys } });
  await pressButtons('Settings', 'Export');
  return device;
}

/** Exports from one phone, then opens Restore from the empty date list of a second phone. */
async function moveToNewPhone(data?: SampleData): Promise<{ device: FakeDevice; fileText: string }> {
  const oldDevice = await openExport(data);
  await pressButton('Save or send the file');
  const device = await restartApp(oldDevice, {
    ...createOnboardedState(),
    keys: {},
    scheduledRequests: [],
    alarmIds: [],
  });
  await pressButtons('My dates', 'Restore from an export');
  return { device, fileText: oldDevice.state.cachedFiles[0]?.text ?? '' };
}

async function chooseFile(device: FakeDevice, text: string | null, byteCount?: number): Promise<void> {
  device.files.setPickedFile(text, byteCount);
  await pressButton('Choose a file');
}

async function reopenRestore(): Promise<void> {
  await pressBack();
  await pressButtons('Settings', 'Restore from an export');
}

describe('export', () => {
  test('shares one JSON file, with readable titles and encrypted notes', async () => {
    const device = await openExport();

    await pressButton('Save or send the file');

    const [file] = device.state.cachedFiles;
    expect(file).toMatchObject({ name: 'benefits-guide-2027-01-11.json', mimeType: 'application/json' });
    expect(file?.text).toContain('Permit expiry');
    expect(file?.text).not.toContain(NOTE);
  });

  test('"Copy key" copies the recovery key', async () => {
    const device = await openExport();

    await pressButton('Copy key');

    expect(listFirstArguments(device, 'clipboard.copyText')).toEqual([
      '0011-2233-4455-6677-8899-AABB-CCDD-EEFF',
    ]);
  });

  test('a failed share is shown', async () => {
    const device = await openExport();
    device.recorder.failCalls('files.share');

    await pressButton('Save or send the file');

    expect(screen.getByText('The file could not be shared. Try again.')).toBeOnTheScreen();
  });

  test('is disabled until the recovery key is stored', async () => {
    const device = await renderApp({}, { failingCalls: ['keyStore.write'] });
    await pressButtons('Settings', 'Export');
    expect(getButton('Save or send the file')).toBeDisabled();

    device.recorder.clearFailures();
    await pressButton('Try again');

    expect(getButton('Save or send the file')).toBeEnabled();
  });

  test('is still open on return from the share sheet, with app lock on', async () => {
    const device = await openExport({ settings: { appLock: true } });
    await pressButton('Save or send the file');

    await leaveAndReturn(device, 120_000);

    expect(getButton('Copy key')).toBeOnTheScreen();
  });
});

describe('restore', () => {
  test('previews the file and changes nothing yet', async () => {
    const { device, fileText } = await moveToNewPhone();

    await chooseFile(device, fileText);

    expect(getHeading('Exported on January 11, 2027')).toBeOnTheScreen();
    expect(screen.getByText('Dates')).toBeOnTheScreen();
    expect(readStoredDocument(device).trackedDates).toEqual([]);
  });

  test('brings the notes with a key typed in lower case with spaces', async () => {
    const { device, fileText } = await moveToNewPhone();
    await chooseFile(device, fileText);

    await enterText('Recovery key', '0011 2233 4455 6677 8899 aabb ccdd eeff');
    await pressButtons('Restore', /^Permit expiry/);

    expect(screen.getByLabelText('Private note')).toHaveDisplayValue(NOTE);
  });

  test.each([
    ['f'.repeat(32), /^This key does not match this file/],
    ['0011', /^The key has 32 letters and digits/],
  ])('the key %s gets a message and restores nothing', async (keyText, message) => {
    const { device, fileText } = await moveToNewPhone();
    await chooseFile(device, fileText);

    await enterText('Recovery key', keyText);
    await pressButton('Restore');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(readStoredDocument(device).trackedDates).toEqual([]);
  });

  test('without the key, shows the note as unavailable', async () => {
    const { device, fileText } = await moveToNewPhone();
    await chooseFile(device, fileText);

    await pressButtons('Restore without notes', /^Permit expiry/);

    expect(screen.getByText(/^Note unavailable/)).toBeOnTheScreen();
  });

  test('the same file twice gives one row and one set of reminders', async () => {
    const { device, fileText } = await moveToNewPhone();
    await chooseFile(device, fileText);
    await pressButton('Restore without notes');

    await reopenRestore();
    await chooseFile(device, fileText);
    await enterText('Recovery key', RECOVERY_KEY);
    await pressButton('Restore');

    expect(readStoredDocument(device).trackedDates).toHaveLength(1);
    expect(listReminders(device)).toEqual([
      '2027-02-03 09:00 Permit expiry',
      '2027-02-09 09:00 Permit expiry',
    ]);
  });

  test('says when the phone already has everything', async () => {
    const { device, fileText } = await moveToNewPhone({ trackedDates: [createSampleDate()] });
    await chooseFile(device, fileText);
    await pressButton('Restore');

    await reopenRestore();
    await chooseFile(device, fileText);

    expect(screen.getByText(/^This phone already has everything/)).toBeOnTheScreen();
    expect(getButton('Restore')).toBeDisabled();
  });

  test('keeps the preview on return from the file picker', async () => {
    const { device, fileText } = await moveToNewPhone();

    await moveToBackground(device);
    await chooseFile(device, fileText);
    await moveToForeground(device);

    expect(getHeading('Exported on January 11, 2027')).toBeOnTheScreen();
  });

  test('a cancelled file picker shows no error', async () => {
    const device = await renderApp();
    await pressButtons('Settings', 'Restore from an export');

    await chooseFile(device, null);

    expect(screen.queryByText('Nothing was changed')).not.toBeOnTheScreen();
  });
});

describe('a file that cannot be restored', () => {
  test.each<{ fault: string; editText: (text: string) => string; message: RegExp }>([
    {
      fault: 'truncation',
      editText: (text) => text.slice(0, -40),
      message: /^This file is cut short or damaged/,
    },
    {
      fault: 'foreign content',
      editText: () => '{"contacts":[]}',
      message: /^This file is not an export from this app/,
    },
    {
      fault: 'a newer format',
      editText: (text) => text.replace('"formatVersion": 1', '"formatVersion": 999'),
      message: /^This file comes from a newer version/,
    },
    {
      fault: 'the date 2027-02-31',
      editText: (text) => text.replace('2027-02-10', '2027-02-31'),
      message: /invalid entry \(Dates, number 1, “Permit expiry”\)/,
    },
  ])('names the cause and changes nothing for $fault', async ({ editText, message }) => {
    const { device, fileText } = await moveToNewPhone();

    await chooseFile(device, editText(fileText));

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(countCalls(device, 'storage.write')).toBe(0);
  });

  test('is refused before it is read when it is over 20 MB', async () => {
    const device = await renderApp();
    await pressButtons('Settings', 'Restore from an export');

    await chooseFile(device, '{}', 21_000_000);

    expect(screen.getByText(/^This file is over 20 MB/)).toBeOnTheScreen();
    expect(countCalls(device, 'files.readText')).toBe(0);
  });
});
