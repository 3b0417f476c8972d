import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/card';
import { Text } from '../../../components/text';
import type { Item } from '../../../services/api/types';
import { formatDate } from '../../../shared/date-format';
import { countDaysBetween, toIsoDate, type IsoDate } from '../../../shared/dates';
import { createThemedStyles, radius, spacing, useTheme } from '../../../shared/theme';
import { findMemberName } from '../../household/members';
import { useMembership } from '../../household/membership-context';
import { isExpired, type Urgency } from '../urgency';

function getElapsedPercent(addedDate: IsoDate, expiryDate: IsoDate, today: IsoDate): number {
  if (expiryDate <= today) return 100;
  if (addedDate >= today) return 0;
  return (100 * countDaysBetween(addedDate, today)) / countDaysBetween(addedDate, expiryDate);
}

interface ItemTimelineProps {
  item: Item;
  urgency: Urgency;
  today: IsoDate;
}

export function ItemTimeline({ item, urgency, today }: ItemTimelineProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const { household } = useMembership();
  const authorName = findMemberName(household, item.added_by);
  const addedDate = toIsoDate(new Date(item.created_at));

  return (
    <Card>
      {item.expiry_date !== null && (
        <View style={styles.track}>
          <View
            style={[
              styles.elapsed,
              {
                width: `${getElapsedPercent(addedDate, item.expiry_date, today)}%`,
                backgroundColor: colors[urgency].accent,
              },
            ]}
          />
        </View>
      )}
      <View style={styles.dates}>
        <View style={styles.date}>
          <Text variant="caption" color="muted">
            {authorName ? `Added by ${authorName}` : 'Added'}
          </Text>
          <Text variant="name">{formatDate(addedDate, today)}</Text>
        </View>
        <View style={styles.date}>
          <Text variant="caption" color="muted" style={styles.alignedRight}>
            {isExpired(item, today) ? 'Expired' : 'Expires'}
          </Text>
          <Text variant="name" style={styles.alignedRight}>
            {item.expiry_date === null ? 'No date' : formatDate(item.expiry_date, today)}
          </Text>
        </View>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { borderRadius: radius.round, backgroundColor: colors.surfaceVariant },
  elapsed: { minWidth: spacing.sm, height: spacing.sm, borderRadius: radius.round },
  dates: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
  date: { flex: 1 },
  alignedRight: { textAlign: 'right' },
}));
