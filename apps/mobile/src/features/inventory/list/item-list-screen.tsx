import { useCallback, useState, type ReactNode } from 'react';
import { LoadingState } from '../../../components/loading-state';
import { Screen } from '../../../components/screen';
import type { Item } from '../../../services/api/types';
import type { SyncedList } from '../../../services/sync/synced-list';
import { toggleValue } from '../../../shared/arrays';
import type { ItemSection } from '../item-order';
import { ItemList } from './item-list';
import { SelectionFooter, SelectionHeader } from './selection-controls';

interface ItemListScreenProps {
  list: SyncedList<Item>;
  sections: ItemSection[];
  header: ReactNode;
  /** Scrolls with the cards. */
  listHeader: ReactNode;
  emptyState: ReactNode;
  floatingButton?: ReactNode;
}

/** A screen of item cards, with its loading, error and selection states. */
export function ItemListScreen({
  list,
  sections,
  header,
  listHeader,
  emptyState,
  floatingButton,
}: ItemListScreenProps): ReactNode {
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const toggleSelection = useCallback(
    (itemId: string) => setSelectedIds((ids) => toggleValue(ids, itemId)),
    [],
  );
  const clearSelection = useCallback(() => setSelectedIds([]), []);
  const selectItems = (items: Item[]): void => setSelectedIds(items.map((item) => item.id));

  if (!list.isLoaded) {
    return (
      <Screen header={header}>
        <LoadingState
          error={list.error}
          errorTitle="We couldn't load your food"
          onRetry={list.refetch}
        />
      </Screen>
    );
  }

  // A bulk action never touches an item that a filter hides or that another member has closed.
  const visibleItems = sections.flatMap((section) => section.items);
  const selectedIdSet = new Set(selectedIds);
  const selectedItems = visibleItems.filter((item) => selectedIdSet.has(item.id));
  const isSelecting = selectedItems.length > 0;
  const selectionHeader = (
    <SelectionHeader
      selectedCount={selectedItems.length}
      onSelectAll={() => selectItems(visibleItems)}
      onExit={clearSelection}
    />
  );

  return (
    <Screen
      layout="fill"
      header={isSelecting ? selectionHeader : header}
      footer={isSelecting && <SelectionFooter items={selectedItems} onDone={clearSelection} />}
      floatingButton={!isSelecting && floatingButton}
    >
      <ItemList
        sections={sections}
        selectedIds={isSelecting ? selectedIdSet : undefined}
        onToggleSelection={toggleSelection}
        onSelectItems={selectItems}
        header={listHeader}
        emptyState={emptyState}
      />
    </Screen>
  );
}
