import { screen } from '@testing-library/react-native';
import { buildShoppingEntry } from '../../../testing/factories';
import { fillField, pressButton, renderApp } from '../../../testing/render-app';

const url = '/shopping';
const eggs = buildShoppingEntry({ name: 'Eggs', quantity: '12' });
const lemons = buildShoppingEntry({ name: 'Lemons' });
const onions = buildShoppingEntry({ name: 'Onions', quantity: '1 kg', bought: true });
const shoppingEntries = [eggs, lemons, onions];

async function renderEditSheet() {
  const { server } = await renderApp({ url, shoppingEntries });
  await pressButton('Edit Eggs');
  return server;
}

test.each([
  [' a few ', 'Eggs, a few'],
  ['', 'Eggs'],
])('saves the quantity %j', async (quantity, expectedLabel) => {
  await renderEditSheet();
  await fillField('Quantity', quantity);

  await pressButton('Save');

  expect(screen.getByRole('checkbox', { name: expectedLabel })).toBeOnTheScreen();
});

test("keeps another member's change to a field that was not edited", async () => {
  const server = await renderEditSheet();
  server.store.updateShoppingEntry(eggs.id, { quantity: '6' });
  await fillField('Name', 'Duck eggs');

  await pressButton('Save');

  expect(screen.getByRole('checkbox', { name: 'Duck eggs, 6' })).toBeOnTheScreen();
});

test.each([
  ['Name', ' ', 'Give it a name'],
  ['Name', 'lemon', 'Already on the shopping list: Lemons'],
  ['Quantity', '1'.repeat(21), 'Use 20 characters or fewer'],
])('refuses %s=%j', async (label, text, message) => {
  await renderEditSheet();
  await fillField(label, text);

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(message);
});

test('closes without a question when nothing was typed', async () => {
  await renderEditSheet();

  await pressButton('Close');

  expect(screen.queryByText(/^(Edit entry|Discard your changes)/)).not.toBeOnTheScreen();
});

test('keeps the typed text when closing is answered with "Keep editing"', async () => {
  await renderEditSheet();
  await fillField('Name', 'Duck eggs');
  await pressButton('Close');

  await pressButton('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Duck eggs');
});

test('leaves the entry unchanged when closing is answered with "Discard"', async () => {
  await renderEditSheet();
  await fillField('Name', 'Duck eggs');
  await pressButton('Close');

  await pressButton('Discard');

  expect(screen.getByRole('checkbox', { name: 'Eggs, 12' })).toBeOnTheScreen();
});

test('deletes its entry', async () => {
  const server = await renderEditSheet();

  await pressButton('Delete');

  expect(server.store.shoppingEntries).toEqual([lemons, onions]);
});

test('a deletion is not undone for a name that has been listed again', async () => {
  const server = await renderEditSheet();
  server.store.saveShoppingEntry(buildShoppingEntry({ name: 'Eggs' }));
  await pressButton('Delete');

  await pressButton('Undo');

  expect(screen.getAllByRole('checkbox', { name: /^Eggs/ })).toHaveLength(1);
});
