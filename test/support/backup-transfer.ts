import { createBackupFile } from '@/data/actions/export-backup';
import { importBackup } from '@/data/actions/import-backup';
import { readBackupFile } from '@/data/backup/read-backup-file';
import type { Workspace } from '@/data/workspace/workspace';
import { buildFormula, buildMaterial } from './builders';
import { createTestWorkspace } from './create-test-workspace';
import { readWorkspaceContent } from './read-workspace-content';

export async function exportBackupBytes(workspace: Workspace) {
  return (await createBackupFile(workspace)).content as Uint8Array;
}

export async function importBackupBytes(workspace: Workspace, bytes: Uint8Array) {
  const file = { name: 'backup.json', byteCount: bytes.length, readBytes: async () => bytes };
  await importBackup(workspace, await readBackupFile(file));
}

/** Imports the backup of `source` over another workspace, which must then be identical to it. */
export async function expectBackupRoundTrip(source: Workspace) {
  const target = await createTestWorkspace({
    materials: [buildMaterial('replaced')],
    formulas: [buildFormula('replaced', [{ materialId: 'replaced' }])],
  });
  await importBackupBytes(target, await exportBackupBytes(source));

  expect(readWorkspaceContent(target.store.getState().database)).toEqual(
    readWorkspaceContent(source.store.getState().database),
  );
  target.services.databaseDriver.deleteAllFiles();
}
