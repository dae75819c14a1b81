import { screen } from '@testing-library/react-native';
import { drainConsoleMessages } from '../consoleRecorder';
import { countCalls, getPageReader, readStoredDocument } from '../deviceQueries';
import type { FakeDevice } from '../fakes/createFakeDevice';
import { createSampleSchedule, createSampleWorksheet, type SampleData } from '../fakes/sampleData';
import { createConfirmationPage, TRAINING_QUESTION_PAGE, WORK_QUESTION_PAGE } from '../fakes/scriptedPages';
import { renderApp, restartApp, runAction } from '../renderApp';
import {
  getButton,
  getHeading,
  leaveAndReturn,
  moveToBackground,
  moveToForeground,
  pickValue,
  pressButton,
  pressButtons,
  queryButton,
} from '../userActions';

const CONFIRMATION_PAGE = createConfirmationPage('2027-01-24');
const PROMPT = '2027-01-24. Confirm?';

function renderWithModeOn({ settings, ...data }: SampleData = {}): Promise<FakeDevice> {
  return renderApp(
    { ...data, settings: { assistedConsent: 'accepted', assistedStatus: 'on', ...settings } },
    {
      state: { platform: 'android', pageReaderStatus: { isServiceEnabled: true, isBrowserSupported: true } },
    },
  );
}

async function openAssistedMode(): Promise<void> {
  await pressButtons('Employment Insurance', /^Assisted mode/);
}

/** Switches to the browser, shows each page there, and stays in the browser. */
async function showPages(device: FakeDevice, ...pages: string[]): Promise<void> {
  await moveToBackground(device);
  await runAction(() => pages.forEach(getPageReader(device).showPage));
}

async function visitPages(device: FakeDevice, ...pages: string[]): Promise<void> {
  await showPages(device, ...pages);
  await moveToForeground(device);
}

describe('availability', () => {
  test.each([
    { state: { platform: 'ios' }, message: /^On iPhone and iPad, apps cannot read a browser page/ },
    {
      state: { platform: 'android', hasPageReader: false },
      message: /^This version of the app does not include it/,
    },
  ] as const)('with $state, the screen says that the mode is not available', async ({ state, message }) => {
    await renderApp({}, { state });

    await openAssistedMode();

    expect(getHeading('Assisted mode is not available')).toBeOnTheScreen();
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(queryButton('Accept')).not.toBeOnTheScreen();
  });

  test('an unsupported default browser gets a notice', async () => {
    const device = await renderWithModeOn();
    await openAssistedMode();

    device.state.pageReaderStatus.isBrowserSupported = false;
    await leaveAndReturn(device);

    expect(screen.getByText(/^Assisted mode cannot read your default browser/)).toBeOnTheScreen();
  });
});

describe('consent', () => {
  test('Accept opens the accessibility settings', async () => {
    const device = await renderApp({}, { state: { platform: 'android' } });
    await openAssistedMode();

    await pressButton('Accept');

    expect(countCalls(device, 'pageReader.openAccessibilitySettings')).toBe(1);
    expect(screen.getByText('Waiting for you')).toBeOnTheScreen();
  });

  test('the mode is on after a return with the service enabled', async () => {
    const device = await renderApp({}, { state: { platform: 'android' } });
    await openAssistedMode();
    await pressButton('Accept');

    getPageReader(device).setServiceEnabled(true);
    await leaveAndReturn(device);

    expect(getHeading('Assisted mode is on')).toBeOnTheScreen();
  });

  test('"Turn off" disables the system service and stops the reader', async () => {
    const device = await renderWithModeOn();
    await openAssistedMode();

    await pressButton('Turn off');

    expect(device.state.pageReaderStatus.isServiceEnabled).toBe(false);
    expect(getPageReader(device).getConfig()).toBeNull();
    expect(getButton('Accept')).toBeOnTheScreen();
  });

  test('a service revoked while the app was closed shows as off', async () => {
    const device = await renderWithModeOn();

    await restartApp(device, { pageReaderStatus: { isServiceEnabled: false, isBrowserSupported: true } });
    await openAssistedMode();

    expect(getHeading('Assisted mode was turned off')).toBeOnTheScreen();
  });
});

