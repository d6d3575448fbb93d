import { expect } from '@playwright/test';
import { exportBackup, pickBackup } from './support/backup-files';
import { FORTY_ROW_FORMULA } from './support/forty-row-formula';
import { reviewText } from './support/import-samples';
import { pressButton } from './support/press-button';
import { SLOW_CLICK } from './support/slow-click';
import { test } from './support/test';

const ROW_COUNT = 40;

test('a pasted formula is balanced, weighed, compared, exported and restored', async ({ page }) => {
  await test.step('paste', async () => {
    await page.goto('/');
    await pressButton(page, 'Import a formula');
    await reviewText(page, FORTY_ROW_FORMULA);
    await pressButton(page, /^Add formula/);
    await expect(page.getByText('40 rows', { exact: true })).toBeVisible();
  });

  await test.step('dilute', async () => {
    await pressButton(page, /^Lemon/);
    await page.getByRole('checkbox', { name: '50%' }).click();
    await pressButton(page, 'Close');
    await expect(page.getByLabel(/^Parts of Lemon/)).toHaveValue('40.00');
  });

  await test.step('balance and check safety', async () => {
    await pressButton(page, 'Balance');
    await pressButton(page, 'Apply');
    await expect(page.getByText('Every tier is on target')).toBeVisible();
    await pressButton(page, 'Safety');
    await expect(page.getByRole('heading', { name: 'Check incomplete' })).toBeVisible();
    await pressButton(page, 'Back');
  });

  await test.step('weigh', async () => {
    await pressButton(page, 'Batch');
    await pressButton(page, 'Start weighing');
    for (let index = 0; index < ROW_COUNT; index += 1)
      await page.getByRole('button', { name: 'Next material' }).click(SLOW_CLICK);
    await page.getByRole('button', { name: 'Done' }).click(SLOW_CLICK);
    await page.getByRole('button', { name: 'Finish weighing' }).click(SLOW_CLICK);
    await pressButton(page, 'Start maceration');
    await page.getByRole('dialog').getByRole('button', { name: 'Start maceration' }).click();
    await pressButton(page, 'Back');
    await pressButton(page, 'Back');
  });

  await test.step('evaluate', async () => {
    await pressButton(page, 'Evaluations');
    await expect(page.getByText('Day 1 of 21')).toBeVisible();
    await page.getByTestId('slider-Warmth').click();
    await page.getByLabel('Blotter at 0 min').fill('Too much bergamot.');
    await pressButton(page, 'Back');
  });

  await test.step('clone and compare', async () => {
    await pressButton(page, 'Clone trial');
    await page.getByLabel(/^Parts of Bergamot/).fill('70');
    await pressButton(page, 'Compare');
    await expect(page.getByText('The real change is in Bergamot Oil FCF.')).toBeVisible();
    await pressButton(page, 'Back');
  });

  await test.step('export', async () => {
    await pressButton(page, 'Export PDF');
    const downloadPromise = page.waitForEvent('download');
    await page.getByRole('dialog').getByRole('button', { name: 'Export PDF' }).click();
    expect((await downloadPromise).suggestedFilename()).toBe('Chypre study - Trial 2.pdf');
    await pressButton(page, 'Back');
  });

  await test.step('back up, delete a trial and restore it', async () => {
    await page.getByRole('tab', { name: 'Settings' }).click();
    const backup = await exportBackup(page);
    await page.getByRole('tab', { name: 'Formulas' }).click();
    await pressButton(page, /^Chypre study/);
    await pressButton(page, 'Formula menu');
    await pressButton(page, 'Delete this trial');
    await pressButton(page, /^Delete$/);
    await expect(page.getByText('1 other trial')).toHaveCount(0);

    await page.getByRole('tab', { name: 'Settings' }).click();
    await pickBackup(page, backup);
    await pressButton(page, 'Replace everything');
    await expect(page.getByText('1 other trial')).toBeVisible();
  });
});
