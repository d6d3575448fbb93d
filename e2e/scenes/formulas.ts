import type { Page } from '@playwright/test';
import type { Scene } from '../support/scene';

const SAMPLE_URL = '/?workspace=sample';

async function swipeCard(page: Page, name: string) {
  await page.getByText(name, { exact: true }).hover();
  const { y } = (await page.getByText(name, { exact: true }).boundingBox()) ?? { y: 0 };
  await page.mouse.down();
  await page.mouse.move(40, y + 12, { steps: 10 });
  await page.mouse.up();
  await page.getByRole('dialog').waitFor();
}

export const scenes: Scene[] = [
  { name: 'formulas-empty', url: '/' },
  { name: 'formulas-list', url: SAMPLE_URL },
  {
    name: 'formulas-trials',
    url: SAMPLE_URL,
    prepare: (page) => page.getByText('2 other trials').click(),
  },
  {
    name: 'formulas-long-name',
    url: '/?workspace=stress',
    prepare: (page) => page.getByText('29 other trials').click(),
  },
  {
    name: 'formulas-no-results',
    url: SAMPLE_URL,
    prepare: (page) => page.getByLabel('Search formulas').fill('oud'),
  },
  { name: 'formulas-delete', url: SAMPLE_URL, prepare: (page) => swipeCard(page, 'Cologne Verte') },
  {
    name: 'formulas-delete-blocked',
    url: SAMPLE_URL,
    prepare: (page) => swipeCard(page, 'Rose accord'),
  },
  {
    name: 'formulas-deleted',
    url: SAMPLE_URL,
    prepare: async (page) => {
      await swipeCard(page, 'Cologne Verte');
      await page.getByRole('button', { name: 'Delete', exact: true }).click();
    },
  },
  {
    name: 'formulas-new',
    url: '/',
    prepare: (page) => page.getByRole('button', { name: 'New formula' }).click(),
  },
  {
    name: 'formulas-new-discard',
    url: '/sheets/new-formula',
    prepare: async (page) => {
      await page.getByLabel('Name').fill('Salt Iris');
      await page.getByRole('button', { name: 'Close' }).click();
    },
  },
];
