import { expect, openApp, test } from './support/fixtures';
import { getButton, getField } from './support/locators';

test('scanning a known barcode prefills Add Item with the product', async ({ page, owner }) => {
  await openApp(page, owner, '/add/scan');

  await getButton(page, 'Sample: Milk').click();

  await expect(getField(page, 'Name')).toHaveValue('Whole Milk');
  await expect(getField(page, 'Brand')).toHaveValue('Acme');
});

test('opening Scan with the camera denied shows the explanation screen', async ({
  page,
  owner,
}) => {
  await page.addInitScript(() => localStorage.setItem('crisper.permission.camera', 'denied'));

  await openApp(page, owner, '/add/scan');

  await expect(page.getByRole('heading', { name: 'Crisper needs your camera' })).toBeVisible();
  await expect(getButton(page, 'Settings')).toBeVisible();
  await expect(getButton(page, 'Add manually')).toBeVisible();
});

test('an in-store code with another price suggests the name given before', async ({
  page,
  owner,
}) => {
  await openApp(page, owner, '/add/scan');
  await getButton(page, 'Sample: In-store').click();
  await getField(page, 'Name').fill('Mince');
  await getButton(page, 'Save, add more').click();
  await expect.poll(() => owner.listItems()).toHaveLength(1);

  await getButton(page, 'Type the number').click();
  await getField(page, 'Number under the barcode').fill('2112345007250');
  await getButton(page, 'Look it up').click();

  await expect(getField(page, 'Name')).toHaveValue('Mince');
});

test('a UPC-E code finds the product that the catalogue stores unexpanded', async ({
  page,
  owner,
}) => {
  await openApp(page, owner, '/add/scan');
  await getButton(page, 'Type the number').click();
  await getField(page, 'Number under the barcode').fill('03523322');

  await page.keyboard.press('Enter');

  await expect(getField(page, 'Name')).toHaveValue('Orange Juice');
});
