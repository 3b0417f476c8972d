import type { Item } from '../../../services/api/types';
import { roundQuantity } from '../../../shared/rounding';
import { findFood } from '../../foods/find-food';
import { formatQuantity } from '../quantity';

export function getHalfQuantity(item: Item): number {
  return roundQuantity(item.quantity / 2);
}

export function hasMultiplePieces(item: Item): boolean {
  return item.unit === 'pcs' && item.quantity > 1;
}

/** Tins and bottles are opened one at a time, whereas a box of six eggs is opened whole. */
export function getOpeningQuantity(item: Item): number {
  const isPackedSingly =
    hasMultiplePieces(item) && findFood(item.name)?.openedLocation !== undefined;
  return isPackedSingly ? 1 : item.quantity;
}

/** Returns "Milk" for the whole item and "Milk (0.5 L)" for a part. */
export function describePortion(item: Item, quantity: number): string {
  return quantity >= item.quantity
    ? item.name
    : `${item.name} (${formatQuantity(quantity, item.unit)})`;
}
