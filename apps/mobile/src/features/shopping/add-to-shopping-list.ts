import { getSyncedRows } from '../../services/sync/synced-list';
import type { SyncScope } from '../../services/sync/write-queue';
import { showToast } from '../../services/toast-store';
import { foldText, formatList } from '../../shared/text';
import { addShoppingEntries } from './shopping-writes';

/** Adds those of `names` that are not listed yet, and reports the outcome in a toast. */
export function addToShoppingList(scope: SyncScope, names: string[]): void {
  const entriesToBuy = getSyncedRows(scope, 'shopping-entries').filter((entry) => !entry.bought);
  const listedNames = entriesToBuy.map((entry) => foldText(entry.name));
  const newNames = names.filter((name) => !listedNames.includes(foldText(name)));
  if (newNames.length === 0) {
    showToast(`Already on the shopping list: ${formatList(names)}`);
    return;
  }
  addShoppingEntries(
    scope,
    newNames.map((name) => ({ name, quantity: null, bought: false })),
  );
  showToast(`${formatList(newNames)} added to the shopping list`);
}
