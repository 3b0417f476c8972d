import { addDaysToIsoDate, countDaysBetween, toIsoDate } from './dates';

test('toIsoDate returns the local date when the UTC date differs', () => {
  expect(toIsoDate(new Date('2027-06-30T23:30:00Z'))).toBe('2027-07-01');
});

test('countDaysBetween counts whole days across a clock change', () => {
  expect(countDaysBetween('2027-03-27', '2027-03-29')).toBe(2);
});

test('addDaysToIsoDate adds calendar days across a clock change', () => {
  expect(addDaysToIsoDate('2027-10-31', 1)).toBe('2027-11-01');
});
