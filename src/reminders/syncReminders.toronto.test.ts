import { createSampleDate } from '../../test/fakes/sampleData';
import { startServices } from '../../test/startServices';

test('moves a reminder that was set at UTC+1 to 09:00 in Toronto', async () => {
  const request = {
    id: 'date:permit:2027-02-10:0',
    title: 'Permit expiry',
    body: 'Today · Wednesday, February 10',
  };

  const { device } = await startServices(
    { trackedDates: [createSampleDate({ remindOffsetsDays: [0] })] },
    { scheduledRequests: [{ ...request, triggerAt: Date.parse('2027-02-10T08:00Z') }] },
  );

  expect(device.state.scheduledRequests).toEqual([
    { ...request, triggerAt: Date.parse('2027-02-10T14:00Z') },
  ]);
});

test('keeps a 14-day repeat at 09:00 when daylight saving time starts', async () => {
  const { device } = await startServices({
    trackedDates: [createSampleDate({ date: '2027-03-07', repeat: 'every14days', remindOffsetsDays: [0] })],
  });

  expect(device.state.scheduledRequests.slice(0, 2).map(({ triggerAt }) => new Date(triggerAt))).toEqual([
    new Date('2027-03-07T14:00Z'),
    new Date('2027-03-21T13:00Z'),
  ]);
});

test('fires at 03:00 when the reminder hour is skipped by daylight saving time', async () => {
  const { store, device, reminders } = await startServices({
    trackedDates: [createSampleDate({ date: '2027-03-14', remindOffsetsDays: [0] })],
  });

  store.reminderSettings.update({ reminderHour: 2 });
  await reminders.waitUntilIdle();

  expect(device.state.scheduledRequests).toMatchObject([{ triggerAt: Date.parse('2027-03-14T07:00Z') }]);
});
