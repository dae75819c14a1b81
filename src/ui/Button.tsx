import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Text } from './Text';
import { useTheme } from './theme';
import { type ColorName, MIN_TOUCH_TARGET, radius, spacing } from './tokens';
import { Touchable } from './Touchable';

const VARIANTS = {
  filled: { background: 'primary', content: 'onPrimary' },
  tonal: { background: 'primaryContainer', content: 'primary' },
  accent: { background: 'accent', content: 'onAccent' },
  danger: { background: 'danger', content: 'surface' },
  disabled: { background: 'surfaceMuted', content: 'textMuted' },
  text: { background: null, content: 'primary' },
  dangerText: { background: null, content: 'danger' },
  heroTonal: { background: 'heroTrack', content: 'onHero' },
  heroText: { background: null, content: 'onHero' },
} satisfies Record<string, { background: ColorName | null; content: ColorName }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: Exclude<keyof typeof VARIANTS, 'disabled'>;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  isCompact,
  isDisabled,
}: ButtonProps): ReactElement {
  const { colors, isTextLarge } = useTheme();
  const { background, content } = VARIANTS[isDisabled ? 'disabled' : variant];

  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[
        styles.button,
        background && [styles.container, { backgroundColor: colors[background] }],
        isCompact && styles.compact,
      ]}
    >
      {icon && !isTextLarge && <Icon name={icon} color={content} size={isCompact ? 18 : 20} />}
      <Text variant={isCompact ? 'secondaryStrong' : 'bodyStrong'} color={content} isCentered>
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
  /** For a button whose `label` alone does not tell it from another. */
  accessibleName?: string;
  onPress: () => void;
  color?: ColorName;
  variant?: 'secondaryStrong' | 'caption';
  isUnderlined?: boolean;
}

/** A text-only action inside a banner or a card. */
export function InlineButton({
  label,
  accessibleName = label,
  onPress,
  color = 'primary',
  variant = 'secondaryStrong',
  isUnderlined,
}: InlineButtonProps): ReactElement {
  return (
    <Touchable label={accessibleName} onPress={onPress} style={styles.inlineButton}>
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
  compact: { minHeight: MIN_TOUCH_TARGET, gap: 6, paddingHorizontal: spacing.sm },
  iconButton: { alignItems: 'center', justifyContent: 'center' },
  inlineButton: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.sm, maxWidth: '100%' },
  underlined: { textDecorationLine: 'underline' },
});
