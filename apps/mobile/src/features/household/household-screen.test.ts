import { screen } from '@testing-library/react-native';
import { buildHousehold, USER_ID } from '../../../testing/factories';
import type { FakeServer } from '../../../testing/fake-server';
import { fillField, pressButton, pressControl, renderApp } from '../../../testing/render-app';
import { openHouseholdTab, renderAppWithTwoQueuedWrites } from '../../../testing/session-scenarios';
import type { Household, HouseholdUpdate, OwnershipTransfer } from '../../services/api/types';

const SOLE_MEMBER = { members: [{ id: USER_ID, display_name: 'Alex' }] };
const OWNED_BY_SAM = { owner_id: 'sam' };

function setHouseholdRoutes(server: FakeServer) {
  const applyChanges = (changes: Partial<Household>) => ({
    data: Object.assign(server.household, changes),
  });
  server.setRoute<HouseholdUpdate>('PATCH /household', ({ body }) => applyChanges(body));
  server.setRoute('POST /household/regenerate-code', () =>
    applyChanges({ invite_code: 'ABCD2345' }),
  );
  server.setRoute('DELETE /household/members/sam', () => applyChanges(SOLE_MEMBER));
  server.setRoute<OwnershipTransfer>('POST /household/transfer-ownership', ({ body }) =>
    applyChanges({ owner_id: body.member_id }),
  );
  server.setRoute('POST /household/leave', () => {
    server.profile.household_id = null;
    return {};
  });
}

async function renderHousehold(overrides: Partial<Household> = {}) {
  const app = await renderApp({ url: '/household', household: buildHousehold(overrides) });
  setHouseholdRoutes(app.server);
  return app;
}

function listPostedRoutes(server: FakeServer) {
  return server.getRequests('POST /household').map(({ route }) => route);
}

describe('the invite code', () => {
  test('is copied to the clipboard', async () => {
    const { adapters } = await renderHousehold();

    await pressButton('Copy invite code');

    expect(adapters.clipboard.copyText).toHaveBeenCalledWith('K7MQ4TZP');
  });

  test('is offered to the share sheet', async () => {
    const { adapters } = await renderHousehold();

    await pressButton('Share');

    expect(adapters.sharing.shareText).toHaveBeenCalledWith(expect.stringContaining('K7MQ 4TZP'));
  });

  test('is regenerated after a confirmation', async () => {
    await renderHousehold();
    await pressButton('New code');

    await pressButton('Make new code');

    expect(screen.getByText('ABCD 2345')).toBeOnTheScreen();
  });
});

describe('the owner', () => {
  test('removes a member', async () => {
    await renderHousehold();
    await pressButton('Sam');
    await pressButton('Remove from household');

    await pressButton('Remove');

    expect(screen.getByText('Flat 3 · 1 member')).toBeOnTheScreen();
  });

  test('sees a failed removal in its dialog', async () => {
    const { server } = await renderHousehold();
    await pressButton('Sam');
    await pressButton('Remove from household');
    server.network = 'offline';

    await pressButton('Remove');

    expect(screen.getByText(/couldn't reach Crisper/)).toBeOnTheScreen();
  });

  test('becomes a member by transferring ownership', async () => {
    await renderHousehold();
    await pressButton('Sam');
    await pressButton('Make owner');

    await pressButton('Make owner');

    expect(screen.getByText(/Only Sam can remove members/)).toBeOnTheScreen();
  });

  test('renames the household', async () => {
    await renderHousehold();
    await pressButton('Edit household');
    await fillField('Household name', 'The Burrow');

    await pressButton('Save');

    expect(screen.getByText('The Burrow · 2 members')).toBeOnTheScreen();
  });

  test('changes the currency', async () => {
    const { server } = await renderHousehold();
    await pressButton('Edit household');
    await pressButton('Currency: British Pound (GBP)');
    await pressControl('radio', 'Euro (EUR)');

    await pressButton('Save');

    expect(server.household.currency).toBe('EUR');
  });
});

describe('another member', () => {
  test.each(['New code', 'Edit household', /Sam/])('has no %s button', async (name) => {
    await renderHousehold(OWNED_BY_SAM);

    expect(screen.queryByRole('button', { name })).not.toBeOnTheScreen();
  });

  test('is told who can change the details', async () => {
    await renderHousehold(OWNED_BY_SAM);

    await pressButton('Household details');

    expect(screen.getByText('Only Sam can change these.')).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  test('leads a member to Household Setup', async () => {
    const { getPathname } = await renderHousehold(OWNED_BY_SAM);
    await pressButton('Leave household');

    await pressButton('Leave');

    expect(getPathname()).toBe('/household-setup');
  });

  test("transfers an owner's household first", async () => {
    const { server } = await renderHousehold();
    await pressButton('Leave household');
    await pressControl('radio', 'Sam');

    await pressButton('Leave');

    expect(listPostedRoutes(server)).toEqual([
      'POST /household/transfer-ownership',
      'POST /household/leave',
    ]);
  });

  test('does not repeat the transfer on a retry', async () => {
    const { server } = await renderHousehold();
    server.setRoute('POST /household/leave', () => 'networkError');
    await pressButton('Leave household');
    await pressControl('radio', 'Sam');
    await pressButton('Leave');

    await pressButton('Leave');

    expect(listPostedRoutes(server).slice(1)).toEqual([
      'POST /household/leave',
      'POST /household/leave',
    ]);
  });

  test('warns the last member that the household is deleted', async () => {
    await renderHousehold(SOLE_MEMBER);

    await pressButton('Leave household');

    expect(screen.getByRole('heading', { name: 'Delete Flat 3?' })).toBeOnTheScreen();
  });

  test('warns about unsent writes', async () => {
    await renderAppWithTwoQueuedWrites();
    await openHouseholdTab();
    await pressButton('Leave household');

    await pressControl('radio', 'Sam');

    expect(screen.getByText(/2 changes haven't synced yet/)).toBeOnTheScreen();
  });
});

test('the Reminders row shows the digest schedule', async () => {
  await renderHousehold();

  expect(screen.getByRole('button', { name: 'Reminders' })).toHaveTextContent(/Daily at 08:00/);
});

test.each([
  ['Reminders', '/reminders'],
  ['Insights', '/insights'],
  ['History', '/history'],
  ['Export', '/export'],
  ['Account', '/account'],
  ['About', '/about'],
])('the %s row opens %s', async (rowName, expectedPathname) => {
  const { getPathname } = await renderHousehold();

  await pressButton(rowName);

  expect(getPathname()).toBe(expectedPathname);
});
