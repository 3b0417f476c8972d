import type { ReactNode } from 'react';
import { Chip } from '../../components/chip';
import type { Category } from '../../services/api/types';
import { sizes } from '../../shared/theme';
import { CategoryIllustration } from './category-illustration';

interface CategoryChipProps {
  category: Category;
  isSelected: boolean;
  onPress: () => void;
}

export function CategoryChip({ category, ...chipProps }: CategoryChipProps): ReactNode {
  return (
    <Chip
      {...chipProps}
      label={category.name}
      illustration={<CategoryIllustration category={category} size={sizes.illustrationSmall} />}
    />
  );
}
