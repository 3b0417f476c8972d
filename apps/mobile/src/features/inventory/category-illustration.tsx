import type { ReactNode } from 'react';
import type { Category } from '../../services/api/types';
import { FoodIllustration } from '../foods/food-illustration';

interface CategoryIllustrationProps {
  category: Category;
  size: number;
}

export function CategoryIllustration({ category, size }: CategoryIllustrationProps): ReactNode {
  // A seeded category keeps its own picture. Any other is drawn as the food that it is named after.
  const foodName = category.seed_key === null ? category.name : '';
  return <FoodIllustration name={foodName} seedKey={category.seed_key} size={size} />;
}
