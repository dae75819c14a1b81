import { createTranslator } from './translator';

const TODAY = '2027-01-11';
const english = createTranslator('en');

test.each([
  ['en', 'Sunday, March 14'],
  ['fr', 'dimanche 14 mars'],
  ['es', 'domingo 14 de marzo'],
  ['ar', 'الأحد، 14 مارس'],
] as const)('spells the month out, with Latin digits, in %s', (language, expectedText) => {
  expect(createTranslator(language).formatLongDate('2027-03-14', TODAY)).toBe(expectedText);
});

test('adds the year to a date in another year', () => {
  expect(english.formatLongDate('2028-02-29', TODAY)).toBe('Tuesday, February 29, 2028');
});

test('writes the first of a month as an ordinal in French', () => {
  expect(createTranslator('fr').formatFullDate('2027-03-01')).toBe('1er mars 2027');
});

test.each([
  ['en', '14:30', '2:30\u00A0p.m.'],
  ['fr', '14:30', '14\u00A0h\u00A030'],
  ['fr', '09:00', '9\u00A0h'],
] as const)('formats a time in %s: %s', (language, time, expectedText) => {
  expect(createTranslator(language).formatTime(time)).toBe(expectedText);
});

test.each([
  ['en', '2027-01-03', '2027-01-16', 'Jan 3 – 16'],
  ['fr', '2027-01-03', '2027-01-16', '3 – 16 janv.'],
  ['en', '2027-01-24', '2027-02-06', 'Jan 24 – Feb 6'],
  ['en', '2026-12-06', '2026-12-19', 'Dec 6 – 19 (2026)'],
] as const)('formats a period in %s: %s to %s', (language, periodStart, periodEnd, expectedText) => {
  expect(createTranslator(language).formatPeriod({ periodStart, periodEnd }, TODAY)).toBe(expectedText);
});

test.each([
  ['2027-01-09', '2 days ago'],
  ['2027-01-11', 'Today'],
  ['2027-01-12', 'In 1 day'],
  ['2027-04-11', 'In 90 days'],
  ['2027-06-10', 'In 4 months'],
  ['2030-01-10', 'In 2 years'],
])('describes %s as "%s", never further away than it is', (date, expectedText) => {
  expect(english.formatRelativeDay(date, TODAY)).toBe(expectedText);
});

test.each([
  ['2027', '2027'],
  ['2027-03', 'March 2027'],
  ['2027-03-01', 'March 1, 2027'],
])('formats the partial date %s', (partialDate, expectedText) => {
  expect(english.formatPartialDate(partialDate)).toBe(expectedText);
});
