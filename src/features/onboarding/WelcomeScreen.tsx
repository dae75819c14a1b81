import type { ReactElement } from 'react';
import { LANGUAGES, type Language } from '../../domain/language';
import { useTranslator } from '../../i18n/translator';
import type { ScreenProps } from '../../navigation/routes';
import { useStore } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { LanguageChoice } from './LanguageChoice';

const GREETINGS: Record<Language, string> = {
  fr: 'Bienvenue',
  en: 'Welcome',
  es: 'Bienvenida',
  ar: 'أهلاً وسهلاً',
};

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  const { t, language } = useTranslator();
  const { settings } = useStore();
  const otherGreetings = LANGUAGES.filter((other) => other !== language).map((other) => GREETINGS[other]);

  function continueInLanguage(): void {
    settings.update({ language });
    navigation.navigate('FirstDisclaimer');
  }

  return (
    <Screen isHeaderless footer={<Button label={t('common.continue')} onPress={continueInLanguage} />}>
      <EmptyState
        icon="languages"
        title={GREETINGS[language]}
        titleVariant="display"
        message={otherGreetings.join(' · ')}
      />
      <LanguageChoice />
    </Screen>
  );
}
