import { screen } from '@testing-library/react-native';
import type { ComponentProps } from 'react';
import { I18nManager } from 'react-native';
import { readStoredDocument } from '../deviceQueries';
import { createFakeViews } from '../fakes/fakeViews';
import { createSampleDate } from '../fakes/sampleData';
import { launchApp, renderApp } from '../renderApp';
import { enterText, getButton, getHeading, pressButton, pressButtons, pressControl } from '../userActions';

describe('language', () => {
  test('the first launch starts in the device’s language', async () => {
    await launchApp({ state: { languageCodes: ['de', 'fr'] } });

    expect(screen.getByRole('radio', { name: 'Français' })).toBeChecked();
  });

  test('choosing Arabic turns the layout at once, while I18nManager.isRTL stays false', async () => {
    await renderApp();
    await pressButtons('Settings', /^Language/);

    await pressControl('radio', 'العربية');

    expect(screen.getByTestId('direction-root')).toHaveStyle({ direction: 'rtl' });
    expect(getButton('حذف كل البيانات')).toBeOnTheScreen();
    expect(I18nManager.isRTL).toBe(false);
  });

  test('an app in French on a device in Arabic is left to right from its first frame', async () => {
    const { layout } = createFakeViews('android');
    const DirectionRoot = jest.fn((props: ComponentProps<typeof layout.DirectionRoot>) => (
      <layout.DirectionRoot {...props} />
    ));

    await renderApp(
      { settings: { language: 'fr' } },
      { state: { languageCodes: ['ar'] }, views: { layout: { ...layout, DirectionRoot } } },
    );

    const directions = DirectionRoot.mock.calls.map(([{ direction }]) => direction);
    expect([...new Set(directions)]).toEqual(['ltr']);
  });

  test('a new language rewrites the scheduled reminders', async () => {
    const device = await renderApp({ trackedDates: [createSampleDate({ remindOffsetsDays: [7] })] });
    await pressButtons('Settings', /^Language/);

    await pressControl('radio', 'Français');

    expect(device.state.scheduledRequests).toMatchObject([
      { body: expect.stringContaining('mercredi 10 février') },
    ]);
  });
});

describe('delete all data', () => {
  async function deleteAllData(typedWord: string): Promise<void> {
    await pressButtons('Settings', 'Delete all data');
    await enterText('Type “delete” to confirm', typedWord);
    await pressButton('Delete everything');
  }

  test('deletes nothing for another word', async () => {
    const device = await renderApp({ trackedDates: [createSampleDate()] });

    await deleteAllData('yes');

    expect(screen.getByText('Type the word “delete” first.')).toBeOnTheScreen();
    expect(readStoredDocument(device).trackedDates).toHaveLength(1);
  });

  test('accepts the word in the user’s language, ignoring case and accents', async () => {
    const device = await renderApp({ settings: { language: 'fr' } });
    await pressButtons('Réglages', 'Tout supprimer');

    await enterText(/pour confirmer$/, 'SUPPRIMÉR');
    await pressButton('Tout supprimer');

    expect(device.state.storedDocument).toBeNull();
  });

  test('leaves nothing on the device and returns to the first launch', async () => {
    const device = await renderApp(
      {
        trackedDates: [createSampleDate()],
        settings: { appLock: true, assistedConsent: 'accepted', assistedStatus: 'on' },
      },
      {
        state: {
          platform: 'android',
          pageReaderStatus: { isServiceEnabled: true, isBrowserSupported: true },
          cachedFiles: [{ name: 'export.json', mimeType: 'application/json', text: '{}' }],
          deliveredNotifications: [{ id: 'refill', title: 'Title', body: 'Body' }],
        },
      },
    );

    await deleteAllData('delete');

    expect(getHeading('Welcome')).toBeOnTheScreen();
    expect(device.state.keys).toEqual({});
    expect(device.state).toMatchObject({
      storedDocument: null,
      cachedFiles: [],
      deliveredNotifications: [],
      scheduledRequests: [],
      pageReaderStatus: { isServiceEnabled: false },
    });
  });

  test('shows a failure', async () => {
    await renderApp({}, { failingCalls: ['storage.erase'] });

    await deleteAllData('delete');

    expect(screen.getByText('Some data was not deleted. Try again.')).toBeOnTheScreen();
  });
});

test.each([
  ['Disclaimer', 'No government affiliation'],
  ['Privacy', 'Notes are encrypted'],
  ['Official sources', 'Canada Revenue Agency'],
])('Settings opens %s', async (rowName, expectedText) => {
  await renderApp();

  await pressButtons('Settings', rowName);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
