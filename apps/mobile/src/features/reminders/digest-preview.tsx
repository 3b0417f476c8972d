import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/card';
import { Mascot } from '../../components/mascot';
import { MascotCard } from '../../components/mascot-card';
import { Skeleton } from '../../components/skeleton';
import { Text } from '../../components/text';
import { createThemedStyles, radius, shadows, sizes, spacing } from '../../shared/theme';
import { useToday } from '../../shared/use-today';
import { useMembership } from '../household/membership-context';
import { useExpiringItems } from '../inventory/item-queries';
import { buildDigest, type Digest } from './digest';
import { describeDigestSchedule } from './digest-time';

function DigestCard({ title, body }: Digest): ReactNode {
  const styles = useStyles();
  const { profile } = useMembership();
  return (
    <Card tone="brand">
      <View style={styles.captionRow}>
        <Text variant="label" color="brand">
          Today&apos;s digest
        </Text>
        <Text variant="caption" color="brand">
          {describeDigestSchedule(profile)}
        </Text>
      </View>
      <View accessible style={styles.notification}>
        <View style={styles.appIcon}>
          <Mascot mood="happy" size={sizes.iconCircle} />
        </View>
        <View style={styles.texts}>
          <Text variant="name">{title}</Text>
          <Text variant="caption" color="muted">
            {body}
          </Text>
        </View>
      </View>
    </Card>
  );
}

export function DigestPreview(): ReactNode {
  const { rows, isLoaded, isFetching } = useExpiringItems();
  const digest = buildDigest(rows, useToday());

  if (!isLoaded) return isFetching && <Skeleton rowCount={1} />;
  if (digest) return <DigestCard {...digest} />;
  return (
    <MascotCard
      mood="sleeping"
      tone="brand"
      title="No digest today"
      message="We only send one when something needs using."
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  captionRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  notification: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
    boxShadow: shadows.control,
  },
  appIcon: { padding: spacing.xs, borderRadius: radius.chip, backgroundColor: colors.primary },
  texts: { flex: 1, gap: spacing.xxs },
}));
