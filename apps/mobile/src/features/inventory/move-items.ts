import type { Item, ItemChanges, StorageLocation } from '../../services/api/types';
import type { SyncScope } from '../../services/sync/write-queue';
import { showToast } from '../../services/toast-store';
import type { IsoDate } from '../../shared/dates';
import { pickChangedFields } from '../../shared/objects';
import { describeItems, updateEachItem } from './item-writes';
import { proposeExpiryDate } from './storage-actions';

/** Moves items and shows the undo toast. Those that enter or leave the freezer get a new date. */
export function moveItems(
  scope: SyncScope,
  items: Item[],
  location: StorageLocation,
  today: IsoDate,
): void {
  function getChanges(item: Item): ItemChanges {
    const expiry_date = proposeExpiryDate(item, { location, opened: item.opened }, today);
    return pickChangedFields(item, { location, expiry_date });
  }

  const hasNewDate = items.some((item) => 'expiry_date' in getChanges(item));
  const undo = updateEachItem(scope, items, getChanges);
  showToast(
    `${describeItems(items)} moved to the ${location}${hasNewDate ? ' and re-dated' : ''}`,
    undo,
  );
}
