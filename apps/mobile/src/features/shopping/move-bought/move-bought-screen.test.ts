import { screen } from '@testing-library/react-native';
import { buildShoppingEntry } from '../../../../testing/factories';
import { buildErrorResponse } from '../../../../testing/fake-transport';
import { fillField, pressButton, renderApp, settleApp } from '../../../../testing/render-app';

const bread = buildShoppingEntry({ name: 'Bread' });
const milk = buildShoppingEntry({ name: 'Milk', quantity: '1.5 L', bought: true });
const rice = buildShoppingEntry({ name: 'Rice', quantity: '2 kg', bought: true });
const shampoo = buildShoppingEntry({ name: 'Shampoo', bought: true });

async function renderMoveBought(shoppingEntries = [bread, milk, rice, shampoo]) {
  const app = await renderApp({ url: '/shopping', shoppingEntries });
  await pressButton('Move bought to inventory');
  return app;
}

function getNames(rows: { name: string }[]) {
  return rows.map((row) => row.name);
}

test("Save creates an item with the entry's quantity", async () => {
  const { server } = await renderMoveBought();

  await pressButton('Save');

  expect(server.store.items).toMatchObject([
    { name: 'Milk', quantity: 1.5, unit: 'l', category_id: 'dairy', added_via: 'shopping' },
  ]);
});

test('Save deletes only its own entry', async () => {
  const { server } = await renderMoveBought();

  await pressButton('Save');

  expect(server.store.shoppingEntries).toEqual([bread, rice, shampoo]);
});

test.each(['Save', 'Skip'])('%s advances the position in the title', async (buttonName) => {
  await renderMoveBought();

  await pressButton(buttonName);

  expect(screen.getByRole('heading', { name: /2 of 3/ })).toBeOnTheScreen();
});

test.each(['Save', 'Skip'])('%s opens the next ticked entry', async (buttonName) => {
  await renderMoveBought();

  await pressButton(buttonName);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Rice');
});

test.each(['Save', 'Skip'])('%s on the last entry returns to the list', async (buttonName) => {
  const { getPathname } = await renderMoveBought([milk]);

  await pressButton(buttonName);

  expect(getPathname()).toBe('/shopping');
});

test.each(['Skip', 'Close'])('%s keeps the entry on the list', async (buttonName) => {
  const { server } = await renderMoveBought([milk]);

  await pressButton(buttonName);

  expect(server.store.shoppingEntries).toEqual([milk]);
});

test('an entry stays on the list when the server refuses its item', async () => {
  const { server } = await renderMoveBought([milk]);
  server.setRoute('POST /items/batch', () => buildErrorResponse(409, 'item_limit_reached'));

  await pressButton('Save');

  expect(screen.getByRole('checkbox', { name: 'Milk, 1.5 L' })).toBeChecked();
});

test('an entry that another member has moved is not offered', async () => {
  const { server } = await renderMoveBought();
  server.store.deleteShoppingEntry(rice.id);

  await pressButton('Skip');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Shampoo');
});

test('the screen says so when another member has moved the last entry', async () => {
  const { server } = await renderMoveBought([milk]);

  server.store.deleteShoppingEntry(milk.id);
  await settleApp();

  expect(screen.getByText('Nothing left to put away')).toBeOnTheScreen();
});

describe('Skip after typing', () => {
  test.each([
    ['Keep editing', 'Oat milk'],
    ['Discard', 'Rice'],
  ])('answered with "%s" shows the form of %s', async (answer, expectedName) => {
    await renderMoveBought();
    await fillField('Name', 'Oat milk');
    await pressButton('Skip');

    await pressButton(answer);

    expect(screen.getByLabelText('Name')).toHaveDisplayValue(expectedName);
  });

  test('asks only once on the last entry', async () => {
    const { getPathname } = await renderMoveBought([milk]);
    await fillField('Name', 'Oat milk');
    await pressButton('Skip');

    await pressButton('Discard');

    expect(getPathname()).toBe('/shopping');
  });
});

describe('Add the rest at once', () => {
  async function addRemainingEntries() {
    await pressButton('Add the rest at once');
    await pressButton(/^Add selected/);
  }

  test('creates the foods in one batch', async () => {
    const { server } = await renderMoveBought();

    await addRemainingEntries();

    expect(server.getRequests('POST /items/batch')).toMatchObject([
      { body: { items: [{ name: 'Milk' }, { name: 'Rice', quantity: 2, unit: 'kg' }] } },
    ]);
  });

  test('keeps the entries that it did not add', async () => {
    const { server } = await renderMoveBought();
    await pressButton('Skip');

    await addRemainingEntries();

    expect(getNames(server.store.shoppingEntries)).toEqual(['Bread', 'Milk', 'Shampoo']);
  });

  test('keeps what was typed into the open form', async () => {
    const { server } = await renderMoveBought();
    await fillField('Name', 'Oat milk');

    await addRemainingEntries();

    expect(getNames(server.store.items)).toEqual(['Oat milk', 'Rice']);
  });

  test('leaves out an entry that another member moves during the review', async () => {
    const { server } = await renderMoveBought();
    await pressButton('Add the rest at once');
    server.store.deleteShoppingEntry(milk.id);
    await settleApp();

    await pressButton(/^Add selected/);

    expect(getNames(server.store.items)).toEqual(['Rice']);
  });

  test('returns to the list', async () => {
    const { getPathname } = await renderMoveBought();

    await addRemainingEntries();

    expect(getPathname()).toBe('/shopping');
  });
});
