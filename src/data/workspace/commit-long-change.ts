import { runAsyncTransaction } from '../database/transaction';
import { recordChange } from '../repositories/backup-status-repository';
import { runStepsInChunks, type ReportProgress, type Steps } from './steps';
import type { Workspace, WorkspaceState } from './workspace';

/**
 * `commitChange` for a write that would freeze the screen: still one transaction, but run in chunks
 * under the mutex. `write` is a generator that yields its progress after each record. Screens start
 * it through `useRunTask`, whose modal dialog keeps other reads and writes out meanwhile.
 */
export function commitLongChange(
  { services, store, mutex }: Workspace,
  write: (state: WorkspaceState) => Steps<Partial<WorkspaceState> | void>,
  reportProgress?: ReportProgress,
): Promise<void> {
  return mutex.runExclusive(async () => {
    const state = store.getState();
    const changedFields = await runAsyncTransaction(state.database, () => {
      recordChange(state.database, services.getCurrentTime());
      return runStepsInChunks(write(state), reportProgress);
    });
    store.setState({ ...changedFields });
  });
}
