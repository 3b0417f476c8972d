import { randomUUID } from 'node:crypto';
import { ApiUser, PASSWORD, requestApi } from '../support/api-user';
import { captureScreen } from '../support/capture-screen';
import { openEmailLink } from '../support/email-links';
import { expect, openApp, test } from '../support/fixtures';
import { getButton, getField } from '../support/locators';
import { abortRequests, stallRequests } from '../support/network';
import { signIn } from '../support/sign-in';

const VERIFY_PATH = '/auth/email-link/verify';
const UNKNOWN_LINK_PATH = '/email-link?token=unknown';

test('sign in', async ({ page, context, owner }) => {
  await page.goto('/');
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await captureScreen(page, 'sign-in');
  await signIn(page, owner.email, 'not the password');
  await expect(page.getByText("don't match")).toBeVisible();
  await captureScreen(page, 'sign-in-refused');
  await context.setOffline(true);
  await signIn(page, owner.email, PASSWORD);
  await expect(page.getByText("couldn't reach Crisper")).toBeVisible();
  await captureScreen(page, 'sign-in-offline');
});

test('sign up', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('radio', { name: 'Sign up' }).click();
  await captureScreen(page, 'sign-up');
  await getButton(page, 'Create account').click();
  await captureScreen(page, 'sign-up-invalid');
});

test('forgotten password', async ({ page, owner }) => {
  await owner.inviteMember();
  await page.goto('/');
  await getField(page, 'Email').fill(owner.email);
  await getButton(page, 'Forgot it?').click();
  await expect(page.getByText('Check your email')).toBeVisible();
  await captureScreen(page, 'email-link-sent');
  await openEmailLink(page, owner.email);
  await expect(page.getByText('Flat 3')).toBeVisible();
  await captureScreen(page, 'new-password');
});

test('pending link', async ({ page }) => {
  await stallRequests(page, VERIFY_PATH);
  await page.goto(UNKNOWN_LINK_PATH);
  await expect(page.getByText('Signing you in')).toBeVisible();
  await captureScreen(page, 'email-link-loading');
});

test('link without a connection', async ({ page }) => {
  await abortRequests(page, VERIFY_PATH);
  await page.goto(UNKNOWN_LINK_PATH);
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'email-link-offline');
});

test('expired link while signed in', async ({ page, owner }) => {
  await openApp(page, owner, UNKNOWN_LINK_PATH);
  await expect(page.getByText(owner.email)).toBeVisible();
  await captureScreen(page, 'email-link-signed-in');
  await getButton(page, 'Use this link').click();
  await expect(page.getByText('This link has gone off')).toBeVisible();
  await captureScreen(page, 'email-link-expired');
});

test('account', async ({ page }) => {
  await openApp(page, await ApiUser.signInToDemo(), '/account');
  await expect(page.getByText('alex@example.com')).toBeVisible();
  await captureScreen(page, 'account');
  await getButton(page, 'Change name').click();
  await captureScreen(page, 'account-name');
  await getButton(page, 'Close').click();
  await getButton(page, 'Sign out').click();
  await captureScreen(page, 'account-sign-out');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Change password').click();
  await captureScreen(page, 'account-password');
  await getButton(page, 'Back').click();
  await getButton(page, 'Delete my account and data').click();
  await expect(page.getByText('becomes the owner')).toBeVisible();
  await captureScreen(page, 'account-delete');
});

test('account with a long name', async ({ page }) => {
  const email = `${randomUUID()}@a-long-domain.example.com`;
  const display_name = 'Maximiliana Featherstonehaugh-Pennington';
  await requestApi('POST', '/auth/email-link', { email, display_name, timezone: 'UTC' });
  await openEmailLink(page, email);
  await expect(page.getByText('Set up your household')).toBeVisible();
  await captureScreen(page, 'household-setup-long-name');
  await getButton(page, 'Account').click();
  await captureScreen(page, 'account-long-name');
});

test('sole member deletion', async ({ page, owner }) => {
  await openApp(page, owner, '/account/delete');
  await expect(page.getByText('Flat 3 is deleted too')).toBeVisible();
  await getButton(page, 'Delete my account and data').click();
  await captureScreen(page, 'account-delete-invalid');
});

test('about', async ({ page, owner }) => {
  await openApp(page, owner, '/about');
  await expect(page.getByText('Crisper 1.0.0')).toBeVisible();
  await captureScreen(page, 'about');
  await page.getByRole('link', { name: /^Pretendard/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'about-credits');
});
