import type { DatabaseDriver } from '@/shared/database-driver';
import { RefusalError } from '@/shared/refusal-error';
import { assertIntegrity, moveDatabase, writeDatabaseAtomically } from '../database/database-files';
import { DATABASE_FILE_NAME, openDatabase, readSchemaVersion } from '../database/open-database';
import {
  DamagedDatabaseError,
  isDamageError,
  NewerDatabaseError,
} from '../database/storage-errors';
import { recordChange, updateBackupStatus } from '../repositories/backup-status-repository';
import type { ReportProgress } from '../workspace/steps';
import type { RestorePoint } from './restore-point';
import {
  takeRestorePointBefore,
  type ReplacementOptions,
  type StorageServices,
} from './take-restore-point';

// A swap has two phases. Staging ends by renaming a checked database to `<name>.staged`, which is
// the commit point. The next launch renames the current database to `<name>` and moves the staged
// one in; after an interruption, the launch after that carries on.

const TEMPORARY_FILE_NAME = 'incoming.tmp';
const STAGED_SUFFIX = '.staged';
/** For a database that a restore point also holds. The launch deletes it as a temporary file. */
const DISCARDED_FILE_NAME = 'replaced.tmp';

interface RestoreOptions extends ReplacementOptions {
  /** The current database failed, so its files are kept whether or not they can be copied. */
  isRecovery?: boolean;
  /** Carried over from the current database. */
  exportedAt?: number | null;
}

/** Migrates and checks a copy of `point`, and stages it. The caller then launches the workspace again. */
export async function stageRestorePoint(
  services: StorageServices,
  point: RestorePoint,
  { isRecovery = false, allowsMissingRestorePoint = isRecovery, exportedAt }: RestoreOptions = {},
  reportProgress?: ReportProgress,
): Promise<void> {
  const driver = services.databaseDriver;
  // An interrupted swap must not be applied after this one.
  finishStagedSwap(driver);
  await writeDatabaseAtomically(driver, TEMPORARY_FILE_NAME, async () => {
    // Copied first, because taking the restore point below may prune `point`.
    await copyRestorePoint(services, point, exportedAt).catch(explainUnusableRestorePoint);
    reportProgress?.(0.5);
    const isCopied = await takeRestorePointBefore(services, 'restore', {
      allowsMissingRestorePoint,
    });
    reportProgress?.(1);
    return (isCopied && !isRecovery ? DISCARDED_FILE_NAME : nameKeptFile(driver)) + STAGED_SUFFIX;
  });
}

/** Stages an empty database in place of one that failed, whose files are kept. */
export async function stageEmptyDatabase(services: StorageServices): Promise<void> {
  const driver = services.databaseDriver;
  finishStagedSwap(driver);
  // If the failure was transient, this copy lets the user return from Settings.
  await takeRestorePointBefore(services, 'restore', { allowsMissingRestorePoint: true });
  await writeDatabaseAtomically(driver, TEMPORARY_FILE_NAME, async () => {
    openDatabase(driver, TEMPORARY_FILE_NAME).close();
    return nameKeptFile(driver) + STAGED_SUFFIX;
  });
}

/** Moves a staged database in, if there is one. No connection may be open. */
export function finishStagedSwap(driver: DatabaseDriver): void {
  const stagedFileName = driver.listFiles().find((name) => name.endsWith(STAGED_SUFFIX));
  if (stagedFileName === undefined) return;
  moveDatabase(driver, DATABASE_FILE_NAME, stagedFileName.slice(0, -STAGED_SUFFIX.length));
  driver.renameFile(stagedFileName, DATABASE_FILE_NAME);
}

async function copyRestorePoint(
  { databaseDriver: driver, getCurrentTime }: StorageServices,
  point: RestorePoint,
  exportedAt: number | null | undefined,
): Promise<void> {
  await driver.copyDatabase(point.fileName, TEMPORARY_FILE_NAME);
  if (readSchemaVersion(driver, TEMPORARY_FILE_NAME) === 0) {
    throw new DamagedDatabaseError(`${point.fileName} is empty`);
  }
  const copy = openDatabase(driver, TEMPORARY_FILE_NAME);
  try {
    await assertIntegrity(copy);
    recordChange(copy, getCurrentTime());
    if (exportedAt !== undefined) updateBackupStatus(copy, { exportedAt });
    // Only the main file is renamed, and closing does not report a failed checkpoint.
    copy.execute('PRAGMA wal_checkpoint(TRUNCATE)');
  } finally {
    copy.close();
  }
}

function explainUnusableRestorePoint(error: unknown): never {
  if (isDamageError(error)) {
    throw new RefusalError('This restore point is damaged. Choose another one.', { cause: error });
  }
  if (error instanceof NewerDatabaseError) {
    throw new RefusalError('This restore point needs a newer version of Mouillette.');
  }
  throw error;
}

function nameKeptFile(driver: DatabaseDriver): string {
  const fileNames = driver.listFiles();
  let index = 1;
  while (fileNames.some((name) => name.startsWith(`kept-${index}.db`))) index += 1;
  return `kept-${index}.db`;
}
