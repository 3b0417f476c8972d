import { z } from 'zod';

import commonFoodNames from './data/common-foods.json';
import { findFood } from './find-food';
import { FOODS } from './food-dictionary';
import { FOOD_TERMS } from './food-terms';
import { ILLUSTRATION_ICONS } from './illustration-icons';
import { SEED_CATEGORY_NAMES } from './seed-categories';

const dayCountSchema = z.int().positive().optional();
const foodSchema = z.strictObject({
  name: z.string().min(1).max(60),
  synonyms: z.array(z.string().min(1).max(60)),
  keywords: z.array(z.string().min(1)).optional(),
  genericName: z.string().optional(),
  role: z.enum(['flavour', 'topping', 'ingredient', 'protein', 'product']),
  seedKey: z.enum(Object.keys(SEED_CATEGORY_NAMES)),
  location: z.enum(['fridge', 'freezer', 'pantry']),
  openedLocation: z.literal('fridge').optional(),
  illustration: z.enum(Object.keys(ILLUSTRATION_ICONS)),
  shelfDays: z.strictObject({
    fridge: dayCountSchema,
    freezer: dayCountSchema,
    pantry: dayCountSchema,
    opened: dayCountSchema,
  }),
});

const foodsByName = new Map(FOODS.map((food) => [food.name, food]));

describe('the food dictionary', () => {
  test('holds at least 800 foods', () => {
    expect(foodsByName.size).toBeGreaterThanOrEqual(800);
  });

  test('holds only records of the Food type', () => {
    expect(FOODS.filter((food) => !foodSchema.safeParse(food).success)).toEqual([]);
  });

  test('gives each food a shelf life in its usual location', () => {
    expect(FOODS.filter((food) => food.shelfDays[food.location] === undefined)).toEqual([]);
  });

  test('resolves each term to the food that lists it', () => {
    const ambiguousTerms = FOOD_TERMS.filter(({ term, food }) => findFood(term) !== food);

    expect(ambiguousTerms.map(({ term }) => term)).toEqual([]);
  });

  test('points each variety at a food that is not itself a variety', () => {
    const genericNames = FOODS.flatMap((food) => food.genericName ?? []);

    const invalidNames = genericNames.filter(
      (name) => !foodsByName.has(name) || foodsByName.get(name)?.genericName,
    );

    expect(invalidNames).toEqual([]);
  });

  test('ranks only foods that exist as common', () => {
    expect(commonFoodNames.filter((name) => !foodsByName.has(name))).toEqual([]);
  });

  test('keeps leftovers in the fridge for 3 days', () => {
    expect(findFood('Leftovers')).toMatchObject({ location: 'fridge', shelfDays: { fridge: 3 } });
  });

  test.each(['Lettuce', 'Cucumber', 'Eggs', 'Mayonnaise'])('gives %s no freezer life', (name) => {
    expect(foodsByName.get(name)?.shelfDays).not.toHaveProperty('freezer');
  });
});
