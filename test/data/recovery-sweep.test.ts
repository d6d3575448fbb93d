import { DATABASE_FILE_NAME } from '@/data/database/open-database';
import { selectRecordCount } from '@/data/repositories/record-count-repository';
import { listRestorePoints } from '@/data/restore-points/restore-point';
import { stageEmptyDatabase, stageRestorePoint } from '@/data/restore-points/swap-database';
import { takeRestorePoint } from '@/data/restore-points/take-restore-point';
import { launchWorkspace } from '@/data/workspace/launch-workspace';
import { buildFormula } from '@test/builders';
import { createTestWorkspace } from '@test/create-test-workspace';
import { FAULT_MODES } from '@test/sweep-faults';

const DAMAGED_FILES = ['', '-wal', '-shm'].map((suffix, index) => ({
  suffix,
  bytes: new Uint8Array(32).fill(index + 1),
}));

const RECOVERIES = [
  {
    name: 'restoring',
    formulaCount: 1,
    stage: (services, point) => stageRestorePoint(services, point, { isRecovery: true }),
  },
  { name: 'starting empty', formulaCount: 0, stage: stageEmptyDatabase },
];

async function setUpDamagedDatabase() {
  const { services } = await createTestWorkspace({ formulas: [buildFormula('iris')] });
  const driver = services.databaseDriver;
  await takeRestorePoint(services, 'automatic');
  for (const { suffix, bytes } of DAMAGED_FILES)
    driver.writeFile(DATABASE_FILE_NAME + suffix, bytes);
  return { services, driver, point: listRestorePoints(driver)[0] };
}

describe.each(FAULT_MODES)(
  'when any one operation of a recovery fails $mode',
  ({ isPersistent }) => {
    test.each(RECOVERIES)(
      '$name again succeeds, and keeps the damaged files together',
      async ({ stage, formulaCount }) => {
        let hasFaultFired = true;
        for (let operationIndex = 0; hasFaultFired; operationIndex += 1) {
          const { services, driver, point } = await setUpDamagedDatabase();
          const recoverWorkspace = () =>
            stage(services, point).then(() => launchWorkspace(services));

          driver.injectFault({ operationIndex, isPersistent });
          await Promise.allSettled([recoverWorkspace()]);
          hasFaultFired = driver.clearFault();
          const { database } = (await recoverWorkspace()).store.getState();

          expect(selectRecordCount(database, 'formulas')).toBe(formulaCount);
          expect(listRestorePoints(driver)).toContainEqual(point);
          for (const { suffix, bytes } of DAMAGED_FILES) {
            expect(driver.readFile(`kept-1.db${suffix}`)).toEqual(bytes);
          }
          driver.deleteAllFiles();
        }
      },
    );
  },
);
