import { buildBatchRecord } from '@dev/workspaces/build-batch-record';
import { buildFormula, buildMaterial } from '@test/builders';
import { createTestWorkspace } from '@test/create-test-workspace';
import { calculateBatch } from '@/shared/formulation/batch';
import type { Formula } from '@/shared/formulation/records/formula';
import { loadComposition } from '../workspace/load-composition';
import type { Workspace } from '../workspace/workspace';
import { deleteFormula } from './delete-formula';
import { deleteMaterial } from './delete-material';
import { editFormula } from './edit-formula';
import { saveAsPoured } from './save-as-poured';
import { saveMaterial } from './save-material';
import { updateFormulaFields } from './update-formula-fields';

const material = buildMaterial('Stemone');
const accord = buildFormula(
  'Accord',
  [{ materialId: 'linalool', dilutionPercent: 50, diluent: 'DPG' }, { materialId: 'hedione' }],
  { partsBasis: 'weight' },
);

/** A finished batch with 2 g of Stemone at 10%, 4 g of the accord and 30 g of carrier. */
function createFinishedBatch(fields: Partial<Formula> = {}) {
  const rows = [{ materialId: 'Stemone', dilutionPercent: 10 }, { accordFormulaId: 'Accord' }];
  const formula = buildFormula('fig', rows, fields);
  const records = { materials: [material], formulas: [accord, formula] };
  const record = buildBatchRecord(formula, {
    ...records,
    finishedAt: '2027-01-06T09:00:00.000Z',
    steps: [2, 4, 30].flatMap((pouredGrams, lineIndex) => [
      { type: 'pour', lineIndex, pouredGrams },
      { type: 'keep', lineIndex },
    ]),
  });
  return createTestWorkspace({ ...records, batchRecords: [record] });
}

/** Returns what the saved trial's own batch weighs. */
function saveAndWeigh(workspace: Workspace) {
  const trial = saveAsPoured(workspace, 'fig-batch');
  const batch = calculateBatch(loadComposition(workspace.store.getState(), trial.id)!);
  const rows = batch.lines.map(({ row, grams }) => `${row.name} ${grams.toFixed(3)}`);
  return [...rows, `Carrier ${batch.carrierGrams.toFixed(3)}`];
}

function removeRows(workspace: Workspace, formulaId: string) {
  editFormula(workspace, formulaId, ({ formula }) => ({ ...formula, items: [] }));
}

const AS_POURED = ['Stemone 2.000', 'Accord 4.000', 'Carrier 30.000'];
const EXPANDED = [
  'Stemone 2.000',
  'Linalool 1.000',
  'Hedione 2.000',
  'DPG 1.000',
  'Carrier 30.000',
];

test.each(['volume', 'weight'] as const)(
  'reproduces the poured grams by %s',
  async (partsBasis) => {
    expect(saveAndWeigh(await createFinishedBatch({ partsBasis }))).toEqual(AS_POURED);
  },
);

test("saves the family's next trial, with the poured dilutions", async () => {
  expect(saveAsPoured(await createFinishedBatch(), 'fig-batch')).toMatchObject({
    parentId: 'fig',
    trialNumber: 2,
    items: [{ dilutionPercent: 10 }, { dilutionPercent: 100 }],
  });
});

test('ignores later edits of the formula', async () => {
  const workspace = await createFinishedBatch();
  removeRows(workspace, 'fig');
  expect(saveAndWeigh(workspace)).toEqual(AS_POURED);
});

test('allows for a specific gravity that has changed', async () => {
  const workspace = await createFinishedBatch();
  saveMaterial(workspace, { ...material, specificGravity: 1.3 });
  expect(saveAndWeigh(workspace)).toEqual(AS_POURED);
});

test('keeps the row of an accord that was only renamed', async () => {
  const workspace = await createFinishedBatch();
  updateFormulaFields(workspace, 'Accord', { name: 'Rose' });
  expect(saveAndWeigh(workspace)).toContain('Rose 4.000');
});

test('replaces an edited accord by what it held, solvents included', async () => {
  const workspace = await createFinishedBatch();
  removeRows(workspace, 'Accord');
  expect(saveAndWeigh(workspace)).toEqual(EXPANDED);
});

test('replaces a deleted accord by what it held', async () => {
  const workspace = await createFinishedBatch();
  removeRows(workspace, 'fig');
  deleteFormula(workspace, 'Accord');
  expect(saveAndWeigh(workspace)).toEqual(EXPANDED);
});

test('brings a deleted material back as estimated', async () => {
  const workspace = await createFinishedBatch();
  removeRows(workspace, 'fig');
  deleteMaterial(workspace, 'Stemone');
  expect(saveAndWeigh(workspace)).toEqual(AS_POURED);
  expect(workspace.store.getState().materialsById.get('Stemone')?.isEstimated).toBe(true);
});
