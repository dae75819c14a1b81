export const LANGUAGES = ['fr', 'en', 'es', 'ar'] as const;

export type Language = (typeof LANGUAGES)[number];
export type Direction = 'ltr' | 'rtl';

/** The languages in which official pages and letters are written. */
export type OfficialLanguage = 'en' | 'fr';

export function getDirection(language: Language): Direction {
  return language === 'ar' ? 'rtl' : 'ltr';
}

export function isLanguage(code: string): code is Language {
  return LANGUAGES.some((language) => language === code);
}

/** Returns the first supported language in `languageCodes`, else French. */
export function findSupportedLanguage(languageCodes: string[]): Language {
  return languageCodes.find(isLanguage) ?? 'fr';
}

/** Spanish and Arabic readers get French, the language of Québec's letters. */
export function getOfficialLanguage(language: Language): OfficialLanguage {
  return language === 'en' ? 'en' : 'fr';
}
