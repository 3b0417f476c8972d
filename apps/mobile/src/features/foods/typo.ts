import { distance } from 'fastest-levenshtein';

const MIN_LENGTH_FOR_TWO_EDITS = 8;

function sortLetters(word: string): string {
  return Array.from(word).sort().join('');
}

/** Returns whether typed is within one edit or swap of expected, or two edits when it is long. */
export function isTypoOf(typed: string, expected: string): boolean {
  if (!expected.startsWith(typed.charAt(0))) return false;
  const editCount = distance(typed, expected);
  if (editCount === 2) {
    return typed.length >= MIN_LENGTH_FOR_TWO_EDITS || sortLetters(typed) === sortLetters(expected);
  }
  return editCount < 2;
}
