import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../shared/theme';
import { CookedSheet } from './cooked-sheet';
import type { RecipeSuggestion } from './rank-recipes';
import { RecipeCard } from './recipe-card';

interface RecipeListProps {
  suggestions: RecipeSuggestion[];
  placeholder: ReactNode;
}

export function RecipeList({ suggestions, placeholder }: RecipeListProps): ReactNode {
  const listRef = useRef<FlashListRef<RecipeSuggestion>>(null);
  const [cookedSuggestion, setCookedSuggestion] = useState<RecipeSuggestion | null>(null);
  useScrollToTop(listRef);

  return (
    <>
      <FlashList
        ref={listRef}
        data={suggestions}
        keyExtractor={({ recipe }) => recipe.id}
        renderItem={({ item }) => <RecipeCard suggestion={item} onCooked={setCookedSuggestion} />}
        ListEmptyComponent={<View>{placeholder}</View>}
        // By default the list follows its first card, which hides those that are ranked above it.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
      {cookedSuggestion && (
        <CookedSheet suggestion={cookedSuggestion} onClose={() => setCookedSuggestion(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.xl },
});
