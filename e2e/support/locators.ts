import type { Locator, Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getItemCard(page: Page, name: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${name}, `) });
}

export function getField(page: Page, label: string): Locator {
  return page.getByLabel(label, { exact: true });
}

export function getEntry(page: Page, name: string): Locator {
  return page.getByRole('checkbox', { name });
}

export function getTab(page: Page, name: string): Locator {
  return page.getByRole('tab', { name });
}
