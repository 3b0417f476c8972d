import type { SeedKey, StorageLocation } from '../../services/api/types';
import type { IllustrationName } from './illustration-icons';

/** Shelf lives for a food that has no figure of its own. */
export const DEFAULT_FREEZER_DAYS = 90;
export const DEFAULT_THAWED_DAYS = 1;

/**
 * Decides which food a text names when it mentions several. In ascending precedence: a flavour
 * (strawberry), a topping (chocolate), an ingredient (cheese), a protein (chicken), a product (soup).
 */
export type FoodRole = 'flavour' | 'topping' | 'ingredient' | 'protein' | 'product';

export interface Food {
  name: string;
  /** Other names for the same food, regional ones included. */
  synonyms: string[];
  /** Brands and loose terms that imply this food unless the text names a more definite one. */
  keywords?: string[];
  /** The name of the food that this variety counts as in a recipe: "Cheese" for Cheddar. */
  genericName?: string;
  role: FoodRole;
  seedKey: SeedKey;
  location: StorageLocation;
  /** Where an opened pack goes, if not back to `location`. */
  openedLocation?: StorageLocation;
  illustration: IllustrationName;
  /** Days from purchase, or from opening for `opened`. An unsuitable location has no entry. */
  shelfDays: Partial<Record<StorageLocation | 'opened', number>>;
}

/** Returns the name that all varieties of a food share: "Milk" for both Whole milk and Milk. */
export function getPlainName(food: Food): string {
  return food.genericName ?? food.name;
}
