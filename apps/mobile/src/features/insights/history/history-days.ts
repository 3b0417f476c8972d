import type { ListGroup } from '../../../components/grouped-list';
import type { Item } from '../../../services/api/types';
import { formatDate } from '../../../shared/date-format';
import { countDaysBetween, toIsoDate, type IsoDate } from '../../../shared/dates';
import { getClosingTime } from '../../inventory/item-queries';

function formatDayTitle(date: IsoDate, today: IsoDate): string {
  if (date === today) return 'Today';
  return countDaysBetween(date, today) === 1 ? 'Yesterday' : formatDate(date, today);
}

/** Groups closed items by the device's calendar day of their closing, keeping their order. */
export function groupByClosingDay(items: readonly Item[], today: IsoDate): ListGroup<Item>[] {
  const groupsByDate = new Map<IsoDate, ListGroup<Item>>();
  for (const item of items) {
    const date = toIsoDate(new Date(getClosingTime(item)));
    const group = groupsByDate.get(date) ?? {
      key: date,
      title: formatDayTitle(date, today),
      rows: [],
    };
    group.rows.push(item);
    groupsByDate.set(date, group);
  }
  return [...groupsByDate.values()];
}
