import type { Locator, Page } from '@playwright/test';
import { ApiUser } from '../support/api-user';
import { captureScreen } from '../support/capture-screen';
import { expect, openApp, test } from '../support/fixtures';
import { getButton } from '../support/locators';
import { LONG_NAME } from '../support/long-name';
import { abortRequests, failRequests, stallRequests } from '../support/network';

const SEARCH_PATH = '/recipes?*';

function getCookedButton(page: Page): Locator {
  return getButton(page, 'I cooked this').first();
}

async function openDemoRecipes(page: Page): Promise<void> {
  await openApp(page, await ApiUser.signInToDemo(), '/recipes');
}

test('recipes', async ({ page }) => {
  await openDemoRecipes(page);
  await expect(getCookedButton(page)).toBeVisible();
  await captureScreen(page, 'recipes');
  await getCookedButton(page).click();
  await captureScreen(page, 'recipes-cooked');
});

test('recipes for an item with a long name', async ({ page, owner }) => {
  const { id } = await owner.addItem({ name: LONG_NAME, daysLeft: 1 });
  await openApp(page, owner, `/recipes?itemId=${id}`);
  await getButton(page, /missing to shopping list/)
    .first()
    .click();
  await captureScreen(page, 'recipes-long-name');
  await page.getByRole('checkbox', { name: 'Cheese' }).click();
  await captureScreen(page, 'recipes-no-selection');
});

test('recipes without food', async ({ page, owner }) => {
  await openApp(page, owner, '/recipes');
  await expect(page.getByText('Nothing to cook with yet')).toBeVisible();
  await captureScreen(page, 'recipes-empty');
  await owner.addItem({ name: 'Okra', daysLeft: 2 });
  await expect(page.getByText('No recipes found')).toBeVisible();
  await captureScreen(page, 'recipes-no-matches');
});

test('recipes while loading', async ({ page }) => {
  await stallRequests(page, SEARCH_PATH);
  await openDemoRecipes(page);
  await expect(page.getByRole('checkbox', { name: 'Salmon' })).toBeVisible();
  await captureScreen(page, 'recipes-loading');
});

test('recipes past the rate limit', async ({ page }) => {
  await failRequests(page, SEARCH_PATH, 429, 'rate_limited');
  await openDemoRecipes(page);
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'recipes-error');
});

test('recipes offline', async ({ page }) => {
  await openDemoRecipes(page);
  await expect(getCookedButton(page)).toBeVisible();
  // Only the API is cut off: the preview fetches the mascot, which a phone has in its bundle.
  await abortRequests(page, '/**');
  await page.getByRole('checkbox', { name: 'Salmon' }).click();
  await expect(page.getByText('Recipes need a connection')).toBeVisible();
  await captureScreen(page, 'recipes-offline');
});
