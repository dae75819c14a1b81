import type { Language } from '../domain/language';
import type { Guide } from './schema';

const CHARACTERS_PER_MINUTE = 800;

export function estimateReadingMinutes(guide: Guide, language: Language): number {
  const characterCount = guide.sections.reduce((sum, section) => sum + section.body[language].length, 0);
  return Math.max(1, Math.round(characterCount / CHARACTERS_PER_MINUTE));
}
