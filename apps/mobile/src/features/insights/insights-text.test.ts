import { describeTotal, describeTrend, formatItemCount, formatShare } from './insights-text';
import { DEFAULT_PERIOD } from './periods';

test.each([
  [0, '0%'],
  [0.001, '1%'],
  [0.875, '88%'],
  [0.999, '99%'],
  [1, '100%'],
])('a share of %d reads %s', (share, expectedText) => {
  expect(formatShare(share)).toBe(expectedText);
});

test.each([
  [0.79, 'Up from 79% the 4 weeks before'],
  [0.95, 'Down from 95% the 4 weeks before'],
  [0.883, 'The same as the 4 weeks before'],
  [0, 'Up from 0% the 4 weeks before'],
  [null, 'In the last 4 weeks'],
])('the trend from a share of %s to 0.88 reads "%s"', (previousShare, expectedText) => {
  expect(describeTrend(0.88, previousShare, DEFAULT_PERIOD)).toBe(expectedText);
});

test.each([
  [0, '0 items'],
  [0.01, '0.1 items'],
  [0.9999, '1 item'],
  [8.3333, '8.3 items'],
  [1200, '1,200 items'],
])('a count of %d reads "%s"', (count, expectedText) => {
  expect(formatItemCount(count)).toBe(expectedText);
});

test.each([
  [14, 14, 31.4, '£31.40', '14 items'],
  [8, 6, 9.85, '£9.85', '8 items, 6\u00a0with\u00a0a\u00a0price'],
  [1, 1, 0, '£0.00', '1 item'],
  [8, 0, null, '8 items', 'No prices added'],
  [0, 0, null, 'Nothing', '0 items'],
])(
  'a total of %d items, %d priced at %s, reads "%s" above "%s"',
  (item_count, priced_item_count, value, headline, detail) => {
    const total = { item_count, priced_item_count, value };

    expect(describeTotal(total, 'GBP')).toEqual({ headline, detail });
  },
);
