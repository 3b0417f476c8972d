import { buildItem } from '../../../testing/factories';
import { sortByExpiry } from './item-order';

test('items with one expiry date are ordered by name, whatever its case or accents', () => {
  const items = ['Zucchini', 'éclair', 'Äpfel', 'banana'].map((name) =>
    buildItem({ name, daysLeft: 3 }),
  );

  const names = sortByExpiry(items).map(({ name }) => name);

  expect(names).toEqual(['Äpfel', 'banana', 'éclair', 'Zucchini']);
});
