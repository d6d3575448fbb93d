import type { Backup } from '../backup/backup';
import { replaceRecords } from '../backup/replace-records';
import { updateBackupStatus } from '../repositories/backup-status-repository';
import { upsertSettings } from '../repositories/settings-repository';
import {
  takeRestorePointBefore,
  type ReplacementOptions,
} from '../restore-points/take-restore-point';
import { commitLongChange } from '../workspace/commit-long-change';
import type { ReportProgress } from '../workspace/steps';
import { loadWorkspaceState, type Workspace } from '../workspace/workspace';

/** Takes a restore point, then replaces the whole workspace and its undo history in one transaction. */
export async function importBackup(
  workspace: Workspace,
  backup: Backup,
  options: ReplacementOptions = {},
  reportProgress?: ReportProgress,
): Promise<void> {
  const { services, mutex } = workspace;
  await mutex.runExclusive(() => takeRestorePointBefore(services, 'import', options));
  await commitLongChange(
    workspace,
    function* ({ database }) {
      yield* replaceRecords(database, backup);
      const { currencyCode = services.locale.currencyCode } = backup.settings;
      upsertSettings(database, { ...backup.settings, currencyCode });
      // The imported file holds everything that the workspace now does.
      updateBackupStatus(database, { reminderStartedAt: null });
      return loadWorkspaceState(services, database);
    },
    reportProgress,
  );
}
