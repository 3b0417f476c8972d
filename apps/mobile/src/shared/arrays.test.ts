import { groupByKey, splitIntoBatches } from './arrays';

test('groupByKey keeps the order of the values', () => {
  const groups = groupByKey(['milk', 'eggs', 'mango'], (name) => name.charAt(0));

  expect([...groups.values()]).toEqual([['milk', 'mango'], ['eggs']]);
});

test.each([
  [[], []],
  [[1, 2], [[1, 2]]],
  [
    [1, 2, 3],
    [[1, 2], [3]],
  ],
])('splitIntoBatches splits %j into batches of 2', (values, expectedBatches) => {
  expect(splitIntoBatches(values, 2)).toEqual(expectedBatches);
});
