import type { Food } from './food';
import { findProcessedFood } from './food-form';
import { findHeadTerm } from './head-term';
import { tokenizeText } from './tokenize';

interface FoodMatch {
  food: Food;
  /** The food's name in the text's own dialect: "Cilantro" where the food is Coriander. */
  term: string;
}

/** Twice the item limit of a household, so that one inventory never evicts itself. */
const MAX_CACHE_SIZE = 5000;

const matchesByText = new Map<string, FoodMatch | undefined>();

function computeMatch(text: string): FoodMatch | undefined {
  const tokens = tokenizeText(text);
  const head = findHeadTerm(tokens);
  if (!head) return undefined;
  const processedFood = findProcessedFood(head.food, tokens);
  if (processedFood) return { food: processedFood, term: processedFood.name };
  return { food: head.food, term: head.kind === 'keyword' ? head.food.name : head.term };
}

/** Matches an item name, product title, receipt row or ingredient to the dictionary. Memoized. */
export function matchFood(text: string): FoodMatch | undefined {
  if (!matchesByText.has(text)) {
    if (matchesByText.size >= MAX_CACHE_SIZE) matchesByText.clear();
    matchesByText.set(text, computeMatch(text));
  }
  return matchesByText.get(text);
}

/** Returns the food that text names: Whole milk for "Acme Whole Milk 2L". */
export function findFood(text: string): Food | undefined {
  return matchFood(text)?.food;
}
