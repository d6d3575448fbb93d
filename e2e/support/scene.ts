import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import type { Page } from '@playwright/test';

/** One state of one screen. Each is captured by `npm run screenshots` and checked by axe. */
export interface Scene {
  name: string;
  url: string;
  /** Drives the screen from `url` into the state. */
  prepare?(page: Page): Promise<unknown>;
  /** Console errors that this state logs on purpose. */
  expectedErrorPattern?: RegExp;
}

const SCENE_DIRECTORY = join(__dirname, '../scenes');
export const ANIMATION_TIMEOUT_MS = 400;

/** Returns the `scenes` export of every file in `e2e/scenes`. */
export function loadScenes(): Scene[] {
  const requireScenes = createRequire(__filename);
  return readdirSync(SCENE_DIRECTORY).flatMap(
    (fileName) => requireScenes(join(SCENE_DIRECTORY, fileName)).scenes,
  );
}

export async function openScene(page: Page, { url, prepare }: Scene) {
  await page.goto(url);
  await page.locator('#root [role]:visible').first().waitFor();
  await prepare?.(page);
  await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
}
