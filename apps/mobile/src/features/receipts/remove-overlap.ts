import { distance } from 'fastest-levenshtein';
import type { ReceiptCandidate } from './parse-receipt';

const MAX_MISREAD_RATIO = 0.2;
/** The ratio of an overlap's rows that both photos must contain. The others are cropped. */
const MIN_REPEATED_RATIO = 0.6;

function isSameRow(first: ReceiptCandidate, second: ReceiptCandidate): boolean {
  const isSamePrice = first.price === null || second.price === null || first.price === second.price;
  return (
    isSamePrice &&
    distance(first.sourceText, second.sourceText) <= MAX_MISREAD_RATIO * first.sourceText.length
  );
}

/** Returns the rows of `head` that occur in `tail` in the same order. */
function findRepeatedRows(tail: ReceiptCandidate[], head: ReceiptCandidate[]): ReceiptCandidate[] {
  let remainingTail = tail;
  return head.filter((candidate) => {
    const index = remainingTail.findIndex((earlier) => isSameRow(earlier, candidate));
    remainingTail = remainingTail.slice(index + 1);
    return index >= 0;
  });
}

/** Returns `next` without the rows at its start that repeat the end of `previous`. */
export function removeOverlap(
  previous: ReceiptCandidate[],
  next: ReceiptCandidate[],
): ReceiptCandidate[] {
  for (let rowCount = next.length; rowCount > 0; rowCount -= 1) {
    const repeatedRows = findRepeatedRows(previous.slice(-rowCount - 1), next.slice(0, rowCount));
    if (repeatedRows.length >= MIN_REPEATED_RATIO * rowCount) {
      return next.filter((candidate) => !repeatedRows.includes(candidate));
    }
  }
  return next;
}
