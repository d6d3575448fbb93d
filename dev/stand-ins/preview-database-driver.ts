import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';
import type { DatabaseDriver } from '@/shared/database-driver';
import { addBackupHistory } from '../workspaces/add-backup-history';
import { loadWorkspace } from '../workspaces/load-workspace';
import { injectPreviewFault } from './preview-faults';
import { createSqlJsDriver } from './sql-js-driver';
import { loadStoredFiles, measureStandIn, persistFiles, replaceStoredFiles } from './stored-files';

/** `?workspace=` replaces the stored data, `&history` adds restore points, `&fault=` shows a failure. */
export async function createPreviewDatabaseDriver(
  parameters: URLSearchParams,
): Promise<DatabaseDriver> {
  const start = performance.now();
  const driver = createSqlJsDriver(await initSqlJs(), (load) => measureStandIn('load-file', load));
  performance.measure('stand-in:load-sql-js', { start });

  const workspaceName = parameters.get('workspace');
  if (workspaceName) {
    const seed = Number(parameters.get('seed') ?? 1);
    measureStandIn('generate-workspace', () => loadWorkspace(driver, workspaceName, seed));
    if (parameters.has('history')) await addBackupHistory(driver, new Date());
    await replaceStoredFiles(driver);
  } else {
    await loadStoredFiles(driver);
  }
  removeUrlParameters(['workspace', 'seed', 'history', 'fault']);

  const persistentDriver = persistFiles(driver);
  const faultName = parameters.get('fault');
  return faultName ? injectPreviewFault(persistentDriver, faultName) : persistentDriver;
}

/** A reload then keeps the changes made since the parameters were applied. */
function removeUrlParameters(names: string[]): void {
  const url = new URL(location.href);
  names.forEach((name) => url.searchParams.delete(name));
  history.replaceState(history.state, '', url);
}
