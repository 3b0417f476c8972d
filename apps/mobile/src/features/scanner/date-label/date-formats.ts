import type { FieldOrder } from './field-order';
import { CANADIAN_MONTH_SYMBOLS, MONTH_NAMES } from './month-names';

export interface DateFormat {
  /** Matches normalized text, with one capture group per field. */
  pattern: RegExp;
  /** The possible meanings of the capture groups. */
  fieldOrders: readonly FieldOrder[];
  /** How certainly a match is a date and not another number, on the scale of the penalties. */
  confidence: number;
}

/** A format with no confidence is accepted only after an expiry keyword. */
const CONFIDENCE = { certain: 10, high: 8, medium: 6, low: 4, minimal: 0.25, none: 0 };

const NUMBER = '(\\d{1,2})';
const TWO_DIGITS = '(\\d{2})';
const YEAR = '(20[1-4]\\d)';
const DAY = `${NUMBER}(?:st|nd|rd|th|er)?`;
const MONTH_NAME = `(${MONTH_NAMES.flat().join('|')})`;
const MONTH_SYMBOL = `(${CANADIAN_MONTH_SYMBOLS.join('|')})`;

const PUNCTUATION = ' ?[./,-] ?';
const ANY_SEPARATOR = "(?: ?[./,:;'\\\\|-]{1,2}\\s?|\\s)?";
const NAME_SEPARATOR = "(?: de | ?[./,'-]? ?)";
const YEAR_SEPARATOR = `${NAME_SEPARATOR}\\n?`;

/** Not inside a longer number or a time. */
const START = '(?<!\\d:?)';
/** Not inside a longer number or a time, although a whole time may follow without a space. */
const END = '(?:(?!:?\\d)|(?=\\d{2}:\\d{2}))';
/** A two-field date must not be part of a longer date, a price or a measurement. */
const STRICT_START = '(?<!\\d[./,:-]?|[£$€])';
const STRICT_END = '(?![./,:-]?\\d|/| ?(?:%|(?:k?g|mg|ml|oz|lb|kj|kcal)\\b))';

function defineFormat(parts: string[], fieldOrders: FieldOrder[], confidence: number): DateFormat {
  return { pattern: new RegExp(parts.join(''), 'g'), fieldOrders, confidence };
}

const { certain, high, medium, low, minimal, none } = CONFIDENCE;

