import { deviceLocale } from './device-locale';
import { memoizeByString } from './memoize';

/** "2", "1.5", "1,5" or ".5". */
const DECIMAL_NUMBER_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
/** "1,000" or "1.000": a thousand in some locales, and one in others. */
const GROUPED_THOUSANDS_PATTERN = /^[1-9]\d{0,2}([.,])\d{3}$/;

const numberFormat = new Intl.NumberFormat(deviceLocale, { maximumFractionDigits: 3 });
const decimalSeparator = numberFormat.format(0.5).includes(',') ? ',' : '.';
const percentFormat = new Intl.NumberFormat(deviceLocale, { style: 'percent' });
const getMoneyFormat = memoizeByString(
  (currency) => new Intl.NumberFormat(deviceLocale, { style: 'currency', currency }),
);

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** Returns `value` as the text of a number field; the inverse of `parseDecimal`. */
export function formatDecimalInput(value: number): string {
  return String(value).replace('.', decimalSeparator);
}

/** Parses a typed number with either decimal separator. Returns null for any other text. */
export function parseDecimal(text: string): number | null {
  const trimmedText = text.trim();
  const groupSeparator = GROUPED_THOUSANDS_PATTERN.exec(trimmedText)?.[1];
  if (groupSeparator && groupSeparator !== decimalSeparator) {
    return Number(trimmedText.replace(groupSeparator, ''));
  }
  return DECIMAL_NUMBER_PATTERN.test(trimmedText) ? Number(trimmedText.replace(',', '.')) : null;
}

export function formatMoney(amount: number, currency: string): string {
  return getMoneyFormat(currency).format(amount);
}

/** Returns "88%" for 0.88. */
export function formatPercent(ratio: number): string {
  return percentFormat.format(ratio);
}
