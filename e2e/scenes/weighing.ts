import type { Page } from '@playwright/test';
import type { Scene } from '../support/scene';
import { SLOW_CLICK } from '../support/slow-click';

const IN_PROGRESS_URL = '/formulas/iris/weighing?workspace=sample';
const OVER_LIMIT_URL = '/formulas/ambre/weighing?workspace=sample';
const RECORD_URL = '/batches/fig-3-batch?workspace=sample';

const pressButton = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true }).click(SLOW_CLICK);

async function confirmAmount(page: Page, text: string) {
  await page.getByLabel('Poured', { exact: true }).fill(text);
  await pressButton(page, 'Confirm amount');
}

async function weighRemainingLines(page: Page) {
  for (let index = 0; index < 5; index += 1) await pressButton(page, 'Next material');
  await pressButton(page, 'Done');
}

export const scenes: Scene[] = [
  { name: 'weighing-start-over-limit', url: OVER_LIMIT_URL },
  { name: 'weighing-step', url: IN_PROGRESS_URL },
  {
    name: 'weighing-over-pour',
    url: IN_PROGRESS_URL,
    prepare: (page) => confirmAmount(page, '1.3'),
  },
  {
    name: 'weighing-over-limit-as-poured',
    url: OVER_LIMIT_URL,
    prepare: (page) => confirmAmount(page, '0.7'),
  },
  {
    name: 'weighing-top-up',
    url: IN_PROGRESS_URL,
    prepare: async (page) => {
      await confirmAmount(page, '1.3');
      await pressButton(page, 'Scale up');
    },
  },
  {
    name: 'weighing-under-pour',
    url: IN_PROGRESS_URL,
    prepare: (page) => confirmAmount(page, '1'),
  },
  {
    name: 'weighing-invalid-amount',
    url: IN_PROGRESS_URL,
    prepare: (page) => confirmAmount(page, '1,300'),
  },
  { name: 'weighing-skipped', url: IN_PROGRESS_URL, prepare: (page) => pressButton(page, 'Skip') },
  { name: 'weighing-complete', url: IN_PROGRESS_URL, prepare: weighRemainingLines },
  {
    name: 'weighing-discard',
    url: IN_PROGRESS_URL,
    prepare: (page) => pressButton(page, 'Discard weighing'),
  },
  { name: 'weighing-long', url: '/formulas/long-30/weighing?workspace=stress' },
  { name: 'weighing-record', url: RECORD_URL },
  {
    name: 'weighing-record-delete',
    url: RECORD_URL,
    prepare: (page) => pressButton(page, 'Delete record'),
  },
];
