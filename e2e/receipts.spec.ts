import { expect, openApp, test } from './support/fixtures';
import { getButton, getField, getItemCard } from './support/locators';

test.beforeEach(async ({ page, owner }) => {
  await openApp(page, owner);
  await getButton(page, /^Receipt/).click();
});

test('a photographed receipt becomes items', async ({ page, owner }) => {
  await getButton(page, 'Take a photo').click();

  await getButton(page, 'Add selected (7)').click();

  await expect.poll(() => owner.listItems()).toHaveLength(7);
  expect(await owner.listItems()).toContainEqual(
    expect.objectContaining({ name: 'Chickpeas', quantity: 2, price: 1.3, added_via: 'receipt' }),
  );
});

test('a corrected row is saved with its new name', async ({ page }) => {
  await getButton(page, 'Take a photo').click();
  await getButton(page, /^Edit Cheddar/).click();
  await getField(page, 'Name').fill('Red Leicester');
  await getButton(page, 'Done').click();

  await getButton(page, 'Add selected (7)').click();

  await expect(getItemCard(page, 'Red Leicester')).toBeVisible();
});

test('another member can view the receipt of an item', async ({ page, secondPage, owner }) => {
  await getButton(page, 'Take a photo').click();
  await getButton(page, 'Add selected (7)').click();
  await openApp(secondPage, await owner.inviteMember());
  await getItemCard(secondPage, 'Chicken breast').click();

  await getButton(secondPage, 'View receipt').click();

  await expect(getButton(secondPage, 'Zoom in')).toBeVisible();
});

test('a receipt read offline syncs after reconnecting', async ({ page, context, owner }) => {
  await context.setOffline(true);
  await getButton(page, 'Choose from library').click();
  await getButton(page, 'Add selected (7)').click();
  await expect(getItemCard(page, 'Chicken breast')).toBeVisible();

  await context.setOffline(false);

  await expect.poll(() => owner.listItems()).toHaveLength(7);
});
