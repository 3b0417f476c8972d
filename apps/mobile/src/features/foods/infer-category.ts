import type { SeedKey } from '../../services/api/types';
import categoryCues from './data/category-cues.json';
import { findFood } from './find-food';
import type { Food } from './food';
import { FOOD_TERMS } from './food-terms';
import { isNonFood } from './non-food';
import { createPhraseIndex, findPhrases } from './phrase-index';
import { SEED_CATEGORY_NAMES, type SeedCategoryName } from './seed-categories';
import { tokenizeText } from './tokenize';
import { isTypoOf } from './typo';

/** Shorter words are too often one edit from an unrelated food: "lamp", "mink". */
const MIN_CORRECTED_TOKEN_LENGTH = 5;

/** Words and brands that name no food but imply one category: "sparkling", "boneless". */
const CUE_INDEX = createPhraseIndex(
  Object.entries(categoryCues).flatMap(([seedKey, cues]) =>
    cues.map((cue) => [cue, seedKey as SeedKey] as const),
  ),
);

// Built on the first correction, to keep it out of start-up.
let vocabulary: string[] | undefined;

function correctToken(token: string): string {
  vocabulary ??= [...new Set(FOOD_TERMS.flatMap(({ term }) => tokenizeText(term)))];
  if (token.length < MIN_CORRECTED_TOKEN_LENGTH || vocabulary.includes(token)) return token;
  return vocabulary.find((knownToken) => isTypoOf(token, knownToken)) ?? token;
}

function isDefinite(food: Food): boolean {
  return food.role !== 'flavour' && food.role !== 'topping';
}

/**
 * Infers a product's category from, in order: a food that is not a flavour or topping, a cue word
 * ("sparkling grapefruit"), any other food, and a misspelt food.
 */
export function inferSeedKey(title: string): SeedKey {
  const food = findFood(title);
  if (food && isDefinite(food)) return food.seedKey;
  if (isNonFood(title)) return 'other';
  const tokens = tokenizeText(title);
  const [cue] = findPhrases(CUE_INDEX, tokens);
  return (
    cue?.value ?? food?.seedKey ?? findFood(tokens.map(correctToken).join(' '))?.seedKey ?? 'other'
  );
}

export function inferCategoryName(title: string): SeedCategoryName {
  return SEED_CATEGORY_NAMES[inferSeedKey(title)];
}
