import { buildCategories, TODAY } from '../../../testing/factories';
import { toItemDraft, toRowValues } from './review-row';

const context = { categories: buildCategories(), earlierItems: [], today: TODAY };
const suggestedMilk = toItemDraft({ name: 'Milk' }, context);

test("a known food expires after the food's own shelf life", () => {
  expect(toItemDraft({ name: 'Honey' }, context).expiry_date).toMatch(/^202[89]/);
});

test("an unknown food expires after its category's default", () => {
  expect(toItemDraft({ name: 'Zorblat', category_id: 'meat' }, context).expiry_date).toBe(
    '2027-01-11',
  );
});

test.each(['2027-01-09', null])(
  'a chosen expiry date of %s replaces the suggestion',
  (expiry_date) => {
    expect(toItemDraft({ name: 'Milk', expiry_date }, context).expiry_date).toBe(expiry_date);
  },
);

test('details that the form only suggested stay suggestions', () => {
  expect(toRowValues(suggestedMilk, {}, context)).toEqual({ name: 'Milk' });
});

test('a detail that differs from the suggestion is kept', () => {
  const values = toRowValues({ ...suggestedMilk, expiry_date: TODAY }, {}, context);

  expect(values).toEqual({ name: 'Milk', expiry_date: TODAY });
});

test('a detail that was chosen earlier is kept', () => {
  expect(toRowValues(suggestedMilk, { location: 'fridge' }, context)).toEqual({
    name: 'Milk',
    location: 'fridge',
  });
});
