import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import { ar } from './locales/ar';
import { en } from './locales/en';
import { es } from './locales/es';
import { fr } from './locales/fr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
    strictKeyChecks: true;
  }
}

export function createI18n(): i18n {
  const instance = createInstance();
  void instance.init({
    resources: {
      en: { translation: en },
      fr: { translation: fr },
      es: { translation: es },
      ar: { translation: ar },
    },
    lng: 'en',
    fallbackLng: false,
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would only corrupt them.
    interpolation: { escapeValue: false },
  });
  return instance;
}
