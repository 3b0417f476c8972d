import { screen } from '@testing-library/react-native';
import { buildProfile, HOUSEHOLD_ID } from '../../../testing/factories';
import { buildErrorResponse } from '../../../testing/fake-transport';
import { fillField, pressButton, pressControl, renderApp } from '../../../testing/render-app';

async function renderSetup() {
  const app = await renderApp({ profile: buildProfile({ household_id: null }) });
  const { server } = app;
  server.setRoute('POST /household(/join)?', () => {
    server.profile.household_id = HOUSEHOLD_ID;
    return { data: server.household };
  });
  return app;
}

async function createHousehold(name: string) {
  await fillField('Household name', name);
  await pressButton('Create household');
}

async function joinHousehold(inviteCode: string) {
  await pressControl('radio', 'Join');
  await fillField('Invite code', inviteCode);
  await pressButton('Join');
}

test('creating a household leads to Inventory', async () => {
  await renderSetup();

  await createHousehold('Flat 3');

  expect(screen.getByText('Nothing tracked yet')).toBeOnTheScreen();
});

test("a new household takes the device's currency", async () => {
  const { server } = await renderSetup();

  await createHousehold(' Flat 3 ');

  expect(server.getRequests('POST /household')[0]?.body).toEqual({
    name: 'Flat 3',
    currency: 'GBP',
  });
});

test.each([
  ['  ', 'Give your household a name'],
  ['x'.repeat(41), 'Use 40 characters or fewer'],
])('the name "%s" shows "%s"', async (name, expectedMessage) => {
  await renderSetup();

  await createHousehold(name);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

test('joining leads to Inventory', async () => {
  await renderSetup();

  await joinHousehold('k7mq-4tzp');

  expect(screen.getByText('Nothing tracked yet')).toBeOnTheScreen();
});

test('a wrong code shows "Invite code not found"', async () => {
  const { server } = await renderSetup();
  server.setRoute('POST /household/join', () => buildErrorResponse(404, 'invite_code_not_found'));

  await joinHousehold('AAAA BBBB');

  expect(screen.getByRole('alert')).toHaveTextContent('Invite code not found');
});

test('a retry after a lost response opens the household that was created', async () => {
  const { server, getPathname } = await renderSetup();
  server.profile.household_id = HOUSEHOLD_ID;
  server.setRoute('POST /household', () => buildErrorResponse(409, 'already_in_household'));

  await createHousehold('Flat 3');

  expect(getPathname()).toBe('/');
});

test('the typed name is kept after switching to Join', async () => {
  await renderSetup();
  await fillField('Household name', 'Flat 3');
  await pressControl('radio', 'Join');

  await pressControl('radio', 'Create');

  expect(screen.getByLabelText('Household name')).toHaveDisplayValue('Flat 3');
});

test('Account is reachable without a household', async () => {
  await renderSetup();

  await pressButton('Account');

  expect(screen.getByRole('button', { name: 'Delete my account and data' })).toBeOnTheScreen();
});
