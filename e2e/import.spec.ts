import { expect } from '@playwright/test';
import { FORUM_POST, reviewText } from './support/import-samples';
import { pressButton } from './support/press-button';
import { test } from './support/test';

test('pastes a formula, resolves a problem and opens it on the Bench', async ({ page }) => {
  await page.goto('/');
  await pressButton(page, /import|paste/i);
  await reviewText(page, FORUM_POST);

  await pressButton(page, /“Rose oxide - traces” has no amount/);
  await page.getByLabel('Amount').fill('0,5');
  await pressButton(page, 'Save');
  await pressButton(page, 'Add formula and 4 materials');

  await expect(page.getByLabel('Parts of Rose oxide')).toHaveValue('0.50');
  await pressButton(page, 'Bench');
  await expect(page).toHaveURL(/\/bench$/);
  await expect(
    page
      .getByText(/4 materials/)
      .filter({ visible: true })
      .first(),
  ).toBeVisible();
});
