import { buildFormula } from '@test/builders';
import { createTestWorkspace } from '@test/create-test-workspace';
import { upsertFormula } from './formula-repository';
import { selectAccordUsages, selectMaterialUsageCounts } from './usage-repository';

async function createDatabase() {
  const { store } = await createTestWorkspace({
    formulas: [
      buildFormula('accord', [{ materialId: 'hedione' }]),
      buildFormula('iris', [{ materialId: 'hedione' }, { accordFormulaId: 'accord' }]),
    ],
  });
  return store.getState().database;
}

test("removing a material's row removes that formula's usage only", async () => {
  const database = await createDatabase();

  upsertFormula(database, buildFormula('iris', [{ solvent: 'DPG' }]));

  expect(selectMaterialUsageCounts(database, 'hedione').trialCount).toBe(1);
});

test("removing an accord's row removes its usage", async () => {
  const database = await createDatabase();

  upsertFormula(database, buildFormula('iris', [{ materialId: 'hedione' }]));

  expect(selectAccordUsages(database, 'accord')).toEqual([]);
});

test('deleting a formula removes its material usages', async () => {
  const database = await createDatabase();

  database.run("DELETE FROM formulas WHERE id = 'iris'");

  expect(selectMaterialUsageCounts(database, 'hedione').trialCount).toBe(1);
});

test("counts a family's trials as one formula", async () => {
  const rows = [{ materialId: 'hedione' }];
  const { store } = await createTestWorkspace({
    formulas: [
      buildFormula('iris', rows),
      buildFormula('iris-2', rows, { rootId: 'iris', parentId: 'iris', trialNumber: 2 }),
    ],
  });

  expect(selectMaterialUsageCounts(store.getState().database, 'hedione')).toEqual({
    familyCount: 1,
    trialCount: 2,
  });
});
