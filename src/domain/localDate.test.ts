import {
  addDays,
  addMonths,
  countDaysBetween,
  countMonthsBetween,
  isLocalDate,
  isLocalTime,
  toInstant,
  toLocalDate,
} from './localDate';

test.each(['2027-01-11', '2028-02-29', '1900-01-01', '2199-12-31'])('accepts the date %s', (text) => {
  expect(isLocalDate(text)).toBe(true);
});

test.each(['2027-02-31', '2027-02-29', '2027-13-01', '2027-1-1', '0027-01-11', '2027-01-11\n', ''])(
  'rejects the date %j',
  (text) => {
    expect(isLocalDate(text)).toBe(false);
  },
);

test.each(['24:00', '9:00', '09:60', '09:00:00'])('rejects the time %s', (text) => {
  expect(isLocalTime(text)).toBe(false);
});

test.each(['00:00', '21:30', '23:59'])('keeps the day of a date picked at %s', (time) => {
  expect(toLocalDate(new Date(`2027-03-14T${time}`))).toBe('2027-03-14');
});

test('converts a date and time to the local instant', () => {
  expect(toInstant('2027-03-14', '21:30')).toEqual(new Date('2027-03-14T21:30'));
});

test.each([
  ['2027-03-07', '2027-03-21'],
  ['2027-03-28', '2027-04-11'],
  ['2027-10-31', '2027-11-14'],
])('counts 14 days from %s to %s across a daylight saving change', (start, end) => {
  expect(addDays(start, 14)).toBe(end);
  expect(countDaysBetween(start, end)).toBe(14);
});

test('clamps an added month to its last day', () => {
  expect(addMonths('2027-01-31', 1)).toBe('2027-02-28');
});

test('counts only whole months', () => {
  expect(countMonthsBetween('2027-01-11', '2027-05-10')).toBe(3);
});
