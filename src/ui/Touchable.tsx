import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { useTranslator } from '../i18n/translator';
import { MIN_TOUCH_TARGET } from './tokens';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'aria-label'> {
  /** The accessible name. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a name, a minimum size and press feedback. */
export function Touchable({ label, role = 'button', style, ...props }: TouchableProps): ReactElement {
  const { language } = useTranslator();
  return (
    <Pressable
      role={role}
      aria-label={label}
      accessibilityLanguage={language}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

/** Joins the visible texts of a control into its accessible name. */
export function joinLabels(...labels: (string | undefined)[]): string {
  return labels.filter(Boolean).join(', ');
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_TARGET, minWidth: MIN_TOUCH_TARGET },
  pressed: { opacity: 0.6 },
});
