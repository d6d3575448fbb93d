import type { Page } from '@playwright/test';

/** The preview copies its database to IndexedDB after a delay, which a bare reload can interrupt. */
export async function reloadPreview(page: Page) {
  await page.evaluate(async () => {
    dispatchEvent(new Event('beforeunload'));
    const openRequest = indexedDB.open('mouillette-preview');
    await new Promise((resolve) => (openRequest.onsuccess = resolve));
    // A read waits for every earlier write to its store.
    const countRequest = openRequest.result.transaction('files').objectStore('files').count();
    await new Promise((resolve) => (countRequest.onsuccess = resolve));
  });
  await page.reload();
}
