import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { getListQueryOptions, getSnapshot } from './list-cache';
import { applyPendingWrites, type ListName, type RowsByListName, type Write } from './write';
import { isInScope, useWriteQueueStore, type QueuedWrite, type SyncScope } from './write-queue';

export interface SyncedList<Row> {
  /** The server's rows with the queued writes applied. */
  rows: Row[];
  /** False until the whole list has been fetched once on this phone. */
  isLoaded: boolean;
  isFetching: boolean;
  error: Error | null;
  refetch: () => void;
}

function selectPendingWrites<Name extends ListName>(
  writes: QueuedWrite[],
  scope: SyncScope,
  listName: Name,
): Write<Name>[] {
  return writes.filter(
    (write): write is QueuedWrite & Write<Name> =>
      write.listName === listName && isInScope(write, scope),
  );
}

export function useSyncedList<Name extends ListName>(
  scope: SyncScope,
  listName: Name,
): SyncedList<RowsByListName[Name]> {
  const {
    data: snapshot,
    isFetching,
    error,
    refetch,
  } = useQuery(getListQueryOptions(scope.householdId, listName));
  const pendingWrites = useWriteQueueStore(
    useShallow(({ writes }) => selectPendingWrites(writes, scope, listName)),
  );

  const serverRowsById = snapshot?.rowsById;
  const rows = useMemo(
    () => applyPendingWrites(serverRowsById ?? {}, pendingWrites),
    [serverRowsById, pendingWrites],
  );
  return {
    rows,
    isLoaded: Boolean(snapshot?.etag),
    isFetching,
    error,
    refetch: () => void refetch(),
  };
}

/** Returns the current rows of `useSyncedList`, for an event handler that should not subscribe. */
export function getSyncedRows<Name extends ListName>(
  scope: SyncScope,
  listName: Name,
): RowsByListName[Name][] {
  const pendingWrites = selectPendingWrites(useWriteQueueStore.getState().writes, scope, listName);
  return applyPendingWrites(getSnapshot(scope.householdId, listName).rowsById, pendingWrites);
}
