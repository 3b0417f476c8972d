import type { Category, StorageLocation } from '../../services/api/types';
import { DEFAULT_FREEZER_DAYS, type Food } from '../foods/food';

interface StorageConditions {
  food: Food | undefined;
  category: Category;
  location: StorageLocation;
  isOpened: boolean;
}

/** A food keeps at least as long somewhere colder, and not at all somewhere warmer than it needs. */
function getUnopenedDays({ shelfDays }: Food, location: StorageLocation): number {
  const pantry = shelfDays.pantry ?? 0;
  const fridge = shelfDays.fridge ?? pantry;
  const freezer = shelfDays.freezer ?? fridge;
  return { pantry, fridge, freezer }[location];
}

/** Returns the days that a new purchase keeps: the food's own figure, else the category's default. */
export function getShelfDays({ food, category, location, isOpened }: StorageConditions): number {
  if (!food) {
    const isFrozenByUser = location === 'freezer' && category.seed_key !== 'frozen';
    return isFrozenByUser ? DEFAULT_FREEZER_DAYS : category.default_shelf_days;
  }
  const unopenedDays = getUnopenedDays(food, location);
  if (!isOpened || location === 'freezer') return unopenedDays;
  return Math.min(unopenedDays, food.shelfDays.opened ?? unopenedDays);
}
