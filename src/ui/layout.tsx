import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Text } from './Text';
import { useTheme } from './theme';
import { radius, spacing } from './tokens';

type SpacingName = keyof typeof spacing;

export function Stack({ gap = 'md', children }: PropsWithChildren<{ gap?: SpacingName }>): ReactElement {
  return <View style={{ gap: spacing[gap] }}>{children}</View>;
}

/** Lays children out in a row that wraps. */
export function Wrap({
  gap = 'sm',
  style,
  children,
}: PropsWithChildren<{ gap?: SpacingName; style?: StyleProp<ViewStyle> }>): ReactElement {
  return <View style={[styles.wrap, { columnGap: spacing[gap] }, style]}>{children}</View>;
}

/** Equal columns, or one column on a narrow screen or with large text. */
export function Columns({ gap = 'md', children }: PropsWithChildren<{ gap?: SpacingName }>): ReactElement {
  const { isSingleColumn } = useTheme();
  return (
    <View style={[{ gap: spacing[gap] }, !isSingleColumn && styles.row]}>
      {Children.map(
        children,
        (child) => child && <View style={!isSingleColumn && styles.column}>{child}</View>,
      )}
    </View>
  );
}

export function Card({ children, style }: PropsWithChildren<{ style?: StyleProp<ViewStyle> }>): ReactElement {
  const { colors } = useTheme();
  return <View style={[styles.card, { backgroundColor: colors.surface }, style]}>{children}</View>;
}

/** Spaces one of the notices that are pinned above a screen's footer. */
export function Notice({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.notice}>{children}</View>;
}

function Divider(): ReactElement {
  const { colors } = useTheme();
  return <View style={[styles.divider, { backgroundColor: colors.divider }]} />;
}

/** A card of rows with a divider between each two. */
export function Group({ children, role }: PropsWithChildren<{ role?: 'radiogroup' }>): ReactElement {
  const { colors } = useTheme();
  return (
    <View role={role} style={[styles.group, { backgroundColor: colors.surface }]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </View>
  );
}

export function Section({ heading, children }: PropsWithChildren<{ heading: string }>): ReactElement {
  return (
    <View style={styles.section}>
      <Text variant="heading" isHeading>
        {heading}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  card: { borderRadius: radius.card, padding: spacing.lg, gap: spacing.md },
  notice: { paddingVertical: spacing.sm },
  divider: { height: 1 },
  group: { borderRadius: radius.card, overflow: 'hidden' },
  section: { gap: spacing.sm, marginTop: spacing.sm },
});
