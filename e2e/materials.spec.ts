import { expect } from '@playwright/test';
import { pressButton } from './support/press-button';
import { test } from './support/test';

test('materials: a material made in the picker joins the formula and cannot be deleted', async ({
  page,
}) => {
  await page.goto('/formulas/blank?workspace=sample');
  await pressButton(page, 'Add material');
  await page.getByRole('textbox', { name: 'Name, CAS or smell' }).fill('Citral');
  await pressButton(page, 'New material');
  await pressButton(page, 'Use it');
  await page.getByRole('radio', { name: 'Top' }).click();
  await pressButton(page, 'Save material');
  await pressButton(page, 'Add 1 material');
  await expect(page.getByRole('textbox', { name: 'Parts of Citral' })).toBeVisible();

  await pressButton(page, 'Back');
  await page.getByRole('tab', { name: 'Materials' }).click();
  await page.getByRole('textbox', { name: 'Name, CAS or smell' }).fill('5392-40-5');
  await pressButton(page, /^Citral/);
  await pressButton(page, 'Delete material');
  await expect(page.getByText('It is used in “Winter idea”')).toBeVisible();
});

test('materials: the list of formulas reads further pages as it scrolls', async ({ page }) => {
  await page.goto('/materials/vetiver/add-to-formula?workspace=typical');
  await page.getByRole('button', { name: /Trial/ }).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(page.getByRole('button', { name: / 196 .*Trial 4/ })).toBeVisible({
      timeout: 500,
    });
  }).toPass();
});
