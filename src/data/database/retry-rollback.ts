import type { Database } from '@/shared/database-driver';

/** SQLite's answer to ROLLBACK when it has already rolled back, as it may after a full disk. */
const NO_TRANSACTION_PATTERN = /no transaction is active/;

/**
 * A failed ROLLBACK can leave its transaction open: queries would return the abandoned writes, and
 * every BEGIN would fail. The returned connection retries that ROLLBACK before each later statement,
 * and fails the statement for as long as the ROLLBACK fails.
 */
export function withRollbackRetry(connection: Database): Database {
  let isRollbackPending = false;

  function rollBack(): void {
    isRollbackPending = true;
    try {
      connection.execute('ROLLBACK');
    } catch (error) {
      if (!NO_TRANSACTION_PATTERN.test(String(error))) throw error;
    }
    isRollbackPending = false;
  }

  function requireConnection(): Database {
    if (isRollbackPending) rollBack();
    return connection;
  }

  return {
    execute: (sql) => (sql === 'ROLLBACK' ? rollBack() : requireConnection().execute(sql)),
    run: (sql, parameters) => requireConnection().run(sql, parameters),
    getAll: (sql, parameters) => requireConnection().getAll(sql, parameters),
    getFirst: (sql, parameters) => requireConnection().getFirst(sql, parameters),
    getAllAsync: async (sql) => requireConnection().getAllAsync(sql),
    close: () => connection.close(),
  };
}
