import { ApiUser } from '../support/api-user';
import { captureScreen } from '../support/capture-screen';
import { expect, openApp, test } from '../support/fixtures';
import { getButton, getField } from '../support/locators';

// Both have 40 characters, the most that the server accepts.
const LONG_HOUSEHOLD_NAME = 'The Old Rectory at Upper Slaughter Green';
const LONG_MEMBER_NAME = 'Bartholomew Montgomery-Featherstonehaugh';

test('household setup', async ({ page, context }) => {
  await openApp(page, await ApiUser.signUp());
  await expect(page.getByText('Set up your household')).toBeVisible();
  await captureScreen(page, 'household-setup');
  await page.getByRole('radio', { name: 'Join' }).click();
  await getField(page, 'Invite code').fill('AAAA BBBB');
  await getButton(page, 'Join').click();
  await expect(page.getByText('Invite code not found')).toBeVisible();
  await captureScreen(page, 'household-setup-wrong-code');
  await context.setOffline(true);
  await getButton(page, 'Join').click();
  await expect(page.getByText("couldn't reach Crisper")).toBeVisible();
  await captureScreen(page, 'household-setup-offline');
});

test.describe('demo owner', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page, await ApiUser.signInToDemo(), '/household');
    await expect(page.getByText('% used')).toBeVisible();
  });

  test('members', async ({ page, context }) => {
    await captureScreen(page, 'household');
    await getButton(page, 'New code').click();
    await captureScreen(page, 'household-new-code');
    await getButton(page, 'Cancel').click();
    await getButton(page, 'Sam').click();
    await captureScreen(page, 'household-member-menu');
    await getButton(page, 'Remove from household').click();
    await context.setOffline(true);
    await getButton(page, 'Remove').click();
    await expect(page.getByText("couldn't reach Crisper")).toBeVisible();
    await captureScreen(page, 'household-remove-offline');
  });

  test('leaving', async ({ page }) => {
    await getButton(page, 'Leave household').click();
    await captureScreen(page, 'household-leave-successor');
    await page.getByRole('radio', { name: 'Sam' }).click();
    await captureScreen(page, 'household-leave');
  });

  test('details', async ({ page }) => {
    await getButton(page, 'Edit household').click();
    await captureScreen(page, 'household-edit');
    await getButton(page, /^Currency/).click();
    await captureScreen(page, 'household-currency');
  });
});

test('long names, seen by another member', async ({ page, owner }) => {
  await owner.request('PATCH', '/household', { name: LONG_HOUSEHOLD_NAME });
  await owner.request('PATCH', '/profile', { display_name: LONG_MEMBER_NAME });
  await openApp(page, await owner.inviteMember(), '/household');
  await expect(page.getByText('Sam (you)')).toBeVisible();
  await captureScreen(page, 'household-not-owner');
  await getButton(page, 'Household details').click();
  await captureScreen(page, 'household-details-not-owner');
});

test('last member leaving', async ({ page, owner }) => {
  await openApp(page, owner, '/household');
  await getButton(page, 'Leave household').click();
  await captureScreen(page, 'household-leave-last');
});
