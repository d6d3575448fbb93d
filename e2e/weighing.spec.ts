import { expect } from '@playwright/test';
import { reloadPreview } from './support/reload-preview';
import { SLOW_CLICK } from './support/slow-click';
import { test } from './support/test';

test('weighs an accord and a dilution, over-pours, reloads halfway and finishes', async ({
  page,
}) => {
  const pressButton = (name: string) =>
    page.getByRole('button', { name, exact: true }).click(SLOW_CLICK);
  const getText = (text: string) => page.getByText(text, { exact: true }).filter({ visible: true });

  async function acceptStep(name: string, figure: string, buttonName = 'Next material') {
    await expect(page.getByRole('heading', { name })).toBeVisible();
    await expect(page.getByLabel(`${figure} grams`, { exact: true })).toBeVisible();
    await pressButton(buttonName);
  }

  // Ambre Noir totals 1,000 parts by weight, so each part of this batch is 0.002 g.
  await page.goto('/formulas/ambre/batch?workspace=sample');
  await page.getByRole('radio', { name: 'Weigh a batch' }).click();
  await page.getByLabel('Finished mass').fill('20');
  await page.getByLabel('Strength').fill('10');
  await pressButton('Start weighing');

  await acceptStep('Litsea', '0.090');
  await acceptStep('Cardamom', '0.060');
  await page.getByLabel('Poured', { exact: true }).fill('0.020');
  await pressButton('Confirm amount');
  await expect(getText('0.004 g over (25%)')).toBeVisible();
  await pressButton('Scale up');
  await acceptStep('Litsea', '+0.023');
  await acceptStep('Cardamom', '+0.015');
  await expect(getText('50% in DPG')).toBeVisible();
  await acceptStep('Labdanum', '0.300');

  await reloadPreview(page);
  await expect(getText('Scaled up to 25 g (× 1.25)')).toBeVisible();
  await acceptStep('Benzoin', '0.325');
  await acceptStep('Vanillin', '0.175');
  await acceptStep('Patchouli', '0.225');
  await acceptStep('Iso E Super', '0.768');
  await acceptStep('Rose accord', '0.375');
  await acceptStep('DPG', '0.125');
  await acceptStep('Alcohol 96%', '22.50', 'Done');
  await pressButton('Finish weighing');

  await expect(page.getByRole('heading', { name: 'Batch record' })).toBeVisible();
  await expect(getText('25.001 g')).toBeVisible();
  await pressButton('Delete record');
  await expect(page.getByText('This batch took 0.768 g of 1 material')).toBeVisible();
});
