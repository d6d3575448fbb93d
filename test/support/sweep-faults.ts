import type { WorkspaceRecords } from '@dev/workspaces/workspace-records';
import { updateSettings } from '@/data/actions/update-settings';
import { assertIntegrity } from '@/data/database/database-files';
import { MIGRATIONS } from '@/data/database/migrations';
import { DATABASE_FILE_NAME, readSchemaVersion } from '@/data/database/open-database';
import { closeWorkspace, launchWorkspace } from '@/data/workspace/launch-workspace';
import type { Workspace } from '@/data/workspace/workspace';
import { createTestWorkspace } from './create-test-workspace';
import { expectStoreToMatchDatabase, readWorkspaceContent } from './read-workspace-content';

type TestWorkspace = Awaited<ReturnType<typeof createTestWorkspace>>;

interface FaultSweep {
  records: WorkspaceRecords;
  /** Runs before the fault is injected. `write` receives its result. */
  prepare?(workspace: TestWorkspace): unknown;
  /** The write under test. It reports a failure by throwing. */
  write?(workspace: TestWorkspace, prepared: unknown): unknown;
  /** When set, the app then launches again with these migrations, still under the fault. */
  relaunchMigrations?: readonly string[];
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
  const { oldContent, content: newContent, outcome } = await runTrial(sweep, Infinity, false);
  expect(outcome).toBe('saved');
  expect(newContent).not.toEqual(oldContent);
  const allowedContentsByOutcome = {
    saved: [newContent],
    writeFailed: [oldContent],
    // The recovery screen is shown, which claims neither.
    launchFailed: [oldContent, newContent],
  };

  for (let operationIndex = 0; ; operationIndex += 1) {
    const trial = await runTrial(sweep, operationIndex, isPersistent);
    if (!trial.hasFaultFired) return operationIndex;
    expect(
      allowedContentsByOutcome[trial.outcome].map((content) => ({ operationIndex, content })),
    ).toContainEqual({ operationIndex, content: trial.content });
  }
}

async function runTrial(sweep: FaultSweep, operationIndex: number, isPersistent: boolean) {
  const workspace = await createTestWorkspace(sweep.records);
  const { services } = workspace;
  const driver = services.databaseDriver;
  const prepared = await sweep.prepare?.(workspace);
  const oldState = workspace.store.getState();
  const oldContent = readWorkspaceContent(oldState.database);

  driver.injectFault({ operationIndex, isPersistent });
  const { outcome, openWorkspace } = await attemptWrite(sweep, workspace, prepared);
  const hasFaultFired = driver.clearFault();
  if (outcome === 'writeFailed') expect(workspace.store.getState() === oldState).toBe(true);
  const shownContent = openWorkspace && inspectOpenWorkspace(openWorkspace);
  driver.simulateProcessExit();

  // The restart keeps the schema version that it finds, so it cannot finish a failed migration.
  const version = readSchemaVersion(driver, DATABASE_FILE_NAME) || MIGRATIONS.length;
  const migrations = sweep.relaunchMigrations?.slice(0, version);
  const { database } = (await launchWorkspace(services, { migrations })).store.getState();
  await assertIntegrity(database);
  const content = readWorkspaceContent(database);
  if (shownContent) expect(shownContent).toEqual(content);
  driver.deleteAllFiles();
  return { oldContent, content, outcome, hasFaultFired };
}

async function attemptWrite(
  { write, relaunchMigrations }: FaultSweep,
  workspace: TestWorkspace,
  prepared: unknown,
) {
  try {
    await write?.(workspace, prepared);
  } catch {
    return { outcome: 'writeFailed', openWorkspace: workspace } as const;
  }
  if (!relaunchMigrations) return { outcome: 'saved', openWorkspace: workspace } as const;
  try {
    await closeWorkspace(workspace);
    const options = { migrations: relaunchMigrations };
    return {
      outcome: 'saved',
      openWorkspace: await launchWorkspace(workspace.services, options),
    } as const;
  } catch {
    return { outcome: 'launchFailed' } as const;
  }
}

/** Checks that the store agrees with the database and that a write works. Returns what screens read. */
function inspectOpenWorkspace(workspace: Workspace) {
  const shownContent = readWorkspaceContent(workspace.store.getState().database);
  expectStoreToMatchDatabase(workspace);
  updateSettings(workspace, {});
  return shownContent;
}
