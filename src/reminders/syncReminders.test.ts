import { createSampleDate, createSampleSchedule } from '../../test/fakes/sampleData';
import {
  createDateInput,
  createDevice,
  listScheduledIds,
  reopenApp,
  restartServices,
  startServices,
  startServicesOn,
  waitUntilIdle,
} from '../../test/startServices';
import { deleteTrackedDate, saveTrackedDate } from '../store/dateActions';
import { clearReportSchedule, markReportSent } from '../store/reportActions';

const permit = createSampleDate();
const PERMIT_REMINDER_IDS = ['date:permit:2027-02-10:1', 'date:permit:2027-02-10:7'];

describe('after an edit', () => {
  test('replaces the reminders of a moved date', async () => {
    const services = await startServices({ trackedDates: [permit] });

    await saveTrackedDate(services.store, createDateInput({ date: '2027-03-01' }));
    await waitUntilIdle();

    expect(listScheduledIds(services)).toEqual(['date:permit:2027-03-01:1', 'date:permit:2027-03-01:7']);
  });

  test('brings back only the reminders of the date whose deletion is undone', async () => {
    const passport = createSampleDate({ id: 'passport' });
    const services = await startServices({ trackedDates: [passport, permit] });
    deleteTrackedDate(services.store, passport);
    const undoDeletion = deleteTrackedDate(services.store, permit);
    await waitUntilIdle();

    undoDeletion();
    await waitUntilIdle();

    expect(listScheduledIds(services)).toEqual(PERMIT_REMINDER_IDS);
  });

  test('rewrites the text in a new language', async () => {
    const { store, device } = await startServices({ trackedDates: [permit] });

    store.settings.update({ language: 'fr' });
    await waitUntilIdle();

    expect(device.state.scheduledRequests[0]?.body).toContain('mercredi 10 février');
  });

  test('schedules the follow-ups of a next report that is already past', async () => {
    const services = await startServices(
      { reportSchedule: createSampleSchedule('2027-01-08') },
      { now: new Date('2027-01-25T08:00').getTime() },
    );

    markReportSent(services.store, '2027-01-08', '2027-01-25');
    await waitUntilIdle();

    expect(listScheduledIds(services).slice(0, 2)).toEqual(['report:2027-01-22:-7', 'report:2027-02-05:-2']);
  });

  test('cancels the report reminders when the schedule is cleared', async () => {
    const services = await startServices({ reportSchedule: createSampleSchedule('2027-01-17') });

    clearReportSchedule(services.store);
    await waitUntilIdle();

    expect(listScheduledIds(services)).toEqual([]);
  });
});

test('schedules and cancels nothing in 20 more syncs, some concurrent', async () => {
  const { reminders, device } = await startServices({
    trackedDates: [createSampleDate({ repeat: 'every14days', remindOffsetsDays: [7, 1, 0] })],
  });

  for (let index = 0; index < 10; index += 1) await Promise.all([reminders.sync(), reminders.sync()]);

  expect(device.recorder.listArguments('notifications.schedule')).toHaveLength(60);
  expect(device.recorder.listArguments('notifications.cancel')).toEqual([]);
});

describe('with 14 dates of 5 offsets each', () => {
  const trackedDates = Array.from({ length: 14 }, (_, index) =>
    createSampleDate({
      id: `date${index}`,
      date: `2027-04-${10 + index}`,
      remindOffsetsDays: [60, 30, 14, 7, 1],
    }),
  );

  test('schedules 60 requests, with at least one for every date', async () => {
    const scheduledIds = listScheduledIds(await startServices({ trackedDates }));

    expect(scheduledIds).toHaveLength(60);
    expect(scheduledIds.filter((id) => id.endsWith(':60'))).toHaveLength(14);
  });

  test('schedules the dropped reminders on a later foreground', async () => {
    const services = await startServices({ trackedDates });
    expect(listScheduledIds(services)).not.toContain('date:date13:2027-04-23:1');

    await reopenApp(services, '2027-03-01T12:00');

    expect(listScheduledIds(services)).toContain('date:date13:2027-04-23:1');
  });
});

describe('at a cold start', () => {
  test('schedules again the requests whose alarms a force-stop cleared', async () => {
    const { device } = await restartServices(await startServices({ trackedDates: [permit] }), {
      alarmIds: [],
    });

    expect(device.state.alarmIds.sort()).toEqual(PERMIT_REMINDER_IDS);
  });

  test('cancels pending requests when the store is empty', async () => {
    const services = await startServices({
      trackedDates: [createSampleDate({ remindOffsetsDays: [7, 1, 0] })],
    });

    expect(listScheduledIds(await restartServices(services, { storedDocument: null }))).toEqual([]);
  });

  test('cancels nothing when the store fails to load', async () => {
    const services = await restartServices(await startServices({ trackedDates: [permit] }), {
      storedDocument: '{',
    });

    await reopenApp(services);

    expect(listScheduledIds(services)).toEqual(PERMIT_REMINDER_IDS);
  });

  test('repeats a full sync that failed', async () => {
    const { scheduledRequests } = (await startServices({ trackedDates: [permit] })).device.state;
    const device = createDevice({ trackedDates: [permit] }, { scheduledRequests, alarmIds: [] });
    device.recorder.failCalls('notifications.schedule', 1);

    await reopenApp(await startServicesOn(device));

    expect(device.state.alarmIds.sort()).toEqual(PERMIT_REMINDER_IDS);
  });
});

describe('an alarm that is late', () => {
  test('is left pending on the day it was due', async () => {
    const services = await startServices({ trackedDates: [permit] });

    await reopenApp(services, '2027-02-03T09:05');

    expect(listScheduledIds(services)).toEqual(PERMIT_REMINDER_IDS);
  });

  test('is cancelled on the next day', async () => {
    const services = await startServices({ trackedDates: [permit] });

    await reopenApp(services, '2027-02-04T08:00');

    expect(listScheduledIds(services)).toEqual(['date:permit:2027-02-10:1']);
  });

  test('is cancelled when its date is deleted', async () => {
    const services = await startServices({ trackedDates: [permit] });
    await reopenApp(services, '2027-02-03T09:05');

    deleteTrackedDate(services.store, permit);
    await waitUntilIdle();

    expect(listScheduledIds(services)).toEqual([]);
  });
});
