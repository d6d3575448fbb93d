import { Directory, File, Paths } from 'expo-file-system';
import {
  backupDatabaseAsync,
  openDatabaseSync,
  type SQLiteDatabase,
  type SQLiteStatement,
} from 'expo-sqlite';
import type { Database, DatabaseDriver, SqlValue } from '@/shared/database-driver';

/** expo-sqlite's default directory, on iOS and on Android. */
function getDatabaseDirectory(): Directory {
  return new Directory(Paths.document, 'SQLite');
}

/** Without `useNewConnection`, expo-sqlite shares one reference-counted connection per file. */
function openConnection(fileName: string): SQLiteDatabase {
  return openDatabaseSync(fileName, { useNewConnection: true });
}

function adaptConnection(connection: SQLiteDatabase): Database {
  // Imports and lists repeat a few statements many times. Closing the connection finalizes them.
  const statementsBySql = new Map<string, SQLiteStatement>();

  function getStatement(sql: string): SQLiteStatement {
    const statement = statementsBySql.get(sql) ?? connection.prepareSync(sql);
    statementsBySql.set(sql, statement);
    return statement;
  }

  function getAll<Row>(sql: string, parameters: SqlValue[] = []): Row[] {
    return getStatement(sql).executeSync<Row>(parameters).getAllSync();
  }

  return {
    execute: (sql) => connection.execSync(sql),
    run: (sql, parameters = []) => void getStatement(sql).executeSync(parameters),
    getAll,
    // Not `getFirstSync`, which leaves the statement, and so its read transaction, open.
    getFirst: <Row>(sql: string, parameters?: SqlValue[]) => getAll<Row>(sql, parameters)[0],
    getAllAsync: (sql) => connection.getAllAsync(sql),
    close: () => connection.closeSync(),
  };
}

/**
 * The copy reads through a connection of its own. The backup call locks its source connection until
 * it ends, which would block the JavaScript thread at the app's next statement.
 */
async function copyDatabase(sourceFileName: string, destinationFileName: string): Promise<void> {
  const sourceDatabase = openConnection(sourceFileName);
  try {
    const destDatabase = openConnection(destinationFileName);
    await backupDatabaseAsync({ sourceDatabase, destDatabase }).finally(() =>
      destDatabase.closeAsync(),
    );
  } finally {
    await sourceDatabase.closeAsync();
  }
}

export const sqliteDriver: DatabaseDriver = {
  open: (fileName) => adaptConnection(openConnection(fileName)),
  copyDatabase,
  listFiles() {
    const directory = getDatabaseDirectory();
    return directory.exists ? directory.list().map(({ name }) => name) : [];
  },
  renameFile: (fileName, newFileName) =>
    new File(getDatabaseDirectory(), fileName).rename(newFileName),
  deleteFile: (fileName) => new File(getDatabaseDirectory(), fileName).delete(),
};
