import { screen } from '@testing-library/react-native';
import { listReminders, readStoredDocument } from '../deviceQueries';
import type { FakeDevice } from '../fakes/createFakeDevice';
import { createSampleDate, createSampleWorksheet } from '../fakes/sampleData';
import { launchApp, renderApp, restartApp } from '../renderApp';
import {
  answerQuestion,
  enterText,
  getAnswerOption,
  getButton,
  getHeading,
  pauseTyping,
  pickValue,
  pressButton,
  pressButtons,
  pressControl,
  pressElement,
  queryButton,
  saveDate,
  swipeRow,
} from '../userActions';

const PERMIT_REMINDERS = ['2027-02-03 09:00 Permit expiry', '2027-02-09 09:00 Permit expiry'];

describe('1. first launch in Arabic', () => {
  test('lays the app out right to left', async () => {
    await launchApp();

    await pressControl('radio', 'العربية');

    expect(screen.getByTestId('direction-root')).toHaveStyle({ direction: 'rtl' });
  });

  test('shows the disclaimer before Home', async () => {
    await launchApp();

    await pressControl('radio', 'العربية');
    await pressButton('متابعة');

    expect(getHeading('دليل مستقل، وليس جهة حكومية')).toBeOnTheScreen();
    expect(queryButton('مواعيدي')).not.toBeOnTheScreen();
  });

  test('does not skip the disclaimer after a restart', async () => {
    const device = await launchApp();
    await pressControl('radio', 'العربية');
    await pressButton('متابعة');

    await restartApp(device);

    expect(getButton('متابعة')).toBeOnTheScreen();
    expect(queryButton('مواعيدي')).not.toBeOnTheScreen();
  });

  test('opens Home once the disclaimer is acknowledged', async () => {
    await launchApp();

    await pressControl('radio', 'العربية');
    await pressButtons('متابعة', 'فهمت');

    expect(getButton('مواعيدي')).toBeOnTheScreen();
  });
});

test('2. adding a date shows its row and schedules two notifications', async () => {
  const device = await renderApp();
  await pressButtons('My dates', 'Add a date');

  await saveDate('Permit expiry', '2027-02-10');

  expect(getButton('Permit expiry, In 30 days · 2 reminders, February 10, 2027')).toBeOnTheScreen();
  expect(listReminders(device)).toEqual(PERMIT_REMINDERS);
});

describe('3. delete with undo', () => {
  test('a swipe removes the row and its reminders', async () => {
    const device = await renderApp({ trackedDates: [createSampleDate()] });
    await pressButton('My dates');

    await swipeRow('Permit expiry', -300);

    expect(getHeading('No dates yet')).toBeOnTheScreen();
    expect(listReminders(device)).toEqual([]);
  });

  test('Undo restores the row and its reminders', async () => {
    const device = await renderApp({ trackedDates: [createSampleDate()] });
    await pressButton('My dates');
    await swipeRow('Permit expiry', -300);

    await pressButton('Undo');

    expect(getButton(/^Permit expiry/)).toBeOnTheScreen();
    expect(listReminders(device)).toEqual(PERMIT_REMINDERS);
  });
});

describe('4. a note like a social insurance number', () => {
  test('shows the warning', async () => {
    await renderApp();
    await pressButton('Add a date');

    await enterText('Private note', '123 456 789');
    await pauseTyping();

    expect(screen.getByText('Don’t store this number here.')).toBeOnTheScreen();
  });

  test('blocks saving', async () => {
    const device = await renderApp();
    await pressButton('Add a date');

    await enterText('Private note', '123 456 789');
    await saveDate('Permit expiry', '2027-02-10');

    expect(getButton('Save')).toBeOnTheScreen();
    expect(readStoredDocument(device).trackedDates).toEqual([]);
  });
});

describe('5. worksheet period limit', () => {
  async function createWorksheet(firstDay: string, lastDay: string): Promise<void> {
    await pressButtons('Employment Insurance', /^Worksheets/, 'New worksheet');
    await pickValue('First day', firstDay);
    await pickValue('Last day', lastDay);
    await pressButton('Start worksheet');
  }

  test('rejects 20 days', async () => {
    const device = await renderApp();

    await createWorksheet('2027-01-10', '2027-01-29');

    expect(screen.getByText('A period is 14 days at most. This one has 20.')).toBeOnTheScreen();
    expect(readStoredDocument(device).worksheets).toEqual([]);
  });

  test('saves 14 days', async () => {
    const device = await renderApp();

    await createWorksheet('2027-01-10', '2027-01-23');

    expect(readStoredDocument(device).worksheets).toMatchObject([
      { periodStart: '2027-01-10', periodEnd: '2027-01-23' },
    ]);
  });
});

describe('6. answers persist', () => {
  async function fillInWorksheet(): Promise<FakeDevice> {
    const device = await renderApp({ worksheets: [createSampleWorksheet('current', '2027-01-03')] });
    await pressButtons('Employment Insurance', /^Worksheets/, /^Jan 3 – 16/);
    await answerQuestion(/^Did you move/, 'Yes');
    await pressElement(screen.getAllByRole('button', { name: 'Add a note' })[0]);
    await enterText('Private note, Question 1', 'Moved to Sherbrooke');
    await pauseTyping();
    return device;
  }

  test('the answer and its note are there after a force-close', async () => {
    const device = await fillInWorksheet();

    await restartApp(device);
    await pressButtons('Employment Insurance', /^Worksheets/, /^Jan 3 – 16/);

    expect(getAnswerOption(/^Did you move/, 'Yes')).toBeChecked();
    expect(screen.getByLabelText('Private note, Question 1')).toHaveDisplayValue('Moved to Sherbrooke');
  });

  test('the note is unreadable in raw storage', async () => {
    const device = await fillInWorksheet();

    expect(readStoredDocument(device).worksheetAnswers[0]?.noteCipher).toMatch(/^[0-9a-f]+$/);
    expect(device.state.storedDocument).not.toContain('Sherbrooke');
    expect(device.state.storedDocument).not.toContain(Buffer.from('Sherbrooke').toString('hex'));
  });
});
