import { ApiUser } from '../support/api-user';
import { captureScreen } from '../support/capture-screen';
import { expect, openApp, test } from '../support/fixtures';
import { getButton } from '../support/locators';
import { LONG_NAME } from '../support/long-name';
import { failRequests, stallRequests } from '../support/network';

const SCREENS = [
  { name: 'insights', requestPath: '/insights*', loadedText: 'of your food got eaten' },
  { name: 'history', requestPath: '/items/history*', loadedText: 'Restore' },
];

for (const { name, requestPath, loadedText } of SCREENS) {
  test.describe(name, () => {
    test('demo household', async ({ page }) => {
      await openApp(page, await ApiUser.signInToDemo(), `/${name}`);
      await expect(page.getByText(loadedText).first()).toBeVisible();
      await captureScreen(page, name);
    });

    test('long name', async ({ page, context, owner }) => {
      const member = await owner.inviteMember();
      await member.closeItem(await owner.addItem({ name: LONG_NAME }), 'discarded');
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
      await stallRequests(page, requestPath);
      await openApp(page, owner, `/${name}`);
      await expect(getButton(page, 'Back')).toBeVisible();
      await captureScreen(page, `${name}-loading`);
    });

    test('failed load', async ({ page, owner }) => {
      await failRequests(page, requestPath);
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
