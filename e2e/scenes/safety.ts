import type { Page } from '@playwright/test';
import type { Scene } from '../support/scene';

const LILIAL_CAS_NUMBER = '80-54-6';
const BIRCH_TAR_CAS_NUMBER = '8001-88-5';

const createSafetyUrl = (formulaId: string, workspace = 'sample') =>
  `/formulas/${formulaId}/safety?workspace=${workspace}`;
const createBalanceUrl = (formulaId: string, workspace = 'sample') =>
  `/sheets/balance?formulaId=${formulaId}&workspace=${workspace}`;

const showLabel = (page: Page) => page.getByRole('radio', { name: 'Allergen label' }).click();

async function scrollToNotes(page: Page) {
  await page.getByText('In the finished perfume').hover();
  await page.mouse.wheel(0, 10_000);
}

async function switchOff(page: Page, ...names: string[]) {
  for (const name of names) await page.getByRole('switch', { name }).click();
}

/** Gives the unchecked base of Fig & Cedar a CAS number, through its form. */
async function identifyHouseBase(page: Page, casNumber: string) {
  await page.getByRole('button', { name: /House fig base/ }).click();
  await page.getByLabel('CAS number').fill(casNumber);
  await page.getByRole('switch', { name: /Single aroma chemical/ }).click();
  await page.getByRole('button', { name: 'Save material' }).click();
}

export const scenes: Scene[] = [
  { name: 'safety-over', url: createSafetyUrl('ambre') },
  { name: 'safety-within', url: createSafetyUrl('cologne') },
  { name: 'safety-incomplete', url: createSafetyUrl('fig-3') },
  { name: 'safety-concentrate', url: createSafetyUrl('rose-accord') },
  {
    name: 'safety-prohibited',
    url: createSafetyUrl('fig-3'),
    prepare: (page) => identifyHouseBase(page, LILIAL_CAS_NUMBER),
  },
  {
    name: 'safety-grade-note',
    url: createSafetyUrl('fig-3'),
    prepare: (page) => identifyHouseBase(page, BIRCH_TAR_CAS_NUMBER),
  },
  { name: 'safety-notes', url: createSafetyUrl('cologne'), prepare: scrollToNotes },
  { name: 'safety-label', url: createSafetyUrl('fig-3'), prepare: showLabel },
  { name: 'safety-long', url: createSafetyUrl('long-1', 'stress') },
  { name: 'safety-no-materials', url: createSafetyUrl('blank') },
  {
    name: 'balance-preview',
    url: '/formulas/fig-3?workspace=sample',
    prepare: (page) => page.getByRole('button', { name: 'Balance' }).click(),
  },
  {
    name: 'balance-safety-only',
    url: createSafetyUrl('ambre'),
    prepare: (page) => page.getByRole('button', { name: 'Bring within limits' }).click(),
  },
  {
    name: 'balance-falls-to-zero',
    url: createSafetyUrl('fig-3'),
    async prepare(page) {
      await identifyHouseBase(page, LILIAL_CAS_NUMBER);
      await page.getByRole('button', { name: 'Bring within limits' }).click();
    },
  },
  { name: 'balance-no-solution', url: createBalanceUrl('rose-accord') },
  {
    name: 'balance-already-fits',
    url: createBalanceUrl('cologne'),
    prepare: (page) => switchOff(page, 'Tier targets', 'Ceilings'),
  },
  { name: 'balance-long', url: createBalanceUrl('long-1', 'stress') },
  {
    name: 'balance-more-changes',
    url: createBalanceUrl('long-1', 'stress'),
    prepare: (page) => page.getByText(/smaller changes$/).scrollIntoViewIfNeeded(),
  },
];
