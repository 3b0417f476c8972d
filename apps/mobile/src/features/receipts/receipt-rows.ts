import type { Category } from '../../services/api/types';
import { roundPrice, roundQuantity } from '../../shared/rounding';
import { inferSeedKey } from '../foods/infer-category';
import { SEED_KEYS_BY_NAME } from '../foods/seed-categories';
import { getCategoryBySeedKey } from '../household/categories';
import { MAX_NAME_LENGTH } from '../inventory/form/item-form-schema';
import { MAX_QUANTITY } from '../inventory/quantity';
import {
  changeRowValues,
  createReviewRow,
  type ReviewRow,
  type RowValues,
} from '../item-review/review-row';
import type { ReceiptCandidate } from './parse-receipt';

export function createReceiptRow(
  candidate: ReceiptCandidate,
  categories: readonly Category[],
): ReviewRow {
  const { name, quantity, unit, price, isFood, sourceText } = candidate;
  const seedKey = SEED_KEYS_BY_NAME[candidate.categoryName];
  // Otherwise the category stays a suggestion, which prefers the household's earlier choice.
  const isCategoryFromLayout = isFood && seedKey !== inferSeedKey(name);
  const values: RowValues = {
    name: name.slice(0, MAX_NAME_LENGTH).trim(),
    price,
    // One misread size would make the server refuse the whole batch.
    ...(quantity <= MAX_QUANTITY && { quantity, unit }),
    ...(isCategoryFromLayout && { category_id: getCategoryBySeedKey(categories, seedKey).id }),
  };
  return { ...createReviewRow(values), isSelected: isFood, isFood, sourceText };
}

function sumValues(
  first: RowValues,
  second: RowValues,
): { quantity: number; price: number | null } {
  const quantity = roundQuantity((first.quantity ?? 1) + (second.quantity ?? 1));
  if (typeof first.price !== 'number' || typeof second.price !== 'number') {
    return { quantity, price: null };
  }
  return { quantity, price: roundPrice(first.price + second.price) };
}

function canMergeValues(first: RowValues, second: RowValues): boolean {
  return (
    first.name === second.name &&
    first.unit === second.unit &&
    first.category_id === second.category_id &&
    sumValues(first, second).quantity <= MAX_QUANTITY
  );
}

/** Appends `newRows` to `rows`, and merges each repeat into the row that it repeats. */
export function appendReceiptRows(rows: ReviewRow[], newRows: ReviewRow[]): ReviewRow[] {
  const mergedRows = [...rows];
  for (const newRow of newRows) {
    const index = mergedRows.findIndex((row) => canMergeValues(row.values, newRow.values));
    const repeatedRow = mergedRows[index];
    if (repeatedRow) {
      mergedRows[index] = changeRowValues(
        repeatedRow,
        sumValues(repeatedRow.values, newRow.values),
      );
    } else {
      mergedRows.push(newRow);
    }
  }
  return mergedRows;
}
