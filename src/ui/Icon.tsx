import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslator } from '../i18n/translator';
import { type IconName, icons } from './icons';
import { getContainerColor, type Tone, useTheme } from './theme';
import { type ColorName, radius } from './tokens';

const POINTING_ICONS: IconName[] = ['chevron-right', 'arrow-up-right'];
const LARGE_TEXT_ICON_SCALE = 1.3;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Decorative: the control or text beside it carries the meaning. */
export const Icon = memo(function Icon({ name, color = 'textMuted', size = 20 }: IconProps): ReactElement {
  const { colors, isTextLarge } = useTheme();
  const { direction } = useTranslator();
  const LucideIcon = icons[name];
  const isMirrored = direction === 'rtl' && POINTING_ICONS.includes(name);
  const icon = <LucideIcon color={colors[color]} size={isTextLarge ? size * LARGE_TEXT_ICON_SCALE : size} />;
  return isMirrored ? <View style={styles.mirrored}>{icon}</View> : icon;
});

interface IconBadgeProps {
  name: IconName;
  tone: Tone;
  size?: number;
}

export function IconBadge({ name, tone, size = 44 }: IconBadgeProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.badge, { width: size, height: size, backgroundColor: colors[getContainerColor(tone)] }]}
    >
      <Icon name={name} color={tone} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
  badge: { borderRadius: radius.control, alignItems: 'center', justifyContent: 'center' },
});
