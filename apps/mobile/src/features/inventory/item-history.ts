import type { Item } from '../../services/api/types';
import { toIsoDate, type IsoDate } from '../../shared/dates';

export function getClosingTime(item: Item): number {
  return Date.parse(item.closed_at ?? item.updated_at);
}

/** Returns the device's calendar date on which `item` was closed. */
export function getClosingDate(item: Item): IsoDate {
  return toIsoDate(new Date(getClosingTime(item)));
}

/** Returns closed items, newest first. `syncedItems` holds those closed or restored since the fetch. */
export function mergeClosedItems(
  fetchedItems: readonly Item[],
  syncedItems: readonly Item[],
): Item[] {
  const itemsById = new Map([...fetchedItems, ...syncedItems].map((item) => [item.id, item]));
  return [...itemsById.values()]
    .filter((item) => item.status !== 'active')
    .sort((first, second) => getClosingTime(second) - getClosingTime(first));
}
