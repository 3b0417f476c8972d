import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import User from 'lucide-react-native/icons/user';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/avatar';
import { RowGroup } from '../../components/card';
import { StackHeader } from '../../components/headers';
import { IconCircle } from '../../components/icon-circle';
import { ListRow } from '../../components/list-row';
import { Screen } from '../../components/screen';
import { Text } from '../../components/text';
import type { Profile } from '../../services/api/types';
import { spacing } from '../../shared/theme';
import { useNavigateHome } from '../auth/home-route';
import { DisplayNameSheet } from './display-name-sheet';
import { SignOutDialog } from './sign-out-dialog';

function ProfileSummary({ profile }: { profile: Profile }): ReactNode {
  return (
    <View style={styles.summary}>
      <View style={styles.avatar}>
        <Avatar name={profile.display_name} tone="brand" isLarge />
      </View>
      <Text variant="heading" isCentered>
        {profile.display_name}
      </Text>
      <Text color="muted" isCentered>
        {profile.email}
      </Text>
    </View>
  );
}

export function AccountScreen({ profile }: { profile: Profile }): ReactNode {
  const navigateHome = useNavigateHome();
  const [overlay, setOverlay] = useState<'displayName' | 'signOut' | null>(null);

  function exitScreen(): void {
    // Removal from the household takes away the screen below this one.
    if (router.canGoBack()) router.back();
    else navigateHome();
  }

  return (
    <Screen header={<StackHeader title="Account" onExit={exitScreen} />}>
      <ProfileSummary profile={profile} />
      <RowGroup>
        <ListRow
          title="Change name"
          leading={<IconCircle icon={User} />}
          onPress={() => setOverlay('displayName')}
        />
        <ListRow
          title={profile.has_password ? 'Change password' : 'Set a password'}
          description={profile.has_password ? undefined : 'For now, you sign in by email link'}
          leading={<IconCircle icon={KeyRound} />}
          onPress={() => router.navigate('/account/password')}
        />
        <ListRow
          title="Sign out"
          leading={<IconCircle icon={LogOut} />}
          trailing={null}
          onPress={() => setOverlay('signOut')}
        />
      </RowGroup>
      <RowGroup>
        <ListRow
          title="Delete my account and data"
          titleTone="red"
          leading={<IconCircle icon={Trash} tone="red" />}
          onPress={() => router.navigate('/account/delete')}
        />
      </RowGroup>
      {overlay === 'displayName' && (
        <DisplayNameSheet displayName={profile.display_name} onClose={() => setOverlay(null)} />
      )}
      {overlay === 'signOut' && <SignOutDialog onClose={() => setOverlay(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xxs, paddingBottom: spacing.md },
  avatar: { alignSelf: 'center', marginVertical: spacing.sm },
});
