import House from 'lucide-react-native/icons/house';
import type { ReactNode } from 'react';
import { IconCircle } from '../../components/icon-circle';
import { ListRow } from '../../components/list-row';
import { TextButton } from '../../components/text-button';
import type { Profile } from '../../services/api/types';
import type { SyncScope } from '../../services/sync/write-queue';
import { formatList } from '../../shared/text';
import { useHouseholdQuery } from '../household/household-queries';
import { listOtherMembers } from '../household/members';

const HOUSE_ICON = <IconCircle icon={House} />;

function MemberHouseholdRow({ userId, householdId }: SyncScope): ReactNode {
  const { data: household, isError, refetch } = useHouseholdQuery(householdId);
  if (!household) {
    return (
      <ListRow
        title={isError ? "We couldn't load your household" : 'Finding your household…'}
        leading={HOUSE_ICON}
        trailing={isError && <TextButton label="Retry" onPress={() => void refetch()} />}
      />
    );
  }

  const otherNames = listOtherMembers(household, userId).map((member) => member.display_name);
  const membersText = otherNames.length > 0 ? `Shared with ${formatList(otherNames)}` : 'Just you';
  return (
    <ListRow
      title={household.name}
      description={`${membersText}. Not your household? You can leave it from the Household tab.`}
      leading={HOUSE_ICON}
    />
  );
}

/** Whoever registered the address first may have put the account in their own household. */
export function AccountHouseholdRow({ profile }: { profile: Profile }): ReactNode {
  if (profile.household_id === null) {
    return <ListRow title="No household yet" leading={HOUSE_ICON} />;
  }
  return <MemberHouseholdRow userId={profile.id} householdId={profile.household_id} />;
}
