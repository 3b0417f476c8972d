import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RectButton } from 'react-native-gesture-handler';
import { CheckMark } from '../../../components/check-mark';
import { Text } from '../../../components/text';
import { Tile } from '../../../components/tile';
import type { Item } from '../../../services/api/types';
import type { IsoDate } from '../../../shared/dates';
import { createThemedStyles, radius, sizes, spacing, useTheme } from '../../../shared/theme';
import { useIsNarrowLayout } from '../../../shared/use-is-narrow-layout';
import { getCategoryById } from '../../household/categories';
import { useMembership } from '../../household/membership-context';
import { ItemIllustration } from '../item-illustration';
import { LOCATIONS } from '../locations';
import { describeQuantity, formatQuantity } from '../quantity';
import { describeDaysLeft, formatDaysLeft, getDaysLeft, getUrgency } from '../urgency';
import { UrgencyBadge } from '../urgency-badge';

export interface CardAction {
  label: string;
  onPress: () => void;
}

interface ItemCardProps {
  item: Item;
  today: IsoDate;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  /** What the gestures offer, for users of a screen reader. */
  accessibilityActions: CardAction[];
  onPress: () => void;
  onLongPress: () => void;
}

export function ItemCard({
  item,
  today,
  isSelected,
  accessibilityActions,
  onPress,
  onLongPress,
}: ItemCardProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();
  const category = getCategoryById(useMembership().categories, item.category_id);
  const daysLeft = getDaysLeft(item, today);
  const urgency = getUrgency(daysLeft, category.reminder_days);
  const LocationIcon = LOCATIONS[item.location].icon;
  const details = [
    formatQuantity(item.quantity, item.unit),
    category.name,
    item.opened && 'Opened',
  ];
  const accessibilityLabelParts = [
    item.name,
    describeQuantity(item.quantity, item.unit),
    item.location,
    describeDaysLeft(daysLeft),
  ];
  const badge = <UrgencyBadge urgency={urgency} label={formatDaysLeft(daysLeft)} />;

  return (
    <RectButton
      accessible
      accessibilityRole="button"
      accessibilityState={{ selected: isSelected }}
      accessibilityLabel={accessibilityLabelParts.join(', ')}
      accessibilityActions={accessibilityActions.map(({ label }) => ({ name: label, label }))}
      onAccessibilityAction={({ nativeEvent }) =>
        accessibilityActions.find(({ label }) => label === nativeEvent.actionName)?.onPress()
      }
      onPress={onPress}
      onLongPress={onLongPress}
      underlayColor={colors.onSurface}
      style={styles.button}
    >
      <View
        style={[
          styles.card,
          { borderColor: colors[urgency].border },
          isSelected && styles.selected,
        ]}
      >
        {isSelected !== undefined && <CheckMark isChecked={isSelected} />}
        <Tile tone={urgency}>
          <ItemIllustration item={item} />
        </Tile>
        <View style={styles.texts}>
          <Text variant="name" numberOfLines={2}>
            {item.name}
          </Text>
          <View style={styles.details}>
            <LocationIcon size={sizes.iconSmall} color={colors.onSurfaceVariant} />
            <Text variant="caption" color="muted" style={styles.texts}>
              {details.filter(Boolean).join(' · ')}
            </Text>
          </View>
          {isNarrow && <View style={styles.details}>{badge}</View>}
        </View>
        {!isNarrow && badge}
      </View>
    </RectButton>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { borderRadius: radius.itemCard, backgroundColor: colors.surface },
  card: {
    minHeight: sizes.itemCard,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm + spacing.xxs,
    borderRadius: radius.itemCard,
    borderWidth: sizes.border,
  },
  selected: { borderColor: colors.primary },
  texts: { flex: 1, gap: spacing.xxs },
  details: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
