import { parseReceipt } from './parse-receipt';
import { removeOverlap } from './remove-overlap';

const FIRST_PHOTO = ['MILK 1.45', 'BREAD 0.90', 'BANANAS 1.10', 'CARROTS 0.60', 'SALMON 4.50'];

function parsePhoto(rows: string[]) {
  return parseReceipt(rows.map((text) => ({ text })));
}

test.each([
  ['no shared row', ['EGGS 2.00'], ['EGGS']],
  ['two shared rows', ['CARROTS 0.60', 'SALMON 4.50', 'EGGS 2.00'], ['EGGS']],
  [
    'a shared row that was read differently',
    ['CARR0TS 0.60', 'SALMON 4.50', 'EGGS 2.00'],
    ['EGGS'],
  ],
  ['a row that the first photo missed', ['CARROTS 0.60', 'LEEKS 1.00', 'SALMON 4.50'], ['LEEKS']],
  ['a second pack after the overlap', ['CARROTS 0.60', 'SALMON 4.50', 'SALMON 4.50'], ['SALMON']],
  ['the last food at another price', ['SALMON 5.20', 'EGGS 2.00'], ['SALMON', 'EGGS']],
  ['a food from the top of the receipt', ['MILK 1.45', 'EGGS 2.00'], ['MILK', 'EGGS']],
  ['the same rows', FIRST_PHOTO, []],
])('a second photo with %s keeps only its new rows', (_description, rows, expectedTexts) => {
  const candidates = removeOverlap(parsePhoto(FIRST_PHOTO), parsePhoto(rows));

  expect(candidates.map(({ sourceText }) => sourceText)).toEqual(expectedTexts);
});
