import type { Unit } from '../../../services/api/types';
import { roundQuantity } from '../../../shared/rounding';
import { repairDecimals } from './read-amount';

export interface Measurement {
  quantity: number;
  unit: Unit;
}

export interface UnitPricing {
  measurement: Measurement | null;
  /** The count or weight times the price of one unit. */
  calculatedAmount: number | null;
}

const KILOGRAMS_PER_POUND = 0.45359237;
const PRICE = '(?:(?:[$£€]|EUR|GBP)\\s?)?(\\d*[.,] ?\\d\\d)';
const PER_UNIT = '(?:\\s?(?:/|per )?\\s?(?:each|ea|kg|[l1I]b)\\b)?';
/** Examples: `0.047 kg NET @ $33.98/kg`, `0.43 lb @ 1 lb /3.48`, `3.73lb x 0.44/1b` */
const WEIGHT_PRICING_PATTERN = new RegExp(
  `(\\d*[.,] ?\\d{1,3})\\s?(kg|[l1I|]bs?)\\b.{0,16}?${PRICE}${PER_UNIT}`,
  'i',
);
/** Examples: `2 @ $1.99`, `2 x £0.49`, `2 AT 1 FOR 0.68`, `Quantity: 4 @ $1.89 each` */
const COUNT_PRICING_PATTERN = new RegExp(
  `(?:^|\\s|\\()(?:(?:qty|quantity)\\W*)?(\\d{1,2})\\s?(?:ea\\.?\\s?)?(?:[@©®x×*]|at\\b|\\s(?=\\S+ ea))\\s?` +
    `(?:(\\d{1,2})\\s?(?:/|for)\\s?)?${PRICE}${PER_UNIT}`,
  'i',
);
/** Examples: `£1.25 each`, `@ 0.89/kg`, `2/$5.00` */
const BARE_UNIT_PRICE_PATTERN = new RegExp(
  `@\\s?${PRICE}${PER_UNIT}|${PRICE}\\s?(?:/\\s?(?:kg|[l1I]b|ea)|each|ea)\\b|\\b\\d{1,2}\\s?/\\s?${PRICE}`,
  'i',
);
/** Examples: `2 MILK`, `2 x MILK`, `(2) MILK`; not the pack size in `24 PK WATER` */
const LEADING_COUNT_PATTERN =
  /^(?:qty\W*)?([1-9]\d?)(?:\)|\s?[x×])?\s(?!(?:pk|pack|ct|oz|lbs?|k?g|m?l|up|grain|cheese|bean|inch|pints?)\b)[a-z]/i;
/** Examples: `500G`, `2.27 L`, `4X125GRAM`, `6CT` */
const PACK_SIZE_PATTERN =
  /(?:(\d{1,2})\s?[x×]\s?)?(\d+(?:[.,]\d+)?)\s?(kg|grams?|gm?|ml|litres?|ltr?|l|pk|pack|ct)\b/i;
const UNIT_BY_INITIAL: Record<string, Unit> = { k: 'kg', g: 'g', m: 'ml', l: 'l' };

function parsePrintedDecimal(text: string): number {
  return Number(text.replace(',', '.').replace(' ', ''));
}

function readWeightPricing([, weight = '', unit = '', price = '']: string[]): UnitPricing {
  const factor = unit.toLowerCase() === 'kg' ? 1 : KILOGRAMS_PER_POUND;
  return {
    measurement: { quantity: parsePrintedDecimal(weight) * factor, unit: 'kg' },
    calculatedAmount: parsePrintedDecimal(weight) * parsePrintedDecimal(price),
  };
}

function readCountPricing([, count = '', groupSize = '1', price = '']: string[]): UnitPricing {
  return {
    measurement: { quantity: Number(count), unit: 'pcs' },
    calculatedAmount: (Number(count) * parsePrintedDecimal(price)) / Number(groupSize),
  };
}

/** Splits the count or weight, and the price of one unit, from the rest of a row. */
export function splitUnitPricing(rowText: string): {
  remainder: string;
  unitPricing: UnitPricing | null;
} {
  const text = repairDecimals(rowText);
  const readers: [RegExp, (match: string[]) => UnitPricing][] = [
    [WEIGHT_PRICING_PATTERN, readWeightPricing],
    [COUNT_PRICING_PATTERN, readCountPricing],
    [BARE_UNIT_PRICE_PATTERN, () => ({ measurement: null, calculatedAmount: null })],
  ];
  for (const [pattern, readPricing] of readers) {
    const match = pattern.exec(text);
    if (match) return { remainder: text.replace(pattern, ' '), unitPricing: readPricing(match) };
  }
  return { remainder: text, unitPricing: null };
}

function readPackSize(description: string): Measurement {
  const [, multiplier = '1', size = '1', unitText = ''] = PACK_SIZE_PATTERN.exec(description) ?? [];
  return {
    quantity: Number(multiplier) * parsePrintedDecimal(size),
    unit: UNIT_BY_INITIAL[unitText.charAt(0).toLowerCase()] ?? 'pcs',
  };
}

/** Returns the count that starts each description. Some tills number their rows there instead. */
export function readPackCounts(descriptions: string[]): number[] {
  const counts = descriptions.map((text) => Number(LEADING_COUNT_PATTERN.exec(text)?.[1] ?? 1));
  const incrementCount = counts.filter((count, index) => counts[index + 1] === count + 1).length;
  return incrementCount > counts.length / 2 ? counts.map(() => 1) : counts;
}

/** Returns the weighed amount, or else the number of packs times the pack size in description. */
export function calculateQuantity(description: string, measurement: Measurement): Measurement {
  const pack: Measurement =
    measurement.unit === 'kg' ? { quantity: 1, unit: 'kg' } : readPackSize(description);
  const quantity = roundQuantity(measurement.quantity * pack.quantity);
  return quantity > 0 ? { quantity, unit: pack.unit } : { quantity: 1, unit: 'pcs' };
}
