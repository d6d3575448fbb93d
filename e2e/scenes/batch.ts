import type { Page } from '@playwright/test';
import type { Scene } from '../support/scene';

const getBatchUrl = (formulaId: string, workspace = 'sample') =>
  `/formulas/${formulaId}/batch?workspace=${workspace}`;

async function weighSmallBatch(page: Page) {
  await page.getByRole('radio', { name: 'Weigh a batch' }).click();
  await page.getByLabel('Finished mass').fill('2');
  await page.getByLabel('Finished mass').blur();
  await page.getByText('Finished batch').scrollIntoViewIfNeeded();
}

export const scenes: Scene[] = [
  { name: 'batch-bottle', url: getBatchUrl('fig-2') },
  { name: 'batch-over-limit', url: getBatchUrl('ambre') },
  {
    name: 'batch-totals',
    url: getBatchUrl('fig-3'),
    prepare: (page) => page.getByRole('button', { name: /50 mL EDP/ }).scrollIntoViewIfNeeded(),
  },
  {
    name: 'batch-unpriced',
    url: getBatchUrl('fig-3'),
    prepare: (page) => page.getByRole('button', { name: /no price/ }).click(),
  },
  { name: 'batch-too-small', url: getBatchUrl('cologne'), prepare: weighSmallBatch },
  {
    name: 'batch-invalid-mass',
    url: getBatchUrl('fig-2'),
    prepare: async (page) => {
      await page.getByRole('radio', { name: 'Weigh a batch' }).click();
      await page.getByLabel('Finished mass').fill('0.1');
    },
  },
  { name: 'batch-pure', url: getBatchUrl('rose-accord') },
  { name: 'batch-weighing-in-progress', url: getBatchUrl('iris') },
  { name: 'batch-long', url: getBatchUrl('long-30', 'stress') },
  { name: 'batch-no-materials', url: getBatchUrl('blank') },
  { name: 'batch-emptied', url: getBatchUrl('empty-first', 'stress') },
];
