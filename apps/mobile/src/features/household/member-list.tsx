import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactNode } from 'react';
import { Avatar } from '../../components/avatar';
import { Badge } from '../../components/badge';
import { RowGroup } from '../../components/card';
import { ListRow } from '../../components/list-row';
import { Section } from '../../components/section';
import { Text } from '../../components/text';
import type { MemberResponse } from '../../services/api/types';
import { sizes, useTheme } from '../../shared/theme';
import { useIsNarrowLayout } from '../../shared/use-is-narrow-layout';
import { MemberActions } from './member-actions';
import { getMemberTone, getOwnerName } from './members';
import { useMembership } from './membership-context';

export function MemberList(): ReactNode {
  const { colors } = useTheme();
  const isNarrow = useIsNarrowLayout();
  const { household, userId, isOwner } = useMembership();
  const [selectedMember, setSelectedMember] = useState<MemberResponse | null>(null);

  function renderMember(member: MemberResponse, index: number): ReactNode {
    const isCurrentUser = member.id === userId;
    const isOwnerRow = member.id === household.owner_id;
    const canManage = isOwner && !isCurrentUser;
    return (
      <ListRow
        key={member.id}
        title={isCurrentUser ? `${member.display_name} (you)` : member.display_name}
        description={isOwnerRow && isNarrow ? 'Owner' : undefined}
        leading={<Avatar name={member.display_name} tone={getMemberTone(index)} />}
        trailing={
          <>
            {isOwnerRow && !isNarrow && <Badge label="Owner" tone="brand" />}
            {canManage && <Ellipsis size={sizes.icon} color={colors.onSurface} />}
          </>
        }
        onPress={canManage ? () => setSelectedMember(member) : undefined}
      />
    );
  }

  return (
    <Section title="Members">
      <RowGroup>{household.members.map(renderMember)}</RowGroup>
      {!isOwner && (
        <Text variant="caption" color="muted">
          {`Only ${getOwnerName(household)} can remove members or change the code.`}
        </Text>
      )}
      {selectedMember && (
        <MemberActions member={selectedMember} onClose={() => setSelectedMember(null)} />
      )}
    </Section>
  );
}
