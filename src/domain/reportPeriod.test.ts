import {
  arePeriodsOverlapping,
  createFullPeriod,
  findPeriodError,
  isPeriodOfReport,
  splitIntoWeeks,
  suggestPeriod,
} from './reportPeriod';

test.each([
  ['2027-01-10', null],
  ['2027-01-23', null],
  ['2027-01-24', 'tooLong'],
  ['2027-01-09', 'reversed'],
])('gives a period from 2027-01-10 to %s the error %s', (periodEnd, expectedError) => {
  expect(findPeriodError({ periodStart: '2027-01-10', periodEnd })).toBe(expectedError);
});

test.each([
  ['2027-01-23', true],
  ['2027-01-24', false],
])('reports overlap between periods from 2027-01-10 and %s as %s', (periodStart, isOverlapping) => {
  expect(arePeriodsOverlapping(createFullPeriod('2027-01-10'), createFullPeriod(periodStart))).toBe(
    isOverlapping,
  );
});

test.each(['2027-01-09', '2027-01-06'])(
  'suggests the two weeks after a worksheet that ends on %s',
  (lastPeriodEnd) => {
    expect(suggestPeriod(lastPeriodEnd, '2027-03-01')).toEqual({
      periodStart: '2027-01-10',
      periodEnd: '2027-01-23',
    });
  },
);

test.each(['2027-01-22', '2027-01-24', '2027-01-26'])(
  'suggests the weeks that match the report date %s',
  (reportDate) => {
    expect(suggestPeriod(null, reportDate)).toEqual({ periodStart: '2027-01-10', periodEnd: '2027-01-23' });
  },
);

test('splits a period after its first Saturday', () => {
  expect(splitIntoWeeks({ periodStart: '2027-01-13', periodEnd: '2027-01-23' })).toEqual([
    { periodStart: '2027-01-13', periodEnd: '2027-01-16' },
    { periodStart: '2027-01-17', periodEnd: '2027-01-23' },
  ]);
});

test('splits a period that touches three calendar weeks after 7 days', () => {
  expect(splitIntoWeeks({ periodStart: '2027-01-13', periodEnd: '2027-01-26' })).toEqual([
    { periodStart: '2027-01-13', periodEnd: '2027-01-19' },
    { periodStart: '2027-01-20', periodEnd: '2027-01-26' },
  ]);
});

test.each([
  ['2027-01-17', true],
  ['2027-01-15', true],
  ['2027-01-03', false],
  ['2027-01-31', false],
])('January 3 to 16 is the period of the report of %s: %s', (reportDate, expected) => {
  expect(isPeriodOfReport({ periodStart: '2027-01-03', periodEnd: '2027-01-16' }, reportDate)).toBe(expected);
});
