import { buildItem, buildShoppingEntry, NOW, TODAY } from '../../../testing/factories';
import type { Item } from '../../services/api/types';
import { buildStockIndex, describeStock, listDepletedItems } from './stock';

describe('describeStock', () => {
  function getNote(entryName: string, ...items: Parameters<typeof buildItem>[0][]) {
    return describeStock(buildStockIndex(items.map(buildItem)), { name: entryName }, TODAY);
  }

  test.each([
    [{ quantity: 6, daysLeft: 3 }, '6, 3 days left'],
    [{ quantity: 6, daysLeft: 0 }, '6, expires today'],
    [{ quantity: 500, unit: 'g' as const }, '500 g'],
  ])('an item with %j reads "%s"', (fields, expectedText) => {
    expect(getNote('egg', { name: 'Eggs', ...fields })).toBe(`Already at home: ${expectedText}`);
  });

  test.each([
    ['Milk', 'Acme Whole Milk 2L'],
    ['Cheddar', 'Mature cheddar'],
    ['Free-range eggs', 'Eggs'],
    ['Cilantro', 'Coriander'],
  ])('the note of %s names the item %s', (entryName, name) => {
    expect(getNote(entryName, { name })).toBe(`Already at home: ${name}, 1`);
  });

  test.each([
    ['Butter', 'Peanut butter'],
    ['Milk', 'Coconut milk'],
    ['Skimmed milk', 'Whole milk'],
    ['Oranges', 'Orange juice'],
    ['Fanta', 'Sprite'],
  ])('%s has no note for %s', (entryName, name) => {
    expect(getNote(entryName, { name })).toBeUndefined();
  });

  test('a food outside the dictionary matches by its name', () => {
    expect(getNote('zorbles', { name: 'Zorbles' })).toBe('Already at home: 1');
  });

  test('an expired item does not count as being at home', () => {
    expect(getNote('egg', { name: 'Eggs', daysLeft: -1 })).toBe("What's at home has expired");
  });

  test('an unexpired item takes precedence over an expired one', () => {
    expect(getNote('Milk', { daysLeft: -2 }, { daysLeft: 4 })).toBe(
      'Already at home: 1, 4 days left',
    );
  });

  test('items beyond the two most urgent are counted', () => {
    expect(getNote('Milk', { daysLeft: 9 }, { daysLeft: 1 }, { daysLeft: 4 })).toBe(
      'Already at home: 1, 1 day left · 1, 4 days left · 1 more',
    );
  });
});

describe('listDepletedItems', () => {
  function buildUsedItem(overrides: Partial<Item> = {}) {
    return buildItem({ name: 'Whole milk', status: 'used', closed_at: NOW, ...overrides });
  }

  test('a food used twice is offered once', () => {
    const items = [buildUsedItem(), buildUsedItem({ name: 'whole milk' })];

    expect(listDepletedItems(items, buildStockIndex([]), [], TODAY)).toEqual([items[0]]);
  });

  test.each<[string, Partial<Item>]>([
    ['was thrown away', { status: 'discarded' }],
    ['was used over 30 days ago', { closed_at: '2026-12-07T12:00:00Z' }],
  ])('a food that %s is not offered', (_description, overrides) => {
    expect(listDepletedItems([buildUsedItem(overrides)], buildStockIndex([]), [], TODAY)).toEqual(
      [],
    );
  });

  test('a food that is still in stock is not offered', () => {
    const stock = buildStockIndex([buildItem({ name: 'Whole milk' })]);

    expect(listDepletedItems([buildUsedItem()], stock, [], TODAY)).toEqual([]);
  });

  test.each(['Whole milk', 'Milk'])('a food listed as %s is not offered', (name) => {
    const entries = [buildShoppingEntry({ name })];

    expect(listDepletedItems([buildUsedItem()], buildStockIndex([]), entries, TODAY)).toEqual([]);
  });
});
