import {
  createSampleDate,
  createSampleSchedule,
  encryptSampleNote,
  type SampleData,
} from '../../test/fakes/sampleData';
import { startServices } from '../../test/startServices';

async function findRequest(data: SampleData, id: string) {
  const { device } = await startServices(data);
  return device.state.scheduledRequests.find((request) => request.id === id);
}

test('names the date and counts from the day it fires, without the note', async () => {
  const trackedDates = [createSampleDate({ time: '14:30', noteCipher: encryptSampleNote('Bring photos') })];

  expect(await findRequest({ trackedDates }, 'date:permit:2027-02-10:7')).toMatchObject({
    title: 'Permit expiry',
    body: 'In 7 days · Wednesday, February 10 · 2:30\u00A0p.m.',
  });
});

test.each([
  ['report:2027-01-17:0', 'Your reminder: EI report today'],
  ['report:2027-01-17:-2', 'Did you send your EI report?'],
  ['report:2027-01-31:0', 'An EI report may be due'],
])('titles %s "%s"', async (id, title) => {
  expect(await findRequest({ reportSchedule: createSampleSchedule('2027-01-17') }, id)).toMatchObject({
    title,
  });
});

test.each(['date:permit:2027-02-10:7', 'report:2027-01-17:0'])(
  'hides the title of %s with app lock on',
  async (id) => {
    const data = {
      settings: { appLock: true },
      trackedDates: [createSampleDate()],
      reportSchedule: createSampleSchedule('2027-01-17'),
    };

    expect(await findRequest(data, id)).toMatchObject({ title: 'Your reminder' });
  },
);
