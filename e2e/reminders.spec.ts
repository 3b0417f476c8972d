import { format } from 'date-fns/format';
import type { Category, Profile } from '../apps/mobile/src/services/api/types';
import { requestApi } from './support/api-user';
import { expect, openApp, test } from './support/fixtures';
import { expectUrgency } from './support/item-cards';
import { getButton, getField, getItemCard, getTab } from './support/locators';

/** Leaves at least 15 seconds to arrange the test before the chosen minute begins. */
const DIGEST_LEAD_TIME_MS = 75_000;
const PUSH_TIMEOUT_MS = DIGEST_LEAD_TIME_MS + 15_000;

test.describe('Milk expires in 2 days when Dairy is set to 1 day', () => {
  test.beforeEach(async ({ page, owner }) => {
    await owner.addItem({ name: 'Milk', daysLeft: 2 });
    await openApp(page, owner, '/expiring');
    await expect(getItemCard(page, 'Milk')).toBeVisible();
    await getTab(page, 'Household').click();
    await getButton(page, /^Reminders/).click();

    await getButton(page, 'Fewer days for Dairy').dblclick();
    await getButton(page, 'Back').click();
  });

  test('its card turns green', async ({ page }) => {
    await getTab(page, 'Inventory').click();

    await expectUrgency(getItemCard(page, 'Milk'), 'green');
  });

  test('it leaves Expiring Soon', async ({ page }) => {
    await getTab(page, 'Expiring Soon').click();

    await expect(page.getByRole('heading', { name: 'Expiring Soon' })).toBeVisible();
    await expect(getItemCard(page, 'Milk')).toBeHidden();
  });
});

test('every quick tap on a stepper is saved', async ({ page, owner }) => {
  await openApp(page, owner, '/reminders');

  await getButton(page, 'More days for Dairy').click({ clickCount: 12 });

  await expect
    .poll(() => owner.request<Category[]>('GET', '/categories'))
    .toContainEqual(expect.objectContaining({ name: 'Dairy', reminder_days: 15 }));
});

test("a deleted category's items move to Other on another member's phone", async ({
  page,
  secondPage,
  owner,
}) => {
  await owner.addItem({ name: 'Milk', daysLeft: 2 });
  await openApp(secondPage, await owner.inviteMember());
  await expect(getItemCard(secondPage, 'Milk')).toContainText('Dairy');
  await openApp(page, owner, '/reminders');
  await getButton(page, /^Edit Dairy/).click();
  await getButton(page, 'Delete').click();

  await getButton(page, 'Delete category').click();

  await expect(getItemCard(secondPage, 'Milk')).toContainText('Other');
});

test('a digest set for the next minute arrives naming the expired item', async ({
  page,
  owner,
}) => {
  test.slow();
  const { id: userId } = await owner.request<Profile>('GET', '/profile');
  await openApp(page, owner, '/reminders');
  await getButton(page, /^Send at/).click();
  const digestTime = format(Date.now() + DIGEST_LEAD_TIME_MS, 'HH:mm');
  await getField(page, 'Time').fill(digestTime);
  await getButton(page, 'Done').click();
  await expect
    .poll(() => owner.request('GET', '/profile'))
    .toMatchObject({ digest_time: digestTime });

  // Added last, so that a run that catches up on the default time has nothing to send.
  await owner.addItem({ name: 'Spinach', daysLeft: -1 });

  await expect
    .poll(() => requestApi('GET', `/dev/pushes?user_id=${userId}`), { timeout: PUSH_TIMEOUT_MS })
    .toMatchObject([{ title: '0 expiring soon, 1 expired', body: 'Spinach' }]);
});
