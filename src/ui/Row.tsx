import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, IconBadge } from './Icon';
import type { IconName } from './icons';
import { ReadingGroup } from './ReadingGroup';
import { Text } from './Text';
import { type Tone, useTheme } from './theme';
import { type ColorName, radius, spacing } from './tokens';
import { joinLabels, Touchable, type TouchableProps } from './Touchable';

interface RowContentProps {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  /** Shown in a badge when `tone` is set, and bare otherwise. */
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon. */
  leading?: ReactNode;
  /** Shown under the subtitle. */
  children?: ReactNode;
}

function RowIcon({
  icon,
  tone,
  titleColor,
}: Pick<RowContentProps, 'icon' | 'tone' | 'titleColor'>): ReactNode {
  if (!icon) return null;
  return tone ? (
    <IconBadge name={icon} tone={tone} />
  ) : (
    <Icon name={icon} color={titleColor ?? 'primary'} size={22} />
  );
}

function RowContent({ title, subtitle, leading, children, ...iconProps }: RowContentProps): ReactElement {
  const { isTextLarge } = useTheme();
  return (
    <>
      {!isTextLarge && (leading ?? <RowIcon {...iconProps} />)}
      <View style={styles.texts}>
        <Text variant="bodyStrong" color={iconProps.titleColor}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="secondary" color="textMuted">
            {subtitle}
          </Text>
        )}
        {children}
      </View>
    </>
  );
}

/** A row that is read, not pressed. */
export function InfoRow({ value, ...content }: RowContentProps & { value?: string }): ReactElement {
  const { isTextLarge } = useTheme();
  const valueText = value !== undefined && <Text color="textMuted">{value}</Text>;
  return (
    <ReadingGroup style={[styles.row, isTextLarge && styles.tightRow]}>
      <RowContent {...content}>{content.children ?? (isTextLarge && valueText)}</RowContent>
      {!isTextLarge && valueText}
    </ReadingGroup>
  );
}

type RowControlProps = Pick<
  TouchableProps,
  'role' | 'aria-checked' | 'disabled' | 'onLongPress' | 'accessibilityActions' | 'onAccessibilityAction'
>;

export interface RowProps extends RowContentProps, RowControlProps {
  onPress: () => void;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  /** Added to the accessible name, for what `leading`, `children` and `trailing` show. */
  extraLabel?: string;
}

export function Row({
  title,
  subtitle,
  titleColor,
  icon,
  tone,
  leading,
  children,
  trailing,
  extraLabel,
  ...control
}: RowProps): ReactElement {
  const { isTextLarge } = useTheme();
  return (
    <Touchable
      label={joinLabels(title, subtitle, extraLabel)}
      style={[styles.row, isTextLarge && styles.tightRow]}
      {...control}
    >
      <RowContent {...{ title, subtitle, titleColor, icon, tone, leading, children }} />
      {trailing ?? <Icon name="chevron-right" size={isTextLarge ? 14 : 20} />}
    </Touchable>
  );
}

/** A row that shows the current value of the setting that it opens. */
export function ValueRow({
  value,
  ...props
}: Omit<RowProps, 'trailing' | 'subtitle'> & { value: string }): ReactElement {
  const { isSingleColumn } = useTheme();
  if (isSingleColumn) return <Row {...props} subtitle={value} />;
  const trailing = (
    <>
      <Text variant="secondary" color="textMuted">
        {value}
      </Text>
      <Icon name="chevron-right" />
    </>
  );
  return <Row {...props} extraLabel={value} trailing={trailing} />;
}

export function CheckMark({ isChecked }: { isChecked: boolean }): ReactElement {
  return (
    <Icon name={isChecked ? 'circle-check' : 'circle'} color={isChecked ? 'primary' : 'outline'} size={26} />
  );
}

export function RadioRow({
  isChecked,
  ...props
}: Pick<RowProps, 'title' | 'onPress'> & { isChecked: boolean }): ReactElement {
  return (
    <Row {...props} role="radio" aria-checked={isChecked} trailing={<CheckMark isChecked={isChecked} />} />
  );
}

interface SwitchRowProps extends Pick<RowProps, 'title' | 'subtitle' | 'icon' | 'disabled'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...props }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  const trackStyle = isOn
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surfaceMuted, borderColor: colors.outline };
  const trailing = (
    <View style={[styles.track, trackStyle, isOn && styles.trackOn, props.disabled && styles.disabled]}>
      <View
        style={[
          styles.thumb,
          isOn && styles.thumbOn,
          { backgroundColor: isOn ? colors.onPrimary : colors.outline },
        ]}
      />
    </View>
  );
  return (
    <Row {...props} role="switch" aria-checked={isOn} onPress={() => onChange(!isOn)} trailing={trailing} />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  tightRow: { gap: spacing.xs, paddingStart: spacing.md, paddingEnd: spacing.sm },
  texts: { flex: 1, alignItems: 'flex-start' },
  track: {
    width: 52,
    height: 32,
    borderRadius: radius.pill,
    borderWidth: 2,
    flexDirection: 'row',
    alignItems: 'center',
  },
  trackOn: { justifyContent: 'flex-end' },
  thumb: { width: 16, height: 16, margin: 6, borderRadius: radius.pill },
  thumbOn: { width: 24, height: 24, margin: 2 },
  disabled: { opacity: 0.4 },
});
