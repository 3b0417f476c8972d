import { type Food, getPlainName } from './food';
import { findHeadTerm } from './head-term';
import type { SeedKey } from './seed-categories';
import { tokenizeText } from './tokenize';

interface PreservedForm {
  adjective: string;
  /** Tested against the text's tokens, joined by spaces. */
  pattern: RegExp;
  /** The categories whose foods are sold in this form. "Cola, 6 cans" stays a drink. */
  sourceSeedKeys: SeedKey[];
  getStorage: (food: Food) => Pick<Food, 'seedKey' | 'location' | 'shelfDays'>;
}

const DEFAULT_FREEZER_DAYS = 90;
const THAWED_DAYS = 1;

const PRESERVED_FORMS: PreservedForm[] = [
  {
    adjective: 'Frozen',
    // "mango chunks, frozen", but not "never frozen"
    pattern: /(?<!never |previousli )\bfrozen\b/,
    sourceSeedKeys: ['produce', 'meat', 'fish', 'bakery', 'canned', 'other'],
    getStorage: ({ shelfDays }) => ({
      seedKey: 'frozen',
      location: 'freezer',
      shelfDays: { freezer: shelfDays.freezer ?? DEFAULT_FREEZER_DAYS, fridge: THAWED_DAYS },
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
];

function derivePreservedFood(food: Food, form: PreservedForm): Food {
  const storage = form.getStorage(food);
  const genericName = getPlainName(food);
  const listedFood = findHeadTerm(tokenizeText(`${form.adjective} ${genericName}`))?.food;
  if (listedFood?.seedKey === storage.seedKey) {
    return listedFood;
  }
  const name = `${form.adjective} ${food.name.toLowerCase()}`;
  return { ...food, ...storage, name, genericName, synonyms: [] };
}

/** Returns the frozen, tinned or dried version of food that tokens describe, if they describe one. */
export function findPreservedFood(food: Food, tokens: string[]): Food | undefined {
  const text = tokens.join(' ');
  const form = PRESERVED_FORMS.find(
    ({ sourceSeedKeys, pattern }) => sourceSeedKeys.includes(food.seedKey) && pattern.test(text),
  );
  return form && derivePreservedFood(food, form);
}
