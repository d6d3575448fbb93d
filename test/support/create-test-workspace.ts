import { insertRecords, type WorkspaceRecords } from '@dev/workspaces/workspace-records';
import { openDatabase } from '@/data/database/open-database';
import { createWorkspace } from '@/data/workspace/workspace';
import { createFakeServices } from './fake-services';

/** A workspace on real SQLite that already holds `records`. */
export async function createTestWorkspace(records: WorkspaceRecords = {}) {
  const services = await createFakeServices();
  const database = openDatabase(services.databaseDriver);
  insertRecords(database, records);
  return { ...createWorkspace(services, database), services };
}
