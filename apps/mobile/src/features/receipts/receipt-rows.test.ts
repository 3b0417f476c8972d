import { buildCategories } from '../../../testing/factories';
import type { ReceiptCandidate } from './parse-receipt';
import { appendReceiptRows, createReceiptRow } from './receipt-rows';

function buildRow(overrides: Partial<ReceiptCandidate> = {}) {
  const candidate: ReceiptCandidate = {
    sourceText: 'MILK',
    name: 'Milk',
    categoryName: 'Dairy',
    isFood: true,
    quantity: 1,
    unit: 'pcs',
    price: 1.1,
    ...overrides,
  };
  return createReceiptRow(candidate, buildCategories());
}

test('a row that is not food starts unselected', () => {
  expect(buildRow({ isFood: false }).isSelected).toBe(false);
});

test('a category that follows from the name stays a suggestion', () => {
  expect(buildRow().values).not.toHaveProperty('category_id');
});

test('a category from a department heading is kept', () => {
  expect(buildRow({ name: 'Spinach', categoryName: 'Frozen' }).values.category_id).toBe('frozen');
});

test('a name is cut to 60 characters', () => {
  expect(buildRow({ name: 'a'.repeat(61) }).values.name).toHaveLength(60);
});

test('a quantity above the limit is dropped', () => {
  expect(buildRow({ quantity: 10_000, unit: 'g' }).values).toEqual({ name: 'Milk', price: 1.1 });
});

test('repeats merge into one row with the totals', () => {
  const rows = appendReceiptRows([buildRow()], [buildRow({ quantity: 2, price: 2.2 })]);

  expect(rows).toMatchObject([{ values: { quantity: 3, price: 3.3 } }]);
});

test('a merged row has no price when one price is unreadable', () => {
  const rows = appendReceiptRows([], [buildRow(), buildRow({ price: null })]);

  expect(rows).toMatchObject([{ values: { price: null } }]);
});

test.each<Partial<ReceiptCandidate>>([
  { name: 'Butter' },
  { unit: 'l' },
  { categoryName: 'Frozen' },
  { quantity: 9999 },
])('a row with %j stays separate', (overrides) => {
  expect(appendReceiptRows([buildRow()], [buildRow(overrides)])).toHaveLength(2);
});
