import { useState, type ReactNode } from 'react';
import { Avatar } from '../../components/avatar';
import { RowGroup } from '../../components/card';
import { CheckRow } from '../../components/check-row';
import { RequestDialog } from '../../components/request-dialog';
import { Sheet } from '../../components/sheet';
import { Text } from '../../components/text';
import type { MemberResponse } from '../../services/api/types';
import { useUnsentWriteWarning } from '../auth/use-unsent-write-warning';
import { leaveHousehold, transferOwnership } from './household-queries';
import { getMemberTone, listOtherMembers } from './members';
import { useMembership } from './membership-context';

interface SuccessorSheetProps {
  onSelect: (member: MemberResponse) => void;
  onClose: () => void;
}

function SuccessorSheet({ onSelect, onClose }: SuccessorSheetProps): ReactNode {
  const { household, userId } = useMembership();
  return (
    <Sheet title="Choose a new owner" onClose={onClose}>
      <Text color="muted">{`Someone needs to look after ${household.name} when you leave.`}</Text>
      <RowGroup>
        {listOtherMembers(household, userId).map((member) => (
          <CheckRow
            key={member.id}
            role="radio"
            isChecked={false}
            title={member.display_name}
            leading={
              <Avatar
                name={member.display_name}
                tone={getMemberTone(household.members.indexOf(member))}
              />
            }
            onPress={() => onSelect(member)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

/** Each step is derived from the live household, so a change of members mid-flow is followed. */
export function LeaveHouseholdFlow({ onClose }: { onClose: () => void }): ReactNode {
  const { household, userId, isOwner } = useMembership();
  const unsentWriteWarning = useUnsentWriteWarning();
  const [successorId, setSuccessorId] = useState<string | null>(null);
  const otherMembers = listOtherMembers(household, userId);
  const successor = otherMembers.find(({ id }) => id === successorId);

  async function sendLeaveRequests(): Promise<void> {
    // After a failure between the two requests, a retry finds the ownership already transferred.
    if (isOwner && successor) await transferOwnership(successor.id);
    await leaveHousehold(userId);
  }

  if (otherMembers.length === 0) {
    return (
      <RequestDialog
        title={`Delete ${household.name}?`}
        message="You're its only member, so leaving deletes its food, shopping list and history for good."
        confirmLabel="Leave and delete"
        isDestructive
        sendRequest={sendLeaveRequests}
        onClose={onClose}
      />
    );
  }
  if (isOwner && !successor) {
    return <SuccessorSheet onSelect={({ id }) => setSuccessorId(id)} onClose={onClose} />;
  }

  const sentences = [
    successor && `${successor.display_name} will be the owner.`,
    "You'll need an invite code to come back.",
    unsentWriteWarning,
  ];
  return (
    <RequestDialog
      title={`Leave ${household.name}?`}
      message={sentences.filter(Boolean).join(' ')}
      confirmLabel="Leave"
      isDestructive
      sendRequest={sendLeaveRequests}
      onClose={onClose}
    />
  );
}
