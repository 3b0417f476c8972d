import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type Query } from '@tanstack/react-query';
import type { PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';
import { chunkedStorage } from './chunked-storage';

/** A change to a persisted query's data needs a new key and a migration from this one. */
const CACHE_STORAGE_KEY = 'crisper.cache.v1';

export const queryKeys = {
  profile: (userId: string): string[] => ['profile', userId],
  /** The prefix of every query that holds one household's data. */
  household: (householdId: string, ...path: string[]): string[] => [
    'household',
    householdId,
    ...path,
  ],
};

export const queryClient = new QueryClient({
  defaultOptions: {
    // A request is attempted even while offline, and fails at once, so that screens can say so.
    queries: { networkMode: 'always', retry: false, refetchOnReconnect: true },
    mutations: { networkMode: 'always' },
  },
});

/** Options of a query that is stored on the phone and that live events keep current. */
export const PERSISTED_QUERY_OPTIONS = {
  meta: { isPersisted: true },
  gcTime: Infinity,
  staleTime: Infinity,
  refetchOnWindowFocus: 'always',
  refetchOnReconnect: 'always',
} as const;

function isPersistedQuery(query: Query): boolean {
  return query.meta?.isPersisted === true;
}

/** Refetches the profile and the household's lists. A request in flight is reused. */
export function refetchPersistedQueries(): Promise<void> {
  return queryClient.invalidateQueries({ predicate: isPersistedQuery }, { cancelRefetch: false });
}

export function cancelPersistedQueries(): Promise<void> {
  return queryClient.cancelQueries({ predicate: isPersistedQuery });
}

export function createPersistOptions(): PersistQueryClientProviderProps['persistOptions'] {
  return {
    persister: createAsyncStoragePersister({ storage: chunkedStorage, key: CACHE_STORAGE_KEY }),
    // The defaults discard the lists after a day, and as soon as one refetch fails.
    maxAge: Infinity,
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
    dehydrateOptions: {
      shouldDehydrateMutation: () => false,
      shouldDehydrateQuery: (query) => isPersistedQuery(query) && query.state.data !== undefined,
    },
  };
}
