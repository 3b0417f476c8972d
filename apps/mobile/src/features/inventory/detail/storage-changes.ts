import type { Item } from '../../../services/api/types';
import { addDaysToIsoDate, type IsoDate } from '../../../shared/dates';
import { findFood } from '../../foods/find-food';
import { DEFAULT_FREEZER_DAYS, DEFAULT_THAWED_DAYS } from '../../foods/food';
import { isExpired } from '../urgency';

const MAX_THAWED_DAYS = 2;

export type StorageChange = 'freeze' | 'thaw' | 'open';

type ProposedEdits = Pick<Item, 'location' | 'expiry_date' | 'opened'>;

function getEarlierDate(currentDate: IsoDate | null, proposedDate: IsoDate): IsoDate {
  return currentDate !== null && currentDate < proposedDate ? currentDate : proposedDate;
}

/** A food that the dictionary does not know is assumed to freeze. */
export function canFreeze(item: Item, today: IsoDate): boolean {
  if (item.location === 'freezer' || isExpired(item, today)) return false;
  const food = findFood(item.name);
  return !food || food.shelfDays.freezer !== undefined;
}

export function listStorageChanges(item: Item, today: IsoDate): StorageChange[] {
  if (item.location === 'freezer') return ['thaw'];
  const changes: StorageChange[] = [];
  if (canFreeze(item, today)) changes.push('freeze');
  if (!item.opened) changes.push('open');
  return changes;
}

/** Proposes where an item goes and when it expires. Only freezing can move the date later. */
export function proposeEdits(change: StorageChange, item: Item, today: IsoDate): ProposedEdits {
  const food = findFood(item.name);
  const { opened, location, expiry_date } = item;
  const shortenExpiry = (dayCount: number): IsoDate =>
    getEarlierDate(expiry_date, addDaysToIsoDate(today, dayCount));

  switch (change) {
    case 'freeze': {
      const freezerDays = food?.shelfDays.freezer ?? DEFAULT_FREEZER_DAYS;
      return { opened, location: 'freezer', expiry_date: addDaysToIsoDate(today, freezerDays) };
    }
    case 'thaw': {
      const freshDays = food?.shelfDays.fridge ?? food?.shelfDays.pantry ?? DEFAULT_THAWED_DAYS;
      return {
        opened,
        location: 'fridge',
        expiry_date: shortenExpiry(Math.min(freshDays, MAX_THAWED_DAYS)),
      };
    }
    case 'open': {
      const openedDays = food?.shelfDays.opened;
      if (openedDays === undefined) return { opened: true, location, expiry_date };
      return {
        opened: true,
        location: food?.seedKey === 'canned' ? 'fridge' : location,
        expiry_date: shortenExpiry(openedDays),
      };
    }
  }
}
