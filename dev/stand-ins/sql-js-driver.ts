import type { Database as SqlJsDatabase, SqlJsStatic } from 'sql.js';
import type { Database, DatabaseDriver, SqlValue } from '@/shared/database-driver';

/** A driver whose files are sql.js databases in memory, keyed by file name. */
export function createSqlJsDriver(
  sqlJs: SqlJsStatic,
  files: Map<string, SqlJsDatabase> = new Map(),
): DatabaseDriver {
  return {
    open(fileName) {
      const file = files.get(fileName) ?? new sqlJs.Database();
      files.set(fileName, file);
      return connectDatabase(file);
    },
  };
}

function connectDatabase(file: SqlJsDatabase): Database {
  function getAll<Row>(sql: string, parameters: SqlValue[] = []): Row[] {
    const statement = file.prepare(sql, parameters);
    try {
      const rows: Row[] = [];
      while (statement.step()) rows.push(statement.getAsObject() as Row);
      return rows;
    } finally {
      statement.free();
    }
  }
  return {
    execute: (sql) => void file.exec(sql),
    run: (sql, parameters) => void getAll(sql, parameters),
    getAll,
    getFirst: <Row>(sql: string, parameters?: SqlValue[]) => getAll<Row>(sql, parameters)[0],
    close: () => undefined,
  };
}
