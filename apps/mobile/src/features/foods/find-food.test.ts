import { findFood, matchFood } from './find-food';
import { getPlainName } from './food';

describe('findFood', () => {
  test.each([
    ['strawberry', 'Strawberries'],
    ['TOMATO', 'Tomatoes'],
    ['cookie', 'Biscuits'],
    ['2 loaves', 'Bread'],
    ['creme fraiche', 'Crème fraîche'],
    ['Goat’s cheese', "Goat's cheese"],
    ['rootbeer', 'Root beer'],
    ['Acme Whole Milk 2L', 'Whole milk'],
  ])('ignores the spelling, brand or size in "%s"', (text, expectedName) => {
    expect(findFood(text)?.name).toBe(expectedName);
  });

  test.each([
    ['zucchini', 'courgette'],
    ['ground beef', 'beef mince'],
    ['heavy cream', 'double cream'],
    ['capsicum', 'bell pepper'],
  ])('treats "%s" as "%s"', (text, synonym) => {
    expect(findFood(text)).toMatchObject({ name: findFood(synonym)?.name });
  });

  test.each([
    ['peanut butter', 'Peanut butter'],
    ['coconut milk', 'Coconut milk'],
    ['orange juice', 'Orange juice'],
    ['whole milk chocolate', 'Milk chocolate'],
    ['chocolate milk', 'Chocolate milk'],
    ['angel hair', 'Spaghetti'],
  ])('reads the compound "%s" as one food', (text, expectedName) => {
    expect(findFood(text)?.name).toBe(expectedName);
  });

  test.each([
    ['mango yoghurt', 'Yoghurt'],
    ['Yogurt, mango', 'Yoghurt'],
    ['cheese & onion crisps', 'Crisps'],
    ['Activia rhubarb', 'Yoghurt'],
    ['tuna in olive oil', 'Tuna'],
    ['chicken with barbecue sauce', 'Chicken'],
    ['zest and juice of 1 lemon', 'Lemons'],
    ['2 cloves of garlic', 'Garlic'],
    ['bone-in chicken thighs', 'Chicken thighs'],
    ['almonds, no salt', 'Almonds'],
    ['Eggs free range', 'Eggs'],
  ])('picks the subject of "%s"', (text, expectedName) => {
    expect(findFood(text)?.name).toBe(expectedName);
  });

  test.each([
    ['frozen peas', 'Peas', 'frozen', 'freezer'],
    ['Mango chunks, frozen', 'Frozen mango', 'frozen', 'freezer'],
    ['400 g tin of plum tomatoes', 'Tinned tomatoes', 'canned', 'pantry'],
    ['apricots in light syrup', 'Tinned apricots', 'canned', 'pantry'],
    ['dried thyme', 'Dried thyme', 'dry_goods', 'pantry'],
    ['leftover pizza', 'Leftover pizza', 'other', 'fridge'],
    ['cooked basmati rice', 'Cooked rice', 'other', 'fridge'],
    ['homemade tomato soup', 'Homemade tomato soup', 'other', 'fridge'],
    ['Cola 6 cans', 'Cola', 'drinks', 'pantry'],
    ['Salmon, never frozen', 'Salmon', 'fish', 'fridge'],
  ])('stores "%s" according to its form', (text, name, seedKey, location) => {
    expect(findFood(text)).toMatchObject({ name, seedKey, location });
  });

  test.each(['', '  ', '123', 'constructor', 'Widget', 'coconut shampoo', 'chicken cat food'])(
    'finds no food in "%s"',
    (text) => {
      expect(findFood(text)).toBeUndefined();
    },
  );
});

describe('matchFood', () => {
  test('keeps the regional name that the text used', () => {
    expect(matchFood('ORGANIC CILANTRO')?.term).toBe('Cilantro');
  });

  test('names the food when only a brand matched', () => {
    expect(matchFood('Lurpak 250g')?.term).toBe('Butter');
  });
});

describe('getPlainName', () => {
  test.each([
    ['Acme Whole Milk 2L', 'Milk'],
    ['mature cheddar', 'Cheese'],
    ['frozen salmon fillets', 'Salmon'],
    ['coconut milk', 'Coconut milk'],
  ])('reduces "%s" to %s', (text, expectedName) => {
    const food = findFood(text);

    expect(food && getPlainName(food)).toBe(expectedName);
  });
});
