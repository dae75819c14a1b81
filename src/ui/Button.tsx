import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Text } from './Text';
import { useTheme } from './theme';
import { type ColorName, radius, spacing } from './tokens';
import { Touchable } from './Touchable';

const VARIANTS = {
  filled: { background: 'primary', content: 'onPrimary' },
  tonal: { background: 'primaryContainer', content: 'primary' },
  accent: { background: 'accent', content: 'onAccent' },
  danger: { background: 'danger', content: 'surface' },
  disabled: { background: 'surfaceMuted', content: 'textMuted' },
  text: { background: null, content: 'primary' },
  dangerText: { background: null, content: 'danger' },
  heroText: { background: null, content: 'onHero' },
} satisfies Record<string, { background: ColorName | null; content: ColorName }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: Exclude<keyof typeof VARIANTS, 'disabled'>;
  icon?: IconName;
  isDisabled?: boolean;
}

export function Button({ label, onPress, variant = 'filled', icon, isDisabled }: ButtonProps): ReactElement {
  const { colors, isTextLarge } = useTheme();
  const { background, content } = VARIANTS[isDisabled ? 'disabled' : variant];

  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.button, background && [styles.container, { backgroundColor: colors[background] }]]}
    >
      {icon && !isTextLarge && <Icon name={icon} color={content} />}
      <Text variant="bodyStrong" color={content} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
}

export function IconButton({ icon, label, onPress, color = 'textMuted' }: IconButtonProps): ReactElement {
  return (
    <Touchable label={label} onPress={onPress} style={styles.iconButton}>
      <Icon name={icon} color={color} size={24} />
    </Touchable>
  );
}

interface InlineButtonProps {
  label: string;
  onPress: () => void;
  color?: ColorName;
  variant?: 'secondaryStrong' | 'caption';
  isUnderlined?: boolean;
}

/** A text-only action inside a banner or a card. */
export function InlineButton({
  label,
  onPress,
  color = 'primary',
  variant = 'secondaryStrong',
  isUnderlined,
}: InlineButtonProps): ReactElement {
  return (
    <Touchable label={label} onPress={onPress} style={styles.inlineButton}>
      <Text variant={variant} color={color} style={isUnderlined && styles.underlined}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xs,
    maxWidth: '100%',
  },
  container: {
    minHeight: 52,
    borderRadius: radius.control,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  iconButton: { alignItems: 'center', justifyContent: 'center' },
  inlineButton: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  underlined: { textDecorationLine: 'underline' },
});
