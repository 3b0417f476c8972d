/** Example: `@.99` or `1.O5`, in which a letter or symbol is a misread digit. */
const MISREAD_DECIMAL_PATTERN =
  /(^|[^a-z\d]|EUR)([\dOoQIlSB]{1,3}|@)[.,] ?([\dOoIlSB]{2})(?![a-z]{3})/g;
const DIGIT_BY_CONFUSABLE: Record<string, string> = {
  O: '0',
  o: '0',
  Q: '0',
  '@': '0',
  I: '1',
  l: '1',
  S: '5',
  B: '8',
};

const ROUNDING_TOLERANCE = 0.011;
const MINUS = '[-–—−~]';
const CURRENCY = '(?:[$£€]|EUR|GBP|USD|CAD|AUD|NZD)';
/** Examples: `1.45`, `-£2.00`, `0.40-B`, `.99 F`, and `0.748`, whose tax flag was read as 8. */
const TRAILING_AMOUNT_PATTERN = new RegExp(
  `(?:^|\\s|(?=[$£€]))(${MINUS}|\\()?${CURRENCY}?\\s?(${MINUS})?` +
    `(\\d{1,4} ?[.,] ?|\\.)(\\d\\d)(\\s?${MINUS})?` +
    `(?!\\s?(?:kg|lb|1b|oz|ml|ea|[ap]m)\\b)[^a-z\\d/]{0,3}(?:[a-z]{1,3}|[a-z]?\\d[a-z]?)?(?: [a-z])?[^a-z\\d/]*$`,
  'i',
);
/** Example: `MILK.....1.45` or `MILK1.45` */
const ATTACHED_AMOUNT_PATTERN = /([a-z]{2})\.*(\d+\.\d\d)/gi;

/** Replaces misread digits inside decimal numbers. */
export function repairDecimals(text: string): string {
  return text.replace(
    MISREAD_DECIMAL_PATTERN,
    (match, prefix: string, whole: string, fraction: string) => {
      const decimal = `${whole}.${fraction}`;
      if (!/\d/.test(decimal)) return match;
      return prefix + decimal.replace(/[^\d.]/g, (symbol) => DIGIT_BY_CONFUSABLE[symbol] ?? symbol);
    },
  );
}

/** Splits off the signed amount and the tax flag that end text; amount is null without one. */
export function splitTrailingAmount(text: string): { remainder: string; amount: number | null } {
  const repairedText = repairDecimals(text).replace(ATTACHED_AMOUNT_PATTERN, '$1 $2');
  const match = TRAILING_AMOUNT_PATTERN.exec(repairedText);
  if (!match) return { remainder: repairedText, amount: null };
  const [, leadingSign, innerSign, whole = '', fraction = '', trailingSign] = match;
  const magnitude = Number(`${whole.replace(/\D/g, '')}.${fraction}`);
  const isNegative = (leadingSign ?? innerSign ?? trailingSign) !== undefined;
  return {
    remainder: repairedText.slice(0, match.index).trim(),
    amount: isNegative ? -magnitude : magnitude,
  };
}

/** Allows for a till's rounding of weight × unit price. A missing amount equals nothing. */
export function isSameAmount(first?: number | null, second?: number | null): boolean {
  return Math.abs((first ?? NaN) - (second ?? NaN)) < ROUNDING_TOLERANCE;
}
