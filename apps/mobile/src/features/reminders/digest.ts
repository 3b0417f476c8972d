import type { Item } from '../../services/api/types';
import type { IsoDate } from '../../shared/dates';
import { formatList } from '../../shared/text';
import { isExpired } from '../inventory/urgency';

const NAMED_ITEM_COUNT = 3;

export interface Digest {
  title: string;
  body: string;
}

/**
 * Returns the text that the server's `build_digest` sends, or null when it sends nothing.
 * `expiringItems` holds the red and orange items, earliest expiry first.
 */
export function buildDigest(expiringItems: readonly Item[], today: IsoDate): Digest | null {
  if (expiringItems.length === 0) return null;
  const upcomingItems = expiringItems.filter((item) => !isExpired(item, today));
  const expiredItems = expiringItems.filter((item) => isExpired(item, today));
  const names = [...upcomingItems, ...expiredItems]
    .slice(0, NAMED_ITEM_COUNT)
    .map((item) => item.name);
  const unnamedCount = expiringItems.length - names.length;
  return {
    title: `${upcomingItems.length} expiring soon, ${expiredItems.length} expired`,
    body: formatList(unnamedCount > 0 ? [...names, `${unnamedCount} more`] : names),
  };
}
