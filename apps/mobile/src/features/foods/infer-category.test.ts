import { inferCategoryName, inferSeedKey } from './infer-category';

describe('inferCategoryName', () => {
  test.each([
    ['Acme Greek Style Yogurt with Honey 500g', 'Dairy'],
    ['Pork & Apple Sausages', 'Meat'],
    ['Lemon Pepper Salmon Fillets', 'Fish'],
    ['Organic Baby Spinach', 'Produce'],
    ['Cinnamon & Raisin Bagels', 'Bakery'],
    ['Strawberry Cheesecake Ice Cream', 'Frozen'],
    ['Cream of Tomato Soup', 'Canned'],
    ['Honey & Almond Granola', 'Dry goods'],
    ['Orange Juice with Bits', 'Drinks'],
    ['Crunchy Peanut Butter', 'Other'],
  ])('categorizes "%s" as %s', (title, expectedName) => {
    expect(inferCategoryName(title)).toBe(expectedName);
  });

  test('prefers a cue word to a flavour', () => {
    expect(inferCategoryName('Sparkling Rhubarb')).toBe('Drinks');
  });

  test('prefers a definite food to a cue word', () => {
    expect(inferCategoryName('Zero Sugar Yogurt')).toBe('Dairy');
  });

  test('corrects a misspelt food', () => {
    expect(inferCategoryName('Gorgonzolla')).toBe('Dairy');
  });

  test.each(['', 'Acme Original', 'Lemon washing-up liquid', 'Energy saving light bulb'])(
    'leaves "%s" as Other',
    (title) => {
      expect(inferCategoryName(title)).toBe('Other');
    },
  );
});

describe('inferSeedKey', () => {
  test('returns the key of the seeded category', () => {
    expect(inferSeedKey('Basmati rice')).toBe('dry_goods');
  });
});
