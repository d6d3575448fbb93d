import { buildFormula } from '@test/builders';
import { createTestWorkspace } from '@test/create-test-workspace';
import { selectMaterialUsages } from '../repositories/usage-repository';
import { importRecords } from './import-records';

test.each([
  ['row', { formulas: [buildFormula('iris', [{ materialId: 'deleted' }])] }],
  ['stock', { inventory: [{ materialId: 'deleted', stockGrams: 1 }] }],
])("refuses a missing material's %s, which no backup could hold", async (_, records) => {
  const workspace = await createTestWorkspace();

  await expect(
    importRecords(workspace, { materials: [], inventory: [], formulas: [], ...records }),
  ).rejects.toThrow('A material of this import has been deleted');
});

test("lists an imported formula among its material's usages", async () => {
  const workspace = await createTestWorkspace();
  const formulas = [buildFormula('iris', [{ materialId: 'hedione' }])];

  await importRecords(workspace, { materials: [], inventory: [], formulas });

  const { database } = workspace.store.getState();
  expect(selectMaterialUsages(database, 'hedione')).toMatchObject([{ id: 'iris' }]);
});
