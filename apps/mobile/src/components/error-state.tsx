import type { ReactNode } from 'react';
import { getErrorMessage } from '../services/api/error-messages';
import { Button } from './button';
import { EmptyState } from './empty-state';

interface ErrorStateProps {
  title: string;
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({ title, error, onRetry }: ErrorStateProps): ReactNode {
  return (
    <EmptyState mood="worried" title={title} message={getErrorMessage(error)}>
      <Button label="Retry" onPress={onRetry} />
    </EmptyState>
  );
}
