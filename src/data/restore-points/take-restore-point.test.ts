import { addMinutes } from 'date-fns/addMinutes';
import { buildFormula, buildMaterial } from '@test/builders';
import { createTestWorkspace } from '@test/create-test-workspace';
import { TEST_TIME } from '@test/fake-services';
import { updateFormulaFields } from '../actions/update-formula-fields';
import { DATABASE_FILE_NAME } from '../database/open-database';
import { commitLongChange } from '../workspace/commit-long-change';
import { listRestorePoints } from './restore-point';
import { takeDueRestorePoint, takeRestorePoint } from './take-restore-point';

async function setUpWorkspace() {
  const workspace = await createTestWorkspace({
    formulas: [buildFormula('iris'), buildFormula('fig')],
    materials: [buildMaterial('orris')],
  });
  const { device, databaseDriver: driver } = workspace.services;
  const setClock = (minutes: number) => (device.currentTime = addMinutes(TEST_TIME, minutes));
  return {
    workspace,
    driver,
    setClock,
    async editAndLeave(minutes: number) {
      setClock(minutes);
      updateFormulaFields(workspace, 'iris', { notes: `Minute ${minutes}` });
      await takeDueRestorePoint(workspace);
    },
  };
}

test('lists a restore point with its date and counts', async () => {
  const { driver, editAndLeave } = await setUpWorkspace();

  await editAndLeave(0);

  expect(listRestorePoints(driver)).toMatchObject([
    { reason: 'automatic', createdAt: Date.parse(TEST_TIME), formulaCount: 2, materialCount: 1 },
  ]);
});

test('takes none while the data is unchanged', async () => {
  const { workspace, driver, setClock, editAndLeave } = await setUpWorkspace();
  await editAndLeave(0);

  setClock(60);
  await takeDueRestorePoint(workspace);

  expect(listRestorePoints(driver)).toHaveLength(1);
});

test.each([
  { minutes: 14, expectedCount: 1 },
  { minutes: 15, expectedCount: 2 },
  { minutes: -600, expectedCount: 2 },
])('has $expectedCount after a change at minute $minutes', async ({ minutes, expectedCount }) => {
  const { driver, editAndLeave } = await setUpWorkspace();
  await editAndLeave(0);

  await editAndLeave(minutes);

  expect(listRestorePoints(driver)).toHaveLength(expectedCount);
});

test('prunes the oldest restore points of a day', async () => {
  const { driver, editAndLeave } = await setUpWorkspace();

  for (const minutes of [0, 15, 30, 45, 60]) await editAndLeave(minutes);

  expect(listRestorePoints(driver).map((point) => point.sequenceNumber)).toEqual([5, 4, 3, 2]);
});

test('neither keeps nor prunes anything when the copy fails its check', async () => {
  const { workspace, driver, editAndLeave } = await setUpWorkspace();
  for (const minutes of [0, 15, 30, 45]) await editAndLeave(minutes);
  const fileNames = driver.listFiles();
  const bytes = driver.readFile(DATABASE_FILE_NAME) as Uint8Array;
  driver.writeFile(DATABASE_FILE_NAME, bytes.fill(7, bytes.length - 8192));

  await expect(takeRestorePoint(workspace.services, 'automatic')).rejects.toThrow();

  expect(driver.listFiles().sort()).toEqual(fileNames.sort());
});

test('waits for a running import instead of copying half of it', async () => {
  const { workspace, driver } = await setUpWorkspace();

  await Promise.all([
    commitLongChange(workspace, function* ({ database }) {
      database.run('DELETE FROM formulas');
      yield 0.5;
      database.run('DELETE FROM materials');
    }),
    takeDueRestorePoint(workspace),
  ]);

  expect(listRestorePoints(driver)).toMatchObject([{ formulaCount: 0, materialCount: 0 }]);
});

test('leaves cascades working on the open database', async () => {
  const { workspace, editAndLeave } = await setUpWorkspace();
  const { database } = workspace.store.getState();
  await editAndLeave(0);

  database.run('DELETE FROM formulas');

  expect(database.getAll('SELECT * FROM formula_items')).toEqual([]);
});
