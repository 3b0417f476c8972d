import { buildItem, TODAY } from '../../../../testing/factories';
import { groupByClosingDay } from './history-days';

function buildItemClosedAt(localDateTime: string) {
  return buildItem({ status: 'used', closed_at: new Date(localDateTime).toISOString() });
}

test.each([
  ['2027-01-08T00:00', 'Today'],
  ['2027-01-07T23:59', 'Yesterday'],
  ['2027-01-06T12:00', 'Wed 6 Jan'],
  ['2026-03-01T12:00', '1 Mar 2026'],
])('an item closed at %s local time is under "%s"', (localDateTime, title) => {
  expect(groupByClosingDay([buildItemClosedAt(localDateTime)], TODAY)).toMatchObject([{ title }]);
});

test('the items of one day share a group', () => {
  const items = ['2027-01-08T09:00', '2027-01-08T08:00', '2027-01-07T08:00'].map(buildItemClosedAt);

  const groups = groupByClosingDay(items, TODAY);

  expect(groups.map((group) => group.rows)).toEqual([items.slice(0, 2), items.slice(2)]);
});
