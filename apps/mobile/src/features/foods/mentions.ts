import nonFoodTerms from './data/non-food-terms.json';
import { FOOD_TERMS, type FoodTerm } from './food-terms';
import { createPhraseIndex, findPhrases, type PhraseMatch } from './phrase-index';

export type Mention = PhraseMatch<FoodTerm>;

interface Mentions {
  foodMentions: Mention[];
  hasNonFoodTerm: boolean;
}

// One index holds both kinds, so that the longer term wins: "angel hair" is pasta, "hair" is not.
const TERM_INDEX = createPhraseIndex<FoodTerm | 'nonFood'>([
  ...FOOD_TERMS.map((entry) => [entry.term, entry] as const),
  ...nonFoodTerms.map((term) => [term, 'nonFood'] as const),
]);

/** Returns every dictionary term that occurs in tokens. */
export function findMentions(tokens: string[]): Mentions {
  const matches = findPhrases(TERM_INDEX, tokens);
  const foodMentions = matches.filter((match): match is Mention => match.value !== 'nonFood');
  return { foodMentions, hasNonFoodTerm: foodMentions.length < matches.length };
}
