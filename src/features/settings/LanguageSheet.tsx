import type { ReactElement } from 'react';
import { useTranslator } from '../../i18n/translator';
import type { ScreenProps } from '../../navigation/routes';
import { SheetScreen } from '../../ui/SheetScreen';
import { Text } from '../../ui/Text';
import { LanguageChoice } from '../onboarding/LanguageChoice';

export function LanguageSheet({ navigation }: ScreenProps<'Language'>): ReactElement {
  const { t } = useTranslator();
  return (
    <SheetScreen>
      <Text variant="title" isHeading>
        {t('settings.language')}
      </Text>
      <LanguageChoice onChosen={navigation.goBack} />
    </SheetScreen>
  );
}
