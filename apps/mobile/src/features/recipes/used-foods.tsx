import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/text';
import { formatList } from '../../shared/text';
import { spacing } from '../../shared/theme';
import { useToday } from '../../shared/use-today';
import { useMembership } from '../household/membership-context';
import { getItemUrgency, isExpiringSoon } from '../inventory/urgency';
import { UrgencyBadge } from '../inventory/urgency-badge';
import type { RecipeSuggestion } from './rank-recipes';

type UsedFoodsProps = Pick<RecipeSuggestion, 'selectedFoods' | 'otherFoods'>;

/** Shows a badge for each selected or urgent item that a recipe uses, and names the rest. */
export function UsedFoods({ selectedFoods, otherFoods }: UsedFoodsProps): ReactNode {
  const { categories } = useMembership();
  const today = useToday();
  const urgentFoods = otherFoods.filter(({ item }) => isExpiringSoon(item, categories, today));
  const remainingNames = otherFoods
    .filter((otherFood) => !urgentFoods.includes(otherFood))
    .map(({ name }) => name.toLowerCase());

  return (
    <>
      <View style={styles.badges}>
        {[...selectedFoods, ...urgentFoods].map(({ item }) => (
          <UrgencyBadge
            key={item.id}
            label={item.name}
            urgency={getItemUrgency(item, categories, today)}
          />
        ))}
      </View>
      {remainingNames.length > 0 && (
        <Text variant="caption" color="muted">
          {`Also uses your ${formatList(remainingNames)}`}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
