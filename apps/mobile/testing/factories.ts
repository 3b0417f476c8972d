import { randomUUID } from 'node:crypto';
import { SEED_CATEGORY_NAMES } from '../src/features/foods/seed-categories';
import type {
  Category,
  Household,
  Item,
  Profile,
  RecipeResponse,
  SeedKey,
  ShoppingEntry,
} from '../src/services/api/types';
import { addDaysToIsoDate } from '../src/shared/dates';

export const NOW = '2027-01-08T12:00:00.000Z';
export const TODAY = '2027-01-08';
export const USER_ID = 'alex';
export const HOUSEHOLD_ID = 'flat-3';

const CREATED_AT = '2027-01-05T12:00:00.000Z';
const REMINDER_AND_SHELF_DAYS: [SeedKey, number, number][] = [
  ['dairy', 3, 7],
  ['meat', 2, 3],
  ['fish', 3, 2],
  ['produce', 2, 5],
  ['bakery', 1, 4],
  ['frozen', 7, 90],
  ['canned', 14, 365],
  ['dry_goods', 14, 180],
  ['drinks', 5, 30],
  ['other', 3, 7],
];

/** Returns an unsigned JWT whose subject is `userId`. */
export function buildToken(userId = USER_ID): string {
  return `header.${btoa(JSON.stringify({ sub: userId }))}.${randomUUID()}`;
}

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    id: USER_ID,
    email: 'alex@example.com',
    display_name: 'Alex',
    household_id: HOUSEHOLD_ID,
    digest_enabled: true,
    digest_time: '08:00',
    timezone: 'Europe/London',
    alerts_enabled: true,
    has_password: true,
    created_at: CREATED_AT,
    ...overrides,
  };
}

export function buildHousehold(overrides: Partial<Household> = {}): Household {
  return {
    id: HOUSEHOLD_ID,
    name: 'Flat 3',
    owner_id: USER_ID,
    invite_code: 'K7MQ4TZP',
    currency: 'GBP',
    created_at: CREATED_AT,
    members: [
      { id: USER_ID, display_name: 'Alex' },
      { id: 'sam', display_name: 'Sam' },
    ],
    ...overrides,
  };
}

/** Returns the seeded categories. The id of each is its seed key. */
export function buildCategories(): Category[] {
  return REMINDER_AND_SHELF_DAYS.map(([seedKey, reminderDays, shelfDays], index) => ({
    id: seedKey,
    household_id: HOUSEHOLD_ID,
    name: SEED_CATEGORY_NAMES[seedKey],
    seed_key: seedKey,
    reminder_days: reminderDays,
    default_shelf_days: shelfDays,
    sort_order: index,
  }));
}

function buildRow() {
  return {
    id: randomUUID(),
    household_id: HOUSEHOLD_ID,
    added_by: USER_ID,
    created_at: CREATED_AT,
    updated_at: CREATED_AT,
    revision: 1,
  };
}

/** `daysLeft` sets the expiry date relative to TODAY. */
export function buildItem({
  daysLeft,
  ...overrides
}: Partial<Item> & { daysLeft?: number } = {}): Item {
  return {
    ...buildRow(),
    name: 'Milk',
    brand: null,
    barcode: null,
    image_url: null,
    receipt_image_url: null,
    category_id: 'dairy',
    location: 'fridge',
    quantity: 1,
    unit: 'pcs',
    expiry_date: daysLeft === undefined ? null : addDaysToIsoDate(TODAY, daysLeft),
    opened: false,
    note: null,
    price: null,
    fraction: 1,
    status: 'active',
    added_via: 'manual',
    closed_at: null,
    closed_by: null,
    ...overrides,
  };
}

export function buildShoppingEntry(overrides: Partial<ShoppingEntry> = {}): ShoppingEntry {
  return { ...buildRow(), name: 'Rice', quantity: null, bought: false, ...overrides };
}

export function buildRecipe(
  title: string,
  ingredients: string[],
  overrides: Partial<RecipeResponse> = {},
): RecipeResponse {
  return {
    id: title,
    title,
    image: null,
    ingredients,
    ingredient_count: ingredients.length,
    total_minutes: 20,
    source_url: `https://example.com/${encodeURIComponent(title)}`,
    ...overrides,
  };
}
