import { buildItem, TODAY } from '../../../testing/factories';
import { buildDigest } from './digest';

const spinach = buildItem({ name: 'Spinach', daysLeft: -1 });
const upcomingItems = ['Milk', 'Eggs', 'Ham', 'Brie', 'Cream'].map((name, daysLeft) =>
  buildItem({ name, daysLeft }),
);

test('there is no digest without expiring items', () => {
  expect(buildDigest([], TODAY)).toBeNull();
});

test('one expired item gives the text that the server sends', () => {
  expect(buildDigest([spinach], TODAY)).toEqual({
    title: '0 expiring soon, 1 expired',
    body: 'Spinach',
  });
});

test('an item that expires today counts as expiring soon', () => {
  expect(buildDigest([buildItem({ daysLeft: 0 })], TODAY)?.title).toBe(
    '1 expiring soon, 0 expired',
  );
});

test.each([
  [2, 'Milk and Eggs'],
  [3, 'Milk, Eggs and Ham'],
  [5, 'Milk, Eggs, Ham and 2 more'],
])('%i items are named as "%s"', (itemCount, expectedBody) => {
  expect(buildDigest(upcomingItems.slice(0, itemCount), TODAY)?.body).toBe(expectedBody);
});

test('upcoming items are named before expired ones', () => {
  expect(buildDigest([spinach, ...upcomingItems.slice(0, 2)], TODAY)?.body).toBe(
    'Milk, Eggs and Spinach',
  );
});
