import { capitalizeText } from '../../shared/text';
import { matchFood } from '../foods/find-food';
import { getPlainName, type Food } from '../foods/food';
import { MAX_NAME_LENGTH } from '../inventory/form/item-form-schema';
import foodFamilies from './data/food-families.json';

export interface Ingredient {
  /** What to write on a shopping list. */
  name: string;
  food: Food | undefined;
  /** False for salt, pepper, oil, water and optional extras, which are never missing. */
  isRequired: boolean;
}

const STAPLE_NAMES = ['Salt', 'Black pepper', 'Oil', 'Water', 'Ice cubes'];
const MEMBER_NAMES_BY_FAMILY = new Map(Object.entries(foodFamilies));

/** "1 lemon, zest and juice", "2 cups (250 g) flour" */
const CLAUSE_SEPARATOR_PATTERN = /[,;()]/;
/** "1½ cups of ", "200 g " */
const LEADING_AMOUNT_PATTERN =
  /^[\d\s./,¼-¾⅐-⅞-]+((k?g|ml|l|oz|lb|tb?sp|cup|ounce|pound|teaspoon|tablespoon)s?\.?\s+)?(of\s+)?/i;
/** "½ tsp pepper", "pepper, to taste": the seasoning, where "1 pepper" is the vegetable */
const PEPPER_AS_SEASONING_PATTERN = /\b(tsp|teaspoons?|pinch|dash)\.? (of )?pepper\b|^pepper\b/i;
/** "Optional: sesame seeds", "parsley (optional)" */
const OPTIONAL_MARKER_PATTERN = /\boptional\b/i;

function parseIngredient(line: string): Ingredient {
  const clauses = line
    .replace(PEPPER_AS_SEASONING_PATTERN, 'black pepper')
    .split(CLAUSE_SEPARATOR_PATTERN);
  const match = clauses.map(matchFood).find(Boolean);
  const isStaple = match !== undefined && STAPLE_NAMES.includes(getPlainName(match.food));
  return {
    name:
      match?.term ??
      capitalizeText(line.replace(LEADING_AMOUNT_PATTERN, '')).slice(0, MAX_NAME_LENGTH),
    food: match?.food,
    isRequired: !isStaple && !OPTIONAL_MARKER_PATTERN.test(line),
  };
}

/** Parses a recipe's ingredient lines, leaving out headings such as "For the sauce:". */
export function parseIngredients(lines: readonly string[]): Ingredient[] {
  return lines
    .filter((line) => !line.endsWith(':'))
    .map(parseIngredient)
    .filter(({ name }) => name !== '');
}

/** Returns whether food can stand for ingredient: as a variety of it, or within its family. */
export function canSupplyIngredient(food: Food, ingredient: Ingredient): boolean {
  if (!ingredient.food) return false;
  const foodName = getPlainName(food);
  const ingredientName = getPlainName(ingredient.food);
  return (
    foodName === ingredientName ||
    isFamilyMember(foodName, ingredientName) ||
    isFamilyMember(ingredientName, foodName)
  );
}

function isFamilyMember(name: string, familyName: string): boolean {
  return MEMBER_NAMES_BY_FAMILY.get(familyName)?.includes(name) ?? false;
}
