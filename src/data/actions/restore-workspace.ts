import { selectBackupStatus } from '../repositories/backup-status-repository';
import type { RestorePoint } from '../restore-points/restore-point';
import { stageRestorePoint } from '../restore-points/swap-database';
import type { ReplacementOptions } from '../restore-points/take-restore-point';
import type { ReportProgress } from '../workspace/steps';
import type { Workspace } from '../workspace/workspace';

/** Stages `point` in place of an open workspace, which the caller must then close and launch again. */
export function restoreWorkspace(
  { services, store, mutex }: Workspace,
  point: RestorePoint,
  options: ReplacementOptions = {},
  reportProgress?: ReportProgress,
): Promise<void> {
  return mutex.runExclusive(() => {
    const { exportedAt } = selectBackupStatus(store.getState().database);
    return stageRestorePoint(services, point, { ...options, exportedAt }, reportProgress);
  });
}
