import { screen } from '@testing-library/react-native';
import { buildItem } from '../../../testing/factories';
import { getCardNames } from '../../../testing/item-cards';
import { advanceTime, renderApp, settleApp } from '../../../testing/render-app';
import { refetchPersistedQueries } from '../query-client';

const milk = buildItem({ name: 'Milk' });
const eggs = buildItem({ name: 'Eggs' });

test("another member's new item appears", async () => {
  const { server } = await renderApp({ items: [milk] });

  server.store.saveItem(eggs);
  await settleApp();

  expect(getCardNames()).toEqual(['Eggs', 'Milk']);
});

test('an item that another member deleted disappears', async () => {
  const { server } = await renderApp({ items: [milk, eggs] });

  server.store.deleteItem(eggs.id);
  await settleApp();

  expect(getCardNames()).toEqual(['Milk']);
});

test('a renamed household shows its new name', async () => {
  const { server } = await renderApp();
  server.household.name = 'Rose Cottage';

  server.emitEvent({ type: 'household.changed' });
  await settleApp();

  expect(screen.getByText('Rose Cottage')).toBeOnTheScreen();
});

test('changes made while the socket was down appear after it reconnects', async () => {
  const { server } = await renderApp({ items: [milk] });
  server.closeSockets();
  await settleApp();
  server.store.saveItem(eggs);
  server.store.deleteItem(milk.id);

  await advanceTime(10_000);

  expect(getCardNames()).toEqual(['Eggs']);
});

test('a slow list response does not revert newer events', async () => {
  const { server } = await renderApp({ items: [milk] });
  const staleResponse = server.store.buildResponse([milk]);
  server.setRoute(
    'GET /items',
    () => new Promise((resolve) => setTimeout(resolve, 1000, staleResponse)),
  );
  void refetchPersistedQueries();
  await settleApp();
  server.store.saveItem(eggs);
  server.store.deleteItem(milk.id);

  await advanceTime(2000);

  expect(getCardNames()).toEqual(['Eggs']);
});

test('the list follows a server that was restored to an earlier revision', async () => {
  const { server } = await renderApp({ items: [milk] });
  const backupResponse = server.store.buildResponse([milk]);
  server.store.saveItem(eggs);
  await settleApp();

  server.setRoute('GET /items', () => backupResponse);
  server.closeSockets();
  await advanceTime(10_000);

  expect(getCardNames()).toEqual(['Milk']);
});
