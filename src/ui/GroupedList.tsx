import { type ReactElement, type ReactNode, useCallback, useEffect, useMemo, useRef } from 'react';
import { FlatList, Keyboard, StyleSheet, View } from 'react-native';
import { useContentColumnStyle } from './Screen';
import { Text } from './Text';
import { useTheme } from './theme';
import { radius, spacing } from './tokens';

/** The screen's transition starts with its first commit, so that commit holds only the top rows. */
const FIRST_COMMIT_CELL_COUNT = 4;
const CELL_BATCH_SIZE = 6;
const RENDERED_VIEWPORT_COUNT = 5;

export interface ListGroup<Item> {
  heading?: string;
  items: Item[];
}

type Cell<Item> = { key: string } & (
  { type: 'heading'; heading: string } | { type: 'item'; item: Item; isFirst: boolean; isLast: boolean }
);

function toCells<Item extends { id: string }>(groups: ListGroup<Item>[]): Cell<Item>[] {
  return groups.flatMap(({ heading = '', items }): Cell<Item>[] => {
    const itemCells = items.map((item, index): Cell<Item> => ({
      key: `${heading}/${item.id}`,
      type: 'item',
      item,
      isFirst: index === 0,
      isLast: index === items.length - 1,
    }));
    return heading && items.length > 0
      ? [{ key: heading, type: 'heading', heading }, ...itemCells]
      : itemCells;
  });
}

interface GroupedListProps<Item> {
  groups: ListGroup<Item>[];
  /** Every mounted row renders again when this changes, so keep it stable. */
  renderItem: (item: Item) => ReactElement;
  header?: ReactNode;
  footer?: ReactNode;
  /** Shown when no group has an item. */
  emptyContent?: ReactNode;
  /** The list returns to its top when this changes. */
  scrollResetKey?: unknown;
}

/** A virtualized list that draws each group as a card under its heading. */
export function GroupedList<Item extends { id: string }>({
  groups,
  renderItem,
  header,
  footer,
  emptyContent,
  scrollResetKey,
}: GroupedListProps<Item>): ReactElement {
  const { colors } = useTheme();
  const cells = useMemo(() => toCells(groups), [groups]);
  const listRef = useRef<FlatList<Cell<Item>>>(null);
  const isScrolledRef = useRef(false);

  const renderCell = useCallback(
    ({ item: cell }: { item: Cell<Item> }) =>
      cell.type === 'heading' ? (
        <Text variant="heading" isHeading style={styles.heading}>
          {cell.heading}
        </Text>
      ) : (
        <View
          style={[
            styles.item,
            cell.isFirst && styles.firstItem,
            cell.isLast && styles.lastItem,
            { backgroundColor: colors.surface, borderColor: colors.divider },
          ]}
        >
          {renderItem(cell.item)}
        </View>
      ),
    [renderItem, colors],
  );

  useEffect(() => {
    if (isScrolledRef.current) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <FlatList
      ref={listRef}
      data={cells}
      renderItem={renderCell}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListFooterComponent={<View>{footer}</View>}
      ListEmptyComponent={<View>{emptyContent}</View>}
      contentContainerStyle={[useContentColumnStyle(), styles.content]}
      initialNumToRender={FIRST_COMMIT_CELL_COUNT}
      maxToRenderPerBatch={CELL_BATCH_SIZE}
      windowSize={RENDERED_VIEWPORT_COUNT}
      onScroll={({ nativeEvent }) => (isScrolledRef.current = nativeEvent.contentOffset.y > 0)}
      onScrollBeginDrag={Keyboard.dismiss}
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.sm },
  header: { gap: spacing.sm, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  heading: { paddingVertical: spacing.sm },
  item: { overflow: 'hidden', borderTopWidth: 1 },
  firstItem: { borderTopWidth: 0, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  lastItem: {
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
    marginBottom: spacing.md,
  },
});
