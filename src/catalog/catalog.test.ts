import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import allowedHosts from '../../content/allowed-hosts.json';
import provenance from '../../content/provenance.json';
import { LANGUAGES } from '../domain/language';
import { normalizeText } from '../domain/textNormalization';
import { loadCatalog } from './loadCatalog';
import { getHost, listSteps } from './lookup';
import type { LocalizedText } from './schema';

interface Field {
  /** For example `guides.peq.sections.0.body`. */
  fieldPath: string;
  key: string;
  value: unknown;
}

/** Lists every property and array element under `parent`, recursively. */
function listFields(parent: unknown, parentPath = 'catalog'): Field[] {
  if (typeof parent !== 'object' || parent === null) return [];
  return Object.entries(parent).flatMap(([key, value]) => {
    const fieldPath = `${parentPath}.${value?.id ?? key}`;
    return [{ fieldPath, key, value }, ...listFields(value, fieldPath)];
  });
}

function isLocalizedText(value: unknown): value is LocalizedText {
  return typeof value === 'object' && value !== null && 'ar' in value;
}

function listIds(entries: { id: string }[]): string[] {
  return entries.map(({ id }) => id);
}

function findDuplicateIds(entries: { id: string }[]): string[] {
  return listIds(entries).filter((id, index, ids) => ids.indexOf(id) !== index);
}

// The schema rejects an absent language, so `loadCatalog` throws on one.
const catalog = loadCatalog();
const fields = listFields(catalog);

describe('text', () => {
  const translations = fields.flatMap(({ fieldPath, value }) =>
    isLocalizedText(value)
      ? LANGUAGES.map((language) => ({
          fieldPath: `${fieldPath}.${language}`,
          language,
          text: value[language],
          englishText: value.en,
          frenchText: value.fr,
        }))
      : [],
  );

  function findFieldPaths(isInvalid: (translation: (typeof translations)[number]) => boolean): string[] {
    return translations.filter(isInvalid).map(({ fieldPath }) => fieldPath);
  }

  /** Reduces each line to its list marker, so `Bring:\n- a letter` becomes `|- `. */
  function getLineStructure(text: string): string {
    return text
      .split('\n')
      .map((line) => /^(?:- |\d+\. )/.exec(line)?.[0] ?? '')
      .join('|');
  }

  test('has no blank translation or blank line', () => {
    expect(findFieldPaths(({ text }) => text.split('\n').some((line) => line.trim() === ''))).toEqual([]);
  });

  test('has no English sentence copied in place of a translation', () => {
    const fieldPaths = findFieldPaths(
      ({ language, text, englishText }) => language !== 'en' && text === englishText && /[.?]$/.test(text),
    );

    expect(fieldPaths).toEqual([]);
  });

  test('has Arabic letters in every Arabic text, except a name that is the same in English and French', () => {
    const fieldPaths = findFieldPaths(
      ({ language, text, englishText, frenchText }) =>
        language === 'ar' && englishText !== frenchText && !/\p{Script=Arabic}/u.test(text),
    );

    expect(fieldPaths).toEqual([]);
  });

  test('has the same lines and list items in every language', () => {
    const fieldPaths = findFieldPaths(
      ({ text, englishText }) => getLineStructure(text) !== getLineStructure(englishText),
    );

    expect(fieldPaths).toEqual([]);
  });

  // The patterns run on normalized text: lower case, no accents, Latin digits.
  describe.each([
    {
      name: 'phone number',
      pattern: /\d{3}[\p{Pd} .)]{0,2}\d{3}[\p{Pd} .]?\d{4}|\d{3}\p{Pd}\d{4}/u,
      examples: ['1-800-555-0123', '(514) 555 0123', '5145550123', '555-0123', '٥١٤ ٥٥٥ ٠١٢٣'],
    },
    {
      name: 'URL',
      pattern: /https?:|www\.|\w\.(?:ca|com|org|net)\b/,
      examples: ['https://example.test', 'www.example.test', 'See Québec.ca'],
    },
    {
      name: 'currency amount',
      pattern: /\p{Sc}|\d ?(?:dollars?|dolar(?:es)?|cad)\b|\d ?دولار/u,
      examples: ['$500', '500\u00A0$', '500 dollars', '500 dólares', '500 CAD', '500 دولار'],
    },
    {
      name: 'percentage',
      pattern: /[%٪]|\b(?:per ?cent|pour cent|por ciento)\b|(?:بال|في ال)ما?يه/,
      examples: ['55%', '55 percent', '55 pour cent', '55 por ciento', '55٪', '55 بالمئة'],
    },
  ])('$name rule', ({ pattern, examples }) => {
    test.each(examples)('detects %j', (example) => {
      expect(normalizeText(example)).toMatch(pattern);
    });

    test('matches no catalog text', () => {
      expect(findFieldPaths(({ text }) => pattern.test(normalizeText(text)))).toEqual([]);
    });
  });
});

