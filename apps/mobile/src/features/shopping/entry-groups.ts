import type { ListGroup } from '../../components/grouped-list';
import type { Category, SeedKey, ShoppingEntry } from '../../services/api/types';
import { foldText } from '../../shared/text';
import { inferSeedKey } from '../foods/infer-category';
import { getCategoryBySeedKey } from '../household/categories';
import { memoizeByRow } from './name-key';

/** The usual order of a supermarket's aisles. */
const GROUP_ORDER: SeedKey[] = [
  'produce',
  'bakery',
  'meat',
  'fish',
  'dairy',
  'canned',
  'dry_goods',
  'drinks',
  'frozen',
  'other',
];

export const getSeedKey = memoizeByRow(inferSeedKey);
const getFoldedName = memoizeByRow(foldText);

/** Compares folded names, because Intl.Collator is a native call per comparison in Hermes. */
export function sortByName(entries: readonly ShoppingEntry[]): ShoppingEntry[] {
  return [...entries].sort((first, second) =>
    getFoldedName(first) < getFoldedName(second) ? -1 : 1,
  );
}

/** Groups the unticked entries under the household's categories, leaving out the empty ones. */
export function groupEntriesToBuy(
  entries: readonly ShoppingEntry[],
  categories: readonly Category[],
): ListGroup<ShoppingEntry>[] {
  const rowsBySeedKey = new Map(GROUP_ORDER.map((seedKey) => [seedKey, [] as ShoppingEntry[]]));
  for (const entry of entries.filter(({ bought }) => !bought)) {
    const category = getCategoryBySeedKey(categories, getSeedKey(entry));
    rowsBySeedKey.get(category.seed_key ?? 'other')?.push(entry);
  }
  return [...rowsBySeedKey]
    .filter(([, rows]) => rows.length > 0)
    .map(([key, rows]) => ({ key, title: getCategoryBySeedKey(categories, key).name, rows }));
}

/** Returns the groups as a message, such as "Shopping list\n\nProduce\n• Tomatoes (500 g)". */
export function formatShareText(groups: readonly ListGroup<ShoppingEntry>[]): string {
  const paragraphs = groups.map(({ title, rows }) => {
    const lines = rows.map(({ name, quantity }) => `• ${name}${quantity ? ` (${quantity})` : ''}`);
    return [title, ...lines].join('\n');
  });
  return ['Shopping list', ...paragraphs].join('\n\n');
}
