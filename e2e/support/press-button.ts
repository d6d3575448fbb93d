import type { Page } from '@playwright/test';

/** Screens under the current one stay in the page, so only visible buttons count. */
export async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name }).filter({ visible: true }).first().click();
}
