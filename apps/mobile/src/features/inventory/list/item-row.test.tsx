import { Profiler as MockProfiler, type ComponentProps } from 'react';
import { buildItem } from '../../../../testing/factories';
import { renderApp, settleApp } from '../../../../testing/render-app';
import type * as ItemCardModule from './item-card';

const mockRenderedNames: string[] = [];

jest.mock('./item-card', () => {
  const { ItemCard } = jest.requireActual<typeof ItemCardModule>('./item-card');
  return {
    ItemCard: (props: ComponentProps<typeof ItemCard>) => (
      <MockProfiler id={props.item.name} onRender={(name) => mockRenderedNames.push(name)}>
        <ItemCard {...props} />
      </MockProfiler>
    ),
  };
});

test('a live event re-renders one card of 2,000', async () => {
  const items = Array.from({ length: 2000 }, (_, index) =>
    buildItem({ id: String(index), name: `Item ${index}`, daysLeft: index }),
  );
  const { server } = await renderApp({ items });
  await settleApp();
  mockRenderedNames.length = 0;

  server.store.updateItem('3', { quantity: 2 });
  await settleApp();

  expect(mockRenderedNames).toEqual(['Item 3']);
});
