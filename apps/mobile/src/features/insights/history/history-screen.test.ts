import { screen } from '@testing-library/react-native';
import { navigateTo } from '../../../../testing/app-events';
import { buildItem, USER_ID } from '../../../../testing/factories';
import { FakeServer } from '../../../../testing/fake-server';
import { buildErrorResponse, type FakeResponse } from '../../../../testing/fake-transport';
import { getCardNames, performCardAction } from '../../../../testing/item-cards';
import { pressButton, renderApp } from '../../../../testing/render-app';
import type { Item } from '../../../services/api/types';

const url = '/history';
const closedAt = new Date('2027-01-07T18:30').toISOString();
const milk = buildItem({ name: 'Milk', status: 'used', closed_at: closedAt });
const bread = buildItem({ name: 'Bread', status: 'used', closed_at: '2027-01-01T12:00:00Z' });

function servePages(server: FakeServer, secondPage: FakeResponse) {
  server.setRoute('GET /items/history', ({ params }) =>
    (params as { cursor?: string }).cursor === 'page-2'
      ? secondPage
      : { data: [milk], headers: { 'next-cursor': 'page-2' } },
  );
}

test('an empty history says what will appear', async () => {
  await renderApp({ url });

  expect(screen.getByText('No history yet')).toBeOnTheScreen();
});

test.each<[Partial<Item>, string]>([
  [{ closed_by: USER_ID }, 'Used by you · 18:30'],
  [{ closed_by: 'sam', status: 'discarded' }, 'Thrown away by Sam · 18:30'],
  [{ closed_by: null }, 'Used · 18:30'],
])('an item with %j reads "%s"', async (fields, expectedText) => {
  await renderApp({ url, items: [{ ...milk, ...fields }] });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('reaching the end loads the next page', async () => {
  const server = new FakeServer();
  servePages(server, { data: [bread] });

  await renderApp({ url, server });

  expect(await screen.findByRole('button', { name: 'Restore Bread' })).toBeOnTheScreen();
});

test('"Show older" loads a page that failed to load', async () => {
  const server = new FakeServer();
  servePages(server, buildErrorResponse(500, 'internal_error'));
  await renderApp({ url, server });
  servePages(server, { data: [bread] });

  await pressButton('Show older');

  expect(screen.getAllByRole('button', { name: /^Restore / })).toHaveLength(2);
});

test('Retry loads a history that failed to load', async () => {
  const server = new FakeServer({ items: [milk] });
  server.setRoute('GET /items/history', () => buildErrorResponse(500, 'internal_error'));
  await renderApp({ url, server });
  server.setDefaultRoutes();

  await pressButton('Retry');

  expect(screen.getByRole('button', { name: 'Restore Milk' })).toBeOnTheScreen();
});

test('Restore makes the item active on the server', async () => {
  const { server } = await renderApp({ url, items: [milk] });

  await pressButton('Restore Milk');

  expect(server.store.items).toMatchObject([{ id: milk.id, status: 'active' }]);
});

describe('offline', () => {
  test('a restored item leaves the history', async () => {
    const { server } = await renderApp({ url, items: [milk] });
    server.network = 'offline';

    await pressButton('Restore Milk');

    expect(screen.getByText('No history yet')).toBeOnTheScreen();
  });

  test('a restored item is in the inventory', async () => {
    const { server } = await renderApp({ url, items: [milk] });
    server.network = 'offline';
    await pressButton('Restore Milk');

    await pressButton('Go to Inventory');

    expect(getCardNames()).toEqual(['Milk']);
  });

  test('an item that was just closed is in the history', async () => {
    const { server } = await renderApp({ items: [buildItem({ name: 'Eggs' })] });
    server.network = 'offline';
    await performCardAction('Eggs', 'Used');

    await navigateTo(url);

    expect(screen.getByRole('button', { name: 'Restore Eggs' })).toBeOnTheScreen();
  });

  test('the history is shown after a restart', async () => {
    const { server, restartApp } = await renderApp({ url, items: [milk] });
    server.network = 'offline';

    await restartApp();

    expect(screen.getByRole('button', { name: 'Restore Milk' })).toBeOnTheScreen();
  });
});
