import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Button } from '../../components/button';
import { EmptyState } from '../../components/empty-state';
import { ErrorState } from '../../components/error-state';
import { LoadingState } from '../../components/loading-state';
import { useIsOnline } from '../../services/connection';
import { formatList } from '../../shared/text';
import { useItems } from '../inventory/item-queries';
import { isTimeoutOrRateLimit } from './recipe-queries';
import { RecipeSkeleton } from './recipe-skeleton';

/** Explains why the household has no food to search with. */
export function NoFoodPlaceholder(): ReactNode {
  const { isLoaded, error, refetch } = useItems();
  if (isLoaded) {
    return (
      <EmptyState
        mood="happy"
        title="Nothing to cook with yet"
        message="Add some food and we'll find recipes that use it in time."
      >
        <Button label="Add food" icon={Plus} onPress={() => router.navigate('/add/manual')} />
      </EmptyState>
    );
  }
  return (
    <LoadingState
      error={error}
      errorTitle="We couldn't load your food"
      onRetry={refetch}
      skeleton={<RecipeSkeleton />}
    />
  );
}

interface SearchPlaceholderProps {
  search: UseQueryResult;
  selectedNames: string[];
  onChangeSelection: (names: string[] | undefined) => void;
}

/** Explains why a search has no recipes to show. */
export function SearchPlaceholder({
  search,
  selectedNames,
  onChangeSelection,
}: SearchPlaceholderProps): ReactNode {
  const isOnline = useIsOnline();
  const retrySearch = (): void => void search.refetch();

  if (selectedNames.length === 0) {
    return (
      <EmptyState
        mood="happy"
        title="What shall we cook with?"
        message="Tap a food above to see recipes that use it."
      >
        <Button
          label="Use what expires first"
          variant="tonal"
          onPress={() => onChangeSelection(undefined)}
        />
      </EmptyState>
    );
  }
  if (!isOnline && !isTimeoutOrRateLimit(search.error)) {
    return (
      <EmptyState
        mood="sleeping"
        title="Recipes need a connection"
        message="They'll be here when you're back online."
      >
        <Button label="Retry" variant="tonal" isLoading={search.isFetching} onPress={retrySearch} />
      </EmptyState>
    );
  }
  if (search.isPending || search.isPlaceholderData || search.isFetching) return <RecipeSkeleton />;
  if (search.error) {
    return (
      <ErrorState title="We couldn't get your recipes" error={search.error} onRetry={retrySearch} />
    );
  }
  return (
    <EmptyState
      mood="searching"
      title="No recipes found"
      message={`We have nothing for ${formatList(selectedNames).toLowerCase()} yet.`}
    >
      <Button label="Choose other foods" variant="tonal" onPress={() => onChangeSelection([])} />
    </EmptyState>
  );
}
