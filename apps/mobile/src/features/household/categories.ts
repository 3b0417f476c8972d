import type { Category, SeedKey } from '../../services/api/types';

function getOtherCategory(categories: readonly Category[]): Category {
  const otherCategory = categories.find((category) => category.seed_key === 'other');
  if (!otherCategory) throw new Error('categories has no entry with seed_key=other');
  return otherCategory;
}

/** Returns Other for a deleted category, as the server does. */
export function getCategoryById(categories: readonly Category[], categoryId: string): Category {
  return categories.find(({ id }) => id === categoryId) ?? getOtherCategory(categories);
}

/** Returns Other when the household has deleted the seeded category. */
export function getCategoryBySeedKey(categories: readonly Category[], seedKey: SeedKey): Category {
  return (
    categories.find((category) => category.seed_key === seedKey) ?? getOtherCategory(categories)
  );
}
