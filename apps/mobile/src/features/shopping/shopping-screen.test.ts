import { screen } from '@testing-library/react-native';
import { buildItem, buildShoppingEntry } from '../../../testing/factories';
import { FakeServer } from '../../../testing/fake-server';
import { buildErrorResponse } from '../../../testing/fake-transport';
import { pressButton, pressControl, renderApp } from '../../../testing/render-app';

const url = '/shopping';
const eggs = buildShoppingEntry({ name: 'Eggs', quantity: '12' });
const lemons = buildShoppingEntry({ name: 'Lemons' });
const onions = buildShoppingEntry({ name: 'Onions', quantity: '1 kg', bought: true });
const shoppingEntries = [eggs, lemons, onions];

test('an empty list says what to do', async () => {
  await renderApp({ url });

  expect(screen.getByText('Nothing to buy')).toBeOnTheScreen();
});

test('Retry loads a list that failed to load', async () => {
  const server = new FakeServer({ shoppingEntries });
  server.setRoute('GET /shopping-entries', () => buildErrorResponse(500, 'internal_error'));
  await renderApp({ url, server });
  server.setDefaultRoutes();

  await pressButton('Retry');

  expect(screen.getByText('2 to buy')).toBeOnTheScreen();
});

test('an entry says what is already at home', async () => {
  const items = [buildItem({ name: 'Eggs', quantity: 6, daysLeft: 3 })];

  await renderApp({ url, shoppingEntries, items });

  expect(screen.getByText('Already at home: 6, 3 days left')).toBeOnTheScreen();
});

test.each([
  ['Lemons', true],
  ['Onions, 1 kg', false],
])('pressing %j sends only bought=%s', async (label, bought) => {
  const { server } = await renderApp({ url, shoppingEntries });

  await pressControl('checkbox', label);

  const bodies = server.getRequests('PATCH /shopping-entries').map((request) => request.body);
  expect(bodies).toEqual([{ bought, updated_at: expect.any(String) }]);
});

test('a tick plays a haptic', async () => {
  const { adapters } = await renderApp({ url, shoppingEntries });

  await pressControl('checkbox', 'Lemons');

  expect(adapters.haptics.playLightImpact).toHaveBeenCalledTimes(1);
});

test('sharing sends the unticked entries by category', async () => {
  const { adapters } = await renderApp({ url, shoppingEntries });

  await pressButton('Share list');

  expect(adapters.sharing.shareText).toHaveBeenCalledWith(
    'Shopping list\n\nProduce\n• Lemons\n\nDairy\n• Eggs (12)',
  );
});

test('a share sheet that fails to open is reported', async () => {
  const { adapters } = await renderApp({ url, shoppingEntries });
  adapters.sharing.shareText.mockRejectedValue(new Error('no activity handles the intent'));

  await pressButton('Share list');

  expect(screen.getByText(/We couldn't share the list/)).toBeOnTheScreen();
});

test('a list of 1,000 entries mounts only the rows near the viewport', async () => {
  const manyEntries = Array.from({ length: 1000 }, (_, index) =>
    buildShoppingEntry({ name: `Rice ${index}` }),
  );

  await renderApp({ url, shoppingEntries: manyEntries });

  expect(screen.getAllByLabelText(/^Rice \d+$/).length).toBeLessThan(60);
});

describe('Clear bought', () => {
  test('deletes only the ticked entries', async () => {
    const { server } = await renderApp({ url, shoppingEntries });

    await pressButton('Clear bought');

    expect(server.store.shoppingEntries).toEqual([eggs, lemons]);
  });

  test('is undone by ticked copies with new ids', async () => {
    const { server } = await renderApp({ url, shoppingEntries: [onions] });
    await pressButton('Clear bought');

    await pressButton('Undo');

    expect(server.store.shoppingEntries).toMatchObject([
      {
        id: expect.not.stringContaining(onions.id),
        name: 'Onions',
        quantity: '1 kg',
        bought: true,
      },
    ]);
  });
});
