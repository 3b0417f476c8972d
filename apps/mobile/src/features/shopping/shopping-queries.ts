import type { ShoppingEntry } from '../../services/api/types';
import { useSyncedList, type SyncedList } from '../../services/sync/synced-list';
import { useMembership } from '../household/membership-context';

export function useShoppingEntries(): SyncedList<ShoppingEntry> {
  return useSyncedList(useMembership(), 'shopping-entries');
}
