import type { ReactNode } from 'react';
import { ErrorState } from './error-state';
import { Skeleton } from './skeleton';

interface LoadingStateProps {
  error: Error | null;
  errorTitle: string;
  onRetry: () => void;
  skeleton?: ReactNode;
}

/** Replaces data that has not loaded: a skeleton, or the error once its request has failed. */
export function LoadingState({
  error,
  errorTitle,
  onRetry,
  skeleton = <Skeleton />,
}: LoadingStateProps): ReactNode {
  return error ? <ErrorState title={errorTitle} error={error} onRetry={onRetry} /> : skeleton;
}
