import type { ClassifiedRow } from './classify-row';
import { isSameAmount } from './read-amount';

const MIN_SUMMED_ROW_COUNT = 3;

function isPricedName(row: ClassifiedRow): boolean {
  return row.kind === 'name' && row.amount !== null && row.amount > 0;
}

function isRecognizedProduct(row: ClassifiedRow): boolean {
  return row.kind === 'name' && (row.isKnownProduct || (row.hasItemCode && isPricedName(row)));
}

function isCertainPurchase(row: ClassifiedRow): boolean {
  return isPricedName(row) && isRecognizedProduct(row);
}

/** Finds a total whose label is unreadable by its amount. */
function isSumOfRows(row: ClassifiedRow, precedingRows: ClassifiedRow[]): boolean {
  if (!isPricedName(row) || isRecognizedProduct(row)) return false;
  const amounts = precedingRows.flatMap(({ amount }) => amount ?? []);
  const sum = amounts.reduce((total, amount) => total + amount, 0);
  return amounts.length >= MIN_SUMMED_ROW_COUNT && isSameAmount(sum, row.amount);
}

/** A row that reads like a total ends nothing when purchases surround it: `EARTH BALANCE`. */
function isBetweenPurchases(
  precedingRows: ClassifiedRow[],
  followingRows: ClassifiedRow[],
): boolean {
  const endIndex = followingRows.findIndex(
    (row) => row.kind === 'total' || (row.kind === 'discount' && row.amount === null),
  );
  const nextSection = endIndex < 0 ? followingRows : followingRows.slice(0, endIndex);
  const nextName = nextSection.find((row) => row.kind === 'name');
  return (
    precedingRows.some(isCertainPurchase) &&
    nextSection.some(isCertainPurchase) &&
    nextName?.hasAmountCell === true
  );
}

function splitAtTotals(rows: ClassifiedRow[]): ClassifiedRow[][] {
  const sections: ClassifiedRow[][] = [];
  let section: ClassifiedRow[] = [];
  for (const [index, row] of rows.entries()) {
    const isTotal = row.kind === 'total' || isSumOfRows(row, section);
    if (isTotal && !isBetweenPurchases(section, rows.slice(index + 1))) {
      sections.push(section);
      section = [];
    } else {
      section.push(row);
    }
  }
  return [...sections, section];
}

function scoreSection(rows: ClassifiedRow[]): number {
  return (
    rows.filter(isPricedName).length +
    rows.filter(isRecognizedProduct).length +
    rows.filter(isCertainPurchase).length
  );
}

function canStartPurchaseSection(row: ClassifiedRow, nextRow: ClassifiedRow | undefined): boolean {
  if (isRecognizedProduct(row) && (row.hasAmountCell || row.hasItemCode)) return true;
  const isPricedBelow = nextRow?.kind === 'priceDetail' && nextRow.unitPricing !== null;
  return isPricedName(row) || (row.kind === 'name' && isPricedBelow);
}

function isPurchaseSectionRow(row: ClassifiedRow | undefined): boolean {
  if (!row) return false;
  if (row.kind === 'priceDetail') return row.unitPricing !== null || row.amount !== null;
  return row.kind === 'heading' || isRecognizedProduct(row);
}

/** The shop's name and address end at the first amount, or else at the first product. */
function dropHeader(rows: ClassifiedRow[]): ClassifiedRow[] {
  const pricedIndex = rows.findIndex((row, index) => canStartPurchaseSection(row, rows[index + 1]));
  let startIndex = pricedIndex < 0 ? rows.findIndex(isRecognizedProduct) : pricedIndex;
  if (startIndex < 0) return [];
  while (isPurchaseSectionRow(rows[startIndex - 1])) startIndex -= 1;
  return rows.slice(startIndex);
}

/** A till prints a subtotal whenever the cashier asks for one, so purchases can still follow it. */
function dropSummary(rows: ClassifiedRow[]): ClassifiedRow[] {
  const subtotalIndex = rows.findIndex(
    (row, index) =>
      row.kind === 'subtotal' && !isBetweenPurchases(rows.slice(0, index), rows.slice(index + 1)),
  );
  return subtotalIndex < 0 ? rows : rows.slice(0, subtotalIndex);
}

/** Returns the rows between the header and the total, which some tills also print at the top. */
export function findPurchaseSection(rows: ClassifiedRow[]): ClassifiedRow[] {
  const bestSection = splitAtTotals(rows).reduce((best, section) =>
    scoreSection(section) > scoreSection(best) ? section : best,
  );
  return dropSummary(dropHeader(bestSection));
}
