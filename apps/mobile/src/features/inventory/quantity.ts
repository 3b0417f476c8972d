import type { Unit } from '../../services/api/types';
import { formatNumber } from '../../shared/number-format';

export const MAX_QUANTITY = 9999;

interface UnitDefinition {
  value: Unit;
  symbol: string;
  singularName: string;
  /** What one press of the stepper adds. */
  step: number;
}

export const UNITS: Record<Unit, UnitDefinition> = {
  pcs: { value: 'pcs', symbol: 'pcs', singularName: 'piece', step: 1 },
  g: { value: 'g', symbol: 'g', singularName: 'gram', step: 50 },
  kg: { value: 'kg', symbol: 'kg', singularName: 'kilogram', step: 0.5 },
  ml: { value: 'ml', symbol: 'ml', singularName: 'millilitre', step: 50 },
  l: { value: 'l', symbol: 'L', singularName: 'litre', step: 0.5 },
};

/** Returns the next multiple of the unit's step above or below `quantity`. */
export function stepQuantity(quantity: number, unit: Unit, direction: 1 | -1): number {
  const { step } = UNITS[unit];
  const stepCount = direction === 1 ? Math.floor(quantity / step) : Math.ceil(quantity / step);
  return (stepCount + direction) * step;
}

/** Returns "2 L" or "1 pc". */
export function formatQuantity(quantity: number, unit: Unit): string {
  const symbol = unit === 'pcs' && quantity === 1 ? 'pc' : UNITS[unit].symbol;
  return `${formatNumber(quantity)} ${symbol}`;
}

/** Returns "2 litres", for a screen reader. */
export function describeQuantity(quantity: number, unit: Unit): string {
  return `${formatNumber(quantity)} ${UNITS[unit].singularName}${quantity === 1 ? '' : 's'}`;
}
