import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAdapters } from '../../adapters/adapters-context';
import { CheckMark } from '../../components/check-mark';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import type { ShoppingEntry } from '../../services/api/types';
import { sizes, spacing, useTheme } from '../../shared/theme';
import { findFood } from '../foods/find-food';
import { FoodIllustration } from '../foods/food-illustration';
import { useMembership } from '../household/membership-context';
import { getSeedKey } from './entry-groups';
import { updateShoppingEntry } from './shopping-writes';

const ILLUSTRATION_SIZE = 28;
const BASKET_STROKE_WIDTH = 1.5;
/** The space in "3 days", where a line break would suggest the amount "6, 3". */
const SPACE_AFTER_DIGIT_PATTERN = /(\d) /g;

function EntryIllustration({ entry }: { entry: ShoppingEntry }): ReactNode {
  const { colors } = useTheme();
  const seedKey = getSeedKey(entry);
  // An unrecognized entry is often not food, so Other's picture of a plate would not fit it.
  if (seedKey === 'other' && !findFood(entry.name)) {
    return (
      <ShoppingBasket
        size={ILLUSTRATION_SIZE}
        strokeWidth={BASKET_STROKE_WIDTH}
        color={colors.grey.accent}
      />
    );
  }
  return <FoodIllustration name={entry.name} seedKey={seedKey} size={ILLUSTRATION_SIZE} />;
}

interface EntryRowProps {
  entry: ShoppingEntry;
  stockNote: string | undefined;
  onEdit: (entry: ShoppingEntry) => void;
}

/** The whole row is the checkbox, apart from the edit button at its end. */
export const EntryRow = memo(function EntryRow({
  entry,
  stockNote,
  onEdit,
}: EntryRowProps): ReactNode {
  const { colors } = useTheme();
  const { haptics } = useAdapters();
  const membership = useMembership();
  const { name, quantity, bought } = entry;

  function toggleBought(): void {
    haptics.playLightImpact();
    updateShoppingEntry(membership, entry, { bought: !bought });
  }

  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-checked={bought}
        aria-label={[name, quantity, stockNote].filter(Boolean).join(', ')}
        onPress={toggleBought}
        onLongPress={() => onEdit(entry)}
        style={styles.checkbox}
      >
        <CheckMark isChecked={bought} />
        <EntryIllustration entry={entry} />
        <View style={styles.texts}>
          <View style={styles.nameLine}>
            <Text
              variant={bought ? 'body' : 'name'}
              color={bought ? 'muted' : 'default'}
              style={bought && styles.boughtName}
            >
              {name}
            </Text>
            {quantity !== null && (
              <Text variant="label" color="muted">
                {quantity}
              </Text>
            )}
          </View>
          {stockNote !== undefined && (
            <Text variant="caption" color="orange">
              {stockNote.replace(SPACE_AFTER_DIGIT_PATTERN, '$1\u00a0')}
            </Text>
          )}
        </View>
      </Touchable>
      <Touchable
        aria-label={`Edit ${name}`}
        onPress={() => onEdit(entry)}
        style={styles.editButton}
      >
        <EllipsisVertical size={sizes.iconMedium} color={colors.outline} />
      </Touchable>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { minHeight: sizes.row, flexDirection: 'row' },
  checkbox: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
  nameLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  boughtName: { textDecorationLine: 'line-through' },
  editButton: { width: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
});
