import type { Item } from '../../services/api/types';
import type { IsoDate } from '../../shared/dates';
import { findFood } from '../foods/find-food';
import { type Food, getPlainName } from '../foods/food';
import { sortByExpiry } from '../inventory/item-order';
import { isExpired } from '../inventory/urgency';
import finishedDishNames from './data/finished-dishes.json';

/** A food that the household can cook with. */
export interface StockedFood {
  /** The plain name: "Milk" for the item "Acme Whole Milk 2L". */
  name: string;
  food: Food;
  /** The item of this food that expires first. */
  item: Item;
}

function isIngredient({ name, food }: StockedFood): boolean {
  return food.seedKey !== 'drinks' && !finishedDishNames.includes(name);
}

/** Returns the distinct foods among the unexpired items, most urgent first. */
export function listStockedFoods(items: readonly Item[], today: IsoDate): StockedFood[] {
  const stockedFoodsByName = new Map<string, StockedFood>();
  for (const item of sortByExpiry(items)) {
    const food = findFood(item.name);
    if (!food || isExpired(item, today)) continue;
    const name = getPlainName(food);
    if (!stockedFoodsByName.has(name)) stockedFoodsByName.set(name, { name, food, item });
  }
  return [...stockedFoodsByName.values()].filter(isIngredient);
}

/** Returns the stocked food that item is a variety of, whichever item of it expires first. */
export function findStockedFood(stockedFoods: StockedFood[], item: Item): StockedFood | undefined {
  const food = findFood(item.name);
  return food && stockedFoods.find(({ name }) => name === getPlainName(food));
}
