import { expect, openApp, test } from './support/fixtures';
import { getButton, getEntry, getField, getItemCard, getTab } from './support/locators';

test('"Clear bought" leaves only the unticked entry', async ({ page, owner }) => {
  await owner.addEntries([{ name: 'Bread' }, { name: 'Rice' }]);
  await openApp(page, owner, '/shopping');
  await getEntry(page, 'Rice').click();

  await getButton(page, 'Clear bought').click();

  await expect(page.getByRole('checkbox')).toHaveText(['Bread']);
  await expect.poll(() => owner.listEntries()).toMatchObject([{ name: 'Bread' }]);
});

test('the field is ready for the next entry after adding one', async ({ page, owner }) => {
  await openApp(page, owner, '/shopping');
  const field = getField(page, 'Add to the list');
  await field.fill('2 kg rice');

  await field.press('Enter');

  await expect.poll(() => owner.listEntries()).toMatchObject([{ name: 'Rice', quantity: '2 kg' }]);
  await expect(field).toBeEmpty();
  await expect(field).toBeFocused();
});

test("a tick appears on another member's phone", async ({ page, secondPage, owner }) => {
  await owner.addEntries([{ name: 'Rice' }]);
  await openApp(page, owner, '/shopping');
  await openApp(secondPage, await owner.inviteMember(), '/shopping');
  await expect(getEntry(secondPage, 'Rice')).not.toBeChecked();

  await getEntry(page, 'Rice').click();

  await expect(getEntry(secondPage, 'Rice')).toBeChecked();
});

test('bought entries move from the list to the inventory', async ({ page, owner }) => {
  await owner.addEntries([
    { name: 'Apples', quantity: '6', bought: true },
    { name: 'Bread', bought: true },
    { name: 'Milk', quantity: '1.5 L', bought: true },
    { name: 'Rice', quantity: '2 kg', bought: true },
  ]);
  await openApp(page, owner, '/shopping');

  await getButton(page, 'Move bought to inventory').click();
  await getButton(page, 'Save').click();
  await expect(page.getByText('2 of 4')).toBeVisible();
  await getButton(page, 'Skip').click();
  await getButton(page, 'Add the rest at once').click();
  await getButton(page, 'Add selected (2)').click();

  await expect.poll(() => owner.listEntries()).toMatchObject([{ name: 'Bread' }]);
  await getTab(page, 'Inventory').click();
  for (const label of ['Apples, 6 pieces', 'Milk, 1.5 litres', 'Rice, 2 kilograms']) {
    await expect(getItemCard(page, label)).toBeVisible();
  }
});
