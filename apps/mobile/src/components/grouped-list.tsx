import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';
import { createThemedStyles, radius, sizes, spacing } from '../shared/theme';
import { Text } from './text';
import { useRefreshControl } from './use-refresh-control';
import { useRowAnimation } from './use-row-animation';

export interface ListGroup<Row> {
  key: string;
  title: string;
  /** A `TextButton` at the end of the title's line. */
  action?: ReactNode;
  rows: Row[];
}

type Cell<Row> =
  | { type: 'title'; key: string; group: ListGroup<Row> }
  | { type: 'row'; key: string; row: Row; isFirst: boolean; isLast: boolean };

function buildCells<Row extends { id: string }>(group: ListGroup<Row>): Cell<Row>[] {
  const rowCells = group.rows.map((row, index, rows): Cell<Row> => ({
    type: 'row',
    key: row.id,
    row,
    isFirst: index === 0,
    isLast: index === rows.length - 1,
  }));
  return rowCells.length > 0 ? [{ type: 'title', key: group.key, group }, ...rowCells] : [];
}

interface GroupedListProps<Row> {
  /** A group without rows is left out. */
  groups: readonly ListGroup<Row>[];
  renderRow: (row: Row) => ReactNode;
  /** Follows the rows. It also holds an empty, loading or error state. */
  footer: ReactNode;
  onEndReached?: () => void;
}

/** Titled cards of rows that look like `RowGroup`, for more rows than can be mounted at once. */
export function GroupedList<Row extends { id: string }>({
  groups,
  renderRow,
  footer,
  onEndReached,
}: GroupedListProps<Row>): ReactNode {
  const styles = useStyles();
  const listRef = useRef<FlashListRef<Cell<Row>>>(null);
  const refreshControl = useRefreshControl();
  const cells = useMemo(() => groups.flatMap(buildCells), [groups]);
  useScrollToTop(listRef);
  useRowAnimation(listRef);

  function renderCell(cell: Cell<Row>): ReactElement {
    if (cell.type === 'title') {
      return (
        <View style={styles.title}>
          <Text role="heading" variant="label" color="muted">
            {cell.group.title}
          </Text>
          {cell.group.action}
        </View>
      );
    }
    return (
      <View style={[styles.row, cell.isFirst && styles.firstRow, cell.isLast && styles.lastRow]}>
        {!cell.isFirst && <Divider bold style={styles.divider} />}
        {renderRow(cell.row)}
      </View>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={cells}
      keyExtractor={(cell) => cell.key}
      getItemType={(cell) => cell.type}
      renderItem={({ item }) => renderCell(item)}
      ListFooterComponent={<View style={styles.footer}>{footer}</View>}
      onEndReached={onEndReached}
      refreshControl={refreshControl}
      // By default the list follows its first visible row, and so jumps when that row changes group.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The bottom padding lets the footer scroll clear of a toast.
  content: { paddingHorizontal: spacing.lg, paddingBottom: sizes.control + spacing.xl },
  title: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  row: {
    overflow: 'hidden',
    borderLeftWidth: sizes.border,
    borderRightWidth: sizes.border,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  firstRow: {
    borderTopWidth: sizes.border,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastRow: {
    borderBottomWidth: sizes.border,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  divider: { marginHorizontal: spacing.lg },
  footer: { gap: spacing.sm, paddingTop: spacing.md },
}));
