import { loadCatalog } from '../../catalog/loadCatalog';
import { findNextReportDate } from './findNextReportDate';

const { nextReportTerms } = loadCatalog();

function findDate(pageText: string, today = '2027-02-28'): string | null {
  return findNextReportDate(pageText, nextReportTerms, today);
}

describe('date formats', () => {
  test.each([
    '2027-03-14',
    '2027\u201103\u201114',
    'March 14, 2027',
    'March 14 2027',
    'Sunday, March 14, 2027',
    'Sun. Mar. 14, 2027',
    'March 14th, 2027',
    '14 March 2027',
    'Sunday the 14th of March, 2027',
    'March\u00A014,\u202F2027',
    'MARCH 14, 2027',
    'March 14\nth\n, 2027',
    '12:01 a.m. on March 14, 2027',
  ])('reads the English date %j', (writtenDate) => {
    expect(findDate(`Your next report is due on ${writtenDate}.`)).toBe('2027-03-14');
  });

  test.each([
    '1er avril 2027',
    '1ᵉʳ avril 2027',
    '1\ner\navril 2027',
    '01 avril 2027',
    'jeudi 1er avril 2027',
    'jeu. 1 avr. 2027',
    '1er\u00A0avril\u00A02027',
    '1ER AVRIL 2027',
  ])('reads the French date %j', (writtenDate) => {
    expect(findDate(`Produisez votre prochaine déclaration le ${writtenDate}.`)).toBe('2027-04-01');
  });

  test.each([
    ['14 février 2027', '2027-02-14'],
    ['14 fév. 2027', '2027-02-14'],
    ['mar. 16 févr. 2027', '2027-02-16'],
    ['14 juill. 2027', '2027-07-14'],
    ['15 AOÛT 2027', '2027-08-15'],
    ['Sept. 12, 2027', '2027-09-12'],
    ['12 décembre 2027', '2027-12-12'],
  ])('reads the month of %j', (writtenDate, expectedDate) => {
    expect(findDate(`Prochaine déclaration : ${writtenDate}`, expectedDate)).toBe(expectedDate);
  });

  test.each([
    '03/04/2027',
    '14-03-2027',
    'today',
    'tomorrow',
    'next Sunday',
    'March 14',
    'March 2027',
    'February 30, 2027',
    '2027-02-31',
    '114 March 2027',
    'March 14, 20271',
  ])('ignores %j, which is not a full, unambiguous date', (writtenDate) => {
    expect(findDate(`Your next report is due ${writtenDate}.`)).toBeNull();
  });
});

describe('position relative to the term', () => {
  test.each([
    'Next report:\nMarch 14, 2027',
    'Next report\nDue date\n2027-03-14',
    'Your\nnext report\nis due on\nSunday, March 14, 2027\n.',
    'Your next report\n\nYou can file from March 14, 2027.',
    'YOUR NEXT REPORT IS DUE ON\r\nMARCH 14, 2027',
    "Date d'échéance\u00A0:\n14 mars 2027",
    'La date d’échéance est fixée au 14 mars 2027.',
  ])('reads a date after the term in %j', (pageText) => {
    expect(findDate(pageText)).toBe('2027-03-14');
  });

  test.each([
    'On March 14, 2027, complete your next report.',
    'Report received\nCome back on\nMarch 14, 2027\nto complete your next report.',
    'Revenez le 14 mars 2027 pour produire votre prochaine déclaration.',
  ])('reads a date before the term in the same sentence in %j', (pageText) => {
    expect(findDate(pageText)).toBe('2027-03-14');
  });

  test.each([
    'Your next report covers February 28 to March 13, 2027. Complete it on March 14, 2027.',
    'Votre prochaine déclaration vise deux semaines. Vous pourrez la produire le 14 mars 2027.',
  ])('reads a date in a sentence that refers back to the report in %j', (pageText) => {
    expect(findDate(pageText)).toBe('2027-03-14');
  });

  test.each([
    '',
    'Did you work today?',
    'Confirmation\nMarch 14, 2027',
    'The office closes on March 14, 2027. Remember your next report.',
    'Remember your next report. The office closes on March 14, 2027.',
    'Appointment\nMarch 14, 2027\nNext report',
    'Next report\nNot available\nAppointment\nMarch 14, 2027',
    `Next report ${'and other text '.repeat(20)}March 14, 2027`,
    'What is next? Report a change by March 14, 2027.',
    'The next reporting seminar is on March 14, 2027.',
  ])('ignores a date that is not tied to the term in %j', (pageText) => {
    expect(findDate(pageText)).toBeNull();
  });

  test('returns null when there are no terms', () => {
    expect(findNextReportDate('Next report: 2027-03-14', [], '2027-02-28')).toBeNull();
  });
});

