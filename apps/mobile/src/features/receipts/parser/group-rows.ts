import { calculateMedian, deskewLines, isLeftOf, type Frame, type TextBox } from './deskew';
import { splitTrailingAmount } from './read-amount';

export interface ReceiptLine {
  text: string;
  frame?: Frame | undefined;
}

/** The recognized texts of one printed row, from left to right. */
export type RowCells = string[];

/** The largest vertical distance, in text heights, between two boxes of one row. */
const MAX_ROW_OFFSET = 0.75;
/** Smaller boxes, in text heights, are image noise. */
const MIN_BOX_HEIGHT = 0.3;
/** Example: `7`, but not `;` */
const CONTENT_PATTERN = /[a-z\d@]/i;
/** Example: `Ham`, but not `F` or `007874` */
const WORD_PATTERN = /[a-z]{3}/i;

function canShareRow(first: TextBox[], second: TextBox[], maxOffset: number): boolean {
  return first.every((box) =>
    second.every(
      (other) =>
        Math.abs(box.centerY - other.centerY) <= maxOffset &&
        (isLeftOf(box, other) || isLeftOf(other, box)),
    ),
  );
}

/** Joins the closest boxes first, so that an amount between two rows goes to the nearer one. */
function groupBoxes(allBoxes: TextBox[]): RowCells[] {
  const textHeight = calculateMedian(allBoxes.map((box) => box.height));
  const maxOffset = MAX_ROW_OFFSET * textHeight;
  const boxes = allBoxes.filter(
    (box) => box.text.length > 2 || box.height >= MIN_BOX_HEIGHT * textHeight,
  );
  const pairs = boxes.flatMap((first, index) =>
    boxes
      .slice(index + 1)
      .map((second) => ({ first, second, offset: Math.abs(first.centerY - second.centerY) }))
      .filter(({ offset }) => offset <= maxOffset),
  );
  const rowByBox = new Map(boxes.map((box) => [box, [box]]));
  for (const pair of pairs.sort((first, second) => first.offset - second.offset)) {
    const firstRow = rowByBox.get(pair.first) ?? [];
    const secondRow = rowByBox.get(pair.second) ?? [];
    if (!canShareRow(firstRow, secondRow, maxOffset)) continue;
    const mergedRow = [...firstRow, ...secondRow];
    for (const box of mergedRow) rowByBox.set(box, mergedRow);
  }
  return [...new Set(rowByBox.values())]
    .map((row) => ({
      centerY: calculateMedian(row.map((box) => box.centerY)),
      cells: row.sort((first, second) => first.centerX - second.centerX).map((box) => box.text),
    }))
    .sort((first, second) => first.centerY - second.centerY)
    .map((row) => row.cells);
}

function isAmountLine(text = ''): boolean {
  const { amount, remainder } = splitTrailingAmount(text);
  return amount !== null && !CONTENT_PATTERN.test(remainder);
}

/**
 * Without frames, a line with no word continues the row before it. A run of amounts is a column
 * that was recognized apart from its names, and stays unpaired.
 */
function groupByReadingOrder(texts: string[]): RowCells[] {
  const rows: RowCells[] = [];
  texts.forEach((text, index) => {
    const isAmount = isAmountLine(text);
    if (isAmount && (isAmountLine(texts[index - 1]) || isAmountLine(texts[index + 1]))) return;
    const previousRow = rows.at(-1);
    const isFragment = isAmount || !(WORD_PATTERN.test(text) || text.includes('@'));
    const isRowOpen = splitTrailingAmount(previousRow?.join(' ') ?? '').amount === null;
    if (previousRow && isFragment && (isRowOpen || isAmount)) previousRow.push(text);
    else rows.push([text]);
  });
  return rows;
}

/** Returns the printed rows from top to bottom. */
export function groupRows(lines: readonly ReceiptLine[]): RowCells[] {
  const contentLines = lines.filter(({ text }) => CONTENT_PATTERN.test(text));
  const framedLines = contentLines.flatMap(({ text, frame }) =>
    frame && frame.height > 0 ? [{ text: text.trim(), frame }] : [],
  );
  return framedLines.length > contentLines.length / 2
    ? groupBoxes(deskewLines(framedLines))
    : groupByReadingOrder(contentLines.map(({ text }) => text.trim()));
}
