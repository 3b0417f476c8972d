import { compareNames, foldText, formatCount, formatList } from './text';

test.each([
  ['Äpfel', 'apfel'],
  ['CRÈME FRAÎCHE', 'creme fraiche'],
  ['Sam’s', "sam's"],
])('foldText folds %s to %s', (text, expected) => {
  expect(foldText(text)).toBe(expected);
});

test('compareNames orders accented letters with their base letter', () => {
  const names = ['Zucchini', 'éclair', 'Äpfel', 'banana'];

  expect(names.sort(compareNames)).toEqual(['Äpfel', 'banana', 'éclair', 'Zucchini']);
});

test.each([
  [0, '0 items'],
  [1, '1 item'],
  [2, '2 items'],
])('formatCount formats %i as %s', (count, expected) => {
  expect(formatCount(count, 'item')).toBe(expected);
});

test.each([
  [[], ''],
  [['milk'], 'milk'],
  [['milk', 'eggs', 'rice'], 'milk, eggs and rice'],
])('formatList formats %j', (words, expected) => {
  expect(formatList(words)).toBe(expected);
});
