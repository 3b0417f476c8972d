import type { Food } from './food';
import { FOODS } from './food-dictionary';

export interface FoodTerm {
  term: string;
  kind: 'name' | 'synonym' | 'keyword';
  food: Food;
}

function listTerms(food: Food): FoodTerm[] {
  return [
    { term: food.name, kind: 'name', food },
    ...food.synonyms.map((term): FoodTerm => ({ term, kind: 'synonym', food })),
    ...(food.keywords ?? []).map((term): FoodTerm => ({ term, kind: 'keyword', food })),
  ];
}

/** Every term by which the dictionary knows a food. */
export const FOOD_TERMS: readonly FoodTerm[] = FOODS.flatMap(listTerms);
