import type { Services } from '@/shared/services';
import { deleteTemporaryFiles } from '../database/database-files';
import { MIGRATIONS } from '../database/migrations';
import { DATABASE_FILE_NAME, openDatabase, readSchemaVersion } from '../database/open-database';
import { DamagedDatabaseError } from '../database/storage-errors';
import { listRestorePoints } from '../restore-points/restore-point';
import { finishStagedSwap } from '../restore-points/swap-database';
import {
  takeRestorePointBefore,
  type ReplacementOptions,
} from '../restore-points/take-restore-point';
import { createWorkspace, type Workspace } from './workspace';

interface LaunchOptions extends ReplacementOptions {
  migrations?: readonly string[];
}

/** Opens the database as a launch does. A database that fails to open is left as it is. */
export async function launchWorkspace(
  services: Services,
  { migrations = MIGRATIONS, ...options }: LaunchOptions = {},
): Promise<Workspace> {
  const driver = services.databaseDriver;
  finishStagedSwap(driver);
  deleteTemporaryFiles(driver);

  const version = readSchemaVersion(driver, DATABASE_FILE_NAME);
  if (version === 0 && listRestorePoints(driver).length > 0) {
    throw new DamagedDatabaseError(`${DATABASE_FILE_NAME} is empty, but restore points exist`);
  }
  if (version > 0 && version < migrations.length) {
    await takeRestorePointBefore(services, 'migration', options);
  }

  const database = openDatabase(driver, DATABASE_FILE_NAME, migrations);
  try {
    return createWorkspace(services, database);
  } catch (error) {
    database.close();
    throw error;
  }
}

/** Closes the connection once a running import or restore point has finished. */
export function closeWorkspace({ store, mutex }: Workspace): Promise<void> {
  return mutex.runExclusive(async () => store.getState().database.close());
}
