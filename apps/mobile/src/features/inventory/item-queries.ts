import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { apiClient } from '../../services/api/client';
import type { Item } from '../../services/api/types';
import { PERSISTED_QUERY_OPTIONS, queryKeys } from '../../services/query-client';
import { useSyncedList, type SyncedList } from '../../services/sync/synced-list';
import { useToday } from '../../shared/use-today';
import { useMembership } from '../household/membership-context';
import { mergeClosedItems } from './item-history';
import { sortByExpiry } from './item-order';
import { isExpiringSoon } from './urgency';

const RECENT_HISTORY_LIMIT = 100;

/** Returns the household's active items, in no particular order. */
export function useItems(): SyncedList<Item> {
  const list = useSyncedList(useMembership(), 'items');
  const rows = useMemo(() => list.rows.filter((item) => item.status === 'active'), [list.rows]);
  return { ...list, rows };
}

/** Returns the red and orange items, earliest expiry first. */
export function useExpiringItems(): SyncedList<Item> {
  const { categories } = useMembership();
  const today = useToday();
  const list = useItems();
  const rows = useMemo(
    () => sortByExpiry(list.rows.filter((item) => isExpiringSoon(item, categories, today))),
    [list.rows, categories, today],
  );
  return { ...list, rows };
}

/** Returns the latest used or thrown away items, newest first, with queued writes applied. */
export function useRecentlyClosedItems(): Item[] {
  const membership = useMembership();
  const { rows: syncedItems } = useSyncedList(membership, 'items');
  const { data: fetchedItems } = useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: queryKeys.household(membership.householdId, 'recent-history'),
    queryFn: async ({ signal }) => {
      const params = { limit: RECENT_HISTORY_LIMIT };
      return (await apiClient.get<Item[]>('/items/history', { params, signal })).data;
    },
  });

  return useMemo(
    () => mergeClosedItems(fetchedItems ?? [], syncedItems),
    [fetchedItems, syncedItems],
  );
}
