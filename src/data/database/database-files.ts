import type { Database, DatabaseDriver } from '@/shared/database-driver';
import { DamagedDatabaseError } from './storage-errors';

const TEMPORARY_FILE_PATTERN = /\.tmp(-wal|-shm|-journal)?$/;

/** The main file is last, so that an interrupted move or deletion is seen as unfinished. */
const FILE_SUFFIXES = ['-wal', '-shm', '-journal', ''];

function listExistingSuffixes(driver: DatabaseDriver, fileName: string): string[] {
  const fileNames = driver.listFiles();
  return FILE_SUFFIXES.filter((suffix) => fileNames.includes(fileName + suffix));
}

/** Renames a closed database with its `-wal` and `-shm` files. Missing files are skipped. */
export function moveDatabase(driver: DatabaseDriver, fileName: string, newFileName: string): void {
  for (const suffix of listExistingSuffixes(driver, fileName)) {
    driver.renameFile(fileName + suffix, newFileName + suffix);
  }
}

export function deleteDatabase(driver: DatabaseDriver, fileName: string): void {
  for (const suffix of listExistingSuffixes(driver, fileName)) driver.deleteFile(fileName + suffix);
}

/** Deletes every `*.tmp` database. Only for a launch, when no copy is being written. */
export function deleteTemporaryFiles(driver: DatabaseDriver): void {
  for (const fileName of driver.listFiles()) {
    if (TEMPORARY_FILE_PATTERN.test(fileName)) driver.deleteFile(fileName);
  }
}

/**
 * Lets `write` fill `temporaryFileName`, then renames that to the name that `write` returns. No file
 * under the final name is ever incomplete, and a failure leaves nothing behind to fill the disk.
 */
export async function writeDatabaseAtomically(
  driver: DatabaseDriver,
  temporaryFileName: `${string}.tmp`,
  write: () => Promise<string>,
): Promise<void> {
  deleteDatabase(driver, temporaryFileName);
  try {
    driver.renameFile(temporaryFileName, await write());
  } catch (error) {
    deleteDatabase(driver, temporaryFileName);
    throw error;
  }
}

export async function assertIntegrity(database: Database): Promise<void> {
  const [result] = await database.getAllAsync<{ integrity_check: string }>(
    'PRAGMA integrity_check(1)',
  );
  if (result?.integrity_check !== 'ok') {
    throw new DamagedDatabaseError(`integrity_check returned ${result?.integrity_check}`);
  }
  const violations = await database.getAllAsync('PRAGMA foreign_key_check');
  if (violations.length > 0) {
    throw new DamagedDatabaseError(`foreign_key_check returned ${violations.length} rows`);
  }
}
