import { useMemo } from 'react';
import type { ShoppingEntry } from '../../services/api/types';
import { useSyncedList, type SyncedList } from '../../services/sync/synced-list';
import { useMembership } from '../household/membership-context';
import { sortByName } from './entry-groups';

/** Returns the household's entries, ordered by name. */
export function useShoppingEntries(): SyncedList<ShoppingEntry> {
  const list = useSyncedList(useMembership(), 'shopping-entries');
  const rows = useMemo(() => sortByName(list.rows), [list.rows]);
  return { ...list, rows };
}
