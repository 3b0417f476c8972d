import { fireEvent, screen } from '@testing-library/react-native';
import { confirmPickerValue } from '../../../../testing/fake-adapters';
import {
  fillField,
  pressButton,
  pressControl,
  renderApp,
  settleApp,
} from '../../../../testing/render-app';

async function renderFormWithName(name: string) {
  const app = await renderApp();
  await pressButton(/Manual/);
  await fillField('Name', name);
  return app;
}

async function pickDate(date: Date) {
  await pressButton(/^Expires/);
  await confirmPickerValue(date);
  await settleApp();
}

test('a suggested name is enough to save a complete item', async () => {
  const { server } = await renderFormWithName('straw');
  await pressControl('checkbox', 'Strawberries');

  await pressButton('Save');

  expect(server.store.items).toMatchObject([
    { name: 'Strawberries', category_id: 'produce', location: 'fridge', expiry_date: '2027-01-11' },
  ]);
});

test('Save returns to Inventory', async () => {
  const { getPathname } = await renderFormWithName('Milk');

  await pressButton('Save');

  expect(getPathname()).toBe('/');
});

test('a double tap on Save stores one item', async () => {
  const { server } = await renderFormWithName('Milk');
  const saveButton = screen.getByRole('button', { name: 'Save' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await settleApp();

  expect(server.store.items).toHaveLength(1);
});

test('"Save, add more" opens an empty form', async () => {
  await renderFormWithName('Milk');

  await pressButton('Save, add more');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
});

test('a picked date is kept when the item goes in the freezer', async () => {
  const { server } = await renderFormWithName('Milk');
  await pickDate(new Date(2027, 0, 12));
  await pressControl('radio', 'Freezer');

  await pressButton('Save');

  expect(server.store.items).toMatchObject([{ location: 'freezer', expiry_date: '2027-01-12' }]);
});

test('"No date" is kept when the name changes', async () => {
  const { server } = await renderFormWithName('Honey');
  await pressControl('checkbox', 'No date');
  await fillField('Name', 'Milk');

  await pressButton('Save');

  expect(server.store.items).toMatchObject([{ expiry_date: null }]);
});

test('a past date shows a warning', async () => {
  await renderFormWithName('Milk');

  await pickDate(new Date(2027, 0, 7));

  expect(screen.getByText(/That date has passed/)).toBeOnTheScreen();
});

test('an invalid quantity shows its error beside the field', async () => {
  await renderFormWithName('Milk');
  await fillField('Quantity', '1,5,2');

  await pressButton('Save');

  expect(screen.getByText('Enter a number, like 2 or 1.5')).toBeOnTheScreen();
});

test.each([
  ['Keep editing', '/add/manual'],
  ['Discard', '/'],
])('answering "%s" when closing an edited form leads to %s', async (answer, expectedPathname) => {
  const { getPathname } = await renderFormWithName('Milk');
  await pressButton('Close');

  await pressButton(answer);

  expect(getPathname()).toBe(expectedPathname);
});

test('a suggestion takes over the amount that was typed with the name', async () => {
  const { server } = await renderFormWithName('500g straw');
  await pressControl('checkbox', 'Strawberries, 500 g');

  await pressButton('Save');

  expect(server.store.items).toMatchObject([{ name: 'Strawberries', quantity: 500, unit: 'g' }]);
});
