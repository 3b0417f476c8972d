import { useState } from 'react';
import type { Item } from '../../services/api/types';
import { useItems } from './item-queries';

interface ActiveItem {
  /** Undefined when the item is not, or no longer, in the inventory. */
  item: Item | undefined;
  /** Keeps `item` as it is, so that a screen that removes it still renders it during the exit animation. */
  retainItem: () => void;
}

export function useActiveItem(itemId: string): ActiveItem {
  const activeItem = useItems().rows.find(({ id }) => id === itemId);
  const [retainedItem, setRetainedItem] = useState<Item | null>(null);
  return {
    item: retainedItem ?? activeItem,
    retainItem: () => setRetainedItem(activeItem ?? null),
  };
}