describe('ids', () => {
  test.each([
    'sites',
    'sources',
    'phones',
    'guides',
    'lifeEvents',
    'services',
    'checklists',
    'dateTemplates',
    'glossary',
    'reportQuestions',
  ] as const)('%s has no duplicate id', (collection) => {
    expect(findDuplicateIds(catalog[collection])).toEqual([]);
  });

  test.each(catalog.checklists)('checklist $id has no duplicate step id', (checklist) => {
    expect(findDuplicateIds(listSteps(checklist))).toEqual([]);
  });

  test.each([
    ['sites', ['siteId']],
    ['sources', ['sourceId', 'sourceIds', 'reportingSourceId']],
    ['phones', ['phoneIds', 'reportingPhoneIds']],
    ['guides', ['guideId']],
    ['services', ['serviceId', 'serviceIds']],
    ['dateTemplates', ['templateId']],
    ['lifeEvents', ['lifeEvent', 'lifeEvents']],
  ] as const)('every reference to %s resolves', (collection, referenceKeys) => {
    const ids = listIds(catalog[collection]);

    const danglingReferences = fields
      .filter(({ key }) => referenceKeys.some((referenceKey) => referenceKey === key))
      .flatMap(({ fieldPath, value }) => [value].flat().map((id) => ({ fieldPath, id })))
      .filter(({ id }) => typeof id === 'string' && !ids.includes(id));

    expect(danglingReferences).toEqual([]);
  });
});

describe.each(['guides', 'services', 'checklists'] as const)('content/%s', (collection) => {
  test('index.ts lists every JSON file', () => {
    const directory = path.join(__dirname, '../../content', collection);
    const loadedIds = listIds(catalog[collection]);

    const unlistedFileNames = readdirSync(directory)
      .filter((fileName) => fileName.endsWith('.json'))
      .filter((fileName) => {
        const entries = [JSON.parse(readFileSync(path.join(directory, fileName), 'utf8'))].flat();
        return listIds(entries).some((id) => !loadedIds.includes(id));
      });

    expect(unlistedFileNames).toEqual([]);
  });
});

describe('sources', () => {
  test('every URL is on an allowed host', () => {
    const urls = catalog.sources.flatMap(({ urls }) => [urls.en, urls.fr]).filter((url) => url !== null);

    expect(urls.filter((url) => !allowedHosts.includes(getHost(url)))).toEqual([]);
  });

  test('every source cited with another of its site in one guide section has a title', () => {
    const untitledSources = catalog.guides
      .flatMap(({ sections }) => sections)
      .flatMap(({ sourceIds }) => {
        const citedSources = catalog.sources.filter(({ id }) => sourceIds.includes(id));
        return citedSources.filter((source) =>
          citedSources.some(({ id, siteId }) => id !== source.id && siteId === source.siteId),
        );
      })
      .filter(({ title }) => title === undefined);

    expect(listIds(untitledSources)).toEqual([]);
  });

  test('every source has a provenance record', () => {
    expect(listIds(catalog.sources).filter((id) => !(id in provenance.sources))).toEqual([]);
  });

  test('every phone number has a provenance record', () => {
    const numbers = catalog.phones
      .flatMap(({ number, frenchNumber, ttyNumber }) => [number, frenchNumber, ttyNumber])
      .filter((number) => number !== null);

    expect(numbers.filter((number) => !(number in provenance.phones))).toEqual([]);
  });

  const unverifiedIds = listIds(catalog.sources.filter(({ verification }) => verification === 'none'));

  test('only PEQ sources are unverified', () => {
    expect(unverifiedIds.filter((id) => !id.startsWith('qc-peq'))).toEqual([]);
  });

  test('only the PEQ guide cites an unverified source', () => {
    const citations = fields
      .filter(({ fieldPath }) => !/^catalog\.(?:sources|guides\.peq)\./.test(fieldPath))
      .filter(({ value }) => typeof value === 'string' && unverifiedIds.includes(value));

    expect(citations).toEqual([]);
  });
});
