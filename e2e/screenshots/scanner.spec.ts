import { captureScreen } from '../support/capture-screen';
import { expect, openApp, test } from '../support/fixtures';
import { getButton, getField } from '../support/locators';
import { LONG_NAME } from '../support/long-name';
import { abortRequests } from '../support/network';

test.describe('camera allowed', () => {
  test.beforeEach(async ({ page, owner }) => {
    await openApp(page, owner, '/add/scan');
    await expect(getButton(page, 'Sample: Milk')).toBeVisible();
  });

  test('barcode', async ({ page }) => {
    await captureScreen(page, 'scan');
    await getButton(page, 'Sample: With date').click();
    await expect(getButton(page, 'Save')).toBeVisible();
    await captureScreen(page, 'scan-found');
    await getButton(page, 'Scan again').click();
    await getButton(page, 'Sample: Unknown').click();
    await expect(getButton(page, 'Save')).toBeVisible();
    await captureScreen(page, 'scan-not-found');
  });

  test('typed number', async ({ page }) => {
    await getButton(page, 'Type the number').click();
    await getField(page, 'Number under the barcode').fill('5012345678901');
    await getButton(page, 'Look it up').click();
    await expect(page.getByText(/doesn't look right/)).toBeVisible();
    await captureScreen(page, 'scan-typed-number');
  });

  test('offline', async ({ page }) => {
    await abortRequests(page, '/**');
    await getButton(page, 'Sample: Milk').click();
    await expect(page.getByText(/You're offline/)).toBeVisible();
    await captureScreen(page, 'scan-lookup-failed');
    await getButton(page, 'Scan again').click();
    await expect(page.getByText('Offline', { exact: true }).last()).toBeVisible();
    await captureScreen(page, 'scan-offline');
  });

  test('date after the barcode', async ({ page, owner }) => {
    await owner.addItem({ name: LONG_NAME, brand: 'Acme', barcode: '05012345678900' });
    await page.getByRole('switch', { name: 'Scan the date too' }).click();
    await page.getByRole('switch', { name: 'Torch' }).click();
    await getButton(page, 'Sample: Milk').click();
    await expect(getButton(page, 'Read date')).toBeVisible();
    await captureScreen(page, 'scan-date-after-barcode');
    await getButton(page, 'Read date').click();
    await captureScreen(page, 'scan-date-found');
  });

  test('date from the form', async ({ page }) => {
    await page.getByRole('radio', { name: 'Manual' }).click();
    await getButton(page, 'Scan date').click();
    await getButton(page, 'Sample: Ambiguous').click();
    await getButton(page, 'Read date').click();
    await captureScreen(page, 'scan-date-ambiguous');
    await getButton(page, 'Sample: Undated').click();
    await getButton(page, 'Read again').click();
    await captureScreen(page, 'scan-date-not-found');
    await page.evaluate(() => localStorage.setItem('crisper.textRecognition', 'notAvailable'));
    await getButton(page, 'Read date').click();
    await captureScreen(page, 'scan-date-not-available');
  });
});

test('camera denied', async ({ page, owner }) => {
  await page.addInitScript(() => localStorage.setItem('crisper.permission.camera', 'denied'));
  await openApp(page, owner, '/add/scan');
  await expect(getButton(page, 'Settings')).toBeVisible();
  await captureScreen(page, 'scan-camera-denied');
});
