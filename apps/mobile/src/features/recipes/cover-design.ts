import type { SeedKey } from '../../services/api/types';
import type { Tone } from '../../shared/theme';
import type { IllustrationName } from '../foods/illustration-icons';
import { findMentions } from '../foods/mentions';
import { createPhraseIndex, findPhrases } from '../foods/phrase-index';
import { tokenizeText } from '../foods/tokenize';
import dishes from './data/dishes.json';
import type { Ingredient } from './ingredients';

interface Dish {
  illustration: IllustrationName;
  tone: Tone;
}

interface CoverDesign {
  dish: Dish;
  /** The recipe's fresh foods, with those of its title first. */
  sideIllustrations: IllustrationName[];
}

const DEFAULT_DISH: Dish = { illustration: 'shallow-pan-of-food', tone: 'green' };
const FRESH_SEED_KEYS: SeedKey[] = ['produce', 'meat', 'fish', 'dairy'];

const DISH_INDEX = createPhraseIndex(
  dishes.flatMap(({ terms, ...dish }) => terms.map((term) => [term, dish as Dish] as const)),
);

/** Chooses the pictures for a recipe without a photo. */
export function buildCoverDesign(title: string, ingredients: Ingredient[]): CoverDesign {
  const tokens = tokenizeText(title);
  const dish = findPhrases(DISH_INDEX, tokens)[0]?.value ?? DEFAULT_DISH;
  const titleFoods = findMentions(tokens)
    .foodMentions.map(({ value }) => value.food)
    .reverse();
  const illustrations = [...titleFoods, ...ingredients.flatMap(({ food }) => food ?? [])]
    .filter((food) => FRESH_SEED_KEYS.includes(food.seedKey))
    .map((food) => food.illustration)
    .filter((illustration) => illustration !== dish.illustration);
  return { dish, sideIllustrations: [...new Set(illustrations)] };
}
