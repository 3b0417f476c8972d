import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import type { Household } from '../apps/mobile/src/services/api/types';
import { ApiUser, PASSWORD } from './support/api-user';
import { openEmailLink } from './support/email-links';
import { expect, openApp, test } from './support/fixtures';
import { getButton, getField, getTab } from './support/locators';
import { signIn } from './support/sign-in';

async function fillSignUpForm(page: Page): Promise<string> {
  const email = `${randomUUID()}@example.com`;
  await page.goto('/');
  await page.getByRole('radio', { name: 'Sign up' }).click();
  await getField(page, 'Your name').fill('Alex');
  await getField(page, 'Email').fill(email);
  return email;
}

test.describe('a new household', () => {
  test.beforeEach(async ({ page }) => {
    await fillSignUpForm(page);
    await getField(page, 'Password').fill(PASSWORD);
    await getButton(page, 'Create account').click();
    await getField(page, 'Household name').fill('Flat 3');
    await getButton(page, 'Create household').click();
  });

  test('starts with an empty Inventory', async ({ page }) => {
    await expect(page.getByText('Nothing tracked yet')).toBeVisible();
  });

  test('lists ten categories on Reminders', async ({ page }) => {
    await getTab(page, 'Household').click();

    await getButton(page, /^Reminders/).click();

    await expect(getButton(page, /^More days for /)).toHaveCount(10);
  });
});

test.describe("deleting a sole member's account", () => {
  async function deleteAccount(page: Page, user: ApiUser): Promise<void> {
    await openApp(page, user, '/household');
    await getButton(page, 'Account').click();
    await getButton(page, 'Delete my account and data').click();
    await getField(page, 'Type DELETE to confirm').fill('DELETE');
    await getButton(page, 'Delete my account and data').click();
    await expect(getButton(page, 'Sign in')).toBeVisible();
  }

  test('makes signing in fail', async ({ page, owner }) => {
    await deleteAccount(page, owner);

    await signIn(page, owner.email, PASSWORD);

    await expect(page.getByText("That email and password don't match.")).toBeVisible();
  });

  test('deletes the household', async ({ page, owner }) => {
    const { invite_code } = await owner.request<Household>('GET', '/household');
    const invitee = await ApiUser.signUp('Sam');

    await deleteAccount(page, owner);

    await expect(invitee.request('POST', '/household/join', { invite_code })).rejects.toThrow(
      'invite_code_not_found',
    );
  });
});

test('signing out revokes the session', async ({ page, owner }) => {
  await openApp(page, owner, '/account');
  await getButton(page, 'Sign out').click();

  await page.getByTestId('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(async () => {
    await expect(owner.listItems()).rejects.toThrow('unauthenticated');
  }).toPass();
});

test('a link requested on Sign up creates the account', async ({ page }) => {
  const email = await fillSignUpForm(page);
  await getButton(page, 'Email me a link instead').click();
  await expect(page.getByText('Check your email')).toBeVisible();

  await openEmailLink(page, email);

  await expect(page.getByRole('heading', { name: 'Hello, Alex' })).toBeVisible();
});

test('a forgotten password is replaced through a link', async ({ page, secondPage, owner }) => {
  await page.goto('/');
  await getField(page, 'Email').fill(owner.email);
  await getButton(page, 'Forgot it?').click();
  await expect(page.getByText('Check your email')).toBeVisible();
  await openEmailLink(page, owner.email);
  await getField(page, 'New password').fill('a fresh password');
  await getButton(page, 'Save password').click();
  await expect(page.getByText('Nothing tracked yet')).toBeVisible();

  await secondPage.goto('/');
  await signIn(secondPage, owner.email, 'a fresh password');

  await expect(secondPage.getByText('Nothing tracked yet')).toBeVisible();
});

test('a reset link works on a phone whose session it revokes', async ({ page, owner }) => {
  await openApp(page, owner, '/account/password');
  await getButton(page, 'Forgot it?').click();
  await expect(page.getByText('Check your email')).toBeVisible();
  await openEmailLink(page, owner.email);

  await getButton(page, 'Use this link').click();

  await expect(page.getByText('Choose a new password')).toBeVisible();
});
