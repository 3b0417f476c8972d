import { create } from 'zustand';
import type { ItemFilter } from './item-search';

interface FilterState extends ItemFilter {
  sortOrder: 'expiry' | 'category';
  isSearchOpen: boolean;
}

const NO_FILTER = { location: null, categoryIds: [], searchText: '', isSearchOpen: false };

export const useFilterStore = create<FilterState>(() => ({ ...NO_FILTER, sortOrder: 'expiry' }));

export function setFilter(changes: Partial<FilterState>): void {
  useFilterStore.setState(changes);
}

export function clearFilter(): void {
  setFilter(NO_FILTER);
}

export function resetFilterStore(): void {
  setFilter(useFilterStore.getInitialState());
}
