import { screen } from '@testing-library/react-native';
import { recordToastMessages, restoreNetwork } from '../../../testing/app-events';
import { buildShoppingEntry } from '../../../testing/factories';
import type { FakeServer } from '../../../testing/fake-server';
import { fillField, pressButton, pressControl, renderApp } from '../../../testing/render-app';
import { useWriteQueueStore } from '../../services/sync/write-queue';

const bread = buildShoppingEntry({ name: 'Bread' });
const eggs = buildShoppingEntry({ name: 'Eggs' });
const rice = buildShoppingEntry({ name: 'Rice' });

async function renderOfflineList() {
  const app = await renderApp({ url: '/shopping', shoppingEntries: [bread, eggs, rice] });
  app.server.network = 'offline';
  return app;
}

function countTickedEntries() {
  return screen.queryAllByRole('checkbox', { checked: true }).length;
}

describe('three entries ticked offline', () => {
  async function tickEntriesOffline() {
    const app = await renderOfflineList();
    for (const { name } of [bread, eggs, rice]) await pressControl('checkbox', name);
    return app;
  }

  /** Lets the app refetch the unticked list while its queued writes still fail. */
  async function deliverOlderList(server: FakeServer) {
    const getList = jest.fn(() => server.store.buildResponse([bread, eggs, rice]));
    server.setRoute('GET /shopping-entries', getList);
    server.setRoute('PATCH /shopping-entries/:id', () => 'timeout');
    await restoreNetwork(server);
    expect(getList).toHaveBeenCalled();
    server.setDefaultRoutes();
  }

  test('stay ticked when an older list arrives before the replay', async () => {
    const { server } = await tickEntriesOffline();

    await deliverOlderList(server);

    expect(countTickedEntries()).toBe(3);
  });

  test('reach the server after an older list', async () => {
    const { server } = await tickEntriesOffline();
    await deliverOlderList(server);

    await restoreNetwork(server);

    expect(server.store.shoppingEntries.filter((entry) => entry.bought)).toHaveLength(3);
  });

  test('stay ticked once the replay has reached the server', async () => {
    const { server } = await tickEntriesOffline();
    await deliverOlderList(server);

    await restoreNetwork(server);

    expect(countTickedEntries()).toBe(3);
  });

  test('stay ticked after a restart', async () => {
    const { restartApp } = await tickEntriesOffline();

    await restartApp();

    expect(countTickedEntries()).toBe(3);
  });
});

describe('an offline edit of an entry that another member has cleared', () => {
  async function editClearedEntry() {
    const { server } = await renderOfflineList();
    await pressButton('Edit Rice');
    await fillField('Quantity', '2 kg');
    await pressButton('Save');
    server.store.deleteShoppingEntry(rice.id);
    return server;
  }

  test('is removed from the list', async () => {
    const server = await editClearedEntry();

    await restoreNetwork(server);

    expect(screen.queryByRole('checkbox', { name: /^Rice/ })).not.toBeOnTheScreen();
  });

  test('does not recreate the entry on the server', async () => {
    const server = await editClearedEntry();

    await restoreNetwork(server);

    expect(server.store.shoppingEntries).toEqual([bread, eggs]);
  });

  test('is reported in one toast', async () => {
    const server = await editClearedEntry();

    const messages = await recordToastMessages(() => restoreNetwork(server));
    expect(messages).toEqual(["Couldn't save Rice. Someone has already taken it off the list."]);
  });

  test('leaves the queue', async () => {
    const server = await editClearedEntry();

    await restoreNetwork(server);

    expect(useWriteQueueStore.getState().writes).toEqual([]);
  });
});

test('an offline "Clear bought" keeps an entry that another member has ticked since', async () => {
  const { server } = await renderOfflineList();
  await pressControl('checkbox', 'Bread');
  await pressButton('Clear bought');
  server.store.updateShoppingEntry(rice.id, { bought: true });

  await restoreNetwork(server);

  expect(server.store.shoppingEntries.map((entry) => entry.name)).toEqual(['Eggs', 'Rice']);
});
