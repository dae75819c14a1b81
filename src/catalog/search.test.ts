import { listTopResults } from '../../test/searchAccuracy';
import { type Language, LANGUAGES } from '../domain/language';
import { loadCatalog } from './loadCatalog';
import type { Catalog, LocalizedText } from './schema';
import { createSearchIndex, createSearchIndexAsync, searchCatalog } from './search';

const catalog = loadCatalog();
const indexes = {
  en: createSearchIndex(catalog, 'en'),
  fr: createSearchIndex(catalog, 'fr'),
  es: createSearchIndex(catalog, 'es'),
  ar: createSearchIndex(catalog, 'ar'),
};

function createText(text: string): LocalizedText {
  return { en: text, fr: text, es: text, ar: text };
}

/** Returns a catalog whose only entries are a guide and a checklist, each with one body text. */
function createCatalog(sectionBody: string, stepBody = 'Text'): Catalog {
  const text = createText('Text');
  const entry = { id: 'sample', title: text, summary: text, keywords: text };
  const section = { heading: text, body: createText(sectionBody), sourceIds: ['source'], phoneIds: [] };
  const step = {
    id: 'step',
    title: text,
    body: createText(stepBody),
    sourceId: 'source',
    hasDeadline: false,
  };
  return {
    ...catalog,
    guides: [
      { ...entry, topic: 'family', jurisdiction: 'both', icon: 'baby', sections: [section], serviceIds: [] },
    ],
    checklists: [{ ...entry, lifeEvent: 'general', groups: [{ heading: text, steps: [step] }] }],
    services: [],
    glossary: [],
    dateTemplates: [],
  };
}

describe('spelling', () => {
  test.each<[Language, string, string]>([
    ['ar', 'اقامة', 'إقامة'],
    ['fr', "d'emploi", 'd’emploi'],
    ['fr', 'oeuvre', 'œuvre'],
    ['fr', 'DECES', 'décès'],
    ['fr', 'dattente', 'l’attente'],
    ['ar', 'جواز', 'بالجواز'],
    ['ar', 'لتجديد', 'التجديد'],
    ['ar', 'تجديد', 'وتجديد'],
    ['ar', 'ندفنو', 'دفن'],
  ])('in %s, %s matches %s', (language, query, text) => {
    const index = createSearchIndex(createCatalog(text), language);

    expect(listTopResults(index, query)).toEqual(['guide/sample']);
  });

  test.each(['pa', 'pas', 'passp'])('completes the prefix %s', (query) => {
    const index = createSearchIndex(createCatalog('Passport'), 'en');

    expect(listTopResults(index, query)).toEqual(['guide/sample']);
  });

  test.each(['citizinship', 'citiznship', 'citizenhsip', 'citisenchip'])('corrects the typo %s', (query) => {
    expect(listTopResults(indexes.en, query)).toContain('guide/citizenship');
  });
});

describe('indexed text', () => {
  test('finds the text of a guide section', () => {
    const index = createSearchIndex(createCatalog('Bring an affidavit.'), 'en');

    expect(searchCatalog(index, 'affidavit')).toEqual([{ kind: 'guide', id: 'sample', title: 'Text' }]);
  });

  test('finds the text of a checklist step', () => {
    const index = createSearchIndex(createCatalog('Text', 'Bring an affidavit.'), 'en');

    expect(searchCatalog(index, 'affidavit')).toEqual([{ kind: 'checklist', id: 'sample', title: 'Text' }]);
  });

  test.each(['sacked', 'they let me go'])('finds an entry by the synonym in "%s"', (query) => {
    const index = createSearchIndex(createCatalog('If you were laid off'), 'en');

    expect(listTopResults(index, query)).toEqual(['guide/sample']);
  });

  test('returns the title in the index language for a French query', () => {
    expect(searchCatalog(indexes.en, 'avis de cotisation')[0]?.title).toBe('Notice of assessment');
  });

  test('finds a term by its English name in Arabic', () => {
    expect(searchCatalog(indexes.ar, 'notice of assessment')[0]?.id).toBe('avis-de-cotisation');
  });

  test('lists every new-baby service for "naissance" in English', () => {
    const resultIds = searchCatalog(indexes.en, 'naissance', 'service').map(({ id }) => id);

    const missingServices = catalog.services.filter(
      ({ id, lifeEvents }) => lifeEvents.includes('newBaby') && !resultIds.includes(id),
    );
    expect(missingServices).toEqual([]);
  });
});

