import type { Household } from '../apps/mobile/src/services/api/types';
import { ApiUser } from './support/api-user';
import { expect, openApp, test } from './support/fixtures';
import { getButton, getField, getItemCard } from './support/locators';

test("joining by code shows the household's food", async ({ page, owner }) => {
  await owner.addItem({ name: 'Eggs' });
  const { invite_code } = await owner.request<Household>('GET', '/household');
  await openApp(page, await ApiUser.signUp('Sam'));
  await page.getByRole('radio', { name: 'Join' }).click();
  await getField(page, 'Invite code').fill(
    ` ${invite_code.slice(0, 4)}-${invite_code.slice(4)}`.toLowerCase(),
  );

  await getButton(page, 'Join').click();

  await expect(getItemCard(page, 'Eggs')).toBeVisible();
});

test("a new member appears on the owner's phone without a refresh", async ({ page, owner }) => {
  await openApp(page, owner, '/household');
  await expect(page.getByText('Flat 3 · 1 member')).toBeVisible();

  await owner.inviteMember('Sam');

  await expect(getButton(page, 'Sam')).toBeVisible();
});

test("a removed member's phone opens Household Setup without a refresh", async ({
  page,
  secondPage,
  owner,
}) => {
  await openApp(secondPage, await owner.inviteMember('Sam'));
  await expect(secondPage.getByText('Nothing tracked yet')).toBeVisible();
  await openApp(page, owner, '/household');
  await getButton(page, 'Sam').click();
  await getButton(page, 'Remove from household').click();

  await getButton(page, 'Remove').click();

  await expect(secondPage.getByText('Set up your household')).toBeVisible();
});

test('an owner who leaves transfers ownership to the chosen member', async ({ page, owner }) => {
  await owner.inviteMember('Sam');
  const successor = await owner.inviteMember('Kim');
  await openApp(page, owner, '/household');
  await getButton(page, 'Leave household').click();
  await page.getByRole('radio', { name: 'Kim' }).click();

  await getButton(page, 'Leave').click();

  await expect(page.getByText('Set up your household')).toBeVisible();
  const { members, owner_id } = await successor.request<Household>('GET', '/household');
  expect(members).toMatchObject([{ display_name: 'Sam' }, { display_name: 'Kim', id: owner_id }]);
});
