import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { IconLine } from '../Pill';
import { RevealedView } from '../RevealingScrollView';
import { Text } from '../Text';
import { useTheme } from '../theme';
import { radius, spacing } from '../tokens';
import { useAnnouncement } from '../useAnnouncement';

interface FieldProps extends PropsWithChildren {
  label: string;
  hint?: string;
  error?: string;
  /** Keeps the whole field, with its error, in sight above the keyboard. */
  isActive?: boolean;
}

/** A label, a control, and its hint or error. */
export function Field({ label, hint, error, isActive = false, children }: FieldProps): ReactElement {
  useAnnouncement(error);

  return (
    <RevealedView isRevealed={isActive} style={styles.field}>
      <Text variant="label" color="textMuted">
        {label}
      </Text>
      {children}
      {error !== undefined && (
        <IconLine icon="circle-alert" color="danger">
          {error}
        </IconLine>
      )}
      {hint !== undefined && (
        <Text variant="secondary" color="textMuted">
          {hint}
        </Text>
      )}
    </RevealedView>
  );
}

/** Returns the outlined box that text fields and pickers share. */
export function useFieldBoxStyle(isActive: boolean, hasError: boolean): ViewStyle {
  const { colors } = useTheme();
  const restingColor = isActive ? colors.primary : colors.outline;
  const borderWidth = isActive || hasError ? 2 : 1;
  return {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 52,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
    borderColor: hasError ? colors.danger : restingColor,
    borderWidth,
    // The padding absorbs the thicker border, so that the text does not move.
    paddingHorizontal: 15 - borderWidth,
    paddingVertical: 2 - borderWidth,
  };
}

const styles = StyleSheet.create({ field: { gap: spacing.xs } });
