import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { useTranslator } from '../i18n/translator';

/** A view that a screen reader reads as one element, in the app's language and not the device's. */
export function ReadingGroup(props: ViewProps): ReactElement {
  const { language } = useTranslator();
  return <View accessible accessibilityLanguage={language} {...props} />;
}
