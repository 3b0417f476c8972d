import { screen } from '@testing-library/react-native';
import { returnToForeground } from '../../../testing/app-events';
import { buildItem } from '../../../testing/factories';
import { FakeServer } from '../../../testing/fake-server';
import { buildErrorResponse } from '../../../testing/fake-transport';
import { getCardNames, performCardAction } from '../../../testing/item-cards';
import {
  advanceTime,
  fillField,
  pressButton,
  pressControl,
  pressInSheet,
  renderApp,
} from '../../../testing/render-app';

const items = [
  buildItem({ name: 'Honey', category_id: 'dry_goods', location: 'pantry' }),
  buildItem({ name: 'Milk', daysLeft: 5, quantity: 2, unit: 'l' }),
  buildItem({ name: 'Äpfel', category_id: 'produce', daysLeft: 3 }),
  buildItem({ name: 'Salmon', category_id: 'fish', daysLeft: 0 }),
];

test('cards are ordered by expiry date, with undated items last', async () => {
  await renderApp({ items });

  expect(getCardNames()).toEqual(['Salmon', 'Äpfel', 'Milk', 'Honey']);
});

test('a card has one accessibility label', async () => {
  await renderApp({ items });

  expect(screen.getByLabelText('Milk, 2 litres, fridge, 5 days left')).toBeOnTheScreen();
});

test('sorting by category follows the order of the categories', async () => {
  await renderApp({ items });

  await pressButton(/Sort by category/);

  expect(getCardNames()).toEqual(['Milk', 'Salmon', 'Äpfel', 'Honey']);
});

test('a location tab shows only its own items', async () => {
  await renderApp({ items });

  await pressControl('radio', 'Pantry');

  expect(getCardNames()).toEqual(['Honey']);
});

test('several category chips combine', async () => {
  await renderApp({ items });
  await pressControl('checkbox', 'Dairy');

  await pressControl('checkbox', 'Fish');

  expect(getCardNames()).toEqual(['Salmon', 'Milk']);
});

test.each(['apfel', 'ÄPF', ' äpfel '])('searching for "%s" finds Äpfel', async (searchText) => {
  await renderApp({ items });
  await pressButton('Search');

  await fillField('Search your food', searchText);

  expect(getCardNames()).toEqual(['Äpfel']);
});

test('a filter without matches says what was filtered', async () => {
  await renderApp({ items });
  await pressControl('radio', 'Pantry');

  await pressControl('checkbox', 'Fish');

  expect(screen.getByText("There's nothing under Fish in the pantry.")).toBeOnTheScreen();
});

test('"Show everything" clears the filter', async () => {
  await renderApp({ items });
  await pressControl('radio', 'Freezer');

  await pressButton('Show everything');

  expect(getCardNames()).toHaveLength(items.length);
});

test('"Today" becomes "Expired" at midnight without a refresh', async () => {
  await renderApp({ items });
  jest.setSystemTime(new Date('2027-01-08T23:59:55Z'));

  await advanceTime(15_000);

  expect(screen.getByLabelText('Salmon, 1 piece, fridge, expired')).toBeOnTheScreen();
});

test('Retry loads the list after a failed first load', async () => {
  const server = new FakeServer({ items });
  server.setRoute('GET /items', () => buildErrorResponse(500, 'internal_error'));
  await renderApp({ server });
  server.setDefaultRoutes();

  await pressButton('Retry');

  expect(getCardNames()).toHaveLength(items.length);
});

test('moving a selected item out of the freezer shortens its date', async () => {
  const mince = buildItem({ name: 'Beef mince', location: 'freezer', daysLeft: 90 });
  await renderApp({ items: [mince] });
  await performCardAction('Beef mince', 'Select');
  await pressButton('Move');

  await pressInSheet('radio', 'Fridge');

  expect(screen.getByLabelText('Beef mince, 1 piece, fridge, 2 days left')).toBeOnTheScreen();
});

test('"Today" becomes "Expired" after a night in the background', async () => {
  await renderApp({ items });
  jest.setSystemTime(new Date('2027-01-09T07:00:00Z'));

  await returnToForeground();

  expect(screen.getByLabelText('Salmon, 1 piece, fridge, expired')).toBeOnTheScreen();
});
