import { distance } from 'fastest-levenshtein';
import { ADDRESS_WORDS, DEPARTMENT_HEADINGS, ROW_KEYWORDS } from '../data/row-keywords';
import { containsProductName, type Department } from './classify-food';
import { expandAbbreviations } from './clean-name';
import { isKnownWord } from './expand-word';
import { createPhrasePattern, splitWords } from './phrases';
import type { ReceiptRow } from './read-row';

type KeywordKind = keyof typeof ROW_KEYWORDS;

export type ClassifiedRow = ReceiptRow &
  (
    | { kind: KeywordKind }
    | { kind: 'heading'; department: Department }
    | { kind: 'name'; isKnownProduct: boolean }
  );

const MIN_MISREAD_KEYWORD_LENGTH = 5;
const KEYWORD_PATTERNS = (Object.keys(ROW_KEYWORDS) as KeywordKind[]).map((kind) => ({
  kind,
  pattern: createPhrasePattern(ROW_KEYWORDS[kind]),
}));
const KEYWORD_WORDS = splitWords(
  [...Object.values(ROW_KEYWORDS), ...Object.values(DEPARTMENT_HEADINGS)].join(' '),
);
const HEADING_PATTERNS = (Object.keys(DEPARTMENT_HEADINGS) as Department[]).map((department) => ({
  department,
  pattern: createPhrasePattern(DEPARTMENT_HEADINGS[department]),
}));
const ADDRESS_PATTERN = createPhrasePattern(ADDRESS_WORDS);
/** Example: what remains of `laundry and cleaning dept` without its department words. */
const HEADING_FILLER_PATTERN = /^(?:\s|and|dept|department)*$/;
/** Example: the words of `1.2 lbs NET @ EUR 0.89 each` */
const PRICING_WORD_PATTERN = /\b(?:[a-z]{1,2}|lbs|net|each|for|per|now|euro?|gbp|usd)\b/g;
/** Example: `T0TAL` */
const MISREAD_O_PATTERN = /([a-z])0([a-z])/gi;
/** Examples: `7UP`, `V8`, `A&W` */
const SHORT_NAME_PATTERN = /^(?:7 ?UP|[A-Z]\d[A-Z]?|[A-Z]&[A-Z]S?)\b/;

/** Example: `totai` gives `total`; the known word `shaving` does not give `saving`. */
function correctKeyword(word: string): string {
  if (isKnownWord(word) || KEYWORD_WORDS.includes(word)) return word;
  const keyword = KEYWORD_WORDS.find(
    (candidate) =>
      candidate.length >= MIN_MISREAD_KEYWORD_LENGTH && distance(word, candidate) === 1,
  );
  return keyword ?? word;
}

/** Double-width print is recognized with spaces inside the word: `to tal`. */
function correctKeywords(words: string[]): string {
  const joinedWord = correctKeyword(words.join(''));
  const hasWholeWord = words.some((word) => word.length > 3 && isKnownWord(word));
  if (KEYWORD_WORDS.includes(joinedWord) && !hasWholeWord) return joinedWord;
  return words.map(correctKeyword).join(' ');
}

/** A one-word keyword beside a product is part of its name: `colgate total`. */
function findKeywordKind(text: string): KeywordKind | undefined {
  return KEYWORD_PATTERNS.find(({ kind, pattern }) => {
    const keywords = text.match(pattern);
    if (!keywords) return false;
    const isDecisive = kind === 'void' || keywords.some((keyword) => keyword.includes(' '));
    return isDecisive || !containsProductName(expandAbbreviations(text.replace(pattern, '')));
  })?.kind;
}

function findDepartment(text: string): Department | undefined {
  return HEADING_PATTERNS.find(({ pattern }) =>
    HEADING_FILLER_PATTERN.test(text.replace(pattern, '')),
  )?.department;
}

function hasName(row: ReceiptRow, text: string): boolean {
  if (text.replace(PRICING_WORD_PATTERN, '').trim() !== '') return true;
  const isCodedName = row.hasItemCode && text.length > 2;
  return (
    row.hasAmountCell &&
    !row.unitPricing &&
    (isCodedName || SHORT_NAME_PATTERN.test(row.description))
  );
}

export function classifyRow(row: ReceiptRow): ClassifiedRow {
  const text = correctKeywords(splitWords(row.description.replace(MISREAD_O_PATTERN, '$1o$2')));
  const keywordKind = findKeywordKind(text);
  if (row.isNegative && keywordKind !== 'void' && keywordKind !== 'total') {
    return { ...row, kind: 'discount' };
  }
  if (keywordKind) return { ...row, kind: keywordKind };

  const isKnownProduct =
    text.search(ADDRESS_PATTERN) < 0 && containsProductName(expandAbbreviations(row.description));
  if (!isKnownProduct && !hasName(row, text)) return { ...row, kind: 'priceDetail' };

  const department = row.amount === null && !row.hasItemCode ? findDepartment(text) : undefined;
  if (department) return { ...row, kind: 'heading', department };
  return { ...row, kind: 'name', isKnownProduct };
}
