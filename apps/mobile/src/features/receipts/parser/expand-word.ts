import { distance } from 'fastest-levenshtein';
import categoryCues from '../../foods/data/category-cues.json';
import nonFoodTerms from '../../foods/data/non-food-terms.json';
import { FOOD_TERMS } from '../../foods/food-terms';
import { tokenizeText } from '../../foods/tokenize';
import abbreviations from '../data/abbreviations.json';
import { DESCRIPTOR_WORDS, GENERAL_WORDS, OWN_LABELS } from '../data/name-words';
import { splitWords } from './phrases';

interface Vocabulary {
  /** The words that `inferWord` may return, the most frequent first. Food brands are left out. */
  candidates: string[];
  knownTokens: Set<string>;
}

const MIN_ABBREVIATION_LENGTH = 3;
const MIN_TRUNCATED_LENGTH = 4;
/** Shorter words are too often one edit from an unrelated food: `reach`, `clover`. */
const MIN_MISSPELT_LENGTH = 7;
const CONFUSABLE_LETTERS = ['hmnw', 'iltj', 'odq', 'ef', 'cg', 'uvy'];

/** Till abbreviations. A key of two words also matches when a slash joins them: `S/BERRY`. */
export const EXPANSIONS = new Map(Object.entries(abbreviations));

// Built on first use, to keep it out of start-up.
let vocabulary: Vocabulary | undefined;

function buildVocabulary(): Vocabulary {
  const foodNames = FOOD_TERMS.filter(({ kind }) => kind !== 'keyword').map(({ term }) => term);
  const phrases = [
    ...foodNames,
    ...EXPANSIONS.values(),
    ...GENERAL_WORDS,
    ...DESCRIPTOR_WORDS,
    ...nonFoodTerms,
  ];
  const countByWord = new Map<string, number>();
  for (const word of splitWords(phrases.join(' '))) {
    countByWord.set(word, (countByWord.get(word) ?? 0) + 1);
  }
  const brands = [
    ...FOOD_TERMS.map(({ term }) => term),
    ...Object.values(categoryCues).flat(),
    ...OWN_LABELS,
  ];
  return {
    candidates: [...countByWord]
      .sort((first, second) => second[1] - first[1])
      .map(([word]) => word),
    knownTokens: new Set(tokenizeText([...phrases, ...brands].join(' '))),
  };
}

function getVocabulary(): Vocabulary {
  return (vocabulary ??= buildVocabulary());
}

export function isKnownWord(word: string): boolean {
  return EXPANSIONS.has(word) || getVocabulary().knownTokens.has(tokenizeText(word).join(''));
}

/** Returns the most frequent dictionary word that matches pattern. */
export function findWord(pattern: RegExp): string | undefined {
  return getVocabulary().candidates.find((candidate) => pattern.test(candidate));
}

/** Example: `sourdoug` */
function completeTruncatedWord(word: string): string | undefined {
  return word.length < MIN_TRUNCATED_LENGTH ? undefined : findWord(new RegExp(`^${word}`));
}

/** Example: `prsly`. A doubled consonant is printed once, and the last letters may be cut too. */
function restoreVowels(word: string): string | undefined {
  const vowelCount = word.slice(1).replace(/[^aeiou]/g, '').length;
  if (vowelCount > word.length / 4) return undefined;
  const body = word.replace(/./g, '$&+[aeiouy]*');
  const wholeWord = findWord(new RegExp(`^${body}s?$`));
  if (word.length < MIN_TRUNCATED_LENGTH) return wholeWord;
  return wholeWord ?? findWord(new RegExp(`^${body}`));
}

/** Example: `shahpoo` */
function correctMisreadWord(word: string): string | undefined {
  if (word.length <= MIN_TRUNCATED_LENGTH) return undefined;
  const body = word.replace(
    /./g,
    (letter) => `[${CONFUSABLE_LETTERS.find((group) => group.includes(letter)) ?? letter}]`,
  );
  const neighbours = getVocabulary().candidates.filter(
    (candidate) => candidate.length >= word.length && distance(word, candidate) === 1,
  );
  const confusableWord = neighbours.find((candidate) => new RegExp(`^${body}$`).test(candidate));
  if (word.length < MIN_MISSPELT_LENGTH) return confusableWord;
  return confusableWord ?? neighbours.find((candidate) => candidate.startsWith(word.charAt(0)));
}

/** Example: `chknbreast` */
function splitCompoundWord(word: string): string | undefined {
  const lastIndex = word.length - MIN_ABBREVIATION_LENGTH;
  for (let index = lastIndex; index >= MIN_ABBREVIATION_LENGTH; index -= 1) {
    const parts = [word.slice(0, index), word.slice(index)];
    if (parts.every(isKnownWord)) {
      return parts.map((part) => EXPANSIONS.get(part) ?? part).join(' ');
    }
  }
  return undefined;
}

/** Returns the dictionary word that an unknown word most likely stands for, or word itself. */
export function inferWord(word: string): string {
  if (word.length < MIN_ABBREVIATION_LENGTH || isKnownWord(word)) return word;
  return (
    completeTruncatedWord(word) ??
    restoreVowels(word) ??
    correctMisreadWord(word) ??
    splitCompoundWord(word) ??
    word
  );
}
