import type { Item, ShoppingEntry } from '../../services/api/types';
import { countDaysBetween, type IsoDate } from '../../shared/dates';
import { memoizeByObject } from '../../shared/memoize';
import { formatNumber } from '../../shared/number-format';
import { matchFood } from '../foods/find-food';
import { getPlainName } from '../foods/food';
import { getClosingDate } from '../inventory/item-history';
import { sortByExpiry } from '../inventory/item-order';
import { formatQuantity } from '../inventory/quantity';
import { describeDaysLeft, getDaysLeft, isExpired } from '../inventory/urgency';
import { getNameKey, removeDuplicateNames, type NamedRow } from './name-key';

const MAX_DESCRIBED_ITEMS = 2;
const MAX_DEPLETED_ITEMS = 8;
const MAX_DEPLETED_AGE_DAYS = 30;

/** The active items, each under every name key that it satisfies. */
export type StockIndex = ReadonlyMap<string, Item[]>;

/** "Acme whole milk" satisfies a request for itself, for "Whole milk" or for "Milk". */
const getSatisfiedKeys = memoizeByObject(({ name }: Item) => {
  const match = matchFood(name);
  const foodNames = match ? [match.term, match.food.name, getPlainName(match.food)] : [];
  return [...new Set([name, ...foodNames].map((text) => getNameKey({ name: text })))];
});

export function buildStockIndex(items: readonly Item[]): StockIndex {
  const itemsByKey = new Map<string, Item[]>();
  for (const item of items) {
    for (const key of getSatisfiedKeys(item)) {
      const matchingItems = itemsByKey.get(key) ?? [];
      matchingItems.push(item);
      itemsByKey.set(key, matchingItems);
    }
  }
  return itemsByKey;
}

function findItemsInStock(stock: StockIndex, row: NamedRow): Item[] {
  const satisfyingItems = stock.get(getNameKey(row));
  if (satisfyingItems) return satisfyingItems;

  // "Free-range eggs" finds plain "Eggs". It must not find siblings, or "Fanta" would find "Sprite".
  const foodKey = getNameKey(matchFood(row.name)?.food ?? row);
  return stock.get(foodKey)?.filter((item) => getNameKey(item) === foodKey) ?? [];
}

function describeItem(item: Item, entry: NamedRow, today: IsoDate): string {
  const parts = [
    getNameKey(item) !== getNameKey(entry) && item.name,
    item.unit === 'pcs' ? formatNumber(item.quantity) : formatQuantity(item.quantity, item.unit),
    item.expiry_date !== null && describeDaysLeft(getDaysLeft(item, today)),
  ];
  return parts.filter(Boolean).join(', ');
}

/** Returns "Already at home: 6, 3 days left", or undefined when the household has none. */
export function describeStock(
  stock: StockIndex,
  entry: NamedRow,
  today: IsoDate,
): string | undefined {
  const matchingItems = findItemsInStock(stock, entry);
  if (matchingItems.length === 0) return undefined;
  const items = sortByExpiry(matchingItems.filter((item) => !isExpired(item, today)));
  if (items.length === 0) return "What's at home has expired";

  const parts = items.slice(0, MAX_DESCRIBED_ITEMS).map((item) => describeItem(item, entry, today));
  if (items.length > parts.length) parts.push(`${items.length - parts.length} more`);
  return `Already at home: ${parts.join(' · ')}`;
}

/** Returns the recently used items that are neither in stock nor listed, in their given order. */
export function listDepletedItems(
  closedItems: readonly Item[],
  stock: StockIndex,
  entries: readonly ShoppingEntry[],
  today: IsoDate,
): Item[] {
  const listedKeys = new Set(entries.map(getNameKey));
  const depletedItems = closedItems.filter(
    (item) =>
      item.status === 'used' &&
      countDaysBetween(getClosingDate(item), today) <= MAX_DEPLETED_AGE_DAYS &&
      findItemsInStock(stock, item).length === 0 &&
      !getSatisfiedKeys(item).some((key) => listedKeys.has(key)),
  );
  return removeDuplicateNames(depletedItems).slice(0, MAX_DEPLETED_ITEMS);
}
