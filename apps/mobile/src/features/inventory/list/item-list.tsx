import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useMemo, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Section } from '../../../components/section';
import { TextButton } from '../../../components/text-button';
import { useRefreshControl } from '../../../components/use-refresh-control';
import { useRowAnimation } from '../../../components/use-row-animation';
import type { Item } from '../../../services/api/types';
import { sizes, spacing } from '../../../shared/theme';
import { useToday } from '../../../shared/use-today';
import type { ItemSection } from '../item-order';
import { ItemRow } from './item-row';

/** A section stands for its own heading. */
type Row = Item | Required<ItemSection>;

function flattenSections(sections: readonly ItemSection[]): Row[] {
  return sections.flatMap(({ title, items }): Row[] =>
    title && items.length > 0 ? [{ title, items }, ...items] : items,
  );
}

interface ItemListProps {
  sections: ItemSection[];
  /** Undefined outside selection mode. */
  selectedIds: ReadonlySet<string> | undefined;
  onToggleSelection: (itemId: string) => void;
  onSelectItems: (items: Item[]) => void;
  header: ReactNode;
  emptyState: ReactNode;
}

export function ItemList({
  sections,
  selectedIds,
  onToggleSelection,
  onSelectItems,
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
      keyExtractor={(row) => ('title' in row ? row.title : row.id)}
      getItemType={(row) => ('title' in row ? 'heading' : 'item')}
      renderItem={({ item: row }) =>
        'title' in row ? (
          <View style={styles.sectionHeading}>
            <Section
              title={row.title}
              action={
                row.items.length > 1 && (
                  <TextButton
                    label="Select"
                    accessibilityLabel={`Select ${row.title}`}
                    onPress={() => onSelectItems(row.items)}
                  />
                )
              }
            />
          </View>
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
  sectionHeading: { paddingBottom: spacing.sm },
});
