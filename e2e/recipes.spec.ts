import { expect, openApp, test } from './support/fixtures';
import { getButton, getItemCard, getTab } from './support/locators';

test.beforeEach(async ({ owner }) => {
  await owner.addItem({ name: 'Salmon fillets', categoryName: 'Fish', daysLeft: 0, price: 4.5 });
  await owner.addItem({ name: 'Acme Whole Milk 2L', daysLeft: 2 });
});

test('cooking a recipe for an expiring item shows up in Insights', async ({
  page,
  context,
  owner,
}) => {
  await openApp(page, owner, '/insights');
  await expect(page.getByText('Nothing in the last 4 weeks')).toBeVisible();
  await getButton(page, 'Back').click();

  await getTab(page, 'Expiring Soon').click();
  await getButton(page, 'Find recipes').click();
  const recipePagePromise = context.waitForEvent('page');
  await page.getByRole('link', { name: /^Creamy salmon chowder/ }).click();
  const recipePage = await recipePagePromise;
  await expect(recipePage.getByRole('heading', { name: 'Creamy salmon chowder' })).toBeVisible();
  await recipePage.close();

  await getButton(page, 'I cooked this').first().click();
  await getButton(page, 'Mark 1 as used').click();
  await expect(page.getByText('Salmon fillets used').first()).toBeAttached();

  await getTab(page, 'Household').click();
  await getButton(page, /^Insights/).click();
  await expect(page.getByText('100%', { exact: true })).toBeVisible();
  await expect(page.getByText('£4.50').first()).toBeVisible();
});

test("an item's Recipes shortcut replaces an earlier choice of foods", async ({ page, owner }) => {
  await openApp(page, owner, '/recipes');
  await page.getByRole('checkbox', { name: 'Milk' }).click();
  await getTab(page, 'Inventory').click();
  await getItemCard(page, 'Acme Whole Milk 2L').click();

  await getButton(page, 'Recipes').click();

  await expect(page.getByRole('checkbox', { checked: true })).toHaveText(['Milk']);
});

test('Find recipes returns to the most urgent foods', async ({ page, owner }) => {
  await openApp(page, owner, '/recipes');
  await page.getByRole('checkbox', { name: 'Salmon' }).click();
  await getTab(page, 'Expiring Soon').click();

  await getButton(page, 'Find recipes').click();

  await expect(page.getByRole('checkbox', { checked: true })).toHaveText(['Salmon', 'Milk']);
});

test('missing ingredients reach the shared shopping list', async ({ page, owner }) => {
  await openApp(page, owner, '/recipes');

  await getButton(page, /missing to shopping list/)
    .first()
    .click();

  await expect
    .poll(() => owner.listEntries())
    .toContainEqual(expect.objectContaining({ name: 'Potatoes' }));
});
