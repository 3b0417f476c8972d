import type { ShoppingEntry } from '../../services/api/types';
import { getSyncedRows } from '../../services/sync/synced-list';
import type { SyncScope } from '../../services/sync/write-queue';
import { showToast } from '../../services/toast-store';
import { pickChangedFields } from '../../shared/objects';
import { formatList } from '../../shared/text';
import type { EntryValues } from './entry-text/parse-entry-text';
import { findByName } from './name-key';
import { addShoppingEntries, updateShoppingEntry } from './shopping-writes';

/**
 * Makes `values` an unticked entry, reusing the entry of that name if there is one.
 * Returns that entry as it was, unless it was ticked or there was none.
 */
function upsertEntry(scope: SyncScope, values: EntryValues): ShoppingEntry | undefined {
  const entries = getSyncedRows(scope, 'shopping-entries');
  const entriesToBuy = entries.filter(({ bought }) => !bought);
  const entryToBuy = findByName(entriesToBuy, values);
  const entry = entryToBuy ?? findByName(entries, values);

  if (entry) {
    const fields = { quantity: values.quantity ?? entry.quantity, bought: false };
    updateShoppingEntry(scope, entry, pickChangedFields(entry, fields));
  } else {
    addShoppingEntries(scope, [{ ...values, bought: false }]);
  }
  return entryToBuy;
}

function describeAdded(names: string[]): string {
  return `${formatList(names)} added to the shopping list`;
}

export function describeAlreadyListed(names: string[]): string {
  return `Already on the shopping list: ${formatList(names)}`;
}

function describeQuantityChange(previousQuantity: string | null, quantity: string | null): string {
  if (quantity === null || quantity === previousQuantity) return '';
  return previousQuantity ? `, now ${quantity} (was ${previousQuantity})` : `, now ${quantity}`;
}

/** Adds those of `names` that are not listed yet, and reports the outcome in a toast. */
export function addToShoppingList(scope: SyncScope, names: string[]): void {
  const addedNames: string[] = [];
  for (const name of names) {
    const previousEntry = upsertEntry(scope, { name, quantity: null });
    if (!previousEntry) addedNames.push(name);
  }
  showToast(addedNames.length > 0 ? describeAdded(addedNames) : describeAlreadyListed(names));
}

/** Like `addToShoppingList` for one name. A quantity replaces that of an entry already listed. */
export function addTypedEntry(scope: SyncScope, values: EntryValues): void {
  const previousEntry = upsertEntry(scope, values);
  if (previousEntry) {
    const change = describeQuantityChange(previousEntry.quantity, values.quantity);
    showToast(describeAlreadyListed([previousEntry.name]) + change);
  } else {
    showToast(describeAdded([values.name]));
  }
}
