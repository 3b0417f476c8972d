import type { Page } from '@playwright/test';
import type { PermissionStatus } from '../../apps/mobile/src/adapters/permission-status';
import { ApiUser } from '../support/api-user';
import { captureScreen } from '../support/capture-screen';
import { expect, openApp, test } from '../support/fixtures';
import { getButton, getField } from '../support/locators';
import { LONG_NAME } from '../support/long-name';

const LONG_CATEGORY_NAME = 'Sauces, pickles, chutneys and condiments';

async function setNotificationPermission(page: Page, permission: PermissionStatus): Promise<void> {
  await page.addInitScript(
    (value) => localStorage.setItem('crisper.permission.notifications', value),
    permission,
  );
}

test('reminders of the owner', async ({ page }) => {
  await openApp(page, await ApiUser.signInToDemo(), '/reminders');
  await expect(page.getByText("Today's digest")).toBeVisible();
  await captureScreen(page, 'reminders');
  await getButton(page, /^Edit Dairy/).click();
  await captureScreen(page, 'category-edit');
  await getButton(page, 'Delete').click();
  await captureScreen(page, 'category-delete');
});

test('reminders of a member', async ({ page }) => {
  await openApp(page, await ApiUser.signInToDemo('sam@example.com'), '/reminders');
  await expect(page.getByText("Today's digest")).toBeVisible();
  await page.getByText('Days of warning').evaluate((element) => element.scrollIntoView());
  await captureScreen(page, 'reminders-member');
});

test('reminders with long names', async ({ page, owner }) => {
  await owner.request('POST', '/categories', { name: LONG_CATEGORY_NAME, reminder_days: 30 });
  await owner.addItem({ name: LONG_NAME, daysLeft: 1 });
  await openApp(page, owner, '/reminders');
  await expect(page.getByText("Today's digest")).toBeVisible();
  await captureScreen(page, 'reminders-long-names');
  await getButton(page, 'Add a category').evaluate((element) => element.scrollIntoView());
  await captureScreen(page, 'reminders-categories');
});

test('reminders while offline', async ({ page, owner }) => {
  await openApp(page, owner, '/reminders');
  await expect(page.getByText("Nothing for today's digest")).toBeVisible();
  await captureScreen(page, 'reminders-empty');
  await page.context().setOffline(true);
  await page.getByRole('switch', { name: 'Daily digest' }).click();
  await expect(page.getByText(/^Not saved/)).toBeVisible();
  await captureScreen(page, 'reminders-offline');
});

for (const permission of ['denied', 'undetermined'] as const) {
  test(`reminders with the permission ${permission}`, async ({ page }) => {
    await setNotificationPermission(page, permission);
    await openApp(page, await ApiUser.signInToDemo(), '/reminders');
    await expect(page.getByText("Today's digest")).toBeVisible();
    await captureScreen(page, `reminders-${permission}`);
  });
}

test('new category', async ({ page, owner }) => {
  await openApp(page, owner, '/categories/new');
  await expect(getField(page, 'Name')).toBeVisible();
  await captureScreen(page, 'category-new');
  await getField(page, 'Days of warning').fill('45');
  await getButton(page, 'Save').click();
  await captureScreen(page, 'category-errors');
});

test('notification prompt', async ({ page, owner }) => {
  await setNotificationPermission(page, 'undetermined');
  await openApp(page, owner, '/add/manual');
  await getField(page, 'Name').fill('Milk');
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Not now')).toBeVisible();
  await captureScreen(page, 'notification-prompt');
});
