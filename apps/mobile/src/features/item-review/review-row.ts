import { randomUUID } from 'expo-crypto';
import type { ItemDraft } from '../inventory/item-writes';
import { suggestItemDetails, type SuggestionContext } from '../inventory/suggest-item-details';

/** A missing category, location or expiry date follows the suggestion for the other values. */
export type RowValues = Pick<ItemDraft, 'name'> & Partial<ItemDraft>;

export interface ReviewRow {
  id: string;
  values: RowValues;
  isSelected: boolean;
  /** False puts the row in the collapsed group below the list. */
  isFood: boolean;
  /** The text that the name was read from. */
  sourceText?: string;
}

export function createReviewRow(values: RowValues): ReviewRow {
  return { id: randomUUID(), values, isSelected: true, isFood: true };
}

export function changeRowValues(row: ReviewRow, changes: Partial<RowValues>): ReviewRow {
  return { ...row, values: { ...row.values, ...changes } };
}

export function toItemDraft(values: RowValues, context: SuggestionContext): ItemDraft {
  return { ...suggestItemDetails(values, context), ...values };
}

/** The inverse of `toItemDraft`: omits the details that the form only suggested. */
export function toRowValues(
  { category_id, location, expiry_date, ...otherValues }: ItemDraft,
  previousValues: Partial<RowValues>,
  context: SuggestionContext,
): RowValues {
  const details = { category_id, location, expiry_date };
  let values: RowValues = otherValues;
  // In this order, because each suggestion depends on the details before it.
  for (const fieldName of ['category_id', 'location', 'expiry_date'] as const) {
    const isSuggested =
      !(fieldName in previousValues) &&
      suggestItemDetails(values, context)[fieldName] === details[fieldName];
    if (!isSuggested) values = { ...values, [fieldName]: details[fieldName] };
  }
  return values;
}
