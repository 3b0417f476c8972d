import type { SeedKey } from '../../services/api/types';
import type { IllustrationName } from './illustration-icons';

/** The name that each seeded category has until the household renames it. */
export const SEED_CATEGORY_NAMES = {
  dairy: 'Dairy',
  meat: 'Meat',
  fish: 'Fish',
  produce: 'Produce',
  bakery: 'Bakery',
  frozen: 'Frozen',
  canned: 'Canned',
  dry_goods: 'Dry goods',
  drinks: 'Drinks',
  other: 'Other',
} as const satisfies Record<SeedKey, string>;

export type SeedCategoryName = (typeof SEED_CATEGORY_NAMES)[SeedKey];

export const SEED_KEYS_BY_NAME = Object.fromEntries(
  Object.entries(SEED_CATEGORY_NAMES).map(([seedKey, name]) => [name, seedKey]),
) as Record<SeedCategoryName, SeedKey>;

export const SEED_CATEGORY_ILLUSTRATIONS: Record<SeedKey, IllustrationName> = {
  dairy: 'cheese-wedge',
  meat: 'cut-of-meat',
  fish: 'fish',
  produce: 'carrot',
  bakery: 'bread',
  frozen: 'snowflake',
  canned: 'canned-food',
  dry_goods: 'sheaf-of-rice',
  drinks: 'cup-with-straw',
  other: 'fork-and-knife-with-plate',
};
