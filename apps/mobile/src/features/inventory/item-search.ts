import type { Item, StorageLocation } from '../../services/api/types';
import { foldText } from '../../shared/text';

export interface ItemFilter {
  /** Null selects every location. */
  location: StorageLocation | null;
  /** An empty array selects every category. */
  categoryIds: string[];
  searchText: string;
}

// Unicode normalisation is a native call in Hermes, too slow to repeat for every row and keystroke.
const foldedTextsByItem = new WeakMap<Item, { name: string; brand: string }>();

export function getFoldedTexts(item: Item): { name: string; brand: string } {
  let foldedTexts = foldedTextsByItem.get(item);
  if (!foldedTexts) {
    foldedTexts = { name: foldText(item.name), brand: foldText(item.brand ?? '') };
    foldedTextsByItem.set(item, foldedTexts);
  }
  return foldedTexts;
}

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
