import type { Item } from '../../../services/api/types';
import { formatDecimalInput, parseDecimal } from '../../../shared/number-format';
import { roundQuantity } from '../../../shared/rounding';
import { MAX_QUANTITY } from '../../inventory/quantity';
import { UNITS_BY_SPELLING, type AmountUnit } from './amount-units';

/** The sign in "x12" and "12 ×", but not the last letter of "1 box". */
const OUTER_MULTIPLICATION_SIGN_PATTERN = /^[x×] ?(?=\d)|(\d) ?[x×]$/;
/** The article that stands for 1 in "a dozen" and "a tin". */
const LEADING_ARTICLE_PATTERN = /^a (?=[a-z])/;
/** The pack count, size and unit of "2 x 400 g", "1,5l" or "12". */
const AMOUNT_PATTERN = /^(?:(\d{1,3}) ?[x×] ?)?([\d.,/½¼¾ ]+?) ?([a-z]*)$/;
/** The whole part and the fraction of "1½", "1 1/2" or "3/4". */
const MIXED_NUMBER_PATTERN = /^(\d*?) ?([½¼¾]|\b\d\/\d)$/;

const FRACTION_VALUES = new Map(
  Object.entries({ '¼': 0.25, '½': 0.5, '¾': 0.75, '1/4': 0.25, '1/2': 0.5, '3/4': 0.75 }),
);

export interface Amount {
  packCount: number;
  size: number;
  unit: AmountUnit;
}

function parseNumber(text: string): number | null {
  const [, wholePart = '', fraction = ''] = MIXED_NUMBER_PATTERN.exec(text) ?? [];
  const fractionValue = FRACTION_VALUES.get(fraction);
  return fractionValue === undefined ? parseDecimal(text) : Number(wholePart) + fractionValue;
}

export function toItemQuantity({ packCount, size, unit }: Amount): Pick<Item, 'quantity' | 'unit'> {
  return { quantity: roundQuantity(packCount * size * unit.factor), unit: unit.inventoryUnit };
}

/** Returns null unless the whole of `text` is an amount that an item can hold. */
export function parseAmount(text: string): Amount | null {
  const amountText = text
    .toLowerCase()
    .replace(LEADING_ARTICLE_PATTERN, '1 ')
    .replace(OUTER_MULTIPLICATION_SIGN_PATTERN, '$1');
  const [, packCount = '1', sizeText = '', unitText = ''] = AMOUNT_PATTERN.exec(amountText) ?? [];
  const size = parseNumber(sizeText);
  const unit = UNITS_BY_SPELLING.get(unitText);
  if (size === null || !unit) return null;

  const amount = { packCount: Number(packCount), size: roundQuantity(size), unit };
  const { quantity } = toItemQuantity(amount);
  return quantity > 0 && quantity <= MAX_QUANTITY ? amount : null;
}

/** Returns "12", "1.5 L", "2 tins" or "2 × 400 g"; the inverse of `parseAmount`. */
export function formatAmount({ packCount, size, unit }: Amount): string {
  const unitText = size > 1 ? (unit.plural ?? unit.singular) : unit.singular;
  const sizeText = `${formatDecimalInput(size)} ${unitText}`.trim();
  return packCount === 1 ? sizeText : `${packCount} × ${sizeText}`;
}
