import { buildBackup } from '@test/backup-builders';
import { buildFormula, buildMaterial } from '@test/builders';
import { createTestWorkspace } from '@test/create-test-workspace';
import { listRestorePoints } from '../restore-points/restore-point';
import { importBackup } from './import-backup';
import { updateFormulaFields } from './update-formula-fields';
import { updateSettings } from './update-settings';

const records = { formulas: [buildFormula('iris')], materials: [buildMaterial('orris')] };

test('takes a restore point of the data that it replaces', async () => {
  const workspace = await createTestWorkspace(records);

  await importBackup(workspace, buildBackup());

  expect(listRestorePoints(workspace.services.databaseDriver)).toMatchObject([
    { reason: 'import', formulaCount: 1, materialCount: 1 },
  ]);
});

test('clears the undo history', async () => {
  const workspace = await createTestWorkspace(records);
  updateFormulaFields(workspace, 'iris', { name: 'Iris gris' });

  await importBackup(workspace, buildBackup(records));

  expect(workspace.store.getState().historyByFormulaId.size).toBe(0);
});

test("uses the device's currency when the backup names none", async () => {
  const workspace = await createTestWorkspace();
  updateSettings(workspace, { currencyCode: 'CHF' });

  await importBackup(workspace, buildBackup());

  expect(workspace.store.getState().settings.currencyCode).toBe('EUR');
});
