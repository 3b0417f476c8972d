import { buildItem } from '../../../../testing/factories';
import { getOpeningQuantity } from './portions';

test.each([
  ['Baked beans', 1],
  ['Eggs', 4],
])('opening 4 pieces of %s proposes %i', (name, expectedQuantity) => {
  expect(getOpeningQuantity(buildItem({ name, quantity: 4 }))).toBe(expectedQuantity);
});
