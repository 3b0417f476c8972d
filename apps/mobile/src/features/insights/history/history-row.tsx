import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/text';
import { TextButton } from '../../../components/text-button';
import type { Item } from '../../../services/api/types';
import { showToast } from '../../../services/toast-store';
import { formatTime } from '../../../shared/date-format';
import { spacing } from '../../../shared/theme';
import { useIsNarrowLayout } from '../../../shared/use-is-narrow-layout';
import { findMemberName } from '../../household/members';
import { useMembership, type Membership } from '../../household/membership-context';
import { CLOSED_STATUS_LABELS } from '../../inventory/close-items';
import { getClosingTime } from '../../inventory/item-history';
import { ItemIllustration } from '../../inventory/item-illustration';
import { updateItems } from '../../inventory/item-writes';
import { formatQuantity } from '../../inventory/quantity';

/** Returns "Used by Sam", or "Used" when that person is no longer a member. */
function describeClosing(item: Item, { userId, household }: Membership): string {
  const label = CLOSED_STATUS_LABELS[item.status === 'discarded' ? 'discarded' : 'used'];
  if (item.closed_by === userId) return `${label} by you`;
  const memberName = findMemberName(household, item.closed_by);
  return memberName ? `${label} by ${memberName}` : label;
}

export const HistoryRow = memo(function HistoryRow({ item }: { item: Item }): ReactNode {
  const membership = useMembership();
  const isNarrow = useIsNarrowLayout();
  const quantityText = formatQuantity(item.quantity, item.unit);
  const timeText = formatTime(new Date(getClosingTime(item)));

  function restoreItem(): void {
    updateItems(membership, [item], { status: 'active' });
    // No undo: closing the item again would record a new closed_at and closed_by.
    showToast(`${item.name} put back in the ${item.location}`);
  }

  return (
    <View style={styles.row}>
      <ItemIllustration item={item} />
      <View style={isNarrow ? styles.stackedContent : styles.content}>
        <View accessible style={styles.texts}>
          <Text variant="name">
            {item.name}
            <Text variant="caption" color="muted">{` · ${quantityText}`}</Text>
          </Text>
          <Text variant="caption" color={item.status === 'discarded' ? 'red' : 'muted'}>
            {`${describeClosing(item, membership)} · ${timeText}`}
          </Text>
        </View>
        <View>
          <TextButton
            label="Restore"
            accessibilityLabel={`Restore ${item.name}`}
            onPress={restoreItem}
          />
        </View>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  stackedContent: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
  texts: { maxWidth: '100%', flexShrink: 1 },
});
