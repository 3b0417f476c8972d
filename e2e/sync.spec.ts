import type { Page } from '@playwright/test';
import { expect, openApp, test } from './support/fixtures';
import { getButton, getField, getItemCard } from './support/locators';

async function addItem(page: Page, name: string): Promise<void> {
  await getButton(page, 'Add item').click();
  await getField(page, 'Name').fill(name);
  await getButton(page, 'Save').click();
}

async function consumeTwoApples(page: Page): Promise<void> {
  await getItemCard(page, 'Apples').click();
  await getButton(page, 'Use some').click();
  await getButton(page, 'More').click();
  await page.getByTestId('sheet').getByRole('button', { name: 'Used' }).click();
}

test.beforeEach(async ({ page, secondPage, owner }) => {
  await owner.addItem({ name: 'Apples', categoryName: 'Produce', quantity: 6, daysLeft: 9 });
  await openApp(page, owner);
  await openApp(secondPage, await owner.inviteMember());
  await expect(getItemCard(page, 'Apples')).toBeVisible();
  await expect(getItemCard(secondPage, 'Apples')).toBeVisible();
});

test("a new item appears on the other member's phone without a refresh", async ({
  page,
  secondPage,
}) => {
  await addItem(page, 'Eggs');

  await expect(getItemCard(secondPage, 'Eggs')).toBeVisible();
});

test('adding an item offline shows the Offline banner', async ({ page }) => {
  await page.context().setOffline(true);

  await addItem(page, 'Eggs');

  await expect(page.getByRole('alert').filter({ hasText: 'Offline' })).toContainText('1 change');
});

test('an item added offline reaches the other member on reconnect', async ({
  page,
  secondPage,
}) => {
  await page.context().setOffline(true);
  await addItem(page, 'Eggs');

  await page.context().setOffline(false);

  await expect(getItemCard(secondPage, 'Eggs')).toBeVisible();
});

test('two members who each use 2 of 6 offline leave 2', async ({ page, secondPage }) => {
  for (const memberPage of [page, secondPage]) {
    await memberPage.context().setOffline(true);
    await consumeTwoApples(memberPage);
    await getButton(memberPage, 'Back').click();
  }

  await page.context().setOffline(false);
  await secondPage.context().setOffline(false);

  await expect(getItemCard(page, 'Apples')).toContainText('2 pcs');
  await expect(getItemCard(secondPage, 'Apples')).toContainText('2 pcs');
});

test("undoing a freeze restores the item on the other member's phone", async ({
  page,
  secondPage,
}) => {
  await getItemCard(page, 'Apples').click();
  await getButton(page, 'Freeze it').click();
  await getButton(page, 'Move to the freezer').click();
  await expect(getItemCard(secondPage, 'Apples')).toHaveAccessibleName(/freezer/);

  await getButton(page, 'Undo').click();

  await expect(getItemCard(secondPage, 'Apples')).toHaveAccessibleName(
    'Apples, 6 pieces, fridge, 9 days left',
  );
});
