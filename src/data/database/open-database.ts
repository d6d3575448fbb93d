import type { Database, DatabaseDriver } from '@/shared/database-driver';
import { MIGRATIONS } from './migrations';
import { runTransaction } from './transaction';

const DATABASE_FILE_NAME = 'mouillette.db';

export function openDatabase(driver: DatabaseDriver): Database {
  const database = driver.open(DATABASE_FILE_NAME);
  database.execute(
    'PRAGMA foreign_keys = ON; PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL',
  );
  const version = database.getFirst<{ user_version: number }>('PRAGMA user_version')?.user_version;
  if (version !== MIGRATIONS.length) {
    runTransaction(database, () => {
      for (const migration of MIGRATIONS.slice(version)) database.execute(migration);
      database.execute(`PRAGMA user_version = ${MIGRATIONS.length}`);
    });
  }
  return database;
}
