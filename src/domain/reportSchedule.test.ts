import { getReportTiming, listReportCycles } from './reportSchedule';

test.each([
  ['2027-01-12', 'upcoming'],
  ['2027-01-11', 'dueToday'],
  ['2027-01-10', 'stillToSend'],
])('on 2027-01-11, a report for %s is %s', (reportDate, expectedTiming) => {
  expect(getReportTiming(reportDate, '2027-01-11')).toBe(expectedTiming);
});

test('lists the next report and the two cycles after it', () => {
  expect(listReportCycles('2027-01-17', 14, '2027-01-11')).toEqual([
    '2027-01-17',
    '2027-01-31',
    '2027-02-14',
  ]);
});

test('continues the cycles when no report was recorded as sent', () => {
  expect(listReportCycles('2027-01-17', 14, '2027-03-01')).toEqual([
    '2027-02-28',
    '2027-03-14',
    '2027-03-28',
  ]);
});
