import { getCalendars, getLocales } from 'expo-localization';
import { countDaysBetween, parseIsoDate, type IsoDate } from './dates';

/** Beyond this distance from today, a date without its year is ambiguous. */
const MAX_DAYS_WITHOUT_YEAR = 180;
/** "2", "1.5", "1,5" or ".5". */
const DECIMAL_NUMBER = /^(\d+[.,]?\d*|[.,]\d+)$/;
/** "1,000" or "1.000": a thousand in some locales, and one in others. */
const GROUPED_THOUSANDS = /^[1-9]\d{0,2}([.,])\d{3}$/;

export const deviceLocale = getLocales()[0].languageTag;

const numberFormat = new Intl.NumberFormat(deviceLocale, { maximumFractionDigits: 3 });
const decimalSeparator = numberFormat.format(0.5).includes(',') ? ',' : '.';
const nearDateFormat = new Intl.DateTimeFormat(deviceLocale, {
  weekday: 'short',
  day: 'numeric',
  month: 'short',
});
const distantDateFormat = new Intl.DateTimeFormat(deviceLocale, {
  day: 'numeric',
  month: 'short',
  year: 'numeric',
});
const dayAndMonthFormat = new Intl.DateTimeFormat(deviceLocale, { day: 'numeric', month: 'short' });
const monthAndYearFormat = new Intl.DateTimeFormat(deviceLocale, {
  month: 'short',
  year: 'numeric',
});
const twelveHourFormat = new Intl.DateTimeFormat(deviceLocale, {
  hour: 'numeric',
  minute: '2-digit',
  hourCycle: 'h12',
});
const twentyFourHourFormat = new Intl.DateTimeFormat(deviceLocale, {
  hour: '2-digit',
  minute: '2-digit',
  hourCycle: 'h23',
});

function isNearToday(date: IsoDate, today: IsoDate): boolean {
  return Math.abs(countDaysBetween(today, date)) <= MAX_DAYS_WITHOUT_YEAR;
}

/** Returns "Sun 10 Jan", or "10 Jan 2028" for a distant date. */
export function formatDate(date: IsoDate, today: IsoDate): string {
  const dateFormat = isNearToday(date, today) ? nearDateFormat : distantDateFormat;
  return dateFormat.format(parseIsoDate(date));
}

/** Returns "10 Jan", or "Jan 2028" for a distant date. */
export function formatShortDate(date: IsoDate, today: IsoDate): string {
  const dateFormat = isNearToday(date, today) ? dayAndMonthFormat : monthAndYearFormat;
  return dateFormat.format(parseIsoDate(date));
}

/** Returns "08:00" or "8:00 am". The device's clock setting can differ from its locale's default. */
export function formatTime(date: Date): string {
  const usesTwelveHours = getCalendars()[0].uses24hourClock === false;
  return (usesTwelveHours ? twelveHourFormat : twentyFourHourFormat).format(date);
}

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
  const groupSeparator = GROUPED_THOUSANDS.exec(trimmedText)?.[1];
  if (groupSeparator && groupSeparator !== decimalSeparator) {
    return Number(trimmedText.replace(groupSeparator, ''));
  }
  return DECIMAL_NUMBER.test(trimmedText) ? Number(trimmedText.replace(',', '.')) : null;
}

const moneyFormatsByCurrency = new Map<string, Intl.NumberFormat>();

export function formatMoney(amount: number, currency: string): string {
  const moneyFormat =
    moneyFormatsByCurrency.get(currency) ??
    new Intl.NumberFormat(deviceLocale, { style: 'currency', currency });
  moneyFormatsByCurrency.set(currency, moneyFormat);
  return moneyFormat.format(amount);
}
