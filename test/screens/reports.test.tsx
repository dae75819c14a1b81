import { screen } from '@testing-library/react-native';
import { listFirstArguments, listReminders, readStoredDocument } from '../deviceQueries';
import type { FakeDevice } from '../fakes/createFakeDevice';
import { createSampleDate, createSampleSchedule } from '../fakes/sampleData';
import { advanceTimers, renderApp } from '../renderApp';
import {
  answerDialog,
  getButton,
  pickValue,
  pressBack,
  pressButton,
  pressButtons,
  pressControl,
  queryButton,
} from '../userActions';

async function openHub(reportDate: string, today = '2027-01-11'): Promise<FakeDevice> {
  const now = new Date(`${today}T08:00`).getTime();
  const device = await renderApp({ reportSchedule: createSampleSchedule(reportDate) }, { state: { now } });
  await pressButton('Employment Insurance');
  return device;
}

describe('setting the date', () => {
  test('the first date is confirmed and reminded for three cycles', async () => {
    const device = await renderApp();
    await pressButton('Set my EI report date');

    await pickValue('Next report date', '2027-01-17');
    await pressButton('Save');

    expect(getButton(/^Next EI report, Sunday, January 17, In 6 days, Date confirmed/)).toBeOnTheScreen();
    expect(listReminders(device)).toEqual([
      '2027-01-17 09:00 Your reminder: EI report today',
      '2027-01-19 09:00 Did you send your EI report?',
      '2027-01-24 09:00 Did you send your EI report?',
      '2027-01-31 09:00 An EI report may be due',
      '2027-02-02 09:00 An EI report may be due',
      '2027-02-07 09:00 An EI report may be due',
      '2027-02-14 09:00 An EI report may be due',
      '2027-02-16 09:00 An EI report may be due',
      '2027-02-21 09:00 An EI report may be due',
    ]);
  });

  test('saving without a date gets a message at the field', async () => {
    await renderApp();

    await pressButtons('Set my EI report date', 'Save');

    expect(screen.getByText('Choose a date.')).toBeOnTheScreen();
  });

  test('leaving with a changed date asks first', async () => {
    const device = await openHub('2027-01-17');
    await pressButton('Edit date');
    await pickValue('Next report date', '2027-01-24');

    await pressBack();
    await answerDialog(device, 'Discard');

    expect(screen.getByText('Sunday, January 17')).toBeOnTheScreen();
  });

  test('the day-before switch adds that reminder', async () => {
    const device = await openHub('2027-01-17');
    await pressButton(/^Reminders/);

    await pressControl('switch', /^The day before/);

    expect(listReminders(device)[0]).toBe('2027-01-16 09:00 Your reminder: EI report tomorrow');
  });
});

describe('"I sent my report"', () => {
  test('is not offered before the report date', async () => {
    await openHub('2027-01-12');

    expect(queryButton('I sent my report')).not.toBeOnTheScreen();
  });

  test('sets the old date plus 14 days, unconfirmed', async () => {
    await openHub('2027-01-08');

    await pressButton('I sent my report');

    expect(screen.getByText('Friday, January 22')).toBeOnTheScreen();
    expect(screen.getByText('Unconfirmed')).toBeOnTheScreen();
  });

  test('leads to confirming the new date', async () => {
    const device = await openHub('2027-01-11');
    await pressButton('I sent my report');
    await advanceTimers(1000);

    await pressButton('Confirm date');

    expect(readStoredDocument(device).reportSchedule).toMatchObject({
      nextReportDate: '2027-01-25',
      status: 'confirmed',
    });
  });

  test('advances once on a double tap, even when the new date is past', async () => {
    const device = await openHub('2027-01-08', '2027-01-25');

    await pressButton('I sent my report');
    await advanceTimers(200);
    await pressButton('I sent my report');

    expect(readStoredDocument(device).reportSchedule.nextReportDate).toBe('2027-01-22');
  });

  test('advances again on a later tap', async () => {
    const device = await openHub('2027-01-08', '2027-01-25');

    await pressButton('I sent my report');
    await advanceTimers(1000);
    await pressButton('I sent my report');

    expect(readStoredDocument(device).reportSchedule.nextReportDate).toBe('2027-02-05');
  });

  test('can be undone', async () => {
    const device = await openHub('2027-01-08');

    await pressButtons('I sent my report', 'Undo');

    expect(readStoredDocument(device).reportSchedule).toMatchObject({
      nextReportDate: '2027-01-08',
      status: 'confirmed',
    });
  });

  test('shows a new date that is also past as still to send, with its follow-up', async () => {
    const device = await openHub('2027-01-08', '2027-01-25');

    await pressButton('I sent my report');

    expect(screen.getByText('Still to send · 3 days ago')).toBeOnTheScreen();
    expect(screen.getByText('Unconfirmed')).toBeOnTheScreen();
    expect(screen.getByText(/^Another report may be waiting/)).toBeOnTheScreen();
    expect(listReminders(device)[0]).toBe('2027-01-29 09:00 Did you send your EI report?');
  });
});

test('a passed date stays on Home with the official link and phone', async () => {
  const device = await renderApp({ reportSchedule: createSampleSchedule('2027-01-08') });

  await pressButtons('Open official reporting page', /^Call /);

  expect(screen.getByText('Still to send')).toBeOnTheScreen();
  expect(listFirstArguments(device, 'linking.openUrl')).toEqual([
    'https://www.canada.ca/en/services/benefits/ei/employment-insurance-reporting.html',
    'tel:18002067218',
  ]);
});

describe('"I no longer send reports"', () => {
  test('clears the date and its reminders', async () => {
    const device = await openHub('2027-01-17');

    await pressButtons('Edit date', 'I no longer send reports');

    expect(getButton('Set my EI report date')).toBeOnTheScreen();
    expect(listReminders(device)).toEqual([]);
  });

  test('can be undone', async () => {
    const device = await openHub('2027-01-17');

    await pressButtons('Edit date', 'I no longer send reports', 'Undo');

    expect(listReminders(device)[0]).toBe('2027-01-17 09:00 Your reminder: EI report today');
  });

  test('lets Home lead with the next tracked date', async () => {
    await renderApp({
      reportSchedule: createSampleSchedule('2027-01-08'),
      trackedDates: [createSampleDate()],
    });

    await pressButtons('Edit date', 'I no longer send reports');

    expect(getButton(/^Next date, Permit expiry, In 30 days/)).toBeOnTheScreen();
  });
});
