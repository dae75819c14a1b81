import type { ReactElement } from 'react';
import { LANGUAGES, type Language } from '../../domain/language';
import { useTranslator } from '../../i18n/translator';
import { useStore } from '../../store/hooks';
import { Group } from '../../ui/layout';
import { RadioRow } from '../../ui/Row';

export const LANGUAGE_NAMES: Record<Language, string> = {
  fr: 'Français',
  en: 'English',
  es: 'Español',
  ar: 'العربية',
};

export function LanguageChoice({ onChosen }: { onChosen?: () => void }): ReactElement {
  const { language: currentLanguage } = useTranslator();
  const { settings } = useStore();

  function selectLanguage(language: Language): void {
    settings.update({ language });
    onChosen?.();
  }

  return (
    <Group role="radiogroup">
      {LANGUAGES.map((language) => (
        <RadioRow
          key={language}
          title={LANGUAGE_NAMES[language]}
          isChecked={language === currentLanguage}
          onPress={() => selectLanguage(language)}
        />
      ))}
    </Group>
  );
}
