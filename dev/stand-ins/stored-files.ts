import { clear, createStore, entries, promisifyRequest } from 'idb-keyval';
import type { DatabaseDriver } from '@/shared/database-driver';
import { interceptDriver } from './intercept-driver';
import type { SqlJsDriver } from './sql-js-driver';

/** Long enough for the result of an input to be painted first. */
const SAVE_DELAY_MS = 100;

const WRITING_METHODS = ['run', 'copyDatabase', 'renameFile', 'deleteFile'];

const fileStore = createStore('mouillette-preview', 'files');

/** Records the synchronous part of `task` as the `performance` entry `name`, which benchmarks subtract. */
export function measureStandIn<Result>(name: string, task: () => Result): Result {
  const start = performance.now();
  const result = task();
  performance.measure(`stand-in:${name}`, { start });
  return result;
}

export async function loadStoredFiles(driver: SqlJsDriver): Promise<void> {
  const start = performance.now();
  for (const [fileName, bytes] of await entries<string, Uint8Array>(fileStore)) {
    driver.writeFile(fileName, bytes);
  }
  performance.measure('stand-in:load-indexeddb', { start });
}

export async function replaceStoredFiles(driver: SqlJsDriver): Promise<void> {
  await clear(fileStore);
  await saveFiles(driver, driver.listFiles());
}

/** Stores the files that exist and removes the others, in one transaction. */
function saveFiles(driver: SqlJsDriver, fileNames: string[]): Promise<void> {
  return fileStore('readwrite', (store) => {
    measureStandIn('copy-to-indexeddb', () => {
      for (const fileName of fileNames) {
        const bytes = driver.readFile(fileName);
        if (bytes) store.put(bytes, fileName);
        else store.delete(fileName);
      }
    });
    // Without an explicit commit, a page that is unloading aborts the transaction.
    store.transaction.commit();
    return promisifyRequest(store.transaction);
  });
}

/** Returns a driver that copies each changed file to IndexedDB shortly after the change. */
export function persistFiles(driver: SqlJsDriver): DatabaseDriver {
  const changedFileNames = new Set<string>();
  let isInTransaction = false;
  let saveTimeout: ReturnType<typeof setTimeout> | undefined;

  function saveChangedFiles(): void {
    // A file cannot be read inside a transaction. COMMIT and ROLLBACK schedule another save.
    if (isInTransaction || changedFileNames.size === 0) return;
    void saveFiles(driver, [...changedFileNames]);
    changedFileNames.clear();
  }
  addEventListener('beforeunload', saveChangedFiles);

  return interceptDriver(driver, ({ method, fileNames, sql }, proceed) => {
    const endsTransaction = sql === 'COMMIT' || sql === 'ROLLBACK';
    if (endsTransaction) isInTransaction = false;
    if (sql === 'BEGIN IMMEDIATE') isInTransaction = true;
    if (!isInTransaction && (endsTransaction || WRITING_METHODS.includes(method))) {
      const writtenNames = method === 'copyDatabase' ? fileNames.slice(1) : fileNames;
      writtenNames.forEach((name) => changedFileNames.add(name));
      clearTimeout(saveTimeout);
      saveTimeout = setTimeout(saveChangedFiles, SAVE_DELAY_MS);
    }
    return proceed();
  });
}
