import { getNextOccurrence, listOccurrences, REPEATS } from './recurrence';

test.each(REPEATS)('counts today as the next occurrence with repeat %s', (repeat) => {
  expect(getNextOccurrence('2027-01-11', repeat, '2027-01-11')).toBe('2027-01-11');
});

test('has no occurrence for a past date without a repeat', () => {
  expect(getNextOccurrence('2027-01-10', 'none', '2027-01-11')).toBeNull();
});

test.each([
  ['2028-03-01', '2029-02-28'],
  ['2029-02-28', '2029-02-28'],
  ['2031-03-01', '2032-02-29'],
])('on %s, repeats February 29 on %s', (today, expectedDate) => {
  expect(getNextOccurrence('2028-02-29', 'yearly', today)).toBe(expectedDate);
});

test.each([
  ['2027-03-08', '2027-03-21'],
  ['2027-03-21', '2027-03-21'],
  ['2028-01-01', '2028-01-09'],
])('on %s, counts 14-day repeats from the original date to %s', (today, expectedDate) => {
  expect(getNextOccurrence('2027-03-07', 'every14days', today)).toBe(expectedDate);
});

test('expands a repeat 13 months ahead', () => {
  expect(listOccurrences('2020-02-11', 'yearly', '2027-01-11')).toEqual(['2027-02-11', '2028-02-11']);
});

test('lists the next occurrence even when it is years away', () => {
  expect(listOccurrences('2035-06-01', 'yearly', '2027-01-11')).toEqual(['2035-06-01']);
});
