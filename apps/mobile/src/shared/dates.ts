import { addDays } from 'date-fns/addDays';
import { millisecondsInDay } from 'date-fns/constants';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** A calendar date without a time zone, such as "2027-01-12". */
export type IsoDate = string;

/** Returns the calendar date of `date` in the device's time zone. */
export function toIsoDate(date: Date): IsoDate {
  return formatISO(date, { representation: 'date' });
}

/** Returns the start of `isoDate` in the device's time zone. */
export function parseIsoDate(isoDate: IsoDate): Date {
  return parseISO(isoDate);
}

export function addDaysToIsoDate(isoDate: IsoDate, dayCount: number): IsoDate {
  return toIsoDate(addDays(parseIsoDate(isoDate), dayCount));
}

/** Returns the calendar days from `start` to `end`; negative when `end` is earlier. */
export function countDaysBetween(start: IsoDate, end: IsoDate): number {
  // Date.parse reads a date-only string as UTC, where every day has the same length.
  return (Date.parse(end) - Date.parse(start)) / millisecondsInDay;
}
