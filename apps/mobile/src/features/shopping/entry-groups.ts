import type { ListGroup } from '../../components/grouped-list';
import type { Category, SeedKey, ShoppingEntry } from '../../services/api/types';
import { groupByKey } from '../../shared/arrays';
import { memoizeByObject } from '../../shared/memoize';
import { foldText } from '../../shared/text';
import { inferSeedKey } from '../foods/infer-category';
import { getCategoryBySeedKey } from '../household/categories';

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

export const getSeedKey = memoizeByObject(({ name }: ShoppingEntry) => inferSeedKey(name));
const getFoldedName = memoizeByObject(({ name }: ShoppingEntry) => foldText(name));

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
  const entriesBySeedKey = groupByKey(
    entries.filter(({ bought }) => !bought),
    (entry) => getCategoryBySeedKey(categories, getSeedKey(entry)).seed_key,
  );
  return GROUP_ORDER.flatMap((seedKey) => {
    const rows = entriesBySeedKey.get(seedKey);
    return rows
      ? { key: seedKey, title: getCategoryBySeedKey(categories, seedKey).name, rows }
      : [];
  });
}

/** Returns the groups as a message, such as "Shopping list\n\nProduce\n• Tomatoes (500 g)". */
export function formatShareText(groups: readonly ListGroup<ShoppingEntry>[]): string {
  const paragraphs = groups.map(({ title, rows }) => {
    const lines = rows.map(({ name, quantity }) => `• ${name}${quantity ? ` (${quantity})` : ''}`);
    return [title, ...lines].join('\n');
  });
  return ['Shopping list', ...paragraphs].join('\n\n');
}
