import type { ListGroup } from '../../../components/grouped-list';
import type { Item } from '../../../services/api/types';
import { groupByKey } from '../../../shared/arrays';
import { formatDate } from '../../../shared/date-format';
import { countDaysBetween, type IsoDate } from '../../../shared/dates';
import { getClosingDate } from '../../inventory/item-history';

function formatDayTitle(date: IsoDate, today: IsoDate): string {
  if (date === today) return 'Today';
  return countDaysBetween(date, today) === 1 ? 'Yesterday' : formatDate(date, today);
}

/** Groups closed items by the device's calendar day of their closing, keeping their order. */
export function groupByClosingDay(items: readonly Item[], today: IsoDate): ListGroup<Item>[] {
  return [...groupByKey(items, getClosingDate)].map(([date, rows]) => ({
    key: date,
    title: formatDayTitle(date, today),
    rows,
  }));
}
