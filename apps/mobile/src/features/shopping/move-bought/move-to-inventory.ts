import type { ShoppingEntry } from '../../../services/api/types';
import { enqueueWrites, type SyncScope } from '../../../services/sync/write-queue';
import { splitIntoBatches } from '../../../shared/arrays';
import { addItems, MAX_BATCH_SIZE, type ItemDraft } from '../../inventory/item-writes';
import type { RowValues } from '../../item-review/review-row';
import { parseAmount, toItemQuantity } from '../entry-text/amount';
import { buildDeleteWrite } from '../shopping-writes';

export interface Purchase {
  draft: ItemDraft;
  /** Undefined for an item that was never on the list. */
  entry: ShoppingEntry | undefined;
}

/** A quantity that is not an amount, such as "a few", is kept as the item's note. */
export function toItemValues({ name, quantity }: ShoppingEntry): RowValues {
  const amount = parseAmount(quantity ?? '');
  return { name, added_via: 'shopping', ...(amount ? toItemQuantity(amount) : { note: quantity }) };
}

/** Creates the items. Each entry is deleted only if the server accepts the batch with its item. */
export function moveToInventory(scope: SyncScope, purchases: Purchase[]): void {
  for (const batch of splitIntoBatches(purchases, MAX_BATCH_SIZE)) {
    const drafts = batch.map(({ draft }) => draft);
    const entries = batch.flatMap(({ entry }) => entry ?? []);
    addItems(scope, drafts);
    enqueueWrites(
      scope,
      entries.map((entry) => ({ ...buildDeleteWrite(entry), dependsOnPrevious: true })),
    );
  }
}
