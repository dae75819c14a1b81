import { screen } from '@testing-library/react-native';
import { countCalls, readStoredDocument } from '../deviceQueries';
import type { FakeDevice } from '../fakes/createFakeDevice';
import { createSampleSchedule, createSampleWorksheet } from '../fakes/sampleData';
import { renderApp, restartApp } from '../renderApp';
import {
  answerDialog,
  answerQuestion,
  enterText,
  getButton,
  getHeading,
  moveToBackground,
  pauseTyping,
  pickValue,
  pressBack,
  pressButton,
  pressButtons,
  pressControl,
  pressElement,
} from '../userActions';

const CURRENT_WORKSHEET = createSampleWorksheet('current', '2027-01-03');
const NOTE_LABEL = 'Private note, Question 1';

async function openWorksheetList(): Promise<FakeDevice> {
  const device = await renderApp({
    worksheets: [CURRENT_WORKSHEET],
    reportSchedule: createSampleSchedule('2027-01-17'),
  });
  await pressButtons('Employment Insurance', /^Worksheets/);
  return device;
}

async function openWorksheet(): Promise<FakeDevice> {
  const device = await openWorksheetList();
  await pressButton(/^Jan 3 – 16/);
  return device;
}

async function openNote(): Promise<FakeDevice> {
  const device = await openWorksheet();
  await pressElement(screen.getAllByRole('button', { name: 'Add a note' })[0]);
  return device;
}

describe('new worksheet', () => {
  test('starts on the two weeks after the last one', async () => {
    await openWorksheetList();

    await pressButton('New worksheet');

    expect(getButton('First day, Sunday, January 17, 2027')).toBeOnTheScreen();
    expect(getButton('Last day, Saturday, January 30, 2027')).toBeOnTheScreen();
  });

  test.each([
    ['2027-01-23', 'The last day is before the first day. Change one of them.'],
    ['2027-02-07', 'A period is 14 days at most. This one has 15.'],
  ])('January 24 to %s gets a message at the last day, and keeps the first', async (lastDay, message) => {
    await openWorksheetList();
    await pressButton('New worksheet');

    await pickValue('First day', '2027-01-24');
    await pickValue('Last day', lastDay);

    expect(getButton(/^Last day, /)).toHaveProp('accessibilityHint', message);
    expect(getButton('First day, Sunday, January 24, 2027')).toBeOnTheScreen();
    expect(getButton('Start worksheet')).toBeDisabled();
  });

  test('an overlap gets a warning and is allowed', async () => {
    await openWorksheetList();
    await pressButton('New worksheet');

    await pickValue('First day', '2027-01-10');

    expect(screen.getByText(/^These dates overlap your worksheet for Jan 3 – 16/)).toBeOnTheScreen();
    expect(getButton('Start worksheet')).toBeEnabled();
  });
});

describe('answers', () => {
  test.each([
    [/^Were you outside Canada/, 'Yes', 'The exact dates you were away.'],
    [/^Were you ready and able/, 'No', 'The dates you were not ready or able to work, and why.'],
  ])('%s answered "%s" shows what to have ready', async (question, answer, expectedText) => {
    await openWorksheet();

    await answerQuestion(question, answer);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('the review shows hours and pay as typed', async () => {
    await openWorksheet();
    await answerQuestion(/^Did you work or have earnings/, 'Yes');
    await enterText('Week 1, Hours', '١٢');
    await enterText('Week 1, Pay before deductions', '210,50');

    await pressButton('Review my answers');

    expect(screen.getByText('١٢')).toBeOnTheScreen();
    expect(screen.getByText('210,50')).toBeOnTheScreen();
  });

  test('finishing a worksheet does not move the report date', async () => {
    const device = await openWorksheet();
    await pressButton('Review my answers');

    await pressControl('switch', /^Worksheet finished/);

    expect(readStoredDocument(device)).toMatchObject({
      worksheets: [{ status: 'done' }],
      reportSchedule: { nextReportDate: '2027-01-17' },
    });
  });
});

describe('notes', () => {
  test('a note typed just before switching to the browser survives a killed process', async () => {
    const device = await openNote();
    await enterText(NOTE_LABEL, 'Moved on January 5');

    await moveToBackground(device);
    await restartApp(device);
    await pressButtons('Employment Insurance', /^Worksheets/, /^Jan 3 – 16/);

    expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('Moved on January 5');
  });

  test('a note typed just before going back is saved', async () => {
    await openNote();
    await enterText(NOTE_LABEL, 'Moved on January 5');

    await pressBack();
    await pressButton(/^Jan 3 – 16/);

    expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('Moved on January 5');
  });

  test('typing schedules no notification', async () => {
    const device = await openNote();
    device.recorder.calls.length = 0;

    await enterText(NOTE_LABEL, 'Moved to Sherbrooke');
    await pauseTyping();

    expect(countCalls(device, 'storage.write')).toBe(1);
    expect(device.recorder.calls.filter(({ name }) => name.startsWith('notifications.'))).toEqual([]);
  });

  test('no part of a forbidden number is stored, even with pauses in typing', async () => {
    const device = await openNote();

    for (const text of ['123', '123 456 ', '123 456 789']) {
      await enterText(NOTE_LABEL, text);
      await pauseTyping();
    }
    await moveToBackground(device);

    expect(readStoredDocument(device).worksheetAnswers).toEqual([]);
  });

  test.each([
    { input: 'a forbidden number', text: '123 456 789', message: 'Don’t store this number here.' },
    {
      input: '5,001 characters',
      text: 'a'.repeat(5001),
      message: 'Shorten this to 5000 characters. It has 5001.',
    },
  ])('$input gets a message at the field, and the answer is still saved', async ({ text, message }) => {
    const device = await openNote();

    await enterText(NOTE_LABEL, text);
    await answerQuestion(/^Did you move/, 'Yes');
    await pauseTyping();

    expect(screen.getByLabelText(NOTE_LABEL)).toHaveProp('accessibilityHint', message);
    expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue(text);
    expect(readStoredDocument(device).worksheetAnswers).toMatchObject([{ answer: 'yes', noteCipher: '' }]);
  });

  test('leaving with a note that cannot be saved asks first', async () => {
    const device = await openNote();
    await enterText(NOTE_LABEL, '123 456 789');

    await pressBack();
    await answerDialog(device, 'Keep editing');

    expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('123 456 789');
  });
});

describe('deleting', () => {
  test('Cancel keeps the worksheet', async () => {
    const device = await openWorksheet();

    await pressButton('Delete');
    await answerDialog(device, 'Cancel');

    expect(readStoredDocument(device).worksheets).toHaveLength(1);
  });

  test('removes the worksheet with its answers and a note that is being typed', async () => {
    const device = await openNote();
    await answerQuestion(/^Did you move/, 'Yes');
    await enterText(NOTE_LABEL, 'Moved to Sherbrooke');

    await pressButton('Delete');
    await answerDialog(device, 'Delete');

    expect(getHeading('No worksheets yet')).toBeOnTheScreen();
    expect(readStoredDocument(device)).toMatchObject({ worksheets: [], worksheetAnswers: [] });
  });

  test('asks nothing more when a note cannot be saved', async () => {
    const device = await openNote();
    await enterText(NOTE_LABEL, '123 456 789');

    await pressButton('Delete');
    await answerDialog(device, 'Delete');

    expect(getHeading('No worksheets yet')).toBeOnTheScreen();
  });
});
