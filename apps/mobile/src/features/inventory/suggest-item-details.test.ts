import { buildCategories, buildItem, TODAY } from '../../../testing/factories';
import { suggestItemDetails } from './suggest-item-details';

const context = { categories: buildCategories(), earlierItems: [], today: TODAY };

test.each([
  ['Leftovers', { location: 'fridge', expiry_date: '2027-01-11' }],
  ['Bananas', { category_id: 'produce', location: 'pantry' }],
  ['Frozen peas', { category_id: 'frozen', location: 'freezer' }],
])('%s follows the dictionary', (name, expected) => {
  expect(suggestItemDetails({ name }, context)).toMatchObject(expected);
});

test("an unknown food keeps for its category's default shelf life", () => {
  const details = suggestItemDetails({ name: 'Zzyzx', category_id: 'bakery' }, context);

  expect(details.expiry_date).toBe('2027-01-12');
});

test('an empty name gets no date', () => {
  expect(suggestItemDetails({ name: ' ' }, context).expiry_date).toBeNull();
});

test('a perishable food in the pantry is due today', () => {
  const details = suggestItemDetails({ name: 'Chicken breast', location: 'pantry' }, context);

  expect(details.expiry_date).toBe(TODAY);
});

test('a fresh food in the Canned category gets the shelf life of a tin', () => {
  const details = suggestItemDetails({ name: 'Peaches', category_id: 'canned' }, context);

  expect(details).toMatchObject({ location: 'pantry', expiry_date: '2028-01-08' });
});

test("the household's earlier choice takes precedence over the dictionary", () => {
  const earlierItems = [buildItem({ name: 'Eggs', category_id: 'other', location: 'pantry' })];

  const details = suggestItemDetails({ name: 'eggs' }, { ...context, earlierItems });

  expect(details).toMatchObject({ category_id: 'other', location: 'pantry' });
});

test('an earlier frozen item does not change the suggested location', () => {
  const earlierItems = [buildItem({ name: 'Milk', location: 'freezer' })];

  const details = suggestItemDetails({ name: 'Milk' }, { ...context, earlierItems });

  expect(details.location).toBe('fridge');
});

test('a food of a deleted category goes to Other', () => {
  const categories = context.categories.filter(({ id }) => id !== 'dairy');

  const details = suggestItemDetails({ name: 'Milk' }, { ...context, categories });

  expect(details.category_id).toBe('other');
});

test('a tinned food filed under Fish keeps as fresh fish does', () => {
  const details = suggestItemDetails({ name: 'Tuna', category_id: 'fish' }, context);

  expect(details).toMatchObject({ location: 'fridge', expiry_date: '2027-01-10' });
});

test.each([
  ['Chicken soup', '2027-01-11'],
  ['Basmati rice', '2027-01-09'],
])('%s in the fridge does not get its pantry date', (name, expectedDate) => {
  expect(suggestItemDetails({ name, location: 'fridge' }, context).expiry_date).toBe(expectedDate);
});

test('a tin that is added as opened goes in the fridge', () => {
  expect(suggestItemDetails({ name: 'Baked beans', opened: true }, context).location).toBe(
    'fridge',
  );
});
