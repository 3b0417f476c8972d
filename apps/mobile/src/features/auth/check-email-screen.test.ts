import { screen } from '@testing-library/react-native';
import { buildErrorResponse } from '../../../testing/fake-transport';
import { fillField, pressButton, pressControl, renderApp } from '../../../testing/render-app';

const EMAIL = 'alex@example.com';

async function renderFormWithEmail() {
  const app = await renderApp({ isSignedIn: false });
  app.server.setRoute('POST /auth/email-link', () => ({}));
  await fillField('Email', EMAIL);
  return app;
}

test.each([
  ['Email me a link instead', false],
  ['Forgot it?', true],
])('"%s" sends reset_password=%s without a password', async (buttonLabel, isReset) => {
  const { server } = await renderFormWithEmail();

  await pressButton(buttonLabel);

  expect(server.getRequests('POST /auth/email-link')[0]?.body).toEqual({
    email: EMAIL,
    reset_password: isReset,
  });
});

test('a sign-up link request includes the new profile', async () => {
  const { server } = await renderFormWithEmail();
  await pressControl('radio', 'Sign up');
  await fillField('Your name', 'Alex');

  await pressButton('Email me a link instead');

  expect(server.getRequests('POST /auth/email-link')[0]?.body).toEqual({
    display_name: 'Alex',
    email: EMAIL,
    timezone: 'Europe/London',
  });
});

test('the confirmation names the address', async () => {
  await renderFormWithEmail();

  await pressButton('Email me a link instead');

  expect(screen.getByText(/written to alex@example.com/)).toBeOnTheScreen();
});

test('"Send it again" repeats the request', async () => {
  const { server } = await renderFormWithEmail();
  await pressButton('Forgot it?');

  await pressButton('Send it again');

  expect(server.getRequests('POST /auth/email-link')[1]?.body).toEqual({
    email: EMAIL,
    reset_password: true,
  });
});

test('Back returns to the filled form', async () => {
  await renderFormWithEmail();
  await pressButton('Email me a link instead');

  await pressButton('Back');

  expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
});

test('a mail failure is shown on the form', async () => {
  const { server } = await renderFormWithEmail();
  server.setRoute('POST /auth/email-link', () => buildErrorResponse(503, 'mail_unavailable'));

  await pressButton('Email me a link instead');

  expect(screen.getByText(/couldn't send the email/)).toBeOnTheScreen();
});
