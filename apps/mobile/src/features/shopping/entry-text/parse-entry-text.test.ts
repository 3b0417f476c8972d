import { parseEntryText } from './parse-entry-text';

test.each([
  ['2 kg rice', 'Rice', '2 kg'],
  ['2kg rice', 'Rice', '2 kg'],
  ['2 Kilos of basmati rice', 'Basmati rice', '2 kg'],
  ['1,5 l milk', 'Milk', '1.5 L'],
  ['1.5L milk', 'Milk', '1.5 L'],
  ['1,000 g flour', 'Flour', '1000 g'],
  ['1/2 kg mince', 'Mince', '0.5 kg'],
  ['1 1/2 lbs beef', 'Beef', '1.5 lb'],
  ['1½ pints cream', 'Cream', '1.5 pints'],
  ['2 lemons', 'Lemons', '2'],
  ['3 x limes', 'Limes', '3'],
  ['3x limes', 'Limes', '3'],
  ['2 x 400g chickpeas', 'Chickpeas', '2 × 400 g'],
  ['2 tins of tomatoes', 'Tinned tomatoes', '2 tins'],
  ['6 cans of cola', 'Cola', '6 cans'],
  ['A box of eggs', 'Eggs', '1 box'],
  ['a dozen eggs', 'Eggs', '1 dozen'],
  ['6 pack of beer', 'Beer', '6 pack'],
  ['2 packs bacon', 'Bacon', '2 packs'],
  ['2 loaves', 'Loaves', '2'],
  ['2 7up', '7up', '2'],
  ['2 jars 5 spice', '5 spice', '2 jars'],
  [' 2\u00a0kg\t rice\n', 'Rice', '2 kg'],
  ['2 kg рис', 'Рис', '2 kg'],
])('a leading amount in %j gives %s, %s', (text, name, quantity) => {
  expect(parseEntryText(text)).toEqual({ name, quantity });
});

test.each([
  ['rice 2kg', 'Rice', '2 kg'],
  ['rice, 2 kg', 'Rice', '2 kg'],
  ['rice - 2 kg', 'Rice', '2 kg'],
  ['rice (2 kg)', 'Rice', '2 kg'],
  ['eggs x12', 'Eggs', '12'],
  ['eggs × 12', 'Eggs', '12'],
  ['eggs 12', 'Eggs', '12'],
  ['Twix 2', 'Twix', '2'],
  ['tea bags 80', 'Tea bags', '80'],
  ['7 up 2l', '7 up', '2 L'],
  ['00 flour 1kg', '00 flour', '1 kg'],
  ['nappies size 4 x2', 'Nappies size 4', '2'],
])('a trailing amount in %j gives %s, %s', (text, name, quantity) => {
  expect(parseEntryText(text)).toEqual({ name, quantity });
});

test.each([
  'Crème fraîche',
  '7up',
  '7 Up',
  '5 spice',
  'Chinese 5 spice',
  '4 cheese pizza',
  '2% milk',
  '00 flour',
  '50/50 bread',
  '12 inch pizza',
  'Omega 3',
  'Vitamin B12',
  'A few apples',
  '99999 peas',
  '1,5,2 milk',
])('%j is a name without a quantity', (text) => {
  expect(parseEntryText(text)).toEqual({ name: text, quantity: null });
});

test.each(['2 kg', '12', 'x3', ' '])('%j has no name', (text) => {
  expect(parseEntryText(text).name).toBe('');
});
