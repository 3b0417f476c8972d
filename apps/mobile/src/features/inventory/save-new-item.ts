import type { SyncScope } from '../../services/sync/write-queue';
import { showToast } from '../../services/toast-store';
import { addItems, type ItemDraft } from './item-writes';

export function describeAddedItem({ name, location }: ItemDraft): string {
  return `${name} added to the ${location}`;
}

/** Adds one item, and shows a toast with its location. */
export function saveNewItem(scope: SyncScope, draft: ItemDraft): void {
  addItems(scope, [draft]);
  showToast(describeAddedItem(draft));
}
