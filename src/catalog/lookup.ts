import { getOfficialLanguage, type Language, type OfficialLanguage } from '../domain/language';
import type { Checklist, ChecklistStep, Phone, Source } from './schema';

/** Returns the entry with `id`. The catalog tests reject a dangling id, so a miss is a programming error. */
export function getEntry<Entry extends { id: string }>(entries: Entry[], id: string): Entry {
  const entry = entries.find((candidate) => candidate.id === id);
  if (!entry) throw new RangeError(`Catalog has no entry with id "${id}"`);
  return entry;
}

export interface SourcePage {
  url: string;
  /** The host without `www.`, for display. */
  host: string;
  pageLanguage: OfficialLanguage;
}

export function getHost(url: string): string {
  return new URL(url).hostname.replace(/^www\./, '');
}

/** Returns the page in the reader's official language, else in the other one. */
export function getSourcePage({ urls }: Source, language: Language): SourcePage {
  const toPage = (url: string, pageLanguage: OfficialLanguage): SourcePage => ({
    url,
    host: getHost(url),
    pageLanguage,
  });
  if (urls.en === null) return toPage(urls.fr, 'fr');
  return urls.fr !== null && getOfficialLanguage(language) === 'fr'
    ? toPage(urls.fr, 'fr')
    : toPage(urls.en, 'en');
}

export interface PhoneLine {
  number: string;
  /** Null when the agency has one number for both languages. */
  lineLanguage: OfficialLanguage | null;
}

/** Returns the reader's line. Spanish and Arabic readers get both when the agency has two. */
export function getPhoneLines(
  { number, frenchNumber }: Phone,
  language: Language,
): [PhoneLine, ...PhoneLine[]] {
  if (frenchNumber === null) return [{ number, lineLanguage: null }];
  const englishLine: PhoneLine = { number, lineLanguage: 'en' };
  const frenchLine: PhoneLine = { number: frenchNumber, lineLanguage: 'fr' };
  if (language === 'en') return [englishLine];
  return language === 'fr' ? [frenchLine] : [frenchLine, englishLine];
}

export function listSteps(checklist: Checklist): ChecklistStep[] {
  return checklist.groups.flatMap((group) => group.steps);
}
