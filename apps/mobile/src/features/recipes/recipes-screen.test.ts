import { screen } from '@testing-library/react-native';
import { buildItem, buildRecipe, buildShoppingEntry } from '../../../testing/factories';
import { FakeServer, type ServerData } from '../../../testing/fake-server';
import { buildErrorResponse, type FakeOutcome } from '../../../testing/fake-transport';
import { advanceTime, pressButton, pressControl, renderApp } from '../../../testing/render-app';

const REQUEST_TIMEOUT_MS = 8000;

const spinach = buildItem({ name: 'Spinach', daysLeft: -1 });
const eggs = buildItem({ name: 'Eggs', daysLeft: 9 });
const items = [
  spinach,
  buildItem({ name: 'Salmon fillets', daysLeft: 0 }),
  buildItem({ name: 'Strawberries', daysLeft: 1 }),
  buildItem({ name: 'Whole milk', daysLeft: 2 }),
  eggs,
];
const pancakes = buildRecipe('Pancakes', [
  '200 ml milk',
  '2 eggs',
  '150 g strawberries',
  '100 g flour',
  '1 lemon',
  'Salt',
]);
const omelette = buildRecipe('Omelette', ['3 eggs']);

function createServer(
  data: ServerData = {},
  outcome: FakeOutcome = { data: [omelette, pancakes] },
) {
  const server = new FakeServer({ items, ...data });
  server.setRoute('GET /recipes', () => outcome);
  return server;
}

function renderRecipes(server = createServer(), url = '/recipes') {
  return renderApp({ server, url });
}

function getLastQuery(server: FakeServer) {
  return server.getRequests('GET /recipes').at(-1)?.params;
}

describe('choosing foods', () => {
  test('the search asks for the three most urgent foods', async () => {
    const { server } = await renderRecipes();

    expect(getLastQuery(server)).toEqual({ q: 'salmon,strawberries,milk' });
  });

  test('a chip adds its food to the search', async () => {
    const { server } = await renderRecipes();

    await pressControl('checkbox', 'Eggs');

    expect(getLastQuery(server)).toEqual({ q: 'salmon,strawberries,milk,eggs' });
  });

  test('a seventh food is refused', async () => {
    const names = ['Bacon', 'Butter', 'Eggs', 'Ham', 'Leeks', 'Milk'];
    const server = createServer({ items: [...names, 'Rice'].map((name) => buildItem({ name })) });
    await renderRecipes(server, `/recipes?foods=${names.join(',')}`);

    await pressControl('checkbox', 'Rice');

    expect(screen.getByText('You can choose up to 6 foods at a time')).toBeOnTheScreen();
  });

  test('deselecting the last food asks for a choice', async () => {
    await renderRecipes(createServer(), `/recipes?itemId=${eggs.id}`);

    await pressControl('checkbox', 'Eggs');

    expect(screen.getByText('What shall we cook with?')).toBeOnTheScreen();
  });

  test('a link from an expired item says why other food is used', async () => {
    await renderRecipes(createServer(), `/recipes?itemId=${spinach.id}`);

    expect(screen.getByText(/Spinach is past its date/)).toBeOnTheScreen();
  });
});

describe('a recipe card', () => {
  test("announces which of the household's items it uses", async () => {
    await renderRecipes();

    expect(screen.getByRole('link', { name: /^Pancakes/ })).toHaveAccessibleName(
      'Pancakes, 20 min, 6 ingredients, you have 4, uses Strawberries, Whole milk and Eggs',
    );
  });

  test('shows the photo of a recipe that has one', async () => {
    await renderRecipes(
      createServer({}, { data: [{ ...pancakes, image: 'https://example.com/a.jpg' }] }),
    );

    expect(screen.getByTestId('recipe-photo', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test('opens its page in the in-app browser', async () => {
    const { adapters } = await renderRecipes();

    await pressControl('link', /^Pancakes/);

    expect(adapters.browser.openPage).toHaveBeenCalledWith(pancakes.source_url);
  });

  test('adds only the missing ingredients that the shopping list lacks', async () => {
    const shoppingEntries = [buildShoppingEntry({ name: 'Plain flour' })];
    const { server } = await renderRecipes(createServer({ shoppingEntries }));

    await pressButton('Add 1 missing to shopping list');

    expect(server.store.shoppingEntries.map(({ name }) => name)).toEqual(['Plain flour', 'Lemons']);
  });

  test('says when everything missing is on the shopping list', async () => {
    await renderRecipes();

    await pressButton('Add 2 missing to shopping list');

    expect(screen.getByRole('button', { name: 'On your shopping list' })).toBeOnTheScreen();
  });
});

describe('I cooked this', () => {
  test('marks only the ticked items as used', async () => {
    const { server } = await renderRecipes();
    await pressButton('I cooked this');
    await pressControl('checkbox', /9 days left/);

    await pressButton('Mark 2 as used');

    expect(server.store.listUsedItemNames()).toEqual(['Eggs', 'Strawberries']);
  });

  test('can be undone', async () => {
    const { server } = await renderRecipes();
    await pressButton('I cooked this');
    await pressButton('Mark 1 as used');

    await pressButton('Undo');

    expect(server.store.listUsedItemNames()).toEqual([]);
  });
});

describe('without recipes', () => {
  test('an empty household is asked to add food', async () => {
    await renderRecipes(createServer({ items: [] }));

    expect(screen.getByText('Nothing to cook with yet')).toBeOnTheScreen();
  });

  test('a search without results names its foods', async () => {
    await renderRecipes(createServer({}, { data: [] }));

    expect(screen.getByText(/salmon, strawberries and milk/)).toBeOnTheScreen();
  });

  test('offline, the screen asks for a connection', async () => {
    await renderRecipes(createServer({}, 'networkError'));

    expect(screen.getByText('Recipes need a connection')).toBeOnTheScreen();
  });

  test('recipes appear once the connection is back', async () => {
    const { server } = await renderRecipes(createServer({}, 'networkError'));
    server.setRoute('GET /recipes', () => ({ data: [pancakes] }));

    await advanceTime(5000);

    expect(screen.getByText('Pancakes')).toBeOnTheScreen();
  });

  test('a rate limit shows a toast beside the error', async () => {
    await renderRecipes(createServer({}, buildErrorResponse(429, 'rate_limited')));

    expect(screen.getAllByText(/Too many tries/)).toHaveLength(2);
  });

  test('a timeout shows a toast beside the error', async () => {
    await renderRecipes(createServer({}, 'timeout'));

    await advanceTime(REQUEST_TIMEOUT_MS);

    expect(screen.getAllByText(/took too long/)).toHaveLength(2);
  });

  test('a search that timed out does not repeat itself', async () => {
    const { server } = await renderRecipes(createServer({}, 'timeout'));

    await advanceTime(3 * REQUEST_TIMEOUT_MS);

    expect(server.getRequests('GET /recipes')).toHaveLength(1);
  });

  test('Retry repeats a failed search', async () => {
    const { server } = await renderRecipes(
      createServer({}, buildErrorResponse(500, 'internal_error')),
    );
    server.setRoute('GET /recipes', () => ({ data: [pancakes] }));

    await pressButton('Retry');

    expect(screen.getByText('Pancakes')).toBeOnTheScreen();
  });
});
