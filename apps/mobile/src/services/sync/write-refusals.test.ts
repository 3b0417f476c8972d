import { act, screen } from '@testing-library/react-native';
import { recordToastMessages } from '../../../testing/app-events';
import { buildItem, HOUSEHOLD_ID, USER_ID } from '../../../testing/factories';
import { buildErrorResponse } from '../../../testing/fake-transport';
import { addItemManually, getCardNames } from '../../../testing/item-cards';
import { renderApp, settleApp } from '../../../testing/render-app';
import type { Write } from './write';
import { enqueueWrites, useWriteQueueStore } from './write-queue';

const scope = { userId: USER_ID, householdId: HOUSEHOLD_ID };

function buildDeleteWrite(id: string, dependsOnPrevious?: true): Write {
  return {
    listName: 'items',
    subject: id,
    request: { method: 'DELETE', url: `/items/${id}` },
    dependsOnPrevious,
  };
}

describe('a refused write', () => {
  beforeEach(async () => {
    const items = [buildItem({ name: 'Eggs' }), buildItem({ name: 'Milk' })];
    const { server } = await renderApp({ items });
    server.setRoute('POST /items/batch', () => buildErrorResponse(409, 'item_limit_reached'));
    await addItemManually('Bread');
  });

  test('shows a toast that names the item', () => {
    expect(screen.getByText(/^Couldn't save Bread\. A household can track/)).toBeOnTheScreen();
  });

  test('leaves the list', () => {
    expect(getCardNames()).toEqual(['Eggs', 'Milk']);
  });
});

describe('a write with dependsOnPrevious', () => {
  test.each([
    ['is sent when every write is accepted', 'none', ['a', 'a1', 'a2', 'b', 'b1']],
    ['is dropped when the write that it depends on is refused', 'a', ['a', 'b', 'b1']],
    ['is sent when only another dependent write is refused', 'a1', ['a', 'a1', 'a2', 'b', 'b1']],
  ])('%s', async (_description, refusedId, expectedIds) => {
    const { server } = await renderApp();
    server.setRoute(`DELETE /items/${refusedId}`, () =>
      buildErrorResponse(422, 'validation_failed'),
    );
    const writes = [
      buildDeleteWrite('a'),
      buildDeleteWrite('a1', true),
      buildDeleteWrite('a2', true),
      buildDeleteWrite('b'),
      buildDeleteWrite('b1', true),
    ];

    act(() => enqueueWrites(scope, writes));
    await settleApp();

    const sentIds = server.getRequests('DELETE').map(({ route }) => route.split('/').at(-1));
    expect(sentIds).toEqual(expectedIds);
  });
});

describe('a refused DELETE', () => {
  async function sendRefusedDelete(status: number, code: string) {
    const { server } = await renderApp();
    server.setRoute('DELETE /items/:id', () => buildErrorResponse(status, code));
    act(() => enqueueWrites(scope, [buildDeleteWrite('milk')]));
    await settleApp();
  }

  test.each([
    [404, 'item_not_found', 0],
    [422, 'validation_failed', 1],
  ])('with %i %s shows %i toasts', async (status, code, expectedCount) => {
    const messages = await recordToastMessages(() => sendRefusedDelete(status, code));

    expect(messages).toHaveLength(expectedCount);
  });

  test('with 404 is removed from the queue', async () => {
    await sendRefusedDelete(404, 'item_not_found');

    expect(useWriteQueueStore.getState().writes).toEqual([]);
  });
});
