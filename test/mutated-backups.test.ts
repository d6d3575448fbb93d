import fc from 'fast-check';
import { importBackup } from '@/data/actions/import-backup';
import { expectBackupRoundTrip, importBackupBytes } from './backup-transfer';
import { buildFormula } from './builders';
import { createTestWorkspace } from './create-test-workspace';
import { applyMutation, generateMutation, readUnlessRefused } from './mutate-backup';
import { BACKUP_V1_TEXT } from './read-fixtures';
import { readWorkspaceContent } from './read-workspace-content';

const RUN_OPTIONS = { seed: 3, numRuns: Number(process.env.MUTATION_RUN_COUNT ?? 120) };

test('a backup that is cut short is refused, and nothing changes', async () => {
  const workspace = await createTestWorkspace({ formulas: [buildFormula('kept')] });
  const { database } = workspace.store.getState();
  const oldContent = readWorkspaceContent(database);
  const bytes = new TextEncoder().encode(BACKUP_V1_TEXT.trimEnd());

  await fc.assert(
    fc.asyncProperty(fc.nat(bytes.length - 1), (byteCount) =>
      expect(importBackupBytes(workspace, bytes.subarray(0, byteCount))).rejects.toMatchObject({
        name: 'RefusalError',
      }),
    ),
    RUN_OPTIONS,
  );

  expect(readWorkspaceContent(database)).toEqual(oldContent);
});

test('a mutated backup is refused, or imports to a workspace whose own backup restores it', async () => {
  const workspace = await createTestWorkspace();

  await fc.assert(
    fc.asyncProperty(generateMutation, async (mutation) => {
      const backup = readUnlessRefused(applyMutation(BACKUP_V1_TEXT, mutation));
      if (!backup) return;
      await importBackup(workspace, backup);
      await expectBackupRoundTrip(workspace);
    }),
    RUN_OPTIONS,
  );
});
