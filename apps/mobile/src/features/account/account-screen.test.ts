import { screen } from '@testing-library/react-native';
import { buildItem, buildProfile } from '../../../testing/factories';
import { buildErrorResponse } from '../../../testing/fake-transport';
import {
  fillField,
  pressButton,
  pressControl,
  renderApp,
  settleApp,
} from '../../../testing/render-app';
import { readStoredData } from '../../../testing/session-scenarios';

async function renderAccount(profile = buildProfile()) {
  const app = await renderApp({
    url: '/household',
    profile,
    items: [buildItem({ name: 'Honey' })],
  });
  app.server.setRoute('PUT /account/password', () => ({}));
  app.server.setRoute('POST /auth/email-link', () => ({}));
  app.server.setRoute('DELETE /account', () => ({}));
  await pressButton('Account');
  return app;
}

test('a new name is shown once it is saved', async () => {
  await renderAccount();
  await pressButton('Change name');
  await fillField('Your name', 'Alexandra');

  await pressButton('Save');

  expect(screen.getByText('Alexandra')).toBeOnTheScreen();
});

test('closing the name sheet with unsaved input asks first', async () => {
  await renderAccount();
  await pressButton('Change name');
  await fillField('Your name', 'Alexandra');

  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('Back leads to Household Setup after a removal from the household', async () => {
  const { server, getPathname } = await renderAccount();
  server.profile.household_id = null;
  server.closeSockets();
  await settleApp();

  await pressButton('Back');

  expect(getPathname()).toBe('/household-setup');
});

describe('the password', () => {
  async function changePassword() {
    await pressButton('Change password');
    await fillField('Current password', 'the old password');
    await fillField('New password', 'a fresh password');
    await pressButton('Save password');
  }

  test('is changed with the current one', async () => {
    const { server } = await renderAccount();

    await changePassword();

    expect(server.getRequests('PUT /account/password')[0]?.body).toEqual({
      current_password: 'the old password',
      new_password: 'a fresh password',
    });
  });

  test('shows an inline error for a wrong current one', async () => {
    const { server } = await renderAccount();
    server.setRoute('PUT /account/password', () =>
      buildErrorResponse(403, 'current_password_incorrect'),
    );

    await changePassword();

    expect(screen.getByRole('alert')).toHaveTextContent("That isn't your current password.");
  });

  test('is set without a current one on an account that has none', async () => {
    await renderAccount(buildProfile({ has_password: false }));
    await pressButton(/^Set a password/);
    await fillField('New password', 'a fresh password');

    await pressButton('Save password');

    expect(screen.getByRole('button', { name: 'Change password' })).toBeOnTheScreen();
  });

  test("is reset through a link to the account's address", async () => {
    const { server } = await renderAccount();
    await pressButton('Change password');

    await pressButton('Forgot it?');

    expect(server.getRequests('POST /auth/email-link')[0]?.body).toEqual({
      email: 'alex@example.com',
      reset_password: true,
    });
  });
});

describe('deleting the account', () => {
  async function deleteAccount(confirmation = 'DELETE') {
    await pressButton('Delete my account and data');
    await fillField('Type DELETE to confirm', confirmation);
    await pressButton('Delete my account and data');
  }

  test.each([
    ['', 0],
    ['DELET', 0],
    ['DELETE', 1],
    ['Delete ', 1],
  ])('typing "%s" sends %i requests', async (confirmation, expectedRequestCount) => {
    const { server } = await renderAccount();

    await deleteAccount(confirmation);

    expect(server.getRequests('DELETE /account')).toHaveLength(expectedRequestCount);
  });

  test('opens Sign in', async () => {
    const { getPathname } = await renderAccount();

    await deleteAccount();

    expect(getPathname()).toBe('/sign-in');
  });

  test('leaves no data on the phone', async () => {
    await renderAccount();

    await deleteAccount();

    expect(await readStoredData()).not.toMatch(/Honey|Flat 3|alex/);
  });

  test('shows a retry message while offline', async () => {
    const { server } = await renderAccount();
    server.network = 'offline';

    await deleteAccount();

    expect(screen.getByText(/couldn't reach Crisper/)).toBeOnTheScreen();
  });
});

test('a credit on About opens its page', async () => {
  const { adapters } = await renderApp({ url: '/about' });

  await pressControl('link', 'Open Food Facts');

  expect(adapters.browser.openPage).toHaveBeenCalledWith('https://openfoodfacts.org');
});
