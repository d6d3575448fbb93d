import { openDatabase } from '@/data/database/open-database';
import type { DatabaseDriver } from '@/shared/database-driver';
import { generateWorkspace, WORKSPACE_SIZES } from './generate-workspace';
import { createSampleWorkspace } from './sample-workspace';
import { createStressWorkspace } from './stress-workspace';
import { insertRecords, type WorkspaceRecords } from './workspace-records';

const WORKSPACE_FACTORIES: Record<string, () => WorkspaceRecords> = {
  sample: () => createSampleWorkspace(new Date()),
  stress: createStressWorkspace,
  typical: () => generateWorkspace(WORKSPACE_SIZES.typical, 1),
  large: () => generateWorkspace(WORKSPACE_SIZES.large, 1),
};

/** Fills the driver's empty database with the workspace that `?workspace=` names. */
export function loadWorkspace(driver: DatabaseDriver, name: string): void {
  const createRecords = WORKSPACE_FACTORIES[name];
  if (!createRecords) {
    throw new Error(
      `workspace=${name} is not one of ${Object.keys(WORKSPACE_FACTORIES).join(', ')}`,
    );
  }
  const database = openDatabase(driver);
  insertRecords(database, createRecords());
  database.close();
}
