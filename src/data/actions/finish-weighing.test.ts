import { buildBatchRecord } from '@dev/workspaces/build-batch-record';
import { buildFormula, buildInventoryEntry } from '@test/builders';
import { createTestWorkspace } from '@test/create-test-workspace';
import { selectWeighingInProgress } from '../repositories/batch-record-repository';
import { selectInventory } from '../repositories/inventory-repository';
import type { Workspace } from '../workspace/workspace';
import { finishWeighing } from './finish-weighing';
import { removeBatchRecord } from './remove-batch-record';
import { saveInventoryEntry } from './save-inventory-entry';

const BY_MASS = { partsBasis: 'weight', batchMode: 'mass', strengthPercent: 100 } as const;
const accord = buildFormula('accord', [{ materialId: 'hedione' }, { solvent: 'DPG' }], BY_MASS);
// 3 g of neat Hedione: 0.5 g in its own row and 2.5 g in the accord.
const formula = buildFormula(
  'fig',
  [{ materialId: 'hedione', dilutionPercent: 10 }, { accordFormulaId: 'accord' }],
  BY_MASS,
);

function createWeighing(stockGrams: number | null, pouredLineCount?: number) {
  return createTestWorkspace({
    formulas: [accord, formula],
    inventory: [buildInventoryEntry('hedione', { stockGrams })],
    batchRecords: [buildBatchRecord(formula, { formulas: [accord], pouredLineCount })],
  });
}

const readStock = ({ store }: Workspace) =>
  selectInventory(store.getState().database)[0]?.stockGrams;

test('deducts the neat amounts, through dilutions and accords', async () => {
  const workspace = await createWeighing(10);
  finishWeighing(workspace, 'fig');
  expect(readStock(workspace)).toBe(7);
});

test('deducts only once', async () => {
  const workspace = await createWeighing(10);
  finishWeighing(workspace, 'fig');
  expect(() => finishWeighing(workspace, 'fig')).toThrow('no longer in progress');
  expect(readStock(workspace)).toBe(7);
});

test('leaves an unknown stock unknown', async () => {
  const workspace = await createWeighing(null);
  finishWeighing(workspace, 'fig');
  expect(readStock(workspace)).toBeNull();
});

test('refuses while a row is still to be weighed', async () => {
  const workspace = await createWeighing(10, 1);
  expect(() => finishWeighing(workspace, 'fig')).toThrow('still to be weighed');
});

test('stays in progress when the stock cannot be written', async () => {
  const workspace = await createWeighing(10);
  const { database } = workspace.store.getState();
  database.execute(
    "CREATE TRIGGER fail BEFORE INSERT ON inventory BEGIN SELECT RAISE(ABORT, 'injected'); END",
  );
  expect(() => finishWeighing(workspace, 'fig')).toThrow('injected');
  expect(selectWeighingInProgress(database, 'fig')).toBeDefined();
});

test('puts back only what was deducted from a stock that ran out', async () => {
  const workspace = await createWeighing(1.25);
  const batchId = finishWeighing(workspace, 'fig');
  expect(readStock(workspace)).toBe(0);
  removeBatchRecord(workspace, batchId, { restoresStock: true });
  expect(readStock(workspace)).toBe(1.25);
});

test('adds the deduction to a stock that has changed since', async () => {
  const workspace = await createWeighing(10);
  const batchId = finishWeighing(workspace, 'fig');
  saveInventoryEntry(workspace, buildInventoryEntry('hedione', { stockGrams: 100 }));
  removeBatchRecord(workspace, batchId, { restoresStock: true });
  expect(readStock(workspace)).toBe(103);
});
