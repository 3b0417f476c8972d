import { buildItem } from '../../../../testing/factories';
import { suggestNames } from './suggest-names';

test("the household's names come before the dictionary's", () => {
  const names = suggestNames('mil', [
    buildItem({ name: 'Farm milk' }),
    buildItem({ name: 'Eggs' }),
  ]);

  expect(names.slice(0, 2)).toEqual(['Farm milk', 'Milk']);
});

test('a name is suggested once, whatever its case', () => {
  const names = suggestNames('mil', [buildItem({ name: 'milk' }), buildItem({ name: 'milk' })]);

  expect(names.filter((name) => name.toLowerCase() === 'milk')).toHaveLength(1);
});

test('an empty query suggests what ran out, not what is at home', () => {
  const items = [buildItem({ name: 'Kimchi' }), buildItem({ name: 'Tofu', status: 'used' })];

  expect(suggestNames('', items).slice(0, 2)).toEqual(['Tofu', 'Milk']);
});
