import { act, screen } from '@testing-library/react-native';
import { navigateTo, returnToForeground } from '../../../testing/app-events';
import { buildItem, buildToken } from '../../../testing/factories';
import { createAdaptersWithPermission } from '../../../testing/fake-adapters';
import { FakeServer } from '../../../testing/fake-server';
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

function createRenderOptions(permission: PermissionStatus = 'granted') {
  const adapters = createAdaptersWithPermission(permission);
  adapters.notifications.getPushToken.mockResolvedValue(PUSH_TOKEN);
  const server = new FakeServer({ items: [buildItem({ daysLeft: 1 })] });
  server.setRoute('PUT /push-token', () => ({ status: 204 }));
  return { adapters, server };
}

function getRegisteredTokens(server: FakeServer) {
  return server.getRequests('PUT /push-token').map(({ body }) => body);
}

async function addItem(dateLabel = '3 days', saveLabel = 'Save') {
  await navigateTo('/add/manual');
  await fillField('Name', 'Eggs');
  await pressControl('checkbox', dateLabel);
  await pressButton(saveLabel);
}

test('the Android channels are created at launch', async () => {
  const { adapters } = await renderApp();

  expect(adapters.notifications.createAndroidChannels).toHaveBeenCalledTimes(1);
});

describe('permission prompt', () => {
  test('is not shown at launch, even with dated items', async () => {
    await renderApp(createRenderOptions('undetermined'));

    expect(screen.queryByText(PROMPT_TITLE)).not.toBeOnTheScreen();
  });

  test('is shown after the first dated item', async () => {
    await renderApp(createRenderOptions('undetermined'));

    await addItem();

    expect(screen.getByText(PROMPT_TITLE)).toBeOnTheScreen();
  });

  test.each([
    ['after an item without a date', 'undetermined', 'No date', 'Save'],
    ['while more items are being added', 'undetermined', '3 days', 'Save, add more'],
    ['when the permission is granted', 'granted', '3 days', 'Save'],
    ['when the permission is denied', 'denied', '3 days', 'Save'],
  ] as const)('is not shown %s', async (_description, permission, dateLabel, saveLabel) => {
    await renderApp(createRenderOptions(permission));

    await addItem(dateLabel, saveLabel);

    expect(screen.queryByText(PROMPT_TITLE)).not.toBeOnTheScreen();
  });

  test('"Not now" persists across a restart', async () => {
    const { restartApp } = await renderApp(createRenderOptions('undetermined'));
    await addItem();
    await pressButton('Not now');
    await restartApp();

    await addItem();

    expect(screen.queryByText(PROMPT_TITLE)).not.toBeOnTheScreen();
  });

  test('allowing notifications registers the token', async () => {
    const { server } = await renderApp(createRenderOptions('undetermined'));
    await addItem();

    await pressButton('Allow notifications');

    expect(getRegisteredTokens(server)).toEqual([PUSH_TOKEN]);
  });
});

describe('push token', () => {
  test('is registered once per launch', async () => {
    const { server } = await renderApp(createRenderOptions());

    await returnToForeground();

    expect(getRegisteredTokens(server)).toEqual([PUSH_TOKEN]);
  });

  test('is not registered without permission', async () => {
    const { server } = await renderApp(createRenderOptions('denied'));

    await settleApp();

    expect(getRegisteredTokens(server)).toEqual([]);
  });

  test('a changed token is registered', async () => {
    const { server, adapters } = await renderApp(createRenderOptions());
    const changedToken = { ...PUSH_TOKEN, token: 'rotated-token' };

    act(() => adapters.notifications.addPushTokenListener.mock.lastCall?.[0](changedToken));
    await settleApp();

    expect(getRegisteredTokens(server).at(-1)).toEqual(changedToken);
  });

  test('is registered again for a new session', async () => {
    const { server } = await renderApp(createRenderOptions());
    const sessionToken = buildToken();

    act(() => startSession(sessionToken));
    await settleApp();

    expect(server.getRequests('PUT /push-token').at(-1)?.headers.Authorization).toBe(
      `Bearer ${sessionToken}`,
    );
  });

  test('a failed registration is repeated on reconnecting', async () => {
    const { server } = await renderApp({
      ...createRenderOptions('undetermined'),
      url: '/reminders',
    });
    server.network = 'offline';
    await pressButton('Allow notifications');
    await advanceTime(RETRY_PERIOD_MS);

    server.network = 'online';
    await advanceTime(RETRY_PERIOD_MS);

    expect(getRegisteredTokens(server)).toEqual([PUSH_TOKEN]);
  });

  test('a token that the system could not issue is requested again in the foreground', async () => {
    const { adapters, server } = createRenderOptions();
    adapters.notifications.getPushToken.mockRejectedValue(new Error('SERVICE_NOT_AVAILABLE'));
    await renderApp({ adapters, server });
    await advanceTime(RETRY_PERIOD_MS);
    adapters.notifications.getPushToken.mockResolvedValue(PUSH_TOKEN);

    await returnToForeground();

    expect(getRegisteredTokens(server)).toEqual([PUSH_TOKEN]);
  });
});
