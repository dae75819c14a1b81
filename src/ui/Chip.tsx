import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { useTheme } from './theme';
import { radius, spacing } from './tokens';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  /** Makes the chips of a group equal in width. */
  isGridCell?: boolean;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  isGridCell,
}: ChipProps): ReactElement {
  const { colors, isTextLarge } = useTheme();
  const colorStyle = isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.divider };

  return (
    <Touchable
      label={label}
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={[styles.target, isGridCell && styles.gridCell, isGridCell && isTextLarge && styles.fullWidth]}
    >
      <View style={[styles.chip, isGridCell && styles.narrowPadding, colorStyle]}>
        {isSelected && <Icon name="check" color="onPrimary" size={16} />}
        <Text variant="secondary" color={isSelected ? 'onPrimary' : 'text'}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** Chips wrap, so that none is hidden. */
export function ChipGroup({
  label,
  role = 'group',
  children,
}: PropsWithChildren<{ label: string; role?: 'group' | 'radiogroup' }>): ReactElement {
  return (
    <View role={role} aria-label={label} style={styles.group}>
      {children}
    </View>
  );
}

export interface ChipChoiceProps<Value> {
  isGrid?: boolean;
  label: string;
  options: readonly Value[];
  value: Value;
  getOptionLabel: (option: Value) => string;
  onChange: (value: Value) => void;
}

/** Chips of which exactly one is selected. */
export function ChipChoice<Value extends string | number>({
  label,
  options,
  value,
  getOptionLabel,
  onChange,
  isGrid,
}: ChipChoiceProps<Value>): ReactElement {
  return (
    <ChipGroup label={label} role="radiogroup">
      {options.map((option) => (
        <Chip
          key={option}
          role="radio"
          isGridCell={isGrid}
          label={getOptionLabel(option)}
          isSelected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </ChipGroup>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  target: { justifyContent: 'center', paddingVertical: spacing.xs, maxWidth: '100%' },
  gridCell: { flexBasis: '30%', flexGrow: 1 },
  fullWidth: { flexBasis: '100%' },
  narrowPadding: { paddingHorizontal: spacing.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: 40,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
    borderWidth: 1,
  },
});
