import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '../../components/button';
import { EmptyState } from '../../components/empty-state';

export function NoClosedItems({ title, message }: { title: string; message: string }): ReactNode {
  return (
    <EmptyState mood="sleeping" title={title} message={message}>
      <Button label="Go to Inventory" variant="tonal" onPress={() => router.dismissTo('/')} />
    </EmptyState>
  );
}
