import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RecipesScreen } from '../../../src/features/recipes/recipes-screen';

export default function RecipesRoute(): ReactNode {
  const { itemId, foods } = useLocalSearchParams<{ itemId?: string; foods?: string }>();
  return <RecipesScreen itemId={itemId} foods={foods} />;
}
