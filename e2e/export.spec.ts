import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import { readPdf } from '@test/read-pdf';
import { test } from './support/test';

test('the PDF of an over-limit batch warns without being asked to', async ({ page }) => {
  await page.goto('/formulas/ambre/batch?workspace=sample');
  await page.getByRole('button', { name: 'Export PDF' }).click();
  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('dialog').getByRole('button', { name: 'Export PDF' }).click();
  const download = await downloadPromise;

  expect(download.suggestedFilename()).toBe('Ambre Noir - Trial 1.pdf');
  expect(readPdf(readFileSync(await download.path())).pages).toEqual([
    expect.arrayContaining(['Ambre Noir', 'Safety: 1 substance over its limit']),
  ]);
});
