import { buildFormula, buildInventoryEntry, buildMaterial } from '@test/builders';
import { createTestWorkspace } from '@test/create-test-workspace';
import { expectStoreToMatchDatabase } from '@test/read-workspace-content';
import { readBackup } from '../backup/read-backup';
import { writeBackup } from '../backup/write-backup';
import { selectCustomMaterials } from '../repositories/material-repository';
import type { Workspace } from '../workspace/workspace';
import { deleteMaterial } from './delete-material';
import { saveMaterial } from './save-material';
import { undeleteMaterial } from './undelete-material';

const records = {
  materials: [
    buildMaterial('calone', { pairingIds: ['helional'] }),
    buildMaterial('helional', { pairingIds: ['hedione', 'calone', 'linalool'] }),
  ],
  inventory: [buildInventoryEntry('calone', { stockGrams: 5 })],
};

/** Returns the stored data, after checking that the store agrees with it. */
function readStoredData(workspace: Workspace) {
  expectStoreToMatchDatabase(workspace);
  const { materialsById, inventoryByMaterialId } = workspace.store.getState();
  return { materialsById, inventoryByMaterialId };
}

test('removes the inventory entry', async () => {
  const workspace = await createTestWorkspace(records);
  deleteMaterial(workspace, 'calone');
  expect(readStoredData(workspace).inventoryByMaterialId.size).toBe(0);
});

test('leaves no pairing with the deleted material', async () => {
  const workspace = await createTestWorkspace(records);
  deleteMaterial(workspace, 'calone');
  const helional = readStoredData(workspace).materialsById.get('helional');
  expect(helional?.pairingIds).toEqual(['hedione', 'linalool']);
});

test('leaves materials that a backup reads back unchanged', async () => {
  const workspace = await createTestWorkspace(records);
  deleteMaterial(workspace, 'calone');
  const { database } = workspace.store.getState();
  const backup = readBackup(
    new TextDecoder().decode(writeBackup(database, workspace.services.getCurrentTime())),
  );
  expect(backup.materials).toEqual(selectCustomMaterials(database));
});

test('refuses a material that a formula uses', async () => {
  const formulas = [buildFormula('Marine', [{ materialId: 'calone' }])];
  const workspace = await createTestWorkspace({ ...records, formulas });
  expect(() => deleteMaterial(workspace, 'calone')).toThrow('“Marine”');
});

test('refuses a built-in material', async () => {
  const workspace = await createTestWorkspace();
  expect(() => deleteMaterial(workspace, 'hedione')).toThrow('Only your own materials');
});

test('changes nothing when the write fails', async () => {
  const workspace = await createTestWorkspace(records);
  const expected = readStoredData(workspace);
  workspace.services.databaseDriver.failNextWrite();
  expect(() => deleteMaterial(workspace, 'calone')).toThrow('disk I/O error');
  expect(readStoredData(workspace)).toEqual(expected);
});

test('undo restores the material, its inventory and the order of pairings with it', async () => {
  const workspace = await createTestWorkspace(records);
  const expected = readStoredData(workspace);
  undeleteMaterial(workspace, deleteMaterial(workspace, 'calone'));
  expect(readStoredData(workspace)).toEqual(expected);
});

test('undo keeps an edit made to a paired material since', async () => {
  const workspace = await createTestWorkspace(records);
  const deleted = deleteMaterial(workspace, 'calone');
  saveMaterial(workspace, buildMaterial('helional', { notes: 'Watery' }));
  undeleteMaterial(workspace, deleted);
  const helional = readStoredData(workspace).materialsById.get('helional');
  expect(helional).toMatchObject({ notes: 'Watery', pairingIds: ['calone'] });
});

test('undo restores no pairing with a material deleted since', async () => {
  const workspace = await createTestWorkspace(records);
  const deleted = deleteMaterial(workspace, 'calone');
  deleteMaterial(workspace, 'helional');
  undeleteMaterial(workspace, deleted);
  expect(readStoredData(workspace).materialsById.get('calone')?.pairingIds).toEqual([]);
});