describe('detected date', () => {
  test('is offered after a restart', async () => {
    const device = await renderWithModeOn();
    await showPages(device, CONFIRMATION_PAGE);

    await restartApp(device);

    expect(screen.getByText(PROMPT)).toBeOnTheScreen();
  });

  test('raises one notification for a page emitted 50 times', async () => {
    const device = await renderWithModeOn();

    await showPages(device, ...Array<string>(50).fill(CONFIRMATION_PAGE));

    expect(device.state.deliveredNotifications).toEqual([
      { id: 'detectedDate', title: 'Next report date found', body: 'Sunday, January 24. Confirm?' },
    ]);
  });

  test('Discard leaves the schedule as it was', async () => {
    const device = await renderWithModeOn({ reportSchedule: createSampleSchedule('2027-01-17') });
    await visitPages(device, CONFIRMATION_PAGE);

    await pressButton('Discard');

    expect(getButton(/^Next EI report, Sunday, January 17, In 6 days, Date confirmed/)).toBeOnTheScreen();
  });

  test('is not offered again after Discard', async () => {
    const device = await renderWithModeOn();
    await visitPages(device, CONFIRMATION_PAGE);
    await pressButton('Discard');

    await visitPages(device, ...Array<string>(50).fill(CONFIRMATION_PAGE));

    expect(screen.queryByText(PROMPT)).not.toBeOnTheScreen();
    expect(countCalls(device, 'notifications.presentNow')).toBe(1);
  });

  test('Edit saves a corrected date as manual', async () => {
    const device = await renderWithModeOn();
    await visitPages(device, CONFIRMATION_PAGE);

    await pressButton('Edit');
    await pickValue('Next report date', '2027-01-25');
    await pressButton('Save');

    expect(readStoredDocument(device)).toMatchObject({
      reportSchedule: { nextReportDate: '2027-01-25', status: 'confirmed', source: 'manual' },
      settings: { detectedDate: null },
    });
  });

  test('once confirmed, a future date does not offer "I sent my report"', async () => {
    const device = await renderWithModeOn({ reportSchedule: createSampleSchedule('2027-01-10') });
    await visitPages(device, CONFIRMATION_PAGE);

    await pressButtons('Confirm', 'Employment Insurance');

    expect(screen.getByText('Sunday, January 24')).toBeOnTheScreen();
    expect(queryButton('I sent my report')).not.toBeOnTheScreen();
  });

  test('waits for the app to be unlocked', async () => {
    const device = await renderWithModeOn({ settings: { appLock: true } });
    await showPages(device, CONFIRMATION_PAGE);
    const restartedDevice = await restartApp(device, { authenticationResult: 'pending' });
    expect(screen.queryByText(PROMPT, { includeHiddenElements: true })).not.toBeOnTheScreen();

    await runAction(() => restartedDevice.authentication.answerPrompt(true));

    expect(screen.getByText(PROMPT)).toBeOnTheScreen();
  });
});

describe('question highlight', () => {
  test('marks only the last question that the page showed', async () => {
    const device = await renderWithModeOn({ worksheets: [createSampleWorksheet('current', '2027-01-03')] });
    await pressButtons('Employment Insurance', /^Worksheets/, /^Jan 3 – 16/);

    await visitPages(device, TRAINING_QUESTION_PAGE, WORK_QUESTION_PAGE);

    const labels = screen
      .getAllByText(/^Question [3-6]$|^On the official site now$/)
      .map(({ props }) => props.children);
    expect(labels).toEqual([
      'Question 3',
      'Question 4',
      'On the official site now',
      'Question 5',
      'Question 6',
    ]);
  });
});

test('page text reaches neither storage, notifications, any other adapter nor the console', async () => {
  const device = await renderWithModeOn();

  await visitPages(device, WORK_QUESTION_PAGE, CONFIRMATION_PAGE);
  await pressButton('Confirm');

  expect(JSON.stringify([device.state, device.recorder.calls])).not.toMatch(
    /ZEBRA|was received|You can complete|2026-10-02|unpaid work|Internet Reporting/i,
  );
  expect(drainConsoleMessages()).toEqual([]);
});
