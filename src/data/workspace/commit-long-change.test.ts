import { buildFormula } from '@test/builders';
import { createTestWorkspace } from '@test/create-test-workspace';
import { selectRecordCount } from '../repositories/record-count-repository';
import { commitChange } from './commit-change';
import { commitLongChange } from './commit-long-change';
import type { Workspace, WorkspaceState } from './workspace';

const records = { formulas: [buildFormula('iris'), buildFormula('fig')] };

function* deleteFormulas({ database }: WorkspaceState) {
  database.run("DELETE FROM formulas WHERE id = 'iris'");
  yield 0.5;
  database.run("DELETE FROM formulas WHERE id = 'fig'");
}

function countFormulas({ store }: Workspace) {
  return selectRecordCount(store.getState().database, 'formulas');
}

// Every step then appears to outlast a chunk.
beforeEach(() => {
  let time = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => (time += 1000));
});
afterEach(() => jest.restoreAllMocks());

test('reports the progress between chunks', async () => {
  const reportProgress = jest.fn();

  await commitLongChange(await createTestWorkspace(records), deleteFormulas, reportProgress);

  expect(reportProgress.mock.calls).toEqual([[0.5]]);
});

test('rolls back earlier chunks when a later one fails', async () => {
  const workspace = await createTestWorkspace(records);

  const change = commitLongChange(
    workspace,
    deleteFormulas,
    workspace.services.databaseDriver.failNextWrite,
  );

  await expect(change).rejects.toThrow('disk I/O error');
  expect(countFormulas(workspace)).toBe(2);
});

test('refuses a write between its chunks, and still commits', async () => {
  const workspace = await createTestWorkspace(records);
  const write = jest.fn();

  await commitLongChange(workspace, deleteFormulas, () =>
    expect(() => commitChange(workspace, write)).toThrow('within a transaction'),
  );

  expect(write).not.toHaveBeenCalled();
  expect(countFormulas(workspace)).toBe(0);
});

test('runs after an earlier long change that failed', async () => {
  const workspace = await createTestWorkspace(records);
  workspace.services.databaseDriver.failNextWrite();

  const outcomes = await Promise.allSettled([
    commitLongChange(workspace, deleteFormulas),
    commitLongChange(workspace, deleteFormulas),
  ]);

  expect(outcomes.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
});