/** In order of precedence: text that one format has read as a date is not read by a later one. */
export const DATE_FORMATS: readonly DateFormat[] = [
  // mar 15, 2027
  defineFormat([MONTH_NAME, NAME_SEPARATOR, DAY, YEAR_SEPARATOR, YEAR], ['MDY'], certain),
  // 15 mar 2027
  defineFormat([START, DAY, NAME_SEPARATOR, MONTH_NAME, YEAR_SEPARATOR, YEAR], ['DMY'], certain),
  // 2027 mar 15
  defineFormat([YEAR, NAME_SEPARATOR, MONTH_NAME, NAME_SEPARATOR, NUMBER, END], ['YMD'], certain),
  // 2027 mr 15
  defineFormat([YEAR, NAME_SEPARATOR, MONTH_SYMBOL, NAME_SEPARATOR, NUMBER, END], ['YMD'], certain),
  // 15 mr 2027
  defineFormat(
    [START, TWO_DIGITS, NAME_SEPARATOR, MONTH_SYMBOL, NAME_SEPARATOR, YEAR],
    ['DMY'],
    high,
  ),
  // 15/03/2027
  defineFormat(
    [STRICT_START, NUMBER, PUNCTUATION, NUMBER, PUNCTUATION, YEAR],
    ['DMY', 'MDY'],
    certain,
  ),
  // 2027.03.15
  defineFormat([YEAR, PUNCTUATION, NUMBER, PUNCTUATION, NUMBER], ['YMD'], certain),
  // 13:3515/03/2027, where another code precedes without a space
  defineFormat([NUMBER, PUNCTUATION, NUMBER, PUNCTUATION, YEAR], ['DMY', 'MDY'], certain),
  // 15mar27
  defineFormat(
    [START, DAY, NAME_SEPARATOR, MONTH_NAME, NAME_SEPARATOR, TWO_DIGITS, END],
    ['DMY', 'YMD'],
    high,
  ),
  // mar 2027
  defineFormat([MONTH_NAME, YEAR_SEPARATOR, YEAR, END], ['MY'], high),
  // mar 15 27
  defineFormat([MONTH_NAME, NAME_SEPARATOR, DAY, NAME_SEPARATOR, TWO_DIGITS, END], ['MDY'], high),
  // 15.03.27
  defineFormat(
    [START, NUMBER, PUNCTUATION, NUMBER, PUNCTUATION, TWO_DIGITS, END],
    ['DMY', 'MDY', 'YMD'],
    high,
  ),
  // 15 03 2027, 1503/2027, 15032027
  defineFormat(
    [START, TWO_DIGITS, ANY_SEPARATOR, TWO_DIGITS, ANY_SEPARATOR, YEAR, END],
    ['DMY', 'MDY'],
    high,
  ),
  // 2027 03 15, 2027/0315, 20270315
  defineFormat(
    [START, YEAR, ANY_SEPARATOR, TWO_DIGITS, ANY_SEPARATOR, TWO_DIGITS, END],
    ['YMD'],
    high,
  ),
  // 15/0372027, where OCR read a slash as 1 or 7
  defineFormat(
    [START, TWO_DIGITS, '[/17]', TWO_DIGITS, '[/17]', YEAR, END],
    ['DMY', 'MDY'],
    medium,
  ),
  // 03/2027
  defineFormat([STRICT_START, NUMBER, PUNCTUATION, YEAR, END], ['MY'], medium),
  // 2027.03
  defineFormat([STRICT_START, YEAR, PUNCTUATION, NUMBER, STRICT_END], ['YM'], medium),
  // 2027 mar
  defineFormat([START, YEAR, NAME_SEPARATOR, MONTH_NAME, '\\b'], ['YM'], medium),
  // 27 mr 15
  defineFormat(
    ['\\b', TWO_DIGITS, NAME_SEPARATOR, MONTH_SYMBOL, NAME_SEPARATOR, TWO_DIGITS, END],
    ['YMD'],
    low,
  ),
  // 15 03 27
  defineFormat(
    [START, TWO_DIGITS, '[ ./-]', TWO_DIGITS, '[ ./-]', TWO_DIGITS, END],
    ['DMY', 'MDY', 'YMD'],
    medium,
  ),
  // 15 mar, but not "15 may contain nuts"
  defineFormat(
    [STRICT_START, DAY, NAME_SEPARATOR, MONTH_NAME, '(?![a-z]| contain)'],
    ['DM'],
    medium,
  ),
  // mar 15
  defineFormat(
    ['(?:\\b|by|exp|end)', MONTH_NAME, NAME_SEPARATOR, DAY, STRICT_END],
    ['MD', 'MY'],
    low,
  ),
  // 150327, 1503.27
  defineFormat(
    [STRICT_START, TWO_DIGITS, '[./]?', TWO_DIGITS, '[./]?', TWO_DIGITS, END],
    ['DMY', 'MDY', 'YMD'],
    low,
  ),
  // 03 2027, 032027
  defineFormat([STRICT_START, TWO_DIGITS, ' ?', YEAR, STRICT_END], ['MY'], low),
  // 202703150412 and 150320270412, where a batch number follows without a space
  defineFormat([START, YEAR, TWO_DIGITS, TWO_DIGITS], ['YMD'], low),
  defineFormat([START, TWO_DIGITS, TWO_DIGITS, YEAR], ['DMY', 'MDY'], low),
  // 2027 03, 202703
  defineFormat([STRICT_START, YEAR, ' ?', TWO_DIGITS, STRICT_END], ['YM'], none),
  // 15:03:27, which is usually a time
  defineFormat(
    [START, TWO_DIGITS, '[:.]', TWO_DIGITS, '[:.]', TWO_DIGITS, END],
    ['DMY', 'MDY'],
    none,
  ),
  // 15.03, 3/15, 03/27
  defineFormat(
    [STRICT_START, '(\\d{2}|\\d(?=/))', '[./-]', TWO_DIGITS, STRICT_END],
    ['DM', 'MD', 'MY'],
    minimal,
  ),
  // 03 27
  defineFormat([STRICT_START, TWO_DIGITS, ' ', TWO_DIGITS, STRICT_END], ['MY'], none),
];
