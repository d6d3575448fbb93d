import type { Page } from '@playwright/test';
import { pressButton } from '../support/press-button';
import type { Scene } from '../support/scene';

const SEARCH_LABEL = 'Name, CAS or smell';

const fillField = (page: Page, name: string, text: string) =>
  page.getByRole('textbox', { name, exact: true }).fill(text);
const scrollTo = (page: Page, text: string) =>
  page
    .getByText(text, { exact: true })
    .first()
    .evaluate((element) => element.scrollIntoView());

function createPickerScene(name: string, prepare: (page: Page) => Promise<unknown>): Scene {
  return {
    name: `materials-picker-${name}`,
    url: '/formulas/fig-3?workspace=sample',
    async prepare(page) {
      await pressButton(page, 'Add material');
      await prepare(page);
    },
  };
}

const listScenes: Scene[] = [
  { name: 'materials-list', url: '/materials?workspace=sample' },
  {
    name: 'materials-list-no-results',
    url: '/materials',
    prepare: (page) => fillField(page, SEARCH_LABEL, 'Calone'),
  },
  {
    name: 'materials-list-nothing-in-stock',
    url: '/materials',
    prepare: (page) => page.getByRole('checkbox', { name: 'In stock' }).click(),
  },
  { name: 'materials-list-long-names', url: '/materials?workspace=stress' },
];

const pickerScenes: Scene[] = [
  createPickerScene('selection', async (page) => {
    await page.getByRole('checkbox', { name: /^Benzoin/ }).click();
    await page
      .getByRole('checkbox', { name: /^Suggested/ })
      .first()
      .click();
  }),
  createPickerScene('accords', (page) => page.getByRole('radio', { name: 'Accords' }).click()),
  createPickerScene('solvents', (page) => page.getByRole('radio', { name: 'Solvents' }).click()),
  createPickerScene('no-results', (page) => fillField(page, SEARCH_LABEL, 'Calone')),
];

const detailScenes: Scene[] = [
  { name: 'materials-detail', url: '/materials/bergamot-fcf?workspace=sample' },
  {
    name: 'materials-detail-safety',
    url: '/materials/oakmoss-absolute',
    prepare: (page) => scrollTo(page, 'Safety'),
  },
  { name: 'materials-detail-estimated', url: '/materials/house-fig-base?workspace=sample' },
  { name: 'materials-detail-long-name', url: '/materials/long-material?workspace=stress' },
  { name: 'materials-detail-not-found', url: '/materials/unknown' },
  {
    name: 'materials-detail-delete-blocked',
    url: '/materials/stemone?workspace=sample',
    prepare: (page) => pressButton(page, 'Delete material'),
  },
  {
    name: 'materials-detail-delete-confirmation',
    url: '/materials/new?query=Calone',
    async prepare(page) {
      await pressButton(page, 'Save material');
      await pressButton(page, 'Delete material');
    },
  },
  {
    name: 'materials-detail-delete-undo',
    url: '/materials',
    async prepare(page) {
      await pressButton(page, 'New material');
      await fillField(page, 'Name', 'Calone');
      for (const name of ['Save material', 'Delete material', /^Delete$/])
        await pressButton(page, name);
    },
  },
  { name: 'materials-usage-none', url: '/materials/hedione/formulas' },
  {
    name: 'materials-usage-none-estimated',
    url: '/materials/estimated?formulaId=cologne&workspace=sample',
  },
  { name: 'materials-inventory', url: '/materials/ambroxan/inventory?workspace=sample' },
  {
    name: 'materials-inventory-errors',
    url: '/materials/vetiver/inventory',
    async prepare(page) {
      await fillField(page, 'Paid', '24');
      await pressButton(page, 'Save');
    },
  },
  { name: 'materials-usage', url: '/materials/hedione/formulas?workspace=sample' },
  { name: 'materials-usage-add', url: '/materials/vetiver/add-to-formula?workspace=sample' },
  { name: 'materials-usage-add-empty', url: '/materials/vetiver/add-to-formula' },
  {
    name: 'materials-usage-estimated',
    url: '/materials/estimated?formulaId=fig-3&workspace=sample',
  },
];

const formScenes: Scene[] = [
  { name: 'materials-form-cas-suggestion', url: '/materials/new?query=Lilial' },
  {
    name: 'materials-form-prohibited',
    url: '/materials/new?query=Lilial',
    async prepare(page) {
      await pressButton(page, 'Use it');
      await scrollTo(page, 'Safety');
    },
  },
  {
    name: 'materials-form-errors',
    url: '/materials/new?query=Citral',
    async prepare(page) {
      await fillField(page, 'Specific gravity', '9');
      await fillField(page, 'CAS number', '5392-40-6');
      await pressButton(page, 'Save material');
      await scrollTo(page, 'Volatility');
    },
  },
  {
    name: 'materials-form-constituents',
    url: '/materials/new?query=Neroli',
    async prepare(page) {
      await pressButton(page, 'Fill from a reference oil');
      await fillField(page, 'Oil name', 'neroli');
      await pressButton(page, /^Neroli Oil/);
      await scrollTo(page, 'Constituents');
    },
  },
  {
    name: 'materials-form-description',
    url: '/materials/new?sourceId=bergamot-fcf',
    prepare: (page) => scrollTo(page, 'Pairs with'),
  },
  {
    name: 'materials-form-discard',
    url: '/materials',
    async prepare(page) {
      await pressButton(page, 'New material');
      await fillField(page, 'Name', 'Calone');
      await pressButton(page, 'Back');
    },
  },
  {
    name: 'materials-form-replace-confirmation',
    url: '/materials/new?sourceId=lemon',
    prepare: (page) => pressButton(page, 'Fill from a reference oil'),
  },
  { name: 'materials-form-built-in', url: '/materials/vetiver/edit' },
  {
    name: 'materials-form-substances',
    url: '/materials/new',
    prepare: (page) => pressButton(page, 'Add a constituent'),
  },
  {
    name: 'materials-form-reference-oils',
    url: '/materials/new',
    prepare: (page) => pressButton(page, 'Fill from a reference oil'),
  },
];

export const scenes = [...listScenes, ...pickerScenes, ...detailScenes, ...formScenes];
