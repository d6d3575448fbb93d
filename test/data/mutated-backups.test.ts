import fc from 'fast-check';
import { buildBatchRecord } from '@dev/workspaces/build-batch-record';
import { importBackup } from '@/data/actions/import-backup';
import { buildBackup } from '@test/backup-builders';
import { expectBackupRoundTrip, importBackupBytes } from '@test/backup-transfer';
import { buildFormula } from '@test/builders';
import { createTestWorkspace } from '@test/create-test-workspace';
import { applyMutation, generateMutation, readUnlessRefused } from '@test/mutate-backup';
import { BACKUP_V1_TEXT } from '@test/read-fixtures';
import { readWorkspaceContent } from '@test/read-workspace-content';

const RUN_OPTIONS = { seed: 3, numRuns: Number(process.env.MUTATION_RUN_COUNT ?? 50) };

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

test.each([5e-324, 1e-320, 9e-7])('a row of %d parts is refused', (parts) => {
  const formula = buildFormula('Iris', [{ materialId: 'lemon' }]);
  const formulas = [{ ...formula, items: [{ ...formula.items[0], parts }] }];

  expect(() => buildBackup({ formulas })).toThrow(
    'Row 1 of “Iris”: a row needs either 0 parts or at least 0.000001.',
  );
});

test.each([
  ['lines', 502, 'a batch can have at most 500 rows'],
  ['steps', 20_001, 'a weighing can have at most 20,000 steps'],
])('a batch with too many %s is refused', (field, count, fault) => {
  const formula = buildFormula('Iris', [{ materialId: 'lemon' }]);
  const record = buildBatchRecord(formula);
  const batchRecords = [{ ...record, [field]: Array(count).fill(record[field][0]) }];

  expect(() => buildBackup({ formulas: [formula], batchRecords })).toThrow(
    `Batch of “Iris”: ${fault}.`,
  );
});
