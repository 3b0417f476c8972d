import { minutesInHour } from 'date-fns/constants';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAdapters } from '../../adapters/adapters-context';
import { Card } from '../../components/card';
import { Text } from '../../components/text';
import { TextButton } from '../../components/text-button';
import { Touchable } from '../../components/touchable';
import type { Item } from '../../services/api/types';
import { showToast } from '../../services/toast-store';
import { formatCount, formatList } from '../../shared/text';
import { spacing } from '../../shared/theme';
import { useToday } from '../../shared/use-today';
import { getCategoryById } from '../household/categories';
import { useMembership } from '../household/membership-context';
import { getDaysLeft, getUrgency } from '../inventory/urgency';
import { UrgencyBadge } from '../inventory/urgency-badge';
import { AddMissingButton } from './add-missing-button';
import type { RecipeSuggestion } from './rank-recipes';
import { RecipeCover } from './recipe-cover';

/** Returns "45 min", "1 hr" or "1 hr 30 min". */
function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / minutesInHour);
  const minutes = totalMinutes % minutesInHour;
  return [hours > 0 && `${hours} hr`, minutes > 0 && `${minutes} min`].filter(Boolean).join(' ');
}

function listFacts({ recipe, missingIngredients }: RecipeSuggestion): string[] {
  return [
    formatDuration(recipe.total_minutes ?? 0),
    formatCount(recipe.ingredient_count, 'ingredient'),
    `you have ${recipe.ingredient_count - missingIngredients.length}`,
  ].filter(Boolean);
}

function ItemBadges({ items }: { items: Item[] }): ReactNode {
  const { categories } = useMembership();
  const today = useToday();
  return (
    <View style={styles.badges}>
      {items.map((item) => {
        const { reminder_days } = getCategoryById(categories, item.category_id);
        const urgency = getUrgency(getDaysLeft(item, today), reminder_days);
        return <UrgencyBadge key={item.id} label={item.name} urgency={urgency} />;
      })}
    </View>
  );
}

interface RecipeCardProps {
  suggestion: RecipeSuggestion;
  onCooked: (suggestion: RecipeSuggestion) => void;
}

export function RecipeCard({ suggestion, onCooked }: RecipeCardProps): ReactNode {
  const { browser } = useAdapters();
  const { recipe, missingIngredients } = suggestion;
  const facts = listFacts(suggestion);
  const selectedItems = suggestion.selectedFoods.map(({ item }) => item);
  const otherNames = suggestion.otherFoods.map(({ food }) => food.name.toLowerCase());
  const usedNames = [...selectedItems.map(({ name }) => name), ...otherNames];

  function openRecipe(): void {
    browser.openPage(recipe.source_url).catch(() => showToast("We couldn't open that recipe."));
  }

  return (
    <Card style={styles.card}>
      <Touchable
        role="link"
        aria-label={[recipe.title, ...facts, `uses ${formatList(usedNames)}`].join(', ')}
        onPress={openRecipe}
      >
        <RecipeCover suggestion={suggestion} />
        <View style={styles.summary}>
          <Text variant="name">{recipe.title}</Text>
          <Text variant="caption" color="muted">
            {facts.join(' · ')}
          </Text>
          <ItemBadges items={selectedItems} />
          {otherNames.length > 0 && (
            <Text variant="caption" color="muted" numberOfLines={2} style={styles.otherFoods}>
              {`Also uses your ${formatList(otherNames)}`}
            </Text>
          )}
        </View>
      </Touchable>
      <View style={styles.actions}>
        {missingIngredients.length > 0 && <AddMissingButton ingredients={missingIngredients} />}
        <TextButton label="I cooked this" icon={Check} onPress={() => onCooked(suggestion)} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, marginBottom: spacing.md, overflow: 'hidden' },
  summary: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.sm },
  otherFoods: { marginTop: spacing.sm },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
    // Keeps the touch targets of the two buttons apart when they wrap.
    rowGap: spacing.xl,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
