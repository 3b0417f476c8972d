import type { Category, Item, SeedKey, StorageLocation } from '../../services/api/types';
import { addDaysToIsoDate, type IsoDate } from '../../shared/dates';
import { foldText } from '../../shared/text';
import { findFood } from '../foods/find-food';
import type { Food } from '../foods/food';
import { inferSeedKey } from '../foods/infer-category';
import { getCategoryById, getCategoryBySeedKey } from '../household/categories';
import { getFoldedTexts } from './item-search';
import { getShelfDays } from './shelf-life';

const LOCATIONS_BY_SEED_KEY: Partial<Record<SeedKey, StorageLocation>> = {
  frozen: 'freezer',
  canned: 'pantry',
  dry_goods: 'pantry',
  bakery: 'pantry',
};

export type ItemDetails = Pick<Item, 'category_id' | 'location' | 'expiry_date'>;

/** What the user has set. A suggestion keeps these values and follows from them. */
interface KnownDetails {
  name: string;
  category_id?: string | null;
  location?: StorageLocation | null;
  opened?: boolean;
}

export interface SuggestionContext {
  categories: readonly Category[];
  earlierItems: readonly Item[];
  today: IsoDate;
}

/** "Tuna" filed under Fish is not the dictionary's tin, nor "Peaches" under Canned its fresh fruit. */
function findFoodInCategory(name: string, { seed_key: seedKey }: Category): Food | undefined {
  const food = findFood(name);
  if (seedKey === null || seedKey === 'other') return food;
  return (seedKey === 'canned') === (food?.seedKey === 'canned') ? food : undefined;
}

function suggestLocation(
  food: Food | undefined,
  category: Category,
  earlierItem: Item | undefined,
): StorageLocation {
  if (category.seed_key === 'frozen') return 'freezer';
  // The location of a frozen or opened item does not predict that of a new one.
  const wasMoved = earlierItem?.location === 'freezer' || earlierItem?.opened;
  if (earlierItem && !wasMoved) return earlierItem.location;
  return food?.location ?? LOCATIONS_BY_SEED_KEY[category.seed_key ?? 'other'] ?? 'fridge';
}

/** Suggests from the household's earlier item of that name, then the dictionary, then the category. */
export function suggestItemDetails(
  known: KnownDetails,
  { categories, earlierItems, today }: SuggestionContext,
): ItemDetails {
  const foldedName = foldText(known.name.trim());
  const earlierItem = earlierItems.find((item) => getFoldedTexts(item).name === foldedName);
  const categoryId = known.category_id ?? earlierItem?.category_id;
  const category = categoryId
    ? getCategoryById(categories, categoryId)
    : getCategoryBySeedKey(categories, inferSeedKey(known.name));
  const food = findFoodInCategory(known.name, category);
  const openedLocation = known.opened ? food?.openedLocation : undefined;
  const location = known.location ?? openedLocation ?? suggestLocation(food, category, earlierItem);
  const shelfDays = getShelfDays({ food, category, location, isOpened: known.opened ?? false });

  return {
    category_id: category.id,
    location,
    expiry_date: foldedName === '' ? null : addDaysToIsoDate(today, shelfDays),
  };
}
