import type { Page } from '@playwright/test';
import { exportBackup, pickBackup } from '../support/backup-files';
import type { Scene } from '../support/scene';

const SETTINGS_URL = '/settings?workspace=sample';

async function reviewOwnBackup(page: Page) {
  await pickBackup(page, await exportBackup(page));
  await page.getByRole('button', { name: 'Replace everything' }).waitFor();
}

async function confirmOwnBackup(page: Page) {
  await reviewOwnBackup(page);
  await page.getByRole('button', { name: 'Replace everything' }).click();
}

export const scenes: Scene[] = [
  { name: 'backup-settings', url: `${SETTINGS_URL}&history` },
  { name: 'backup-reminder', url: '/?workspace=sample&history' },
  { name: 'backup-no-file', url: '/backup-import' },
  {
    name: 'backup-checking',
    url: SETTINGS_URL,
    async prepare(page) {
      await page.evaluate(() => {
        File.prototype.arrayBuffer = () => new Promise(() => undefined);
      });
      await pickBackup(page, Buffer.from('{}'));
      await page.getByRole('progressbar').waitFor();
    },
  },
  { name: 'backup-review', url: SETTINGS_URL, prepare: reviewOwnBackup },
  {
    name: 'backup-refused',
    url: SETTINGS_URL,
    async prepare(page) {
      const text = String(await exportBackup(page)).replace(/"parts":/, '"parts":-');
      await pickBackup(page, Buffer.from(text));
      await page.getByText("Can't import this file").waitFor();
    },
  },
  { name: 'backup-progress', url: `${SETTINGS_URL}&fault=stalled-copy`, prepare: confirmOwnBackup },
  {
    name: 'backup-restore-point-failed',
    url: `${SETTINGS_URL}&fault=disk-full`,
    prepare: confirmOwnBackup,
  },
  {
    name: 'backup-write-failed',
    url: `${SETTINGS_URL}&fault=disk-full`,
    async prepare(page) {
      await confirmOwnBackup(page);
      await page.getByRole('button', { name: 'Go on without one' }).click();
      await page.getByText('Nothing was changed').waitFor();
    },
  },
];
