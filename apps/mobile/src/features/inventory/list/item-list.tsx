import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useMemo, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/text';
import { useRefreshControl } from '../../../components/use-refresh-control';
import { useRowAnimation } from '../../../components/use-row-animation';
import type { Item } from '../../../services/api/types';
import { sizes, spacing } from '../../../shared/theme';
import { useToday } from '../../../shared/use-today';
import type { ItemSection } from '../item-order';
import { ItemRow } from './item-row';

/** A string is the title of the section that follows it. */
type Row = Item | string;

function flattenSections(sections: readonly ItemSection[]): Row[] {
  return sections.flatMap(({ title, items }) =>
    title && items.length > 0 ? [title, ...items] : items,
  );
}

interface ItemListProps {
  sections: ItemSection[];
  /** Undefined outside selection mode. */
  selectedIds: ReadonlySet<string> | undefined;
  onToggleSelection: (itemId: string) => void;
  header: ReactNode;
  emptyState: ReactNode;
}

export function ItemList({
  sections,
  selectedIds,
  onToggleSelection,
  header,
  emptyState,
}: ItemListProps): ReactNode {
  const today = useToday();
  const listRef = useRef<FlashListRef<Row>>(null);
  const refreshControl = useRefreshControl();
  const rows = useMemo(() => flattenSections(sections), [sections]);
  useScrollToTop(listRef);
  useRowAnimation(listRef);

  return (
    <FlashList
      ref={listRef}
      data={rows}
      keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
      getItemType={(row) => typeof row}
      renderItem={({ item: row }) =>
        typeof row === 'string' ? (
          <Text role="heading" variant="label" color="muted" style={styles.sectionTitle}>
            {row}
          </Text>
        ) : (
          <ItemRow
            item={row}
            today={today}
            isSelected={selectedIds?.has(row.id)}
            onToggleSelection={onToggleSelection}
          />
        )
      }
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={<View>{emptyState}</View>}
      refreshControl={refreshControl}
      // By default the list follows its first visible row, and so jumps when the order changes.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: sizes.floatingButton + spacing.xl },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  sectionTitle: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
