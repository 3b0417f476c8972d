import type { SyncScope } from '../../services/sync/write-queue';
import { showToast } from '../../services/toast-store';
import { addItems, type ItemDraft } from './item-writes';

/** Adds one item, and says where it went. */
export function saveNewItem(scope: SyncScope, draft: ItemDraft): void {
  addItems(scope, [draft]);
  showToast(`${draft.name} added to the ${draft.location}`);
}
