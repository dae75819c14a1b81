import type { Language } from '../domain/language';
import { getEntry, listSteps } from './lookup';
import type { Catalog, LocalizedText } from './schema';

export type SearchKind = 'guide' | 'checklist' | 'service' | 'term' | 'template';

export interface SearchResult {
  kind: SearchKind;
  id: string;
  title: string;
}

export const FIELD_WEIGHTS = { names: 3, keywords: 2.5, lifeEvents: 0.8, summary: 1, body: 0.4 };

export type SearchField = keyof typeof FIELD_WEIGHTS;

/** A catalog entry as the texts of each indexed field. */
export interface SearchDocument extends Record<SearchField, string[]> {
  result: SearchResult;
}

/** Returns one document per catalog entry, with its texts in `language` and in French. */
export function listSearchDocuments(catalog: Catalog, language: Language): SearchDocument[] {
  const languages: Language[] = language === 'fr' ? ['fr'] : [language, 'fr'];
  const localize = (...texts: LocalizedText[]): string[] =>
    texts.flatMap((text) => languages.map((textLanguage) => text[textLanguage]));
  const listLifeEventTexts = (ids: string[]): string[] =>
    ids
      .map((id) => getEntry(catalog.lifeEvents, id))
      .flatMap((event) => localize(event.name, event.keywords));

  const guides = catalog.guides.map((guide): SearchDocument => ({
    result: { kind: 'guide', id: guide.id, title: guide.title[language] },
    names: localize(guide.title),
    keywords: localize(guide.keywords),
    lifeEvents: [],
    summary: localize(guide.summary, ...guide.sections.map((section) => section.heading)),
    body: localize(...guide.sections.map((section) => section.body)),
  }));
  const checklists = catalog.checklists.map((checklist): SearchDocument => ({
    result: { kind: 'checklist', id: checklist.id, title: checklist.title[language] },
    names: localize(checklist.title),
    keywords: localize(checklist.keywords),
    lifeEvents: listLifeEventTexts([checklist.lifeEvent]),
    summary: localize(checklist.summary, ...listSteps(checklist).map((step) => step.title)),
    body: localize(...listSteps(checklist).map((step) => step.body)),
  }));
  const services = catalog.services.map((service): SearchDocument => ({
    result: { kind: 'service', id: service.id, title: service.name[language] },
    names: localize(service.name),
    keywords: localize(service.keywords),
    lifeEvents: listLifeEventTexts(service.lifeEvents),
    summary: localize(service.line),
    body: [],
  }));
  const terms = catalog.glossary.map((term): SearchDocument => ({
    result: { kind: 'term', id: term.id, title: term.name[language] },
    // Federal letters can arrive in English whatever the interface language is.
    names: [...new Set([...localize(term.name), term.name.en, ...term.abbreviations])],
    keywords: localize(term.keywords),
    lifeEvents: [],
    summary: localize(term.meaning),
    body: [],
  }));
  const templates = catalog.dateTemplates.map((template): SearchDocument => ({
    result: { kind: 'template', id: template.id, title: template.name[language] },
    names: localize(template.name),
    keywords: localize(template.keywords),
    lifeEvents: [],
    summary: localize(template.title),
    body: localize(template.hint),
  }));
  return [...guides, ...checklists, ...services, ...terms, ...templates];
}
