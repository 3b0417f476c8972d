import type { ReactNode } from 'react';
import { Mascot } from '../../components/mascot';
import { MascotCard } from '../../components/mascot-card';
import { Skeleton } from '../../components/skeleton';
import { Tile } from '../../components/tile';
import { sizes } from '../../shared/theme';
import { useToday } from '../../shared/use-today';
import { useMembership } from '../household/membership-context';
import { useExpiringItems } from '../inventory/item-queries';
import { buildDigest } from './digest';
import { describeDigestSchedule } from './digest-time';
import { NotificationPreview } from './notification-preview';

export function DigestPreview(): ReactNode {
  const { profile } = useMembership();
  const { rows, isLoaded, isFetching } = useExpiringItems();
  const digest = buildDigest(rows, useToday());

  if (!isLoaded) return isFetching && <Skeleton rowCount={1} />;
  if (!digest) {
    return (
      <MascotCard
        mood="sleeping"
        tone="brand"
        title="Nothing for today's digest"
        message="We stay quiet until food needs using"
      />
    );
  }
  return (
    <NotificationPreview
      {...digest}
      heading="Today's digest"
      schedule={describeDigestSchedule(profile)}
      icon={
        <Tile tone="brand">
          <Mascot mood="happy" size={sizes.iconCircle} />
        </Tile>
      }
    />
  );
}
