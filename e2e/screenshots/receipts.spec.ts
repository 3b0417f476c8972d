import { captureScreen } from '../support/capture-screen';
import { expect, openApp, test } from '../support/fixtures';
import { getButton, getField, getItemCard } from '../support/locators';
import { LONG_NAME } from '../support/long-name';
import { abortRequests } from '../support/network';

const FAILURES = [
  { name: 'permission-denied', key: 'crisper.permission.camera', value: 'denied' },
  { name: 'nothing-found', key: 'crisper.textRecognition', value: 'empty' },
  { name: 'not-available', key: 'crisper.textRecognition', value: 'notAvailable' },
];

test.beforeEach(async ({ page, owner }) => {
  await openApp(page, owner, '/add/receipt');
  await expect(getButton(page, 'Take a photo')).toBeVisible();
});

for (const failure of FAILURES) {
  test(`receipt ${failure.name}`, async ({ page }) => {
    await page.evaluate(({ key, value }) => localStorage.setItem(key, value), failure);
    await getButton(page, 'Take a photo').click();
    await captureScreen(page, `receipt-${failure.name}`);
  });
}

test('receipt review', async ({ page }) => {
  await captureScreen(page, 'receipt-capture');
  await getButton(page, 'Take a photo').click();
  await captureScreen(page, 'receipt-review');
  await getButton(page, /look like food/).click();
  await page.evaluate(() => localStorage.setItem('crisper.textRecognition', 'empty'));
  await getButton(page, 'Next photo').click();
  await getButton(page, 'From library').scrollIntoViewIfNeeded();
  await captureScreen(page, 'receipt-review-end');
});

test('receipt editing', async ({ page }) => {
  await getButton(page, 'Take a photo').click();
  await getButton(page, /^Edit Chicken breast/).click();
  await getField(page, 'Name').fill(LONG_NAME);
  await getButton(page, 'Done').click();
  await page.getByRole('checkbox', { name: 'Bananas' }).click();
  await captureScreen(page, 'receipt-review-long-name');
  await getButton(page, 'Edit selected').click();
  await page.getByRole('checkbox', { name: 'Freezer' }).click();
  await captureScreen(page, 'receipt-bulk-edit');
});

test('view receipt', async ({ page }) => {
  await getButton(page, 'Take a photo').click();
  await getButton(page, 'Add selected (7)').click();
  await getItemCard(page, 'Chicken breast').click();
  await abortRequests(page, '/media/*');
  await getButton(page, 'View receipt').click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'receipt-photo-error');
  await page.unrouteAll();
  await getButton(page, 'Retry').click();
  await expect(getButton(page, 'Zoom in')).toBeVisible();
  await captureScreen(page, 'receipt-photo');
});
