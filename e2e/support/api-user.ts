import { randomUUID } from 'node:crypto';
import type {
  Category,
  Household,
  Item,
  ItemCreate,
  ItemStatus,
  ItemUpdate,
  ShoppingEntry,
  ShoppingEntryCreate,
  TokenResponse,
} from '../../apps/mobile/src/services/api/types';
import { addDaysToIsoDate, toIsoDate } from '../../apps/mobile/src/shared/dates';
import { API_URL } from './urls';

export const PASSWORD = 'correct-horse-battery';

interface ItemOptions extends Partial<ItemCreate> {
  name: string;
  categoryName?: string;
  daysLeft?: number;
}

export async function requestApi<Body>(
  method: string,
  path: string,
  data?: object,
  token?: string,
): Promise<Body> {
  const response = await fetch(API_URL + path, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    body: data && JSON.stringify(data),
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${method} ${path} returned status=${response.status}: ${text}`);
  }
  return JSON.parse(text || 'null') as Body;
}

/** An account that a test drives through the API, to arrange data or to act as another member. */
export class ApiUser {
  private constructor(
    readonly email: string,
    readonly token: string,
  ) {}

  static async signUp(displayName = 'Alex'): Promise<ApiUser> {
    const email = `${randomUUID().slice(0, 8)}@example.com`;
    const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
    const data = { email, password: PASSWORD, display_name: displayName, timezone: timeZone };
    const { token } = await requestApi<TokenResponse>('POST', '/auth/signup', data);
    return new ApiUser(email, token);
  }

  /** Every test shares the demo household, so no test may change it. */
  static async signInToDemo(email = 'alex@example.com'): Promise<ApiUser> {
    const data = { email, password: 'crisper-demo' };
    const { token } = await requestApi<TokenResponse>('POST', '/auth/login', data);
    return new ApiUser(email, token);
  }

  request<Body>(method: string, path: string, data?: object): Promise<Body> {
    return requestApi(method, path, data, this.token);
  }

  async inviteMember(displayName = 'Sam'): Promise<ApiUser> {
    const { invite_code } = await this.request<Household>('GET', '/household');
    const member = await ApiUser.signUp(displayName);
    await member.request('POST', '/household/join', { invite_code });
    return member;
  }

  async addItem({ categoryName = 'Dairy', daysLeft, ...fields }: ItemOptions): Promise<Item> {
    const categories = await this.request<Category[]>('GET', '/categories');
    return this.request('POST', '/items', {
      id: randomUUID(),
      category_id: categories.find(({ name }) => name === categoryName)?.id,
      location: 'fridge',
      expiry_date:
        daysLeft === undefined ? null : addDaysToIsoDate(toIsoDate(new Date()), daysLeft),
      ...fields,
    });
  }

  listItems(): Promise<Item[]> {
    return this.request('GET', '/items');
  }

  async closeItem(item: Item, status: ItemStatus): Promise<void> {
    const update: ItemUpdate = { status, updated_at: new Date().toISOString() };
    await this.request('PATCH', `/items/${item.id}`, update);
  }

  async addEntries(entries: Omit<ShoppingEntryCreate, 'id'>[]): Promise<void> {
    for (const entry of entries) {
      await this.request('POST', '/shopping-entries', { id: randomUUID(), ...entry });
    }
  }

  listEntries(): Promise<ShoppingEntry[]> {
    return this.request('GET', '/shopping-entries');
  }
}
