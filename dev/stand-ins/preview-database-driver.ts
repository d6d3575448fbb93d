import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';
import type { DatabaseDriver } from '@/shared/database-driver';
import { loadWorkspace } from '../workspaces/load-workspace';
import { createSqlJsDriver } from './sql-js-driver';

export async function createPreviewDatabaseDriver(
  parameters: URLSearchParams,
): Promise<DatabaseDriver> {
  const driver = createSqlJsDriver(await initSqlJs());
  const workspaceName = parameters.get('workspace');
  if (workspaceName) loadWorkspace(driver, workspaceName);
  return driver;
}
