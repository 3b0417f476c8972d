import { minutesInHour } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/card';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import { useOpenPage } from '../../components/use-open-page';
import { formatCount, formatList } from '../../shared/text';
import { spacing } from '../../shared/theme';
import type { RecipeSuggestion } from './rank-recipes';
import { RecipeActions } from './recipe-actions';
import { RecipeCover } from './recipe-cover';
import { UsedFoods } from './used-foods';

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

interface RecipeCardProps {
  suggestion: RecipeSuggestion;
  onCooked: (suggestion: RecipeSuggestion) => void;
}

export function RecipeCard({ suggestion, onCooked }: RecipeCardProps): ReactNode {
  const openPage = useOpenPage("We couldn't open that recipe.");
  const { recipe, selectedFoods, otherFoods, missingIngredients } = suggestion;
  const facts = listFacts(suggestion);
  const usedNames = [...selectedFoods, ...otherFoods].map(({ item }) => item.name);
  const accessibilityLabel = [recipe.title, ...facts, `uses ${formatList(usedNames)}`].join(', ');

  return (
    <Card style={styles.card}>
      <Touchable
        role="link"
        aria-label={accessibilityLabel}
        onPress={() => openPage(recipe.source_url)}
      >
        <RecipeCover suggestion={suggestion} />
        <View style={styles.summary}>
          <View>
            <Text variant="name">{recipe.title}</Text>
            <Text variant="caption" color="muted">
              {facts.join(' · ')}
            </Text>
          </View>
          <UsedFoods selectedFoods={selectedFoods} otherFoods={otherFoods} />
        </View>
      </Touchable>
      <RecipeActions
        missingIngredients={missingIngredients}
        onCooked={() => onCooked(suggestion)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, marginBottom: spacing.md, overflow: 'hidden' },
  summary: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
