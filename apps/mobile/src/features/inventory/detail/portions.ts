import type { Item } from '../../../services/api/types';
import { roundQuantity } from '../../../shared/rounding';
import { formatQuantity } from '../quantity';

export function getHalfQuantity(item: Item): number {
  return roundQuantity(item.quantity / 2);
}

export function hasMultiplePieces(item: Item): boolean {
  return item.unit === 'pcs' && item.quantity > 1;
}

/** Returns "Milk" for the whole item and "0.5 L of Milk" for a part. */
export function describePortion(item: Item, quantity: number): string {
  return quantity >= item.quantity
    ? item.name
    : `${formatQuantity(quantity, item.unit)} of ${item.name}`;
}