describe('other dates on the page', () => {
  test.each([
    'from February 28, 2027 to March 13, 2027',
    'from February 14, 2027 to March 13, 2027',
    'from February 28 to March 13, 2027',
    'from February 28, 2027 to March 13',
    'from Sunday, February 28, 2027, through Saturday, March 13, 2027',
    'between March 1 and March 13, 2027',
    'March 1–13, 2027',
    '1–13 March 2027',
    '2027-02-14 - 2027-03-13',
    '\nFrom:\n2027-02-14\nTo:\n2027-03-13',
    'du 28 février au 13 mars 2027',
    'du 1er au 13 mars 2027',
    'du dimanche 14 février 2027 au samedi 13 mars 2027',
    'entre le 1er et le 13 mars 2027',
  ])('ignores the range %j', (range) => {
    expect(findDate(`Next report: ${range}`)).toBeNull();
  });

  test.each([
    'Your next report covers the period ending March 13, 2027.',
    'Your next report is for the week of March 7, 2027.',
    'Votre prochaine déclaration vise la période se terminant le 13 mars 2027.',
    'Next report\nEnd date: 2027-03-13',
  ])('ignores one end of a period in %j', (pageText) => {
    expect(findDate(pageText)).toBeNull();
  });

  test.each([
    'Next report\nDate modified:\n2027-03-01',
    'Prochaine déclaration\nDate de modification : 2027-03-01',
    'Complete your next report to get your payment on March 17, 2027.',
    'Your report was received on February 28, 2027 and we will write about your next report.',
  ])('ignores the date of another subject in %j', (pageText) => {
    expect(findDate(pageText)).toBeNull();
  });

  test.each([
    'Confirmation\nWe received your report for February 14, 2027 to February 27, 2027.\nYour next report is due on March 14, 2027.\nDate modified:\n2027-03-01',
    'Déclaration du 14 au 27 février 2027\nProchaine déclaration\n14 mars 2027\nDate de modification :\n2027-03-01',
    'Your next report, for the period from February 28 to March 13, 2027, is due on March 14, 2027.',
    'Payment date\nMarch 3, 2027\nNext report\nMarch 14, 2027',
    'Your report was received on February 28, 2027 and your next report is due on March 14, 2027.',
  ])('selects the next report date among the dates in %j', (pageText) => {
    expect(findDate(pageText)).toBe('2027-03-14');
  });

  test.each([
    'Your next report is due on March 14, 2027. Your next report is due on March 28, 2027.',
    'Your next report is due on March 14 or March 21, 2027.',
    'Your next report opens on March 14, 2027. Send it by April 3, 2027.',
    'Next report\n2027-03-14\n2027-03-28',
  ])('returns null for the two different candidates in %j', (pageText) => {
    expect(findDate(pageText)).toBeNull();
  });

  test('accepts the same date twice', () => {
    expect(findDate('Next report: March 14, 2027\nProchaine déclaration : 14 mars 2027')).toBe('2027-03-14');
  });
});

describe('accepted interval', () => {
  test.each(['2027-02-28', '2027-04-29'])('accepts the boundary %s', (date) => {
    expect(findDate(`Next report: ${date}`)).toBe(date);
  });

  test.each(['2027-02-27', '2027-04-30'])('ignores %s, one day outside', (date) => {
    expect(findDate(`Next report: ${date}`)).toBeNull();
  });
});

test.each([' ', '\n', '1', 'next report ', 'March 1 to ', 'next report 2027-03-14 '])(
  'finds the date after 500,000 characters of %j',
  (filler) => {
    const pageText = `${filler.repeat(500_000 / filler.length)}. Next report: 2027-03-14`;

    expect(findDate(pageText)).toBe('2027-03-14');
  },
);
