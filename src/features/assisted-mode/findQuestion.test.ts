import { loadCatalog } from '../../catalog/loadCatalog';
import { findQuestion } from './findQuestion';

const { reportQuestions } = loadCatalog();

function findQuestionId(pageText: string): string | null {
  return findQuestion(pageText, reportQuestions)?.id ?? null;
}

test.each([
  ['Have you moved, or changed your mailing address or banking information?', 'address-or-bank'],
  ['Were you outside Canada between Monday and Friday?', 'outside-canada'],
  ['Are you self-employed?', 'self-employed'],
  ['Did you work or receive any earnings during this period?', 'work'],
  ['Have you started a full-time job?', 'full-time-job'],
  ['Did you attend school or a training course?', 'training'],
  ['Were you ready, willing and capable of working each day?', 'available'],
  ['Is there any other money that you have not told us about?', 'other-money'],
  ['Avez-vous changé d’adresse postale ou de renseignements bancaires?', 'address-or-bank'],
  ['Étiez-vous à l’extérieur du Canada?', 'outside-canada'],
  ['Êtes-vous travailleur autonome?', 'self-employed'],
  ['Avez-vous travaillé ou reçu une rémunération?', 'work'],
  ['Avez-vous commencé à travailler à plein temps?', 'full-time-job'],
  ['Avez-vous fréquenté l’école ou suivi un cours de formation?', 'training'],
  ['Étiez-vous prêt et disposé à travailler et capable de travailler?', 'available'],
  ['Avez-vous reçu d’autres sommes d’argent?', 'other-money'],
])('matches %j to %s', (pageText, expectedId) => {
  expect(findQuestionId(pageText)).toBe(expectedId);
});

test.each([
  'Did you work or receive any earnings? This includes unpaid work and self-employment.',
  'Did you work or receive any earnings, including as a self-employed person?',
  'Avez-vous travaillé ou reçu une rémunération, y compris à votre compte?',
  'Avez-vous travaillé ou reçu un salaire?\nCela comprend le travail à votre compte.',
])('matches the work question that also mentions self-employment: %j', (pageText) => {
  expect(findQuestionId(pageText)).toBe('work');
});

test('ranks the question asked above a subject in its help text', () => {
  const pageText =
    'Are you self-employed?\nYou will declare your work and earnings on the next page. Continue';

  expect(findQuestionId(pageText)).toBe('self-employed');
});

test.each(['OUTSIDE CANADA', 'outside\u00A0Canada', 'Were you outside\nCanada\n?', 'exterieur du canada'])(
  'ignores case, accents and white space in %j',
  (pageText) => {
    expect(findQuestionId(pageText)).toBe('outside-canada');
  },
);

test.each(['self employed', 'self\u2011employed'])('ignores the hyphen style in %j', (pageText) => {
  expect(findQuestionId(pageText)).toBe('self-employed');
});

test.each(['The item was removed.', 'Is your child in preschool?', 'Network earnings'])(
  'ignores a term inside a longer word in %j',
  (pageText) => {
    expect(findQuestionId(pageText)).toBeNull();
  },
);

test('requires every part of a compound term', () => {
  expect(findQuestionId('Did you work today?')).toBeNull();
});

test('returns null on a tie', () => {
  expect(findQuestionId('Were you outside Canada? Are you self-employed?')).toBeNull();
});

test('counts a repeated term once', () => {
  expect(findQuestionId('School, school, school. Outside Canada.')).toBeNull();
});

test.each(['', 'Enter your access code.'])('returns null when no term is in %j', (pageText) => {
  expect(findQuestionId(pageText)).toBeNull();
});
