import { openDatabase } from '@/data/database/open-database';
import type { DatabaseDriver } from '@/shared/database-driver';
import { generateWorkspace, WORKSPACE_SIZES } from './generate-workspace';
import { createSampleWorkspace } from './sample-workspace';
import { createStressWorkspace } from './stress-workspace';
import { insertRecords, type WorkspaceRecords } from './workspace-records';

const WORKSPACE_FACTORIES: Record<string, (seed: number) => WorkspaceRecords> = {
  sample: () => createSampleWorkspace(new Date()),
  stress: createStressWorkspace,
  typical: (seed) => generateWorkspace(WORKSPACE_SIZES.typical, seed),
  large: (seed) => generateWorkspace(WORKSPACE_SIZES.large, seed),
};

/** Fills the driver's empty database with the workspace that `?workspace=` names. */
export function loadWorkspace(driver: DatabaseDriver, name: string, seed = 1): void {
  const createRecords = WORKSPACE_FACTORIES[name];
  if (!createRecords) {
    throw new Error(
      `workspace=${name} is not one of ${Object.keys(WORKSPACE_FACTORIES).join(', ')}`,
    );
  }
  const database = openDatabase(driver);
  insertRecords(database, createRecords(seed));
  database.close();
}
