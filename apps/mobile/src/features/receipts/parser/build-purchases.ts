import { roundPrice } from '../../../shared/rounding';
import type { Department } from './classify-food';
import type { ClassifiedRow } from './classify-row';
import { isSameAmount } from './read-amount';
import type { Measurement } from './read-quantity';

export interface Purchase {
  description: string;
  /** The amount paid, after the discounts printed directly below the purchase. */
  price: number | null;
  measurement: Measurement | null;
  department: Department;
}

/** A name row and the rows between it and the next name. */
interface RowBlock {
  nameRow: Extract<ClassifiedRow, { kind: 'name' }>;
  department: Department;
  followingRows: ClassifiedRow[];
}

/** Tills that print shorter names cut them off instead of wrapping them. */
const MIN_WRAP_WIDTH = 26;

function splitIntoBlocks(rows: ClassifiedRow[]): RowBlock[] {
  const blocks: RowBlock[] = [];
  let department: Department = 'mixed';
  let leadingRows: ClassifiedRow[] = [];
  for (const [index, row] of rows.entries()) {
    if (row.kind === 'heading') {
      department = row.department;
    } else if (row.kind === 'name') {
      blocks.push({ nameRow: row, department, followingRows: leadingRows });
      leadingRows = [];
    } else if (isDetailOfNextRow(row, blocks.at(-1), rows[index + 1])) {
      leadingRows = [row];
    } else {
      blocks.at(-1)?.followingRows.push(row);
    }
  }
  return blocks;
}

/** A weight, count or amount is printed above its name by some tills and below by others. */
function isDetailOfNextRow(
  row: ClassifiedRow,
  previous: RowBlock | undefined,
  nextRow: ClassifiedRow | undefined,
): boolean {
  if (row.kind !== 'priceDetail' || nextRow?.kind !== 'name') return false;
  if (!previous) return true;
  if (row.amount !== null) {
    return row.description === '' && previous.nameRow.hasAmountCell && !nextRow.hasAmountCell;
  }
  const amount = row.unitPricing?.calculatedAmount;
  return isSameAmount(amount, nextRow.amount) && !isSameAmount(amount, previous.nameRow.amount);
}

function getDetailRows(block: RowBlock): ClassifiedRow[] {
  return block.followingRows.filter((row) => row.kind === 'priceDetail');
}

function hasPrice(block: RowBlock): boolean {
  return [block.nameRow, ...getDetailRows(block)].some(
    (row) => row.hasAmountCell || Boolean(row.unitPricing?.measurement),
  );
}

/** Example: a name's translation, printed between the name and its weight row. */
function isTextAbovePrice(block: RowBlock, previous: RowBlock): boolean {
  const { isKnownProduct, hasAmountCell, hasItemCode } = block.nameRow;
  if (isKnownProduct || hasAmountCell || hasItemCode) return false;
  return hasPrice(block) && previous.nameRow.isKnownProduct && !hasPrice(previous);
}

/** Joins the second line of a wrapped name to the first, and drops other text without a price. */
function resolveUnpricedBlocks(blocks: RowBlock[]): RowBlock[] {
  const wrapWidth = Math.max(
    MIN_WRAP_WIDTH,
    ...blocks.filter(hasPrice).map((block) => block.nameRow.description.length),
  );
  const isPriceColumnMissing = blocks.filter(hasPrice).length < blocks.length / 3;
  const resolvedBlocks: RowBlock[] = [];
  for (const block of blocks) {
    const { description, isKnownProduct, hasItemCode } = block.nameRow;
    const previous = resolvedBlocks.at(-1);
    const [firstWord = ''] = description.split(' ');
    const isWrapped = previous && `${previous.nameRow.description} ${firstWord}`.length > wrapWidth;
    if (isWrapped && isKnownProduct && !hasPrice(block) && hasPrice(previous)) {
      const joinedDescription = `${previous.nameRow.description} ${description}`;
      previous.nameRow = { ...previous.nameRow, description: joinedDescription };
      previous.followingRows.push(...block.followingRows);
    } else if (previous && isTextAbovePrice(block, previous)) {
      previous.followingRows.push(...block.followingRows);
    } else if (hasPrice(block) || isKnownProduct || hasItemCode || isPriceColumnMissing) {
      resolvedBlocks.push(block);
    }
  }
  return resolvedBlocks;
}

/** The amount of a void is on the row that says so, or on the row after it. */
function isReversal(
  row: ClassifiedRow,
  index: number,
  { nameRow, followingRows }: RowBlock,
): boolean {
  if (row.amount === null) return false;
  const previousRow = followingRows[index - 1];
  const isMarked =
    row.kind === 'void' || (previousRow?.kind === 'void' && previousRow.amount === null);
  const isExactOpposite =
    row.description === nameRow.description && isSameAmount(-row.amount, nameRow.amount);
  return isMarked || isExactOpposite;
}

function createPurchase(block: RowBlock): Purchase {
  const { nameRow, department, followingRows } = block;
  const detailRows = getDetailRows(block);
  const printedPrice =
    nameRow.amount ?? detailRows.filter((row) => row.hasAmountCell).at(-1)?.amount ?? null;
  const discount = followingRows
    .filter((row, index) => row.kind === 'discount' && !isReversal(row, index, block))
    .reduce((sum, row) => sum - Math.min(row.amount ?? 0, 0), 0);
  // A till that prints the list price as well has already deducted the saving.
  const isNetPrice =
    nameRow.hasListPrice ||
    [nameRow, ...detailRows].filter((row) => row.amount !== null).length > 1;
  // Discounts larger than the price are the coupons of the whole shop, listed after its last row.
  const isDiscounted = printedPrice !== null && !isNetPrice && discount <= printedPrice;
  return {
    description: nameRow.description,
    price: isDiscounted ? roundPrice(printedPrice - discount) : printedPrice,
    measurement:
      [nameRow, ...detailRows].flatMap((row) => row.unitPricing?.measurement ?? [])[0] ?? null,
    department,
  };
}

function removeVoidedPurchase(purchases: Purchase[], reversal: ClassifiedRow): Purchase[] {
  const newestFirst = [...purchases].reverse();
  const voided =
    newestFirst.find(({ description }) => reversal.description.includes(description)) ??
    newestFirst.find(({ price }) => isSameAmount(price, Math.abs(reversal.amount ?? 0)));
  return purchases.filter((purchase) => purchase !== voided);
}

/** Attaches weights, counts, discounts and voids to the names in the purchase section. */
export function buildPurchases(rows: ClassifiedRow[]): Purchase[] {
  let purchases: Purchase[] = [];
  for (const block of resolveUnpricedBlocks(splitIntoBlocks(rows))) {
    purchases.push(createPurchase(block));
    const reversals = block.followingRows.filter((row, index) => isReversal(row, index, block));
    for (const reversal of reversals) purchases = removeVoidedPurchase(purchases, reversal);
  }
  return purchases;
}
