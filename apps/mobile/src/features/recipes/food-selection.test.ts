import { buildItem, TODAY } from '../../../testing/factories';
import type { Item } from '../../services/api/types';
import { resolveSelection, type SelectionParams } from './food-selection';

const eggs = buildItem({ name: 'Eggs', daysLeft: 9 });
const items = [
  eggs,
  buildItem({ name: 'Acme Whole Milk 2L', daysLeft: 2 }),
  buildItem({ name: 'Salmon fillets', daysLeft: 0 }),
  buildItem({ name: 'Mature cheddar', daysLeft: 3 }),
];

function getSelectedNames(activeItems: Item[], params: SelectionParams = {}) {
  return resolveSelection(activeItems, TODAY, params).selectedFoods.map(({ name }) => name);
}

test('the three most urgent foods are selected by their plain names', () => {
  expect(getSelectedNames(items)).toEqual(['Salmon', 'Milk', 'Cheese']);
});

test.each([
  ['expired food', buildItem({ name: 'Spinach', daysLeft: -1 })],
  ['a second variety of a food', buildItem({ name: 'Skimmed milk', daysLeft: 1 })],
  ['a finished meal', buildItem({ name: 'Leftovers', daysLeft: 0 })],
  ['an unknown name', buildItem({ name: 'Blue tub', daysLeft: 0 })],
])('the default selection skips %s', (_description, item) => {
  expect(getSelectedNames([item, ...items])).toEqual(['Salmon', 'Milk', 'Cheese']);
});

test("itemId selects that item's food alone", () => {
  expect(getSelectedNames(items, { itemId: eggs.id })).toEqual(['Eggs']);
});

test("itemId offers that item's food first", () => {
  expect(resolveSelection(items, TODAY, { itemId: eggs.id }).stockedFoods[0]?.item).toBe(eggs);
});

test("the user's choice replaces itemId", () => {
  expect(getSelectedNames(items, { itemId: eggs.id, foods: 'Cheese,Milk' })).toEqual([
    'Milk',
    'Cheese',
  ]);
});

test('an empty choice selects nothing', () => {
  expect(getSelectedNames(items, { foods: '' })).toEqual([]);
});

test('a choice that is out of stock falls back to the most urgent foods', () => {
  expect(getSelectedNames(items, { foods: 'Leeks' })).toEqual(['Salmon', 'Milk', 'Cheese']);
});
