import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from './layout';
import { useContentColumnStyle } from './Screen';
import { Text } from './Text';
import { useTheme } from './theme';
import { radius, spacing } from './tokens';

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
  renderItem: (item: Item) => ReactElement;
  header?: ReactNode;
  footer?: ReactNode;
  /** Shown when no group has an item. */
  emptyContent?: ReactNode;
  /** The list returns to its top when this changes. */
  scrollResetKey?: string;
}

// By default FlashList keeps the first visible row in place, which would hide rows inserted above it.
const SCROLL_ANCHORING = { disabled: true };

/** A recycling list that draws each group as a card under its heading. */
export function GroupedList<Item extends { id: string }>({
  groups,
  renderItem,
  header,
  footer,
  emptyContent,
  scrollResetKey,
}: GroupedListProps<Item>): ReactElement {
  const { colors } = useTheme();
  const columnStyle = useContentColumnStyle();
  const cells = useMemo(() => toCells(groups), [groups]);
  const listRef = useRef<FlashListRef<Cell<Item>>>(null);

  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [scrollResetKey]);

  function renderCell(cell: Cell<Item>): ReactElement {
    if (cell.type === 'heading') {
      return (
        <Text variant="heading" isHeading style={styles.heading}>
          {cell.heading}
        </Text>
      );
    }
    return (
      <View
        style={[
          styles.item,
          cell.isFirst && styles.firstItem,
          cell.isLast && styles.lastItem,
          { backgroundColor: colors.surface },
        ]}
      >
        {!cell.isFirst && <Divider />}
        {renderItem(cell.item)}
      </View>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={cells}
      keyExtractor={(cell) => cell.key}
      getItemType={(cell) => cell.type}
      renderItem={({ item: cell }) => <View style={columnStyle}>{renderCell(cell)}</View>}
      ListHeaderComponent={<View style={[columnStyle, styles.header]}>{header}</View>}
      ListFooterComponent={<View style={columnStyle}>{footer}</View>}
      ListEmptyComponent={<View style={columnStyle}>{emptyContent}</View>}
      contentContainerStyle={styles.content}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.sm },
  header: { gap: spacing.sm, paddingVertical: spacing.xs },
  heading: { paddingVertical: spacing.sm },
  item: { overflow: 'hidden' },
  firstItem: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  lastItem: {
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
    marginBottom: spacing.md,
  },
});
