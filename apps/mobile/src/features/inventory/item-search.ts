import type { Item, StorageLocation } from '../../services/api/types';
import { memoizeByObject } from '../../shared/memoize';
import { foldText } from '../../shared/text';
import { tokenizeText } from '../foods/tokenize';

export interface ItemFilter {
  /** Null selects every location. */
  location: StorageLocation | null;
  /** An empty array selects every category. */
  categoryIds: string[];
  searchText: string;
}

// Unicode normalization is a native call in Hermes, too slow to repeat for every row and keystroke.
export const getFoldedTexts = memoizeByObject(({ name, brand }: Item) => ({
  name: foldText(name),
  brand: foldText(brand ?? ''),
}));

/** Tokens make "strawberry" find Strawberries, and "yogurt" find Yoghurt. */
const getNameTokens = memoizeByObject(({ name }: Item) => tokenizeText(name));

function createWordMatcher(foldedWord: string): (item: Item) => boolean {
  const token = tokenizeText(foldedWord).join(' ');
  return (item) => {
    const { name, brand } = getFoldedTexts(item);
    return (
      name.includes(foldedWord) || brand.includes(foldedWord) || getNameTokens(item).includes(token)
    );
  };
}

export function filterItems(
  items: readonly Item[],
  { location, categoryIds, searchText }: ItemFilter,
): Item[] {
  const wordMatchers = foldText(searchText).split(/\s+/).filter(Boolean).map(createWordMatcher);
  return items.filter(
    (item) =>
      (location === null || item.location === location) &&
      (categoryIds.length === 0 || categoryIds.includes(item.category_id)) &&
      wordMatchers.every((matchesWord) => matchesWord(item)),
  );
}
