import type { Database as SqlJsDatabase, SqlJsStatic, Statement } from 'sql.js';
import type { Database, DatabaseDriver, SqlValue } from '@/shared/database-driver';

export interface SqlJsDriver extends DatabaseDriver {
  /** Returns `undefined` for a missing file. Not to be called inside a transaction. */
  readFile(fileName: string): Uint8Array | undefined;
  writeFile(fileName: string, bytes: Uint8Array): void;
}

/** A driver whose files are in memory. All connections to one file share one sql.js handle. */
export function createSqlJsDriver(
  sqlJs: SqlJsStatic,
  measureLoad: (load: () => SqlJsDatabase) => SqlJsDatabase = (load) => load(),
): SqlJsDriver {
  /** A file stays as bytes until its first statement. */
  const files = new Map<string, SqlJsDatabase | Uint8Array>();

  function requireFile(fileName: string): SqlJsDatabase | Uint8Array {
    const file = files.get(fileName);
    if (!file) throw new Error(`${fileName} does not exist`);
    return file;
  }

  function getHandle(fileName: string): SqlJsDatabase {
    const file = requireFile(fileName);
    if (file instanceof sqlJs.Database) return file;
    const handle = measureLoad(() => new sqlJs.Database(file.slice()));
    // Throws for a file that is not a database, which export() could not turn back into bytes.
    handle.exec('PRAGMA user_version');
    files.set(fileName, handle);
    return handle;
  }

  function readBytes(fileName: string): Uint8Array {
    const file = requireFile(fileName);
    return file instanceof sqlJs.Database ? file.export() : file;
  }

  function deleteFile(fileName: string): void {
    const file = requireFile(fileName);
    if (file instanceof sqlJs.Database) file.close();
    files.delete(fileName);
  }

  function writeFile(fileName: string, bytes: Uint8Array): void {
    if (files.has(fileName)) deleteFile(fileName);
    files.set(fileName, bytes);
  }

  return {
    open(fileName) {
      if (!files.has(fileName)) files.set(fileName, new Uint8Array());
      return createConnection(() => getHandle(fileName));
    },
    copyDatabase: async (sourceFileName, destinationFileName) =>
      writeFile(destinationFileName, readBytes(sourceFileName)),
    listFiles: () => [...files.keys()],
    renameFile(fileName, newFileName) {
      if (files.has(newFileName)) throw new Error(`${newFileName} already exists`);
      files.set(newFileName, requireFile(fileName));
      files.delete(fileName);
    },
    deleteFile,
    readFile: (fileName) => (files.has(fileName) ? readBytes(fileName) : undefined),
    writeFile,
  };
}

function createConnection(getHandle: () => SqlJsDatabase): Database {
  const statementsByHandle = new WeakMap<SqlJsDatabase, Map<string, Statement>>();
  let isClosed = false;

  function requireHandle(): SqlJsDatabase {
    if (isClosed) throw new Error('Access to closed resource');
    return getHandle();
  }

  /** Reuses prepared statements, as the device's driver does. */
  function getAll<Row>(sql: string, parameters: SqlValue[] = []): Row[] {
    const handle = requireHandle();
    const statementsBySql = statementsByHandle.get(handle) ?? new Map<string, Statement>();
    const statement = statementsBySql.get(sql) ?? handle.prepare(sql);
    statementsByHandle.set(handle, statementsBySql.set(sql, statement));
    try {
      statement.bind(parameters);
      const rows: Row[] = [];
      while (statement.step()) rows.push(statement.getAsObject() as Row);
      return rows;
    } finally {
      statement.reset();
    }
  }

  return {
    execute: (sql) => void requireHandle().exec(sql),
    run: (sql, parameters) => void getAll(sql, parameters),
    getAll,
    getFirst: <Row>(sql: string, parameters?: SqlValue[]) => getAll<Row>(sql, parameters)[0],
    getAllAsync: async (sql) => getAll(sql),
    close() {
      isClosed = true;
    },
  };
}
