import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { expect, openApp, test } from './support/fixtures';
import { getButton, getItemCard } from './support/locators';

const HISTORY_PAGE_SIZE = 50;
const UTF8_BYTE_ORDER_MARK = Buffer.from([0xef, 0xbb, 0xbf]);

async function downloadExport(page: Page, buttonName: string): Promise<Buffer> {
  const pendingDownload = page.waitForEvent('download');
  await getButton(page, buttonName).click();
  const download = await pendingDownload;
  return readFile(await download.path());
}

test('insights follow an item that another member throws away', async ({ page, owner }) => {
  const member = await owner.inviteMember();
  await owner.closeItem(await owner.addItem({ name: 'Milk' }), 'used');
  const cream = await owner.addItem({ name: 'Cream', price: 1.85 });
  await openApp(page, owner, '/insights');
  await expect(page.getByText('100%')).toBeVisible();

  await member.closeItem(cream, 'discarded');

  await expect(page.getByText('50%')).toBeVisible();
  await expect(page.getByText('£1.85')).toBeVisible();
});

test('Restore returns a thrown away item to the inventory', async ({ page, owner }) => {
  const member = await owner.inviteMember();
  await member.closeItem(await owner.addItem({ name: 'Milk' }), 'discarded');
  await openApp(page, owner, '/history');
  await expect(page.getByText('Thrown away by Sam')).toBeVisible();

  await getButton(page, 'Restore Milk').click();

  await expect.poll(() => owner.listItems()).toMatchObject([{ name: 'Milk', closed_at: null }]);
  await getButton(page, 'Go to Inventory').click();
  await expect(getItemCard(page, 'Milk')).toBeVisible();
});

test('scrolling the history reaches an item beyond the first page', async ({ page, owner }) => {
  for (let index = 0; index <= HISTORY_PAGE_SIZE; index += 1) {
    await owner.closeItem(await owner.addItem({ name: `Yoghurt ${index}` }), 'used');
  }
  await openApp(page, owner, '/history');
  await getButton(page, `Restore Yoghurt ${HISTORY_PAGE_SIZE}`).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    expect(await getButton(page, 'Restore Yoghurt 0').isVisible()).toBe(true);
  }).toPass();
});

test.describe('the exported CSV', () => {
  test('starts with the UTF-8 byte order mark', async ({ page, owner }) => {
    await openApp(page, owner, '/export');

    const bytes = await downloadExport(page, 'Export inventory');

    expect(bytes.subarray(0, bytes.indexOf('Name,'))).toEqual(UTF8_BYTE_ORDER_MARK);
  });

  for (const { name, expectedCell } of [
    { name: 'Crème fraîche', expectedCell: 'Crème fraîche' },
    { name: '=1+1', expectedCell: "'=1+1" },
  ]) {
    test(`holds the name ${name} as text`, async ({ page, owner }) => {
      await owner.addItem({ name });
      await openApp(page, owner, '/export');

      const bytes = await downloadExport(page, 'Export inventory');

      expect(bytes.toString('utf8')).toContain(`\r\n${expectedCell},`);
    });
  }
});

test("the exported JSON holds the account's data", async ({ page, owner }) => {
  await owner.addItem({ name: 'Milk' });
  await openApp(page, owner, '/export');

  const bytes = await downloadExport(page, 'Export my data');

  expect(JSON.parse(bytes.toString('utf8'))).toMatchObject({
    profile: { email: owner.email },
    items: [{ name: 'Milk' }],
  });
});
