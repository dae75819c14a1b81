import { measureSearchAccuracy, readLabelledQueries } from '../../test/searchAccuracy';
import { LANGUAGES } from '../domain/language';
import { loadCatalog } from './loadCatalog';
import { createSearchIndex } from './search';

const tuningQueries = readLabelledQueries(require.resolve('../../test/fixtures/search/tuning-queries.json'));

test.each(LANGUAGES)(
  'ranks an expected entry in the top 3 for 90%% of the tuning queries in %s',
  (language) => {
    const queries = tuningQueries.filter((query) => query.language === language);

    const { accuracy } = measureSearchAccuracy(createSearchIndex(loadCatalog(), language), queries);

    expect(accuracy).toBeGreaterThanOrEqual(0.9);
  },
);
