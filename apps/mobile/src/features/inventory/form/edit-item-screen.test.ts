import { buildItem } from '../../../../testing/factories';
import {
  fillField,
  pressButton,
  pressControl,
  renderApp,
  settleApp,
} from '../../../../testing/render-app';

const milk = buildItem({ name: 'Milk', daysLeft: 2, price: 1.65 });

async function renderEditedName(item = milk) {
  const app = await renderApp({ url: `/items/${item.id}/edit`, items: [item] });
  await fillField('Name', 'Oat milk');
  return app;
}

test('Save sends only the changed fields', async () => {
  const { server } = await renderEditedName();

  await pressButton('Save');

  expect(server.getRequests('PATCH /items').map(({ body }) => body)).toEqual([
    { name: 'Oat milk', updated_at: expect.any(String) },
  ]);
});

test("Save keeps another member's edit that arrived while the form was open", async () => {
  const { server } = await renderEditedName();
  server.store.updateItem(milk.id, { quantity: 3 });
  await settleApp();

  await pressButton('Save');

  expect(server.store.items).toMatchObject([{ name: 'Oat milk', quantity: 3 }]);
});

test('an edit on a clock that is an hour slow is dated after the edit that it follows', async () => {
  const { server } = await renderEditedName({ ...milk, updated_at: '2027-01-08T13:00:00.000500Z' });

  await pressButton('Save');

  expect(server.store.items).toMatchObject([{ updated_at: '2027-01-08T13:00:00.001Z' }]);
});

test.each([
  ['Delete item', 0],
  ['Cancel', 1],
])('answering "%s" to Delete leaves %i items', async (answer, expectedCount) => {
  const { server } = await renderEditedName();
  await pressButton('Delete');

  await pressButton(answer);

  expect(server.store.items).toHaveLength(expectedCount);
});

test('deleting returns to Inventory without a second question', async () => {
  const { getPathname } = await renderEditedName();
  await pressButton('Delete');

  await pressButton('Delete item');

  expect(getPathname()).toBe('/');
});

test('taking an item out of the freezer offers a thawed date', async () => {
  const { server } = await renderEditedName(buildItem({ location: 'freezer', daysLeft: 60 }));
  await pressControl('radio', 'Fridge');
  await pressButton('Use that date');

  await pressButton('Save');

  expect(server.store.items).toMatchObject([{ expiry_date: '2027-01-10' }]);
});
