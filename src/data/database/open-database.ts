import type { Database, DatabaseDriver } from '@/shared/database-driver';
import { MIGRATIONS } from './migrations';
import { withRollbackRetry } from './retry-rollback';
import { NewerDatabaseError } from './storage-errors';
import { runTransaction } from './transaction';

export const DATABASE_FILE_NAME = 'mouillette.db';

/** Opens `fileName` and migrates it, without a restore point. The app launches through `launchWorkspace`. */
export function openDatabase(
  driver: DatabaseDriver,
  fileName = DATABASE_FILE_NAME,
  migrations = MIGRATIONS,
): Database {
  const database = withRollbackRetry(driver.open(fileName));
  try {
    prepareDatabase(database, migrations);
    return database;
  } catch (error) {
    database.close();
    throw error;
  }
}

/** Returns 0 for an empty or missing file. */
export function readSchemaVersion(driver: DatabaseDriver, fileName: string): number {
  if (!driver.listFiles().includes(fileName)) return 0;
  const database = driver.open(fileName);
  try {
    return selectSchemaVersion(database);
  } finally {
    database.close();
  }
}

function selectSchemaVersion(database: Database): number {
  return database.getFirst<{ user_version: number }>('PRAGMA user_version')?.user_version ?? 0;
}

function prepareDatabase(database: Database, migrations: readonly string[]): void {
  const version = selectSchemaVersion(database);
  if (version > migrations.length) {
    throw new NewerDatabaseError(`user_version ${version} is above ${migrations.length}`);
  }
  database.execute('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL');
  if (version < migrations.length) migrateDatabase(database, migrations, version);
  database.execute('PRAGMA foreign_keys = ON');
}

/** With foreign keys on, a migration that rebuilds a table would cascade its DROP to every child row. */
function migrateDatabase(database: Database, migrations: readonly string[], version: number): void {
  database.execute('PRAGMA foreign_keys = OFF');
  runTransaction(database, () => {
    for (const migration of migrations.slice(version)) database.execute(migration);
    if (database.getFirst('PRAGMA foreign_key_check')) {
      throw new Error(`foreign_key_check failed after migrating from user_version ${version}`);
    }
    database.execute(`PRAGMA user_version = ${migrations.length}`);
  });
}
