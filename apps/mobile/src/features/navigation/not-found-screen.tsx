import type { ReactNode } from 'react';
import { Button } from '../../components/button';
import { EmptyState } from '../../components/empty-state';
import { StackHeader } from '../../components/headers';
import { Screen } from '../../components/screen';
import { useNavigateHome } from '../auth/home-route';

export function NotFoundScreen(): ReactNode {
  const navigateHome = useNavigateHome();
  return (
    <Screen header={<StackHeader onExit={navigateHome} />}>
      <EmptyState
        mood="searching"
        title="We can't find that page"
        message="The link may be old or mistyped."
      >
        <Button label="Back to Crisper" onPress={navigateHome} />
      </EmptyState>
    </Screen>
  );
}
