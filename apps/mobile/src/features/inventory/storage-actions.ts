import type { Item } from '../../services/api/types';
import { addDaysToIsoDate, type IsoDate } from '../../shared/dates';
import { findFood } from '../foods/find-food';
import { DEFAULT_FREEZER_DAYS, DEFAULT_THAWED_DAYS } from '../foods/food';
import { isExpired } from './urgency';

const MAX_THAWED_DAYS = 2;

export type StorageAction = 'freeze' | 'thaw' | 'open';

export type ItemStorage = Pick<Item, 'location' | 'opened'>;

type ProposedChanges = ItemStorage & Pick<Item, 'expiry_date'>;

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

/** Returns the days that an item has left once stored like this, if that sets a limit. */
function getDayLimit(item: Item, { location, opened }: ItemStorage): number | undefined {
  const shelfDays = findFood(item.name)?.shelfDays;
  if (location === 'freezer') return undefined;
  if (item.location === 'freezer') {
    return Math.min(shelfDays?.fridge ?? shelfDays?.pantry ?? DEFAULT_THAWED_DAYS, MAX_THAWED_DAYS);
  }
  return opened && !item.opened ? shelfDays?.opened : undefined;
}

/** Proposes an item's expiry date after a change of storage. Only freezing can move it later. */
export function proposeExpiryDate(
  item: Item,
  storage: ItemStorage,
  today: IsoDate,
): IsoDate | null {
  if (storage.location === 'freezer' && canFreeze(item, today)) {
    return addDaysToIsoDate(today, findFood(item.name)?.shelfDays.freezer ?? DEFAULT_FREEZER_DAYS);
  }
  const dayLimit = getDayLimit(item, storage);
  if (dayLimit === undefined) return item.expiry_date;
  return getEarlierDate(item.expiry_date, addDaysToIsoDate(today, dayLimit));
}

export function proposeChanges(action: StorageAction, item: Item, today: IsoDate): ProposedChanges {
  const storageByAction: Record<StorageAction, ItemStorage> = {
    freeze: { opened: item.opened, location: 'freezer' },
    thaw: { opened: item.opened, location: 'fridge' },
    open: { opened: true, location: findFood(item.name)?.openedLocation ?? item.location },
  };
  const storage = storageByAction[action];
  return { ...storage, expiry_date: proposeExpiryDate(item, storage, today) };
}
