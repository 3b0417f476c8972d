import { millisecondsInMinute } from 'date-fns/constants';
import { getCalendars } from 'expo-localization';
import { countDaysBetween, type IsoDate } from './dates';
import { deviceLocale } from './device-locale';

/** Beyond this distance from today, a date without its year is ambiguous. */
const MAX_DAYS_WITHOUT_YEAR = 180;

// Intl.DateTimeFormat keeps the time zone in which it was created, whereas the device's can change.
// So every format is in UTC, and receives a wall-clock value as a UTC timestamp.
function createUtcFormat(options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat(deviceLocale, { ...options, timeZone: 'UTC' });
}

const nearDateFormat = createUtcFormat({ weekday: 'short', day: 'numeric', month: 'short' });
const distantDateFormat = createUtcFormat({ day: 'numeric', month: 'short', year: 'numeric' });
const fullDateFormat = createUtcFormat({ day: 'numeric', month: 'long', year: 'numeric' });
const dayAndMonthFormat = createUtcFormat({ day: 'numeric', month: 'short' });
const monthAndYearFormat = createUtcFormat({ month: 'short', year: 'numeric' });
const monthFormat = createUtcFormat({ month: 'short' });
const twelveHourFormat = createUtcFormat({ hour: 'numeric', minute: '2-digit', hourCycle: 'h12' });
const twentyFourHourFormat = createUtcFormat({
  hour: '2-digit',
  minute: '2-digit',
  hourCycle: 'h23',
});

function formatIsoDate(date: IsoDate, utcFormat: Intl.DateTimeFormat): string {
  // Date.parse reads a date-only string as UTC.
  return utcFormat.format(Date.parse(date));
}

function isNearToday(date: IsoDate, today: IsoDate): boolean {
  return Math.abs(countDaysBetween(today, date)) <= MAX_DAYS_WITHOUT_YEAR;
}

/** Returns "Sun 10 Jan", or "10 Jan 2028" for a distant date. */
export function formatDate(date: IsoDate, today: IsoDate): string {
  return formatIsoDate(date, isNearToday(date, today) ? nearDateFormat : distantDateFormat);
}

/** Returns "10 Jan", or "Jan 2028" for a distant date. */
export function formatShortDate(date: IsoDate, today: IsoDate): string {
  return formatIsoDate(date, isNearToday(date, today) ? dayAndMonthFormat : monthAndYearFormat);
}

/** Returns "10 January 2027". */
export function formatFullDate(date: IsoDate): string {
  return formatIsoDate(date, fullDateFormat);
}

/** Returns "Jan". */
export function formatMonth(date: IsoDate): string {
  return formatIsoDate(date, monthFormat);
}

/** Returns "08:00" or "8:00 am". The device's clock setting can differ from its locale's default. */
export function formatTime(date: Date): string {
  const isTwelveHourClock = getCalendars()[0].uses24hourClock === false;
  const utcFormat = isTwelveHourClock ? twelveHourFormat : twentyFourHourFormat;
  return utcFormat.format(date.getTime() - date.getTimezoneOffset() * millisecondsInMinute);
}
