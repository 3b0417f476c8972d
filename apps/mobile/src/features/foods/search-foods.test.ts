import { searchFoods } from './search-foods';

const searchNames = (query: string, limit = 8) => searchFoods(query, limit).map(({ name }) => name);

describe('searchFoods', () => {
  it.each([
    ['mi', 'Milk'],
    ['ba', 'Bananas'],
    [' EG', 'Eggs'],
  ])('suggests the most common food first for "%s"', (query, expectedName) => {
    expect(searchNames(query)[0]).toBe(expectedName);
  });

  it('puts an exact name before a more common food', () => {
    expect(searchNames('gin', 2)).toEqual(['Gin', 'Ginger']);
  });

  it('matches a later word of a name', () => {
    expect(searchNames('milk')).toContain('Oat milk');
  });

  it('matches a plural query to singular compounds', () => {
    expect(searchNames('strawberries')).toContain('Strawberry jam');
  });

  it('suggests the synonym that was typed', () => {
    expect(searchFoods('zucc', 1)).toMatchObject([
      { name: 'Zucchini', food: { name: 'Courgettes' } },
    ]);
  });

  it('ignores accents', () => {
    expect(searchNames('creme fr')).toEqual(['Crème fraîche']);
  });

  it.each([
    ['brocoli', 'Broccoli'],
    ['mlik', 'Milk'],
    ['bannana', 'Bananas'],
  ])('tolerates the typo in "%s"', (query, expectedName) => {
    expect(searchNames(query)[0]).toBe(expectedName);
  });

  it('suggests each food once', () => {
    const foods = searchFoods('yog', 20).map(({ food }) => food);

    expect(new Set(foods).size).toBe(foods.length);
  });

  it('returns no more than the limit', () => {
    expect(searchNames('c', 3)).toHaveLength(3);
  });

  it('suggests the most common foods for a blank query', () => {
    expect(searchNames(' ', 3)).toEqual(['Milk', 'Eggs', 'Bread']);
  });

  it.each(['?', '42', 'xqzzy'])('suggests nothing for "%s"', (query) => {
    expect(searchNames(query)).toEqual([]);
  });
});
