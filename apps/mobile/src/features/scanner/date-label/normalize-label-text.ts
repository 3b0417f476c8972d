import { foldText } from '../../../shared/text';

const DIGIT_BY_CONFUSABLE: Partial<Record<string, string>> = {
  o: '0',
  q: '0',
  d: '0',
  u: '0',
  i: '1',
  l: '1',
  '|': '1',
  z: '2',
  s: '5',
  g: '6',
  b: '8',
};
const MAX_CONFUSABLES_PER_DATE = 3;

const DIGIT = '[\\doqduil|zsgb]';
const DAY_OR_MONTH = `[0-3oqduil|z]${DIGIT}`;
const YEAR = `[2z][0oqd][1-3z]${DIGIT}`;
/** Examples: "i5.o3.2o27", "2o27/o3/l5" */
const DATE_SHAPE_PATTERN = new RegExp(
  `(?:${YEAR}|${DAY_OR_MONTH})[./-]${DAY_OR_MONTH}[./-](?:${YEAR}|${DAY_OR_MONTH})`,
  'g',
);
/** The first letter of "o5 mar" or "i5 mar" and the "o" of "2o27", but not the "o" of "15oct" or "12oz" */
const ISOLATED_CONFUSABLE_PATTERN = /(?<![a-z\d])[oi](?=\d)|(?<=\d)o(?![cktuz])/g;
/** Examples: "2027年3月15日", "2027년 03월" */
const EAST_ASIAN_YEAR_MONTH_PATTERN = /(\d) ?[年년] ?(\d{1,2}) ?[月월] ?/g;
/** The dots of "15·03·27" */
const DOT_VARIANT_PATTERN = /[·•・。]|\.{2,}/g;
/** The dashes of "15–03–27" */
const DASH_VARIANT_PATTERN = /[‐-―−_]/g;
/** The run of spaces in "exp.  25/11/2027" */
const HORIZONTAL_SPACE_PATTERN = /[^\S\n]+/g;

function replaceConfusables(text: string): string {
  const characters = Array.from(text);
  const confusableCount = characters.filter((character) => character in DIGIT_BY_CONFUSABLE).length;
  if (confusableCount > MAX_CONFUSABLES_PER_DATE) return text;
  return characters.map((character) => DIGIT_BY_CONFUSABLE[character] ?? character).join('');
}

/** Folds case, accents and punctuation variants, and restores digits that OCR read as letters. */
export function normalizeLabelText(text: string): string {
  return foldText(text)
    .normalize('NFKC')
    .replace(HORIZONTAL_SPACE_PATTERN, ' ')
    .replace(EAST_ASIAN_YEAR_MONTH_PATTERN, '$1.$2.')
    .replace(DOT_VARIANT_PATTERN, '.')
    .replace(DASH_VARIANT_PATTERN, '-')
    .replace(DATE_SHAPE_PATTERN, replaceConfusables)
    .replace(ISOLATED_CONFUSABLE_PATTERN, replaceConfusables);
}
