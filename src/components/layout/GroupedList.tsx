import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme/ThemeProvider';
import { RADIUS, SPACING } from '../../theme/tokens';
import { Divider } from '../ui/Card';
import { SectionHeading } from '../ui/SectionHeading';

export type Grouping<Item> = {
  /** Consecutive items with the same key share a card. */
  getKey: (item: Item) => string;
  describe: (key: string, items: Item[]) => { title: string; detail?: string };
};

export type GroupedListProps<Item> = {
  items: Item[];
  getItemKey: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  grouping?: Grouping<Item>;
  /** Scrolls with the rows. */
  header?: ReactElement | null;
} & Pick<
  FlashListProps<unknown>,
  'ListEmptyComponent' | 'ListFooterComponent' | 'onEndReached' | 'refreshing' | 'onRefresh'
>;

type Cell<Item> =
  | { type: 'heading'; key: string; items: Item[] }
  | { type: 'row'; item: Item; isFirst: boolean; isLast: boolean };

const FAB_CLEARANCE = 88;

function buildCells<Item>(items: Item[], getGroupKey?: (item: Item) => string): Cell<Item>[] {
  const groups: { key: string; items: Item[] }[] = [];
  for (const item of items) {
    const key = getGroupKey?.(item) ?? '';
    const lastGroup = groups.at(-1);
    if (lastGroup?.key === key) lastGroup.items.push(item);
    else groups.push({ key, items: [item] });
  }
  return groups.flatMap((group) => {
    const rows = group.items.map((item, index): Cell<Item> => ({
      type: 'row',
      item,
      isFirst: index === 0,
      isLast: index === group.items.length - 1,
    }));
    return getGroupKey ? [{ type: 'heading' as const, ...group }, ...rows] : rows;
  });
}

/** A virtualized list that draws each group of rows as one card. */
export function GroupedList<Item>({
  items,
  getItemKey,
  renderRow,
  grouping,
  header,
  ...listProps
}: GroupedListProps<Item>) {
  const styles = useStyles();
  const getGroupKey = grouping?.getKey;
  const cells = useMemo(() => buildCells(items, getGroupKey), [items, getGroupKey]);

  function renderCell({ item: cell }: { item: Cell<Item> }): ReactElement {
    if (cell.type === 'heading') {
      return (
        <View style={styles.heading}>
          {grouping && <SectionHeading {...grouping.describe(cell.key, cell.items)} />}
        </View>
      );
    }
    return (
      <View style={[styles.row, cell.isFirst && styles.firstRow, cell.isLast && styles.lastRow]}>
        {!cell.isFirst && <Divider />}
        {renderRow(cell.item)}
      </View>
    );
  }

  return (
    <FlashList
      data={cells}
      renderItem={renderCell}
      keyExtractor={(cell) =>
        cell.type === 'heading' ? `heading:${cell.key}` : getItemKey(cell.item)
      }
      getItemType={(cell) => cell.type}
      ListHeaderComponent={header && <View style={styles.header}>{header}</View>}
      // Rows that arrive at the top must be visible, not inserted above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: FAB_CLEARANCE },
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
  heading: { paddingBottom: SPACING.sm },
  row: {
    paddingHorizontal: 14,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastRow: {
    marginBottom: SPACING.lg,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
}));
