import type {
  Category,
  Household,
  Item,
  ItemMerge,
  ItemSplit,
  Profile,
  ServerEvent,
  ShoppingEntry,
} from '../src/services/api/types';
import {
  buildCategories,
  buildHousehold,
  buildItem,
  buildProfile,
  buildShoppingEntry,
} from './factories';
import { FakeStore } from './fake-store';
import {
  buildErrorResponse,
  FakeSocket,
  type FakeOutcome,
  type FakeRequest,
} from './fake-transport';

/** `id` is the path segment that matched ":id" in the route pattern. */
type RouteHandler<Body> = (
  request: FakeRequest<Body> & { id: string },
) => FakeOutcome | Promise<FakeOutcome>;

export interface ServerData {
  profile?: Profile;
  household?: Household;
  categories?: Category[];
  items?: Item[];
  shoppingEntries?: ShoppingEntry[];
}

/** An in-memory API with the routes that every screen needs. A test adds others with `setRoute`. */
export class FakeServer {
  profile: Profile;
  household: Household;
  categories: Category[];
  readonly store: FakeStore;
  /** "offline" and "hanging" fail each request unseen. "losingResponses" fails it after handling it. */
  network: 'online' | 'offline' | 'hanging' | 'losingResponses' = 'online';

  private readonly requests: FakeRequest[] = [];
  private readonly sockets: FakeSocket[] = [];
  private readonly routes: { pattern: RegExp; handler: RouteHandler<never> }[] = [];
  private readonly outcomesByIdempotencyKey = new Map<unknown, FakeOutcome>();

  constructor(data: ServerData = {}) {
    this.profile = data.profile ?? buildProfile();
    this.household = data.household ?? buildHousehold();
    this.categories = data.categories ?? buildCategories();
    this.store = new FakeStore(data.items ?? [], data.shoppingEntries ?? [], (event) =>
      this.emitEvent(event),
    );
    this.setDefaultRoutes();
  }

  /** Handles a route such as "PATCH /items/:id", in place of any earlier handler. */
  setRoute<Body = unknown>(route: string, handler: RouteHandler<Body>): void {
    this.routes.unshift({ pattern: new RegExp(`^${route.replace(':id', '([^/]+)')}$`), handler });
  }

  setDefaultRoutes(): void {
    const { store } = this;
    this.setRoute('GET /health', () => ({}));
    this.setRoute('GET /profile', () => ({ data: this.profile }));
    this.setRoute('PATCH /profile', ({ body }) => ({ data: Object.assign(this.profile, body) }));
    this.setRoute('GET /household', () => ({ data: this.household }));
    this.setRoute('GET /categories', () => ({ data: this.categories }));

    const isActive = (item: Item) => item.status === 'active';
    this.setRoute('GET /items', () => store.buildResponse(store.items.filter(isActive)));
    this.setRoute('GET /items/history', () => ({
      data: store.items.filter((item) => !isActive(item)),
    }));
    this.setRoute<{ items: Partial<Item>[] }>('POST /items/batch', ({ body }) =>
      store.buildResponse(body.items.map((item) => store.saveItem(buildItem(item)))),
    );
    this.setRoute<Partial<Item>>('PATCH /items/:id', ({ id, body }) => store.updateItem(id, body));
    this.setRoute('DELETE /items/:id', ({ id }) => store.deleteItem(id));
    this.setRoute<ItemSplit>('POST /items/:id/split', ({ id, body }) => store.splitItem(id, body));
    this.setRoute<ItemMerge>('POST /items/:id/merge', ({ id, body }) => store.mergeItem(id, body));

    this.setRoute('GET /shopping-entries', () => store.buildResponse(store.shoppingEntries));
    this.setRoute<Partial<ShoppingEntry>>('POST /shopping-entries', ({ body }) =>
      store.buildResponse(store.saveShoppingEntry(buildShoppingEntry(body))),
    );
    this.setRoute<Partial<ShoppingEntry>>('PATCH /shopping-entries/:id', ({ id, body }) =>
      store.updateShoppingEntry(id, body),
    );
    this.setRoute('DELETE /shopping-entries/:id', ({ id }) => store.deleteShoppingEntry(id));
  }

  /** Returns the received requests whose route starts with `routePrefix`, such as "PATCH /items". */
  getRequests(routePrefix: string): FakeRequest[] {
    return this.requests.filter(({ route }) => route.startsWith(routePrefix));
  }

  async handleRequest(request: FakeRequest): Promise<FakeOutcome> {
    if (this.network === 'offline') return 'networkError';
    if (this.network === 'hanging') return 'timeout';
    this.requests.push(request);

    const idempotencyKey = request.headers['Idempotency-Key'];
    const outcome =
      this.outcomesByIdempotencyKey.get(idempotencyKey) ?? (await this.runHandler(request));
    const isSuccess = typeof outcome === 'object' && outcome.status === undefined;
    if (idempotencyKey && isSuccess) this.outcomesByIdempotencyKey.set(idempotencyKey, outcome);
    return this.network === 'losingResponses' ? 'networkError' : outcome;
  }

  openSocket(): FakeSocket {
    const socket = new FakeSocket();
    this.sockets.push(socket);
    setTimeout(() => (this.network === 'online' ? socket.acceptConnection() : socket.close()));
    return socket;
  }

  closeSockets(): void {
    for (const socket of this.sockets.splice(0)) socket.close();
  }

  emitEvent(event: ServerEvent): void {
    if (this.network !== 'online') return;
    for (const socket of this.sockets) socket.deliverMessage(event);
  }

  private runHandler(request: FakeRequest): FakeOutcome | Promise<FakeOutcome> {
    for (const { pattern, handler } of this.routes) {
      const match = pattern.exec(request.route);
      if (match) return handler({ ...request, body: request.body as never, id: match[1] ?? '' });
    }
    return buildErrorResponse(404, 'not_found');
  }
}
