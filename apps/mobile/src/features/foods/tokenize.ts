import { memoizeByString } from '../../shared/memoize';
import { foldText } from '../../shared/text';
import spellings from './data/spellings.json';

/** "goat's" -> "goats" */
const APOSTROPHE_PATTERN = /'/g;
/** "half & half, 2l" -> "half", "&", "half", ",", "l" */
const WORD_OR_SEPARATOR_PATTERN = /[a-z]+|[&,;:()]/g;
/** "eggs", but not "bass" or "hummus" */
const PLURAL_ENDING_PATTERN = /([a-z][^su])s$/;
/** "tomatoe", "peache", "berrie": what PLURAL_ENDING_PATTERN leaves of "-es" */
const RESIDUAL_E_PATTERN = /(i|o|ch|sh|x|ss)e$/;
/** "berry" -> "berri", the stem of "berries" */
const FINAL_Y_PATTERN = /y$/;

const SPELLINGS = new Map(Object.entries(spellings));

/** Plurals that name a food although their singular is an adjective or a different food. */
const INVARIANT_WORDS = new Set(['greens', 'crisps', 'sweets', 'chips', 'franks', 'wraps']);

function stemWord(word: string): string {
  if (INVARIANT_WORDS.has(word)) return word;
  return word
    .replace(PLURAL_ENDING_PATTERN, '$1')
    .replace(RESIDUAL_E_PATTERN, '$1')
    .replace(FINAL_Y_PATTERN, 'i');
}

const getToken = memoizeByString((word) => stemWord(SPELLINGS.get(word) ?? word));

/**
 * Splits text into tokens that are equal across case, accents, plurals and regional spellings.
 * Digits are dropped. Punctuation that ends a phrase is kept as a token of its own.
 */
export function tokenizeText(text: string): string[] {
  const words =
    foldText(text).replace(APOSTROPHE_PATTERN, '').match(WORD_OR_SEPARATOR_PATTERN) ?? [];
  return words.map(getToken);
}
