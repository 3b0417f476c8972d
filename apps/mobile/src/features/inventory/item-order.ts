import type { Category, Item } from '../../services/api/types';
import type { IsoDate } from '../../shared/dates';
import { compareNames } from '../../shared/text';
import { getCategoryById } from '../household/categories';
import { isExpired } from './urgency';

export interface ItemSection {
  title?: string;
  items: Item[];
}

function compareByExpiry(first: Item, second: Item): number {
  if (first.expiry_date === second.expiry_date) return compareNames(first.name, second.name);
  if (first.expiry_date === null) return 1;
  if (second.expiry_date === null) return -1;
  return first.expiry_date < second.expiry_date ? -1 : 1;
}

/** Orders items by expiry date, then by name. Items without a date come last. */
export function sortByExpiry(items: readonly Item[]): Item[] {
  return [...items].sort(compareByExpiry);
}

export function groupByCategory(
  items: readonly Item[],
  categories: readonly Category[],
): ItemSection[] {
  const sections = new Map(
    categories.map((category): [Category, ItemSection] => [
      category,
      { title: category.name, items: [] },
    ]),
  );
  for (const item of items) {
    sections.get(getCategoryById(categories, item.category_id))?.items.push(item);
  }
  return [...sections.values()];
}

export function groupByDeadline(items: readonly Item[], today: IsoDate): ItemSection[] {
  const unexpiredItems = items.filter((item) => !isExpired(item, today));
  return [
    { title: 'Expired', items: items.filter((item) => isExpired(item, today)) },
    { title: 'Today', items: unexpiredItems.filter((item) => item.expiry_date === today) },
    { title: 'Next few days', items: unexpiredItems.filter((item) => item.expiry_date !== today) },
  ];
}
