import type { Item } from '../../../services/api/types';

export function getClosingTime(item: Item): number {
  return Date.parse(item.closed_at ?? item.updated_at);
}

export function mergeClosedItems(fetchedItems: Item[], syncedItems: Item[]): Item[] {
  const itemsById = new Map([...fetchedItems, ...syncedItems].map((item) => [item.id, item]));
  return [...itemsById.values()]
    .filter((item) => item.status !== 'active')
    .sort((first, second) => getClosingTime(second) - getClosingTime(first));
}
