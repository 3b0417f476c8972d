import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAdapters } from '../../adapters/adapters-context';
import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { IconButton } from '../../components/icon-button';
import { RequestDialog } from '../../components/request-dialog';
import { Text } from '../../components/text';
import { TextButton } from '../../components/text-button';
import { showToast } from '../../services/toast-store';
import { spacing } from '../../shared/theme';
import { regenerateInviteCode } from './household-queries';
import { buildInviteMessage, formatInviteCode } from './invite-code';
import { useMembership } from './membership-context';

export function InviteCard(): ReactNode {
  const { household, isOwner } = useMembership();
  const { clipboard, sharing } = useAdapters();
  const [isRegenerating, setIsRegenerating] = useState(false);

  function copyCode(): void {
    clipboard.copyText(household.invite_code).then(
      () => showToast('Invite code copied'),
      () => showToast("We couldn't copy the code."),
    );
  }

  function shareCode(): void {
    sharing
      .shareText(buildInviteMessage(household))
      .catch(() => showToast("We couldn't share the code. Try copying it."));
  }

  return (
    <Card tone="brand" style={styles.card}>
      <View style={styles.row}>
        <Text variant="label" color="muted">
          Invite someone you live with
        </Text>
        {isOwner && <TextButton label="New code" onPress={() => setIsRegenerating(true)} />}
      </View>
      <View style={styles.row}>
        <View style={styles.code}>
          <Text
            variant="code"
            // The spaces make a screen reader spell the code.
            accessibilityLabel={`Invite code ${Array.from(household.invite_code).join(' ')}`}
            selectable
          >
            {formatInviteCode(household.invite_code)}
          </Text>
          <IconButton icon={Copy} label="Copy invite code" onPress={copyCode} />
        </View>
        <View style={styles.shareButton}>
          <Button label="Share" icon={Share} onPress={shareCode} />
        </View>
      </View>
      {isRegenerating && (
        <RequestDialog
          title="Make a new invite code?"
          message={`${formatInviteCode(household.invite_code)} will stop working. Everyone who has already joined stays.`}
          confirmLabel="Make new code"
          sendRequest={regenerateInviteCode}
          successMessage="Your new invite code is ready"
          onClose={() => setIsRegenerating(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  // No child has flexGrow: Yoga would measure this view at the full width, so Share would always wrap.
  code: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  shareButton: { flexGrow: 1 },
});
