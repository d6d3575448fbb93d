import { buildFormula } from '@test/builders';
import { createTestWorkspace } from '@test/create-test-workspace';
import { recordBackupExport } from '../actions/export-backup';
import { restoreWorkspace } from '../actions/restore-workspace';
import { updateFormulaFields } from '../actions/update-formula-fields';
import { MIGRATIONS } from '../database/migrations';
import { DATABASE_FILE_NAME, readSchemaVersion } from '../database/open-database';
import {
  DamagedDatabaseError,
  NewerDatabaseError,
  RestorePointError,
} from '../database/storage-errors';
import { selectBackupStatus } from '../repositories/backup-status-repository';
import { selectFormula } from '../repositories/formula-repository';
import { listRestorePoints } from '../restore-points/restore-point';
import { stageEmptyDatabase, stageRestorePoint } from '../restore-points/swap-database';
import { takeRestorePoint } from '../restore-points/take-restore-point';
import { closeWorkspace, launchWorkspace } from './launch-workspace';
import type { Workspace } from './workspace';

const GARBAGE = new Uint8Array(4096).fill(7);
const NEXT_MIGRATIONS = [...MIGRATIONS, 'CREATE TABLE clients (id TEXT PRIMARY KEY)'];
const COPY_FAULT = { matches: ({ method }: { method: string }) => method === 'copyDatabase' };

/** The formula is named "Old" in the only restore point, and "New" in the database. */
async function setUpWorkspace() {
  const workspace = await createTestWorkspace({
    formulas: [buildFormula('iris', [], { name: 'Old' })],
  });
  const { services } = workspace;
  await takeRestorePoint(services, 'automatic');
  updateFormulaFields(workspace, 'iris', { name: 'New' });
  const driver = services.databaseDriver;
  return { workspace, services, driver, point: listRestorePoints(driver)[0] };
}

function readName({ store }: Workspace) {
  return selectFormula(store.getState().database, 'iris')?.name;
}

async function restoreLatestPoint(workspace: Workspace, options = {}) {
  const [point] = listRestorePoints(workspace.services.databaseDriver);
  await restoreWorkspace(workspace, point, options);
  await closeWorkspace(workspace);
  return launchWorkspace(workspace.services);
}

describe('a restore', () => {
  test('brings back the data of the restore point', async () => {
    const { workspace } = await setUpWorkspace();

    expect(readName(await restoreLatestPoint(workspace))).toBe('Old');
  });

  test('can itself be reverted', async () => {
    const { workspace } = await setUpWorkspace();
    const restored = await restoreLatestPoint(workspace);

    expect(readName(await restoreLatestPoint(restored))).toBe('New');
  });

  test('leaves only the database and its restore points', async () => {
    const { workspace, driver } = await setUpWorkspace();

    await restoreLatestPoint(workspace);

    const fileNames = driver.listFiles().filter((name) => !name.startsWith('restore-point_'));
    expect(fileNames).toEqual([DATABASE_FILE_NAME]);
  });

  test('keeps the date of the last export', async () => {
    const { workspace, services } = await setUpWorkspace();
    recordBackupExport(workspace);

    const { database } = (await restoreLatestPoint(workspace)).store.getState();

    expect(selectBackupStatus(database).exportedAt).toBe(services.getCurrentTime().getTime());
  });

  test.each([
    { damage: 'overwritten', bytes: GARBAGE },
    { damage: 'emptied', bytes: new Uint8Array() },
  ])('refuses a restore point that was $damage', async ({ bytes }) => {
    const { workspace, services, driver, point } = await setUpWorkspace();
    driver.writeFile(point.fileName, bytes);

    await expect(restoreWorkspace(workspace, point)).rejects.toThrow('restore point is damaged');
    expect(readName(await launchWorkspace(services))).toBe('New');
  });

  test('stops when the current data cannot be copied first', async () => {
    const { workspace, services, driver, point } = await setUpWorkspace();
    driver.injectFault({ ...COPY_FAULT, operationIndex: 1 });

    await expect(restoreWorkspace(workspace, point)).rejects.toThrow(RestorePointError);
    expect(readName(await launchWorkspace(services))).toBe('New');
  });

  test('keeps the replaced file when told to go on without a restore point', async () => {
    const { workspace, driver } = await setUpWorkspace();
    driver.injectFault({ ...COPY_FAULT, operationIndex: 1 });

    await restoreLatestPoint(workspace, { allowsMissingRestorePoint: true });

    expect(selectFormula(driver.open('kept-1.db'), 'iris')?.name).toBe('New');
  });
});

