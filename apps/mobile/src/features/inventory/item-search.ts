import type { Item, StorageLocation } from '../../services/api/types';
import { memoizeByObject } from '../../shared/memoize';
import { foldText } from '../../shared/text';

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

function containsWord(item: Item, foldedWord: string): boolean {
  const { name, brand } = getFoldedTexts(item);
  return name.includes(foldedWord) || brand.includes(foldedWord);
}

export function filterItems(
  items: readonly Item[],
  { location, categoryIds, searchText }: ItemFilter,
): Item[] {
  const searchWords = foldText(searchText).split(/\s+/).filter(Boolean);
  return items.filter(
    (item) =>
      (location === null || item.location === location) &&
      (categoryIds.length === 0 || categoryIds.includes(item.category_id)) &&
      searchWords.every((word) => containsWord(item, word)),
  );
}
