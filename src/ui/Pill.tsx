import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Text, useTextStyle } from './Text';
import { getContainerColor, type Tone, useTheme } from './theme';
import { type ColorName, radius, spacing } from './tokens';

export interface PillProps {
  label: string;
  /** `hero` and `accent` are for the dark card. */
  tone: Tone | 'hero' | 'accent';
  icon?: IconName;
}

function getPillColors(tone: PillProps['tone']): [background: ColorName, content: ColorName] {
  if (tone === 'hero') return ['heroTrack', 'onHero'];
  return tone === 'accent' ? ['accent', 'onAccent'] : [getContainerColor(tone), tone];
}

export function Pill({ label, tone, icon }: PillProps): ReactElement {
  const { colors } = useTheme();
  const [background, content] = getPillColors(tone);
  return (
    <View style={[styles.pill, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} color={content} size={14} />}
      <Text variant="label" color={content}>
        {label}
      </Text>
    </View>
  );
}

/** A short line of text led by a small icon, which stays on the first line. */
export function IconLine({
  icon,
  color,
  children,
}: {
  icon: IconName;
  color: ColorName;
  children: string;
}): ReactElement {
  const { fontScale } = useTheme();
  const { lineHeight = 0 } = useTextStyle('secondary');
  return (
    <View style={styles.line}>
      <View style={[styles.lineIcon, { height: lineHeight * fontScale }]}>
        <Icon name={icon} color={color} size={16} />
      </View>
      <Text variant="secondary" color={color}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  line: { flexDirection: 'row', gap: 6, maxWidth: '100%' },
  lineIcon: { justifyContent: 'center' },
});
