import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAdapters } from '../adapters/adapters';
import { useContentColumnStyle } from './Screen';
import { useTheme } from './theme';
import { spacing } from './tokens';

const MAX_HEIGHT_RATIO = 0.85;

/** The content of a route that is presented as a sheet. */
export function SheetScreen({ children }: PropsWithChildren): ReactElement {
  const { sheet, layout } = useAdapters();
  const { colors, isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const { height } = layout.useWindowMetrics();

  return (
    <sheet.Frame>
      <ScrollView
        nestedScrollEnabled
        style={[
          styles.sheet,
          {
            maxHeight: height * MAX_HEIGHT_RATIO,
            backgroundColor: isDark ? colors.surfaceMuted : colors.background,
          },
        ]}
        contentContainerStyle={[
          useContentColumnStyle(),
          styles.content,
          { paddingBottom: insets.bottom + spacing.xl },
        ]}
      >
        {children}
      </ScrollView>
    </sheet.Frame>
  );
}

const styles = StyleSheet.create({
  sheet: { flexGrow: 0 },
  content: { gap: spacing.md, paddingTop: spacing.xxl },
});
