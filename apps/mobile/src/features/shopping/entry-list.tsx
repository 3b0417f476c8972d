import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/button';
import { EmptyState } from '../../components/empty-state';
import { GroupedList, type ListGroup } from '../../components/grouped-list';
import { LoadingState } from '../../components/loading-state';
import { Skeleton } from '../../components/skeleton';
import { TextButton } from '../../components/text-button';
import type { ShoppingEntry } from '../../services/api/types';
import type { SyncedList } from '../../services/sync/synced-list';
import { useToday } from '../../shared/use-today';
import { useMembership } from '../household/membership-context';
import { EditEntrySheet } from './edit-entry-sheet';
import { EntryRow } from './entry-row';
import { deleteShoppingEntries } from './shopping-writes';
import { describeStock, type StockIndex } from './stock';

/** Follows the rows, because queued entries are shown even before the list has loaded. */
function ListStatus({ list }: { list: SyncedList<ShoppingEntry> }): ReactNode {
  if (!list.isLoaded) {
    return (
      <LoadingState
        error={list.error}
        errorTitle="We couldn't load your list"
        onRetry={list.refetch}
        skeleton={<Skeleton rowCount={4} />}
      />
    );
  }
  if (list.rows.length > 0) return null;
  return (
    <EmptyState
      mood="happy"
      title="Nothing to buy"
      message="Add what you need above, and everyone at home will see it straight away."
    />
  );
}

interface EntryListProps {
  list: SyncedList<ShoppingEntry>;
  groupsToBuy: ListGroup<ShoppingEntry>[];
  stock: StockIndex;
}

export function EntryList({ list, groupsToBuy, stock }: EntryListProps): ReactNode {
  const membership = useMembership();
  const today = useToday();
  const [editedEntry, setEditedEntry] = useState<ShoppingEntry | null>(null);
  const boughtEntries = list.rows.filter((entry) => entry.bought);
  const clearButton = (
    <TextButton
      label="Clear bought"
      onPress={() => deleteShoppingEntries(membership, boughtEntries)}
    />
  );
  const boughtGroup = { key: 'bought', title: 'Bought', action: clearButton, rows: boughtEntries };

  return (
    <>
      <GroupedList
        groups={[...groupsToBuy, boughtGroup]}
        renderRow={(entry) => (
          <EntryRow
            entry={entry}
            stockNote={entry.bought ? undefined : describeStock(stock, entry, today)}
            onEdit={setEditedEntry}
          />
        )}
        footer={
          <>
            {boughtEntries.length > 0 && (
              <Button
                label="Move bought to inventory"
                onPress={() => router.navigate('/move-bought')}
              />
            )}
            <ListStatus list={list} />
          </>
        }
      />
      {editedEntry && (
        <EditEntrySheet
          initialEntry={editedEntry}
          entries={list.rows}
          onClose={() => setEditedEntry(null)}
        />
      )}
    </>
  );
}
