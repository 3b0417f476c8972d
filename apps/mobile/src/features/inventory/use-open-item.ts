import { useState } from 'react';
import type { Item } from '../../services/api/types';
import { useItems } from './item-queries';

interface OpenItem {
  /** Undefined when the item is not, or no longer, in the inventory. */
  item: Item | undefined;
  /** Keeps `item` as it is, so that a screen that removes it stays whole while it animates away. */
  retainItem: () => void;
}

export function useOpenItem(itemId: string): OpenItem {
  const activeItem = useItems().rows.find(({ id }) => id === itemId);
  const [retainedItem, setRetainedItem] = useState<Item | null>(null);
  return {
    item: retainedItem ?? activeItem,
    retainItem: () => setRetainedItem(activeItem ?? null),
  };
}
