import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextButton } from '../../components/text-button';
import { spacing } from '../../shared/theme';
import { useIsNarrowLayout } from '../../shared/use-is-narrow-layout';
import { AddMissingButton } from './add-missing-button';
import type { Ingredient } from './ingredients';

interface RecipeActionsProps {
  missingIngredients: Ingredient[];
  onCooked: () => void;
}

export function RecipeActions({ missingIngredients, onCooked }: RecipeActionsProps): ReactNode {
  const isNarrow = useIsNarrowLayout();
  const hasMissing = missingIngredients.length > 0;
  const canFitIcon = isNarrow || !hasMissing;
  return (
    <View style={styles.row}>
      {hasMissing && <AddMissingButton ingredients={missingIngredients} />}
      <TextButton label="I cooked this" icon={canFitIcon ? Check : undefined} onPress={onCooked} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    // Keeps the touch targets of the two buttons apart when they wrap.
    rowGap: spacing.xl,
    padding: spacing.lg,
  },
});
