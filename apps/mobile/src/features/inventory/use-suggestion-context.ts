import { useMemo } from 'react';
import { useToday } from '../../shared/use-today';
import { useMembership } from '../household/membership-context';
import { useItems, useRecentlyClosedItems } from './item-queries';
import type { SuggestionContext } from './suggest-item-details';

export function useSuggestionContext(): SuggestionContext {
  const { categories } = useMembership();
  const closedItems = useRecentlyClosedItems();
  const activeItems = useItems().rows;
  const today = useToday();
  return useMemo(
    () => ({ categories, earlierItems: [...closedItems, ...activeItems], today }),
    [categories, closedItems, activeItems, today],
  );
}
