import { screen } from '@testing-library/react-native';
import { RECOVERY_DURATION_MS, restoreNetwork } from '../../../testing/app-events';
import { buildItem } from '../../../testing/factories';
import { buildErrorResponse } from '../../../testing/fake-transport';
import { addItemManually, getCardNames, performCardAction } from '../../../testing/item-cards';
import { advanceTime, pressButton, renderApp } from '../../../testing/render-app';

const items = [buildItem({ name: 'Eggs' }), buildItem({ name: 'Milk' })];

test('an item added offline shows at once', async () => {
  const { server } = await renderApp({ items });
  server.network = 'offline';

  await addItemManually('Bread');

  expect(getCardNames()).toContain('Bread');
});

test('the Offline banner counts the waiting changes', async () => {
  const { server } = await renderApp({ items });
  server.network = 'offline';

  await performCardAction('Eggs', 'Used');
  await performCardAction('Milk', 'Used');

  expect(screen.getByText("2 changes will sync when you're back")).toBeOnTheScreen();
});

test('offline writes are sent in order on reconnect', async () => {
  const { server } = await renderApp({ items });
  server.network = 'offline';
  await performCardAction('Eggs', 'Used');
  await pressButton('Undo');
  await performCardAction('Eggs', 'Thrown away');

  await restoreNetwork(server);

  expect(server.getRequests('PATCH /items')).toMatchObject([
    { body: { status: 'used' } },
    { body: { status: 'active' } },
    { body: { status: 'discarded' } },
  ]);
});

test('a write whose response was lost is replayed with the same idempotency key', async () => {
  const { server } = await renderApp({ items });
  server.network = 'losingResponses';
  await addItemManually('Bread');

  await restoreNetwork(server);

  const keys = server.getRequests('POST /items').map(({ headers }) => headers['Idempotency-Key']);
  expect(keys).toEqual([expect.any(String), keys[0]]);
});

test.each(['offline', 'losingResponses'] as const)(
  'an unacknowledged write gives one item after a restart (%s)',
  async (network) => {
    const { server, restartApp } = await renderApp({ items });
    server.network = network;
    await addItemManually('Bread');
    await restartApp();

    await restoreNetwork(server);

    expect(server.store.items.map(({ name }) => name)).toEqual(['Eggs', 'Milk', 'Bread']);
  },
);

test.each([
  ['a rate limit', buildErrorResponse(429, 'rate_limited')],
  ['a database outage', buildErrorResponse(503, 'database_unavailable')],
  ["a proxy's 404 page", { status: 404, data: '<html>Not found</html>' }],
])('a write is retried after %s', async (_description, response) => {
  const { server } = await renderApp({ items });
  server.setRoute('POST /items/batch', () => response);
  await addItemManually('Bread');

  server.setDefaultRoutes();
  await advanceTime(RECOVERY_DURATION_MS);

  expect(server.store.items).toHaveLength(3);
});

describe('a write that keeps failing on the server', () => {
  async function renderBlockedQueue() {
    const { server } = await renderApp({ items });
    server.setRoute('POST /items/batch', () => buildErrorResponse(500, 'internal_error'));
    await addItemManually('Bread');
    await performCardAction('Milk', 'Used');
    await advanceTime(RECOVERY_DURATION_MS);
    return server;
  }

  test('unblocks later writes once discarded', async () => {
    const server = await renderBlockedQueue();

    await pressButton('Discard');

    expect(server.store.items).toMatchObject([{ name: 'Eggs' }, { name: 'Milk', status: 'used' }]);
  });

  test('is sent again on Retry', async () => {
    const server = await renderBlockedQueue();
    server.setDefaultRoutes();

    await pressButton('Retry');

    expect(server.store.items).toHaveLength(3);
  });
});
