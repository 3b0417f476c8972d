import { screen } from '@testing-library/react-native';
import { buildItem } from '../../../testing/factories';
import { FakeServer } from '../../../testing/fake-server';
import { buildErrorResponse } from '../../../testing/fake-transport';
import { pressButton, pressControl, renderApp, settleApp } from '../../../testing/render-app';
import type { InsightsResponse } from '../../services/api/types';

const INSIGHTS: InsightsResponse = {
  currency: 'EUR',
  eaten_share: 0.8,
  previous_eaten_share: 0.7,
  used: { item_count: 18, priced_item_count: 10, value: 40 },
  used_just_in_time: { item_count: 5, priced_item_count: 5, value: 12.5 },
  discarded: { item_count: 4.5, priced_item_count: 0, value: null },
  interval_days: 7,
  intervals: [
    { start_date: '2026-12-12', used_count: 12, discarded_count: 4 },
    { start_date: '2026-12-19', used_count: 0, discarded_count: 0 },
    { start_date: '2026-12-26', used_count: 0, discarded_count: 0 },
    { start_date: '2027-01-02', used_count: 6, discarded_count: 0.5 },
  ],
  most_discarded: [{ name: 'Baby spinach', discard_count: 3 }],
};

function serveInsights(server: FakeServer, overrides: Partial<InsightsResponse> = {}) {
  server.setRoute('GET /insights', () => ({ data: { ...INSIGHTS, ...overrides } }));
}

function renderInsights(overrides?: Partial<InsightsResponse>) {
  const server = new FakeServer();
  serveInsights(server, overrides);
  return renderApp({ url: '/insights', server });
}

test.each(['80%', 'Up from 70% the 4 weeks before', 'Baby spinach', '3 times'])(
  'the screen shows "%s"',
  async (text) => {
    await renderInsights();

    expect(screen.getByText(text)).toBeOnTheScreen();
  },
);

test("only a priced total shows money, in the household's currency", async () => {
  await renderInsights();

  expect(screen.getByText(/€/)).toHaveTextContent('€12.50');
});

test('the chart has an accessible summary', async () => {
  await renderInsights();

  expect(screen.getByLabelText(/^Bar chart/)).toHaveAccessibleName(
    'Bar chart. In total: 18 used, 4.5 thrown away. ' +
      'From Sat 12 Dec: 12 used, 4 thrown away. From Sat 2 Jan: 6 used, 0.5 thrown away.',
  );
});

test.each([
  ['4 weeks', 28],
  ['3 months', 91],
  ['Year', 364],
])('the period "%s" requests %d days', async (label, days) => {
  const { server } = await renderInsights();

  await pressControl('radio', label);

  expect(server.getRequests('GET /insights').at(-1)?.params).toEqual({ days });
});

test('a period without closed items shows the empty state', async () => {
  await renderInsights({ eaten_share: null });

  expect(screen.getByText('Nothing in the last 4 weeks')).toBeOnTheScreen();
});

test('a period in which nothing was eaten shows 0%', async () => {
  await renderInsights({ eaten_share: 0 });

  expect(screen.getByText('0%')).toBeOnTheScreen();
});

test('the figures follow an item that another member closes', async () => {
  const { server } = await renderInsights();
  serveInsights(server, { eaten_share: 0.81 });

  server.store.saveItem(buildItem({ status: 'used' }));
  await settleApp();

  expect(screen.getByText('81%')).toBeOnTheScreen();
});

test('the last figures are shown after an offline restart', async () => {
  const { server, restartApp } = await renderInsights();
  server.network = 'offline';

  await restartApp();

  expect(screen.getByText('80%')).toBeOnTheScreen();
});

test('Retry loads insights that failed to load', async () => {
  const server = new FakeServer();
  server.setRoute('GET /insights', () => buildErrorResponse(500, 'internal_error'));
  await renderApp({ url: '/insights', server });
  serveInsights(server);

  await pressButton('Retry');

  expect(screen.getByText('80%')).toBeOnTheScreen();
});

test('the Household tab summarizes the default period', async () => {
  const server = new FakeServer();
  serveInsights(server);

  await renderApp({ url: '/household', server });

  expect(screen.getByText('80% used')).toBeOnTheScreen();
});
