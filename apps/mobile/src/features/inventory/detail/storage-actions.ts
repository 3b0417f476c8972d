import type { Item } from '../../../services/api/types';
import { addDaysToIsoDate, type IsoDate } from '../../../shared/dates';
import { findFood } from '../../foods/find-food';
import { DEFAULT_FREEZER_DAYS, DEFAULT_THAWED_DAYS } from '../../foods/food';
import { isExpired } from '../urgency';

const MAX_THAWED_DAYS = 2;

export type StorageAction = 'freeze' | 'thaw' | 'open';

type ProposedChanges = Pick<Item, 'location' | 'expiry_date' | 'opened'>;

function getEarlierDate(currentDate: IsoDate | null, proposedDate: IsoDate): IsoDate {
  return currentDate !== null && currentDate < proposedDate ? currentDate : proposedDate;
}

/** A food that is not in the dictionary is assumed to be freezable. */
export function canFreeze(item: Item, today: IsoDate): boolean {
  if (item.location === 'freezer' || isExpired(item, today)) return false;
  const food = findFood(item.name);
  return !food || food.shelfDays.freezer !== undefined;
}

export function listStorageActions(item: Item, today: IsoDate): StorageAction[] {
  if (item.location === 'freezer') return ['thaw'];
  const actions: StorageAction[] = [];
  if (canFreeze(item, today)) actions.push('freeze');
  if (!item.opened) actions.push('open');
  return actions;
}

/** Proposes where an item goes and when it expires. Only freezing can move the date later. */
export function proposeChanges(action: StorageAction, item: Item, today: IsoDate): ProposedChanges {
  const food = findFood(item.name);
  const { opened, location, expiry_date } = item;
  const shortenExpiry = (dayCount: number): IsoDate =>
    getEarlierDate(expiry_date, addDaysToIsoDate(today, dayCount));

  switch (action) {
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
