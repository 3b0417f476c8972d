import { screen } from '@testing-library/react-native';
import { restoreNetwork } from '../../../testing/app-events';
import { buildItem, buildProfile, buildToken, USER_ID } from '../../../testing/factories';
import type { FakeServer } from '../../../testing/fake-server';
import { buildErrorResponse } from '../../../testing/fake-transport';
import { getCardNames } from '../../../testing/item-cards';
import { fillField, pressButton, renderApp } from '../../../testing/render-app';
import {
  openHouseholdTab,
  readStoredData,
  renderAppWithTwoQueuedWrites,
} from '../../../testing/session-scenarios';

async function signInAs(server: FakeServer, userId: string) {
  server.network = 'online';
  server.profile = buildProfile({ id: userId });
  server.setDefaultRoutes();
  server.setRoute('POST /auth/login', () => ({ data: { token: buildToken(userId) } }));
  await fillField('Email', `${userId}@example.com`);
  await fillField('Password', 'correct horse');
  await pressButton('Sign in');
}

async function openSignOutDialog() {
  await openHouseholdTab();
  await pressButton('Account');
  await pressButton('Sign out');
}

describe('a secure store that throws after a restore', () => {
  async function restartWithUnreadableToken() {
    const app = await renderApp({ items: [buildItem({ name: 'Honey' })] });
    const warn = jest.spyOn(console, 'warn').mockImplementation();
    const { readToken, readSignedOutTokens } = app.adapters.tokenStorage;
    readToken.mockRejectedValue(new Error('Could not decrypt the value'));
    readSignedOutTokens.mockRejectedValue(new Error('Could not decrypt the value'));
    await app.restartApp();
    warn.mockRestore();
  }

  test('opens Sign in', async () => {
    await restartWithUnreadableToken();

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  test('leaves no household data on the phone', async () => {
    await restartWithUnreadableToken();

    expect(await readStoredData()).not.toMatch(/Honey|Flat 3/);
  });
});

describe('a 401 while two writes are queued', () => {
  async function renderRejectedSession() {
    const app = await renderAppWithTwoQueuedWrites();
    app.server.setRoute('(?!GET /health).*', () => buildErrorResponse(401, 'unauthenticated'));
    await restoreNetwork(app.server);
    return app;
  }

  test('opens Sign in', async () => {
    const { getPathname } = await renderRejectedSession();

    expect(getPathname()).toBe('/sign-in');
  });

  test('sends both after the same user signs in', async () => {
    const { server } = await renderRejectedSession();

    await signInAs(server, USER_ID);

    expect(server.store.listUsedItemNames()).toEqual(['Eggs', 'Milk']);
  });

  test('sends neither for another user', async () => {
    const { server } = await renderRejectedSession();

    await signInAs(server, 'sam');

    expect(server.store.listUsedItemNames()).toEqual([]);
  });

  test('shows neither to another user', async () => {
    const { server } = await renderRejectedSession();

    await signInAs(server, 'sam');

    expect(getCardNames()).toEqual(['Eggs', 'Honey', 'Milk']);
  });
});

describe('signing out offline', () => {
  async function signOutOffline() {
    const app = await renderAppWithTwoQueuedWrites();
    const token = await app.adapters.tokenStorage.readToken();
    app.server.setRoute('POST /auth/logout', () => ({}));
    await openSignOutDialog();
    await pressButton('Sign out anyway');
    return { ...app, token };
  }

  test('warns about unsent writes', async () => {
    await renderAppWithTwoQueuedWrites();

    await openSignOutDialog();

    expect(screen.getByText("2 changes haven't synced yet and will be lost.")).toBeOnTheScreen();
  });

  test('persists across a restart', async () => {
    const { restartApp } = await signOutOffline();

    await restartApp();

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  test('leaves no data on the phone', async () => {
    await signOutOffline();

    expect(await readStoredData()).not.toMatch(/Honey|Milk|Flat 3|alex/);
  });

  test('removes the Undo button of the last change', async () => {
    await signOutOffline();

    expect(screen.queryByText('Undo')).not.toBeOnTheScreen();
  });

  test('revokes the token on reconnection, even after a restart', async () => {
    const { server, token, restartApp } = await signOutOffline();
    await restartApp();

    await restoreNetwork(server);

    expect(server.getRequests('POST /auth/logout')).toMatchObject([
      { headers: { Authorization: `Bearer ${String(token)}` } },
    ]);
  });

  test.each([
    [204, {}, 0],
    [401, buildErrorResponse(401, 'unauthenticated'), 0],
    [500, buildErrorResponse(500, 'internal_error'), 1],
  ])(
    'keeps the token only while the server may accept it: status=%i',
    async (_status, response, expectedTokenCount) => {
      const { server, adapters } = await signOutOffline();
      server.setRoute('POST /auth/logout', () => response);

      await restoreNetwork(server);

      expect(await adapters.tokenStorage.readSignedOutTokens()).toHaveLength(expectedTokenCount);
    },
  );
});
