import { importRecords } from '@/data/actions/import-records';
import { restoreWorkspace } from '@/data/actions/restore-workspace';
import { listRestorePoints } from '@/data/restore-points/restore-point';
import { takeRestorePoint } from '@/data/restore-points/take-restore-point';
import { closeWorkspace, launchWorkspace } from '@/data/workspace/launch-workspace';
import { exportBackupBytes, importBackupBytes } from '@test/backup-transfer';
import { buildFormula, buildMaterial } from '@test/builders';
import { defineCommand, type CommandContext } from './define-command';
import { createModelFormula, createSession } from './workspace-model';

async function restartApp({ model, app, workspace }: CommandContext) {
  await closeWorkspace(workspace);
  app.workspace = await launchWorkspace(workspace.services);
  model.session = createSession();
}

/** Imports a formula of one new and one known material. A known stock is never overwritten. */
async function importFormula({ model: { data }, workspace, materialId, amount }: CommandContext) {
  const newMaterialId = workspace.services.createId();
  const formulaId = workspace.services.createId();
  const materialIds = [newMaterialId, materialId];
  const rows = materialIds.map((id) => ({ materialId: id, parts: amount }));
  await importRecords(workspace, {
    materials: [buildMaterial(newMaterialId)],
    inventory: materialIds.map((id) => ({ materialId: id, stockGrams: amount })),
    formulas: [buildFormula(formulaId, rows, { partsBasis: 'weight' })],
  });
  data.customMaterialIds.push(newMaterialId);
  materialIds.forEach((id) => (data.stock[id] ??= amount));
  data.formulas[formulaId] = createModelFormula(
    formulaId,
    materialIds.map((sourceId) => ({ sourceId, isAccord: false, parts: amount })),
  );
}

export const STORAGE_COMMANDS = [
  defineCommand('restart', restartApp),
  defineCommand('importFormula', importFormula),
  defineCommand('saveCopies', async ({ model, workspace }) => {
    model.backup = { data: structuredClone(model.data), bytes: await exportBackupBytes(workspace) };
    await takeRestorePoint(workspace.services, 'automatic');
    model.restorePoint = structuredClone(model.data);
  }),
  defineCommand('importBackup', async ({ model, workspace }) => {
    if (!model.backup) return;
    await importBackupBytes(workspace, model.backup.bytes);
    model.restorePoint = model.data;
    model.data = structuredClone(model.backup.data);
    model.session = createSession();
  }),
  defineCommand('restore', async (context) => {
    const { model, workspace } = context;
    if (!model.restorePoint) return;
    await restoreWorkspace(workspace, listRestorePoints(workspace.services.databaseDriver)[0]);
    await restartApp(context);
    [model.data, model.restorePoint] = [model.restorePoint, model.data];
  }),
];
