import { screen } from '@testing-library/react-native';
import { createSampleDate, createSampleSchedule } from '../fakes/sampleData';
import { renderApp } from '../renderApp';
import { getButton, pressButtons } from '../userActions';

const data = { trackedDates: [createSampleDate()], reportSchedule: createSampleSchedule('2027-01-17') };

describe('with notifications refused', () => {
  const state = { permission: { isGranted: false, canAskAgain: false, isChannelBlocked: false } };

  test('a date counts no reminders', async () => {
    await renderApp(data, { state });

    expect(getButton(/^Permit expiry, In 30 days · Reminders are off/)).toBeOnTheScreen();
  });

  test('the hub gives no reminder time', async () => {
    await renderApp(data, { state });

    await pressButtons('Employment Insurance');

    expect(getButton('Reminders, Reminders are off')).toBeOnTheScreen();
  });

  test('the reminder settings list nothing as coming up', async () => {
    await renderApp(data, { state });

    await pressButtons('Employment Insurance', /^Reminders,/);

    expect(screen.queryByText('Coming up')).toBeNull();
  });
});

test('after a scheduling failure, the report card promises no reminder', async () => {
  await renderApp(data, { failingCalls: ['notifications.schedule'] });

  expect(getButton(/^Next EI report.*Reminder may not be set$/)).toBeOnTheScreen();
});
