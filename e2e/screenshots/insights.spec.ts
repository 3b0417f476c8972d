import { API_URL } from '../support/addresses';
import { ApiUser } from '../support/api-user';
import { captureScreen } from '../support/capture-screen';
import { closeItem } from '../support/close-item';
import { expect, getButton, openApp, test } from '../support/fixtures';

const LONG_NAME = 'Extra mature farmhouse cheddar with caramelised onion relish';

const SCREENS = [
  { name: 'insights', requestUrl: `${API_URL}/insights*`, loadedText: 'of your food got eaten' },
  { name: 'history', requestUrl: `${API_URL}/items/history*`, loadedText: 'Restore' },
];

for (const { name, requestUrl, loadedText } of SCREENS) {
  test.describe(name, () => {
    test('demo household', async ({ page }) => {
      await openApp(page, await ApiUser.signInToDemo(), `/${name}`);
      await expect(page.getByText(loadedText).first()).toBeVisible();
      await captureScreen(page, name);
    });

    test('long name', async ({ page, context, owner }) => {
      await closeItem(
        await owner.inviteMember(),
        await owner.addItem({ name: LONG_NAME }),
        'discarded',
      );
      await openApp(page, owner, `/${name}`);
      await page.getByText(LONG_NAME).scrollIntoViewIfNeeded();
      await captureScreen(page, `${name}-long-name`);
      await context.setOffline(true);
      await expect(page.getByRole('alert')).toContainText('Offline');
      await captureScreen(page, `${name}-offline`);
    });

    test('empty household', async ({ page, owner }) => {
      await openApp(page, owner, `/${name}`);
      await expect(getButton(page, 'Go to Inventory')).toBeVisible();
      await captureScreen(page, `${name}-empty`);
    });

    test('first load', async ({ page, owner }) => {
      await page.route(requestUrl, () => undefined);
      await openApp(page, owner, `/${name}`);
      await expect(getButton(page, 'Back')).toBeVisible();
      await captureScreen(page, `${name}-loading`);
    });

    test('failed load', async ({ page, owner }) => {
      const json = { error: { code: 'internal_error', message: 'injected failure' } };
      await page.route(requestUrl, (route) => route.fulfill({ status: 500, json }));
      await openApp(page, owner, `/${name}`);
      await expect(getButton(page, 'Retry')).toBeVisible();
      await captureScreen(page, `${name}-error`);
    });
  });
}

for (const { label, name } of [
  { label: '3 months', name: 'insights-3-months' },
  { label: 'Year', name: 'insights-year' },
]) {
  test(`chart for ${label}`, async ({ page }) => {
    await openApp(page, await ApiUser.signInToDemo(), '/insights');
    await page.getByRole('radio', { name: label }).click();
    await page.getByLabel(/^Bar chart/).evaluate((chart) => chart.parentElement?.scrollIntoView());
    await captureScreen(page, name);
  });
}

test('export', async ({ page, context, owner }) => {
  await openApp(page, owner, '/export');
  await expect(getButton(page, 'Export inventory')).toBeVisible();
  await captureScreen(page, 'export');
  await context.setOffline(true);
  await getButton(page, 'Export inventory').click();
  await expect(page.getByText("We couldn't reach Crisper")).toBeVisible();
  await captureScreen(page, 'export-offline');
});
