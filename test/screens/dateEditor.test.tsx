import { fireEvent, screen } from '@testing-library/react-native';
import { countCalls, listReminders, readStoredDocument } from '../deviceQueries';
import type { FakeDevice } from '../fakes/createFakeDevice';
import { createSampleDate } from '../fakes/sampleData';
import { advanceTimers, renderApp, restartApp, runAction } from '../renderApp';
import {
  answerDialog,
  enterText,
  getButton,
  getHeading,
  pauseTyping,
  pickValue,
  pressBack,
  pressButton,
  pressButtons,
  pressControl,
  saveDate,
} from '../userActions';

async function openNewDate(): Promise<FakeDevice> {
  const device = await renderApp();
  await pressButtons('My dates', 'Add a date');
  return device;
}

async function openStoredDate(trackedDate = createSampleDate()): Promise<FakeDevice> {
  const device = await renderApp({ trackedDates: [trackedDate] });
  await pressButtons('My dates', /^Permit expiry/);
  return device;
}

describe('invalid input', () => {
  const VALID_TEXTS = { Title: 'Permit expiry', 'Private note': 'Bring two photos' };

  test.each([
    { input: 'an empty title', label: 'Title', text: '', message: 'Enter a title.' },
    {
      input: 'an 81-character title',
      label: 'Title',
      text: 'a'.repeat(81),
      message: 'Shorten this to 80 characters. It has 81.',
    },
    {
      input: 'a forbidden number in the title',
      label: 'Title',
      text: 'SIN 123-456-789',
      message: 'Don’t store this number here.',
    },
    {
      input: 'a forbidden number in Arabic digits',
      label: 'Private note',
      text: '١٢٣ ٤٥٦ ٧٨٩',
      message: 'Don’t store this number here.',
    },
    {
      input: 'a forbidden number with dots',
      label: 'Private note',
      text: '123.456.789',
      message: 'Don’t store this number here.',
    },
    {
      input: 'a 5,001-character note',
      label: 'Private note',
      text: 'a'.repeat(5001),
      message: 'Shorten this to 5000 characters. It has 5001.',
    },
  ])('$input gets a message at its field, and no input is lost', async ({ label, text, message }) => {
    const device = await openNewDate();
    const texts = { ...VALID_TEXTS, [label]: text };

    await enterText('Private note', texts['Private note']);
    await saveDate(texts.Title, '2027-02-10');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText(label)).toHaveProp('accessibilityHint', message);
    expect(screen.getByLabelText('Title')).toHaveDisplayValue(texts.Title);
    expect(screen.getByLabelText('Private note')).toHaveDisplayValue(texts['Private note']);
    expect(getButton('Date, Wednesday, February 10, 2027')).toBeOnTheScreen();
    expect(readStoredDocument(device).trackedDates).toEqual([]);
  });

  test('a missing date gets a message at its field', async () => {
    await openNewDate();
    await enterText('Title', 'Permit expiry');

    await pressButton('Save');

    expect(getButton('Date, Choose a date')).toHaveProp('accessibilityHint', 'Choose a date.');
  });

  test('a custom reminder of 61 days gets a message at its field', async () => {
    await openNewDate();
    await pressControl('checkbox', 'Custom');
    await enterText('Days before (0 to 60)', '61');

    await saveDate('Permit expiry', '2027-06-10');

    expect(screen.getByText('Enter a whole number from 0 to 60.')).toBeOnTheScreen();
  });

  test('a corrected form saves', async () => {
    const device = await openNewDate();
    await saveDate('', '2027-02-10');

    await enterText('Title', 'Permit expiry');
    await pressButton('Save');

    expect(readStoredDocument(device).trackedDates).toMatchObject([
      { title: 'Permit expiry', date: '2027-02-10' },
    ]);
  });

  test.each(['514 555 0123', '2027-01-10 2027-01-23'])('the note "%s" is allowed', async (note) => {
    await openNewDate();
    await enterText('Private note', note);

    await saveDate('Permit expiry', '2027-02-10');
    await pressButton(/^Permit expiry/);

    expect(screen.getByLabelText('Private note')).toHaveDisplayValue(note);
  });

  test('the warning does not show while a phone number is being typed', async () => {
    await openNewDate();

    await enterText('Private note', '514 555 012');
    await advanceTimers(300);

    expect(screen.queryByText('Don’t store this number here.')).not.toBeOnTheScreen();
  });
});

describe('saving', () => {
  test('a double tap on Save adds one date', async () => {
    const device = await openNewDate();
    await enterText('Title', 'Permit expiry');
    await pickValue('Date', '2027-02-10');
    const saveButton = getButton('Save');

    await runAction(() => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    expect(readStoredDocument(device).trackedDates).toHaveLength(1);
  });

  test('a changed date replaces its reminders', async () => {
    const device = await openStoredDate();

    await pickValue('Date', '2027-02-20');
    await pressButton('Save');

    expect(listReminders(device)).toEqual([
      '2027-02-13 09:00 Permit expiry',
      '2027-02-19 09:00 Permit expiry',
    ]);
  });

  test('a day picked with the time 21:30 is unchanged after a restart', async () => {
    const device = await openNewDate();
    await pickValue('Time (optional)', '21:30');
    await saveDate('Permit expiry', '2027-03-14');

    await restartApp(device);
    await pressButtons('My dates', /^Permit expiry/);

    expect(readStoredDocument(device).trackedDates).toMatchObject([{ date: '2027-03-14', time: '21:30' }]);
    expect(getButton('Date, Sunday, March 14, 2027')).toBeOnTheScreen();
  });

  test('typing in the note schedules no notification', async () => {
    const device = await openStoredDate();
    device.recorder.calls.length = 0;

    await enterText('Private note', 'Bring two photos');
    await pauseTyping();

    expect(countCalls(device, 'notifications.schedule')).toBe(0);
  });
});

describe('reminder preview', () => {
  test('lists the day of each reminder', async () => {
    await openStoredDate();

    expect(screen.getByText('Wednesday, February 3 · 9:00 a.m.')).toBeOnTheScreen();
    expect(screen.getByText('Tuesday, February 9 · 9:00 a.m.')).toBeOnTheScreen();
  });

  test('says when every reminder is past', async () => {
    await openNewDate();

    await pickValue('Date', '2027-01-11');

    expect(screen.getByText(/^These reminders are all in the past/)).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  test('an unchanged form closes without a question', async () => {
    await openStoredDate();

    await pressBack();

    expect(getButton('Add all to my calendar')).toBeOnTheScreen();
  });

  test('"Keep editing" keeps the typed text', async () => {
    const device = await openStoredDate();
    await enterText('Title', 'Study permit');

    await pressBack();
    await answerDialog(device, 'Keep editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Study permit');
  });

  test('"Discard" closes the editor and leaves the date as it was', async () => {
    const device = await openStoredDate();
    await enterText('Title', 'Study permit');

    await pressBack();
    await answerDialog(device, 'Discard');

    expect(getButton(/^Permit expiry/)).toBeOnTheScreen();
  });

  test('Delete closes an edited form without a question', async () => {
    await openStoredDate();
    await enterText('Title', 'Study permit');

    await pressButton('Delete');

    expect(getHeading('No dates yet')).toBeOnTheScreen();
  });
});
