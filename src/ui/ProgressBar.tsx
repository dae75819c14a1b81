import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ReadingGroup } from './ReadingGroup';
import { Text } from './Text';
import { useTheme } from './theme';
import { radius, spacing } from './tokens';

interface ProgressBarProps {
  label: string;
  completedCount: number;
  totalCount: number;
}

export function ProgressBar({ label, completedCount, totalCount }: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ReadingGroup
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={totalCount}
      aria-valuenow={completedCount}
      style={styles.progress}
    >
      <Text variant="label" color="textMuted">
        {label}
      </Text>
      <View style={[styles.track, { backgroundColor: colors.divider }]}>
        <View
          style={[
            styles.fill,
            { width: `${(100 * completedCount) / totalCount}%`, backgroundColor: colors.primary },
          ]}
        />
      </View>
    </ReadingGroup>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.xs },
  track: { flexDirection: 'row', height: 8, borderRadius: radius.pill },
  fill: { borderRadius: radius.pill },
});
