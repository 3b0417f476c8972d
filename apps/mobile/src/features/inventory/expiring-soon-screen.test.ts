import { screen } from '@testing-library/react-native';
import { buildItem } from '../../../testing/factories';
import { getCardNames, performCardAction } from '../../../testing/item-cards';
import { advanceTime, pressButton, pressControl, renderApp } from '../../../testing/render-app';

const items = [
  buildItem({ name: 'Milk', daysLeft: 3 }),
  buildItem({ name: 'Cheddar', daysLeft: 4 }),
  buildItem({ name: 'Honey' }),
  buildItem({ name: 'Spinach', category_id: 'produce', daysLeft: -2 }),
];

function renderExpiringSoon() {
  return renderApp({ url: '/expiring', items });
}

test('expired items come before those inside their reminder window', async () => {
  await renderExpiringSoon();

  expect(getCardNames()).toEqual(['Spinach', 'Milk']);
});

test('the header shows the count', async () => {
  await renderExpiringSoon();

  expect(screen.getByText('2 items to use first')).toBeOnTheScreen();
});

describe('swipe actions', () => {
  test.each([
    ['Used', 'used'],
    ['Thrown away', 'discarded'],
  ])('"%s" sets the status to %s', async (actionName, status) => {
    const { server } = await renderExpiringSoon();

    await performCardAction('Milk', actionName);

    expect(server.store.items.at(-1)).toMatchObject({ name: 'Milk', status });
  });

  test('"Add to shopping list" lists the item', async () => {
    const { server } = await renderExpiringSoon();

    await performCardAction('Milk', 'Add to shopping list');

    expect(server.store.shoppingEntries).toMatchObject([{ name: 'Milk' }]);
  });

  test('Undo restores a used item', async () => {
    await renderExpiringSoon();
    await performCardAction('Milk', 'Used');
    await advanceTime(4500);

    await pressButton('Undo');

    expect(getCardNames()).toEqual(['Spinach', 'Milk']);
  });

  test('Undo is hidden after 5 seconds', async () => {
    await renderExpiringSoon();
    await performCardAction('Milk', 'Used');

    await advanceTime(5000);

    expect(screen.queryByText('Undo')).not.toBeOnTheScreen();
  });
});

describe('selection', () => {
  async function renderWithAllSelected() {
    const { server } = await renderExpiringSoon();
    await performCardAction('Milk', 'Select');
    await pressButton('Select all');
    return server.store;
  }

  test('"Thrown away" closes only the listed items', async () => {
    const store = await renderWithAllSelected();

    await pressButton('Thrown away');

    expect(store.items.filter(({ status }) => status === 'discarded')).toMatchObject([
      { name: 'Spinach' },
      { name: 'Milk' },
    ]);
  });

  test('one Undo restores every selected item', async () => {
    await renderWithAllSelected();
    await pressButton('Used');

    await pressButton('Undo');

    expect(getCardNames()).toEqual(['Spinach', 'Milk']);
  });

  test('"Move" sets the location of every selected item', async () => {
    const store = await renderWithAllSelected();
    await pressButton('Move');

    await pressControl('radio', 'Freezer');

    expect(store.items.filter(({ location }) => location === 'freezer')).toHaveLength(2);
  });
});

test('"Select" on the Expired heading leaves food that is in date', async () => {
  await renderApp({
    url: '/expiring',
    items: [...items, buildItem({ name: 'Ham', daysLeft: -1 })],
  });
  await pressButton('Select Expired');

  await pressButton('Thrown away');

  expect(getCardNames()).toEqual(['Milk']);
});
