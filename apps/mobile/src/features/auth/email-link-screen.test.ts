import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { navigateTo } from '../../../testing/app-events';
import { buildItem, buildProfile, buildToken } from '../../../testing/factories';
import { FakeServer } from '../../../testing/fake-server';
import { buildErrorResponse } from '../../../testing/fake-transport';
import { getCardNames } from '../../../testing/item-cards';
import { fillField, pressButton, renderApp } from '../../../testing/render-app';
import { readStoredData } from '../../../testing/session-scenarios';

const LINK_URL = '/email-link?token=abc';
const VERIFY_ROUTE = 'POST /auth/email-link/verify';

function createServer({ requiresNewPassword = false } = {}) {
  const server = new FakeServer({ items: [buildItem({ name: 'Honey' })] });
  server.setRoute(VERIFY_ROUTE, () => ({
    data: { token: buildToken(server.profile.id), requires_new_password: requiresNewPassword },
  }));
  server.setRoute('POST /auth/logout', () => ({}));
  server.setRoute('PUT /account/password', () => ({}));
  return server;
}

function launchFromLink(server = createServer()) {
  return renderApp({ server, url: LINK_URL, isSignedIn: false });
}

describe('while signed out', () => {
  test('a link that launches the app opens Inventory', async () => {
    await launchFromLink();

    expect(getCardNames()).toEqual(['Honey']);
  });

  test('a link that arrives on Sign in opens Household Setup for a new account', async () => {
    const server = createServer();
    server.profile.household_id = null;
    const { getPathname } = await renderApp({ server, isSignedIn: false });

    await navigateTo(LINK_URL);

    expect(getPathname()).toBe('/household-setup');
  });

  test('the link is redeemed once', async () => {
    const { server } = await launchFromLink();

    expect(server.getRequests(VERIFY_ROUTE)).toMatchObject([{ body: { token: 'abc' } }]);
  });

  test.each([
    [400, 'email_link_invalid'],
    [422, 'validation_failed'],
  ])('a link refused with %i %s leads back to Sign in', async (status, code) => {
    const server = createServer();
    server.setRoute(VERIFY_ROUTE, () => buildErrorResponse(status, code));
    const { getPathname } = await launchFromLink(server);

    await pressButton('Back to sign in');

    expect(getPathname()).toBe('/sign-in');
  });

  test('Retry redeems a link that was opened without a connection', async () => {
    const server = createServer();
    server.network = 'offline';
    await launchFromLink(server);
    server.network = 'online';

    await pressButton('Retry');

    expect(getCardNames()).toEqual(['Honey']);
  });
});

describe('while signed in', () => {
  async function renderPrompt(server = createServer()) {
    const app = await renderApp({ server });
    const previousToken = await app.adapters.tokenStorage.readToken();
    await navigateTo(LINK_URL);
    return { ...app, previousToken };
  }

  test('a link is not redeemed without consent', async () => {
    const { server } = await renderPrompt();

    await pressButton('Stay signed in');

    expect(server.getRequests(VERIFY_ROUTE)).toEqual([]);
  });

  test.each(['Stay signed in', 'Use this link'])(
    '"%s" returns to Inventory',
    async (buttonLabel) => {
      await renderPrompt();

      await pressButton(buttonLabel);

      expect(getCardNames()).toEqual(['Honey']);
    },
  );

  test('returning opens no second copy of the tabs', async () => {
    await renderPrompt();

    await pressButton('Stay signed in');

    expect(router.canGoBack()).toBe(false);
  });

  test("another account's link leaves none of the previous account's data", async () => {
    const { server } = await renderPrompt();
    server.profile = buildProfile({ id: 'kim', email: 'kim@example.com', household_id: null });

    await pressButton('Use this link');

    expect(await readStoredData()).not.toMatch(/Honey|Flat 3|alex@example.com/);
  });

  test('a redeemed link revokes the previous session', async () => {
    const { server, previousToken } = await renderPrompt();

    await pressButton('Use this link');

    expect(server.getRequests('POST /auth/logout')).toMatchObject([
      { headers: { Authorization: `Bearer ${String(previousToken)}` } },
    ]);
  });

  test('an expired link keeps the current session', async () => {
    const { server, adapters, previousToken } = await renderPrompt();
    server.setRoute(VERIFY_ROUTE, () => buildErrorResponse(400, 'email_link_invalid'));

    await pressButton('Use this link');

    expect(await adapters.tokenStorage.readToken()).toBe(previousToken);
  });

  test('a reset link asks for a new password', async () => {
    const { getPathname } = await renderPrompt(createServer({ requiresNewPassword: true }));

    await pressButton('Use this link');

    expect(getPathname()).toBe('/new-password');
  });
});

describe('when the server requires a new password', () => {
  function renderNewPassword() {
    return launchFromLink(createServer({ requiresNewPassword: true }));
  }

  async function saveNewPassword() {
    await fillField('New password', 'a fresh password');
    await pressButton('Save password');
  }

  test.each(['Flat 3', /Shared with Sam/])(
    "the account's household is shown: %s",
    async (expectedText) => {
      await renderNewPassword();

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  test('the password is saved without the current one', async () => {
    const { server } = await renderNewPassword();

    await saveNewPassword();

    expect(server.getRequests('PUT /account/password')[0]?.body).toEqual({
      new_password: 'a fresh password',
    });
  });

  test('saving opens Inventory', async () => {
    await renderNewPassword();

    await saveNewPassword();

    expect(getCardNames()).toEqual(['Honey']);
  });

  test('"Not now" opens Inventory', async () => {
    await renderNewPassword();

    await pressButton('Not now');

    expect(getCardNames()).toEqual(['Honey']);
  });

  test('saving after the reset window says that the link has expired', async () => {
    const { server } = await renderNewPassword();
    server.setRoute('PUT /account/password', () =>
      buildErrorResponse(403, 'current_password_incorrect'),
    );

    await saveNewPassword();

    expect(screen.getByText(/That link has expired/)).toBeOnTheScreen();
  });
});
