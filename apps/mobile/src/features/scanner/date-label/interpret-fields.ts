import { daysInYear } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isExists } from 'date-fns/isExists';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';
import { subDays } from 'date-fns/subDays';
import type { FieldOrder, FieldOrderPenalties } from './field-order';
import { CANADIAN_MONTH_SYMBOLS, MONTH_NAMES } from './month-names';

export interface Interpretation {
  date: Date;
  /** 0 for today in the most usual field order; higher is less likely. */
  penalty: number;
}

export interface InterpretationContext {
  today: Date;
  fieldOrderPenalties: FieldOrderPenalties;
}

/** A date without a year that passed longer ago than this belongs to the next year. */
const MAX_DAYS_PAST_WITHOUT_YEAR = 60;
/** The number of days since expiry that gives a penalty of 1. */
const PAST_PENALTY_SCALE_DAYS = 14;

function parseMonthIndex(field: string): number {
  const nameIndex = MONTH_NAMES.findIndex(
    (names, index) => names.includes(field) || CANADIAN_MONTH_SYMBOLS[index] === field,
  );
  return nameIndex >= 0 ? nameIndex : Number(field) - 1;
}

/** A month without a `day` means its last day. */
function createDate(year: number, monthIndex: number, day: string | undefined): Date | undefined {
  if (!isExists(year, monthIndex, Number(day ?? 1))) return undefined;
  if (day === undefined) return lastDayOfMonth(new Date(year, monthIndex));
  return new Date(year, monthIndex, Number(day));
}

function resolveDate(fields: string[], fieldOrder: FieldOrder, today: Date): Date | undefined {
  const day = fields[fieldOrder.indexOf('D')];
  const monthIndex = parseMonthIndex(fields[fieldOrder.indexOf('M')] ?? '');
  const year = fields[fieldOrder.indexOf('Y')];
  if (year !== undefined) {
    return year.length === 1
      ? undefined
      : createDate(Number(year.padStart(4, '20')), monthIndex, day);
  }
  const earliestDate = subDays(today, MAX_DAYS_PAST_WITHOUT_YEAR);
  return [0, 1]
    .map((yearOffset) => createDate(earliestDate.getFullYear() + yearOffset, monthIndex, day))
    .find((date) => date !== undefined && date >= earliestDate);
}

/** Food at home may keep for years, but has seldom expired more than a few weeks ago. */
function calculateDistancePenalty(date: Date, today: Date): number {
  const daysLeft = differenceInCalendarDays(date, today);
  const pastPenalty = daysLeft < 0 ? Math.log2(1 - daysLeft / PAST_PENALTY_SCALE_DAYS) : 0;
  return pastPenalty + Math.abs(daysLeft) / daysInYear;
}

/** Returns each calendar date that `fields` can mean in one of `fieldOrders`, likeliest first. */
export function interpretFields(
  fields: string[],
  fieldOrders: readonly FieldOrder[],
  { today, fieldOrderPenalties }: InterpretationContext,
): Interpretation[] {
  const lowestOrderPenalty = Math.min(...fieldOrders.map((order) => fieldOrderPenalties[order]));
  return fieldOrders
    .flatMap((fieldOrder) => {
      const date = resolveDate(fields, fieldOrder, today);
      if (date === undefined) return [];
      const orderPenalty = fieldOrderPenalties[fieldOrder] - lowestOrderPenalty;
      return { date, penalty: orderPenalty + calculateDistancePenalty(date, today) };
    })
    .sort((first, second) => first.penalty - second.penalty);
}
