import type { Item } from '../../../services/api/types';
import { capitalizeText, foldText } from '../../../shared/text';
import { searchFoods } from '../../foods/search-foods';
import { getFoldedTexts } from '../item-search';

const MAX_HOUSEHOLD_NAMES = 4;
const MAX_NAMES = 8;

/** Completes `query` from the household's earlier items first, then from the dictionary. */
export function suggestNames(query: string, earlierItems: readonly Item[]): string[] {
  const wordPrefix = ` ${foldText(query.trim())}`;
  const namesByFoldedName = new Map<string, string>();

  for (const item of earlierItems) {
    if (namesByFoldedName.size === MAX_HOUSEHOLD_NAMES) break;
    // Before any typing, what is still at home is the least likely purchase.
    if (query === '' && item.status === 'active') continue;
    const foldedName = getFoldedTexts(item).name;
    if (` ${foldedName}`.includes(wordPrefix)) namesByFoldedName.set(foldedName, item.name);
  }
  const dictionaryNames = searchFoods(query, MAX_NAMES)
    .map(({ name }) => capitalizeText(name))
    .filter((name) => !namesByFoldedName.has(foldText(name)));

  return [...namesByFoldedName.values(), ...dictionaryNames].slice(0, MAX_NAMES);
}
