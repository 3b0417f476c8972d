import { randomUUID } from 'expo-crypto';
import type { ShoppingEntry, ShoppingEntryCreate } from '../../services/api/types';
import type { Write } from '../../services/sync/write';
import { enqueueWrites, type SyncScope } from '../../services/sync/write-queue';

export type ShoppingEntryDraft = Pick<ShoppingEntry, 'name' | 'quantity' | 'bought'>;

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