describe('ranking', () => {
  test.each<[Language, string, string]>([
    ['fr', 'comment demander le chomage', 'guide/ei-applying'],
    ['fr', 'carte soleil bebe', 'service/ramq-newborn'],
    ['en', 'my work permit ends next month', 'guide/permit-expiring'],
    ['es', 'perdí mi trabajo', 'checklist/job-loss'],
    ['ar', 'تجديد الإقامة', 'guide/permit-expiring'],
  ])('in %s, "%s" has %s in the top 3', (language, query, expectedEntry) => {
    expect(listTopResults(indexes[language], query)).toContain(expectedEntry);
  });

  test('ranks an exact title before a title that differs by a stop word', () => {
    expect(listTopResults(indexes.en, 'Permanent resident card')[0]).toBe('service/pr-card');
  });

  test.each(LANGUAGES)('ranks the term of an acronym first in %s', (language) => {
    expect(listTopResults(indexes[language], 'roe')[0]).toBe('term/releve-d-emploi');
  });

  test('finds an acronym that is also a stop word', () => {
    expect(listTopResults(indexes.es, 'SIN')[0]).toBe('term/nas');
  });
});

describe('relevance cutoff', () => {
  describe.each(LANGUAGES)('in %s', (language) => {
    test.each(['', ' ?! ', 'a', 'xqzvw', 'asdf qwer', 'pizza recipe', 'ضصثقف'])(
      'finds nothing for "%s"',
      (query) => {
        expect(searchCatalog(indexes[language], query)).toEqual([]);
      },
    );
  });

  test.each<[Language, string]>([
    ['en', 'best hockey team'],
    ['fr', 'meilleur restaurant à Montréal'],
    ['es', 'receta de paella'],
    ['ar', 'وصفة كبسة'],
  ])('in %s, finds nothing for the off-topic query "%s"', (language, query) => {
    expect(searchCatalog(indexes[language], query)).toEqual([]);
  });

  test('finds a whole keyword beside an unknown word', () => {
    expect(listTopResults(indexes.en, 'xqzvw T2201')).toContain('service/child-disability-benefit');
  });

  test('omits the entries that match only a common word of the query', () => {
    const resultIds = searchCatalog(indexes.en, 'Canadian dental care plan').map(({ id }) => id);

    expect(resultIds).not.toContain('canada-pension-plan');
  });

  test('returns at most 20 results for a common word', () => {
    expect(searchCatalog(indexes.en, 'Canada')).toHaveLength(20);
  });

  test('returns only the requested kind', () => {
    const kinds = searchCatalog(indexes.en, 'passport', 'service').map(({ kind }) => kind);

    expect(new Set(kinds)).toEqual(new Set(['service']));
  });

  test('applies the cutoff within the requested kind', () => {
    const allKinds = searchCatalog(indexes.en, 'record of employment');
    const checklists = searchCatalog(indexes.en, 'record of employment', 'checklist');

    expect(checklists.length).toBeGreaterThan(allKinds.filter(({ kind }) => kind === 'checklist').length);
  });

  test('ignores the end of a very long query', () => {
    expect(searchCatalog(indexes.en, `${'xqzvw '.repeat(10_000)}passport`)).toEqual([]);
  });
});

describe('createSearchIndexAsync', () => {
  test('builds the same index as createSearchIndex', async () => {
    const index = await createSearchIndexAsync(catalog, 'es');

    expect(index.miniSearch.toJSON()).toEqual(indexes.es.miniSearch.toJSON());
  });

  test('lets a timer run before it resolves', async () => {
    const onTimeout = jest.fn();
    setTimeout(onTimeout, 0);

    await createSearchIndexAsync(catalog, 'en');

    expect(onTimeout).toHaveBeenCalledTimes(1);
  });
});
