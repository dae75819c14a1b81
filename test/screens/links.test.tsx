import { fireEvent, screen } from '@testing-library/react-native';
import { drainConsoleMessages } from '../consoleRecorder';
import { countCalls, listFirstArguments } from '../deviceQueries';
import type { FakeDevice } from '../fakes/createFakeDevice';
import type { DeviceState } from '../fakes/deviceState';
import { createSampleWorksheet } from '../fakes/sampleData';
import { renderApp, runAction } from '../renderApp';
import { getButton, pressBack, pressButton, pressButtons, pressElement } from '../userActions';

const GUIDE_URL =
  'https://www.canada.ca/en/revenue-agency/services/child-family-benefits/canada-child-benefit.html';
const OFFLINE_MESSAGE = 'You’re offline; the official page will open when you’re connected';

async function openGuide(state: Partial<DeviceState> = {}): Promise<FakeDevice> {
  const device = await renderApp({}, { state });
  await pressButtons('Guides', /^Canada child benefit/);
  return device;
}

async function openOfficialPage(): Promise<void> {
  await pressElement(screen.getAllByRole('link', { name: /^Open official page/ })[0]);
}

describe('official pages', () => {
  test('open when connectivity is unknown', async () => {
    const device = await openGuide({ isConnected: null });

    await openOfficialPage();

    expect(listFirstArguments(device, 'linking.openUrl')).toEqual([GUIDE_URL]);
  });

  test('open when the last event said offline but a refresh says online', async () => {
    const device = await openGuide();
    await runAction(() => device.connectivity.setIsConnected(false));
    device.state.isConnected = true;

    await openOfficialPage();

    expect(listFirstArguments(device, 'linking.openUrl')).toEqual([GUIDE_URL]);
  });

  test('open when the connection returns', async () => {
    const device = await openGuide({ isConnected: false });
    await openOfficialPage();

    await runAction(() => device.connectivity.setIsConnected(true));

    expect(listFirstArguments(device, 'linking.openUrl')).toEqual([GUIDE_URL]);
    expect(screen.queryByText(OFFLINE_MESSAGE)).not.toBeOnTheScreen();
  });

  test('do not open when the connection returns on another screen', async () => {
    const device = await openGuide({ isConnected: false });
    await openOfficialPage();
    await pressBack();

    await runAction(() => device.connectivity.setIsConnected(true));

    expect(countCalls(device, 'linking.openUrl')).toBe(0);
  });

  test('open offline with "Try anyway"', async () => {
    const device = await openGuide({ isConnected: false });
    await openOfficialPage();

    await pressButton('Try anyway');

    expect(listFirstArguments(device, 'linking.openUrl')).toEqual([GUIDE_URL]);
  });

  test('can be copied when no browser opens', async () => {
    const device = await openGuide();
    device.recorder.failCalls('linking.openUrl');
    await openOfficialPage();

    await pressButton('Copy link');

    expect(listFirstArguments(device, 'clipboard.copyText')).toEqual([GUIDE_URL]);
  });
});

describe('phone numbers', () => {
  async function openHub(state: Partial<DeviceState> = {}): Promise<FakeDevice> {
    const device = await renderApp({}, { state });
    await pressButton('Employment Insurance');
    return device;
  }

  test('can be called offline', async () => {
    const device = await openHub({ isConnected: false });

    await pressButton(/^Call 1-800-206-7218/);

    expect(listFirstArguments(device, 'linking.openUrl')).toEqual(['tel:18002067218']);
  });

  test('are copied by a long press', async () => {
    const device = await openHub();
    const callButton = getButton(/^Call 1-800-206-7218/);

    await runAction(() => fireEvent(callButton, 'longPress'));

    expect(listFirstArguments(device, 'clipboard.copyText')).toEqual(['1-800-206-7218']);
  });

  test('can be copied when the call does not start', async () => {
    const device = await openHub();
    device.recorder.failCalls('linking.openUrl');

    await pressButtons(/^Call 1-800-206-7218/, 'Copy number');

    expect(listFirstArguments(device, 'clipboard.copyText')).toEqual(['1-800-206-7218']);
  });

  test('are direction-isolated on screen in Arabic', async () => {
    await renderApp({ settings: { language: 'ar' } });

    await pressButton('تأمين العمل');

    expect(screen.getByText('اتصل بالرقم \u20661-800-206-7218\u2069')).toBeOnTheScreen();
  });

  test('have no direction mark in the tel: URL or the clipboard in Arabic', async () => {
    const device = await renderApp({ settings: { language: 'ar' } });

    await pressButtons('تأمين العمل', /^اتصل بالرقم 1-800-206-7218/, 'نسخ الرقم 1-800-206-7218');

    expect(listFirstArguments(device, 'linking.openUrl')).toEqual(['tel:18002067218']);
    expect(listFirstArguments(device, 'clipboard.copyText')).toEqual(['1-800-206-7218']);
  });
});

describe('ad slot', () => {
  test('shows on Home', async () => {
    await renderApp();

    expect(screen.getByText('Placeholder ad')).toBeOnTheScreen();
  });

  test('is requested as non-personalized', async () => {
    const AdSlot = jest.fn((_props: { isPersonalized: false }) => null);

    await renderApp({}, { views: { AdSlot } });

    expect(AdSlot.mock.lastCall?.[0]).toEqual({ isPersonalized: false });
  });

  test('is hidden when the app starts offline', async () => {
    await renderApp({}, { state: { isConnected: false } });

    expect(screen.queryByText('Placeholder ad')).not.toBeOnTheScreen();
  });

  test('is hidden when the connection drops', async () => {
    const device = await renderApp();

    await runAction(() => device.connectivity.setIsConnected(false));

    expect(screen.queryByText('Placeholder ad')).not.toBeOnTheScreen();
  });

  test('is collapsed, with Home intact, when the ad throws', async () => {
    function AdSlot(): never {
      throw new Error('AdSlot failed to render');
    }

    await renderApp({}, { views: { AdSlot } });

    // React reports every error that a boundary catches.
    expect(drainConsoleMessages()).toEqual([expect.stringContaining('AdSlot failed to render')]);
    expect(getButton('My dates')).toBeOnTheScreen();
  });

  test.each([
    { screenName: 'Worksheets', path: [/^Worksheets/] },
    { screenName: 'Worksheet', path: [/^Worksheets/, /^Jan 3 – 16/] },
    { screenName: 'WorksheetReview', path: [/^Worksheets/, /^Jan 3 – 16/, 'Review my answers'] },
    { screenName: 'AssistedMode', path: [/^Assisted mode/] },
  ])('is absent from $screenName', async ({ path }) => {
    await renderApp({ worksheets: [createSampleWorksheet('current', '2027-01-03')] });

    await pressButtons('Employment Insurance', ...path);

    expect(screen.queryByText('Placeholder ad')).not.toBeOnTheScreen();
  });
});
