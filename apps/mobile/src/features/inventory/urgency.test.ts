import { formatDaysLeft, getUrgency } from './urgency';

test.each([
  [-1, 3, 'red'],
  [0, 3, 'red'],
  [0, 0, 'red'],
  [1, 3, 'orange'],
  [3, 3, 'orange'],
  [4, 3, 'green'],
  [1, 0, 'green'],
  [null, 3, 'grey'],
])('daysLeft=%p with reminderDays=%i is %s', (daysLeft, reminderDays, expected) => {
  expect(getUrgency(daysLeft, reminderDays)).toBe(expected);
});

test.each([
  [-1, 'Expired'],
  [0, 'Today'],
  [1, '1 day'],
  [2, '2 days'],
  [null, 'No date'],
])('daysLeft=%p is labelled "%s"', (daysLeft, expected) => {
  expect(formatDaysLeft(daysLeft)).toBe(expected);
});
