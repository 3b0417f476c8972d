import type { SeedKey } from '../../services/api/types';
import { DEFAULT_FREEZER_DAYS, DEFAULT_THAWED_DAYS, getPlainName, type Food } from './food';
import { findHeadTerm } from './head-term';
import { tokenizeText } from './tokenize';

interface FoodForm {
  adjective: string;
  /** Tested against the text's tokens, joined by spaces. */
  pattern: RegExp;
  /** The categories whose foods are sold in this form. "Cola, 6 cans" stays a drink. */
  sourceSeedKeys: SeedKey[];
  getStorage: (food: Food) => Pick<Food, 'seedKey' | 'location' | 'openedLocation' | 'shelfDays'>;
}

/** Cooked food keeps for days, whatever it kept for in its packet. */
function createCookedForm(adjective: string, sourceSeedKeys: SeedKey[]): FoodForm {
  return {
    adjective,
    pattern: new RegExp(`\\b${adjective}\\b`, 'i'),
    sourceSeedKeys,
    getStorage: () => ({
      seedKey: 'other',
      location: 'fridge',
      shelfDays: { fridge: 3, freezer: 30 },
    }),
  };
}

const FOOD_FORMS: FoodForm[] = [
  {
    adjective: 'Frozen',
    // "mango chunks, frozen", but not "never frozen"
    pattern: /(?<!never |previousli )\bfrozen\b/,
    sourceSeedKeys: ['produce', 'meat', 'fish', 'bakery', 'canned', 'other'],
    getStorage: ({ shelfDays }) => ({
      seedKey: 'frozen',
      location: 'freezer',
      shelfDays: {
        freezer: shelfDays.freezer ?? DEFAULT_FREEZER_DAYS,
        fridge: DEFAULT_THAWED_DAYS,
      },
    }),
  },
  {
    adjective: 'Tinned',
    // "2 tins of plum tomatoes", "peaches in light syrup"
    pattern: /\b(tinned|canned|tin|can)\b|\bin (\w+ ){0,2}(brine|syrup|juice)\b/,
    sourceSeedKeys: ['produce', 'meat', 'fish', 'frozen'],
    getStorage: () => ({
      seedKey: 'canned',
      location: 'pantry',
      openedLocation: 'fridge',
      shelfDays: { pantry: 365, opened: 3 },
    }),
  },
  {
    adjective: 'Dried',
    // "freeze-dried raspberries", but not "sun-dried tomatoes", which come in a jar
    pattern: /(?<!sun )\b(dried|dehydrated)\b/,
    sourceSeedKeys: ['produce', 'canned'],
    getStorage: () => ({
      seedKey: 'dry_goods',
      location: 'pantry',
      shelfDays: { pantry: 180, opened: 30 },
    }),
  },
  createCookedForm('Leftover', ['dry_goods', 'canned', 'frozen', 'produce']),
  createCookedForm('Cooked', ['dry_goods']),
  createCookedForm('Homemade', ['canned']),
];

function applyFoodForm(food: Food, form: FoodForm): Food {
  const storage = form.getStorage(food);
  const genericName = getPlainName(food);
  const listedFood = findHeadTerm(tokenizeText(`${form.adjective} ${genericName}`))?.food;
  if (listedFood?.seedKey === storage.seedKey) return listedFood;
  const name = `${form.adjective} ${food.name.toLowerCase()}`;
  return { ...food, ...storage, name, genericName, synonyms: [] };
}

/** Returns the frozen, tinned, dried or cooked version of food, if tokens describe one. */
export function findProcessedFood(food: Food, tokens: string[]): Food | undefined {
  const text = tokens.join(' ');
  const form = FOOD_FORMS.find(
    ({ sourceSeedKeys, pattern }) => sourceSeedKeys.includes(food.seedKey) && pattern.test(text),
  );
  return form && applyFoodForm(food, form);
}
