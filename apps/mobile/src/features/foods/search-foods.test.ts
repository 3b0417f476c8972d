import { searchFoods } from './search-foods';

function searchNames(query: string, limit = 8) {
  return searchFoods(query, limit).map(({ name }) => name);
}

describe('searchFoods', () => {
  test.each([
    ['mi', 'Milk'],
    ['ba', 'Bananas'],
    [' EG', 'Eggs'],
  ])('suggests the most common food first for "%s"', (query, expectedName) => {
    expect(searchNames(query)[0]).toBe(expectedName);
  });

  test('puts an exact name before a more common food', () => {
    expect(searchNames('gin', 2)).toEqual(['Gin', 'Ginger']);
  });

  test('matches a later word of a name', () => {
    expect(searchNames('milk')).toContain('Oat milk');
  });

  test('matches a plural query to singular compounds', () => {
    expect(searchNames('strawberries')).toContain('Strawberry jam');
  });

  test('suggests the synonym that was typed', () => {
    expect(searchFoods('zucc', 1)).toMatchObject([
      { name: 'Zucchini', food: { name: 'Courgettes' } },
    ]);
  });

  test('ignores accents', () => {
    expect(searchNames('creme fr')).toEqual(['Crème fraîche']);
  });

  test.each([
    ['brocoli', 'Broccoli'],
    ['mlik', 'Milk'],
    ['bannana', 'Bananas'],
  ])('tolerates the typo in "%s"', (query, expectedName) => {
    expect(searchNames(query)[0]).toBe(expectedName);
  });

  test('suggests each food once', () => {
    const foods = searchFoods('yog', 20).map(({ food }) => food);

    expect(new Set(foods).size).toBe(foods.length);
  });

  test('returns no more than the limit', () => {
    expect(searchNames('c', 3)).toHaveLength(3);
  });

  test('suggests the most common foods for a blank query', () => {
    expect(searchNames(' ', 3)).toEqual(['Milk', 'Eggs', 'Bread']);
  });

  test.each(['?', '42', 'xqzzy'])('suggests nothing for "%s"', (query) => {
    expect(searchNames(query)).toEqual([]);
  });
});
