import type { ComponentType, ReactNode } from 'react';
import { LoadingState } from '../../components/loading-state';
import { Screen } from '../../components/screen';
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
      <LoadingState
        error={error}
        errorTitle="We couldn't open your account"
        onRetry={() => void refetch()}
      />
    </Screen>
  );
}
