import { assertIntegrity } from '@/data/database/database-files';
import { DATABASE_FILE_NAME } from '@/data/database/open-database';
import { launchWorkspace } from '@/data/workspace/launch-workspace';
import type { Workspace } from '@/data/workspace/workspace';
import { expectBackupRoundTrip, exportBackupBytes, importBackupBytes } from '@test/backup-transfer';
import { createTestWorkspace } from '@test/create-test-workspace';
import { createFakeServices } from '@test/fake-services';
import { BACKUP_V1_TEXT, DATABASE_V1_BYTES } from '@test/read-fixtures';

async function launchOnFixture() {
  const services = await createFakeServices();
  services.databaseDriver.writeFile(DATABASE_FILE_NAME, DATABASE_V1_BYTES);
  return launchWorkspace(services);
}

/** A later version may add fields, but keeps every value. */
async function expectEveryFixtureValue(workspace: Workspace) {
  const { schemaVersion, exportedAt, ...records } = JSON.parse(BACKUP_V1_TEXT);
  const exportedText = new TextDecoder().decode(await exportBackupBytes(workspace));
  expect(JSON.parse(exportedText)).toMatchObject(records);
}

function readSchema({ store }: Workspace) {
  return store.getState().database.getAll('SELECT name, sql FROM sqlite_schema ORDER BY name');
}

test('a version 1 backup imports with every value', async () => {
  const workspace = await createTestWorkspace();
  await importBackupBytes(workspace, new TextEncoder().encode(BACKUP_V1_TEXT));

  await expectEveryFixtureValue(workspace);
});

describe('a version 1 database', () => {
  test('opens with every value', async () => {
    await expectEveryFixtureValue(await launchOnFixture());
  });

  test("passes SQLite's checks", async () => {
    const { store } = await launchOnFixture();

    await expect(assertIntegrity(store.getState().database)).resolves.toBeUndefined();
  });

  test('migrates to the schema of a new installation', async () => {
    expect(readSchema(await launchOnFixture())).toEqual(readSchema(await createTestWorkspace()));
  });

  test('exports a backup that restores it', async () => {
    await expectBackupRoundTrip(await launchOnFixture());
  });
});
