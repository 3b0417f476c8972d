import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryObserver } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import type { AxiosAdapter } from 'axios';
import {
  addItems,
  deleteItem,
  updateItemPortion,
  updateItems,
} from '../src/features/inventory/item-writes';
import { apiClient } from '../src/services/api/client';
import { startConnectionMonitor } from '../src/services/connection';
import { createPersistOptions, queryClient } from '../src/services/query-client';
import { startEventSocket } from '../src/services/sync/event-socket';
import { getListQueryOptions } from '../src/services/sync/list-cache';
import { getSyncedRows } from '../src/services/sync/synced-list';
import { useWriteQueueStore } from '../src/services/sync/write-queue';
import { startWriteSender } from '../src/services/sync/write-sender';
import { buildToken, HOUSEHOLD_ID, USER_ID } from './factories';

const scope = { userId: USER_ID, householdId: HOUSEHOLD_ID };
let stopFunctions: (() => void)[] = [];

/** The app's sync code without its screens. Load this module in isolation once per phone. */
export const simulatedPhone = {
  addItems: addItems.bind(null, scope),
  updateItems: updateItems.bind(null, scope),
  updateItemPortion: updateItemPortion.bind(null, scope),
  deleteItem: deleteItem.bind(null, scope),
  listItems: () => getSyncedRows(scope, 'items').filter((item) => item.status === 'active'),

  async installApp(adapter: AxiosAdapter) {
    apiClient.defaults.adapter = adapter;
    await AsyncStorage.clear();
  },

  async launchApp() {
    const [stopPersisting, cacheRestoration] = persistQueryClient({
      queryClient,
      ...createPersistOptions(),
    });
    await cacheRestoration;
    await useWriteQueueStore.persist.rehydrate();
    const listObserver = new QueryObserver(queryClient, getListQueryOptions(HOUSEHOLD_ID, 'items'));
    stopFunctions = [
      stopPersisting,
      listObserver.subscribe(jest.fn()),
      startConnectionMonitor(),
      startWriteSender(scope),
      startEventSocket(HOUSEHOLD_ID, buildToken()),
    ];
  },

  terminateApp() {
    for (const stop of stopFunctions) stop();
    queryClient.clear();
    // In place, because setState would also empty the stored queue.
    Object.assign(useWriteQueueStore.getState(), { writes: [], acknowledgedWrites: [] });
  },
};

export type SimulatedPhone = typeof simulatedPhone;
