import type { Database, DatabaseDriver } from '@/shared/database-driver';

export interface DriverOperation {
  method: keyof Database | keyof DatabaseDriver;
  /** The files that the operation reads or writes; the destination is last. */
  fileNames: string[];
  /** Empty for a file operation. */
  sql: string;
}

/** Calls `proceed` to perform the operation, or throws to fail it. */
type Interceptor = <Result>(operation: DriverOperation, proceed: () => Result) => Result;

/** Returns a driver that passes every statement and file operation through `intercept`. */
export function interceptDriver(driver: DatabaseDriver, intercept: Interceptor): DatabaseDriver {
  return {
    open: (fileName) =>
      intercept({ method: 'open', fileNames: [fileName], sql: '' }, () =>
        interceptDatabase(driver.open(fileName), [fileName], intercept),
      ),
    copyDatabase: async (...fileNames) =>
      intercept({ method: 'copyDatabase', fileNames, sql: '' }, () =>
        driver.copyDatabase(...fileNames),
      ),
    listFiles: () => intercept({ method: 'listFiles', fileNames: [], sql: '' }, driver.listFiles),
    renameFile: (...fileNames) =>
      intercept({ method: 'renameFile', fileNames, sql: '' }, () =>
        driver.renameFile(...fileNames),
      ),
    deleteFile: (...fileNames) =>
      intercept({ method: 'deleteFile', fileNames, sql: '' }, () =>
        driver.deleteFile(...fileNames),
      ),
  };
}

function interceptDatabase(
  database: Database,
  fileNames: string[],
  intercept: Interceptor,
): Database {
  return {
    execute: (sql) => intercept({ method: 'execute', fileNames, sql }, () => database.execute(sql)),
    run: (sql, parameters) =>
      intercept({ method: 'run', fileNames, sql }, () => database.run(sql, parameters)),
    getAll: (sql, parameters) =>
      intercept({ method: 'getAll', fileNames, sql }, () => database.getAll(sql, parameters)),
    getFirst: (sql, parameters) =>
      intercept({ method: 'getFirst', fileNames, sql }, () => database.getFirst(sql, parameters)),
    getAllAsync: async (sql) =>
      intercept({ method: 'getAllAsync', fileNames, sql }, () => database.getAllAsync(sql)),
    close: () => intercept({ method: 'close', fileNames, sql: '' }, database.close),
  };
}
