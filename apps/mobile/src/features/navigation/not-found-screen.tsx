import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '../../components/button';
import { EmptyState } from '../../components/empty-state';
import { StackHeader } from '../../components/headers';
import { Screen } from '../../components/screen';

export function NotFoundScreen(): ReactNode {
  return (
    <Screen header={<StackHeader />}>
      <EmptyState
        mood="searching"
        title="We can't find that page"
        message="The link may be old or mistyped."
      >
        <Button label="Back to Crisper" onPress={() => router.replace('/')} />
      </EmptyState>
    </Screen>
  );
}
