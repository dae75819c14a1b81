import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  type ReactElement,
  type ReactNode,
  useCallback,
  useDeferredValue,
  useEffect,
  useMemo,
  useRef,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useContentColumnStyle } from './Screen';
import { Text } from './Text';
import { useTheme } from './theme';
import { radius, spacing } from './tokens';

interface ListItem {
  id: string;
  kind?: string;
}

export interface ListGroup<Item> {
  heading?: string;
  items: Item[];
}

type Cell<Item> = { key: string } & (
  { type: 'heading'; heading: string } | { type: 'item'; item: Item; isFirst: boolean; isLast: boolean }
);

function toCells<Item extends ListItem>(groups: ListGroup<Item>[]): Cell<Item>[] {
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
  /** Every visible row renders again when this changes, so keep it stable. */
  renderItem: (item: Item) => ReactElement;
  header?: ReactNode;
  footer?: ReactNode;
  /** Shown when no group has an item. */
  emptyContent?: ReactNode;
  /** The list returns to its top when this changes. */
  scrollResetKey?: unknown;
}

// By default FlashList keeps the first visible row in place, which would hide rows inserted above it.
const SCROLL_ANCHORING = { disabled: true };

const FIRST_COMMIT_CELL_COUNT = 3;
const FIRST_DRAW = { initialDrawBatchSize: FIRST_COMMIT_CELL_COUNT };

function CellView<Item>({
  cell,
  renderItem,
}: { cell: Cell<Item> } & Pick<GroupedListProps<Item>, 'renderItem'>): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={useContentColumnStyle()}>
      {cell.type === 'heading' ? (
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
      )}
    </View>
  );
}

const getCellKey = ({ key }: { key: string }): string => key;

/** A cell is recycled only for an item of the same kind, whose component it can keep. */
function getCellType(cell: Cell<ListItem>): string {
  return cell.type === 'item' ? (cell.item.kind ?? cell.type) : cell.type;
}

/** A recycling list that draws each group as a card under its heading. */
export function GroupedList<Item extends ListItem>({
  groups,
  renderItem,
  header,
  footer,
  emptyContent,
  scrollResetKey,
}: GroupedListProps<Item>): ReactElement {
  const columnStyle = useContentColumnStyle();
  // The screen's transition starts with its first commit, so that commit holds only the top rows.
  const isFirstCommit = useDeferredValue(false, true);
  const allCells = useMemo(() => toCells(groups), [groups]);
  const cells = useMemo(
    () => (isFirstCommit ? allCells.slice(0, FIRST_COMMIT_CELL_COUNT) : allCells),
    [allCells, isFirstCommit],
  );
  const listRef = useRef<FlashListRef<Cell<Item>>>(null);
  const renderCell = useCallback(
    ({ item }: { item: Cell<Item> }) => <CellView cell={item} renderItem={renderItem} />,
    [renderItem],
  );

  useEffect(() => {
    const list = listRef.current;
    if (list && list.getAbsoluteLastScrollOffset() > 0) list.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
      data={cells}
      keyExtractor={getCellKey}
      getItemType={getCellType}
      renderItem={renderCell}
      ListHeaderComponent={<View style={[columnStyle, styles.header]}>{header}</View>}
      ListFooterComponent={footer ? <View style={columnStyle}>{footer}</View> : null}
      ListEmptyComponent={<View style={columnStyle}>{emptyContent}</View>}
      contentContainerStyle={styles.content}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      overrideProps={FIRST_DRAW}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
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
