import { buildCategories, buildShoppingEntry } from '../../../testing/factories';
import { groupEntriesToBuy, sortByName } from './entry-groups';

function buildEntries(...names: string[]) {
  return names.map((name) => buildShoppingEntry({ name }));
}

function getGroupTitles(names: string[], categories = buildCategories()) {
  return groupEntriesToBuy(buildEntries(...names), categories).map((group) => group.title);
}

test('groups follow the order of the aisles', () => {
  const titles = getGroupTitles(['Toilet roll', 'Orange juice', 'Butter', 'Oranges']);

  expect(titles).toEqual(['Produce', 'Dairy', 'Drinks', 'Other']);
});

test('a renamed category keeps its foods', () => {
  const categories = buildCategories().map((category) =>
    category.seed_key === 'produce' ? { ...category, name: 'Veg' } : category,
  );

  expect(getGroupTitles(['Carrots'], categories)).toEqual(['Veg']);
});

test('the foods of a deleted category join Other', () => {
  const categories = buildCategories().filter((category) => category.seed_key !== 'fish');

  expect(getGroupTitles(['Salmon', 'Toilet roll'], categories)).toEqual(['Other']);
});

test('a ticked entry is in no category group', () => {
  expect(groupEntriesToBuy([buildShoppingEntry({ bought: true })], buildCategories())).toEqual([]);
});

test('sorting ignores accents', () => {
  const entries = sortByName(buildEntries('Zucchini', 'éclair', 'Äpfel', 'banana'));

  expect(entries.map((entry) => entry.name)).toEqual(['Äpfel', 'banana', 'éclair', 'Zucchini']);
});
