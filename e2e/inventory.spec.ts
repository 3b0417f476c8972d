import type { Locator, Page } from '@playwright/test';
import { expect, openApp, test } from './support/fixtures';
import { expectUrgency, swipeCardOpen } from './support/item-cards';
import { getButton, getField, getItemCard, getTab } from './support/locators';

function getCards(page: Page): Locator {
  return page.getByRole('button', { name: /, (fridge|freezer|pantry), / });
}

async function pickExpiryDate(page: Page, isoDate: string): Promise<void> {
  await getButton(page, /^Expires/).click();
  await getField(page, 'Date').fill(isoDate);
  await getButton(page, 'Done').click();
}

async function addMilk(page: Page, expiryDate: string): Promise<void> {
  await getButton(page, /^Manual/).click();
  await getField(page, 'Name').fill('Milk');
  await pickExpiryDate(page, expiryDate);
  await getButton(page, 'Save').click();
}

test.describe('milk that expires in two days', () => {
  test.use({ timezoneId: 'Europe/London' });
  test.beforeEach(async ({ page, owner }) => {
    await page.clock.setSystemTime('2027-01-10T12:00:00Z');
    await openApp(page, owner);
    await addMilk(page, '2027-01-12');
  });

  test('has an orange card', async ({ page }) => {
    await expectUrgency(getItemCard(page, 'Milk'), 'orange');
  });

  test('is listed in Expiring Soon', async ({ page }) => {
    await getTab(page, 'Expiring Soon').click();

    await expect(page.getByText('1 item to use first')).toBeVisible();
    await expect(getItemCard(page, 'Milk')).toContainText('Dairy');
  });
});

for (const [timezoneId, now] of [
  ['America/Los_Angeles', '2027-01-10T23:30:00-08:00'],
  ['Pacific/Auckland', '2027-01-10T00:30:00+13:00'],
] as const) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('a date picked near midnight is unchanged by a second save', async ({ page, owner }) => {
      await page.clock.setSystemTime(now);
      await openApp(page, owner);
      await addMilk(page, '2027-01-12');
      await getItemCard(page, 'Milk').click();
      await getButton(page, 'Edit').click();
      await getButton(page, /^Expires/).click();
      await getButton(page, 'Done').click();

      await getButton(page, 'Save').click();

      await expect(getItemCard(page, 'Milk')).toContainText('2 days');
      await expect.poll(() => owner.listItems()).toMatchObject([{ expiry_date: '2027-01-12' }]);
    });
  });
}

test.describe('the Produce filter, sorted by category', () => {
  test.beforeEach(async ({ page, owner }) => {
    await owner.addItem({ name: 'Apples', categoryName: 'Produce', daysLeft: 9 });
    await owner.addItem({ name: 'Spinach', categoryName: 'Produce', daysLeft: 4 });
    await owner.addItem({ name: 'Milk', categoryName: 'Dairy', daysLeft: 5 });
    await owner.addItem({ name: 'Bacon', categoryName: 'Meat', daysLeft: 6 });
    await openApp(page, owner);
    await page.getByRole('checkbox', { name: 'Produce' }).click();
    await getButton(page, /Sort by category/).click();
  });

  test('shows only Produce items', async ({ page }) => {
    await expect(getCards(page)).toHaveText([/Produce/, /Produce/]);
  });

  test('is ordered by date after switching back to expiry', async ({ page }) => {
    await getButton(page, /Sort by expiry/).click();

    const spinachBox = await getItemCard(page, 'Spinach').boundingBox();
    const applesBox = await getItemCard(page, 'Apples').boundingBox();
    expect(spinachBox?.y).toBeLessThan(applesBox?.y ?? 0);
  });
});

test('an item that expired yesterday has a red card labelled "Expired"', async ({
  page,
  owner,
}) => {
  await owner.addItem({ name: 'Milk', daysLeft: -1 });

  await openApp(page, owner);

  await expect(getItemCard(page, 'Milk')).toContainText('Expired');
  await expectUrgency(getItemCard(page, 'Milk'), 'red');
});

test('swiping a card offers "Thrown away"', async ({ page, owner }) => {
  await owner.addItem({ name: 'Milk', daysLeft: 5 });
  await openApp(page, owner);
  await swipeCardOpen(getItemCard(page, 'Milk'));

  await getButton(page, 'Thrown away').click();

  await expect
    .poll(() => owner.request('GET', '/items/history'))
    .toMatchObject([{ name: 'Milk', status: 'discarded' }]);
});

test('every field of the form reaches the server', async ({ page, owner }) => {
  await openApp(page, owner, '/add/manual');
  await getField(page, 'Name').fill('Crème fraîche');
  await getField(page, 'Quantity').fill('1,5');
  await getButton(page, 'Unit: pcs').click();
  await page.getByRole('radio', { name: 'Litres (L)', exact: true }).click();
  await page.getByRole('switch', { name: 'Opened' }).click();
  await getField(page, 'Note').fill('Top shelf\nFor Sunday');
  await getField(page, 'Brand').fill('Meadow');
  await getField(page, 'Price (GBP)').fill('2.49');

  await getButton(page, 'Save').click();

  await expect
    .poll(() => owner.listItems())
    .toMatchObject([
      {
        name: 'Crème fraîche',
        quantity: 1.5,
        unit: 'l',
        opened: true,
        note: 'Top shelf\nFor Sunday',
        brand: 'Meadow',
        price: 2.49,
      },
    ]);
});
