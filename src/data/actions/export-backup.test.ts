import { buildFormula } from '@test/builders';
import { createTestWorkspace } from '@test/create-test-workspace';
import { SIZE_LIMITS } from '@/shared/formulation/size-limits';
import { createBackupFile } from './export-backup';

afterEach(() => jest.restoreAllMocks());

test('names the file after the local date', async () => {
  const workspace = await createTestWorkspace();
  workspace.services.device.currentTime = new Date(2027, 2, 5, 23, 30);

  expect((await createBackupFile(workspace)).name).toBe('Mouillette backup 2027-03-05.json');
});

test('refuses a backup that has more bytes than import accepts', async () => {
  const workspace = await createTestWorkspace({
    formulas: [buildFormula('iris', [], { notes: '香'.repeat(1000) })],
  });
  jest.replaceProperty(SIZE_LIMITS as { backupBytes: number }, 'backupBytes', 3000);

  await expect(createBackupFile(workspace)).rejects.toThrow('A backup can be at most');
});
