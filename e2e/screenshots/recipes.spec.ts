import type { Locator, Page } from '@playwright/test';
import { API_URL } from '../support/addresses';
import { ApiUser } from '../support/api-user';
import { captureScreen } from '../support/capture-screen';
import { expect, getButton, openApp, test } from '../support/fixtures';

const SEARCH_URL = `${API_URL}/recipes?*`;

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
  const name = 'Extra mature farmhouse cheddar with caramelised onion relish';
  const { id } = await owner.addItem({ name, daysLeft: 1 });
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
  await owner.addItem({ name: 'Kombucha', daysLeft: 2 });
  await expect(page.getByText('No recipes found')).toBeVisible();
  await captureScreen(page, 'recipes-no-matches');
});

test('recipes while loading', async ({ page }) => {
  await page.route(SEARCH_URL, () => undefined);
  await openDemoRecipes(page);
  await expect(page.getByRole('checkbox', { name: 'Salmon' })).toBeVisible();
  await captureScreen(page, 'recipes-loading');
});

test('recipes past the rate limit', async ({ page }) => {
  const json = { error: { code: 'rate_limited', message: 'rate limit exceeded' } };
  await page.route(SEARCH_URL, (route) => route.fulfill({ status: 429, json }));
  await openDemoRecipes(page);
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'recipes-error');
});

test('recipes offline', async ({ page }) => {
  await openDemoRecipes(page);
  await expect(getCookedButton(page)).toBeVisible();
  // Only the API is cut off: the preview fetches the mascot, which a phone has in its bundle.
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.getByRole('checkbox', { name: 'Salmon' }).click();
  await expect(page.getByText('Recipes need a connection')).toBeVisible();
  await captureScreen(page, 'recipes-offline');
});
