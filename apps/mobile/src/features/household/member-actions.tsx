import Crown from 'lucide-react-native/icons/crown';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState, type ReactNode } from 'react';
import { RowGroup } from '../../components/card';
import { IconCircle } from '../../components/icon-circle';
import { ListRow } from '../../components/list-row';
import { RequestDialog } from '../../components/request-dialog';
import { Sheet } from '../../components/sheet';
import type { MemberResponse } from '../../services/api/types';
import { removeMember, transferOwnership } from './household-queries';
import { useMembership } from './membership-context';

interface MemberActionsProps {
  member: MemberResponse;
  onClose: () => void;
}

/** The owner's menu for another member, followed by the chosen action's confirmation. */
export function MemberActions({ member, onClose }: MemberActionsProps): ReactNode {
  const { household } = useMembership();
  const [step, setStep] = useState<'menu' | 'confirmTransfer' | 'confirmRemoval'>('menu');
  const name = member.display_name;

  if (step === 'confirmTransfer') {
    return (
      <RequestDialog
        title={`Make ${name} the owner?`}
        message="They'll look after members, categories and the invite code. You'll stay as a member."
        confirmLabel="Make owner"
        sendRequest={() => transferOwnership(member.id)}
        successMessage={`${name} is now the owner`}
        onClose={onClose}
      />
    );
  }
  if (step === 'confirmRemoval') {
    return (
      <RequestDialog
        title={`Remove ${name}?`}
        message={`They'll lose access to ${household.name} and the invite code will change. The food they added stays.`}
        confirmLabel="Remove"
        isDestructive
        sendRequest={() => removeMember(member.id)}
        successMessage={`${name} has been removed`}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={name} onClose={onClose}>
      <RowGroup>
        <ListRow
          title="Make owner"
          leading={<IconCircle icon={Crown} />}
          onPress={() => setStep('confirmTransfer')}
        />
        <ListRow
          title="Remove from household"
          titleTone="red"
          leading={<IconCircle icon={UserMinus} tone="red" />}
          onPress={() => setStep('confirmRemoval')}
        />
      </RowGroup>
    </Sheet>
  );
}
