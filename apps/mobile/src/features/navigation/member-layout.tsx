import { useMemo, type ReactNode } from 'react';
import { TabHeader } from '../../components/headers';
import { LoadingState } from '../../components/loading-state';
import { Screen } from '../../components/screen';
import type { Profile } from '../../services/api/types';
import { refetchPersistedQueries } from '../../services/query-client';
import { useHouseholdSync } from '../../services/sync/use-household-sync';
import { useProfileQuery } from '../auth/profile-queries';
import { useCategoriesQuery, useHouseholdQuery } from '../household/household-queries';
import { MembershipContext, type Membership } from '../household/membership-context';
import { usePendingReminderDays } from '../reminders/categories/reminder-days';
import { MemberNavigator } from './member-navigator';

function LoadingScreen({ error }: { error: Error | null }): ReactNode {
  return (
    <Screen header={<TabHeader title="Crisper" />}>
      <LoadingState
        error={error}
        errorTitle="We couldn't open your kitchen"
        onRetry={() => void refetchPersistedQueries()}
      />
    </Screen>
  );
}

interface HouseholdLayoutProps {
  profile: Profile;
  householdId: string;
}

function HouseholdLayout({ profile, householdId }: HouseholdLayoutProps): ReactNode {
  const { data: household, error: householdError } = useHouseholdQuery(householdId);
  const { data: storedCategories, error: categoriesError } = useCategoriesQuery(householdId);
  const categories = usePendingReminderDays(storedCategories);
  useHouseholdSync(householdId);

  const membership = useMemo((): Membership | null => {
    if (!household || !categories) return null;
    const isOwner = household.owner_id === profile.id;
    return { userId: profile.id, householdId, profile, household, categories, isOwner };
  }, [profile, householdId, household, categories]);

  if (!membership) return <LoadingScreen error={householdError ?? categoriesError} />;
  return (
    <MembershipContext value={membership}>
      <MemberNavigator />
    </MembershipContext>
  );
}

/** Loads the member's household and keeps it in sync for the routes below. */
export function MemberLayout(): ReactNode {
  const { data: profile, error } = useProfileQuery();
  if (!profile?.household_id) return <LoadingScreen error={error} />;
  return (
    <HouseholdLayout
      key={profile.household_id}
      profile={profile}
      householdId={profile.household_id}
    />
  );
}
