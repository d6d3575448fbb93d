import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';

/** From Settings: exports the workspace and returns the file's content. */
export async function exportBackup(page: Page) {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: /Export full backup/ }).click();
  return readFile(await (await download).path());
}

/** From Settings: hands `content` to the backup import. */
export async function pickBackup(page: Page, content: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /Import backup/ }).click();
  const name = 'Mouillette backup 2027-01-04.json';
  await (await chooser).setFiles({ name, mimeType: 'application/json', buffer: content });
}
