import { randomUUID } from 'node:crypto';
import type { Locator, Page } from '@playwright/test';
import type { ShoppingEntryCreate } from '../../apps/mobile/src/services/api/types';
import type { ApiUser } from './api-user';

export async function addEntries(
  user: ApiUser,
  entries: Omit<ShoppingEntryCreate, 'id'>[],
): Promise<void> {
  for (const entry of entries) {
    await user.request('POST', '/shopping-entries', { id: randomUUID(), ...entry });
  }
}

export function getEntry(page: Page, name: string): Locator {
  return page.getByRole('checkbox', { name });
}
