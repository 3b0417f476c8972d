import type { Item } from '../../services/api/types';
import type { IsoDate } from '../../shared/dates';
import { findStockedFood, listStockedFoods, type StockedFood } from './stocked-foods';

export interface SelectionParams {
  /** The item whose food is selected until the user chooses others. */
  itemId?: string;
  /** The user's choice, as comma-separated plain names. Empty when every food is deselected. */
  foods?: string;
}

interface FoodSelection {
  /** The food of itemId, then the others from the most urgent. */
  stockedFoods: StockedFood[];
  selectedFoods: StockedFood[];
  /** True when the most urgent foods are selected because the params select no other. */
  isDefault: boolean;
  /** The item of itemId, when it is expired or not an ingredient. */
  unusableItem?: Item;
}

const DEFAULT_SELECTION_SIZE = 3;

/** Selects the user's choice while any of it is left, else the item's food, else the most urgent. */
export function resolveSelection(
  items: readonly Item[],
  today: IsoDate,
  { itemId, foods }: SelectionParams,
): FoodSelection {
  const foodsByUrgency = listStockedFoods(items, today);
  const item = items.find(({ id }) => id === itemId);
  const itemFood = item && findStockedFood(foodsByUrgency, item);
  const stockedFoods = itemFood ? [...new Set([itemFood, ...foodsByUrgency])] : foodsByUrgency;

  const requestedNames = foods?.split(',') ?? [];
  const requestedFoods = stockedFoods.filter(({ name }) => requestedNames.includes(name));
  if (requestedFoods.length > 0 || foods === '') {
    return { stockedFoods, selectedFoods: requestedFoods, isDefault: false };
  }
  if (itemFood) return { stockedFoods, selectedFoods: [itemFood], isDefault: false };

  const selectedFoods = stockedFoods.slice(0, DEFAULT_SELECTION_SIZE);
  return { stockedFoods, selectedFoods, isDefault: true, unusableItem: item };
}
