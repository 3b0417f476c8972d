import { buildShoppingEntry } from '../../../../testing/factories';
import { toItemValues } from './move-to-inventory';

test.each([
  ['12', 12, 'pcs'],
  ['500 g', 500, 'g'],
  ['1,5 L', 1.5, 'l'],
  ['75 cl', 750, 'ml'],
  ['4 pints', 2.272, 'l'],
  ['2 lb', 0.907, 'kg'],
  ['2 dozen', 24, 'pcs'],
  ['3 tins', 3, 'pcs'],
  ['2 × 400 g', 800, 'g'],
])('the quantity %j becomes %d %s', (text, quantity, unit) => {
  expect(toItemValues(buildShoppingEntry({ quantity: text }))).toMatchObject({ quantity, unit });
});

test.each(['a few', '0', '20000 g'])('the quantity %j is kept as a note', (quantity) => {
  expect(toItemValues(buildShoppingEntry({ name: 'Rice', quantity }))).toEqual({
    name: 'Rice',
    added_via: 'shopping',
    note: quantity,
  });
});
