import { buildItem, buildRecipe, TODAY } from '../../../testing/factories';
import type { RecipeResponse } from '../../services/api/types';
import { resolveSelection } from './food-selection';
import { rankRecipes } from './rank-recipes';

const items = [
  buildItem({ name: 'Spinach', daysLeft: -1 }),
  buildItem({ name: 'Whole milk', daysLeft: 1 }),
  buildItem({ name: 'Courgettes', daysLeft: 2 }),
  buildItem({ name: 'Strawberries', daysLeft: 3 }),
  buildItem({ name: 'Cheddar', daysLeft: 20 }),
];
const { stockedFoods, selectedFoods } = resolveSelection(items, TODAY, {});

function getSuggestions(...recipes: RecipeResponse[]) {
  return rankRecipes(recipes, stockedFoods, selectedFoods);
}

function getMissingNames(ingredients: string[]) {
  const [suggestion] = getSuggestions(buildRecipe('Supper', ['100 ml milk', ...ingredients]));
  return suggestion?.missingIngredients.map(({ name }) => name);
}

test('a recipe that uses more of the selected food comes first', () => {
  const suggestions = getSuggestions(
    buildRecipe('Warm milk', ['200 ml milk']),
    buildRecipe('Gratin', ['200 ml milk', '2 courgettes', '1 onion', '2 eggs']),
  );

  expect(suggestions.map(({ recipe }) => recipe.title)).toEqual(['Gratin', 'Warm milk']);
});

test('among equals, the recipe with fewer missing ingredients comes first', () => {
  const suggestions = getSuggestions(
    buildRecipe('Custard', ['200 ml milk', '2 eggs']),
    buildRecipe('Cheese sauce', ['200 ml milk', '50 g cheese', 'Salt']),
  );

  expect(suggestions.map(({ recipe }) => recipe.title)).toEqual(['Cheese sauce', 'Custard']);
});

test('coconut milk does not count as milk', () => {
  expect(getSuggestions(buildRecipe('Curry', ['400 ml coconut milk']))).toEqual([]);
});

test.each([
  '2 zucchini',
  '100 g grated cheese',
  '150 g mixed berries',
  '1 tbsp oil',
  'Salt',
  '1 litre water',
])('"%s" is not missing', (line) => {
  expect(getMissingNames([line])).toEqual([]);
});

test('an ingredient whose only item has expired is missing', () => {
  expect(getMissingNames(['100 g spinach'])).toEqual(['Spinach']);
});

test('one berry does not substitute for another', () => {
  expect(getMissingNames(['100 g blueberries'])).toEqual(['Blueberries']);
});
