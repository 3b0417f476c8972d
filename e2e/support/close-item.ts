import type { Item, ItemStatus, ItemUpdate } from '../../apps/mobile/src/services/api/types';
import type { ApiUser } from './api-user';

export async function closeItem(user: ApiUser, item: Item, status: ItemStatus): Promise<void> {
  const update: ItemUpdate = { status, updated_at: new Date().toISOString() };
  await user.request('PATCH', `/items/${item.id}`, update);
}
