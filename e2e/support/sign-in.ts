import type { Locator, Page } from '@playwright/test';
import { getButton } from './fixtures';

export function getField(page: Page, label: string): Locator {
  return page.getByLabel(label, { exact: true });
}

export async function signIn(page: Page, email: string, password: string): Promise<void> {
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Sign in').click();
}
