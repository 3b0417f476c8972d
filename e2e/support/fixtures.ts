import { test as baseTest, type Page } from '@playwright/test';
import { ApiUser } from './api-user';

export { expect } from '@playwright/test';

interface Fixtures {
  /** A new account that owns the empty household "Flat 3". */
  owner: ApiUser;
  /** A page in its own browser context: another member's phone. */
  secondPage: Page;
}

export const test = baseTest.extend<Fixtures>({
  owner: async ({}, provideFixture) => {
    const owner = await ApiUser.signUp();
    await owner.request('POST', '/household', { name: 'Flat 3', currency: 'GBP' });
    await provideFixture(owner);
  },
  secondPage: async ({ browser }, provideFixture) => {
    const context = await browser.newContext();
    await provideFixture(await context.newPage());
    await context.close();
  },
});

/** Opens `path` signed in as `user`. The token is stored once, so that signing out lasts. */
export async function openApp(page: Page, user: ApiUser, path = '/'): Promise<void> {
  await page.addInitScript((token) => {
    if (sessionStorage.getItem(token)) return;
    sessionStorage.setItem(token, 'stored');
    localStorage.setItem('crisper.token', token);
  }, user.token);
  await page.goto(path);
}
