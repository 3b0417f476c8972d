import type { ComponentType, ReactNode } from 'react';
import { ErrorState } from '../../components/error-state';
import { Screen } from '../../components/screen';
import { Skeleton } from '../../components/skeleton';
import type { Profile } from '../../services/api/types';
import { useProfileQuery } from '../auth/profile-queries';

interface ProfileLoaderProps {
  screen: ComponentType<{ profile: Profile }>;
}

/** Supplies the profile to a screen outside `(member)`, which cannot call `useMembership`. */
export function ProfileLoader({ screen: LoadedScreen }: ProfileLoaderProps): ReactNode {
  const { data: profile, error, refetch } = useProfileQuery();
  if (profile) return <LoadedScreen profile={profile} />;

  return (
    <Screen>
      {error ? (
        <ErrorState
          title="We couldn't open your account"
          error={error}
          onRetry={() => void refetch()}
        />
      ) : (
        <Skeleton />
      )}
    </Screen>
  );
}
