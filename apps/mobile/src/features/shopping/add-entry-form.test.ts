import { fireEvent, screen } from '@testing-library/react-native';
import { buildItem, buildShoppingEntry, NOW } from '../../../testing/factories';
import { performCardAction } from '../../../testing/item-cards';
import { fillField, pressButton, renderApp, settleApp } from '../../../testing/render-app';

const url = '/shopping';
const FIELD_LABEL = 'Add to the list';

async function submitText(text: string) {
  await fillField(FIELD_LABEL, text);
  fireEvent(screen.getByLabelText(FIELD_LABEL), 'submitEditing');
  await settleApp();
}

test('typed text becomes an entry with its quantity', async () => {
  const { server } = await renderApp({ url });

  await submitText('2 kg rice');

  expect(server.store.shoppingEntries).toMatchObject([{ name: 'Rice', quantity: '2 kg' }]);
});

test('adding an entry empties the field', async () => {
  await renderApp({ url });
  await fillField(FIELD_LABEL, 'rice');

  await pressButton('Add');

  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('');
});

test.each([
  ['2 kg', 'Give it a name'],
  ['a'.repeat(61), 'Use 60 characters or fewer'],
])('the text %j shows the error "%s"', async (text, message) => {
  await renderApp({ url });

  await submitText(text);

  expect(screen.getByRole('alert')).toHaveTextContent(message);
});

test('invalid text stays in the field', async () => {
  await renderApp({ url });

  await submitText('2 kg');

  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('2 kg');
});

test('a completion chip keeps the typed quantity', async () => {
  await renderApp({ url });
  await fillField(FIELD_LABEL, '400g strawb');

  await pressButton('Add Strawberries');

  expect(screen.getByRole('checkbox', { name: 'Strawberries, 400 g' })).toBeOnTheScreen();
});

test('a "Ran out" chip adds its food', async () => {
  await renderApp({ url, items: [buildItem({ name: 'Butter', status: 'used', closed_at: NOW })] });

  await pressButton('Add Butter');

  expect(screen.getByRole('checkbox', { name: 'Butter' })).toBeOnTheScreen();
});

describe('a name that is already listed', () => {
  const entry = buildShoppingEntry({ name: 'Tomatoes', quantity: '500 g' });

  test('leaves the list as it is', async () => {
    const { server } = await renderApp({ url, shoppingEntries: [entry] });

    await submitText('tomato');

    expect(server.store.shoppingEntries).toEqual([entry]);
  });

  test.each([
    ['tomato', 'Already on the shopping list: Tomatoes'],
    ['1kg tomatoes', 'Already on the shopping list: Tomatoes, now 1 kg (was 500 g)'],
  ])('is reported for %j', async (text, message) => {
    await renderApp({ url, shoppingEntries: [entry] });

    await submitText(text);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('takes a newly typed quantity', async () => {
    const { server } = await renderApp({ url, shoppingEntries: [entry] });

    await submitText('1kg tomatoes');

    expect(server.store.shoppingEntries).toMatchObject([{ id: entry.id, quantity: '1 kg' }]);
  });

  test('unticks its bought entry', async () => {
    const { server } = await renderApp({ url, shoppingEntries: [{ ...entry, bought: true }] });

    await submitText('tomatoes');

    expect(server.store.shoppingEntries).toMatchObject([{ id: entry.id, bought: false }]);
  });

  test('is not added again from an item card', async () => {
    const items = [buildItem({ name: 'Tomato' })];
    const { server } = await renderApp({ items, shoppingEntries: [entry] });

    await performCardAction('Tomato', 'Add to shopping list');

    expect(server.store.shoppingEntries).toEqual([entry]);
  });
});
