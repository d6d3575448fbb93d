import type { Page } from '@playwright/test';
import { pressButton } from '../support/press-button';
import type { Scene } from '../support/scene';

const FIG_URL = '/formulas/fig-3?workspace=sample';
const AMBRE_URL = '/formulas/ambre?workspace=sample';
const LONG_URL = '/formulas/long-17?workspace=stress';

async function pressButtons(page: Page, ...names: RegExp[]) {
  for (const name of names) await pressButton(page, name);
}

async function scrollToEnd(page: Page) {
  await page.getByLabel('Notes').scrollIntoViewIfNeeded();
}

export const scenes: Scene[] = [
  { name: 'editor-formula', url: FIG_URL },
  { name: 'editor-empty', url: '/formulas/blank?workspace=sample' },
  { name: 'editor-accord', url: '/formulas/rose-accord?workspace=sample' },
  { name: 'editor-weighing', url: '/formulas/iris?workspace=sample' },
  { name: 'editor-long', url: LONG_URL },
  { name: 'editor-not-found', url: '/formulas/unknown' },
  {
    name: 'editor-open-accord',
    url: AMBRE_URL,
    async prepare(page) {
      await scrollToEnd(page);
      await pressButtons(page, /^Show what Rose accord brings/);
      await scrollToEnd(page);
    },
  },
  {
    name: 'editor-invalid-parts',
    url: FIG_URL,
    prepare: (page) => page.getByLabel('Parts of Pink Pepper Oil').fill('1,000'),
  },
  {
    name: 'editor-refusal',
    url: FIG_URL,
    async prepare(page) {
      await page.getByLabel('Parts of Bergamot Oil FCF').fill('120');
      await pressButtons(page, /^Normalize/);
    },
  },
  { name: 'editor-basis', url: FIG_URL, prepare: (page) => pressButtons(page, /^Parts by/) },
  { name: 'editor-menu', url: FIG_URL, prepare: (page) => pressButtons(page, /^Formula menu/) },
  { name: 'editor-row', url: FIG_URL, prepare: (page) => pressButtons(page, /^Pink Pepper/) },
  { name: 'editor-row-long', url: LONG_URL, prepare: (page) => pressButtons(page, /^4-\(4-Hyd/) },
  {
    name: 'editor-row-share',
    url: FIG_URL,
    prepare: (page) => pressButtons(page, /^Pink Pepper/, /^Set share/),
  },
  { name: 'editor-row-accord', url: '/sheets/row?formulaId=ambre&itemId=ambre-8&workspace=sample' },
  {
    name: 'editor-row-solvent',
    url: '/sheets/row?formulaId=ambre&itemId=ambre-9&workspace=sample',
  },
  { name: 'editor-row-not-found', url: '/sheets/row?formulaId=unknown&itemId=unknown' },
];
