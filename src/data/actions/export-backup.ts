import { lightFormat } from 'date-fns/lightFormat';
import { writeBackup } from '../backup/write-backup';
import type { ExportFile } from '../files/use-share-file';
import { updateBackupStatus, type BackupStatus } from '../repositories/backup-status-repository';
import { assertWithinLimit } from '../workspace/assert-within-limit';
import type { Workspace } from '../workspace/workspace';

/** Refuses a workspace whose backup would be too large to import again. */
export function createBackupFile({ services, store, mutex }: Workspace): Promise<ExportFile> {
  return mutex.runExclusive(async () => {
    const now = services.getCurrentTime();
    const content = writeBackup(store.getState().database, now);
    assertWithinLimit('backupBytes', content.length);
    const name = `Mouillette backup ${lightFormat(now, 'yyyy-MM-dd')}.json`;
    return { name, mimeType: 'application/json', content };
  });
}

export function recordBackupExport(workspace: Workspace): void {
  const exportedAt = workspace.services.getCurrentTime().getTime();
  writeBackupStatus(workspace, { exportedAt, reminderStartedAt: null });
}

export function postponeBackupReminder(workspace: Workspace): void {
  const reminderStartedAt = workspace.services.getCurrentTime().getTime();
  writeBackupStatus(workspace, { reminderStartedAt });
}

/** Not through `commitChange`, which would count this write as a change that needs a backup. */
function writeBackupStatus({ store }: Workspace, fields: Partial<BackupStatus>): void {
  updateBackupStatus(store.getState().database, fields);
  store.setState({});
}
