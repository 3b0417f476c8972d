import type { Page } from '@playwright/test';
import { API_URL } from './urls';

// In each function, `path` is a glob below the API's URL, such as "/recipes?*".

/** Leaves the requests unanswered. */
export async function stallRequests(page: Page, path: string): Promise<void> {
  await page.route(API_URL + path, () => undefined);
}

/** Fails the requests with a network error. */
export async function abortRequests(page: Page, path: string): Promise<void> {
  await page.route(API_URL + path, (route) => route.abort());
}

/** Answers the requests with an error response. */
export async function failRequests(
  page: Page,
  path: string,
  status = 500,
  code = 'internal_error',
): Promise<void> {
  const json = { error: { code, message: 'injected failure' } };
  await page.route(API_URL + path, (route) => route.fulfill({ status, json }));
}
