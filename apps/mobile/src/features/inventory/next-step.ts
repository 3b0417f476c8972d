import type { MascotMessage } from '../../components/mascot-card';
import type { Item } from '../../services/api/types';
import type { IsoDate } from '../../shared/dates';
import { findFood } from '../foods/find-food';
import { describeItems } from './item-writes';
import { getDaysLeft, isExpired } from './urgency';

const MAX_TITLE_NAME_LENGTH = 24;

function getShortName({ name }: Item): string {
  return name.length <= MAX_TITLE_NAME_LENGTH ? name : (findFood(name)?.name ?? name);
}

function describeTimeLeft(daysLeft: number): string {
  if (daysLeft === 0) return 'today';
  return daysLeft === 1 ? 'by tomorrow' : `within ${daysLeft} days`;
}

/** Returns what to use next. `expiringItems` are the red and orange items, earliest first. */
export function getNextStep(expiringItems: readonly Item[], today: IsoDate): MascotMessage {
  const expiredItems = expiringItems.filter((item) => isExpired(item, today));
  const [nextItem, ...laterItems] = expiringItems.filter((item) => !isExpired(item, today));

  if (nextItem) {
    const counts = [
      laterItems.length > 0 && `${laterItems.length} more to use soon`,
      expiredItems.length > 0 && `${expiredItems.length} expired`,
    ];
    return {
      mood: 'worried',
      tone: 'orange',
      title: `Use ${getShortName(nextItem)} ${describeTimeLeft(getDaysLeft(nextItem, today) ?? 0)}`,
      message: counts.filter(Boolean).join(', ') || 'Everything else can wait',
    };
  }
  if (expiredItems.length > 0) {
    return {
      mood: 'worried',
      tone: 'red',
      title: `${describeItems(expiredItems)} expired`,
      message: 'Time for a quick clear-out',
    };
  }
  return {
    mood: 'happy',
    tone: 'brand',
    title: 'Nothing needs using yet',
    message: "We'll show you here when something does",
  };
}
