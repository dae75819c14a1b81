import type { TFunction } from 'i18next';
import { type Direction, getDirection, type Language } from '../domain/language';
import { createRequiredContext } from '../state/createRequiredContext';
import { createI18n } from './createI18n';
import { createDateFormatter, type DateFormatter } from './dateFormatter';

/** Everything that turns values into text in one language. */
export interface Translator extends DateFormatter {
  language: Language;
  direction: Direction;
  t: TFunction;
}

const i18n = createI18n();

export function createTranslator(language: Language): Translator {
  const t = i18n.getFixedT(language);
  return { language, direction: getDirection(language), t, ...createDateFormatter(language, t) };
}

export const [TranslatorContext, useTranslator] = createRequiredContext<Translator>('TranslatorContext');
