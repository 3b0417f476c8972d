import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { CategoryScreen } from '../../../src/features/reminders/categories/category-screen';

export default function EditCategoryRoute(): ReactNode {
  const { categoryId } = useLocalSearchParams<{ categoryId: string }>();
  return <CategoryScreen categoryId={categoryId} />;
}
