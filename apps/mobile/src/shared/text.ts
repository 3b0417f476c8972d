/** Accents after NFD decomposition, such as U+0301 in "é". */
const COMBINING_MARKS_PATTERN = /[\u0300-\u036f]/g;
/** The apostrophes that phone keyboards insert, as in "Sam’s". */
const CURLY_APOSTROPHES_PATTERN = /[\u2018\u2019]/g;

const nameCollator = new Intl.Collator(undefined, { sensitivity: 'base', numeric: true });

/** Returns text in lower case and without accents, for comparison: "Äpfel" becomes "apfel". */
export function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(COMBINING_MARKS_PATTERN, '')
    .replace(CURLY_APOSTROPHES_PATTERN, "'")
    .toLowerCase();
}

export function compareNames(first: string, second: string): number {
  return nameCollator.compare(first, second);
}

/** Returns "1 item" or "2 items". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Returns "a", "a and b" or "a, b and c". */
export function formatList(words: readonly string[]): string {
  const leadingWords = words.slice(0, -1).join(', ');
  return [leadingWords, ...words.slice(-1)].filter(Boolean).join(' and ');
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
