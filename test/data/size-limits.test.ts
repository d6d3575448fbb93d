import { buildBatchRecord } from '@dev/workspaces/build-batch-record';
import { addRows } from '@/data/actions/add-rows';
import { cloneTrial } from '@/data/actions/clone-trial';
import { createFormula } from '@/data/actions/create-formula';
import { createFormulaFromCopy } from '@/data/actions/create-formula-from-copy';
import { deleteFormula } from '@/data/actions/delete-formula';
import { deleteMaterial } from '@/data/actions/delete-material';
import { expandAccordRow } from '@/data/actions/expand-accord-row';
import { importRecords } from '@/data/actions/import-records';
import { removeRow } from '@/data/actions/remove-row';
import { saveAsPoured } from '@/data/actions/save-as-poured';
import { saveMaterial } from '@/data/actions/save-material';
import { stepHistory } from '@/data/actions/step-history';
import { swapRow } from '@/data/actions/swap-row';
import { undeleteFormula } from '@/data/actions/undelete-formula';
import { undeleteMaterial } from '@/data/actions/undelete-material';
import { updateRowFields } from '@/data/actions/update-row-fields';
import { requireFormula } from '@/data/workspace/load-composition';
import type { Workspace } from '@/data/workspace/workspace';
import { readImport } from '@/features/import/reading/read-import';
import { SIZE_LIMITS } from '@/shared/formulation/size-limits';
import { RefusalError } from '@/shared/refusal-error';
import { buildBackup, buildBackupText } from '@test/backup-builders';
import { expectBackupRoundTrip, exportBackupBytes, importBackupBytes } from '@test/backup-transfer';
import { buildAccordChain, buildFormula, buildMaterial } from '@test/builders';
import { createTestWorkspace } from '@test/create-test-workspace';
import { readWorkspaceContent } from '@test/read-workspace-content';

const HEDIONE = { materialId: 'hedione', tier: 'Heart' } as const;
const NESTED_JSON = '['.repeat(200_000) + ']'.repeat(200_000);

const accord = buildFormula('accord', [HEDIONE, { materialId: 'lemon' }]);
const blend = buildFormula('blend', [{ accordFormulaId: 'accord' }, HEDIONE]);
const RECORDS = {
  materials: [buildMaterial('orris')],
  formulas: [accord, blend],
  batchRecords: [buildBatchRecord(accord, { finishedAt: accord.createdAt })],
};

/** Each write adds to what a limit counts. It receives the result of `prepare`. */
const WRITES = {
  'adding a row': { write: (workspace) => addRows(workspace, 'blend', [HEDIONE]) },
  'adding a row to an accord in use': {
    write: (workspace) => addRows(workspace, 'accord', [HEDIONE]),
  },
  'swapping a row for an accord': {
    prepare: (workspace) => cloneTrial(workspace, 'accord').id,
    write: (workspace, accordFormulaId) =>
      swapRow(workspace, 'blend', 'blend-1', { accordFormulaId }),
  },
  Expand: { write: (workspace) => expandAccordRow(workspace, 'blend', 'blend-0') },
  "an edit's Undo": {
    prepare: (workspace) => removeRow(workspace, 'blend', 'blend-1'),
    write: (workspace) => stepHistory(workspace, 'blend', 'undo'),
  },
  'a new formula': { write: (workspace) => createFormula(workspace, 'Iris', 'weight') },
  'a clone': { write: (workspace) => cloneTrial(workspace, 'blend') },
  'a copy': { write: (workspace) => createFormulaFromCopy(workspace, 'blend') },
  'saving as poured': { write: (workspace) => saveAsPoured(workspace, 'accord-batch') },
  "the Undo of a formula's deletion": {
    prepare: (workspace) => deleteFormula(workspace, 'blend'),
    write: undeleteFormula,
  },
  'a new material': { write: (workspace) => saveMaterial(workspace, buildMaterial('oud')) },
  "the Undo of a material's deletion": {
    prepare: (workspace) => deleteMaterial(workspace, 'orris'),
    write: undeleteMaterial,
  },
  'an import': {
    write: (workspace) =>
      importRecords(workspace, {
        materials: [buildMaterial('oud')],
        inventory: [],
        formulas: [buildFormula('imported', [HEDIONE, HEDIONE, HEDIONE])],
      }),
  },
  'a backup import': { prepare: exportBackupBytes, write: importBackupBytes },
};

const LIMIT_MESSAGES = {
  rowsPerFormula: 'at most 500 rows',
  rowsWithAccords: 'at most 3,000 rows together',
  rowsPerWorkspace: 'at most 300,000 rows',
  formulas: 'at most 20,000 formulas',
  materials: 'at most 20,000 materials',
};

