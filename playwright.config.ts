import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { findChromium } from './e2e/support/find-chromium';

const PORT = 8123;
/** A running preview, such as `npm run dev`, to use instead of a fresh production export. */
const previewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: availableParallelism(),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  projects: [
    { name: 'flows', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.ts' },
  ],
  use: {
    baseURL: previewUrl ?? `http://localhost:${PORT}`,
    viewport: { width: Number(process.env.VIEWPORT_WIDTH ?? 390), height: 844 },
    locale: 'en-GB',
    actionTimeout: 30_000,
    // Hinting would space letters unevenly, as no phone does.
    launchOptions: { executablePath: findChromium(), args: ['--font-render-hinting=none'] },
  },
  webServer: previewUrl
    ? undefined
    : {
        command: `npm run preview:export && sirv dev/dist --single --quiet --port ${PORT}`,
        port: PORT,
        timeout: 600_000,
        env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      },
});
