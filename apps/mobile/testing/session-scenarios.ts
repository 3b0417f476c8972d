import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { buildItem } from './factories';
import { performCardAction } from './item-cards';
import { advanceTime, renderApp, settleApp } from './render-app';

/** Longer than the throttle of the query cache's persister. */
const PERSIST_DELAY_MS = 3000;

/** Returns every value in AsyncStorage as one text: the query cache and the write queue. */
export async function readStoredData() {
  await advanceTime(PERSIST_DELAY_MS);
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

/** Renders a household with Honey, Milk and Eggs, goes offline, and marks the last two as used. */
export async function renderAppWithTwoQueuedWrites() {
  const app = await renderApp({
    items: ['Honey', 'Milk', 'Eggs'].map((name) => buildItem({ name })),
  });
  app.server.network = 'offline';
  await performCardAction('Milk', 'Used');
  await performCardAction('Eggs', 'Used');
  await advanceTime(PERSIST_DELAY_MS);
  return app;
}

/** Finds the tab by its text, because its role is "button" on iOS and "tab" on Android. */
export async function openHouseholdTab() {
  fireEvent.press(screen.getByText('Household'));
  await settleApp();
}
