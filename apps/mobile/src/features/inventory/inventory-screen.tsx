import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useMemo, type ReactNode } from 'react';
import { FAB } from 'react-native-paper';
import { EmptyState } from '../../components/empty-state';
import { MascotCard } from '../../components/mascot-card';
import type { Item } from '../../services/api/types';
import { useIsOnline } from '../../services/connection';
import { radius, useTheme } from '../../shared/theme';
import { useToday } from '../../shared/use-today';
import { useMembership } from '../household/membership-context';
import { AddModeButtons } from './add-modes';
import { resetFilterStore, useFilterStore } from './filter-store';
import { InventoryFilters } from './inventory-filters';
import { InventoryHeader } from './inventory-header';
import { groupByCategory, sortByExpiry, type ItemSection } from './item-order';
import { useExpiringItems, useItems } from './item-queries';
import { filterItems } from './item-search';
import { ItemListScreen } from './list/item-list-screen';
import { getNextStep } from './next-step';
import { NoMatches } from './no-matches';

function useFilteredSections(items: Item[]): ItemSection[] {
  const { categories } = useMembership();
  const filter = useFilterStore();
  const sortedItems = useMemo(() => sortByExpiry(items), [items]);

  return useMemo(() => {
    // A deleted category has no chip left to deselect it with.
    const categoryIds = filter.categoryIds.filter((categoryId) =>
      categories.some(({ id }) => id === categoryId),
    );
    const matchingItems = filterItems(sortedItems, { ...filter, categoryIds });
    return filter.sortOrder === 'category'
      ? groupByCategory(matchingItems, categories)
      : [{ items: matchingItems }];
  }, [sortedItems, filter, categories]);
}

function NextStepCard(): ReactNode {
  const expiringItems = useExpiringItems().rows;
  const today = useToday();
  const isOnline = useIsOnline();
  const isSearchOpen = useFilterStore((state) => state.isSearchOpen);
  // The Offline banner or the keyboard needs the space.
  if (!isOnline || isSearchOpen) return null;

  return (
    <MascotCard
      {...getNextStep(expiringItems, today)}
      onPress={expiringItems.length > 0 ? () => router.navigate('/expiring') : undefined}
    />
  );
}

function AddItemButton(): ReactNode {
  const { colors } = useTheme();
  return (
    <FAB
      accessibilityLabel="Add item"
      icon={({ size, color }) => <Plus size={size} color={color} />}
      color={colors.onPrimary}
      onPress={() => router.navigate('/add/manual')}
      style={{ backgroundColor: colors.primary, borderRadius: radius.itemCard }}
    />
  );
}

function EmptyInventory(): ReactNode {
  return (
    <EmptyState
      mood="searching"
      title="Nothing tracked yet"
      message="Start with whatever goes off first. We'll remind you in good time."
    >
      <AddModeButtons />
    </EmptyState>
  );
}

export function InventoryScreen(): ReactNode {
  const list = useItems();
  const sections = useFilteredSections(list.rows);
  const hasItems = list.rows.length > 0;

  // A tab unmounts only with the membership, and the next member must not inherit this search.
  useEffect(() => {
    return () => resetFilterStore();
  }, []);

  return (
    <ItemListScreen
      list={list}
      sections={sections}
      header={<InventoryHeader itemCount={list.rows.length} />}
      listHeader={
        hasItems && (
          <>
            {sections.some(({ items }) => items.length > 0) && <NextStepCard />}
            <InventoryFilters />
          </>
        )
      }
      emptyState={hasItems ? <NoMatches /> : <EmptyInventory />}
      floatingButton={hasItems && <AddItemButton />}
    />
  );
}
