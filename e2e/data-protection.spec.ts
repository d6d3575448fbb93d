import { expect } from '@playwright/test';
import { exportBackup, pickBackup } from './support/backup-files';
import { reloadPreview } from './support/reload-preview';
import { test } from './support/test';

test('an imported backup survives a reload, and its restore point undoes it', async ({ page }) => {
  await page.goto('/settings?workspace=sample');
  const text = String(await exportBackup(page)).replaceAll('Ambre Noir', 'Ambre Blanc');

  await pickBackup(page, Buffer.from(text));
  await page.getByRole('button', { name: 'Replace everything' }).click();
  await expect(page.getByText('Ambre Blanc')).toBeVisible();
  await reloadPreview(page);
  await expect(page.getByText('Ambre Blanc')).toBeVisible();

  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /Restore points/ }).click();
  await page.getByRole('button', { name: /Before importing a backup/ }).click();
  await page.getByRole('button', { name: 'Restore', exact: true }).click();
  await expect(page.getByText('Your work has been restored')).toBeVisible();
  await expect(page.getByText('Ambre Noir')).toBeVisible();
  await reloadPreview(page);
  await expect(page.getByText('Ambre Noir')).toBeVisible();
});

test('a damaged database is recovered from a restore point', async ({ page }) => {
  await page.goto('/?workspace=sample&history&fault=damaged');

  await page.getByRole('button', { name: /Yesterday/ }).click();
  await page.getByRole('button', { name: 'Restore', exact: true }).click();

  await expect(page.getByText('Ambre Noir')).toBeVisible();
});

test.describe(() => {
  test.use({ expectedErrorPattern: /fault=crash/ });

  test('Retry leaves a screen that crashed for the formulas', async ({ page }) => {
    await page.goto('/formulas/formula-1/bench?workspace=typical&fault=crash');

    await page.getByRole('button', { name: 'Retry' }).click();

    await expect(page.getByRole('heading', { name: 'Formulas' })).toBeVisible();
  });
});
