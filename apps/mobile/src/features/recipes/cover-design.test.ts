import { lightTheme } from '../../shared/theme';
import { ILLUSTRATION_ICONS } from '../foods/illustration-icons';
import { buildCoverDesign } from './cover-design';
import dishes from './data/dishes.json';
import { parseIngredients } from './ingredients';

test.each([
  ['Creamy salmon chowder', 'pot-of-food'],
  ['Tuna pasta salad', 'green-salad'],
  ['Sunday surprise', 'shallow-pan-of-food'],
])('"%s" is drawn as %s', (title, expectedIllustration) => {
  expect(buildCoverDesign(title, []).dish.illustration).toBe(expectedIllustration);
});

test("the title's food comes before the other fresh ingredients", () => {
  const ingredients = parseIngredients(['100 g flour', '2 eggs', '150 g strawberries']);

  expect(buildCoverDesign('Strawberry pancakes', ingredients).sideIllustrations).toEqual([
    'strawberry',
    'egg',
  ]);
});

test('every dish names an illustration that exists', () => {
  expect(dishes.filter(({ illustration }) => !(illustration in ILLUSTRATION_ICONS))).toEqual([]);
});

test('every dish names a tone that exists', () => {
  expect(dishes.filter(({ tone }) => !(tone in lightTheme.colors))).toEqual([]);
});
