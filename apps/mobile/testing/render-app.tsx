import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { ReactNode } from 'react';
import { AdaptersProvider } from '../src/adapters/adapters-context';
import { apiClient } from '../src/services/api/client';
import { queryClient } from '../src/services/query-client';
import { endSession } from '../src/services/session-store';
import { useWriteQueueStore } from '../src/services/sync/write-queue';
import { hideToast } from '../src/services/toast-store';
import { buildToken, NOW } from './factories';
import { createFakeAdapters } from './fake-adapters';
import { FakeServer, type ServerData } from './fake-server';
import { createAxiosAdapter } from './fake-transport';

const ROUTES_DIRECTORY = `${__dirname}/../app`;
const SETTLE_STEP_MS = 20;
const SETTLE_STEP_COUNT = 5;
const CACHE_PERSIST_THROTTLE_MS = 1000;

interface RenderOptions extends ServerData {
  url?: string;
  isSignedIn?: boolean;
  /** For a test that must set a route or the network before the first render. */
  server?: FakeServer;
  /** The initial content of AsyncStorage, as JSON values by key. */
  storedValues?: object;
  adapters?: ReturnType<typeof createFakeAdapters>;
}

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs pending requests and the renders that follow. Each `act` commits one round of renders. */
export async function settleApp() {
  for (let stepIndex = 0; stepIndex < SETTLE_STEP_COUNT; stepIndex += 1) {
    await advanceTime(SETTLE_STEP_MS);
  }
}

/** Resets what a terminated process loses. AsyncStorage and secure storage are left as they are. */
function resetProcessState() {
  endSession();
  hideToast();
  queryClient.clear();
  // In place, because setState would also empty the stored queue.
  Object.assign(useWriteQueueStore.getState(), { writes: [], acknowledgedWrites: [] });
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
}

async function launchApp(
  server: FakeServer,
  adapters: ReturnType<typeof createFakeAdapters>,
  url: string,
) {
  resetProcessState();
  apiClient.defaults.adapter = createAxiosAdapter((request) => server.handleRequest(request));
  Object.assign(globalThis, { WebSocket: jest.fn(() => server.openSocket()) });
  const { getPathname } = renderRouter(ROUTES_DIRECTORY, {
    initialUrl: url,
    wrapper: ({ children }: { children: ReactNode }) => (
      <AdaptersProvider adapters={adapters}>{children}</AdaptersProvider>
    ),
  });
  await settleApp();
  return getPathname;
}

/** Renders the whole app on a new phone, against an in-memory server, with fake timers set to NOW. */
export async function renderApp({ url = '/', isSignedIn = true, ...options }: RenderOptions = {}) {
  const { server = new FakeServer(options), adapters = createFakeAdapters() } = options;
  jest.useFakeTimers({ now: new Date(NOW) });
  await AsyncStorage.clear();
  for (const [key, value] of Object.entries(options.storedValues ?? {})) {
    await AsyncStorage.setItem(key, JSON.stringify(value));
  }
  if (isSignedIn) await adapters.tokenStorage.writeToken(buildToken(server.profile.id));

  async function restartApp({
    closesAfterMs = 2 * CACHE_PERSIST_THROTTLE_MS,
    closedDurationMs = 0,
  } = {}) {
    await advanceTime(closesAfterMs);
    screen.unmount();
    jest.clearAllTimers();
    jest.setSystemTime(Date.now() + closedDurationMs);
    await launchApp(server, adapters, url);
  }

  return { server, adapters, restartApp, getPathname: await launchApp(server, adapters, url) };
}

export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await settleApp();
}

export async function pressInSheet(role: string, name: string) {
  fireEvent.press(within(screen.getByTestId('sheet')).getByRole(role, { name }));
  await settleApp();
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settleApp();
}
