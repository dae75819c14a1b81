import * as v from 'valibot';
import { checklists } from '../../content/checklists';
import dateTemplates from '../../content/date-templates.json';
import glossary from '../../content/glossary.json';
import { guides } from '../../content/guides';
import lifeEvents from '../../content/life-events.json';
import phones from '../../content/phones.json';
import reportQuestions from '../../content/report-questions.json';
import reporting from '../../content/reporting.json';
import { services } from '../../content/services';
import sites from '../../content/sites.json';
import sources from '../../content/sources.json';
import { type Catalog, catalogSchema } from './schema';

/** Validates and returns the bundled catalog. Throws when it does not match the schema. */
export function loadCatalog(): Catalog {
  return v.parse(catalogSchema, {
    sites,
    sources,
    phones,
    guides,
    lifeEvents,
    services,
    checklists,
    dateTemplates,
    glossary,
    reportQuestions,
    ...reporting,
  });
}
