import './message-event-polyfill';
import { focusManager, onlineManager } from '@tanstack/react-query';
import ReconnectingWebSocket from 'partysocket/ws';
import { API_URL } from '../api/client';
import type { ServerEvent } from '../api/types';
import {
  cancelPersistedQueries,
  queryClient,
  queryKeys,
  refetchPersistedQueries,
} from '../query-client';
import { updateCachedList } from './list-cache';

const MIN_RECONNECTION_DELAY_MS = 1000;

function applyServerEvent(householdId: string, event: ServerEvent): void {
  switch (event.type) {
    case 'connection.ready':
      // A request in flight may predate the subscription, and so miss a change that has no event.
      void cancelPersistedQueries().then(refetchPersistedQueries);
      break;
    case 'item.changed':
    case 'item.closed':
      updateCachedList(householdId, 'items', { rows: [event.item] });
      break;
    case 'item.deleted':
      updateCachedList(householdId, 'items', { deletions: [event] });
      break;
    case 'shopping.changed':
      updateCachedList(
        householdId,
        'shopping-entries',
        event.entry ? { rows: [event.entry] } : { deletions: [event] },
      );
      break;
    case 'household.changed':
      for (const resource of ['details', 'categories']) {
        void queryClient.invalidateQueries({
          queryKey: queryKeys.household(householdId, resource),
        });
      }
      break;
  }
}

/** Applies the household's live events to the cache until the returned function is called. */
export function startEventSocket(householdId: string, token: string): () => void {
  const socket = new ReconnectingWebSocket(`${API_URL.replace(/^http/, 'ws')}/events`, [], {
    // The random part spreads the reconnections after a server restart.
    minReconnectionDelay: MIN_RECONNECTION_DELAY_MS * (1 + Math.random()),
  });
  socket.onopen = () => socket.send(JSON.stringify({ token }));
  socket.onmessage = ({ data }: MessageEvent<string>) =>
    applyServerEvent(householdId, JSON.parse(data) as ServerEvent);
  // The responses tell why the socket closed: no connection, an ended session or a lost membership.
  // They also keep the lists current on a network that blocks WebSockets.
  socket.onclose = () => void refetchPersistedQueries();

  // A socket can look open after the phone slept or changed network, yet receive nothing.
  const reconnectIfActive = (isActive: boolean): void => {
    if (isActive) socket.reconnect();
  };
  const unsubscribeFromConnection = onlineManager.subscribe(reconnectIfActive);
  const unsubscribeFromFocus = focusManager.subscribe(reconnectIfActive);

  return () => {
    unsubscribeFromConnection();
    unsubscribeFromFocus();
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  };
}
