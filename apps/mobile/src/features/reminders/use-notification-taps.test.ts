import { act } from '@testing-library/react-native';
import { router } from 'expo-router';
import { buildItem } from '../../../testing/factories';
import { createFakeAdapters } from '../../../testing/fake-adapters';
import { renderApp, settleApp } from '../../../testing/render-app';

const items = ['milk', 'brie'].map((id) => buildItem({ id, daysLeft: 1 }));

async function renderRunningApp() {
  const app = await renderApp({ items });
  async function tapNotification(url: unknown) {
    act(() => app.adapters.notifications.addTapListener.mock.lastCall?.[0]({ url }));
    await settleApp();
  }
  return { ...app, tapNotification };
}

function launchFromNotification(url: string) {
  const adapters = createFakeAdapters();
  adapters.notifications.consumeLaunchTap.mockReturnValueOnce({ url });
  return renderApp({ items, adapters });
}

test.each([
  ['/items/milk', '/items/milk'],
  ['/expiring', '/expiring'],
  ['https://example.com/items/milk', '/expiring'],
  [undefined, '/expiring'],
])('url=%s opens %s', async (url, expectedPath) => {
  const { tapNotification, getPathname } = await renderRunningApp();

  await tapNotification(url);

  expect(getPathname()).toBe(expectedPath);
});

test.each(['/items/brie', '/expiring'])('%s opens while an item is shown', async (url) => {
  const { tapNotification, getPathname } = await renderRunningApp();
  await tapNotification('/items/milk');

  await tapNotification(url);

  expect(getPathname()).toBe(url);
});

test.each(['/items/milk', '/expiring'])('%s opens from a cold start', async (url) => {
  const { getPathname } = await launchFromNotification(url);

  expect(getPathname()).toBe(url);
});

test('Inventory is below an item that opened from a cold start', async () => {
  const { getPathname } = await launchFromNotification('/items/milk');

  act(() => router.back());
  await settleApp();

  expect(getPathname()).toBe('/');
});
