import { screen } from '@testing-library/react-native';
import { restoreNetwork } from '../../testing/app-events';
import { buildItem } from '../../testing/factories';
import { FakeServer } from '../../testing/fake-server';
import { addItemManually, getCardNames } from '../../testing/item-cards';
import { advanceTime, renderApp } from '../../testing/render-app';
import { readStoredData } from '../../testing/session-scenarios';
import storageVersion1 from '../../testing/stored-data/version-1.json';

const DAY_MS = 86_400_000;
const items = [buildItem({ name: 'Milk' })];

describe('a cold start on a hanging connection, three days later', () => {
  beforeEach(async () => {
    const { server, restartApp } = await renderApp({ items });
    server.network = 'hanging';
    await restartApp({ closedDurationMs: 3 * DAY_MS });
  });

  test('shows the cached list before any request returns', () => {
    expect(getCardNames()).toEqual(['Milk']);
  });

  test('shows the Offline banner once the requests time out', async () => {
    await advanceTime(9000);

    expect(screen.getByText('Offline')).toBeOnTheScreen();
  });
});

test('a failed refetch keeps the list in storage', async () => {
  const { server, restartApp } = await renderApp({ items });
  server.network = 'offline';
  await restartApp();

  await restartApp();

  expect(getCardNames()).toEqual(['Milk']);
});

test('a failed refetch does not put the token in storage', async () => {
  const { server, adapters, restartApp } = await renderApp({ items });
  server.network = 'offline';
  await restartApp();

  expect(await readStoredData()).not.toContain(await adapters.tokenStorage.readToken());
});

test('a write queued 14 days ago is sent once', async () => {
  const { server, restartApp } = await renderApp({ items });
  server.network = 'offline';
  await addItemManually('Bread');
  await restartApp({ closedDurationMs: 14 * DAY_MS });

  await restoreNetwork(server);

  expect(server.getRequests('POST /items')).toHaveLength(1);
});

test('an item acknowledged just before the app is terminated shows on an offline start', async () => {
  const { server, restartApp } = await renderApp({ items });
  await advanceTime(1100);
  await addItemManually('Bread');
  server.network = 'offline';

  await restartApp({ closesAfterMs: 0 });

  expect(getCardNames()).toEqual(['Bread', 'Milk']);
});

test('the cache restores at the item limit', async () => {
  const maxItems = Array.from({ length: 2500 }, () => buildItem({ note: 'é'.repeat(500) }));
  const { server, restartApp } = await renderApp({ items: maxItems });
  server.network = 'offline';

  await restartApp();

  expect(screen.getByText('2500 items at home')).toBeOnTheScreen();
});

describe('storage format 1', () => {
  test('opens offline with its queued write applied', async () => {
    const server = new FakeServer();
    server.network = 'offline';

    await renderApp({ server, storedValues: storageVersion1 });

    expect(getCardNames()).toEqual(['Bread', 'Milk']);
  });

  test('has its queued write sent', async () => {
    const { server } = await renderApp({ storedValues: storageVersion1 });

    expect(server.store.items).toMatchObject([{ name: 'Bread' }]);
  });
});
