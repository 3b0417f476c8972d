import type { RowCells } from './group-rows';
import { splitTrailingAmount } from './read-amount';
import { splitUnitPricing, type UnitPricing } from './read-quantity';

export interface ReceiptRow {
  /** The row's text without its amount, unit pricing, item codes and tax flags. */
  description: string;
  amount: number | null;
  /** True also when the amount column holds unparsable text. */
  hasAmountCell: boolean;
  isNegative: boolean;
  /** True when the price before discounts is printed beside the amount. */
  hasListPrice: boolean;
  hasItemCode: boolean;
  unitPricing: UnitPricing | null;
}

/** Examples: `1289 FG`, `2:35`, `11a N`; not the pack size `500G` */
const CORRUPT_AMOUNT_PATTERN =
  /^(?=.*\d)(?!.*\d{5})(?!.*(?:[a-z]{4}|\/))(?!\d+(?:k?g|m?l|oz)$).{2,11}$/i;
/** Example: `BREAD 249 F`, whose decimal point was lost. */
const MISSING_DECIMAL_POINT_PATTERN =
  /\s(?:[$£€]\s?\d[\d :]{1,4}|\d{1,2}[ :]?\d\d [A-Z*]{1,2}|\d{1,2} \d\d)$/;
/** Examples: `007874211540 F`, `000000004889KF`, `(0603830)` */
const ITEM_CODE_PATTERN = /[^a-z\s]*\d{5,}(?:(?: \d+)*\S{0,3}(?: [a-z]{1,2})?$|[^a-z\s]*)/gi;
/** Example: the produce code in `4011 BANANAS` */
const LEADING_CODE_PATTERN = /^\W*\d{3,4}\s(?!(?:k?g|ml|oz|ct|pk|island)\b)/i;
/** Examples: `2 @ 1.99` and `2 FOR 3.00` end in a unit price, which is not the row's amount. */
const UNIT_PRICE_PREFIX_PATTERN = /(?:@|\/|\d\s?[x×]|\d (?:for|at)|(?:kg|[l1I]b) [x×])$/i;
/** Example: the symbols and flag around `* JAFFA CAKES #` */
const EDGE_NOISE_PATTERN = /^[^a-zà-ÿ\d]+|(?:\s+[x#*]|[^a-zà-ÿ\d%)\]])+$/gi;

/** Examples: `F`, `PC`, `NF` */
const FLAG_CELL_PATTERN = /^[a-z]{1,2}$/i;
/** Examples: `1.0-`, `-125`, `75-F` */
const NEGATIVE_CELL_PATTERN = /^-[$£€]?\d|\d-.?$/;
/** Example: the end of `BLUEBERRIES 7.99` */
const LIST_PRICE_PATTERN = /\s[$£€]?\d*\.\d\d\s*$/;

function splitAmountColumn(
  cells: RowCells,
): Pick<ReceiptRow, 'amount' | 'hasAmountCell'> & { text: string } {
  // Marks at the paper's edge and tax flags can follow the amount as cells of their own.
  for (let cellCount = cells.length; cellCount > 0; cellCount -= 1) {
    const { remainder, amount } = splitTrailingAmount(cells.slice(0, cellCount).join('  '));
    if (amount !== null && UNIT_PRICE_PREFIX_PATTERN.test(remainder)) {
      return { text: cells.join(' '), amount: null, hasAmountCell: false };
    }
    if (amount !== null) return { text: remainder, amount, hasAmountCell: true };
    if ((cells[cellCount - 1] ?? '').length > 3) break;
  }
  if (cells.length > 1 && CORRUPT_AMOUNT_PATTERN.test(cells.at(-1) ?? '')) {
    return { text: cells.slice(0, -1).join(' '), amount: null, hasAmountCell: true };
  }
  const text = cells.join(' ');
  const hasAmountCell = MISSING_DECIMAL_POINT_PATTERN.test(text);
  return { text: text.replace(MISSING_DECIMAL_POINT_PATTERN, ''), amount: null, hasAmountCell };
}

/** Splits one printed row into its fields. */
export function readRow(cells: RowCells): ReceiptRow {
  const unflaggedCells = cells.filter((cell) => !FLAG_CELL_PATTERN.test(cell));
  const hasOtherWords = unflaggedCells.some((cell) => /[a-z]{3}/i.test(cell));
  const { text, amount, hasAmountCell } = splitAmountColumn(hasOtherWords ? unflaggedCells : cells);
  const { remainder, unitPricing } = splitUnitPricing(text.replace(/\s+/g, ' '));
  const uncodedText = remainder.replace(ITEM_CODE_PATTERN, ' ');
  return {
    description: uncodedText
      .replace(LEADING_CODE_PATTERN, '')
      .replace(LIST_PRICE_PATTERN, '')
      .replace(/\s+/g, ' ')
      .trim()
      .replace(EDGE_NOISE_PATTERN, ''),
    amount,
    hasAmountCell,
    isNegative:
      amount === null
        ? hasAmountCell && NEGATIVE_CELL_PATTERN.test(cells.at(-1) ?? '')
        : amount < 0,
    hasListPrice: LIST_PRICE_PATTERN.test(uncodedText),
    hasItemCode: uncodedText !== remainder,
    unitPricing,
  };
}
