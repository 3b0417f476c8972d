import { SEED_CATEGORY_NAMES, type SeedCategoryName } from '../foods/seed-categories';
import { buildPurchases, type Purchase } from './parser/build-purchases';
import { classifyFood } from './parser/classify-food';
import { classifyRow } from './parser/classify-row';
import { expandDescription, formatName } from './parser/clean-name';
import { findPurchaseSection } from './parser/find-purchase-section';
import { groupRows, type ReceiptLine } from './parser/group-rows';
import { calculateQuantity, readPackCounts, type Measurement } from './parser/read-quantity';
import { readRow } from './parser/read-row';

export interface ReceiptCandidate extends Measurement {
  /** The recognized text that holds the name. */
  sourceText: string;
  name: string;
  categoryName: SeedCategoryName;
  isFood: boolean;
  /** The amount paid for the row, or null when it is unreadable. */
  price: number | null;
}

function createCandidate(
  { description, price, measurement, department }: Purchase,
  packCount = 1,
): ReceiptCandidate {
  const expandedText = expandDescription(description);
  const seedKey = classifyFood(expandedText, { department, isWeighed: measurement?.unit === 'kg' });
  return {
    sourceText: description,
    name: formatName(expandedText) || description,
    categoryName: SEED_CATEGORY_NAMES[seedKey ?? 'other'],
    isFood: seedKey !== null,
    ...calculateQuantity(description, measurement ?? { quantity: packCount, unit: 'pcs' }),
    price,
  };
}

/** Returns one candidate per purchase row. Lines without frames must be in reading order. */
export function parseReceipt(lines: readonly ReceiptLine[]): ReceiptCandidate[] {
  const rows = groupRows(lines).map(readRow).map(classifyRow);
  const purchases = buildPurchases(findPurchaseSection(rows));
  const packCounts = readPackCounts(purchases.map(({ description }) => description));
  return purchases.map((purchase, index) => createCandidate(purchase, packCounts[index]));
}
