import { buildItem } from '../../../testing/factories';
import { filterItems } from './item-search';

const items = [
  buildItem({ name: 'Strawberries' }),
  buildItem({ name: 'Greek yoghurt', brand: 'Meadow' }),
];

test.each([
  ['strawberry', 'Strawberries'],
  ['yogurt', 'Greek yoghurt'],
  ['meadow greek', 'Greek yoghurt'],
])('searching for "%s" finds %s', (searchText, name) => {
  expect(filterItems(items, { location: null, categoryIds: [], searchText })).toMatchObject([
    { name },
  ]);
});
