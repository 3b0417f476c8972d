import { act, screen } from '@testing-library/react-native';
import { getCalendars } from 'expo-localization';
import { router } from 'expo-router';
import { buildItem, buildProfile, buildToken } from '../../../testing/factories';
import { FakeServer } from '../../../testing/fake-server';
import { buildErrorResponse } from '../../../testing/fake-transport';
import { createAdaptersWithPermission, returnToForeground } from '../../../testing/notifications';
import {
  advanceTime,
  fillField,
  pressButton,
  pressControl,
  renderApp,
  settleApp,
} from '../../../testing/render-app';
import type { PermissionStatus } from '../../adapters/permission-status';
import { startSession } from '../../services/session-store';

const PROMPT_TITLE = 'Want a nudge in time?';
const PUSH_TOKEN = { token: 'device-token', platform: 'ios' } as const;
const RETRY_PERIOD_MS = 10_000;

function createPhone(permission: PermissionStatus = 'granted') {
  const adapters = createAdaptersWithPermission(permission);
  adapters.notifications.getPushToken.mockResolvedValue(PUSH_TOKEN);
  const items = ['Milk', 'Brie'].map((name) =>
    buildItem({ id: name.toLowerCase(), name, daysLeft: 1 }),
  );
  const server = new FakeServer({ items });
  server.setRoute('PUT /push-token', () => ({ status: 204 }));
  return { adapters, server };
}

function getRegisteredTokens(server: FakeServer) {
  return server.getRequests('PUT /push-token').map(({ body }) => body);
}

async function addItem(dateLabel = '3 days', saveLabel = 'Save') {
  act(() => router.navigate('/add/manual'));
  await fillField('Name', 'Eggs');
  await pressControl('checkbox', dateLabel);
  await pressButton(saveLabel);
}

test('the Android channels are created at launch', async () => {
  const { adapters } = await renderApp();

  expect(adapters.notifications.createAndroidChannels).toHaveBeenCalledTimes(1);
});

describe('permission prompt', () => {
  test('it is not shown at launch, even with dated items', async () => {
    await renderApp(createPhone('undetermined'));

    expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
  });

  test('it is shown after the first dated item', async () => {
    await renderApp(createPhone('undetermined'));

    await addItem();

    expect(screen.getByText(PROMPT_TITLE)).toBeOnTheScreen();
  });

  test.each([
    ['after an item without a date', 'undetermined', 'No date', 'Save'],
    ['while more items are being added', 'undetermined', '3 days', 'Save, add more'],
    ['when the permission is granted', 'granted', '3 days', 'Save'],
    ['when the permission is denied', 'denied', '3 days', 'Save'],
  ] as const)('it is not shown %s', async (_condition, permission, dateLabel, saveLabel) => {
    await renderApp(createPhone(permission));

    await addItem(dateLabel, saveLabel);

    expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
  });

  test('"Not now" lasts beyond a restart', async () => {
    const { restartApp } = await renderApp(createPhone('undetermined'));
    await addItem();
    await pressButton('Not now');
    await restartApp();

    await addItem();

    expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
  });

  test('allowing notifications registers the token', async () => {
    const { server } = await renderApp(createPhone('undetermined'));
    await addItem();

    await pressButton('Allow notifications');

    expect(getRegisteredTokens(server)).toEqual([PUSH_TOKEN]);
  });
});

describe('push token', () => {
  test('it is registered once per launch', async () => {
    const { server } = await renderApp(createPhone());

    await returnToForeground();

    expect(getRegisteredTokens(server)).toEqual([PUSH_TOKEN]);
  });

  test('it is not registered without permission', async () => {
    const { server } = await renderApp(createPhone('denied'));

    await settleApp();

    expect(getRegisteredTokens(server)).toEqual([]);
  });

  test('a changed token is registered', async () => {
    const { server, adapters } = await renderApp(createPhone());
    const changedToken = { ...PUSH_TOKEN, token: 'rotated-token' };

    act(() => adapters.notifications.addPushTokenListener.mock.lastCall?.[0](changedToken));
    await settleApp();

    expect(getRegisteredTokens(server).at(-1)).toEqual(changedToken);
  });

  test('it is registered again for a new session', async () => {
    const { server } = await renderApp(createPhone());
    const sessionToken = buildToken();

    act(() => startSession(sessionToken));
    await settleApp();

    expect(server.getRequests('PUT /push-token').at(-1)?.headers.Authorization).toBe(
      `Bearer ${sessionToken}`,
    );
  });

  test('a failed registration is repeated on reconnecting', async () => {
    const { server } = await renderApp({ ...createPhone('undetermined'), url: '/reminders' });
    server.network = 'offline';
    await pressButton('Allow notifications');
    await advanceTime(RETRY_PERIOD_MS);

    server.network = 'online';
    await advanceTime(RETRY_PERIOD_MS);

    expect(getRegisteredTokens(server)).toEqual([PUSH_TOKEN]);
  });

  test('a token that the system could not issue is requested again in the foreground', async () => {
    const { adapters, server } = createPhone();
    adapters.notifications.getPushToken.mockRejectedValue(new Error('SERVICE_NOT_AVAILABLE'));
    await renderApp({ adapters, server });
    await advanceTime(RETRY_PERIOD_MS);
    adapters.notifications.getPushToken.mockResolvedValue(PUSH_TOKEN);

    await returnToForeground();

    expect(getRegisteredTokens(server)).toEqual([PUSH_TOKEN]);
  });
});

describe('time zone', () => {
  const [calendar] = getCalendars();
  afterEach(() => jest.mocked(getCalendars).mockReturnValue([calendar]));

  test('an outdated one is replaced at launch', async () => {
    const { server } = await renderApp({ profile: buildProfile({ timezone: 'Asia/Tokyo' }) });

    expect(server.profile.timezone).toBe('Europe/London');
  });

  test('a change is saved on returning to the foreground', async () => {
    const { server } = await renderApp();
    jest.mocked(getCalendars).mockReturnValue([{ ...calendar, timeZone: 'Pacific/Auckland' }]);

    await returnToForeground();

    expect(server.profile.timezone).toBe('Pacific/Auckland');
  });

  test('one that the server refuses is not sent in a loop', async () => {
    const server = new FakeServer({ profile: buildProfile({ timezone: 'Asia/Tokyo' }) });
    server.setRoute('PATCH /profile', () => buildErrorResponse(422, 'validation_failed'));
    await renderApp({ server });
    await settleApp();
    const requestCount = server.getRequests('PATCH /profile').length;

    await advanceTime(RETRY_PERIOD_MS);

    expect(server.getRequests('PATCH /profile')).toHaveLength(requestCount);
  });
});

describe('tap', () => {
  async function renderRunningApp() {
    const app = await renderApp(createPhone());
    async function tapNotification(url: unknown) {
      act(() => app.adapters.notifications.addTapListener.mock.lastCall?.[0]({ url }));
      await settleApp();
    }
    return { ...app, tapNotification };
  }

  function launchFromNotification(url: string) {
    const phone = createPhone();
    phone.adapters.notifications.consumeLaunchTap.mockReturnValueOnce({ url });
    return renderApp(phone);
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
});
