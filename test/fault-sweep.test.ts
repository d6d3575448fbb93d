import { buildBatchRecord } from '@dev/workspaces/build-batch-record';
import { importBackup } from '@/data/actions/import-backup';
import { restoreWorkspace } from '@/data/actions/restore-workspace';
import { updateFormulaFields } from '@/data/actions/update-formula-fields';
import { MIGRATIONS } from '@/data/database/migrations';
import { listRestorePoints } from '@/data/restore-points/restore-point';
import { takeRestorePoint } from '@/data/restore-points/take-restore-point';
import { buildBackup } from './backup-builders';
import { buildEvaluation, buildFormula, buildInventoryEntry, buildMaterial } from './builders';
import { FAULT_MODES, sweepFaults } from './sweep-faults';

function buildRecords(prefix: string) {
  const material = buildMaterial(`${prefix}-material`);
  const accord = buildFormula(`${prefix}-accord`, [{ materialId: 'hedione' }]);
  const rows = [{ materialId: material.id }, { accordFormulaId: accord.id }];
  const formula = buildFormula(`${prefix}-formula`, rows);
  return {
    materials: [material],
    formulas: [accord, formula],
    inventory: [buildInventoryEntry(material.id, { stockGrams: 5 })],
    evaluations: [buildEvaluation(formula.id, { notes0m: 'Bright' })],
    macerations: [{ formulaId: formula.id, startDate: '2027-01-07', targetDays: 21 }],
    batchRecords: [buildBatchRecord(accord)],
  };
}

const records = buildRecords('old');

describe.each(FAULT_MODES)('when any one operation fails $mode', ({ isPersistent }) => {
  test('a backup import is all or nothing', async () => {
    const backup = buildBackup(buildRecords('new'));

    const operationCount = await sweepFaults(
      { records, write: (workspace) => importBackup(workspace, backup) },
      isPersistent,
    );

    expect(operationCount).toBeGreaterThan(30);
  });

  test('a restore is all or nothing', async () => {
    const operationCount = await sweepFaults(
      {
        records,
        relaunchMigrations: MIGRATIONS,
        async prepare(workspace) {
          await takeRestorePoint(workspace.services, 'automatic');
          updateFormulaFields(workspace, 'old-formula', { name: 'Renamed' });
        },
        async write(workspace) {
          const [point] = listRestorePoints(workspace.services.databaseDriver);
          await restoreWorkspace(workspace, point);
        },
      },
      isPersistent,
    );

    expect(operationCount).toBeGreaterThan(30);
  });

  test('a migration is all or nothing', async () => {
    const migrations = [
      ...MIGRATIONS,
      'ALTER TABLE formulas ADD COLUMN client TEXT',
      "UPDATE formulas SET client = 'none'",
    ];

    const operationCount = await sweepFaults(
      { records, relaunchMigrations: migrations },
      isPersistent,
    );

    expect(operationCount).toBeGreaterThan(20);
  });
});
