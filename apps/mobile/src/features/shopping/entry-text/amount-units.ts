import type { Unit } from '../../../services/api/types';

export interface AmountUnit {
  singular: string;
  plural?: string;
  otherSpellings?: string[];
  /** One of this unit is `factor` of `inventoryUnit`. */
  inventoryUnit: Unit;
  factor: number;
}

/** A count, which is written without a unit. */
const PIECES: AmountUnit = {
  singular: '',
  otherSpellings: ['pc', 'pcs', 'piece', 'pieces'],
  inventoryUnit: 'pcs',
  factor: 1,
};

const MEASURES: AmountUnit[] = [
  { singular: 'g', otherSpellings: ['gr', 'gram', 'grams'], inventoryUnit: 'g', factor: 1 },
  {
    singular: 'kg',
    otherSpellings: ['kgs', 'kilo', 'kilos', 'kilogram', 'kilograms'],
    inventoryUnit: 'kg',
    factor: 1,
  },
  {
    singular: 'ml',
    otherSpellings: ['millilitres', 'milliliters'],
    inventoryUnit: 'ml',
    factor: 1,
  },
  { singular: 'cl', inventoryUnit: 'ml', factor: 10 },
  {
    singular: 'L',
    otherSpellings: ['ltr', 'litre', 'litres', 'liter', 'liters'],
    inventoryUnit: 'l',
    factor: 1,
  },
  { singular: 'oz', otherSpellings: ['ounce', 'ounces'], inventoryUnit: 'g', factor: 28.35 },
  { singular: 'lb', otherSpellings: ['lbs', 'pounds'], inventoryUnit: 'kg', factor: 0.4536 },
  { singular: 'pint', plural: 'pints', otherSpellings: ['pt'], inventoryUnit: 'l', factor: 0.568 },
  { singular: 'dozen', inventoryUnit: 'pcs', factor: 12 },
];

const PLURALS_BY_PACKAGE = {
  bag: 'bags',
  bar: 'bars',
  bottle: 'bottles',
  box: 'boxes',
  bunch: 'bunches',
  can: 'cans',
  carton: 'cartons',
  head: 'heads',
  jar: 'jars',
  loaf: 'loaves',
  // Two units, because a "6 pack" is not "6 packs".
  pack: 'pack',
  packs: 'packs',
  packet: 'packets',
  punnet: 'punnets',
  tin: 'tins',
  tub: 'tubs',
};

const PACKAGES = Object.entries(PLURALS_BY_PACKAGE).map(([singular, plural]): AmountUnit => ({
  singular,
  plural,
  inventoryUnit: 'pcs',
  factor: 1,
}));

/** Keys are in lower case. The empty string is `PIECES`. */
export const UNITS_BY_SPELLING = new Map(
  [PIECES, ...MEASURES, ...PACKAGES].flatMap((unit) =>
    [unit.singular, unit.plural ?? unit.singular, ...(unit.otherSpellings ?? [])].map(
      (spelling) => [spelling.toLowerCase(), unit] as const,
    ),
  ),
);
