import type { Page } from '@playwright/test';
import { chooseFile, FORUM_POST, reviewText } from '../support/import-samples';
import { pressButton } from '../support/press-button';
import type { Scene } from '../support/scene';

const MANY_PROBLEMS = `A very long name for a first attempt at a summer cologne
Bergamot 30 drops
Neroli 1,250 g
Galaxolide 50% in BB 12 g
Calone - a touch
Let it rest for 4 weeks
Perfumer's alcohol 8000 g`;

const MATERIAL_LIST = `Name,CAS,Family,Tier,Price,Stock,Supplier,Bought
Calone,28940-11-6,Marine,Heart,0.42,25,Atelier Supply,May
Hedione,24851-98-7,Floral,Heart,0.08,500,Atelier Supply,May
β-Damascone,23726-91-2,Floral,Heart,1.9,half,,June
Vetiveryl acetate,,Woody,Base,,,,
DPG,,,,,,,`;

const MANY_FORMULAS = [
  'Formula,Version,Material,Dilution,Grams',
  ...Array.from({ length: 700 }, (_, index) =>
    ['Iso E Super,100,4.5', 'Calone,10,0.25', 'Ethanol,100,3'].map(
      (row) => `Cedar study ${Math.floor(index / 2) + 1},v${(index % 2) + 1},${row}`,
    ),
  ).flat(),
].join('\n');

function createScene(
  name: string,
  start: (page: Page) => Promise<void>,
  ...buttonNames: (string | RegExp)[]
): Scene {
  async function prepare(page: Page) {
    await start(page);
    for (const buttonName of buttonNames) await pressButton(page, buttonName);
  }
  return { name: `import-${name}`, url: '/import', prepare };
}

const reviewPost = (page: Page) => reviewText(page, FORUM_POST);
const reviewProblems = (page: Page) => reviewText(page, MANY_PROBLEMS);
const reviewMaterials = (page: Page) => chooseFile(page, 'Organ.csv', MATERIAL_LIST);

export const scenes: Scene[] = [
  { name: 'import-start', url: '/import' },
  createScene('reading-file', async (page) => {
    await page.evaluate(() => {
      File.prototype.arrayBuffer = () => new Promise(() => undefined);
    });
    await chooseFile(page, 'Organ.csv', MATERIAL_LIST);
  }),
  createScene('workbook', (page) => chooseFile(page, 'Formulas.xlsx', 'PK\x03\x04')),
  createScene('refused', (page) => reviewText(page, 'Has anyone tried the new iris base?')),
  createScene('review', reviewPost),
  createScene('unread-line', reviewPost, /has no amount/),
  createScene('match', reviewPost, /^Cinnamon leaf/),
  createScene('problems', reviewProblems, 'List them all'),
  createScene('ambiguous-number', reviewProblems, /two ways/),
  createScene('assumed-grade', reviewProblems, /FCF grade/),
  createScene('materials', reviewMaterials),
  createScene('columns', reviewMaterials, /^Columns/),
  createScene('formulas', (page) => chooseFile(page, 'All.csv', MANY_FORMULAS), /^Cedar study 1/),
  { name: 'import-export-materials', url: '/sheets/export-materials?workspace=sample' },
];
