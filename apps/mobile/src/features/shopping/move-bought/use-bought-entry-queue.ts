import { useState } from 'react';
import { navigateBack } from '../../../components/navigate-back';
import type { ShoppingEntry } from '../../../services/api/types';
import { useShoppingEntries } from '../shopping-queries';

interface BoughtEntryQueue {
  remainingEntries: ShoppingEntry[];
  totalCount: number;
  /** Takes entries out of the queue, and leaves the screen when no others remain. */
  finishEntries: (entries: ShoppingEntry[]) => void;
}

/**
 * Queues the entries that were ticked when the screen opened. An entry that another member unticks or
 * removes leaves the queue, so that two members who move the same entries create each item once.
 */
export function useBoughtEntryQueue(): BoughtEntryQueue {
  const boughtEntries = useShoppingEntries().rows.filter((entry) => entry.bought);
  const [initialIds] = useState(() => new Set(boughtEntries.map(({ id }) => id)));
  const [finishedIds, setFinishedIds] = useState<string[]>([]);
  // Keeps the last step rendered during the exit animation.
  const [retainedEntries, setRetainedEntries] = useState<ShoppingEntry[] | null>(null);
  const remainingEntries =
    retainedEntries ??
    boughtEntries.filter(({ id }) => initialIds.has(id) && !finishedIds.includes(id));

  function finishEntries(entries: ShoppingEntry[]): void {
    if (entries.length < remainingEntries.length) {
      setFinishedIds([...finishedIds, ...entries.map(({ id }) => id)]);
    } else {
      setRetainedEntries(remainingEntries);
      navigateBack();
    }
  }

  return { remainingEntries, totalCount: initialIds.size, finishEntries };
}
