import { screen } from '@testing-library/react-native';
import { countCalls, getPageReader, listReminders, readStoredDocument } from '../deviceQueries';
import type { FakeDevice } from '../fakes/createFakeDevice';
import { createSampleDate, createSampleSchedule, createSampleWorksheet } from '../fakes/sampleData';
import { createConfirmationPage } from '../fakes/scriptedPages';
import { renderApp, runAction } from '../renderApp';
import {
  enterSearchQuery,
  enterText,
  getButton,
  getHeading,
  moveToBackground,
  moveToForeground,
  pressBack,
  pressButton,
  pressButtons,
  pressElement,
  queryButton,
  saveDate,
} from '../userActions';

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

    expect(getButton(/^Next EI report, Sunday, March 14, In 14 days, Date confirmed/)).toBeOnTheScreen();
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
