import { screen } from '@testing-library/react-native';
import { countCalls, getPageReader, listReminders, readStoredDocument } from '../deviceQueries';
import type { FakeDevice } from '../fakes/createFakeDevice';
import { createSampleDate, createSampleSchedule, createSampleWorksheet } from '../fakes/sampleData';
import { createConfirmationPage } from '../fakes/scriptedPages';
import { launchApp, renderApp, restartApp, runAction } from '../renderApp';
import {
  answerQuestion,
  enterSearchQuery,
  enterText,
  getAnswerOption,
  getButton,
  getHeading,
  moveToBackground,
  moveToForeground,
  pauseTyping,
  pickValue,
  pressBack,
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

test('7. searching "naissance" in English lists the new-baby services', async () => {
  await renderApp();
  await pressButton('Services');

  await enterSearchQuery('naissance');

  expect(getButton(/^Declaration of birth/)).toBeOnTheScreen();
  expect(getButton(/^Leave for a birth or adoption/)).toBeOnTheScreen();
  expect(queryButton(/^Employment Insurance regular benefits/)).not.toBeOnTheScreen();
});

test('8. an official page opened offline shows the offline message beside the guide', async () => {
  const device = await renderApp({}, { state: { isConnected: false } });
  await pressButtons('Guides', /^Canada child benefit/);

  await pressElement(screen.getAllByRole('link', { name: /^Open official page/ })[0]);

  expect(screen.getByText('You’re offline; the official page will open when you’re connected')).toBeVisible();
  expect(screen.getByText(/pays this benefit each month/)).toBeVisible();
  expect(countCalls(device, 'linking.openUrl')).toBe(0);
});

test('9. "No thanks" declines assisted mode and opens no accessibility prompt', async () => {
  const device = await renderApp({}, { state: { platform: 'android' } });
  await pressButtons('Employment Insurance', /^Assisted mode/);

  await pressButton('No thanks');

  expect(readStoredDocument(device).settings).toMatchObject({
    assistedConsent: 'declined',
    assistedStatus: 'off',
  });
  expect(getPageReader(device).getConfig()).toBeNull();
  expect(countCalls(device, 'pageReader.openAccessibilitySettings')).toBe(0);
});

describe('10. detected date', () => {
  async function showConfirmationPage(): Promise<FakeDevice> {
    const device = await renderApp(
      { settings: { assistedConsent: 'accepted', assistedStatus: 'on' } },
      {
        state: {
          platform: 'android',
          now: new Date('2027-02-28T10:00').getTime(),
          pageReaderStatus: { isServiceEnabled: true, isBrowserSupported: true },
        },
      },
    );
    await moveToBackground(device);
    await runAction(() => getPageReader(device).showPage(createConfirmationPage('2027-03-14')));
    await moveToForeground(device);
    return device;
  }

  test('the prompt offers the date', async () => {
    await showConfirmationPage();

    expect(screen.getByText('Next report date found')).toBeOnTheScreen();
    expect(screen.getByText('2027-03-14. Confirm?')).toBeOnTheScreen();
  });

  test('Confirm sets it as the confirmed report date', async () => {
    const device = await showConfirmationPage();

    await pressButton('Confirm');

    expect(getButton(/^Next EI report, Sunday, March 14, In 14 days, Confirmed/)).toBeOnTheScreen();
    expect(readStoredDocument(device).reportSchedule).toMatchObject({
      nextReportDate: '2027-03-14',
      status: 'confirmed',
      source: 'assisted',
    });
  });

  test('no page text is in storage', async () => {
    const device = await showConfirmationPage();

    await pressButton('Confirm');

    expect(JSON.stringify(device.state)).not.toMatch(/ZEBRA|was received|You can complete|2026-10-02/i);
  });
});

test('11. with notifications denied, the date saves and the permission banner shows', async () => {
  const permission = { isGranted: false, canAskAgain: false, isChannelBlocked: false };
  const device = await renderApp({}, { state: { permission } });
  await pressButtons('My dates', 'Add a date');

  await saveDate('Permit expiry', '2027-02-10');

  expect(readStoredDocument(device).trackedDates).toMatchObject([{ title: 'Permit expiry' }]);
  expect(screen.getByText(/^Notifications are off/)).toBeOnTheScreen();
  expect(getButton('Open settings')).toBeOnTheScreen();
});

describe('12. delete all data', () => {
  async function deleteAllData(): Promise<FakeDevice> {
    const device = await renderApp({
      trackedDates: [createSampleDate()],
      reportSchedule: createSampleSchedule('2027-01-17'),
      worksheets: [createSampleWorksheet('current', '2027-01-03')],
    });
    await pressButtons('Settings', 'Delete all data');
    await enterText('Type “delete” to confirm', 'delete');
    await pressButton('Delete everything');
    return device;
  }

  test('empties every list', async () => {
    await deleteAllData();

    await pressButtons('Continue', 'I understand', 'My dates');
    expect(getHeading('No dates yet')).toBeOnTheScreen();

    await pressBack();
    await pressButtons('Employment Insurance', /^Worksheets/);
    expect(getHeading('No worksheets yet')).toBeOnTheScreen();
  });

  test('leaves no notification scheduled', async () => {
    const device = await deleteAllData();

    expect(listReminders(device)).toEqual([]);
  });
});
