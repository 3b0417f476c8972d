import { useState, type ReactNode } from 'react';
import type { ShoppingEntry } from '../../../services/api/types';
import { formatCount } from '../../../shared/text';
import { isNonFood } from '../../foods/non-food';
import type { ItemDraft } from '../../inventory/item-writes';
import { useSuggestionContext } from '../../inventory/use-suggestion-context';
import { ItemReviewScreen } from '../../item-review/item-review-screen';
import { toRowValues, type ReviewRow, type RowValues } from '../../item-review/review-row';
import { toItemValues, type Purchase } from './move-to-inventory';

function buildRow(entry: ShoppingEntry, values: RowValues): ReviewRow {
  const isFood = !isNonFood(values.name);
  return { id: entry.id, values, isFood, isSelected: isFood };
}

interface BoughtReviewScreenProps {
  entries: ShoppingEntry[];
  /** What the form held for the first entry. */
  firstDraft: ItemDraft;
  onAdd: (purchases: Purchase[]) => void;
}

export function BoughtReviewScreen({
  entries,
  firstDraft,
  onAdd,
}: BoughtReviewScreenProps): ReactNode {
  const context = useSuggestionContext();
  const [initialIds] = useState(() => new Set(entries.map(({ id }) => id)));
  const [rows, setRows] = useState(() =>
    entries.map((entry, index) =>
      buildRow(entry, index === 0 ? toRowValues(firstDraft, {}, context) : toItemValues(entry)),
    ),
  );
  const entriesById = new Map(entries.map((entry) => [entry.id, entry]));
  // A row leaves with its entry. One that the user added here never had an entry.
  const currentRows = rows.filter(({ id }) => entriesById.has(id) || !initialIds.has(id));

  return (
    <ItemReviewScreen
      title="Check your shopping"
      summary={{ title: `${formatCount(currentRows.length, 'thing')} to put away` }}
      addedVia="shopping"
      rows={currentRows}
      setRows={setRows}
      onAdd={(reviewedItems) =>
        onAdd(reviewedItems.map(({ rowId, draft }) => ({ draft, entry: entriesById.get(rowId) })))
      }
    />
  );
}
