import { formatDate, parseDecimal } from './format';

test.each([
  ['1,5', 1.5],
  ['1.5', 1.5],
  [' 2 ', 2],
  ['.5', 0.5],
  ['0,250', 0.25],
  ['1,000', 1000],
  ['1.000', 1],
])('parseDecimal reads "%s" as %d in en-GB', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each(['1,5,2', '', '-1', '1e3', 'two', '.'])('parseDecimal rejects "%s"', (text) => {
  expect(parseDecimal(text)).toBeNull();
});

test.each([
  ['2027-01-10', 'Sun 10 Jan'],
  ['2028-01-10', '10 Jan 2028'],
])('formatDate formats %s as %s', (date, expected) => {
  expect(formatDate(date, '2027-01-08')).toBe(expected);
});
