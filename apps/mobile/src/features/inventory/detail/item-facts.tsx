import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/button';
import { RowGroup } from '../../../components/card';
import { ListRow } from '../../../components/list-row';
import { Text } from '../../../components/text';
import type { Item } from '../../../services/api/types';
import { formatMoney } from '../../../shared/number-format';
import { sizes, spacing, useTheme } from '../../../shared/theme';
import { useMembership } from '../../household/membership-context';
import { LOCATIONS } from '../locations';
import { formatQuantity } from '../quantity';

interface ItemFactsProps {
  item: Item;
  onConsumePortion: () => void;
}

export function ItemFacts({ item, onConsumePortion }: ItemFactsProps): ReactNode {
  const { colors } = useTheme();
  const { currency } = useMembership().household;
  const { label: locationLabel, icon: LocationIcon } = LOCATIONS[item.location];

  return (
    <RowGroup>
      <View style={styles.quantityRow}>
        <View>
          <Text variant="caption" color="muted">
            Left
          </Text>
          <Text variant="heading">{formatQuantity(item.quantity, item.unit)}</Text>
        </View>
        <Button label="Use some" variant="tonal" onPress={onConsumePortion} />
      </View>
      <ListRow
        title="Kept in"
        value={locationLabel}
        valueIcon={<LocationIcon size={sizes.iconMedium} color={colors.onSurfaceVariant} />}
      />
      {item.price !== null && (
        <ListRow
          title={item.fraction < 1 ? "What's left is worth" : 'Price'}
          value={formatMoney(item.price * item.fraction, currency)}
        />
      )}
      {item.note !== null && <ListRow title="Note" description={item.note} />}
      {item.receipt_image_url !== null && (
        <ListRow
          title="View receipt"
          onPress={() => router.navigate(`/items/${item.id}/receipt`)}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  quantityRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
