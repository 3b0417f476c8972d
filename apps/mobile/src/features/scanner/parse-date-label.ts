import { compareDesc } from 'date-fns/compareDesc';
import { parseIsoDate, toIsoDate, type IsoDate } from '../../shared/dates';
import { getFieldOrderPenalties } from './date-label/field-order';
import { findPrintedDates, type PrintedDate } from './date-label/find-printed-dates';
import { normalizeLabelText } from './date-label/normalize-label-text';

interface DateLabelOptions {
  /** BCP 47 language tag, which decides whether "03/04/27" is more likely in April or in March. */
  locale: string;
  today: IsoDate;
}

const MAX_DATE_COUNT = 3;
/** Beside a future date, a past one is usually the production date, even after an expiry keyword. */
const PAST_DATE_PENALTY = 5;
const MAX_SCORE_DIFFERENCE = 2;

/** OCR can reorder captions, so a future date after a production keyword remains a candidate. */
function isProductionDate({ keywordKind, likeliestDate }: PrintedDate, today: Date): boolean {
  return keywordKind === 'production' && likeliestDate <= today;
}

/** Returns the printed dates that may be the expiry date: best score first, then latest first. */
function selectExpiryDates(printedDates: PrintedDate[], today: Date): PrintedDate[] {
  const candidates = printedDates
    .filter((printedDate) => !isProductionDate(printedDate, today))
    .map((printedDate) => ({
      ...printedDate,
      score: printedDate.confidence - (printedDate.likeliestDate < today ? PAST_DATE_PENALTY : 0),
    }));
  const bestScore = Math.max(...candidates.map(({ score }) => score));
  return candidates
    .filter(({ score }) => bestScore - score <= MAX_SCORE_DIFFERENCE)
    .sort(
      (first, second) =>
        second.score - first.score || compareDesc(first.likeliestDate, second.likeliestDate),
    );
}

/** Returns the possible expiry dates in the OCR `text` of a pack, likeliest first. */
export function parseDateLabel(text: string, options: DateLabelOptions): IsoDate[] {
  const today = parseIsoDate(options.today);
  const normalizedText = normalizeLabelText(text);
  const fieldOrderPenalties = getFieldOrderPenalties(normalizedText, options.locale);
  const printedDates = findPrintedDates(normalizedText, { today, fieldOrderPenalties });
  const isoDates = selectExpiryDates(printedDates, today)
    .flatMap(({ likeliestDate, alternativeDates }) => [likeliestDate, ...alternativeDates])
    .map(toIsoDate);
  return [...new Set(isoDates)].slice(0, MAX_DATE_COUNT);
}
