import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TabHeader } from '../../components/headers';
import { IconButton } from '../../components/icon-button';
import { Screen } from '../../components/screen';
import { TextButton } from '../../components/text-button';
import { formatCount } from '../../shared/text';
import { spacing } from '../../shared/theme';
import { InviteCard } from './invite-card';
import { LeaveHouseholdFlow } from './leave-household-flow';
import { MemberList } from './member-list';
import { useMembership } from './membership-context';
import { SettingsRows } from './settings-rows';

export function HouseholdScreen(): ReactNode {
  const { household, isOwner } = useMembership();
  const [isLeaving, setIsLeaving] = useState(false);

  const header = (
    <TabHeader
      title="Household"
      subtitle={`${household.name} · ${formatCount(household.members.length, 'member')}`}
      action={
        <IconButton
          icon={isOwner ? Pencil : Info}
          label={isOwner ? 'Edit household' : 'Household details'}
          onPress={() => router.navigate('/household-details')}
        />
      }
    />
  );
  return (
    <Screen header={header}>
      <InviteCard />
      <MemberList />
      <SettingsRows />
      <View style={styles.leaveButton}>
        <TextButton label="Leave household" tone="red" onPress={() => setIsLeaving(true)} />
      </View>
      {isLeaving && <LeaveHouseholdFlow onClose={() => setIsLeaving(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  leaveButton: { alignItems: 'center', paddingVertical: spacing.md },
});