/** The limit, the write, and the count that the write reaches. */
const LIMIT_CASES = [
  ['rowsPerFormula', 'adding a row', 3],
  ['rowsPerFormula', 'Expand', 3],
  ['rowsPerFormula', 'an import', 3],
  ['rowsWithAccords', 'adding a row', 5],
  ['rowsWithAccords', 'adding a row to an accord in use', 5],
  ['rowsWithAccords', 'swapping a row for an accord', 6],
  ['rowsWithAccords', "an edit's Undo", 4],
  ['rowsWithAccords', "the Undo of a formula's deletion", 4],
  ['rowsWithAccords', 'a backup import', 4],
  ['rowsPerWorkspace', 'adding a row', 5],
  ['rowsPerWorkspace', 'Expand', 5],
  ['rowsPerWorkspace', "an edit's Undo", 4],
  ['rowsPerWorkspace', 'a clone', 6],
  ['rowsPerWorkspace', 'a copy', 6],
  ['rowsPerWorkspace', 'saving as poured', 6],
  ['rowsPerWorkspace', "the Undo of a formula's deletion", 4],
  ['rowsPerWorkspace', 'an import', 7],
  ['rowsPerWorkspace', 'a backup import', 4],
  ['formulas', 'a new formula', 3],
  ['formulas', 'a clone', 3],
  ['formulas', 'a copy', 3],
  ['formulas', 'saving as poured', 3],
  ['formulas', "the Undo of a formula's deletion", 2],
  ['formulas', 'an import', 3],
  ['formulas', 'a backup import', 2],
  ['materials', 'a new material', 2],
  ['materials', "the Undo of a material's deletion", 1],
  ['materials', 'an import', 2],
  ['materials', 'a backup import', 1],
] as const;

async function expectRefusal(workspace: Workspace, write: () => unknown, message: string) {
  const { database } = workspace.store.getState();
  const oldContent = readWorkspaceContent(database);
  await expect((async () => write())()).rejects.toMatchObject({
    name: 'RefusalError',
    message: expect.stringContaining(message),
  });
  expect(readWorkspaceContent(database)).toEqual(oldContent);
}

afterEach(() => jest.restoreAllMocks());

// The limits are lowered, because a workspace at the real ones takes seconds to build.
describe.each(LIMIT_CASES)('the limit on %s and %s', (limitName, writeName, reachedCount) => {
  async function setUpWrite(limit: number) {
    const workspace = await createTestWorkspace(RECORDS);
    const prepared = await WRITES[writeName].prepare?.(workspace);
    jest.replaceProperty(SIZE_LIMITS, limitName, limit);
    return { workspace, write: () => WRITES[writeName].write(workspace, prepared) };
  }

  test('reaching it is allowed, and the backup still imports', async () => {
    const { workspace, write } = await setUpWrite(reachedCount);
    await write();

    await expectBackupRoundTrip(workspace);
  });

  test('passing it is refused, and nothing changes', async () => {
    const { workspace, write } = await setUpWrite(reachedCount - 1);

    await expectRefusal(workspace, write, LIMIT_MESSAGES[limitName]);
  });
});

describe('more than 1,000,000 parts in a row', () => {
  const oversized = { ...accord, items: [{ ...accord.items[0], parts: 1_000_001 }] };

  test('is refused in an edit', async () => {
    const workspace = await createTestWorkspace(RECORDS);
    const writeRow = () => updateRowFields(workspace, 'blend', 'blend-0', { parts: 1_000_001 });

    await expectRefusal(workspace, writeRow, '1000000');
  });

  test('is refused in an import', async () => {
    const workspace = await createTestWorkspace();
    const writeRow = () =>
      importRecords(workspace, { materials: [], inventory: [], formulas: [oversized] });

    await expectRefusal(workspace, writeRow, '1000000');
  });

  test('is refused in a backup', () => {
    expect(() => buildBackup({ formulas: [oversized] })).toThrow('is above 1,000,000');
  });
});

describe('accords that reuse one another 300 times at each of 8 levels', () => {
  const formulas = buildAccordChain(8, 300);

  test('expand to their one material', async () => {
    const workspace = await createTestWorkspace({ formulas });
    expandAccordRow(workspace, 'level-0', 'level-0-0');

    const [item] = requireFormula(workspace.store.getState(), 'level-0').items;
    expect(item).toMatchObject({ materialId: 'hedione', parts: 1 });
  });

  test('cannot gain a ninth level', async () => {
    const workspace = await createTestWorkspace({ formulas: [...formulas, accord] });
    const writeRow = () =>
      swapRow(workspace, 'level-8', 'level-8-0', { accordFormulaId: 'accord' });

    await expectRefusal(workspace, writeRow, 'at most 8 deep');
  });
});

test('a backup of accords that reuse one another 500 times at each of 8 levels is refused', () => {
  expect(() => buildBackup({ formulas: buildAccordChain(8, 500) })).toThrow(
    'at most 3,000 rows together',
  );
});

describe('deeply nested JSON', () => {
  test.each(
    [
      NESTED_JSON,
      `{"formulas":${NESTED_JSON}}`,
      `[{"name":${NESTED_JSON}}]`,
      '{"a":'.repeat(200_000) + '1' + '}'.repeat(200_000),
    ].map((text) => [text.slice(0, 14), text]),
  )('is refused by the import: %s…', (_, text) => {
    expect(() => readImport(text)).toThrow(RefusalError);
  });

  test("is refused as a backup's value", async () => {
    const workspace = await createTestWorkspace(RECORDS);
    const text = buildBackupText({ formulas: [{ ...accord, notes: 'NESTED' }] });
    const bytes = new TextEncoder().encode(text.replace('"NESTED"', NESTED_JSON));

    await expectRefusal(workspace, () => importBackupBytes(workspace, bytes), 'note is not valid');
  });
});
