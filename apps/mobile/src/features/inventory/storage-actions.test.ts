import { buildItem, TODAY } from '../../../testing/factories';
import { listStorageActions, proposeChanges } from './storage-actions';

test.each([
  ['a fresh food', { daysLeft: 2 }, ['freeze', 'open']],
  ['an expired food', { daysLeft: -1 }, ['open']],
  ['an opened food', { opened: true }, ['freeze']],
  ['a frozen food', { location: 'freezer' as const }, ['thaw']],
  ['a food that does not freeze', { name: 'Lettuce' }, ['open']],
])('%s offers the applicable actions', (_description, fields, expected) => {
  expect(listStorageActions(buildItem(fields), TODAY)).toEqual(expected);
});

test('opening does not extend a date', () => {
  const changes = proposeChanges('open', buildItem({ name: 'Milk', daysLeft: 1 }), TODAY);

  expect(changes.expiry_date).toBe('2027-01-09');
});

test('an opened tin goes in the fridge for a few days', () => {
  const tin = buildItem({ name: 'Baked beans', location: 'pantry', daysLeft: 400 });

  expect(proposeChanges('open', tin, TODAY)).toEqual({
    opened: true,
    location: 'fridge',
    expiry_date: '2027-01-11',
  });
});

test('thawing shortens the date', () => {
  const frozenMilk = buildItem({ name: 'Milk', location: 'freezer', daysLeft: 60 });

  expect(proposeChanges('thaw', frozenMilk, TODAY).expiry_date).toBe('2027-01-10');
});

test("freezing proposes the food's own freezer life", () => {
  const changes = proposeChanges('freeze', buildItem({ name: 'Salmon', daysLeft: 1 }), TODAY);

  expect(changes.expiry_date).toBe('2027-03-09');
});

test.each([
  ['Mayonnaise', 'fridge'],
  ['Olive oil', 'pantry'],
])('opened %s goes in the %s', (name, expectedLocation) => {
  const changes = proposeChanges('open', buildItem({ name, location: 'pantry' }), TODAY);

  expect(changes.location).toBe(expectedLocation);
});