describe('a damaged database', () => {
  test('fails the launch and is left as it is', async () => {
    const { services, driver } = await setUpWorkspace();
    driver.writeFile(DATABASE_FILE_NAME, GARBAGE);

    await expect(launchWorkspace(services)).rejects.toThrow('not a database');
    expect(driver.readFile(DATABASE_FILE_NAME)).toEqual(GARBAGE);
  });

  test('is not taken for a fresh install when it is empty', async () => {
    const { services, driver } = await setUpWorkspace();
    driver.writeFile(DATABASE_FILE_NAME, new Uint8Array());

    await expect(launchWorkspace(services)).rejects.toThrow(DamagedDatabaseError);
  });

  test('is replaced by a restore point, and kept aside with its -wal and -shm files', async () => {
    const { services, driver, point } = await setUpWorkspace();
    const suffixes = ['', '-wal', '-shm'];
    suffixes.forEach((suffix) => driver.writeFile(DATABASE_FILE_NAME + suffix, GARBAGE));

    await stageRestorePoint(services, point, { isRecovery: true });

    expect(readName(await launchWorkspace(services))).toBe('Old');
    expect(suffixes.map((suffix) => driver.readFile(`kept-1.db${suffix}`))).toEqual(
      Array(3).fill(GARBAGE),
    );
  });

  test('never overwrites one that was kept aside earlier', async () => {
    const { services, driver } = await setUpWorkspace();
    driver.writeFile('kept-1.db', new Uint8Array([1]));
    driver.writeFile(DATABASE_FILE_NAME, GARBAGE);

    await stageEmptyDatabase(services);
    await launchWorkspace(services);

    expect(['kept-1.db', 'kept-2.db'].map(driver.readFile)).toEqual([new Uint8Array([1]), GARBAGE]);
  });
});

describe('a migration', () => {
  test('is preceded by a restore point of the old version', async () => {
    const { services, driver } = await setUpWorkspace();

    await launchWorkspace(services, { migrations: NEXT_MIGRATIONS });

    const [{ reason, fileName }] = listRestorePoints(driver);
    expect([reason, readSchemaVersion(driver, fileName)]).toEqual(['migration', MIGRATIONS.length]);
  });

  test('does not run when its restore point fails', async () => {
    const { services, driver } = await setUpWorkspace();
    driver.injectFault(COPY_FAULT);

    const launch = launchWorkspace(services, { migrations: NEXT_MIGRATIONS });

    await expect(launch).rejects.toThrow(RestorePointError);
    expect(readSchemaVersion(driver, DATABASE_FILE_NAME)).toBe(MIGRATIONS.length);
  });

  test('runs without a restore point once the user has agreed', async () => {
    const { services, driver } = await setUpWorkspace();
    driver.injectFault(COPY_FAULT);

    await launchWorkspace(services, {
      migrations: NEXT_MIGRATIONS,
      allowsMissingRestorePoint: true,
    });

    expect(readSchemaVersion(driver, DATABASE_FILE_NAME)).toBe(NEXT_MIGRATIONS.length);
  });
});

test('a database from a newer version is refused and left as it is', async () => {
  const { services, driver } = await setUpWorkspace();
  await launchWorkspace(services, { migrations: NEXT_MIGRATIONS });
  const bytes = driver.readFile(DATABASE_FILE_NAME);

  await expect(launchWorkspace(services)).rejects.toThrow(NewerDatabaseError);
  expect(driver.readFile(DATABASE_FILE_NAME)).toEqual(bytes);
});
