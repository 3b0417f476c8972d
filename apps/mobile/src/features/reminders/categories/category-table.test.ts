import { fireEvent, screen } from '@testing-library/react-native';
import { navigateTo } from '../../../../testing/app-events';
import { buildHousehold, buildItem, HOUSEHOLD_ID } from '../../../../testing/factories';
import { FakeServer } from '../../../../testing/fake-server';
import { buildErrorResponse } from '../../../../testing/fake-transport';
import { getCardNames } from '../../../../testing/item-cards';
import {
  advanceTime,
  fillField,
  pressButton,
  renderApp,
  settleApp,
} from '../../../../testing/render-app';
import type { CategoryCreate, CategoryUpdate } from '../../../services/api/types';

const RESPONSE_DELAY_MS = 1000;

/** Returns a server that holds Milk, 3 days from expiry, and answers category changes slowly. */
function createServer() {
  const server = new FakeServer({ items: [buildItem({ daysLeft: 3 })] });
  server.setRoute<CategoryUpdate>('PATCH /categories/:id', async ({ id, body }) => {
    await new Promise((resolve) => setTimeout(resolve, RESPONSE_DELAY_MS));
    server.categories = server.categories.map((row) => (row.id === id ? { ...row, ...body } : row));
    server.emitEvent({ type: 'household.changed' });
    return { data: server.categories.find((row) => row.id === id) };
  });
  server.setRoute<CategoryCreate>('POST /categories', ({ body }) => ({
    data: { ...body, id: 'snacks', household_id: HOUSEHOLD_ID, seed_key: null, sort_order: 10 },
  }));
  server.setRoute('DELETE /categories/:id', () => ({ status: 204 }));
  return server;
}

async function renderReminders() {
  const app = await renderApp({ url: '/expiring', server: createServer() });
  await navigateTo('/reminders');
  return app;
}

async function pressButtonRepeatedly(name: string, pressCount: number) {
  for (let index = 0; index < pressCount; index += 1) await pressButton(name);
}

function getPatchBodies(server: FakeServer) {
  return server.getRequests('PATCH /categories').map(({ body }) => body);
}

// A save that is still running would carry its value into the next test.
afterEach(() => advanceTime(2 * RESPONSE_DELAY_MS));

describe('reminder days', () => {
  test('the owner has a stepper for each of the 10 categories', async () => {
    await renderReminders();

    expect(screen.getAllByLabelText(/^More days for/)).toHaveLength(10);
  });

  test('a change reaches Expiring Soon before the server answers', async () => {
    await renderReminders();

    await pressButton('Fewer days for Dairy');
    await pressButton('Back');

    expect(getCardNames()).toEqual([]);
  });

  test('taps during a save are combined into one request', async () => {
    const { server } = await renderReminders();

    await pressButtonRepeatedly('More days for Dairy', 4);
    await advanceTime(2 * RESPONSE_DELAY_MS);

    expect(getPatchBodies(server)).toEqual([{ reminder_days: 4 }, { reminder_days: 7 }]);
  });

  test('the response to an earlier tap does not undo a later one', async () => {
    await renderReminders();

    await pressButtonRepeatedly('More days for Dairy', 3);
    await advanceTime(RESPONSE_DELAY_MS);

    expect(screen.getByLabelText(/^Edit Dairy\. 6 days before/)).toBeOnTheScreen();
  });

  test.each([
    [0, 'Fewer days for Dairy'],
    [30, 'More days for Dairy'],
  ])('at %i days, "%s" is disabled', async (reminderDays, name) => {
    const server = createServer();
    server.categories = server.categories.map((row) => ({ ...row, reminder_days: reminderDays }));

    await renderApp({ url: '/reminders', server });

    expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  test('a change made offline is reported as not saved', async () => {
    const { server } = await renderReminders();
    server.network = 'offline';

    await pressButton('More days for Dairy');

    expect(screen.getByText(/^Dairy not saved\. We couldn't reach Crisper/)).toBeOnTheScreen();
  });

  test('a refused change restores the stored value', async () => {
    const { server } = await renderReminders();
    server.setRoute('PATCH /categories/:id', () => buildErrorResponse(403, 'owner_required'));

    await pressButton('More days for Dairy');

    expect(screen.getByLabelText(/^Edit Dairy\. 3 days before/)).toBeOnTheScreen();
  });
});

describe('a member who is not the owner', () => {
  const household = buildHousehold({ owner_id: 'sam' });

  test('has no category controls', async () => {
    await renderApp({ url: '/reminders', household });

    expect(screen.queryAllByRole('button', { name: /Dairy|category/ })).toEqual([]);
  });

  test('is told who can change the categories', async () => {
    await renderApp({ url: '/reminders', household });

    expect(screen.getByText('Only Sam can change these.')).toBeOnTheScreen();
  });

  test('is redirected from the category form', async () => {
    const { getPathname } = await renderApp({ url: '/categories/dairy', household });

    expect(getPathname()).toBe('/reminders');
  });
});

describe('category form', () => {
  test('a new category appears in the table', async () => {
    await renderReminders();
    await pressButton('Add a category');
    await fillField('Name', ' Snacks ');

    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'More days for Snacks' })).toBeOnTheScreen();
  });

  test('a double tap on Save sends one request', async () => {
    const { server } = await renderApp({ url: '/categories/new', server: createServer() });
    await fillField('Name', 'Snacks');
    const saveButton = screen.getByRole('button', { name: 'Save' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await settleApp();

    expect(server.getRequests('POST /categories')).toHaveLength(1);
  });

  test('an edit sends only the changed fields', async () => {
    const { server } = await renderReminders();
    await pressButton(/^Edit Dairy/);
    await fillField('Name', 'Cheese');
    await fillField('Days it usually keeps', '10');

    await pressButton('Save');
    await advanceTime(RESPONSE_DELAY_MS);

    expect(getPatchBodies(server)).toEqual([{ name: 'Cheese', default_shelf_days: 10 }]);
  });

  test.each([
    ['Name', ' ', 'Give it a name'],
    ['Days of warning', '31', 'Enter a whole number from 0 to 30'],
    ['Days of warning', '', 'Enter a whole number from 0 to 30'],
    ['Days it usually keeps', '1.5', 'Enter a whole number from 1 to 3,650'],
  ])('%s "%s" is refused inline', async (label, text, expectedMessage) => {
    await renderApp({ url: '/categories/dairy' });
    await fillField(label, text);

    await pressButton('Save');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test.each([
    ['category_name_taken', "There's already a category with that name."],
    ['category_limit_reached', 'A household can have up to 50 categories.'],
  ])('the refusal %s is shown on the form', async (code, expectedMessage) => {
    const { server } = await renderApp({ url: '/categories/new' });
    server.setRoute('POST /categories', () => buildErrorResponse(409, code));
    await fillField('Name', 'Meat');

    await pressButton('Save');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('closing with unsaved input asks first', async () => {
    await renderReminders();
    await pressButton('Add a category');
    await fillField('Name', 'Snacks');

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('a deleted category leaves the table', async () => {
    await renderReminders();
    await pressButton(/^Edit Dairy/);
    await pressButton('Delete');

    await pressButton('Delete category');

    expect(screen.getAllByLabelText(/^More days for/)).toHaveLength(9);
  });

  test('Other cannot be deleted', async () => {
    await renderReminders();

    await pressButton(/^Edit Other/);

    expect(screen.queryByRole('button', { name: 'Delete' })).not.toBeOnTheScreen();
  });
});
