import type { Page } from '@playwright/test';
import { requestApi } from './api-user';

/** "http://127.0.0.1:8100/auth/email-link?token=abc" in the text of an email. */
const LINK_URL_PATTERN = /https?:\/\/\S+/;

/** Follows the newest email to `recipient` through the server's page and into the preview. */
export async function openEmailLink(page: Page, recipient: string): Promise<void> {
  const query = new URLSearchParams({ recipient }).toString();
  const [newestMail] = await requestApi<{ text: string }[]>('GET', `/dev/mail?${query}`);
  const linkUrl = LINK_URL_PATTERN.exec(newestMail?.text ?? '')?.[0];
  if (!linkUrl) throw new Error(`no email with a link was sent to recipient=${recipient}`);

  await page.goto(linkUrl);
  const appUrl = await page.getByRole('link', { name: 'Open Crisper' }).getAttribute('href');
  // A browser cannot open the app's scheme, and the preview serves the same routes.
  await page.goto(String(appUrl).replace('crisper://', '/'));
}
