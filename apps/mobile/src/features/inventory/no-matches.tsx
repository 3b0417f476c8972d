import type { ReactNode } from 'react';
import { Button } from '../../components/button';
import { EmptyState } from '../../components/empty-state';
import { useMembership } from '../household/membership-context';
import { clearFilter, useFilterStore } from './filter-store';

export function NoMatches(): ReactNode {
  const { categories } = useMembership();
  const { location, categoryIds, searchText } = useFilterStore();
  const categoryNames = categories
    .filter(({ id }) => categoryIds.includes(id))
    .map(({ name }) => name);
  const conditions = [
    searchText.trim() && `called “${searchText.trim()}”`,
    categoryNames.length > 0 && `under ${categoryNames.join(' or ')}`,
    location && `in the ${location}`,
  ];

  return (
    <EmptyState
      mood="searching"
      title="No matches"
      message={`There's nothing ${conditions.filter(Boolean).join(' ')}.`}
    >
      <Button label="Show everything" variant="tonal" onPress={clearFilter} />
    </EmptyState>
  );
}
