import type { ReactNode } from 'react';
import type { Item } from '../../services/api/types';
import { sizes } from '../../shared/theme';
import { FoodIllustration } from '../foods/food-illustration';
import { getCategoryById } from '../household/categories';
import { useMembership } from '../household/membership-context';

interface ItemIllustrationProps {
  item: Pick<Item, 'name' | 'category_id'> & Partial<Pick<Item, 'image_url'>>;
  size?: number;
}

export function ItemIllustration({
  item,
  size = sizes.illustration,
}: ItemIllustrationProps): ReactNode {
  const category = getCategoryById(useMembership().categories, item.category_id);
  return (
    <FoodIllustration
      name={item.name}
      seedKey={category.seed_key}
      imageUrl={item.image_url}
      size={size}
    />
  );
}
