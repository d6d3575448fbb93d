import { addDays } from 'date-fns/addDays';
import { act, screen, waitFor } from 'expo-router/testing-library';
import { AppState } from 'react-native';
import { updateFormulaFields } from '@/data/actions/update-formula-fields';
import { DATABASE_FILE_NAME } from '@/data/database/open-database';
import { selectFormula } from '@/data/repositories/formula-repository';
import { listRestorePoints } from '@/data/restore-points/restore-point';
import { takeRestorePoint } from '@/data/restore-points/take-restore-point';
import { buildBackupText } from '@test/backup-builders';
import { buildFormula, buildMaterial } from '@test/builders';
import { createTestWorkspace } from '@test/create-test-workspace';
import { TEST_TIME } from '@test/fake-services';
import { launchApp, pressControl } from '@test/render-app';

const DISK_FULL = 'database or disk is full';
const REMINDER = 'Time for a backup';

/** The formula is named "Iris old" in the only restore point, and "Iris new" in the database. */
async function setUpDevice() {
  const workspace = await createTestWorkspace({
    materials: [buildMaterial('orris')],
    formulas: [buildFormula('iris', [{ materialId: 'orris' }], { name: 'Iris old' })],
  });
  const { services, store } = workspace;
  await takeRestorePoint(services, 'automatic');
  updateFormulaFields(workspace, 'iris', { name: 'Iris new' });
  services.device.fileToPick = {
    name: 'backup.json',
    content: buildBackupText({
      materials: [buildMaterial('fig leaf')],
      formulas: [buildFormula('iris', [{ materialId: 'fig leaf' }], { name: 'Iris imported' })],
    }),
  };
  return {
    services,
    driver: services.databaseDriver,
    readName: () => selectFormula(store.getState().database, 'iris')?.name,
    advanceDays: (dayCount: number) => (services.device.currentTime = addDays(TEST_TIME, dayCount)),
  };
}

