import { loadWorkspaceState, type Workspace } from '@/data/workspace/workspace';
import type { Database } from '@/shared/database-driver';

const INSTALLATION_TABLES = ['preferences', 'backup_status'];
const JSON_COLUMNS = ['record', 'items'];

/** Every row of every table that a backup covers, read without the app's backup writer. */
export function readWorkspaceContent(database: Database) {
  const tableNames = database
    .getAll<{ name: string }>("SELECT name FROM sqlite_schema WHERE type = 'table'")
    .map(({ name }) => name)
    .filter((name) => !INSTALLATION_TABLES.includes(name));
  return Object.fromEntries(
    tableNames.map((name) => [
      name,
      database.getAll<object>(`SELECT * FROM ${name} ORDER BY 1, 2`).map(parseJsonColumns),
    ]),
  );
}

function parseJsonColumns(row: object) {
  return Object.fromEntries(
    Object.entries(row).map(([column, value]) => [
      column,
      JSON_COLUMNS.includes(column) ? JSON.parse(value) : value,
    ]),
  );
}

export function expectStoreToMatchDatabase({ services, store }: Workspace) {
  const state = store.getState();
  const storedState = loadWorkspaceState(services, state.database);
  expect(Object.fromEntries(state.materialsById)).toEqual(
    Object.fromEntries(storedState.materialsById),
  );
  expect(state.inventoryByMaterialId).toEqual(storedState.inventoryByMaterialId);
  expect(state.settings).toEqual(storedState.settings);
}
