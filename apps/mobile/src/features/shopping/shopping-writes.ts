import { randomUUID } from 'expo-crypto';
import type {
  ShoppingEntry,
  ShoppingEntryCreate,
  ShoppingEntryUpdate,
} from '../../services/api/types';
import { getSyncedRows } from '../../services/sync/synced-list';
import { getNextTimestamp, type Write } from '../../services/sync/write';
import { enqueueWrites, type SyncScope } from '../../services/sync/write-queue';
import { showToast } from '../../services/toast-store';
import { describeItems } from '../inventory/item-writes';
import { findByName } from './name-key';

type ShoppingEntryDraft = Pick<ShoppingEntry, 'name' | 'quantity' | 'bought'>;

function buildCreateWrite(
  scope: SyncScope,
  { name, quantity, bought }: ShoppingEntryDraft,
): Write<'shopping-entries'> {
  const now = new Date().toISOString();
  const data = {
    id: randomUUID(),
    name,
    quantity,
    bought,
    updated_at: now,
  } satisfies ShoppingEntryCreate;
  return {
    listName: 'shopping-entries',
    subject: name,
    request: { method: 'POST', url: '/shopping-entries', data },
    inserts: [
      {
        ...data,
        household_id: scope.householdId,
        added_by: scope.userId,
        created_at: now,
        revision: 0,
      },
    ],
  };
}

export function addShoppingEntries(scope: SyncScope, drafts: ShoppingEntryDraft[]): void {
  enqueueWrites(
    scope,
    drafts.map((draft) => buildCreateWrite(scope, draft)),
  );
}

export function updateShoppingEntry(
  scope: SyncScope,
  entry: ShoppingEntry,
  changes: Partial<ShoppingEntryDraft>,
): void {
  if (Object.keys(changes).length === 0) return;
  const data: ShoppingEntryUpdate = { ...changes, updated_at: getNextTimestamp(entry.updated_at) };
  const write: Write<'shopping-entries'> = {
    listName: 'shopping-entries',
    subject: entry.name,
    request: { method: 'PATCH', url: `/shopping-entries/${entry.id}`, data },
    patches: [{ id: entry.id, fields: data }],
  };
  enqueueWrites(scope, [write]);
}

export function buildDeleteWrite(entry: ShoppingEntry): Write<'shopping-entries'> {
  return {
    listName: 'shopping-entries',
    subject: entry.name,
    request: { method: 'DELETE', url: `/shopping-entries/${entry.id}` },
    deletedIds: [entry.id],
  };
}

/** Deletes entries and shows the undo toast. */
export function deleteShoppingEntries(scope: SyncScope, entries: ShoppingEntry[]): void {
  // The copies get new ids, so that another phone's queued deletion of an old id cannot remove them.
  function recreateEntries(): void {
    const listedEntries = getSyncedRows(scope, 'shopping-entries');
    addShoppingEntries(
      scope,
      entries.filter((entry) => !findByName(listedEntries, entry)),
    );
  }

  enqueueWrites(scope, entries.map(buildDeleteWrite));
  showToast(`${describeItems(entries)} removed from the list`, recreateEntries);
}
