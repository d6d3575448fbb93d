import { buildBatchRecord } from '@dev/workspaces/build-batch-record';
import { applyBalance } from '@/data/actions/apply-balance';
import { cloneTrial } from '@/data/actions/clone-trial';
import { createFormula } from '@/data/actions/create-formula';
import { deleteFormula } from '@/data/actions/delete-formula';
import { deleteMaterial } from '@/data/actions/delete-material';
import { expandAccordRow } from '@/data/actions/expand-accord-row';
import { finishWeighing } from '@/data/actions/finish-weighing';
import { importBackup } from '@/data/actions/import-backup';
import { importRecords } from '@/data/actions/import-records';
import { recordWeighingStep } from '@/data/actions/record-weighing-step';
import { removeBatchRecord } from '@/data/actions/remove-batch-record';
import { restoreWorkspace } from '@/data/actions/restore-workspace';
import { saveAsPoured } from '@/data/actions/save-as-poured';
import { saveInventoryEntry } from '@/data/actions/save-inventory-entry';
import { saveMaceration } from '@/data/actions/save-maceration';
import { saveMaterial } from '@/data/actions/save-material';
import { stepHistory } from '@/data/actions/step-history';
import { swapRow } from '@/data/actions/swap-row';
import { undeleteFormula } from '@/data/actions/undelete-formula';
import { undeleteMaterial } from '@/data/actions/undelete-material';
import { updateEvaluation } from '@/data/actions/update-evaluation';
import { updateFormulaFields } from '@/data/actions/update-formula-fields';
import { updateSettings } from '@/data/actions/update-settings';
import { MIGRATIONS } from '@/data/database/migrations';
import { listRestorePoints } from '@/data/restore-points/restore-point';
import { takeRestorePoint } from '@/data/restore-points/take-restore-point';
import { replaceParts } from '@/shared/formulation/records/formula';
import { buildBackup } from '@test/backup-builders';
import { buildEvaluation, buildFormula, buildInventoryEntry, buildMaterial } from '@test/builders';
import { FAULT_MODES, sweepFaults } from '@test/sweep-faults';

/** Every table has a row, and deleting `<prefix>-formula` or `<prefix>-spare` changes several. */
function buildRecords(prefix: string) {
  const spare = buildMaterial(`${prefix}-spare`);
  const material = buildMaterial(`${prefix}-material`, { pairingIds: [spare.id] });
  const accord = buildFormula(`${prefix}-accord`, [{ materialId: 'hedione' }]);
  const rows = [{ materialId: material.id }, { accordFormulaId: accord.id }];
  const formula = buildFormula(`${prefix}-formula`, rows);
  const family = { rootId: formula.id, parentId: formula.id, trialNumber: 2 };
  return {
    materials: [spare, material],
    formulas: [accord, formula, buildFormula(`${prefix}-child`, rows, family)],
    inventory: [spare.id, material.id, 'hedione'].map((id) =>
      buildInventoryEntry(id, { stockGrams: 5 }),
    ),
    evaluations: [buildEvaluation(formula.id, { notes0m: 'Bright' })],
    macerations: [{ formulaId: formula.id, startDate: '2027-01-07', targetDays: 21 }],
    batchRecords: [buildBatchRecord(formula, { materials: [material], formulas: [accord] })],
  };
}

const records = buildRecords('old');
const FORMULA_ID = 'old-formula';

const SWEEPS_BY_WRITE = {
  'a new formula': { write: (workspace) => createFormula(workspace, 'Iris', 'weight') },
  'an edit': {
    write: (workspace) =>
      swapRow(workspace, FORMULA_ID, 'old-formula-0', { materialId: 'lemon', tier: 'Top' }),
  },
  "an edit's Undo": {
    prepare: (workspace) => expandAccordRow(workspace, FORMULA_ID, 'old-formula-1'),
    write: (workspace) => stepHistory(workspace, FORMULA_ID, 'undo'),
  },
  'a clone': { write: (workspace) => cloneTrial(workspace, FORMULA_ID) },
  "a formula's deletion": { write: (workspace) => deleteFormula(workspace, FORMULA_ID) },
  "the Undo of a formula's deletion": {
    prepare: (workspace) => deleteFormula(workspace, FORMULA_ID),
    write: undeleteFormula,
  },
  'applying Balance': { write: (workspace) => applyBalance(workspace, FORMULA_ID, [30, 70]) },
  'saving Balance as a trial': {
    write: (workspace) =>
      cloneTrial(workspace, FORMULA_ID, (source) => replaceParts(source, [30, 70])),
  },
  'a weighing step': {
    write: (workspace) =>
      recordWeighingStep(workspace, 'old-child', { type: 'skip', lineIndex: 0 }),
  },
  'finishing a weighing': { write: (workspace) => finishWeighing(workspace, FORMULA_ID) },
  'deleting a batch and restoring its stock': {
    prepare: (workspace) => finishWeighing(workspace, FORMULA_ID),
    write: (workspace, batchId) => removeBatchRecord(workspace, batchId, { restoresStock: true }),
  },
  'saving a batch as poured': {
    prepare: (workspace) => finishWeighing(workspace, FORMULA_ID),
    write: saveAsPoured,
  },
  'an import': {
    write: (workspace) =>
      importRecords(workspace, {
        materials: [buildMaterial('orris')],
        inventory: [{ materialId: 'orris', stockGrams: 2 }],
        formulas: ['iris', 'violet'].map((id) => buildFormula(id, [{ materialId: 'orris' }])),
      }),
  },
  'saving a material': { write: (workspace) => saveMaterial(workspace, buildMaterial('orris')) },
  "a material's deletion": { write: (workspace) => deleteMaterial(workspace, 'old-spare') },
  "the Undo of a material's deletion": {
    prepare: (workspace) => deleteMaterial(workspace, 'old-spare'),
    write: undeleteMaterial,
  },
  'a stock change': {
    write: (workspace) =>
      saveInventoryEntry(workspace, buildInventoryEntry('hedione', { stockGrams: 9 })),
  },
  'an evaluation': {
    write: (workspace) => updateEvaluation(workspace, FORMULA_ID, { notes4h: 'Dry' }),
  },
  'a maceration': {
    write: (workspace) =>
      saveMaceration(workspace, FORMULA_ID, { startDate: new Date(2027, 0, 9), targetDays: 7 }),
  },
  'a settings change': { write: (workspace) => updateSettings(workspace, { unitsFirst: 'drops' }) },
};

describe.each(FAULT_MODES)('when any one operation fails $mode', ({ isPersistent }) => {
  test.each(Object.entries(SWEEPS_BY_WRITE))('%s is all or nothing', async (_, sweep) => {
    const operationCount = await sweepFaults({ records, ...sweep }, isPersistent);

    // At least BEGIN, the change's time, the write and COMMIT.
    expect(operationCount).toBeGreaterThanOrEqual(4);
  });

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
          updateFormulaFields(workspace, FORMULA_ID, { name: 'Renamed' });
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
