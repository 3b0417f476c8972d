import { groupByKey } from '../../shared/arrays';
import { foldText } from '../../shared/text';
import commonFoodNames from './data/common-foods.json';
import { findFood } from './find-food';
import { getPlainName, type Food } from './food';
import { FOOD_TERMS, type FoodTerm } from './food-terms';
import { tokenizeText } from './tokenize';
import { isTypoOf } from './typo';

interface FoodSuggestion {
  /** The name or synonym that matched the query. */
  name: string;
  food: Food;
}

/** One word of a term, with the words that follow it: "milk" and "whole milk" for Whole milk. */
interface SearchEntry extends FoodSuggestion {
  text: string;
  stemmedText: string;
  isFirstWord: boolean;
  /** Lower ranks are suggested first. */
  rank: number;
}

const MIN_TYPO_QUERY_LENGTH = 4;
const UNCOMMON_RANK = commonFoodNames.length;
const COMMON_RANKS = new Map(commonFoodNames.map((name, index) => [name, index]));
const KIND_PENALTIES = { name: 0, synonym: UNCOMMON_RANK, keyword: 4 * UNCOMMON_RANK };
const LATER_WORD_PENALTY = UNCOMMON_RANK;

/** "semi-skimmed  milk" -> "semi", "skimmed", "milk" */
const WORD_PATTERN = /[a-z0-9&']+/g;

function splitWords(text: string): string[] {
  return foldText(text).match(WORD_PATTERN) ?? [];
}

/** Ranks common foods first, then their varieties, then the rest. */
function rankFood(food: Food): number {
  const genericRank = COMMON_RANKS.get(getPlainName(food)) ?? UNCOMMON_RANK;
  return COMMON_RANKS.get(food.name) ?? UNCOMMON_RANK + genericRank / 2;
}

function listEntries({ term, kind, food }: FoodTerm): SearchEntry[] {
  return splitWords(term).map((_word, index, words) => {
    const text = words.slice(index).join(' ');
    const isFirstWord = index === 0;
    const rank = rankFood(food) + KIND_PENALTIES[kind] + (isFirstWord ? 0 : LATER_WORD_PENALTY);
    return { name: term, food, text, stemmedText: tokenizeText(text).join(' '), isFirstWord, rank };
  });
}

function buildSearchIndex(): Map<string, SearchEntry[]> {
  const entries = FOOD_TERMS.flatMap(listEntries).sort((first, second) => first.rank - second.rank);
  return groupByKey(entries, ({ text }) => text.charAt(0));
}

// Built on the first search, to keep it out of start-up.
let searchIndex: Map<string, SearchEntry[]> | undefined;

function findEntries(query: string): SearchEntry[] {
  searchIndex ??= buildSearchIndex();
  const bucket = searchIndex.get(query.charAt(0)) ?? [];
  const stemmedQuery = tokenizeText(query).join(' ');
  const matches = bucket.filter(
    ({ text, stemmedText }) =>
      text.startsWith(query) || `${stemmedText} `.startsWith(`${stemmedQuery} `),
  );
  if (matches.length === 0 && query.length >= MIN_TYPO_QUERY_LENGTH) {
    const prefixLengths = [query.length, query.length + 1, query.length - 1];
    return bucket.filter(({ text }) =>
      prefixLengths.some((length) => isTypoOf(query, text.slice(0, length))),
    );
  }
  const exactMatches = matches.filter(
    ({ isFirstWord, stemmedText }) => isFirstWord && stemmedText === stemmedQuery,
  );
  return [...exactMatches.filter(({ text }) => text === query), ...exactMatches, ...matches];
}

function listCommonFoods(limit: number): FoodSuggestion[] {
  const foods = commonFoodNames.slice(0, limit).flatMap((name) => findFood(name) ?? []);
  return foods.map((food) => ({ name: food.name, food }));
}

/**
 * Returns up to limit foods with a word that starts with query: exact matches first, then the most
 * common. A blank query returns the most common foods.
 */
export function searchFoods(query: string, limit: number): FoodSuggestion[] {
  if (query.trim() === '') return listCommonFoods(limit);
  const suggestionsByFood = new Map<Food, FoodSuggestion>();
  for (const { name, food } of findEntries(splitWords(query).join(' '))) {
    if (!suggestionsByFood.has(food)) suggestionsByFood.set(food, { name, food });
  }
  return [...suggestionsByFood.values()].slice(0, limit);
}
