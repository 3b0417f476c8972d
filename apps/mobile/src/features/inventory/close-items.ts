import type { Item, ItemStatus } from '../../services/api/types';
import type { SyncScope } from '../../services/sync/write-queue';
import { showToast } from '../../services/toast-store';
import { describeItems, updateItems } from './item-writes';

export type ClosedStatus = Exclude<ItemStatus, 'active'>;

export const CLOSED_STATUS_LABELS: Record<ClosedStatus, string> = {
  used: 'Used',
  discarded: 'Thrown away',
};

/** Marks items as used or thrown away, and shows the undo toast. */
export function closeItems(scope: SyncScope, items: Item[], status: ClosedStatus): void {
  const undo = updateItems(scope, items, { status });
  showToast(`${describeItems(items)} ${CLOSED_STATUS_LABELS[status].toLowerCase()}`, undo);
}
