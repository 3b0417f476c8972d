import { ApiUser } from '../support/api-user';
import { captureScreen } from '../support/capture-screen';
import { expect, openApp, test } from '../support/fixtures';
import { swipeCardOpen } from '../support/item-cards';
import { getButton, getField, getItemCard, getTab } from '../support/locators';
import { LONG_NAME } from '../support/long-name';
import { failRequests, stallRequests } from '../support/network';

test.describe('demo household', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page, await ApiUser.signInToDemo());
    await expect(getItemCard(page, 'Baby spinach')).toBeVisible();
  });

  test('inventory', async ({ page }) => {
    await captureScreen(page, 'inventory');
    await getButton(page, /Sort by category/).click();
    await captureScreen(page, 'inventory-by-category');
    await getButton(page, 'Search').click();
    await getField(page, 'Search your food').fill('marmite');
    await captureScreen(page, 'inventory-no-matches');
  });

  test('selection', async ({ page }) => {
    await getItemCard(page, 'Baby spinach').click({ delay: 1000 });
    await expect(page.getByText('1 selected')).toBeVisible();
    await captureScreen(page, 'inventory-selection');
  });

  test('expiring soon', async ({ page }) => {
    await getTab(page, 'Expiring Soon').click();
    await captureScreen(page, 'expiring');
    await swipeCardOpen(getItemCard(page, 'Baby spinach'));
    await captureScreen(page, 'expiring-swiped');
  });

  test('item detail', async ({ page }) => {
    await getItemCard(page, 'Salmon fillets').click();
    await captureScreen(page, 'item-detail');
    await getButton(page, 'Use some').click();
    await captureScreen(page, 'item-use-some');
    await getButton(page, 'Close').click();
    await getButton(page, 'Freeze it').click();
    await captureScreen(page, 'item-freeze');
  });

  test('edit item', async ({ page }) => {
    await getItemCard(page, 'Baby spinach').click();
    await getButton(page, 'Edit').click();
    await captureScreen(page, 'item-edit');
    await getButton(page, 'Delete').click();
    await captureScreen(page, 'item-delete');
  });

  test('add item', async ({ page }) => {
    await getButton(page, 'Add item').click();
    await getButton(page, 'Save').click();
    await captureScreen(page, 'item-add-invalid');
    await getField(page, 'Name').fill('Strawberries');
    await captureScreen(page, 'item-add');
    await getButton(page, /^Category/).click();
    await captureScreen(page, 'item-add-category');
  });
});

test('empty household', async ({ page, owner }) => {
  await openApp(page, owner);
  await expect(page.getByText('Nothing tracked yet')).toBeVisible();
  await captureScreen(page, 'inventory-empty');
  await getTab(page, 'Expiring Soon').click();
  await captureScreen(page, 'expiring-empty');
});

test('long name', async ({ page, owner }) => {
  await owner.addItem({
    name: LONG_NAME,
    daysLeft: 2,
    brand: 'Meadow',
    note: LONG_NAME,
    price: 4.5,
  });
  await openApp(page, owner);
  await expect(getItemCard(page, LONG_NAME)).toBeVisible();
  await captureScreen(page, 'inventory-long-name');
  await getItemCard(page, LONG_NAME).click();
  await captureScreen(page, 'item-detail-long-name');
});

test('offline', async ({ page, context, owner }) => {
  await owner.addItem({ name: 'Whole milk', daysLeft: 2 });
  await owner.addItem({ name: 'Eggs', daysLeft: 9 });
  await openApp(page, owner);
  await getItemCard(page, 'Eggs').click();
  await context.setOffline(true);
  await getButton(page, 'Used').click();
  await expect(page.getByText('1 change will sync')).toBeVisible();
  await captureScreen(page, 'inventory-offline');
});

test('first load', async ({ page, owner }) => {
  await stallRequests(page, '/items');
  await openApp(page, owner);
  await expect(page.getByText('Flat 3')).toBeVisible();
  await captureScreen(page, 'inventory-loading');
});

test('failed load', async ({ page, owner }) => {
  await failRequests(page, '/items');
  await openApp(page, owner);
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'inventory-error');
});

test('missing item', async ({ page, owner }) => {
  await openApp(page, owner, '/items/missing');
  await expect(page.getByText('This item has gone')).toBeVisible();
  await captureScreen(page, 'item-missing');
});

test('unknown route', async ({ page, owner }) => {
  await openApp(page, owner, '/unknown');
  await expect(getButton(page, 'Back to Crisper')).toBeVisible();
  await captureScreen(page, 'not-found');
});
