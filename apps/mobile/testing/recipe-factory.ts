import type { RecipeResponse } from '../src/services/api/types';

export function buildRecipe(
  title: string,
  ingredients: string[],
  overrides: Partial<RecipeResponse> = {},
): RecipeResponse {
  return {
    id: title,
    title,
    image: null,
    ingredients,
    ingredient_count: ingredients.length,
    total_minutes: 20,
    source_url: `https://example.com/${encodeURIComponent(title)}`,
    ...overrides,
  };
}
