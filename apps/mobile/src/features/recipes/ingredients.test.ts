import { parseIngredients } from './ingredients';

test.each([
  ['2 leeks, sliced', 'Leeks'],
  ['1 lemon, zest and juice', 'Lemons'],
  ['2 cups (250 g) all-purpose flour', 'All-purpose flour'],
  ['4 skinless, boneless chicken thighs', 'Chicken thighs'],
  ['1½ cups of caramel bits', 'Caramel bits'],
])('"%s" is named %s', (line, expectedName) => {
  expect(parseIngredients([line])).toMatchObject([{ name: expectedName }]);
});

test.each([
  'Pinch of salt',
  'Salt and black pepper',
  '½ tsp pepper',
  '2 tbsp extra-virgin olive oil',
  '500 ml boiling water',
  'Parsley (optional)',
])('"%s" is not required', (line) => {
  expect(parseIngredients([line])).toMatchObject([{ isRequired: false }]);
});

test.each(['1 pepper, diced', '200 ml coconut water', '1 tin tuna in olive oil'])(
  '"%s" is required',
  (line) => {
    expect(parseIngredients([line])).toMatchObject([{ isRequired: true }]);
  },
);

test('a heading is not an ingredient', () => {
  expect(parseIngredients(['For the sauce:'])).toEqual([]);
});

test('an unknown ingredient is cut to the length of a shopping entry', () => {
  expect(parseIngredients(['x'.repeat(90)])[0]?.name).toHaveLength(60);
});
