import type { InsightsResponse, InsightsTotal } from '../../services/api/types';
import { formatDate } from '../../shared/date-format';
import type { IsoDate } from '../../shared/dates';
import { formatMoney, formatNumber, formatPercent } from '../../shared/number-format';
import type { Period } from './periods';

const MIN_DISPLAYED_COUNT = 0.1;

/** Rounds to a whole percent, but never up to all or down to none. */
function roundShare(share: number): number {
  if (share === 0 || share === 1) return share;
  return Math.min(Math.max(Math.round(share * 100), 1), 99) / 100;
}

export function formatShare(share: number): string {
  return formatPercent(roundShare(share));
}

/** Returns "Up from 79% the 4 weeks before", or names the period when there is no earlier share. */
export function describeTrend(share: number, previousShare: number | null, period: Period): string {
  if (previousShare === null) return `In the last ${period.name}`;
  const change = roundShare(share) - roundShare(previousShare);
  if (change === 0) return `The same as the ${period.name} before`;
  return `${change > 0 ? 'Up' : 'Down'} from ${formatShare(previousShare)} the ${period.name} before`;
}

/** Formats a sum of item fractions to one decimal. A small part never rounds to 0. */
export function formatFractionalCount(count: number): string {
  return formatNumber(count === 0 ? 0 : Math.max(Number(count.toFixed(1)), MIN_DISPLAYED_COUNT));
}

/** Returns "1 item" or "8.5 items". */
export function formatItemCount(count: number): string {
  const countText = formatFractionalCount(count);
  return `${countText} ${countText === formatNumber(1) ? 'item' : 'items'}`;
}

/** Leads with money only when some items had a price, and says how many did unless all did. */
export function describeTotal(
  { item_count, priced_item_count, value }: InsightsTotal,
  currency: string,
): { headline: string; detail: string } {
  const itemCountText = formatItemCount(item_count);
  if (item_count === 0) return { headline: 'Nothing', detail: itemCountText };
  if (value === null) return { headline: itemCountText, detail: 'No prices added' };

  // Non-breaking spaces make a narrow card wrap at the comma.
  const pricedCountText = `${formatFractionalCount(priced_item_count)}\u00a0with\u00a0a\u00a0price`;
  return {
    headline: formatMoney(value, currency),
    detail: priced_item_count < item_count ? `${itemCountText}, ${pricedCountText}` : itemCountText,
  };
}

function describeCounts(usedCount: number, discardedCount: number): string {
  return `${formatFractionalCount(usedCount)} used, ${formatFractionalCount(discardedCount)} thrown away.`;
}

/** Returns the chart in words, for a screen reader. Empty intervals are left out. */
export function describeChart(
  { used, discarded, intervals }: InsightsResponse,
  today: IsoDate,
): string {
  const intervalSentences = intervals
    .filter((interval) => interval.used_count + interval.discarded_count > 0)
    .map(
      ({ start_date, used_count, discarded_count }) =>
        `From ${formatDate(start_date, today)}: ${describeCounts(used_count, discarded_count)}`,
    );
  const totalSentence = `In total: ${describeCounts(used.item_count, discarded.item_count)}`;
  return ['Bar chart.', totalSentence, ...intervalSentences].join(' ');
}
