import { fireEvent, screen } from '@testing-library/react-native';
import { buildProfile, buildToken } from '../../../testing/factories';
import type { ServerData } from '../../../testing/fake-server';
import { buildErrorResponse } from '../../../testing/fake-transport';
import {
  advanceTime,
  fillField,
  pressButton,
  pressControl,
  renderApp,
  settleApp,
} from '../../../testing/render-app';

const EMAIL = 'alex@example.com';
const PASSWORD = 'correct horse';

async function renderSignIn(serverData: ServerData = {}) {
  const app = await renderApp({ ...serverData, isSignedIn: false });
  app.server.setRoute('POST /auth/(login|signup)', () => ({ data: { token: buildToken() } }));
  return app;
}

async function fillSignInForm(email = EMAIL, password = PASSWORD) {
  await fillField('Email', email);
  await fillField('Password', password);
}

async function fillSignUpForm(password = PASSWORD) {
  await pressControl('radio', 'Sign up');
  await fillField('Your name', 'Alex');
  await fillSignInForm(EMAIL, password);
}

describe('Sign in', () => {
  test('signing in opens Inventory for a member', async () => {
    await renderSignIn();
    await fillSignInForm();

    await pressButton('Sign in');

    expect(screen.getByText('Nothing tracked yet')).toBeOnTheScreen();
  });

  test('the session persists across a restart', async () => {
    const { restartApp } = await renderSignIn();
    await fillSignInForm();
    await pressButton('Sign in');

    await restartApp();

    expect(screen.getByText('Nothing tracked yet')).toBeOnTheScreen();
  });

  test('the form stays until the profile decides the next screen', async () => {
    const { server, getPathname } = await renderSignIn();
    server.setRoute('GET /profile', () => 'timeout');
    await fillSignInForm();

    await pressButton('Sign in');

    expect(getPathname()).toBe('/sign-in');
  });

  test('a failed profile request does not lose the session', async () => {
    const { server, adapters } = await renderSignIn();
    server.setRoute('GET /profile', () => 'networkError');
    await fillSignInForm();

    await pressButton('Sign in');

    expect(await adapters.tokenStorage.readToken()).not.toBeNull();
  });

  test('only the email is normalized', async () => {
    const { server } = await renderSignIn();
    await fillSignInForm('Sam@Example.com ', ' Pass word ');

    await pressButton('Sign in');

    expect(server.getRequests('POST /auth/login')[0]?.body).toEqual({
      email: 'sam@example.com',
      password: ' Pass word ',
    });
  });

  test.each([
    ['', PASSWORD, 'Enter your email'],
    ['alex@example', PASSWORD, 'Enter an email like name@example.com'],
    [EMAIL, '', 'Enter your password'],
  ])('email="%s" with password="%s" shows "%s"', async (email, password, expectedMessage) => {
    await renderSignIn();
    await fillSignInForm(email, password);

    await pressButton('Sign in');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test('a wrong password shows an inline error', async () => {
    const { server } = await renderSignIn();
    server.setRoute('POST /auth/login', () => buildErrorResponse(401, 'invalid_credentials'));
    await fillSignInForm();

    await pressButton('Sign in');

    expect(screen.getByRole('alert')).toHaveTextContent("That email and password don't match.");
  });

  test.each([
    ['offline', /couldn't reach Crisper/],
    ['hanging', /took too long/],
  ] as const)('network=%s shows a retry message', async (network, expectedMessage) => {
    const { server } = await renderSignIn();
    server.network = network;
    await fillSignInForm();

    await pressButton('Sign in');
    await advanceTime(8000);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('a retry needs no retyping', async () => {
    const { server, getPathname } = await renderSignIn();
    server.network = 'offline';
    await fillSignInForm();
    await pressButton('Sign in');
    server.network = 'online';

    await pressButton('Sign in');

    expect(getPathname()).toBe('/');
  });

  test('pressing the return key twice sends one request', async () => {
    const { server } = await renderSignIn();
    await fillSignInForm();

    fireEvent(screen.getByLabelText('Password'), 'submitEditing');
    fireEvent(screen.getByLabelText('Password'), 'submitEditing');
    await settleApp();

    expect(server.getRequests('POST /auth/login')).toHaveLength(1);
  });

  test('"Show password" reveals the password', async () => {
    await renderSignIn();

    await pressButton('Show password');

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });
});

describe('Sign up', () => {
  test('a new account opens Household Setup', async () => {
    const { getPathname } = await renderSignIn({ profile: buildProfile({ household_id: null }) });
    await fillSignUpForm();

    await pressButton('Create account');

    expect(getPathname()).toBe('/household-setup');
  });

  test("the request includes the device's time zone", async () => {
    const { server } = await renderSignIn();
    await fillSignUpForm();

    await pressButton('Create account');

    expect(server.getRequests('POST /auth/signup')[0]?.body).toEqual({
      display_name: 'Alex',
      email: EMAIL,
      password: PASSWORD,
      timezone: 'Europe/London',
    });
  });

  test.each([
    [7, 'Use at least 8 characters'],
    [129, 'Use 128 characters or fewer'],
  ])('a password of %i characters shows "%s"', async (length, expectedMessage) => {
    await renderSignIn();
    await fillSignUpForm('x'.repeat(length));

    await pressButton('Create account');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test('a registered email shows an inline error', async () => {
    const { server } = await renderSignIn();
    server.setRoute('POST /auth/signup', () => buildErrorResponse(409, 'email_taken'));
    await fillSignUpForm();

    await pressButton('Create account');

    expect(screen.getByRole('alert')).toHaveTextContent(/already an account/);
  });

  test('switching to Sign in keeps the typed email', async () => {
    await renderSignIn();
    await fillSignUpForm();

    await pressControl('radio', 'Sign in');

    expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
  });

  test("switching to Sign in clears Sign up's errors", async () => {
    await renderSignIn();
    await fillSignUpForm('short');
    await pressButton('Create account');

    await pressControl('radio', 'Sign in');

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });
});
