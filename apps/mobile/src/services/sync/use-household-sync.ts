import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSession } from '../session-store';
import { startEventSocket } from './event-socket';
import { getListQueryOptions } from './list-cache';
import { startWriteSender } from './write-sender';

/** Sends queued writes and receives live events for as long as the caller is mounted. */
export function useHouseholdSync(householdId: string): void {
  const session = useSession();

  // Both lists are fetched before their screens open, so that they are there when offline.
  useQuery({ ...getListQueryOptions(householdId, 'items'), notifyOnChangeProps: [] });
  useQuery({ ...getListQueryOptions(householdId, 'shopping-entries'), notifyOnChangeProps: [] });

  useEffect(() => {
    if (!session) return;
    const stopWriteSender = startWriteSender({ userId: session.userId, householdId });
    const stopEventSocket = startEventSocket(householdId, session.token);
    return () => {
      stopWriteSender();
      stopEventSocket();
    };
  }, [session, householdId]);
}
