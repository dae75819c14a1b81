import { createSampleDate, SAMPLE_TIMESTAMP } from '../../../test/fakes/sampleData';
import { groupDates } from './groupDates';

const TODAY = '2027-01-11';

test.each([
  ['passed', { date: '2027-01-10' }],
  ['soon', { date: '2027-01-11' }],
  ['soon', { date: '2027-02-10' }],
  ['soon', { date: '2020-01-20', repeat: 'yearly' }],
  ['later', { date: '2027-02-11' }],
  ['done', { date: '2027-01-10', completedAt: SAMPLE_TIMESTAMP }],
] as const)('the group %s holds %j', (group, overrides) => {
  expect(groupDates([createSampleDate(overrides)], TODAY)[group]).toHaveLength(1);
});

test('sorts by next occurrence and then by time', () => {
  const trackedDates = [
    createSampleDate({ id: 'yearly', date: '2020-01-21', repeat: 'yearly' }),
    createSampleDate({ id: 'afternoon', date: '2027-01-20', time: '14:00' }),
    createSampleDate({ id: 'morning', date: '2027-01-20', time: '09:00' }),
  ];

  expect(groupDates(trackedDates, TODAY).soon.map(({ id }) => id)).toEqual([
    'morning',
    'afternoon',
    'yearly',
  ]);
});
