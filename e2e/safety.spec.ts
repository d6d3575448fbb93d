import { expect } from '@playwright/test';
import { test } from './support/test';

test('brings a formula within limits as its next trial', async ({ page }) => {
  await page.goto('/formulas/ambre?workspace=sample');
  await page.getByRole('button', { name: 'Safety, over a limit' }).click();
  await expect(page.getByRole('heading', { name: '1 substance over its limit' })).toBeVisible();

  await page.getByRole('button', { name: 'Bring within limits' }).click();
  await page.getByRole('button', { name: 'Save as trial 2' }).click();
  await expect(page.getByRole('checkbox', { name: 'Trial 2' })).toBeChecked();

  await page.getByRole('button', { name: 'Safety', exact: true }).click();
  await expect(page.getByRole('heading', { name: 'Within limits' })).toBeVisible();
});
