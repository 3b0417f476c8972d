import { getNameKey } from './name-key';

test.each([
  ['Tomatoes', 'tomato'],
  ['Strawberry', 'STRAWBERRIES'],
  ['Crème fraîche', 'creme  fraiche'],
  ['Semi-skimmed milk', 'semi skimmed milk'],
  ['Goat’s cheese', 'goats cheese'],
  ['Yoghurt', 'yogurt'],
  ['Молоко', 'молоко'],
])('%s is the same name as %s', (firstName, secondName) => {
  expect(getNameKey({ name: firstName })).toBe(getNameKey({ name: secondName }));
});

test.each([
  ['Milk', 'Oat milk'],
  ['1% milk', '2% milk'],
  ['Fanta', 'Sprite'],
  ['牛奶', '鸡蛋'],
])('%s is a different name from %s', (firstName, secondName) => {
  expect(getNameKey({ name: firstName })).not.toBe(getNameKey({ name: secondName }));
});
