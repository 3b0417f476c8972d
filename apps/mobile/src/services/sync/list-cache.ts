import { queryOptions, type UseQueryOptions } from '@tanstack/react-query';
import { HttpStatusCode } from 'axios';
import { apiClient } from '../api/client';
import { PERSISTED_QUERY_OPTIONS, queryClient, queryKeys } from '../query-client';
import {
  applyListUpdate,
  diffSnapshots,
  EMPTY_SNAPSHOT,
  type ListSnapshot,
  type ListUpdate,
} from './list-snapshot';
import type { ListName, RowsByListName } from './write';

const SUCCESS_STATUSES: number[] = [HttpStatusCode.Ok, HttpStatusCode.NotModified];

type Snapshot<Name extends ListName> = ListSnapshot<RowsByListName[Name]>;

export function getSnapshot<Name extends ListName>(
  householdId: string,
  listName: Name,
): Snapshot<Name> {
  return queryClient.getQueryData(queryKeys.household(householdId, listName)) ?? EMPTY_SNAPSHOT;
}

async function fetchList<Name extends ListName>(
  householdId: string,
  listName: Name,
  signal: AbortSignal,
): Promise<Snapshot<Name>> {
  const snapshotAtRequest = getSnapshot(householdId, listName);
  const response = await apiClient.get<RowsByListName[Name][] | ''>(`/${listName}`, {
    headers: { 'If-None-Match': snapshotAtRequest.etag, 'Household-Id': householdId },
    validateStatus: (status) => SUCCESS_STATUSES.includes(status),
    signal,
  });
  const snapshotAtResponse = getSnapshot(householdId, listName);
  // A 304 response has no body.
  if (!response.data) return snapshotAtResponse;

  const serverSnapshot = {
    revision: Number(response.headers['household-revision']),
    etag: String(response.headers.etag),
    rowsById: Object.fromEntries(response.data.map((row) => [row.id, row])),
    deletionRevisions: {},
  };
  // Events and acknowledgements that arrived during the request can be newer than its response.
  return applyListUpdate(serverSnapshot, diffSnapshots(snapshotAtRequest, snapshotAtResponse));
}

export function getListQueryOptions<Name extends ListName>(
  householdId: string,
  listName: Name,
): UseQueryOptions<Snapshot<Name>, Error, Snapshot<Name>, string[]> {
  return queryOptions({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: queryKeys.household(householdId, listName),
    queryFn: ({ signal }) => fetchList(householdId, listName, signal),
  });
}

export function updateCachedList<Name extends ListName>(
  householdId: string,
  listName: Name,
  update: ListUpdate<RowsByListName[Name]>,
): void {
  queryClient.setQueryData(
    queryKeys.household(householdId, listName),
    applyListUpdate(getSnapshot(householdId, listName), update),
  );
}
