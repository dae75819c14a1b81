import { ar } from './ar';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';

interface MessageTree {
  [key: string]: string | MessageTree;
}

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

/** Returns the messages of `tree` by dotted key, such as `dates.fields.title`. */
function flattenMessages(tree: MessageTree, prefix = ''): Record<string, string> {
  const entries = Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : Object.entries(flattenMessages(value, `${prefix}${key}.`)),
  );
  return Object.fromEntries(entries);
}

const messages = {
  en: flattenMessages(en),
  fr: flattenMessages(fr),
  es: flattenMessages(es),
  ar: flattenMessages(ar),
};

/** Falls back to the `other` form for a plural category that English lacks. */
function getEnglishMessage(key: string): string {
  return messages.en[key] ?? messages.en[key.replace(PLURAL_SUFFIX, '_other')] ?? '';
}

function listPlaceholders(message: string): string[] {
  return (message.match(/{{\w+}}/g) ?? []).sort();
}

describe('plural categories', () => {
  const pluralBaseKeys = Object.keys(messages.en)
    .filter((key) => key.endsWith('_other'))
    .map((key) => key.replace(PLURAL_SUFFIX, ''));

  test.each([
    ['en', ['one', 'other']],
    ['fr', ['one', 'many', 'other']],
    ['es', ['one', 'many', 'other']],
    ['ar', ['zero', 'one', 'two', 'few', 'many', 'other']],
  ] as const)('%s defines %j for every plural key', (language, categories) => {
    const requiredKeys = pluralBaseKeys.flatMap((baseKey) =>
      categories.map((category) => `${baseKey}_${category}`),
    );

    const missingKeys = requiredKeys.filter((key) => !messages[language][key]);

    expect(missingKeys).toEqual([]);
  });
});

describe('placeholders', () => {
  test.each(['fr', 'es', 'ar'] as const)('%s has the same placeholders as English', (language) => {
    const mismatchedKeys = Object.entries(messages[language])
      .filter(([key, message]) => {
        // Arabic expresses the counts 0, 1 and 2 in words, without a digit.
        const isCountOptional = language === 'ar' && /_(zero|one|two)$/.test(key);
        const isRequired = (placeholder: string) => !(isCountOptional && placeholder === '{{count}}');
        const actual = listPlaceholders(message).filter(isRequired);
        const expected = listPlaceholders(getEnglishMessage(key)).filter(isRequired);
        return actual.join() !== expected.join();
      })
      .map(([key]) => key);

    expect(mismatchedKeys).toEqual([]);
  });
});

describe('messages identical to English', () => {
  test.each([
    [
      'fr',
      [
        'common.ok',
        'search.examples.letter',
        'search.kinds.guide',
        'search.kinds.service',
        'guides.title',
        'guides.filters.immigration',
        'guides.topics.immigration',
        'guides.jurisdictions.quebec',
        'guides.readingTime_one',
        'guides.readingTime_many',
        'guides.readingTime_other',
        'sources.pageCount_one',
        'sources.pageCount_other',
        'services.title',
        'dates.categories.immigration',
        'dates.categories.document',
        'dates.fields.date',
        'worksheets.question',
        'settings.notifications',
        'restore.sections.trackedDates',
      ],
    ],
    [
      'es',
      [
        'search.examples.letter',
        'guides.jurisdictions.federal',
        'guides.readingTime_one',
        'guides.readingTime_many',
        'guides.readingTime_other',
        'worksheets.answers.no',
        'worksheets.detail',
      ],
    ],
    ['ar', ['search.examples.letter', 'worksheets.detail']],
  ] as const)('%s equals English only for the allowed keys', (language, allowedKeys) => {
    const identicalKeys = Object.keys(messages[language]).filter(
      (key) => messages[language][key] === getEnglishMessage(key),
    );

    expect(identicalKeys).toEqual(allowedKeys);
  });
});

// Hermes does not implement Intl.PluralRules.
describe('without a native Intl.PluralRules', () => {
  const nativePluralRules = Intl.PluralRules;

  beforeEach(() => {
    Reflect.deleteProperty(Intl, 'PluralRules');
    jest.resetModules();
  });

  afterEach(() => {
    Reflect.set(Intl, 'PluralRules', nativePluralRules);
  });

  test.each([
    [0, 'dates.reminderCount_zero'],
    [1, 'dates.reminderCount_one'],
    [2, 'dates.reminderCount_two'],
    [3, 'dates.reminderCount_few'],
    [11, 'dates.reminderCount_many'],
    [100, 'dates.reminderCount_other'],
  ])('the Arabic count %i selects %s', (count, expectedKey) => {
    const { createI18n } = jest.requireActual<typeof import('../createI18n')>('../createI18n');

    const { exactUsedKey } = createI18n().t('dates.reminderCount', { lng: 'ar', count, returnDetails: true });

    expect(exactUsedKey).toBe(expectedKey);
  });
});
