import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '../../components/button';
import { EmptyState } from '../../components/empty-state';
import { ErrorState } from '../../components/error-state';
import { StackHeader } from '../../components/headers';
import { Screen } from '../../components/screen';
import { Skeleton } from '../../components/skeleton';
import { useItems } from './item-queries';

function MissingItemContent(): ReactNode {
  const { isLoaded, isFetching, error, refetch } = useItems();
  // A notification can open an item that is newer than the cached list.
  if (isFetching) return <Skeleton rowCount={3} />;
  if (!isLoaded) {
    return <ErrorState title="We couldn't load this item" error={error} onRetry={refetch} />;
  }
  return (
    <EmptyState
      mood="searching"
      title="This item has gone"
      message="Someone has used it, thrown it away or deleted it."
    >
      <Button label="Back to Inventory" onPress={() => router.dismissTo('/')} />
    </EmptyState>
  );
}

export function MissingItemScreen(): ReactNode {
  return (
    <Screen header={<StackHeader />}>
      <MissingItemContent />
    </Screen>
  );
}
