import { ApiUser } from '../support/api-user';
import { captureScreen } from '../support/capture-screen';
import { expect, openApp, test } from '../support/fixtures';
import { getButton, getEntry, getField } from '../support/locators';
import { LONG_NAME } from '../support/long-name';
import { failRequests, stallRequests } from '../support/network';

const ENTRIES_PATH = '/shopping-entries';

test.describe('demo household', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page, await ApiUser.signInToDemo(), '/shopping');
    await expect(page.getByText('Ran out')).toBeVisible();
    await expect(getEntry(page, 'Tomatoes')).toBeVisible();
  });

  test('shopping list', async ({ page }) => {
    await captureScreen(page, 'shopping');
    await getField(page, 'Add to the list').fill('2 kg');
    await getButton(page, 'Add').click();
    await captureScreen(page, 'shopping-invalid');
    await getField(page, 'Add to the list').fill('2 kg ri');
    await captureScreen(page, 'shopping-typing');
    await getButton(page, 'Edit Tomatoes').click();
    await captureScreen(page, 'shopping-edit');
  });

  test('move bought', async ({ page }) => {
    await getButton(page, 'Move bought to inventory').click();
    await captureScreen(page, 'shopping-move');
    await getButton(page, 'Add the rest at once').click();
    await captureScreen(page, 'shopping-move-rest');
  });
});

test('empty list', async ({ page, owner }) => {
  await openApp(page, owner, '/move-bought');
  await expect(page.getByText('Nothing left to put away')).toBeVisible();
  await captureScreen(page, 'shopping-move-empty');
  await getButton(page, 'Back to Shopping').click();
  await expect(page.getByText('Nothing to buy')).toBeVisible();
  await captureScreen(page, 'shopping-empty');
});

test('long name', async ({ page, owner }) => {
  await owner.addItem({ name: LONG_NAME, daysLeft: 12 });
  await owner.addEntries([
    { name: LONG_NAME, quantity: 'two of the big packs' },
    { name: 'Toilet roll', quantity: '9' },
  ]);
  await openApp(page, owner, '/shopping');
  await expect(page.getByText('Already at home')).toBeVisible();
  await captureScreen(page, 'shopping-long-name');
});

test('offline', async ({ page, context, owner }) => {
  await owner.addEntries([{ name: 'Lemons', quantity: '3' }]);
  await openApp(page, owner, '/shopping');
  await expect(getEntry(page, 'Lemons')).toBeVisible();
  await context.setOffline(true);
  await getEntry(page, 'Lemons').click();
  await expect(page.getByText('1 change will sync')).toBeVisible();
  await captureScreen(page, 'shopping-offline');
});

test('first load', async ({ page, owner }) => {
  await stallRequests(page, ENTRIES_PATH);
  await openApp(page, owner, '/shopping');
  await expect(getField(page, 'Add to the list')).toBeVisible();
  await captureScreen(page, 'shopping-loading');
});

test('failed load', async ({ page, owner }) => {
  await failRequests(page, ENTRIES_PATH);
  await openApp(page, owner, '/shopping');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'shopping-error');
});
