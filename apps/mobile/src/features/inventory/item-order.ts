import type { Category, Item } from '../../services/api/types';
import { groupByKey } from '../../shared/arrays';
import type { IsoDate } from '../../shared/dates';
import { getCategoryById } from '../household/categories';
import { getFoldedTexts } from './item-search';
import { isExpired } from './urgency';

export interface ItemSection {
  title?: string;
  items: Item[];
}

const LATEST_DATE = '9999-12-31';

/** Orders items by expiry date, then by name without case or accents. Undated items come last. */
export function sortByExpiry(items: readonly Item[]): Item[] {
  // Plain string keys, because each Intl.Collator comparison is a native call in Hermes.
  return items
    .map((item) => ({
      item,
      key: `${item.expiry_date ?? LATEST_DATE}${getFoldedTexts(item).name}\n${item.id}`,
    }))
    .sort((first, second) => (first.key < second.key ? -1 : 1))
    .map(({ item }) => item);
}

export function groupByCategory(
  items: readonly Item[],
  categories: readonly Category[],
): ItemSection[] {
  const itemsByCategory = groupByKey(items, (item) =>
    getCategoryById(categories, item.category_id),
  );
  return categories.map((category) => ({
    title: category.name,
    items: itemsByCategory.get(category) ?? [],
  }));
}

export function groupByExpiry(items: readonly Item[], today: IsoDate): ItemSection[] {
  const unexpiredItems = items.filter((item) => !isExpired(item, today));
  return [
    { title: 'Expired', items: items.filter((item) => isExpired(item, today)) },
    { title: 'Today', items: unexpiredItems.filter((item) => item.expiry_date === today) },
    { title: 'Next few days', items: unexpiredItems.filter((item) => item.expiry_date !== today) },
  ];
}
