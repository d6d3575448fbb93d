import type { Services } from '@/shared/services';
import {
  assertIntegrity,
  deleteDatabase,
  writeDatabaseAtomically,
} from '../database/database-files';
import { DATABASE_FILE_NAME } from '../database/open-database';
import { RestorePointError } from '../database/storage-errors';
import { selectBackupStatus } from '../repositories/backup-status-repository';
import { selectFamilyCount } from '../repositories/family-repository';
import { selectRecordCount } from '../repositories/record-count-repository';
import type { Workspace } from '../workspace/workspace';
import {
  formatRestorePointFileName,
  listRestorePoints,
  type RestorePointReason,
} from './restore-point';
import { findExpiredRestorePoints } from './retention';

export type StorageServices = Pick<Services, 'databaseDriver' | 'getCurrentTime'>;

export interface ReplacementOptions {
  /** Set once the user has agreed to go on although the restore point failed. */
  allowsMissingRestorePoint?: boolean;
}

const TEMPORARY_FILE_NAME = 'restore-point.tmp';
const MIN_INTERVAL_MS = 15 * 60_000;

/** Copies the database, verifies the copy, renames it, and only then prunes the older ones. */
export async function takeRestorePoint(
  { databaseDriver: driver, getCurrentTime }: StorageServices,
  reason: RestorePointReason,
): Promise<void> {
  const now = getCurrentTime();
  await writeDatabaseAtomically(driver, TEMPORARY_FILE_NAME, async () => {
    await driver.copyDatabase(DATABASE_FILE_NAME, TEMPORARY_FILE_NAME);
    const copy = driver.open(TEMPORARY_FILE_NAME);
    try {
      await assertIntegrity(copy);
      return formatRestorePointFileName({
        sequenceNumber: (listRestorePoints(driver)[0]?.sequenceNumber ?? 0) + 1,
        reason,
        createdAt: now.getTime(),
        changedAt: selectBackupStatus(copy).changedAt ?? 0,
        formulaCount: selectFamilyCount(copy),
        materialCount: selectRecordCount(copy, 'materials'),
      });
    } finally {
      copy.close();
    }
  });
  for (const { fileName } of findExpiredRestorePoints(listRestorePoints(driver), now)) {
    deleteDatabase(driver, fileName);
  }
}

/** Returns whether one was taken. A failure that `options` does not allow throws `RestorePointError`. */
export async function takeRestorePointBefore(
  services: StorageServices,
  reason: Exclude<RestorePointReason, 'automatic'>,
  options: ReplacementOptions,
): Promise<boolean> {
  try {
    await takeRestorePoint(services, reason);
    return true;
  } catch (cause) {
    if (options.allowsMissingRestorePoint) return false;
    throw new RestorePointError(`The restore point with reason=${reason} failed`, { cause });
  }
}

/** Takes a restore point if the data has changed since the latest one, and that is 15 minutes old. */
export function takeDueRestorePoint({ services, store, mutex }: Workspace): Promise<void> {
  return mutex.runExclusive(async () => {
    const { changedAt } = selectBackupStatus(store.getState().database);
    const [latest] = listRestorePoints(services.databaseDriver);
    if (changedAt === null || changedAt === latest?.changedAt) return;
    // The absolute value keeps a clock that was set back from suspending restore points.
    const ageMs = Math.abs(services.getCurrentTime().getTime() - (latest?.createdAt ?? -Infinity));
    if (ageMs < MIN_INTERVAL_MS) return;
    await takeRestorePoint(services, 'automatic');
    store.setState({});
  });
}
