import type { RecipeResponse } from '../../services/api/types';
import { canSupplyIngredient, type Ingredient, parseIngredients } from './ingredients';
import type { StockedFood } from './stocked-foods';

/** A recipe, matched against the household's inventory. */
export interface RecipeSuggestion {
  recipe: RecipeResponse;
  ingredients: Ingredient[];
  /** The selected foods that the recipe uses, most urgent first. */
  selectedFoods: StockedFood[];
  /** The household's other foods that it uses, most urgent first. */
  otherFoods: StockedFood[];
  missingIngredients: Ingredient[];
}

function buildSuggestion(
  recipe: RecipeResponse,
  stockedFoods: StockedFood[],
  selectedFoods: StockedFood[],
): RecipeSuggestion {
  const ingredients = parseIngredients(recipe.ingredients);
  const usedFoods = stockedFoods.filter(({ food }) =>
    ingredients.some((ingredient) => canSupplyIngredient(food, ingredient)),
  );
  return {
    recipe,
    ingredients,
    selectedFoods: usedFoods.filter((usedFood) => selectedFoods.includes(usedFood)),
    otherFoods: usedFoods.filter((usedFood) => !selectedFoods.includes(usedFood)),
    missingIngredients: ingredients.filter(
      (ingredient) =>
        ingredient.isRequired &&
        !usedFoods.some(({ food }) => canSupplyIngredient(food, ingredient)),
    ),
  };
}

/**
 * Orders recipes by how many of selectedFoods they use, then by how few ingredients are missing.
 * Drops a recipe that uses none: the server's text search can offer almond milk for "milk".
 */
export function rankRecipes(
  recipes: readonly RecipeResponse[],
  stockedFoods: StockedFood[],
  selectedFoods: StockedFood[],
): RecipeSuggestion[] {
  return recipes
    .map((recipe) => buildSuggestion(recipe, stockedFoods, selectedFoods))
    .filter((suggestion) => suggestion.selectedFoods.length > 0)
    .sort(
      (first, second) =>
        second.selectedFoods.length - first.selectedFoods.length ||
        first.missingIngredients.length - second.missingIngredients.length,
    );
}
