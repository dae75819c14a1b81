import { createSampleDate } from '../../../../test/fakes/sampleData';
import { loadCatalog } from '../../../catalog/loadCatalog';
import {
  BLANK_VALUES,
  type DateFormValues,
  getRecordValues,
  getRenewalInput,
  listOffsetsDays,
  toDateInput,
} from './dateForm';

test.each([
  ['45', [7, 1, 45]],
  ['7', [7, 1]],
  ['61', [7, 1]],
  [null, [7, 1]],
])('the custom offset %j gives the offsets %j', (customOffset, expectedOffsets) => {
  expect(listOffsetsDays({ ...BLANK_VALUES, customOffset })).toEqual(expectedOffsets);
});

test('omits a note that was not edited', () => {
  expect(toDateInput(getRecordValues(createSampleDate()), '2027-02-10').note).toBeUndefined();
});

test('passes on a note that was cleared', () => {
  expect(toDateInput({ ...BLANK_VALUES, note: '' }, '2027-02-10').note).toBe('');
});

describe('the renewal date', () => {
  const localize = (text: string) => ({ en: text, fr: text, es: text, ar: text });

  function getRenewal(values: Partial<DateFormValues>) {
    const baseTemplate = loadCatalog().dateTemplates.find(({ renewal }) => renewal);
    if (!baseTemplate?.renewal) throw new Error('The catalog has no template with a renewal');
    const template = {
      ...baseTemplate,
      title: localize('Passport expiry'),
      renewal: { ...baseTemplate.renewal, leadDays: 180, title: localize('Start renewing') },
    };
    return getRenewalInput({ ...BLANK_VALUES, date: '2027-12-31', ...values }, template, 'en', '2027-01-11');
  }

  test('is leadDays before the expiry', () => {
    expect(getRenewal({})?.date).toBe('2027-07-04');
  });

  test('is tomorrow when the lead time has already started', () => {
    expect(getRenewal({ date: '2027-03-01' })?.date).toBe('2027-01-12');
  });

  test('is the day that the user chose', () => {
    expect(getRenewal({ renewalDate: '2027-09-01' })?.date).toBe('2027-09-01');
  });

  test('is not offered for an expiry tomorrow', () => {
    expect(getRenewal({ date: '2027-01-12' })).toBeNull();
  });

  test.each([
    ['Passport expiry (Lina)', 'Start renewing (Lina)'],
    ['Lina', 'Start renewing · Lina'],
    ['a'.repeat(80), 'Start renewing'],
  ])('for the title %j is titled %j', (title, expectedTitle) => {
    expect(getRenewal({ title })?.title).toBe(expectedTitle);
  });
});
