import { useInfiniteQuery, type InfiniteData } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { apiClient } from '../../../services/api/client';
import type { Item } from '../../../services/api/types';
import { PERSISTED_QUERY_OPTIONS, queryClient, queryKeys } from '../../../services/query-client';
import { useSyncedList } from '../../../services/sync/synced-list';
import { useMembership } from '../../household/membership-context';
import { mergeClosedItems } from '../../inventory/item-history';

const PAGE_SIZE = 50;

interface HistoryPage {
  items: Item[];
  nextCursor: string | null;
}

export interface History {
  /** The closed items loaded so far, newest first, with queued writes applied. */
  items: Item[];
  /** False until the first page has been fetched once on this phone. */
  isLoaded: boolean;
  isFetching: boolean;
  hasMore: boolean;
  error: Error | null;
  /** Fetches the next page, or the first when none is loaded. */
  loadMore: () => void;
}

async function fetchHistoryPage(cursor: string | null, signal: AbortSignal): Promise<HistoryPage> {
  const params = { cursor, limit: PAGE_SIZE };
  const { data, headers } = await apiClient.get<Item[]>('/items/history', { params, signal });
  const nextCursor: unknown = headers['next-cursor'];
  return { items: data, nextCursor: typeof nextCursor === 'string' ? nextCursor : null };
}

/** Keeps the stored history small. It also avoids a request per old page on the next mount. */
function dropOlderPages(householdId: string): void {
  queryClient.setQueryData<InfiniteData<HistoryPage>>(
    queryKeys.household(householdId, 'history'),
    (data) => data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) },
  );
}

export function useHistory(): History {
  const membership = useMembership();
  const { householdId } = membership;
  const { rows: syncedItems } = useSyncedList(membership, 'items');
  const { data, isFetching, hasNextPage, error, fetchNextPage } = useInfiniteQuery({
    ...PERSISTED_QUERY_OPTIONS,
    // Items closed while this query was unmounted may have left the synced list since.
    refetchOnMount: 'always',
    queryKey: queryKeys.household(householdId, 'history'),
    queryFn: ({ pageParam, signal }) => fetchHistoryPage(pageParam, signal),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
  });
  useEffect(() => () => dropOlderPages(householdId), [householdId]);

  const items = useMemo(
    () => mergeClosedItems(data?.pages.flatMap((page) => page.items) ?? [], syncedItems),
    [data, syncedItems],
  );
  const isLoaded = data !== undefined;
  const hasMore = hasNextPage || !isLoaded;

  function loadMore(): void {
    if (hasMore && !isFetching) void fetchNextPage();
  }

  return { items, isLoaded, isFetching, hasMore, error, loadMore };
}
