import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useTranslator } from '../../i18n/translator';
import { useTextStyle } from '../Text';
import { useTheme } from '../theme';
import { MIN_TOUCH_TARGET } from '../tokens';

/** The themed text input, without a box or a label. */
export function Input({ style, ...props }: TextInputProps & { ref?: Ref<TextInput> }): ReactElement {
  const { colors } = useTheme();
  const { language, direction } = useTranslator();
  const { fontFamily, fontSize } = useTextStyle('body');
  // TextInput alignment is physical. A line height would misplace the caret on iOS.
  const textAlign = direction === 'rtl' ? 'right' : 'left';

  return (
    <TextInput
      accessibilityLanguage={language}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.primary}
      autoComplete="off"
      style={[styles.input, { fontFamily, fontSize, color: colors.text, textAlign }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_TARGET,
    padding: 0,
  },
});
