import type { FoodRole } from './food';
import type { FoodTerm } from './food-terms';
import { findMentions, type Mention } from './mentions';
import { tokenizeText } from './tokenize';

// "Activia strawberry" is yoghurt, but "Quaker rice" is rice: a keyword ranks between the roles.
const PRECEDENCE: Record<FoodRole | 'keyword', number> = {
  flavour: 0,
  topping: 1,
  keyword: 2,
  ingredient: 3,
  protein: 4,
  product: 5,
};

const NEGATING_PREFIXES = new Set(tokenizeText('no non zero low less reduced added without'));
const NEGATING_SUFFIXES = new Set(tokenizeText('free flavour scented'));
const CLAUSE_PREPOSITIONS = new Set(tokenizeText('with in for'));

/** Returns whether the text only describes itself by the food: "no salt", "cheese flavour". */
function isNegated({ startIndex, endIndex, value }: Mention, tokens: string[]): boolean {
  const isFreeRange = tokens[endIndex + 1] === 'range';
  if (isFreeRange || value.food.role === 'product') return false;
  return (
    NEGATING_PREFIXES.has(tokens[startIndex - 1] ?? '') ||
    NEGATING_SUFFIXES.has(tokens[endIndex] ?? '')
  );
}

/** Narrows mentions to those that satisfy predicate, unless none does. */
function preferMentions(mentions: Mention[], predicate: (mention: Mention) => boolean): Mention[] {
  return mentions.some(predicate) ? mentions.filter(predicate) : mentions;
}

/** Keeps the subject: "tuna" of "tuna in olive oil", and "lemon" of "juice of a lemon". */
function selectMainClause(mentions: Mention[], tokens: string[]): Mention[] {
  const prepositionIndex = tokens.findIndex((token) => CLAUSE_PREPOSITIONS.has(token));
  const ofIndex = tokens.indexOf('of');
  const mainMentions = preferMentions(mentions, ({ startIndex }) => startIndex < prepositionIndex);
  return preferMentions(mainMentions, ({ endIndex }) => endIndex > ofIndex);
}

function getPrecedence({ value }: Mention): number {
  return PRECEDENCE[value.kind === 'keyword' ? 'keyword' : value.food.role];
}

/** Returns the term that says what the text is: highest in precedence, then last in the text. */
export function findHeadTerm(tokens: string[]): FoodTerm | undefined {
  const { foodMentions, hasNonFoodTerm } = findMentions(tokens);
  if (hasNonFoodTerm) return undefined;
  const mentions = foodMentions.filter((mention) => !isNegated(mention, tokens));
  const [head] = selectMainClause(mentions, tokens).sort(
    (first, second) =>
      getPrecedence(second) - getPrecedence(first) || second.endIndex - first.endIndex,
  );
  return head?.value;
}
