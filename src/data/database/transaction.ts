import type { Database } from '@/shared/database-driver';

/** Runs `write` in one transaction, which is rolled back if anything throws. */
export function runTransaction<Result>(database: Database, write: () => Result): Result {
  database.execute('BEGIN IMMEDIATE');
  try {
    const result = write();
    database.execute('COMMIT');
    return result;
  } catch (error) {
    rollBackTransaction(database);
    throw error;
  }
}

/** As `runTransaction`. A write that starts meanwhile fails at its BEGIN and leaves this one intact. */
export async function runAsyncTransaction<Result>(
  database: Database,
  write: () => Promise<Result>,
): Promise<Result> {
  database.execute('BEGIN IMMEDIATE');
  try {
    const result = await write();
    database.execute('COMMIT');
    return result;
  } catch (error) {
    rollBackTransaction(database);
    throw error;
  }
}

function rollBackTransaction(database: Database): void {
  try {
    database.execute('ROLLBACK');
  } catch {
    // The first error is the cause. `withRollbackRetry` repeats the ROLLBACK before the next statement.
  }
}
