import type { Category, Item } from '../../services/api/types';
import { countDaysBetween, type IsoDate } from '../../shared/dates';
import { formatCount } from '../../shared/text';
import { getCategoryById } from '../household/categories';

export type Urgency = 'red' | 'orange' | 'green' | 'grey';

/** Returns the calendar days until expiry: negative after it, and null for an item without a date. */
export function getDaysLeft(item: Pick<Item, 'expiry_date'>, today: IsoDate): number | null {
  return item.expiry_date === null ? null : countDaysBetween(today, item.expiry_date);
}

export function getUrgency(daysLeft: number | null, reminderDays: number): Urgency {
  if (daysLeft === null) return 'grey';
  if (daysLeft <= 0) return 'red';
  return daysLeft <= reminderDays ? 'orange' : 'green';
}

export function getItemUrgency(
  item: Item,
  categories: readonly Category[],
  today: IsoDate,
): Urgency {
  return getUrgency(
    getDaysLeft(item, today),
    getCategoryById(categories, item.category_id).reminder_days,
  );
}

export function isExpired(item: Pick<Item, 'expiry_date'>, today: IsoDate): boolean {
  return item.expiry_date !== null && item.expiry_date < today;
}

/** Returns true for a red or orange item, expired ones included. */
export function isExpiringSoon(
  item: Item,
  categories: readonly Category[],
  today: IsoDate,
): boolean {
  const urgency = getItemUrgency(item, categories, today);
  return urgency === 'red' || urgency === 'orange';
}

/** Returns "Expired", "Today", "2 days" or "No date". */
export function formatDaysLeft(daysLeft: number | null): string {
  if (daysLeft === null) return 'No date';
  if (daysLeft < 0) return 'Expired';
  return daysLeft === 0 ? 'Today' : formatCount(daysLeft, 'day');
}

/** Returns "expired", "expires today", "2 days left" or "no date", for use inside a sentence. */
export function describeDaysLeft(daysLeft: number | null): string {
  if (daysLeft === null) return 'no date';
  if (daysLeft < 0) return 'expired';
  return daysLeft === 0 ? 'expires today' : `${formatCount(daysLeft, 'day')} left`;
}
