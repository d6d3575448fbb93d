import { buildFormula } from '@test/builders';
import { createTestWorkspace } from '@test/create-test-workspace';
import { upsertFormula } from './formula-repository';
import { selectAccordUsages, selectMaterialUsageCount } from './usage-repository';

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

  expect(selectMaterialUsageCount(database, 'hedione')).toBe(1);
});

test("removing an accord's row removes its usage", async () => {
  const database = await createDatabase();

  upsertFormula(database, buildFormula('iris', [{ materialId: 'hedione' }]));

  expect(selectAccordUsages(database, 'accord')).toEqual([]);
});

test('deleting a formula removes its material usages', async () => {
  const database = await createDatabase();

  database.run("DELETE FROM formulas WHERE id = 'iris'");

  expect(selectMaterialUsageCount(database, 'hedione')).toBe(1);
});
