import type { WorkspaceRecords } from '@dev/workspaces/workspace-records';
import { assertIntegrity } from '@/data/database/database-files';
import { closeWorkspace, launchWorkspace } from '@/data/workspace/launch-workspace';
import { loadWorkspaceState, type Workspace } from '@/data/workspace/workspace';
import { createTestWorkspace } from './create-test-workspace';
import { readWorkspaceContent } from './read-workspace-content';

type TestWorkspace = Awaited<ReturnType<typeof createTestWorkspace>>;

interface FaultSweep {
  records: WorkspaceRecords;
  /** Runs before the fault is injected. */
  prepare?(workspace: TestWorkspace): unknown;
  /** The write under test. It reports a failure by throwing. */
  write(workspace: TestWorkspace): unknown;
  /** Set when `write` closes the workspace. It then returns the one that it launches. */
  relaunches?: boolean;
  /** The migrations of the launch that checks the outcome; the current ones by default. */
  selectMigrations?(workspace: TestWorkspace): readonly string[];
}

export const FAULT_MODES = [
  { mode: 'once', isPersistent: false },
  { mode: 'persistently', isPersistent: true },
];

/**
 * Fails statement or file operation N of `write`, for every N, each time in a new workspace. The data
 * must then be wholly old or wholly new, in agreement with the store and with what `write` reported,
 * and pass SQLite's checks after a restart. Returns how many operations were failed.
 */
export async function sweepFaults(sweep: FaultSweep, isPersistent: boolean) {
  const { oldContent, content: newContent, isSaved } = await runTrial(sweep, Infinity, false);
  expect(isSaved).toBe(true);
  expect(newContent).not.toEqual(oldContent);

  for (let operationIndex = 0; ; operationIndex += 1) {
    const trial = await runTrial(sweep, operationIndex, isPersistent);
    if (!trial.hasFaultFired) return operationIndex;
    // After a failed relaunch the recovery screen is shown, which claims neither outcome.
    const failureContents = sweep.relaunches ? [oldContent, newContent] : [oldContent];
    const allowedContents = trial.isSaved ? [newContent] : failureContents;
    expect(allowedContents.map((content) => ({ operationIndex, content }))).toContainEqual({
      operationIndex,
      content: trial.content,
    });
  }
}

async function runTrial(sweep: FaultSweep, operationIndex: number, isPersistent: boolean) {
  const workspace = await createTestWorkspace(sweep.records);
  const { services } = workspace;
  await sweep.prepare?.(workspace);
  const oldContent = readWorkspaceContent(workspace.store.getState().database);

  services.databaseDriver.injectFault({ operationIndex, isPersistent });
  const [outcome] = await Promise.allSettled([(async () => sweep.write(workspace))()]);
  const hasFaultFired = services.databaseDriver.clearFault();

  if (!sweep.relaunches) expectStoreToMatchDatabase(workspace);
  else if (outcome.status === 'fulfilled') expectStoreToMatchDatabase(outcome.value as Workspace);

  await closeWorkspace(workspace);
  const restarted = await launchWorkspace(services, {
    migrations: sweep.selectMigrations?.(workspace),
  });
  const { database } = restarted.store.getState();
  await assertIntegrity(database);
  const content = readWorkspaceContent(database);
  const { databaseDriver } = services;
  databaseDriver.listFiles().forEach(databaseDriver.deleteFile);
  return { oldContent, content, hasFaultFired, isSaved: outcome.status === 'fulfilled' };
}

function expectStoreToMatchDatabase({ services, store }: Workspace) {
  const { database, materialsById, inventoryByMaterialId, settings } = store.getState();
  expect(loadWorkspaceState(services, database)).toMatchObject({
    materialsById,
    inventoryByMaterialId,
    settings,
  });
}
