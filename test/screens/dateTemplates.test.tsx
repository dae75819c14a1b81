import { screen } from '@testing-library/react-native';
import { readStoredDocument } from '../deviceQueries';
import type { FakeDevice } from '../fakes/createFakeDevice';
import { createSampleDate, encryptSampleNote } from '../fakes/sampleData';
import { renderApp } from '../renderApp';
import {
  enterText,
  getButton,
  getHeading,
  listControlNames,
  pickValue,
  pressButton,
  pressButtons,
  pressControl,
} from '../userActions';

async function openWorkPermitTemplate(): Promise<FakeDevice> {
  const device = await renderApp();
  await pressButtons('My dates', 'Work permit');
  return device;
}

describe('templates', () => {
  test('a template fills in the title, category, reminders and repeat, but not the date', async () => {
    await renderApp();

    await pressButtons('Add a date', 'Tax returns');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('File both tax returns');
    expect(screen.getByRole('radio', { name: 'Family' })).toBeChecked();
    expect(screen.getByRole('checkbox', { name: '60 days' })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'Every year' })).toBeChecked();
    expect(getButton('Date, Choose a date')).toBeOnTheScreen();
  });

  test('a template keeps a date that was already picked', async () => {
    await renderApp();
    await pressButton('Add a date');
    await pickValue('Date', '2027-04-30');

    await pressButton('Tax returns');

    expect(getButton('Date, Friday, April 30, 2027')).toBeOnTheScreen();
  });

  test('a template links its guide', async () => {
    await openWorkPermitTemplate();

    await pressButton(/^My permit is expiring/);

    expect(getHeading('My permit is expiring')).toBeOnTheScreen();
  });

  test('a guide section opens its template', async () => {
    await renderApp();

    await pressButtons('Guides', /^Canada child benefit/, 'Add to My dates, File both tax returns');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('File both tax returns');
  });
});

describe('renewal date', () => {
  test('is saved with the expiry', async () => {
    await openWorkPermitTemplate();

    await pickValue('Date', '2027-09-01');
    await pressButton('Save');

    expect(listControlNames('button', /work permit/i)).toEqual([
      'Start renewing the work permit, In 3 months · 2 reminders, May 4, 2027',
      'Work permit expires, In 7 months · 4 reminders, September 1, 2027',
    ]);
  });

  test('is left out when its switch is off', async () => {
    const device = await openWorkPermitTemplate();
    await pickValue('Date', '2027-09-01');

    await pressControl('switch', /^Also remind me to start early/);
    await pressButton('Save');

    expect(readStoredDocument(device).trackedDates).toMatchObject([{ title: 'Work permit expires' }]);
  });

  test('is tomorrow when the suggested day has passed', async () => {
    await openWorkPermitTemplate();

    await pickValue('Date', '2027-02-10');

    expect(getButton('Start on, Tuesday, January 12, 2027')).toBeOnTheScreen();
  });

  test('must be before the expiry', async () => {
    const device = await openWorkPermitTemplate();
    await pickValue('Date', '2027-09-01');
    await pickValue('Start on', '2027-09-02');

    await pressButton('Save');

    expect(screen.getByText('Choose a day before the main date.')).toBeOnTheScreen();
    expect(readStoredDocument(device).trackedDates).toEqual([]);
  });

  test('loses its error when the expiry is moved after it', async () => {
    await openWorkPermitTemplate();
    await pickValue('Date', '2027-09-01');
    await pickValue('Start on', '2027-09-02');
    await pressButton('Save');

    await pickValue('Date', '2027-12-01');

    expect(screen.queryByText('Choose a day before the main date.')).not.toBeOnTheScreen();
  });

  test('is not added again when the expiry is edited', async () => {
    const device = await openWorkPermitTemplate();
    await pickValue('Date', '2027-09-01');
    await pressButtons('Save', /^Work permit expires/);

    await pickValue('Date', '2027-09-02');
    await pressButton('Save');

    expect(readStoredDocument(device).trackedDates).toHaveLength(2);
  });
});

describe('Duplicate', () => {
  async function duplicateDate(): Promise<FakeDevice> {
    const trackedDates = [createSampleDate({ noteCipher: encryptSampleNote('Bring two photos') })];
    const device = await renderApp({ trackedDates });
    await pressButtons('My dates', /^Permit expiry/, 'Duplicate');
    return device;
  }

  test('saves a second date and keeps the first', async () => {
    const device = await duplicateDate();

    await enterText('Title', 'Permit expiry, Lina');
    await pressButton('Save');

    expect(readStoredDocument(device).trackedDates).toMatchObject([
      { title: 'Permit expiry', date: '2027-02-10', category: 'immigration' },
      { title: 'Permit expiry, Lina', date: '2027-02-10', category: 'immigration' },
    ]);
  });

  test('adds a renewal date for the copy of a permit', async () => {
    const device = await renderApp({
      trackedDates: [createSampleDate({ date: '2027-09-30', templateId: 'work-permit' })],
    });

    await pressButtons('My dates', /^Permit expiry/, 'Duplicate', 'Save');

    expect(readStoredDocument(device).trackedDates.map(({ date }) => date)).toEqual([
      '2027-09-30',
      '2027-09-30',
      '2027-06-02',
    ]);
  });

  test('starts without the note', async () => {
    await duplicateDate();

    expect(screen.getByLabelText('Private note')).toHaveDisplayValue('');
  });
});
