import type { Page } from '@playwright/test';
import { getButton, getField } from './locators';

export async function signIn(page: Page, email: string, password: string): Promise<void> {
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Sign in').click();
}
