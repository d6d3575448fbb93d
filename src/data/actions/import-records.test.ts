import { buildFormula } from '@test/builders';
import { createTestWorkspace } from '@test/create-test-workspace';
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
