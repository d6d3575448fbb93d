import type { Page } from '@playwright/test';
import { pressButton } from './press-button';

export const FORUM_POST = `Green cologne

Top notes:
bergamot fcf 300
Aldehyde C-12 MNA 10% 15
1,8-Cineole 5
Heart:
HEDIONE® (Firmenich) 400
Cinnamon leaf 20
Rose oxide - traces
Base:
Ambroxan 10% in ethanol 60
DPG 200`;

export async function reviewText(page: Page, text: string) {
  await page.getByLabel('Text to import').fill(text);
  await pressButton(page, 'Review');
}

export async function chooseFile(page: Page, name: string, content: string) {
  const chooserPromise = page.waitForEvent('filechooser');
  await pressButton(page, /^Choose a file/);
  await (
    await chooserPromise
  ).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(content) });
}
