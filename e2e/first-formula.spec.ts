import { expect } from '@playwright/test';
import { pressButton } from './support/press-button';
import { reloadPreview } from './support/reload-preview';
import { test } from './support/test';

const PARTS_BY_MATERIAL = { 'Bergamot Oil FCF': '4', 'Clove Bud Oil': '6', Hedione: '10' };

test('a first formula is built, scrubbed and scaled, and survives a restart', async ({ page }) => {
  const cloveField = page.getByLabel('Parts of Clove Bud Oil');
  const clampButton = page.getByRole('button', { name: /^Clamp Clove/ });
  // 6% of the 9 mL of concentrate in 50 mL of EDP, at a specific gravity of 1.049.
  const cloveLine = page.getByRole('group', { name: /^Clove Bud Oil, .*Grams 0\.566/ });

  await page.goto('/');
  await pressButton(page, 'New formula');
  await page.getByLabel('Name').fill('Carnation');
  await pressButton(page, 'Create formula');
  await pressButton(page, 'Add material');
  for (const name of Object.keys(PARTS_BY_MATERIAL)) {
    await page.getByRole('textbox', { name: 'Name, CAS or smell' }).fill(name);
    await page.getByRole('checkbox', { name }).click();
  }
  await pressButton(page, 'Add 3 materials');
  for (const [name, parts] of Object.entries(PARTS_BY_MATERIAL))
    await page.getByLabel(`Parts of ${name}`).fill(parts);

  await pressButton(page, 'Normalize');
  await expect(cloveField).toHaveValue('30.00');
  await clampButton.click();
  await expect(cloveField).toHaveValue('6.00');
  await expect(clampButton).toHaveCount(0);

  await pressButton(page, 'Bench');
  await page.getByRole('slider').click();
  await expect(page.getByText('Strongest at 12 h')).toBeVisible();
  await pressButton(page, 'Back');

  await pressButton(page, 'Batch');
  await expect(cloveLine).toBeVisible();

  await reloadPreview(page);
  await expect(cloveLine).toBeVisible();
  await page.goto('/');
  await pressButton(page, /^Carnation/);
  await expect(cloveField).toHaveValue('6.00');
});