describe('backup', () => {
  test('the review shows what the file holds beside what it will replace', async () => {
    const { services } = await setUpDevice();
    services.device.fileToPick = { name: 'backup.json', content: buildBackupText() };
    await launchApp(services, '/settings');

    await pressControl(/Import backup/);

    expect(
      await screen.findByLabelText('Formulas and trials: 1 on this phone, 0 in the backup'),
    ).toBeOnTheScreen();
  });

  test('a list that was open before an import shows the imported formulas', async () => {
    await launchApp((await setUpDevice()).services);
    await pressControl('Settings');

    await pressControl(/Import backup/);
    await pressControl('Replace everything');

    expect(await screen.findByText('Iris imported')).toBeOnTheScreen();
  });

  test('an import whose restore point fails goes on only when told to', async () => {
    const { services, driver, readName } = await setUpDevice();
    await launchApp(services, '/settings');
    await pressControl(/Import backup/);
    driver.injectFault({ matches: ({ method }) => method === 'copyDatabase', isPersistent: true });

    await pressControl('Replace everything');
    await screen.findByText('Go on without a restore point?');
    expect(readName()).toBe('Iris new');
    await pressControl('Go on without one');

    await waitFor(() => expect(readName()).toBe('Iris imported'));
  });

  test('an import on a full disk names the cause', async () => {
    const { services, driver } = await setUpDevice();
    await launchApp(services, '/settings');
    await pressControl(/Import backup/);
    driver.injectFault({ matches: ({ sql }) => sql === 'COMMIT', message: DISK_FULL });

    await pressControl('Replace everything');

    expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
  });

  test('an export that could not be shared is not counted', async () => {
    const { services } = await setUpDevice();
    services.device.isSharingAvailable = false;
    await launchApp(services, '/settings');

    await pressControl(/Export full backup/);

    await screen.findByText(/Sharing isn't available/);
    expect(await screen.findByText('Not exported yet')).toBeOnTheScreen();
  });

  test('exported files are cleared at the next launch', async () => {
    const { services } = await setUpDevice();
    services.device.exportedFiles.set('backup.json', '{}');

    await launchApp(services, '/toolkit');

    expect(services.device.exportedFiles.size).toBe(0);
  });
});

describe('the reminder', () => {
  test('is absent 29 days after a change', async () => {
    const { services, advanceDays } = await setUpDevice();
    advanceDays(29);

    await launchApp(services);

    await screen.findByText('Iris new');
    expect(screen.queryByText(REMINDER)).toBeNull();
  });

  test.each(['Export backup', 'Dismiss the backup reminder'])(
    'appears after 30 days, and goes with "%s"',
    async (buttonName) => {
      const { services, advanceDays } = await setUpDevice();
      advanceDays(30);
      await launchApp(services);
      await screen.findByText(REMINDER);

      await pressControl(buttonName);

      await waitFor(() => expect(screen.queryByText(REMINDER)).toBeNull());
    },
  );
});

describe('restore points', () => {
  test('one is taken after the launch', async () => {
    const { services, driver, advanceDays } = await setUpDevice();
    advanceDays(1);
    await launchApp(services, '/toolkit');

    await act(() => jest.advanceTimersByTimeAsync(2000));

    expect(listRestorePoints(driver)).toHaveLength(2);
  });

  test('one is taken when the app goes to the background', async () => {
    const { services, driver, advanceDays } = await setUpDevice();
    const addListener = jest.mocked(AppState.addEventListener).mockClear();
    await launchApp(services, '/toolkit');
    advanceDays(1);

    await act(async () => addListener.mock.calls.forEach(([, listener]) => listener('background')));

    expect(listRestorePoints(driver)).toHaveLength(2);
  });

  test('restoring one brings its data back', async () => {
    const { services, readName } = await setUpDevice();
    await launchApp(services, '/restore-points');

    await pressControl(/1 formula · 1 custom material/);
    await pressControl('Restore');

    await screen.findByText('Your work has been restored');
    expect(readName()).toBe('Iris old');
  });
});

describe('recovery', () => {
  test('Retry opens a database that failed once', async () => {
    const { services, driver } = await setUpDevice();
    driver.injectFault({ matches: ({ method }) => method === 'open' });
    await launchApp(services);
    await screen.findByText("Couldn't open your work");

    await pressControl('Retry');

    expect(await screen.findByText('Iris new')).toBeOnTheScreen();
  });

  test('a damaged database can be replaced by a restore point', async () => {
    const { services, driver } = await setUpDevice();
    driver.writeFile(DATABASE_FILE_NAME, new Uint8Array(4096).fill(7));
    await launchApp(services);
    await screen.findByText('Your data is damaged');

    await pressControl(/1 formula/);
    await pressControl('Restore');

    expect(await screen.findByText('Iris old')).toBeOnTheScreen();
  });

  test('a damaged database can be set aside to start empty', async () => {
    const { services, driver } = await setUpDevice();
    driver.writeFile(DATABASE_FILE_NAME, new Uint8Array(4096).fill(7));
    await launchApp(services);

    await pressControl(/Then import a backup/);
    await pressControl('Start with none');

    expect(await screen.findByText('No formulas yet')).toBeOnTheScreen();
  });

  test('a database from a newer version offers no restore point', async () => {
    const { services, driver } = await setUpDevice();
    driver.open(DATABASE_FILE_NAME).execute('PRAGMA user_version = 99');

    await launchApp(services);

    await screen.findByText('Update Mouillette');
    expect(screen.queryByText(/1 formula/)).toBeNull();
  });

  test('a full disk is named', async () => {
    const { services, driver } = await setUpDevice();
    driver.injectFault({ message: DISK_FULL, isPersistent: true });

    await launchApp(services);

    expect(await screen.findByText('Storage is full')).toBeOnTheScreen();
  });

  test('after a screen has crashed, Retry leads to the formulas', async () => {
    const { services, driver } = await setUpDevice();
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
    driver.injectFault({ matches: ({ sql }) => sql.includes('formula_items'), isPersistent: true });
    await launchApp(services, '/formulas/iris/bench');
    await screen.findByText('Something went wrong');
    driver.clearFault();
    consoleError.mockRestore();

    await pressControl('Retry');

    await screen.findByText('Iris new');
    expect(screen).toHavePathname('/');
  });
});
