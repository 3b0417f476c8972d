import type { Category, StorageLocation } from '../../services/api/types';
import { findFood } from '../foods/find-food';
import { DEFAULT_FREEZER_DAYS, getPlainName, type Food } from '../foods/food';

/** Dry foods that are in the fridge only once cooked. */
const COOKED_STAPLE_NAMES = ['Rice', 'Pasta', 'Noodles', 'Couscous', 'Quinoa', 'Lentils'];

interface StorageConditions {
  food: Food | undefined;
  category: Category;
  location: StorageLocation;
  isOpened: boolean;
}

/** "Soup" in the fridge is fresh or opened, and "Rice" there is cooked. */
function getFridgeDays(food: Food): number | undefined {
  const plainName = getPlainName(food);
  if (food.shelfDays.fridge !== undefined) return food.shelfDays.fridge;
  if (COOKED_STAPLE_NAMES.includes(plainName))
    return findFood(`Cooked ${plainName}`)?.shelfDays.fridge;
  return food.seedKey === 'canned' ? food.shelfDays.opened : undefined;
}

/** A food keeps at least as long somewhere colder, and not at all somewhere warmer than it needs. */
function getUnopenedDays(food: Food, location: StorageLocation): number {
  const pantry = food.shelfDays.pantry ?? 0;
  const fridge = getFridgeDays(food) ?? pantry;
  const freezer = food.shelfDays.freezer ?? fridge;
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
