import { fireEvent, screen } from '@testing-library/react-native';
import { countCalls, listReminders, readStoredDocument } from '../deviceQueries';
import type { FakeDevice } from '../fakes/createFakeDevice';
import type { DeviceState } from '../fakes/deviceState';
import { createSampleDate, encryptSampleNote } from '../fakes/sampleData';
import { renderApp, restartApp, runAction } from '../renderApp';
import {
  getButton,
  listControlNames,
  pressBack,
  pressButton,
  pressButtons,
  pressControl,
  queryButton,
  swipeRow,
} from '../userActions';

const THREE_DATES = [
  createSampleDate({ id: 'c', title: 'Date C', date: '2027-02-03', category: 'family' }),
  createSampleDate({ id: 'a', title: 'Date A', date: '2027-02-01' }),
  createSampleDate({ id: 'b', title: 'Date B', date: '2027-02-02', noteCipher: encryptSampleNote('Note B') }),
];

async function openDateList(trackedDates = THREE_DATES): Promise<FakeDevice> {
  const device = await renderApp({ trackedDates });
  await pressButton('My dates');
  return device;
}

function listRowTitles(): (string | undefined)[] {
  return listControlNames('button', /^Date [A-C]/).map((name) => name.split(',')[0]);
}

describe('list', () => {
  test('is sorted by date', async () => {
    await openDateList();

    expect(listRowTitles()).toEqual(['Date A', 'Date B', 'Date C']);
  });

  test('a category chip filters it', async () => {
    await openDateList();

    await pressControl('radio', 'Family');

    expect(listRowTitles()).toEqual(['Date C']);
  });

  test('a past date stays as "Passed" until it is marked as done', async () => {
    await openDateList([createSampleDate({ date: '2027-01-05' })]);

    await pressButtons('Permit expiry, 6 days ago, January 5, 2027, Passed', 'Mark as done');
    await pressBack();

    expect(getButton('Permit expiry, 6 days ago, January 5, 2027, Done')).toBeOnTheScreen();
  });

  test('"In 1 day" becomes "Today" at midnight', async () => {
    const device = await openDateList([createSampleDate({ date: '2027-01-12' })]);
    expect(getButton(/^Permit expiry, In 1 day/)).toBeOnTheScreen();

    await runAction(() => device.clock.setNow(new Date('2027-01-12T00:00')));

    expect(getButton(/^Permit expiry, Today/)).toBeOnTheScreen();
  });

  test('"Add all to my calendar" shares a calendar file without notes', async () => {
    const device = await openDateList();

    await pressButton('Add all to my calendar');

    const [file] = device.state.cachedFiles;
    expect(file).toMatchObject({ name: 'my-dates.ics', mimeType: 'text/calendar' });
    expect(file?.text.match(/BEGIN:VEVENT/g)).toHaveLength(3);
    expect(file?.text).not.toContain('Note B');
  });
});

describe('deleting', () => {
  test('a short swipe shows Delete and deletes nothing', async () => {
    await openDateList();

    await swipeRow('Date A', -100);

    expect(getButton('Delete')).toBeOnTheScreen();
    expect(listRowTitles()).toEqual(['Date A', 'Date B', 'Date C']);
  });

  test('the row that reuses the cell of a deleted row is closed', async () => {
    await openDateList();
    await swipeRow('Date A', -100);

    await pressButton('Delete');

    expect(listRowTitles()).toEqual(['Date B', 'Date C']);
    expect(queryButton('Delete')).not.toBeOnTheScreen();
  });

  test('a screen reader deletes with the row’s action', async () => {
    await openDateList();
    const row = getButton(/^Date B/);

    await runAction(() => fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } }));

    expect(listRowTitles()).toEqual(['Date A', 'Date C']);
  });

  test('in Arabic, the swipe goes to the right', async () => {
    const device = await renderApp({ trackedDates: [createSampleDate()], settings: { language: 'ar' } });
    await pressButton('مواعيدي');

    await swipeRow('Permit expiry', 300);

    expect(readStoredDocument(device).trackedDates).toEqual([]);
  });

  test('after two deletions, Undo restores the second with its note and reminders', async () => {
    const device = await openDateList();
    await swipeRow('Date A', -300);
    await swipeRow('Date B', -300);

    await pressButtons('Undo', /^Date B/);

    expect(screen.getByLabelText('Private note')).toHaveDisplayValue('Note B');
    expect(listReminders(device)).toEqual([
      '2027-01-26 09:00 Date B',
      '2027-01-27 09:00 Date C',
      '2027-02-01 09:00 Date B',
      '2027-02-02 09:00 Date C',
    ]);
  });
});

describe('hibernation notice', () => {
  const NOTICE_TITLE = 'Keep distant reminders working';

  function renderWithReminderOn(date: string, platform: DeviceState['platform']): Promise<FakeDevice> {
    const trackedDates = [createSampleDate({ date, remindOffsetsDays: [0] })];
    return renderApp({ trackedDates }, { state: { platform } });
  }

  test('shows on Android for a reminder 61 days away', async () => {
    await renderWithReminderOn('2027-03-13', 'android');

    expect(screen.getByText(NOTICE_TITLE)).toBeOnTheScreen();
  });

  test('does not show for a reminder 60 days away', async () => {
    await renderWithReminderOn('2027-03-12', 'android');

    expect(screen.queryByText(NOTICE_TITLE)).not.toBeOnTheScreen();
  });

  test('does not show on iOS', async () => {
    await renderWithReminderOn('2027-03-13', 'ios');

    expect(screen.queryByText(NOTICE_TITLE)).not.toBeOnTheScreen();
  });

  test.each([
    ['Open settings', 'linking.openAppSettings'],
    ['Add to my calendar', 'files.share'],
  ])('"%s" calls %s', async (label, callName) => {
    const device = await renderWithReminderOn('2027-03-13', 'android');

    await pressButton(label);

    expect(countCalls(device, callName)).toBe(1);
  });

  test('stays dismissed after a restart', async () => {
    const device = await renderWithReminderOn('2027-03-13', 'android');

    await pressButton('Got it');
    await restartApp(device);

    expect(screen.queryByText(NOTICE_TITLE)).not.toBeOnTheScreen();
  });
});
