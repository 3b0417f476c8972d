import { randomUUID } from 'expo-crypto';
import type {
  Item,
  ItemBatchCreate,
  ItemChanges,
  ItemCreate,
  ItemMerge,
  ItemSplit,
  ItemUpdate,
} from '../../services/api/types';
import { getNextTimestamp, type Write } from '../../services/sync/write';
import { enqueueWrites, type SyncScope } from '../../services/sync/write-queue';
import { splitIntoBatches } from '../../shared/arrays';
import { roundQuantity } from '../../shared/rounding';
import { formatCount } from '../../shared/text';

export const MAX_BATCH_SIZE = 200;

const ITEM_DEFAULTS = {
  brand: null,
  barcode: null,
  image_url: null,
  receipt_image_url: null,
  quantity: 1,
  unit: 'pcs',
  expiry_date: null,
  opened: false,
  note: null,
  price: null,
  added_via: 'manual',
} satisfies Partial<Item>;

export type ItemDraft = Pick<Item, 'name' | 'category_id' | 'location'> &
  Partial<Pick<Item, keyof typeof ITEM_DEFAULTS>>;

/** Enqueues the writes that reverse an action. */
type Undo = () => void;

/** Returns "Milk" for one item and "3 items" for several. */
export function describeItems(items: readonly Pick<Item, 'name'>[]): string {
  const [firstItem] = items;
  return firstItem && items.length === 1 ? firstItem.name : formatCount(items.length, 'item');
}

function buildCreateWrite(scope: SyncScope, drafts: ItemDraft[]): Write<'items'> {
  const now = new Date().toISOString();
  const items = drafts.map(
    (draft) => ({ ...draft, id: randomUUID(), updated_at: now }) satisfies ItemCreate,
  );
  return {
    listName: 'items',
    subject: describeItems(drafts),
    request: { method: 'POST', url: '/items/batch', data: { items } satisfies ItemBatchCreate },
    inserts: items.map((item) => ({
      ...ITEM_DEFAULTS,
      ...item,
      household_id: scope.householdId,
      added_by: scope.userId,
      status: 'active',
      fraction: 1,
      created_at: now,
      closed_at: null,
      closed_by: null,
      revision: 0,
    })),
  };
}

/** Returns `changes` with the fields that the server derives from them. */
function addDerivedFields(
  scope: SyncScope,
  changes: ItemChanges,
  updatedAt: string,
): Partial<Item> {
  const fields = { ...changes, updated_at: updatedAt };
  if (changes.status === undefined) return fields;
  if (changes.status === 'active') return { ...fields, closed_at: null, closed_by: null };
  return { ...fields, closed_at: updatedAt, closed_by: scope.userId };
}

function buildUpdateWrite(
  scope: SyncScope,
  item: Item,
  changes: ItemChanges,
  updatedAt: string,
): Write<'items'> {
  const data: ItemUpdate = { ...changes, updated_at: updatedAt };
  return {
    listName: 'items',
    subject: item.name,
    request: { method: 'PATCH', url: `/items/${item.id}`, data },
    // A fetched list has no closed rows, so the write must insert the restored row.
    inserts: changes.status === 'active' ? [item] : [],
    patches: [{ id: item.id, fields: addDerivedFields(scope, changes, updatedAt) }],
  };
}

function getPreviousValues(item: Item, changes: ItemChanges): ItemChanges {
  return Object.fromEntries(Object.entries(item).filter(([fieldName]) => fieldName in changes));
}

/** Returns the new items, in the order of `drafts`. */
export function addItems(scope: SyncScope, drafts: ItemDraft[]): Item[] {
  const writes = splitIntoBatches(drafts, MAX_BATCH_SIZE).map((batch) =>
    buildCreateWrite(scope, batch),
  );
  enqueueWrites(scope, writes);
  return writes.flatMap((write) => write.inserts ?? []);
}

export function updateEachItem(
  scope: SyncScope,
  items: Item[],
  getChanges: (item: Item) => ItemChanges,
): Undo {
  const updates = items.map((item) => ({
    item,
    changes: getChanges(item),
    updatedAt: getNextTimestamp(item.updated_at),
  }));
  enqueueWrites(
    scope,
    updates.map(({ item, changes, updatedAt }) =>
      buildUpdateWrite(scope, item, changes, updatedAt),
    ),
  );

  return () => {
    const undoWrites = updates.map(({ item, changes, updatedAt }) =>
      buildUpdateWrite(scope, item, getPreviousValues(item, changes), getNextTimestamp(updatedAt)),
    );
    enqueueWrites(scope, undoWrites);
  };
}

export function updateItems(scope: SyncScope, items: Item[], changes: ItemChanges): Undo {
  return updateEachItem(scope, items, () => changes);
}

export function deleteItem(scope: SyncScope, item: Item): void {
  enqueueWrites(scope, [
    {
      listName: 'items',
      subject: item.name,
      request: { method: 'DELETE', url: `/items/${item.id}` },
      deletedIds: [item.id],
    },
  ]);
}

function buildMergeWrite(item: Item, partId: string): Write<'items'> {
  const data: ItemMerge = { part_id: partId };
  return {
    listName: 'items',
    subject: item.name,
    request: { method: 'POST', url: `/items/${item.id}/merge`, data },
    patches: [{ id: item.id, fields: { quantity: item.quantity, fraction: item.fraction } }],
    deletedIds: [partId],
  };
}

/**
 * Applies `changes` to `quantity` of an item, by moving that much into a new row. The server subtracts
 * from what it holds, so the portions that several members take add up.
 */
export function updateItemPortion(
  scope: SyncScope,
  item: Item,
  quantity: number,
  changes: ItemChanges,
): Undo {
  if (quantity >= item.quantity) return updateItems(scope, [item], changes);

  const partId = randomUUID();
  const updatedAt = getNextTimestamp(item.updated_at);
  const fraction = (item.fraction * quantity) / item.quantity;
  const remainder = {
    quantity: roundQuantity(item.quantity - quantity),
    fraction: item.fraction - fraction,
  };
  const data: ItemSplit = { id: partId, quantity, changes, updated_at: updatedAt };
  const splitWrite: Write<'items'> = {
    listName: 'items',
    subject: item.name,
    request: { method: 'POST', url: `/items/${item.id}/split`, data },
    inserts: [
      { ...item, ...addDerivedFields(scope, changes, updatedAt), id: partId, quantity, fraction },
    ],
    patches: [{ id: item.id, fields: { ...remainder, updated_at: updatedAt } }],
  };
  enqueueWrites(scope, [splitWrite]);
  return () => enqueueWrites(scope, [buildMergeWrite(item, partId)]);
}
