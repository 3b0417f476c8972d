import { parseDecimal } from './number-format';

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
