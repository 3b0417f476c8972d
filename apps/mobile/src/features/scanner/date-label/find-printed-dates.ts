import { DATE_FORMATS, type DateFormat } from './date-formats';
import { findKeywordKind } from './find-keyword-kind';
import { interpretFields, type InterpretationContext } from './interpret-fields';
import type { KeywordKind } from './keywords';

export interface PrintedDate {
  startIndex: number;
  endIndex: number;
  keywordKind: KeywordKind | undefined;
  /** The format's confidence, adjusted for the keyword. */
  confidence: number;
  likeliestDate: Date;
  /** Other plausible meanings of the same text, such as 4 March for "03/04/27". */
  alternativeDates: Date[];
}

const KEYWORD_CONFIDENCE: Record<KeywordKind, number> = { expiry: 4, production: 0, batch: -4 };
const MAX_ALTERNATIVE_PENALTY_DIFFERENCE = 3.5;

function parseMatch(
  match: RegExpExecArray,
  format: DateFormat,
  context: InterpretationContext,
): PrintedDate | undefined {
  const keywordKind = findKeywordKind(match.input, match.index);
  const confidence = format.confidence + (keywordKind ? KEYWORD_CONFIDENCE[keywordKind] : 0);
  const [likeliest, ...alternatives] = interpretFields(
    match.slice(1),
    format.fieldOrders,
    context,
  ).filter(({ penalty }) => penalty < confidence);
  if (likeliest === undefined) return undefined;
  return {
    startIndex: match.index,
    endIndex: match.index + match[0].length,
    keywordKind,
    confidence,
    likeliestDate: likeliest.date,
    alternativeDates: alternatives
      .filter(({ penalty }) => penalty - likeliest.penalty <= MAX_ALTERNATIVE_PENALTY_DIFFERENCE)
      .map(({ date }) => date),
  };
}

function hasOverlap(first: PrintedDate, second: PrintedDate): boolean {
  return first.startIndex < second.endIndex && second.startIndex < first.endIndex;
}

/** Returns the non-overlapping ranges of normalized `text` that are plausible dates. */
export function findPrintedDates(text: string, context: InterpretationContext): PrintedDate[] {
  const printedDates: PrintedDate[] = [];
  for (const format of DATE_FORMATS) {
    for (const match of text.matchAll(format.pattern)) {
      const candidate = parseMatch(match, format, context);
      if (candidate && !printedDates.some((printedDate) => hasOverlap(printedDate, candidate))) {
        printedDates.push(candidate);
      }
    }
  }
  return printedDates;
}
