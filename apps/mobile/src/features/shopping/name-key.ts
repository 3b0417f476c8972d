import { memoizeByObject } from '../../shared/memoize';
import { foldText } from '../../shared/text';
import { tokenizeText } from '../foods/tokenize';

/** "goat's" and "cheeses" in "goat's cheeses". Digits and other scripts stay as they are. */
const LATIN_WORD_PATTERN = /[a-z']+/g;
/** The gaps in "semi-skimmed milk". */
const WORD_SEPARATORS_PATTERN = /[\s-]+/g;

export interface NamedRow {
  name: string;
}

/** Returns a key that is equal for names that differ only in case, accents, plurals or spacing. */
export const getNameKey = memoizeByObject(({ name }: NamedRow) =>
  foldText(name)
    .replace(LATIN_WORD_PATTERN, (word) => tokenizeText(word).join(''))
    .replace(WORD_SEPARATORS_PATTERN, ''),
);

export function findByName<Row extends NamedRow>(
  rows: readonly Row[],
  target: NamedRow,
): Row | undefined {
  const targetKey = getNameKey(target);
  return rows.find((row) => getNameKey(row) === targetKey);
}

/** Keeps the first row of each name. */
export function removeDuplicateNames<Row extends NamedRow>(rows: readonly Row[]): Row[] {
  return rows.filter((row) => findByName(rows, row) === row);
}
