import { screen } from '@testing-library/react-native';
import { buildItem } from '../../../../testing/factories';
import {
  fillField,
  pressButton,
  pressControl,
  pressInSheet,
  renderApp,
  settleApp,
} from '../../../../testing/render-app';

const milk = buildItem({ name: 'Milk', quantity: 1, unit: 'l', daysLeft: 2, added_by: 'sam' });

function renderMilk() {
  return renderApp({ url: `/items/${milk.id}`, items: [milk] });
}

async function consumeAmount(amountLeft: string, amount: string) {
  await pressButton('Use some');
  await fillField(`How much? You have ${amountLeft}`, amount);
  await pressInSheet('button', 'Used');
}

test('the screen names who added the item', async () => {
  await renderMilk();

  expect(screen.getByText('Added by Sam')).toBeOnTheScreen();
});

test('using some shows what is left while offline', async () => {
  const { server } = await renderMilk();
  server.network = 'offline';

  await consumeAmount('1 L', '0.7');

  expect(screen.getByText('0.3 L')).toBeOnTheScreen();
});

test('using 0.7 L then 0.3 L of 1 L leaves nothing', async () => {
  const { server } = await renderMilk();
  await consumeAmount('1 L', '0.7');

  await consumeAmount('0.3 L', '0.3');

  expect(server.store.items).toMatchObject([{ status: 'used' }, { status: 'used' }]);
});

test('using more than is left shows an error', async () => {
  await renderMilk();

  await consumeAmount('1 L', '2');

  expect(screen.getByText('Enter 1 or less')).toBeOnTheScreen();
});

test('Undo adds a used portion back', async () => {
  const { server } = await renderMilk();
  await consumeAmount('1 L', '0.5');

  await pressButton('Undo');

  expect(server.store.items).toMatchObject([{ quantity: 1, status: 'active' }]);
});

test('freezing half leaves the other half as it was', async () => {
  const { server } = await renderMilk();
  await pressButton('Freeze it');
  await pressControl('checkbox', 'Half');

  await pressButton('Move to the freezer');

  expect(server.store.items).toMatchObject([
    { quantity: 0.5, location: 'fridge', expiry_date: milk.expiry_date },
    { quantity: 0.5, location: 'freezer' },
  ]);
});

test('Undo restores every field that freezing changed', async () => {
  const { server } = await renderMilk();
  await pressButton('Freeze it');
  await pressButton('Move to the freezer');

  await pressButton('Undo');

  expect(server.store.items).toMatchObject([{ location: 'fridge', expiry_date: milk.expiry_date }]);
});

test('the screen says so when another member deletes the item', async () => {
  const { server } = await renderMilk();

  server.store.deleteItem(milk.id);
  await settleApp();

  expect(screen.getByText('This item has gone')).toBeOnTheScreen();
});
